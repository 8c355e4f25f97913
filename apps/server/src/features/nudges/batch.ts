import {
  type CallInput,
  fromTimestamp,
  limits,
  type NudgeStatus,
  PagerError,
  type ServerErrorCode,
  toTimestamp,
} from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { Caller } from '../../feature.ts';
import { createBatcher } from '../../infra/batcher.ts';
import { sqlStateOf } from '../../infra/db/database.ts';
import { PUSH_JOB } from '../../infra/push/queue.ts';
import type { LiveEvent } from '../../infra/realtime/subscriber.ts';
import { applyEntries, type Entry, type FirstSend, type Result, type StepState } from './statement.ts';
import { nudgeEvent, type StatusTimesRow, statusEvent, toStatus } from './views.ts';

export interface Step {
  id: string;
  state: StepState;
}

/** One call: a send, or steps for distinct nudges. */
export interface Item {
  caller: Caller;
  send?: CallInput<'send_nudge'>;
  steps?: Step[];
}

/** What became of a send, or of one step. */
export interface Answer extends Entry {
  refusal: PagerError | undefined;
  /** Missing if the nudge was not the caller's to send or to move on. */
  status: NudgeStatus | undefined;
  /** For a repeated send, the devices that can open what was stored the first time. */
  sealedFor: string[] | undefined;
}

/**
 * What fits in the buffer of a Unix socket. The rest of a larger statement would be written only after the batch
 * before it had been answered, and Postgres would stand idle just when the node is behind.
 */
const MOST_BYTES_PER_BATCH = 160_000;
const [ENTRY_BYTES, KEY_BYTES] = [130, 145];
/** Bad data, a broken constraint or a deadlock: what one item, or another node's, can cause. */
const ITEM_FAULT = /^(22|23|40)/;

const silences = (state: StepState | undefined): boolean => state === 'acknowledged' || state === 'cancelled';

function unanswered(caller: Caller, id: string, send: Entry['send'], state?: StepState): Answer {
  return { id, caller, send, state, refusal: undefined, status: undefined, sealedFor: undefined };
}

function refusalOf(code: ServerErrorCode, allowedAt: string, now: number): PagerError {
  if (code !== 'rate_limited') return new PagerError(code);
  const message = `You can send one person ${limits.urgentPerPairPerHour} urgent nudges an hour. Send it as a normal nudge, or wait.`;
  return new PagerError(code, { message, retryAfterMs: fromTimestamp(allowedAt) - now });
}

function answerSends(answers: Answer[], sent: NonNullable<Result['sent']>, now: number): void {
  const [places, outcomes, ringing, details] = sent;
  const createdAt = toTimestamp(now);
  outcomes.forEach((outcome, row) => {
    const answer = answers[(places[row] as number) - 1] as Answer;
    if (outcome === 'accepted') {
      const rings = ringing[row] as boolean;
      answer.status = { rings, createdAt, deliveredAt: null, seenAt: null, ackAt: null, cancelledAt: null };
    } else if (outcome === 'repeat') {
      const [status, keys] = details[row] as FirstSend;
      answer.status = toStatus(status);
      answer.sealedFor = Object.keys(keys ?? {});
    } else answer.refusal = refusalOf(outcome, details[row] as string, now);
  });
}

function answerSteps(
  { metrics }: Context,
  answers: Answer[],
  stepped: NonNullable<Result['stepped']>,
  now: number,
): void {
  const [places, refusals, ringing, times] = stepped;
  ringing.forEach((rings, row) => {
    const answer = answers[(places[row] as number) - 1] as Answer;
    const refusal = refusals[row];
    if (refusal) answer.refusal = new PagerError(refusal);
    if (rings === null) return;
    const status = toStatus([rings, ...(times[row] as StatusTimesRow)]);
    answer.status = status;
    if (metrics && status.deliveredAt === toTimestamp(now)) {
      metrics.delivered(rings ? 'urgent' : 'normal', now - fromTimestamp(status.createdAt));
    }
  });
}

function liveEvents(answers: Answer[], logged: NonNullable<Result['logged']>): Map<string, LiveEvent[]> {
  const [places, userIds, types, seqs] = logged;
  const eventsByUser = new Map<string, LiveEvent[]>();
  types.forEach((type, row) => {
    const seq = seqs[row];
    if (!seq) return;
    const userId = userIds[row] as string;
    const answer = answers[(places[row] as number) - 1] as Answer;
    const status = answer.status as NudgeStatus;
    const event: LiveEvent = {
      seq,
      canWait: type !== 'nudge.received' && !silences(answer.state),
      forDevice(deviceId) {
        if (type === 'nudge.status') return statusEvent(answer.id, status);
        const { id, recipientId, kind, urgent, sealed } = answer.send as CallInput<'send_nudge'>;
        const nudge = { id, senderId: answer.caller.userId, recipientId, kind, urgent, sealed, status };
        return nudgeEvent(type, nudge, deviceId);
      },
    };
    const earlier = eventsByUser.get(userId);
    if (earlier) earlier.push(event);
    else eventsByUser.set(userId, [event]);
  });
  return eventsByUser;
}

async function applyBatch(context: Context, items: Item[]): Promise<() => Answer[][]> {
  const now = context.clock.now();
  const byItem = items.map(({ caller, send, steps = [] }) =>
    send ? [unanswered(caller, send.id, send)] : steps.map(({ id, state }) => unanswered(caller, id, undefined, state)),
  );
  const answers = byItem.flat();
  const { sent, stepped, logged, queued } = await applyEntries(context.nudgeDb, answers, now);
  return () => {
    if (sent) answerSends(answers, sent, now);
    if (stepped) answerSteps(context, answers, stepped, now);
    if (logged) context.hub.deliver(liveEvents(answers, logged));
    if (queued > 0) context.scheduler.wake(PUSH_JOB);
    return byItem;
  };
}

function keysOf({ caller, send, steps = [] }: Item): string[] {
  if (!send) return steps.map((step) => step.id);
  const keys = [send.id];
  if (send.mediaId) keys.push(send.mediaId);
  if (send.urgent) keys.push(caller.userId + send.recipientId);
  return keys;
}

function bytesOf({ send, steps = [] }: Item): number {
  if (!send) return steps.length * ENTRY_BYTES;
  return ENTRY_BYTES + send.sealed.envelope.length + Object.keys(send.sealed.keys).length * KEY_BYTES;
}

/** A node that is behind takes what rings or silences first, then other nudges, and last the ticks. */
function rankOf({ send, steps = [] }: Item): number {
  if (send) return send.urgent ? 2 : 1;
  return steps.some(({ state }) => silences(state)) ? 2 : 0;
}

export function createNudgeBatcher(context: Context): (item: Item) => Promise<Answer[]> {
  const isItemFault = (error: unknown): boolean => ITEM_FAULT.test(sqlStateOf(error) ?? '');
  return createBatcher<Item, Answer[]>({
    async run(items: Item[]): Promise<() => Answer[][]> {
      try {
        return await applyBatch(context, items);
      } catch (error) {
        if (items.length > 1 || !isItemFault(error)) throw error;
        // A second try finds the nudge that another node stored under the same id at the same moment.
        return applyBatch(context, items);
      }
    },
    most: MOST_BYTES_PER_BATCH,
    weightOf: bytesOf,
    keysOf,
    laneOf: (item) => item.caller.deviceId,
    rankOf,
    isItemFault,
  });
}
