import { expect, test } from 'vitest';
import { initialOf } from './initial';

test.each([
  ['maya', 'M'],
  ['  "e\u0301mile"', 'E\u0301'],
  ['\u200Fسارة', 'س'],
  ['प्रिया', 'प्रि'],
  ['李明', '李'],
  ['👩‍👩‍👧 family', '👩‍👩‍👧'],
  ['🇳🇴 Ola', '🇳🇴'],
  ['ßen', 'ß'],
  ['...', undefined],
])('the initial of %s is %s', (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});
