import { timings } from '../limits.ts';
import { fromOptionalTimestamp, fromTimestamp } from '../wire.ts';
import type { NudgeStatus, ReceiptState } from './schemas.ts';

/** A nudge's status with its times in milliseconds. */
export interface StatusTimes {
  rings: boolean;
  createdAt: number;
  deliveredAt: number | null;
  seenAt: number | null;
  ackAt: number | null;
  cancelledAt: number | null;
}

export type Progress = 'sent' | ReceiptState;

export function statusTimes(status: NudgeStatus): StatusTimes {
  return {
    rings: status.rings,
    createdAt: fromTimestamp(status.createdAt),
    deliveredAt: fromOptionalTimestamp(status.deliveredAt),
    seenAt: fromOptionalTimestamp(status.seenAt),
    ackAt: fromOptionalTimestamp(status.ackAt),
    cancelledAt: fromOptionalTimestamp(status.cancelledAt),
  };
}

/** The furthest step that a receipt has confirmed. */
export function progressOf<Time>(status: Record<'deliveredAt' | 'seenAt' | 'ackAt', Time | null>): Progress {
  if (status.ackAt !== null) return 'acknowledged';
  if (status.seenAt !== null) return 'seen';
  return status.deliveredAt !== null ? 'delivered' : 'sent';
}

const RANK: Record<Progress, number> = { sent: 0, delivered: 1, seen: 2, acknowledged: 3 };

export const isFurther = (progress: Progress, than: Progress): boolean => RANK[progress] > RANK[than];

export function withReceipt(status: StatusTimes, state: ReceiptState, at: number): StatusTimes {
  return {
    ...status,
    deliveredAt: status.deliveredAt ?? at,
    seenAt: status.seenAt ?? (state === 'delivered' ? null : at),
    ackAt: status.ackAt ?? (state === 'acknowledged' ? at : null),
  };
}

/** News adds to what is known and never takes away, so its order does not matter. */
export function mergeStatus(known: StatusTimes, news: StatusTimes): StatusTimes {
  return {
    rings: news.rings,
    createdAt: Math.min(known.createdAt, news.createdAt),
    deliveredAt: known.deliveredAt ?? news.deliveredAt,
    seenAt: known.seenAt ?? news.seenAt,
    ackAt: known.ackAt ?? news.ackAt,
    cancelledAt: known.cancelledAt ?? news.cancelledAt,
  };
}

export const isClosed = (status: StatusTimes): boolean => status.ackAt !== null || status.cancelledAt !== null;

export const ringEndOf = (status: StatusTimes): number => status.createdAt + timings.ring;

export function shouldRing(status: StatusTimes, now: number): boolean {
  return status.rings && !isClosed(status) && now < ringEndOf(status);
}
