import * as fc from 'fast-check';
import sodium from 'libsodium-wrappers';
import { beforeAll, describe, expect, test } from 'vitest';
import { decryptMedia, encryptMedia } from '../media/cipher.ts';
import { openEnvelope, sealEnvelope } from './envelope.ts';
import { createKeyRing, signText } from './primitives.ts';
import { safetyNumber } from './safety-number.ts';
import { forDevice } from './schemas.ts';
import vectors from './vectors.json' with { type: 'json' };

const RUNS = { seed: 20270106, numRuns: 200 };
const uuid = (n) => `00000000-0000-7000-8000-${String(n).padStart(12, '0')}`;
const address = { type: 'nudge', id: uuid(1), senderId: uuid(2), to: uuid(3), urgent: true };
let ana, ben, eve;

beforeAll(async () => {
  await sodium.ready;
  [ana, ben, eve] = [4, 5, 6].map((n) => ({ id: uuid(n), ...createKeyRing(sodium) }));
});

const seal = (body, readers = [ben]) => sealEnvelope(sodium, { address, body, writtenAt: 1000, from: ana, readers });
const open = (sealed, changes) =>
  openEnvelope(sodium, { address, sealed: forDevice(sealed, ben.id), senderDevices: [ana], reader: ben, ...changes });

describe('test vectors', () => {
  test.each(vectors.envelopes)('$name opens', ({ address, body, writtenAt, sealed }) => {
    const delivery = { address, sealed, senderDevices: [vectors.sender], reader: vectors.reader };
    expect(openEnvelope(sodium, delivery)).toEqual({ outcome: 'opened', writtenAt, body });
  });

  test.each(vectors.envelopes)(
    '$name is sealed to the same text',
    ({ address, body, writtenAt, key, nonce, sealed }) => {
      const chosen = { ...sodium, randombytes_buf: (length) => sodium.from_hex(length === 32 ? key : nonce) };
      expect(sealEnvelope(chosen, { address, body, writtenAt, from: vectors.sender, readers: [] }).envelope).toBe(
        sealed.envelope,
      );
    },
  );

  test('media opens', () => {
    const { blob, mediaKey, plain } = vectors.media;
    expect(sodium.to_hex(decryptMedia(sodium, sodium.from_hex(blob), mediaKey))).toBe(plain);
  });

  test('the safety number is the same from both sides', () => {
    const one = { userId: uuid(2), devices: [vectors.sender] };
    const other = { userId: uuid(3), devices: [vectors.reader] };
    expect([safetyNumber(sodium, one, other), safetyNumber(sodium, other, one)]).toEqual(
      Array(2).fill(vectors.safetyNumber),
    );
  });
});

test('any text comes out as it went in', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 600 }), (text) => {
      expect(open(seal({ text }))).toEqual({ outcome: 'opened', writtenAt: 1000, body: { text } });
    }),
    RUNS,
  );
});

test('short texts all have one length', () => {
  const lengths = ['No', 'Yes', 'x'.repeat(200)].map((text) => seal({ kind: 'text', text }).envelope.length);
  expect(new Set(lengths).size).toBe(1);
});

test.each([{ type: 'sos' }, { id: uuid(9) }, { senderId: uuid(9) }, { to: uuid(9) }, { urgent: false }])(
  'it does not verify under another address: %o',
  (change) => expect(open(seal({}), { address: { ...address, ...change } })).toEqual({ outcome: 'forged' }),
);

test("it does not verify with another device's key, or with none", () => {
  for (const senderDevices of [[{ ...eve, id: ana.id }], [eve], [{ id: ana.id, signingKey: 'short' }], []]) {
    expect(open(seal({}), { senderDevices })).toEqual({ outcome: 'forged' });
  }
});

test("a contact cannot sign someone else's ciphertext as their own", () => {
  const sealed = seal({ text: 'from Ana' });
  const [version, time, , body] = sealed.envelope.split('.');
  const header = JSON.stringify(['urgent-nudge', 1, 'nudge', address.id, uuid(7), eve.id, address.to, true, 1000]);
  const envelope = [version, time, eve.id, body, signText(sodium, `${header}\n${body}`, eve)].join('.');
  const opened = open({ ...sealed, envelope }, { address: { ...address, senderId: uuid(7) }, senderDevices: [eve] });
  expect(opened.outcome).toBe('locked');
});

test('a device that it was not sealed for can verify it and no more', () => {
  expect(open(seal({}, []))).toEqual({ outcome: 'locked', writtenAt: 1000 });
  expect(open(seal({}), { reader: eve })).toEqual({ outcome: 'locked', writtenAt: 1000 });
});

test("one reader's invalid key does not stop the others", () => {
  expect(open(seal({}, [{ id: eve.id, sealingKey: 'A'.repeat(43) }, ben])).outcome).toBe('opened');
});

test('no change to an envelope or its key opens or throws', () => {
  const sealed = forDevice(seal({ text: 'Call me' }), ben.id);
  const edit = fc.record({
    part: fc.constantFrom('envelope', 'key'),
    at: fc.nat(),
    cut: fc.nat(3),
    put: fc.string({ maxLength: 3 }),
  });
  fc.assert(
    fc.property(edit, ({ part, at, cut, put }) => {
      const start = at % sealed[part].length;
      const changed = sealed[part].slice(0, start) + put + sealed[part].slice(start + cut);
      fc.pre(changed !== sealed[part]);
      expect(open({ keys: {} }, { sealed: { ...sealed, [part]: changed } }).outcome).not.toBe('opened');
    }),
    { ...RUNS, numRuns: 1000 },
  );
});

test('a later version is told apart from a forgery', () => {
  expect(open({ envelope: '2.anything', keys: {} })).toEqual({ outcome: 'newer' });
});

test('damaged media gets a named error', () => {
  const { blob, mediaKey } = encryptMedia(sodium, new Uint8Array(100));
  for (const damaged of [blob.slice(0, 10), blob.slice(0, -1), blob.with(50, blob[50] ^ 1)]) {
    expect(() => decryptMedia(sodium, damaged, mediaKey)).toThrow(expect.objectContaining({ code: 'media_damaged' }));
  }
});
