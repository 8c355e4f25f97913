import { HOUR, MINUTE, SECOND } from '@nudge/protocol';
import { Settings } from 'luxon';
import { expect, test } from 'vitest';
import { dailyAt, deadlineOf, isAnsweredAhead } from './deadline';

Settings.defaultZone = 'Europe/Berlin';
const at = Date.parse;

test('a time of day is the next such time that leaves room to check in', () => {
  const now = at('2027-03-27T22:00:00+01:00');
  expect(deadlineOf({ time: '23:00' }, now)).toBe(now + HOUR);
  expect(deadlineOf({ time: '09:00' }, now)).toBe(at('2027-03-28T09:00:00+02:00'));
  expect(deadlineOf({ time: '22:00' }, now - 10 * SECOND)).toBe(now + 23 * HOUR);
});

test('a length of time is never cut short', () => {
  expect(deadlineOf({ inMs: 15 * MINUTE }, 10 * SECOND)).toBe(16 * MINUTE);
});

test('a daily timer reads as answered only while its deadline is more than one day off', () => {
  const dueAt = at('2027-10-31T09:00:00+01:00');
  const checkIn = { dueAt, daily: dailyAt(dueAt) };
  expect(checkIn.daily).toEqual({ time: '09:00', zone: 'Europe/Berlin' });
  expect(isAnsweredAhead(checkIn, at('2027-10-30T08:50:00+02:00'))).toBe(true);
  expect(isAnsweredAhead(checkIn, at('2027-10-30T09:10:00+02:00'))).toBe(false);
  expect(isAnsweredAhead({ dueAt, daily: null }, dueAt - 72 * HOUR)).toBe(false);
});
