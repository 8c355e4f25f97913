import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseInput } from '../errors.ts';
import { formatPagerId, PAGER_ID_ALPHABET, pagerId, pagerIdFromBytes, pagerLink, typedPagerId } from './pager-id.ts';

const RUNS = { seed: 20270106 };
const anyId = fc.uint8Array({ minLength: 8, maxLength: 8 }).map(pagerIdFromBytes);

test('every allowed character is equally likely, and none looks like another', () => {
  const drawn = Array.from({ length: 256 }, (_, byte) => pagerIdFromBytes(Uint8Array.of(byte))).sort();
  expect(drawn.join('')).toBe([...PAGER_ID_ALPHABET].map((character) => character.repeat(8)).join(''));
  expect(PAGER_ID_ALPHABET).not.toMatch(/[0O1I]/);
});

test('an ID is found however it was typed or shared', () => {
  const fullWidth = (id) => id.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
  const ways = fc.constantFrom(
    (id) => id.toLowerCase(),
    (id) => ` ${formatPagerId(id)}\n`,
    (id) => [...id].join('-'),
    (id) => `\u2068${id.slice(0, 4)}\u2013${id.slice(4)}\u2069`,
    (id) => pagerLink('https://pager.example.org', id),
    (id) => `Page me: ${pagerLink('http://localhost:8787', id)}&from=share.`,
    fullWidth,
  );
  fc.assert(
    fc.property(anyId, ways, (id, typed) => {
      expect(pagerId.safeParse(id).success).toBe(true);
      expect(parseInput(typedPagerId, typed(id))).toBe(id);
    }),
    RUNS,
  );
});

test('any other text is refused with a sentence', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      const { data, error } = typedPagerId.safeParse(typed);
      expect(data ? pagerId.safeParse(data).success : /^[A-Z].*\.$/.test(error.issues[0].message)).toBe(true);
    }),
    RUNS,
  );
});

test.each([
  ['ABCD EFG0', /never contain 0, O, 1 or I/],
  ['abcd efgi', /never contain 0, O, 1 or I/],
  ['ABCD', /8 characters/],
  ['АВСD ЕFGН', /only the letters A to Z/],
  ['  ', /Enter a pager ID/],
])('%s names its fault', (typed, sentence) => {
  expect(() => parseInput(typedPagerId, typed)).toThrow(sentence);
});
