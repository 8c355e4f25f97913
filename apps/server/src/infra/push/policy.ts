import { DAY, type PushAddress, type PushPayload, SECOND } from '@nudge/protocol';
import type { PushOutcome } from './gateway.ts';

/** An iOS sound lasts under 30 seconds, so there a ring is a push for each such step. */
const RING_STEP = 30 * SECOND;
const BACKOFF = [SECOND, 5 * SECOND, 25 * SECOND];

export interface QueuedPush {
  payload: PushPayload;
  address: PushAddress;
  failures: number;
  /** A service has accepted it, so the next send is a repeat. */
  wasAccepted: boolean;
  /** The device has sent a receipt. */
  isConfirmed: boolean;
}

export interface Plan extends Pick<QueuedPush, 'failures' | 'wasAccepted'> {
  dueAt: number;
}

export const isRing = ({ alert }: PushPayload): boolean => alert === 'urgent' || alert === 'sos';

export const ringStepAt = ({ sentAt }: PushPayload, now: number): number =>
  Math.max(0, Math.floor((now - sentAt) / RING_STEP));

/** Past its deadline an urgent nudge still shows as missed, and news of an SOS still matters. */
export function usefulUntil({ subject, alert, sentAt, deadline }: PushPayload): number {
  const outlastsRing = alert === 'normal' || subject === 'sos' || (subject === 'nudge' && alert === 'urgent');
  return outlastsRing ? sentAt + DAY : deadline;
}

/** How long a push service may hold it for a device that is offline. */
export const secondsToLive = (payload: PushPayload, now: number): number =>
  Math.max(1, Math.ceil((usefulUntil(payload) - now) / SECOND));

/** Nothing tells the server that a test ring was heard, so it is one step long. */
const ringsInSteps = ({ payload, address }: QueuedPush): boolean =>
  address.service === 'apns' && isRing(payload) && payload.subject !== 'test';

const repeats = (push: QueuedPush): boolean =>
  ringsInSteps(push) || (push.payload.alert === 'sos' && !push.isConfirmed);

export function isWorthSending(push: QueuedPush, now: number): boolean {
  return push.wasAccepted ? repeats(push) && now < push.payload.deadline : now < usefulUntil(push.payload);
}

/** What follows a send: a retry, a repeat, or nothing. Both times are by the server's clock. */
export function planAfter(push: QueuedPush, outcome: PushOutcome, sentAt: number, now: number): Plan | null {
  if (outcome === 'gone' || outcome === 'refused') return null;
  const { payload, failures } = push;
  const wasAccepted = push.wasAccepted || outcome === 'accepted';
  const stepAt = payload.sentAt + (ringStepAt(payload, sentAt) + 1) * RING_STEP;
  const repeat = repeats(push) && stepAt < payload.deadline ? { dueAt: stepAt, failures: 0, wasAccepted } : null;
  if (outcome === 'accepted') return repeat;

  const backoff = BACKOFF[failures];
  const retryAt = now + Math.max(backoff ?? 0, outcome === 'failed' ? 0 : outcome.retryAfterMs);
  // A step of a ring is a push of its own, and does not wait for the one before.
  if (repeat && ringsInSteps(push) && (backoff === undefined || stepAt <= retryAt)) return repeat;
  const plan = backoff === undefined ? repeat : { dueAt: retryAt, failures: failures + 1, wasAccepted };
  const dueAt = Math.max(plan?.dueAt ?? 0, retryAt);
  return plan && isWorthSending(push, dueAt) ? { ...plan, dueAt } : null;
}

/** The wait in a Retry-After header, which holds seconds or a date. */
export function readRetryAfter(header: string | null | undefined, now: number): number | undefined {
  const wait = /^\d+$/.test(header ?? '') ? Number(header) * SECOND : Date.parse(header ?? '') - now;
  return Number.isNaN(wait) ? undefined : Math.max(0, wait);
}
