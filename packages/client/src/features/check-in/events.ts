import {
  type CallInput,
  type CheckIn,
  fromTimestamp,
  type Sealed,
  sosBody,
  timings,
  toTimestamp,
} from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import type { Documents } from '../../cache/documents.ts';
import type { StoredCheckIn } from '../../cache/records.ts';
import { enqueueCall } from '../../outbox/calls.ts';
import { enqueue, queued, queuedCalls } from '../../outbox/jobs.ts';
import { isSealedForAll, ownAddress, type Sealer } from '../../sealing/sealer.ts';
import type { PageContext } from '../../sync/page-context.ts';
import type { CheckInView } from '../../views.ts';
import { ownDevices, sosReaders } from '../circle/circle.ts';
import { startRing, stopRing } from '../ringing/rings.ts';

export type Answer = CallInput<'answer_check_in'>['answer'];

export function sealCheckIn(
  sealer: Sealer,
  docs: Documents,
  { id, message }: { id: string; message: string },
  now: number,
): Sealed {
  return sealer.seal(ownAddress('check-in', id, sealer.userId), { message, position: null }, now, sosReaders(docs));
}

/** A timer that a restore has lost would protect nobody, and its owner would not know. */
function setAgain({ change, sealer }: PageContext, { id, message, dueAt, daily }: StoredCheckIn): boolean {
  const pending = pendingAnswer(change.docs, id);
  const isOver = pending === 'stop' || (!daily && (pending === 'ok' || dueAt <= change.now));
  if (message === null || isOver) return false;
  const when = daily ? { daily } : { dueAt: toTimestamp(dueAt) };
  const sealed = sealCheckIn(sealer, change.docs, { id, message }, change.now);
  enqueueCall(change, 'set_check_in', { checkInId: id, when, sealed });
  return true;
}

/** A restore can bring back a timer that was answered or replaced, and it would raise a false alarm. */
function reassert(page: PageContext, known: StoredCheckIn | null, restored: CheckIn): boolean {
  const answered = page.change.docs.lastCheckInAnswer;
  // Ids are ordered by time.
  if (known && known.id > restored.id && setAgain(page, known)) return true;
  const isReplaced = [known?.id, answered?.checkInId].some((id) => id !== undefined && id > restored.id);
  const answer = isReplaced ? ({ type: 'stop' } as const) : answerTo(page.change.docs, restored);
  if (answer) enqueueCall(page.change, 'answer_check_in', { checkInId: restored.id, dueAt: restored.dueAt, answer });
  return answer !== null;
}

function answerTo({ lastCheckInAnswer: last }: Documents, { id, dueAt }: CheckIn): Answer | null {
  if (last?.checkInId !== id) return null;
  return last.answer.type === 'stop' || fromTimestamp(last.dueAt) >= fromTimestamp(dueAt) ? last.answer : null;
}

export function applyCheckIn(page: PageContext, checkIn: CheckIn | null): void {
  const { change, sealer, isRewound } = page;
  const { docs } = change;
  const known = docs.checkIn;
  const isSameDeadline = known && checkIn?.id === known.id && fromTimestamp(checkIn.dueAt) === known.dueAt;
  if (known && !isSameDeadline) stopRing(change, known.id, known.round);
  if (!checkIn) {
    docs.checkIn = null;
    if (known && isRewound) setAgain(page, known);
    // However it ended, here, on another device or by running out, it must stay so after a restore.
    else if (known) {
      docs.lastCheckInAnswer = { checkInId: known.id, dueAt: toTimestamp(known.dueAt), answer: { type: 'stop' } };
    }
    return;
  }

  const { id, daily, round, sealedFor, warnedAt } = checkIn;
  const same = known?.id === id ? known : null;
  const body = sealer.read(sosBody, ownAddress('check-in', id, sealer.userId), checkIn.sealed, ownDevices(docs));
  const dueAt = fromTimestamp(checkIn.dueAt);
  docs.checkIn = { id, dueAt, daily, round, sealedFor, message: body?.message ?? same?.message ?? null };

  const isAnswered = isRewound ? reassert(page, known, checkIn) : answerTo(docs, checkIn) !== null;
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
