import { HOUR, MINUTE, SECOND } from '@nudge/protocol';
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { afterCheckIn, nextDaily, warningTime } from './deadlines.ts';

const berlin = (time: string) => ({ time, zone: 'Europe/Berlin' });
const at = Date.parse;

function deadlines(time: string, from: string, count: number) {
  let last = at(from);
  return Array.from({ length: count }, () => {
    last = nextDaily(berlin(time), last);
    return new Date(last).toISOString().slice(5, 16);
  });
}

test('a daily deadline keeps its local time across daylight saving', () => {
  expect(deadlines('09:00', '2027-03-27T00:00Z', 2)).toEqual(['03-27T08:00', '03-28T07:00']);
  expect(deadlines('09:00', '2027-10-30T00:00Z', 2)).toEqual(['10-30T07:00', '10-31T08:00']);
});

test('a time that the clocks skip comes an hour later, and one that they repeat comes once', () => {
  expect(deadlines('02:30', '2027-03-27T00:00Z', 3)).toEqual(['03-27T01:30', '03-28T01:30', '03-29T00:30']);
  expect(deadlines('02:30', '2027-10-30T12:00Z', 2)).toEqual(['10-31T00:30', '11-01T01:30']);
  expect(deadlines('02:30', '2027-10-31T01:10Z', 1)).toEqual(['11-01T01:30']);
});

test('there is one deadline a day, in any zone', () => {
  const zones = fc.constantFrom('America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'America/New_York');
  fc.assert(
    fc.property(zones, fc.nat(23), fc.nat(366 * 24), (zone, hour, hoursIntoYear) => {
      const daily = { zone, time: `${String(hour).padStart(2, '0')}:15` };
      const after = at('2027-01-01T00:00Z') + hoursIntoYear * HOUR;
      const first = nextDaily(daily, after);
      const second = nextDaily(daily, first);
      expect(first).toBeGreaterThan(after);
      expect(first - after).toBeLessThanOrEqual(25 * HOUR);
      expect(DateTime.fromMillis(second, { zone }).toISODate()).toBe(
        DateTime.fromMillis(first, { zone }).plus({ days: 1 }).toISODate(),
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('checking in twice before one deadline skips only that deadline', () => {
  const now = at('2027-01-06T07:00Z');
  const once = afterCheckIn(berlin('09:00'), at('2027-01-06T08:00Z'), now);
  expect(once).toBe(at('2027-01-07T08:00Z'));
  expect(afterCheckIn(berlin('09:00'), once, now + MINUTE)).toBe(once);
});

test('checking in for an extended deadline leads back to the daily time', () => {
  for (const now of ['2027-01-06T07:55Z', '2027-01-06T08:30Z']) {
    expect(afterCheckIn(berlin('09:00'), at('2027-01-06T09:00Z'), at(now))).toBe(at('2027-01-07T08:00Z'));
  }
});

test('the warning comes 5 minutes before, or half-way through a short timer', () => {
  expect([warningTime(HOUR, 0), warningTime(90 * SECOND, 0)]).toEqual([55 * MINUTE, 45 * SECOND]);
});
