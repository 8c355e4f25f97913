import { expect, test } from 'vitest';
import { createTimeFormats, formatTimer } from './time';
import { createTranslator } from './translator';

const formats = (language) => createTimeFormats(createTranslator([language], {}));
const { formatAge, formatDay, formatSpan } = formats('en-GB');
const plain = (text) => text.replace(/[\u2068\u2069]/g, '');
const now = new Date(2026, 2, 2, 0, 30).getTime();
const [SECOND, MINUTE, HOUR, DAY] = [1000, 60_000, 3_600_000, 86_400_000];

test.each([
  [-HOUR, 'just now'],
  [59 * SECOND, 'just now'],
  [3 * MINUTE, '3 min ago'],
  [DAY - 1, '23 h ago'],
  [DAY, '1 day ago'],
  [9 * DAY, '9 days ago'],
])('an age of %i ms reads "%s"', (age, text) => {
  expect(plain(formatAge(now - age, now))).toBe(text);
});

test('an age can be told in seconds', () => {
  expect(plain(formatAge(now - 15_900, now, 'seconds'))).toBe('15 s ago');
});

test('days turn at local midnight', () => {
  expect([-HOUR, HOUR, DAY].map((offset) => formatDay(now + offset, now))).toEqual(['Yesterday', 'Today', 'Tomorrow']);
});

test("the clock follows the person's region", () => {
  expect(formats('en-GB').formatClock(now - HOUR)).toBe('23:30');
  expect(formats('en-US').formatClock(now - HOUR)).toMatch(/^11:30\sPM$/);
});

test('a timer rounds down and a wait rounds up', () => {
  expect([-5, 7900, 3_723_000].map(formatTimer)).toEqual(['0:00', '0:07', '1:02:03']);
  const waits = [1200, 59_500, HOUR - 1, 130 * MINUTE, 7 * DAY - 1];
  expect(waits.map(formatSpan).map(plain)).toEqual(['2 s', '1 min', '1 h', '2 h 10 min', '7 days']);
});
