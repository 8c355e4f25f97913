import { progressOf, ringEndOf, timings } from '@nudge/protocol';
import type { Documents } from '../../cache/documents.ts';
import { isOpen, isUnseen } from '../../cache/nudge-table.ts';
import type { StoredNudge } from '../../cache/records.ts';
import { type Lane, laneOf } from '../../outbox/jobs.ts';
import { liveDevices } from '../../sealing/sealer.ts';
import type { Moment } from '../../state/moment.ts';
import type { NudgeView } from '../../views.ts';
import { contactOf } from '../circle/circle.ts';
import { allows, stateOf } from './machine.ts';

export type NudgeViewer = (nudge: StoredNudge) => NudgeView;

export function nudgeViewer(docs: Documents, moment: Moment, isStalled: (lane: Lane) => boolean): NudgeViewer {
  const waiting = new Set(
    Object.values(docs.outbox).flatMap((job) => ('nudgeId' in job && isStalled(laneOf(job)) ? job.nudgeId : [])),
  );

  return (nudge) => {
    const { id, contactId, direction, content, urgent, writtenAt, status, failure, sealedFor } = nudge;
    const open = isOpen(nudge);
    // Noting the ring's end is what makes the view be read again when it expires.
    if (status?.rings && open) moment.hasPassed(ringEndOf(status));
    const isUndelivered = direction === 'sent' && status !== null && allows(nudge, 'delivered');
    const canBeOpened = (): boolean =>
      liveDevices(contactOf(docs, contactId)?.devices ?? []).some((device) => sealedFor.includes(device.id));
    const retryAfterMs = failure?.error.retryAfterMs;
    return {
      id,
      contactId,
      direction,
      content,
      urgent,
      rings: status?.rings ?? (urgent && (contactOf(docs, contactId)?.connection.letsMeRing ?? false)),
      state: stateOf(nudge, moment.now),
      progress: status && progressOf(status),
      open,
      unseen: isUnseen(nudge),
      writtenAt,
      createdAt: status?.createdAt ?? writtenAt,
      deliveredAt: status?.deliveredAt ?? null,
      seenAt: status?.seenAt ?? null,
      ackAt: status?.ackAt ?? null,
      waitingForConnection: waiting.has(id),
      unconfirmed: isUndelivered && urgent && moment.hasPassed(status.createdAt + timings.unconfirmedAfter),
      needsResend: isUndelivered && content.kind !== 'unreadable' && !canBeOpened(),
      failure: failure && { ...failure.error, retryAt: retryAfterMs === undefined ? null : failure.at + retryAfterMs },
    };
  };
}
