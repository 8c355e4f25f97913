import { timings } from '../limits.ts';

/** The next `count` times at which the sender is asked whether they are safe: after 30 minutes, then hourly. */
export function sosReminderTimes(startedAt: number, now: number, count: number): number[] {
  const first = startedAt + timings.sosFirstReminder;
  const passed = now < first ? 0 : Math.floor((now - first) / timings.sosLaterReminders) + 1;
  return Array.from({ length: count }, (_, index) => first + (passed + index) * timings.sosLaterReminders);
}
