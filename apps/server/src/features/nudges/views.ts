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

type Time = string | null;

/** A status as the SQL function `nudge_status` gives it. */
export type StatusRow = [rings: boolean, created: string, delivered: Time, seen: Time, ack: Time, cancelled: Time];

/** A nudge with the keys of all its devices. */
export interface StoredNudge extends Omit<Nudge, 'sealed' | 'sealedFor'> {
  sealed: Sealed | null;
}

const inUtc = (time: string): string => toTimestamp(fromTimestamp(time));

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
  const { sealed } = nudge;
  return {
    type,
    nudge: { ...nudge, sealed: sealed && forDevice(sealed, deviceId), sealedFor: Object.keys(sealed?.keys ?? {}) },
  };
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
