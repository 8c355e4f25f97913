import {
  forDevice,
  fromTimestamp,
  type Nudge,
  type NudgeStatus,
  progressOf,
  type Sealed,
  type SyncEvent,
  toTimestamp,
} from '@nudge/protocol';
import { FifoMap } from 'toad-cache';

type Time = string | null;

export type StatusTimesRow = [created: string, delivered: Time, seen: Time, ack: Time, cancelled: Time];

/** A status as the SQL function `nudge_status` gives it. */
export type StatusRow = [rings: boolean, ...StatusTimesRow];

/** A nudge with the keys of all its devices. */
export interface StoredNudge extends Omit<Nudge, 'sealed' | 'sealedFor'> {
  sealed: Sealed | null;
}

/** The nudges of a batch share their few times, and converting one is slow. */
const recentTimes = new FifoMap<string>(64);

function inUtc(time: string): string {
  const known = recentTimes.get(time);
  if (known) return known;
  const utc = toTimestamp(fromTimestamp(time));
  recentTimes.set(time, utc);
  return utc;
}

export function toStatus([rings, created, delivered, seen, ack, cancelled]: StatusRow): NudgeStatus {
  return {
    rings,
    createdAt: inUtc(created),
    deliveredAt: delivered && inUtc(delivered),
    seenAt: seen && inUtc(seen),
    ackAt: ack && inUtc(ack),
    cancelledAt: cancelled && inUtc(cancelled),
  };
}

export function nudgeEvent(type: 'nudge.received' | 'nudge.sent', nudge: StoredNudge, deviceId: string): SyncEvent {
  const { id, senderId, recipientId, kind, urgent, status } = nudge;
  const sealed = nudge.sealed && forDevice(nudge.sealed, deviceId);
  const sealedFor = Object.keys(nudge.sealed?.keys ?? {});
  return { type, nudge: { id, senderId, recipientId, kind, urgent, sealed, sealedFor, status } };
}

export function statusEvent(nudgeId: string, status: NudgeStatus): SyncEvent {
  const { createdAt, deliveredAt, seenAt, ackAt, cancelledAt } = status;
  const state = cancelledAt && !ackAt ? 'cancelled' : progressOf(status);
  return {
    type: 'nudge.status',
    nudgeId,
    state,
    at: ackAt ?? cancelledAt ?? seenAt ?? deliveredAt ?? createdAt,
    status,
  };
}
