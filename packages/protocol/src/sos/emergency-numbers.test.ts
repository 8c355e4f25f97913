import libphonenumber from 'google-libphonenumber';
import { expect, test } from 'vitest';
import { emergencyNumberOf, emergencyRegions, typedPhoneNumber } from './emergency-numbers.ts';

test("every number in the table is an emergency number of its region, by libphonenumber's data", () => {
  const shortNumbers = libphonenumber.ShortNumberInfo.getInstance();
  const regions = Object.values(emergencyRegions).flat();
  expect(regions.filter((region) => !shortNumbers.isEmergencyNumber(emergencyNumberOf(region), region))).toEqual([]);
  expect(new Set(regions).size).toBe(regions.length);
});

test('any other region, or none, gets 112', () => {
  expect(['us', 'DE', '419', null].map(emergencyNumberOf)).toEqual(['911', '112', '112', '112']);
});

test.each([
  ['(555) 010-0199', '5550100199'],
  ['\u202a+44 (0)20 7946 0000\u202c', '+442079460000'],
  ['030/555.01', '03055501'],
  ['٩٩٩', '999'],
  ['１１０', '110'],
])('%s is dialled as %s', (typed, dialled) => {
  expect(typedPhoneNumber.parse(typed)).toBe(dialled);
});

test.each(['', '1', 'mum', '*21*5550100#', '555+0100'])('"%s" is no phone number', (typed) => {
  expect(typedPhoneNumber.safeParse(typed).error?.issues[0]?.message).toMatch(/in digits/);
});
