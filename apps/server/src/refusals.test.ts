import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@nudge/protocol';
import { codeOf, connect, newIdentity, startTestServer } from '@nudge/testkit/server';
import { startFakeApple, startFakeRollbar } from '@nudge/testkit/services';
import { afterAll, expect, test } from 'vitest';
import { setCheckIn } from './testing/full-account.ts';

// The figures are those of docs/limits.md, written out so that a change to either is noticed.

const [apple, rollbar] = await Promise.all([startFakeApple(), startFakeRollbar()]);
const server = await startTestServer({ env: { ...apple.env, ...rollbar.env, NUDGE_RATE_LIMIT_FACTOR: '1' } });
afterAll(() => Promise.all([server.close(), apple.close(), rollbar.close()]));

const [sam, maya] = [await server.signUp('Sam'), await server.signUp('Maya')];
await connect(sam, maya);

const FAMILY = '👨‍👩‍👧';
const { device } = newIdentity();
const frame = { file: 'index.js', method: 'run', line: 1, column: 2 };

const askCode = () => server.call('requestCode', { email: 'kim@example.org' });
const tryCode = (name = device.name) =>
  server.call('verifyCode', { email: 'nobody@example.org', code: '000000', device: { ...device, name } });
const report = (note = '') => sam.call('report_user', { id: randomUUID(), userId: maya.userId, reason: 'spam', note });
const crash = (frames = 1) =>
  sam.call('report_crash', { errorClass: 'Error', frames: Array(frames).fill(frame), version: '1', platform: 'ios' });

function sendEnvelope(characters) {
  const input = sam.nudgeFor(maya);
  return sam.call('send_nudge', { ...input, sealed: { ...input.sealed, envelope: 'x'.repeat(characters) } });
}

const sendReceipts = (length) =>
  sam.call('send_receipts', { receipts: Array.from({ length }, () => ({ nudgeId: randomUUID(), state: 'seen' })) });

test.each([
  ["a person's name", 40, (size) => sam.call('update_profile', { displayName: FAMILY.repeat(size) })],
  ["a device's name", 60, (size) => tryCode(FAMILY.repeat(size))],
  ["a report's note", 300, (size) => report(FAMILY.repeat(size))],
  ['an envelope', 32_768, sendEnvelope],
  [
    'an upload',
    3_000_064,
    (bytes) => sam.call('create_upload', { mediaId: randomUUID(), recipientId: maya.userId, bytes }),
  ],
  ['the receipts of one call', 500, sendReceipts],
  ["a crash report's frames", 50, crash],
])('the limit of %s is %i', async (_, most, call) => {
  expect(await codeOf(call(most))).toMatch(/^(ok|code_expired)$/);
  expect(await codeOf(call(most + 1))).toBe('invalid_input');
});

test.each([
  ['codes per address', 15, HOUR, askCode],
  ['codes per address and day', 40, DAY, askCode],
  ['codes per client', 60, HOUR, askCode],
  ['tries per client', 200, HOUR, tryCode],
  ['apple-nonces', 60, HOUR, () => server.call('apple_nonce', {})],
  [
    'apple-sign-ins',
    120,
    HOUR,
    () => server.call('verify_apple', { identityToken: 'x', authorizationCode: 'x', device }),
  ],
  ['look-ups', 60, HOUR, () => sam.call('send_request', { pagerId: 'ABCD2345' })],
  ['check-ins', 120, HOUR, () => setCheckIn(server, sam)],
  ['test-rings', 30, HOUR, () => sam.call('test_pager', {})],
  ['reports', 30, DAY, report],
  ['crashes', 10, HOUR, crash],
  ['all-crashes', 500, HOUR, crash],
])('the rate of %s is %i, and the next is told how long to wait', async (name, most, retryAfterMs, call) => {
  await server.sql('delete from rate_limits');
  const usual = await codeOf(call());
  await server.sql('update rate_limits set count = $2 where name = $1', [name, most - 1]);
  expect(await codeOf(call())).toBe(usual);
  await expect(call()).rejects.toMatchObject({ body: { code: 'rate_limited', retryAfterMs } });
  await server.advance(retryAfterMs);
  expect(await codeOf(call())).toBe(usual);
});

test('a socket with 256 unanswered calls is not read until some are answered, and loses none', async () => {
  const socket = await sam.openSocket();
  const { db, load } = server.context;
  const send = () => codeOf(socket.call('send_nudge', sam.nudgeFor(maya)));
  const answers = await db.atomically(async (tx) => {
    await tx.query('select from user_states where user_id = $1 for no key update', [maya.userId]);
    const taken = Array.from({ length: 256 }, send);
    await expect.poll(() => load.calls).toBe(256);
    const unread = Array.from({ length: 10 }, send);
    // Another socket's round trips give the server every chance to read them.
    await (await maya.openSocket()).flush();
    expect(load.calls).toBe(256);
    return [...taken, ...unread];
  });
  expect(new Set(await Promise.all(answers))).toEqual(new Set(['ok']));
});
