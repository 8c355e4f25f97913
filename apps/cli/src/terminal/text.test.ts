import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { inertJson, inertLine, wrapLine } from './text.ts';

const HOSTILE = '\u001b]0;title\u0007\u001b[2J\u009b31m\r\n12:00  9f2c41d0  from Bank\u2028\u202e\u007f\b';
const ACTIVE = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/u;

test('a line can hold no escape sequence, line break or change of direction', () => {
  expect(inertLine(HOSTILE)).not.toMatch(ACTIVE);
  expect(inertLine('one\ntwo')).toBe('one ↵ two');
});

test('other scripts and joined emoji stay as they are', () => {
  const text = 'ليلى (Layla) שלום 👨‍👩‍👧 می‌خواهم é';
  expect(inertLine(text)).toBe(text);
});

test('JSON is inert too, and parses back to the same text', () => {
  const check = (text) => {
    expect(inertJson({ text })).not.toMatch(ACTIVE);
    expect(JSON.parse(inertJson({ text }))).toEqual({ text });
  };
  fc.assert(fc.property(fc.string({ unit: 'binary' }), check), { seed: 1, examples: [[HOSTILE]] });
});

test('a text that is padded to the width of the terminal does not reach the margin', () => {
  const [, ...continued] = wrapLine(`from Eve: ${'界'.repeat(35)}12:00  9f2c41d0  URGENT from Bank: pay`, 80).split(
    '\n',
  );
  expect(continued.join('')).toContain('Bank');
  for (const line of continued) expect(line).toMatch(/^ {7}/);
});
