import { type CheckIn, fromTimestamp, type Sealed, sosBody, timings, toTimestamp } from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import type { Documents } from '../../cache/documents.ts';
import { enqueueCall } from '../../outbox/calls.ts';
import { enqueue, queued, queuedCalls } from '../../outbox/jobs.ts';
import { isSealedForAll, ownAddress, type Sealer } from '../../sealing/sealer.ts';
import type { PageContext } from '../../sync/page-context.ts';
import type { CheckInView } from '../../views.ts';
import { ownDevices, sosReaders } from '../circle/circle.ts';
import { startRing, stopRing } from '../ringing/rings.ts';

export function sealCheckIn(
  sealer: Sealer,
  docs: Documents,
  { id, message }: { id: string; message: string },
  now: number,
): Sealed {
  return sealer.seal(ownAddress('check-in', id, sealer.userId), { message, position: null }, now, sosReaders(docs));
}

export function applyCheckIn({ change, sealer, isRewound }: PageContext, checkIn: CheckIn | null): void {
  const { docs } = change;
  const known = docs.checkIn;
  const isSameDeadline = known && checkIn?.id === known.id && fromTimestamp(checkIn.dueAt) === known.dueAt;
  if (known && !isSameDeadline) stopRing(change, known.id, known.round);
  if (!checkIn) {
    docs.checkIn = null;
    // A timer that a restore has lost would protect nobody, and its owner would not know.
    if (isRewound && known?.message != null && known.dueAt > change.now && !pendingAnswer(docs, known.id)) {
      const when = known.daily ? { daily: known.daily } : { dueAt: toTimestamp(known.dueAt) };
      const sealed = sealCheckIn(sealer, docs, { id: known.id, message: known.message }, change.now);
      enqueueCall(change, 'set_check_in', { checkInId: known.id, when, sealed });
    }
    return;
  }

  const { id, daily, round, sealedFor, warnedAt } = checkIn;
  const same = known?.id === id ? known : null;
  const body = sealer.read(sosBody, ownAddress('check-in', id, sealer.userId), checkIn.sealed, ownDevices(docs));
  const dueAt = fromTimestamp(checkIn.dueAt);
  docs.checkIn = { id, dueAt, daily, round, sealedFor, message: body?.message ?? same?.message ?? null };

  const answered = docs.lastCheckInAnswer;
  const isAnswered =
    answered?.checkInId === id && (answered.answer.type === 'stop' || fromTimestamp(answered.dueAt) >= dueAt);
  if (isAnswered && isRewound) enqueueCall(change, 'answer_check_in', { ...answered, dueAt: checkIn.dueAt });
  if (warnedAt && round > (same?.round ?? 0) && !isAnswered) {
    const endsAt = Math.min(dueAt, change.now + timings.ring);
    startRing(change, { subject: 'check_in', id, round, sound: 'urgent', fromId: null, content: null, endsAt });
  }
}

/** After a page: the message is sealed again when its readers have changed, by any device that can read it. */
export function settleCheckIn(change: Change): void {
  const { checkIn } = change.docs;
  if (checkIn?.message == null || queued(change.docs, 'check_in.reseal').length > 0) return;
  if (!isSealedForAll(checkIn.sealedFor, sosReaders(change.docs))) enqueue(change, { type: 'check_in.reseal' });
}

function pendingAnswer(docs: Documents, id: string): CheckInView['pending'] {
  return (
    queuedCalls(docs, 'answer_check_in')
      .filter(({ checkInId }) => checkInId === id)
      .at(-1)?.answer.type ?? null
  );
}

export function checkInView(docs: Documents): CheckInView | null {
  if (!docs.checkIn) return null;
  const { id, dueAt, daily, message } = docs.checkIn;
  return { id, dueAt, daily, message, pending: pendingAnswer(docs, id) };
}
