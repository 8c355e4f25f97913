import { expect, test } from 'vitest';
import { parseDuration, parseSeconds, parseTimeOfDay } from './time.ts';

test.each([
  ['90s', 90],
  ['45m', 2700],
  ['2H', 7200],
  ['1h30m', 5400],
  [' 1.5 hours ', 5400],
  ['1 day 5 min', 86_700],
])('%s is %i seconds', (typed, seconds) => {
  expect(parseDuration(typed)).toBe(seconds * 1000);
});

test.each(['45', '', 'soon', '-5m', '0s', '1h30', '5ms', '2 months', '1,5h', '9999d'])(
  '"%s" is no duration',
  (typed) => {
    expect(() => parseDuration(typed)).toThrow('45m, 2h or 90s');
  },
);

test('a wait is in seconds unless it has a unit', () => {
  expect(['30', '0.5', '2m'].map(parseSeconds)).toEqual([30_000, 500, 120_000]);
});

test('a time of day is read on either clock', () => {
  expect(['21:30', '9.05', '9pm', '12 AM', '12pm'].map(parseTimeOfDay)).toEqual([
    '21:30',
    '09:05',
    '21:00',
    '00:00',
    '12:00',
  ]);
  for (const typed of ['24:00', '13pm', '9:60', 'noon']) expect(() => parseTimeOfDay(typed)).toThrow('21:30');
});
