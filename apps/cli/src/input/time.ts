import { DAY, HOUR, MINUTE, SECOND } from '@nudge/protocol';
import { InvalidArgumentError } from 'commander';

const UNITS: [RegExp, number][] = [
  [/^s(ec(ond)?s?)?$/, SECOND],
  [/^m(in(ute)?s?)?$/, MINUTE],
  [/^h((ou)?rs?)?$/, HOUR],
  [/^d(ays?)?$/, DAY],
];
const PART = /(\d+(?:\.\d+)?)\s*([a-z]+)\s*/g;

/** `45m`, `2h`, `90s`, `1h30m` or `1.5 hours`, in milliseconds. */
export function parseDuration(typed: string): number {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  const total = [...text.matchAll(PART)]
    .map(([, amount, unit = '']) => Number(amount) * (UNITS.find(([name]) => name.test(unit))?.[1] ?? Number.NaN))
    .reduce((sum, part) => sum + part, 0);
  if (total > 0 && total <= 365 * DAY && text.replace(PART, '') === '') return Math.round(total);
  throw new InvalidArgumentError('Give a length of time with its unit, such as 45m, 2h or 90s, and at most a year.');
}

/** A bare number is seconds. */
export function parseSeconds(typed: string): number {
  if (!/^\d/.test(typed)) throw new InvalidArgumentError('Give a number of seconds. A text goes before --wait.');
  return /^\d+(\.\d+)?$/.test(typed) ? Number(typed) * SECOND : parseDuration(typed);
}

/** `21:30`, `9:30` or `9pm`, as HH:MM. */
export function parseTimeOfDay(typed: string): string {
  const [, hours, minutes = '00', half] = /^(\d{1,2})(?:[:.]([0-5]\d))?\s*(?:([ap])m)?$/i.exec(typed.trim()) ?? [];
  const hour = Number(hours);
  if (!(half ? hour >= 1 && hour <= 12 : hour <= 23)) throw new InvalidArgumentError('Give a time such as 21:30.');
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}
