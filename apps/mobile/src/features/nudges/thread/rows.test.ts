import { expect, test } from 'vitest';
import { awaitingAnswer, rowsOf } from './rows';

const at = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();
const nudge = (id, createdAt, rest = {}) => ({
  id,
  createdAt,
  direction: 'received',
  ackAt: null,
  content: { kind: 'text', text: id },
  ...rest,
});
const outline = (rows) => rows.map((row) => (row.type === 'nudge' ? row.key : row.type)).join(' ');

const nudges = [nudge('a', at(4, 9)), nudge('b', at(4, 23, 59)), nudge('c', at(5, 0, 1))];
const devices = [at(3, 12), at(4, 12), at(5, 12)];

test('days and new devices get a line where they belong', () => {
  expect(outline(rowsOf({ nudges, hasOlder: false, hasNewer: false }, devices))).toBe(
    'day new_device day a new_device b day c new_device',
  );
});

test('lines that lie outside the window wait for it', () => {
  expect(outline(rowsOf({ nudges, hasOlder: true, hasNewer: true }, devices))).toBe('a new_device b day c');
});

test('quick answers are offered for the last acknowledged nudge, until something is sent or time passes', () => {
  const thread = [nudge('a', at(4, 9), { ackAt: at(4, 10, 1) }), nudge('b', at(4, 9, 30), { ackAt: at(4, 10) })];
  expect(awaitingAnswer(thread, at(4, 10, 2))).toBe('a');
  expect(awaitingAnswer(thread, at(4, 11))).toBeUndefined();
  expect(awaitingAnswer([...thread, nudge('c', at(4, 10, 2), { direction: 'sent' })], at(4, 10, 3))).toBeUndefined();
});
