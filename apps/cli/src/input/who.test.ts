import { expect, test } from 'vitest';
import { findPerson } from './who.ts';

const people = [
  ['K7QM4XPD', 'Sam Lee'],
  ['AAAA2222', 'Zoë Straße'],
  ['BBBB3333', 'Maya'],
  ['CCCC4444', 'maya'],
  ['DDDD5555', 'Samantha'],
  ['EEEE6666', 'K7QM4XPD'],
  ['FFFF7777', 'GGGG8888'],
].map(([pagerId, displayName]) => ({ userId: pagerId, pagerId, displayName }));

function find(who) {
  try {
    return findPerson(who, people, { code: 'not_connected', sentence: 'Nobody.' }).pagerId;
  } catch (error) {
    return [error.message, ...error.details].join('\n');
  }
}

test('a name or pager ID is found however it is typed', () => {
  expect(['sam  LEE ', 'k7qm-4xpd', 'K7QM 4XPD'].map(find)).toEqual(Array(3).fill('K7QM4XPD'));
  expect(find('ZOE\u0308 STRASSE')).toBe('AAAA2222');
});

test('a name that happens to be spelt like a pager ID is still a name', () => {
  expect(find('samantha')).toBe('DDDD5555');
});

test("taking a pager ID as one's name catches nothing that is sent to that ID", () => {
  expect(find('K7QM4XPD')).toBe('K7QM4XPD');
  expect(find('GGGG8888')).toMatch(/^not_connected/);
});

test('an ambiguous name lists the matches', () => {
  expect(find('Maya')).toMatch(/^ambiguous: .*\n {2}BBBB3333 {2}Maya\n {2}CCCC4444 {2}maya$/);
});

test('part of a name is offered and never taken', () => {
  expect(find('zoe')).toBe('not_connected: Nobody.\nDid you mean:\n  AAAA2222  Zoë Straße');
});
