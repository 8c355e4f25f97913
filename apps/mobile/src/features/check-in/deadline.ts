import type { CheckInView } from '@nudge/client';
import { type DailyTime, MINUTE, timings } from '@nudge/protocol';
import { DateTime } from 'luxon';

/** A length of time from now, or a local time of day as "HH:MM". */
export type Choice = { inMs: number } | { time: string };

export const timeOfDay = (at: number): string => DateTime.fromMillis(at, { locale: 'en-US' }).toFormat('HH:mm');

export function deadlineOf(choice: Choice, now: number): number {
  // Up to the whole minute, so that the time shown is the time that counts.
  if ('inMs' in choice) return Math.ceil((now + choice.inMs) / MINUTE) * MINUTE;
  const [hour, minute] = choice.time.split(':').map(Number);
  const on = (days: number): number =>
    DateTime.fromMillis(now).plus({ days }).set({ hour, minute }).startOf('minute').toMillis();
  return on(0) - now >= timings.checkInShortest ? on(0) : on(1);
}

export const dailyAt = (dueAt: number): DailyTime => ({ time: timeOfDay(dueAt), zone: DateTime.local().zoneName });

/** A daily timer whose next deadline was answered early: another check-in would count for nothing. */
export function isAnsweredAhead({ daily, dueAt }: CheckInView, now: number): boolean {
  if (!daily) return false;
  const due = DateTime.fromMillis(dueAt, { zone: daily.zone });
  return due.minus({ days: 1 }).toMillis() > now + timings.checkInShortest;
}
