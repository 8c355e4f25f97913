import { type CallInput, fromOptionalTimestamp, fromTimestamp, HOUR, PagerError, timings } from '@nudge/protocol';
import type { Handler } from '../../feature.ts';
import { transact } from '../../infra/db/transaction.ts';
import type { RateLimit } from '../../infra/rate-limits.ts';
import { afterCheckIn, extendedDeadline, firstDeadline, warningTime } from './deadlines.ts';
import { announce, moveDeadline, readTimers, type Timer } from './store.ts';

const NEW_TIMERS: RateLimit = { name: 'check-ins', most: 120, perMs: HOUR, scales: true };

export const set: Handler<'set_check_in'> = async ({ context, caller, input: { checkInId, when, sealed } }) => {
  const { userId } = caller;
  await transact(context, { caller }, async (tx) => {
    const fresh = await tx.query(
      `with forgotten as (delete from check_in_ids where user_id = $1 and id <> $2 and set_at < $4)
       insert into check_in_ids values ($1, $2, $3) on conflict do nothing returning id`,
      [userId, checkInId, new Date(tx.now), new Date(tx.now - timings.checkInLongest)],
    );
    if (fresh.length === 0) return;
    await context.rateLimits.take(NEW_TIMERS, userId, tx);
    const dueAt = firstDeadline(when, tx.now);
    const [replaced] = await readTimers(tx, [userId]);
    if (replaced) await moveDeadline(tx, replaced, null);
    await tx.query(
      'insert into check_ins (user_id, id, due_at, wake_at, daily, sealed) values ($1, $2, $3, $4, $5, $6)',
      [
        userId,
        checkInId,
        new Date(dueAt),
        new Date(warningTime(dueAt, tx.now)),
        'daily' in when ? when.daily : null,
        sealed,
      ],
    );
    announce(tx, userId);
  });
  return {};
};

export const reseal: Handler<'reseal_check_in'> = async ({ context, caller, input: { checkInId, sealed } }) => {
  await transact(context, { caller }, async (tx) => {
    const resealed = await tx.query('update check_ins set sealed = $3 where user_id = $1 and id = $2 returning id', [
      caller.userId,
      checkInId,
      sealed,
    ]);
    if (resealed.length === 0) throw new PagerError('not_found');
    announce(tx, caller.userId);
  });
  return {};
};

function deadlineAfter(timer: Timer, answer: CallInput<'answer_check_in'>['answer'], now: number): number | null {
  const dueAt = fromTimestamp(timer.dueAt);
  if (answer.type === 'extend') return extendedDeadline(dueAt, fromTimestamp(answer.until), now);
  return answer.type === 'ok' && timer.daily ? afterCheckIn(timer.daily, dueAt, now) : null;
}

/** A device that has not heard of an extension names the deadline before it. The person's latest answer stands. */
function counts({ dueAt, answeredAt, answer }: CallInput<'answer_check_in'>, timer: Timer): boolean {
  if (answer.type === 'stop' || fromTimestamp(timer.dueAt) === fromTimestamp(dueAt)) return true;
  if (!answeredAt || !timer.extendedAt || fromTimestamp(answeredAt) <= fromTimestamp(timer.extendedAt)) return false;
  return answer.type === 'ok' || fromTimestamp(answer.until) > fromTimestamp(timer.dueAt);
}

export const answer: Handler<'answer_check_in'> = async ({ context, caller, input }) => {
  // A check-in that waited behind other work could cost a false alarm.
  await transact(context, { caller, sos: true }, async (tx) => {
    const [timer] = await readTimers(tx, [caller.userId]);
    if (timer?.id !== input.checkInId || !counts(input, timer)) return;
    const answeredAt = Math.min(fromOptionalTimestamp(input.answeredAt ?? null) ?? tx.now, tx.now);
    const extendedAt = input.answer.type === 'extend' ? answeredAt : undefined;
    await moveDeadline(tx, timer, deadlineAfter(timer, input.answer, tx.now), extendedAt);
  });
  return {};
};
