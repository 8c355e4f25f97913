import { type CallInput, type DailyTime, fromTimestamp, PagerError, SECOND, timings } from '@nudge/protocol';
import { DateTime, IANAZone } from 'luxon';

/** The shortest timer is still accepted after its way to the server. */
const TRANSIT = 2 * SECOND;

const refusal = (field: string, message: string): PagerError => new PagerError('invalid_input', { field, message });

/** The first such local time after `after`. A time that the clocks skip comes an hour later; one they repeat, once. */
export function nextDaily({ time, zone }: DailyTime, after: number): number {
  const from = DateTime.fromMillis(after, { zone });
  // From the start of the day, so that which of two repeated times is meant does not depend on `after`.
  const [hour, minute] = time.split(':').map(Number);
  const on = (days: number): number => from.plus({ days }).startOf('day').set({ hour, minute }).toMillis();
  return on(0) > after ? on(0) : on(1);
}

/** A check-in counts for the deadline that it names, but never for more than the next one from now. */
export function afterCheckIn(daily: DailyTime, dueAt: number, now: number): number {
  return nextDaily(daily, Math.min(Math.max(dueAt, now), nextDaily(daily, now)));
}

export function warningTime(dueAt: number, now: number): number {
  return dueAt - Math.floor(Math.min(timings.checkInWarning, Math.max(0, dueAt - now) / 2));
}

function assertNotTooLong(dueAt: number, now: number, field: string): void {
  if (dueAt - now > timings.checkInLongest + TRANSIT)
    throw refusal(field, 'A check-in timer can run for up to 7 days.');
}

export function firstDeadline(when: CallInput<'set_check_in'>['when'], now: number): number {
  if ('daily' in when) {
    if (!IANAZone.isValidZone(when.daily.zone)) {
      throw refusal('when.daily.zone', 'The server does not know that time zone. Use a name such as Europe/Berlin.');
    }
    return nextDaily(when.daily, now + timings.checkInShortest - TRANSIT);
  }
  const dueAt = fromTimestamp(when.dueAt);
  if (dueAt - now < timings.checkInShortest - TRANSIT) {
    throw refusal('when.dueAt', 'A check-in timer must run for at least 30 seconds.');
  }
  assertNotTooLong(dueAt, now, 'when.dueAt');
  return dueAt;
}

export function extendedDeadline(dueAt: number, until: number, now: number): number {
  if (until <= dueAt) throw refusal('answer.until', 'Extending must move the deadline to a later time.');
  assertNotTooLong(until, now, 'answer.until');
  return until;
}
