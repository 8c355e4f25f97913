import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@nudge/protocol';
import { codeOf, createFakeClock, newIdentity, RawDevice, startTestServer } from '@nudge/testkit/server';
import { startFakeApple } from '@nudge/testkit/services';
import { afterAll, expect, test } from 'vitest';

const clock = createFakeClock();
const [apple, impostor] = await Promise.all([startFakeApple({ clock }), startFakeApple({ clock })]);
const server = await startTestServer({ clock, env: apple.env });
afterAll(() => Promise.all([server.close(), apple.close(), impostor.close()]));

async function attempt(claims = {}, issuer = apple) {
  const { nonce } = await server.call('apple_nonce', {});
  const identity = newIdentity();
  const proof = await issuer.authorize({ sub: randomUUID(), nonce, ...claims });
  const verify = (rest = {}) =>
    server.call('verify_apple', { ...proof, device: identity.device, displayName: 'Sam', ...rest });
  return { nonce, identity, verify };
}

async function signIn(claims) {
  const { identity, verify } = await attempt(claims);
  return new RawDevice(server, claims.email, identity, await verify());
}

const tell = (body) =>
  fetch(`${server.url}/v1/apple/notices`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).then(({ status }) => status);

test('a new person is asked for a name, however slowly they answer, and a lost reply can be asked for again', async () => {
  const { verify } = await attempt();
  expect(await verify({ displayName: undefined })).toEqual({ step: 'name' });
  await server.advance(6 * MINUTE);
  const { userId } = await verify();
  expect(await verify()).toMatchObject({ step: 'done', userId });
});

test('the account is keyed on sub, whatever address comes later', async () => {
  const sub = randomUUID();
  const [first, other] = [await signIn({ sub }), await server.signUp('Other')];
  expect((await signIn({ sub, email: other.email, email_verified: true })).userId).toBe(first.userId);
});

test.each([
  [true, true],
  ['true', true],
  [false, false],
  ['false', false],
  [undefined, false],
])('with email_verified %j, joining the account of that address is %j', async (email_verified, joins) => {
  const { email, userId } = await server.signUp('Maya');
  expect((await signIn({ email: email.toUpperCase(), email_verified })).userId === userId).toBe(joins);
});

test.each([
  ['for another app', { aud: 'org.example.other' }],
  ['of another issuer', { iss: 'https://example.org' }],
  ['that has expired', { exp: 1 }],
  ['without a nonce', { nonce: undefined }],
  ['with a nonce that the server never gave', { nonce: 'made-up' }],
])('a token %s is refused', async (_name, claims) => {
  expect(await codeOf((await attempt(claims)).verify())).toBe('apple_refused');
});

test("a forged token, no token and someone else's code are refused", async () => {
  expect(await codeOf((await attempt({}, impostor)).verify())).toBe('apple_refused');
  const { authorizationCode } = await apple.authorize({ sub: 'someone else' });
  for (const wrong of [{ identityToken: 'none' }, { authorizationCode }, { authorizationCode: 'made-up' }]) {
    expect(await codeOf((await attempt()).verify(wrong))).toBe('apple_refused');
  }
});

test('a nonce serves one device, for a short time', async () => {
  const [used, unused] = [await attempt(), await attempt({ exp: 2 ** 32 })];
  await used.verify();
  expect(await codeOf(used.verify({ device: newIdentity().device }))).toBe('apple_refused');
  await server.advance(15 * MINUTE);
  expect(await codeOf((await attempt({ nonce: unused.nonce })).verify())).toBe('apple_refused');
});

test('an outage at Apple is temporary, and a wrong key reaches the host', async () => {
  await server.restart();
  const { verify } = await attempt();
  apple.answer('/auth/keys', { status: 503 });
  apple.answer('/auth/token', { status: 503 });
  expect([await codeOf(verify()), await codeOf(verify()), await codeOf(verify())]).toEqual([
    'unavailable',
    'unavailable',
    'ok',
  ]);
  await server.restart({ NUDGE_APPLE_SIGN_IN_KEY_ID: 'WRONGKEY12' });
  expect(await codeOf((await attempt()).verify())).toBe('apple_refused');
  expect(server.terminal).toEqual([expect.stringContaining('NUDGE_APPLE_SIGN_IN_KEY_ID')]);
  await server.restart(apple.env);
});

test('deletion goes ahead while Apple is away, and the grant is revoked when it is back', async () => {
  const sub = randomUUID();
  const sam = await signIn({ sub });
  apple.answer('/auth/revoke', { status: 503 });
  await sam.call('delete_account', { confirm: 'DELETE' });
  await server.drain();
  await server.restart();
  expect(apple.revoked).toEqual([]);
  expect(JSON.stringify(await server.dump())).not.toMatch(new RegExp(`${sub}|${sam.userId}|${sam.deviceId}`));
  await server.advance(15 * MINUTE);
  expect(apple.revoked).toEqual([sub]);
  expect((await server.dump()).apple_revocations).toEqual([]);
});

test('withdrawing consent at Apple signs out the devices that came through it, and no later ones', async () => {
  const sub = randomUUID();
  const laptop = await server.signUp('Sam');
  const phone = await signIn({ sub, email: laptop.email, email_verified: true });
  const standing = (...devices) => Promise.all(devices.map((device) => codeOf(device.sync())));
  expect(await tell(await impostor.notice('consent-revoked', sub))).toBe(400);
  expect(await tell(await apple.notice('email-disabled', sub))).toBe(200);
  expect(await standing(phone)).toEqual(['ok']);

  const notice = await apple.notice('consent-revoked', sub);
  expect(await tell(notice)).toBe(200);
  expect(await standing(phone, laptop)).toEqual(['device_revoked', 'ok']);
  await server.advance(5 * SECOND);
  const again = await signIn({ sub });
  await tell(notice);
  expect([again.userId, ...(await standing(again))]).toEqual([laptop.userId, 'ok']);
});

test('a server without the key does not offer it', async () => {
  const { verify } = await attempt();
  expect((await server.call('server_info', {})).appleSignIn).toBe(true);
  await server.restart({ NUDGE_APPLE_SIGN_IN_KEY_FILE: '', NUDGE_APPLE_SIGN_IN_KEY_ID: '' });
  expect((await server.call('server_info', {})).appleSignIn).toBe(false);
  expect([await codeOf(attempt()), await codeOf(verify())]).toEqual(['not_configured', 'not_configured']);
});
