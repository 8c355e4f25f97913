import {
  type CallInput,
  fromTimestamp,
  limits,
  type NudgeStatus,
  PagerError,
  type ReceiptState,
  type Sealed,
  type ServerErrorCode,
  timings,
  toTimestamp,
} from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { Caller } from '../../feature.ts';
import type { DeviceRefusal } from '../../infra/auth/standing.ts';
import { createBatcher } from '../../infra/batcher.ts';
import { sqlStateOf } from '../../infra/db/database.ts';
import { PUSH_JOB } from '../../infra/push/queue.ts';
import type { LiveEvent } from '../../infra/realtime/subscriber.ts';
import { nudgeEvent, type StatusRow, type StoredNudge, statusEvent, toStatus } from './views.ts';

export interface Step {
  id: string;
  state: ReceiptState | 'cancelled';
}

/** One call: a send, or steps for distinct nudges. */
export interface Item {
  caller: Caller;
  send?: CallInput<'send_nudge'>;
  steps?: Step[];
}

export interface Answer {
  refusal?: PagerError;
  /** Of each nudge that was the caller's to send or to move on. */
  statuses: Map<string, NudgeStatus>;
  /** For a repeated send, the devices that can open what was stored the first time. */
  sealedFor?: string[];
}

type Outcome = 'accepted' | 'repeat' | ServerErrorCode;

type Known = [status: StatusRow, keys: Sealed['keys'] | null];

interface Result {
  sent: [item: number, outcome: Outcome, rings: boolean, known: Known | null, allowedAt: string][] | null;
  stepped: [item: number, nudgeId: string, refusal: DeviceRefusal | null, status: StatusRow | null][] | null;
  logged:
    | [userId: string, seq: number, type: 'nudge.received' | 'nudge.sent' | 'nudge.status', nudgeId: string][]
    | null;
  queued: number;
}

const MOST_PER_BATCH = 1024;
const RING = `${timings.ring} milliseconds`;
/** Bad data, a broken constraint or a deadlock: what one item, or another node's, can cause. */
const ITEM_FAULT = /^(22|23|40)/;

async function execute(context: Context, items: Item[], now: number): Promise<Result> {
  const sends: object[] = [];
  const steps: (Step & Record<string, unknown>)[] = [];
  const userIds = new Set<string>();
  for (const [item, { caller, send, steps: own = [] }] of items.entries()) {
    const { userId, deviceId: device } = caller;
    userIds.add(userId);
    const native = caller.scope === 'receipts';
    for (const { id, state } of own) steps.push({ item, id, state, caller: userId, device, native });
    if (!send) continue;
    const { id, recipientId: recipient, kind, urgent, mediaId: media, sealed } = send;
    userIds.add(recipient);
    const readers = Object.keys(sealed.keys).length;
    sends.push({ item, id, sender: userId, device, recipient, kind, urgent, media, keys: sealed.keys, readers });
  }
  const [row] = await context.nudgeDb.query<{ result: Result }>(
    'select apply_nudge_batch($1, $2, $3, $4, $5, $6, $7, $8) as result',
    [
      sends.length > 0 ? JSON.stringify(sends) : null,
      // Envelopes hold no spaces, and Postgres splits text much faster than it reads JSON.
      items.map(({ send }) => send?.sealed.envelope).join(' '),
      steps.length > 0 ? JSON.stringify(steps) : null,
      `{${[...userIds].join()}}`,
      `{${steps.map((step) => step.id).join()}}`,
      toTimestamp(now),
      RING,
      limits.urgentPerPairPerHour,
    ],
  );
  if (!row) throw new Error('The batch gave no result');
  return row.result;
}

function refusalOf(code: ServerErrorCode, allowedAt: string, now: number): PagerError {
  if (code !== 'rate_limited') return new PagerError(code);
  const message = `You can send one person ${limits.urgentPerPairPerHour} urgent nudges an hour. Send it as a normal nudge, or wait.`;
  return new PagerError(code, { message, retryAfterMs: fromTimestamp(allowedAt) - now });
}

async function applyBatch(context: Context, items: Item[]): Promise<Answer[]> {
  const now = context.clock.now();
  const { sent, stepped, logged, queued } = await execute(context, items, now);

  const answers = items.map((): Answer => ({ statuses: new Map() }));
  const accepted = new Map<string, StoredNudge>();
  const moved = new Map<string, NudgeStatus>();
  const fresh = { createdAt: toTimestamp(now), deliveredAt: null, seenAt: null, ackAt: null, cancelledAt: null };
  for (const [item, outcome, rings, known, allowedAt] of sent ?? []) {
    const answer = answers[item] as Answer;
    const { caller, send } = items[item] as Required<Item>;
    if (outcome !== 'accepted' && outcome !== 'repeat') {
      answer.refusal = refusalOf(outcome, allowedAt, now);
      continue;
    }
    if (known) answer.sealedFor = Object.keys(known[1] ?? {});
    const status = known ? toStatus(known[0]) : { rings, ...fresh };
    const { id, recipientId, kind, urgent, sealed } = send;
    answer.statuses.set(id, status);
    accepted.set(id, { id, senderId: caller.userId, recipientId, kind, urgent, sealed, status });
  }
  for (const [item, nudgeId, refusal, row] of stepped ?? []) {
    const answer = answers[item] as Answer;
    if (refusal) answer.refusal ??= new PagerError(refusal);
    if (!row) continue;
    const status = toStatus(row);
    answer.statuses.set(nudgeId, status);
    moved.set(nudgeId, status);
    if (context.metrics && status.deliveredAt === fresh.createdAt) {
      context.metrics.delivered(status.rings ? 'urgent' : 'normal', now - fromTimestamp(status.createdAt));
    }
  }

  const eventsByUser = new Map<string, LiveEvent[]>();
  for (const [userId, seq, type, nudgeId] of logged ?? []) {
    const events = eventsByUser.get(userId) ?? [];
    eventsByUser.set(userId, events);
    events.push({
      seq,
      forDevice: (deviceId) =>
        type === 'nudge.status'
          ? statusEvent(nudgeId, moved.get(nudgeId) as NudgeStatus)
          : nudgeEvent(type, accepted.get(nudgeId) as StoredNudge, deviceId),
    });
  }
  context.hub.deliver(eventsByUser);
  if (queued > 0) context.scheduler.wake(PUSH_JOB);
  return answers;
}

function keysOf({ caller, send, steps = [] }: Item): string[] {
  if (!send) return steps.map((step) => step.id);
  const keys = [send.id];
  if (send.mediaId) keys.push(send.mediaId);
  if (send.urgent) keys.push(caller.userId + send.recipientId);
  return keys;
}

export function createNudgeBatcher(context: Context): (item: Item) => Promise<Answer> {
  const isItemFault = (error: unknown): boolean => ITEM_FAULT.test(sqlStateOf(error) ?? '');
  return createBatcher<Item, Answer>({
    // A second try finds the nudge that another node stored under the same id at the same moment.
    run: (items) =>
      applyBatch(context, items).catch((error) =>
        items.length === 1 && isItemFault(error) ? applyBatch(context, items) : Promise.reject(error),
      ),
    most: MOST_PER_BATCH,
    weightOf: (item) => item.steps?.length ?? 1,
    keysOf,
    laneOf: (item) => item.caller.deviceId,
    isUrgent: ({ send, steps = [] }) =>
      send ? send.urgent : steps.some(({ state }) => state === 'acknowledged' || state === 'cancelled'),
    isItemFault,
  });
}
