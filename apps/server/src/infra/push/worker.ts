import { setTimeout as delay } from 'node:timers/promises';
import { type PushAddress, SECOND } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import { createBatcher } from '../batcher.ts';
import { PendingWork } from '../pending-work.ts';
import type { Job } from '../scheduler/scheduler.ts';
import { type Claim, claimPushes, nextPushAfter, type Settlement, settlePushes } from './claims.ts';
import type { PushOutcome } from './gateway.ts';
import { isWorthSending, type Plan, planAfter } from './policy.ts';
import { PUSH_JOB } from './queue.ts';

const SEND_TIMEOUT = 10 * SECOND;
const CLAIM_LIFETIME = SEND_TIMEOUT + 5 * SECOND;
const TIME_TO_FINISH = SECOND;

export type OnGone = (device: Pick<Claim, 'userId' | 'deviceId'>, address: PushAddress) => Promise<void>;

/** Sends what is due in the `pushes` table. No send waits for another, and no lock is held during one. */
export function createPushWorker(context: Context, onGone: OnGone): Job {
  const { pushDb: db, clock, log, pushGateway, scheduler } = context;
  const underWay = new Map<Claim, AbortController>();
  const pending = new PendingWork();
  let claimedAt = 0;
  let isClosing = false;

  const settle = createBatcher<Settlement, void>({
    most: 500,
    run: async (settlements) => {
      await settlePushes(db, settlements);
      return [];
    },
  });

  function send(claim: Claim, address: PushAddress, patience: AbortController): Promise<PushOutcome> {
    const { userId, deviceId, payload, failures } = claim;
    const { signal } = patience;
    const timer = setTimeout(() => patience.abort(), SEND_TIMEOUT);
    return new Promise<PushOutcome>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      const registeredAt = claim.registeredAt ?? 0;
      pushGateway.send(userId, payload, { deviceId, address, registeredAt, failures, signal }).then(resolve, reject);
    })
      .catch((error: Error): PushOutcome => {
        if (!isClosing) log.warn('push failed', { service: address.service, error: error.cause ?? error });
        return 'failed';
      })
      .finally(() => clearTimeout(timer));
  }

  async function deliver(claim: Claim, patience: AbortController): Promise<Plan | null> {
    const { address, failures, wasAccepted } = claim;
    const sentAt = clock.now();
    if (!address || !isWorthSending({ ...claim, address }, sentAt)) return null;
    const outcome = await send(claim, address, patience);
    context.metrics?.pushed(address.service, typeof outcome === 'string' ? outcome : 'failed');
    if (outcome === 'gone') await onGone(claim, address);
    // A send that the shutdown cut short is the next node's, at once.
    if (isClosing && patience.signal.aborted) return { dueAt: sentAt, failures, wasAccepted };
    return planAfter({ ...claim, address }, outcome, sentAt, clock.now());
  }

  async function carryOut(claim: Claim): Promise<void> {
    const patience = new AbortController();
    underWay.set(claim, patience);
    try {
      await settle({ id: claim.id, plan: await deliver(claim, patience) });
    } catch (error) {
      log.error('job failed', { job: PUSH_JOB, error });
    }
    underWay.delete(claim);
    scheduler.wake(PUSH_JOB);
  }

  return {
    name: PUSH_JOB,
    async run(): Promise<boolean> {
      claimedAt = clock.now();
      const claims = await claimPushes(db, [...underWay.keys()], claimedAt, claimedAt + CLAIM_LIFETIME);
      for (const claim of claims) void pending.track(carryOut(claim));
      return claims.length > 0;
    },
    // What was due and not taken waits for room, and the send that makes room wakes the job.
    nextDueAt: () => nextPushAfter(db, claimedAt),
    settled: () => pending.settled(),
    async close(): Promise<void> {
      isClosing = true;
      await Promise.race([pending.settled(), delay(TIME_TO_FINISH, undefined, { ref: false })]);
      for (const patience of underWay.values()) patience.abort();
      await pending.settled();
    },
  };
}
