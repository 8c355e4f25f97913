import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Format } from './settings.ts';

/** A setting that names a file. It is read at the start, so that a wrong one stops the server and not a page. */
export const fileWith = <Value>(contents: string, read: (text: string) => Value | undefined): Format<Value> => ({
  expected: `the path of a readable file with ${contents}`,
  parse(path: string): Value | undefined {
    try {
      return read(readFileSync(path, 'utf8'));
    } catch {
      return undefined;
    }
  },
});

export const appleKeyFile = fileWith(
  "a key from Apple's developer site (AuthKey_….p8)",
  (pem): KeyObject | undefined => {
    const key = createPrivateKey(pem);
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : undefined;
  },
);

export const appleId: Format<string> = {
  expected: 'ten letters and digits',
  parse: (typed) => (/^[A-Z\d]{10}$/i.test(typed) ? typed.toUpperCase() : undefined),
};
