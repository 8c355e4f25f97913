import { expect, test } from 'vitest';
import { findLeaks } from './leaks.ts';

const SECRET = 'the key is under the mat?>~';

test('a secret is found as text, in base64 at any alignment, in hex, and in the hex of its base64', () => {
  const encode = (before, encoding) => Buffer.from(`${before}${SECRET}"}`).toString(encoding);
  const leaky = {
    text: `a ${SECRET} b`,
    aligned: encode('', 'base64'),
    shiftedByOne: encode('{', 'base64url'),
    shiftedByTwo: encode('{"', 'base64'),
    hex: encode('{', 'hex'),
    bytea: Buffer.from(encode('{', 'base64url')).toString('hex'),
  };
  expect(findLeaks({ ...leaky, clean: 'the key is in the door' }, [SECRET])).toEqual(Object.keys(leaky));
});
