import { randomUUID } from 'node:crypto';
import { HOUR, limits, MINUTE, pagerId, timings, toTimestamp } from '@nudge/protocol';
import { setSuspended } from '@nudge/server';
import { codeOf, connect, httpCaller, newIdentity, RawDevice, startTestServer } from '@nudge/testkit/server';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const newEmail = () => `${randomUUID()}@example.org`;
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function mailedCode(email, on = server) {
  await on.call('requestCode', { email });
  return on.mail.codeFor(email);
}
const verify = (email, code, rest = {}, on = server) =>
  on.call('verifyCode', { email, code, displayName: 'Sam', device: newIdentity().device, ...rest });

async function ownServer(env) {
  const own = await startTestServer({ env });
  onTestFinished(() => own.close());
  return own;
}

describe('codes', () => {
  test('a new account is asked for a name, and the address and code work as people type them', async () => {
    const email = newEmail();
    const code = await mailedCode(`  ${email.toUpperCase()} `);
    expect(await verify(email, code, { displayName: undefined })).toEqual({ step: 'name' });
    const identity = newIdentity();
    const done = await verify(email, `${code.slice(0, 3)} - ${code.slice(3)}`, { device: identity.device });
    const [{ account }] = await new RawDevice(server, email, identity, done).snapshot();
    expect(account).toMatchObject({ email, displayName: 'Sam' });
    expect(pagerId.safeParse(account.pagerId).success).toBe(true);

    const stored = JSON.stringify([await server.dump(), server.logs]);
    expect(stored).not.toContain(done.refreshToken);
    expect(stored).not.toMatch(new RegExp(`"${code}\\\\?"`));
  });

  test('a code allows five tries, also when they come at once', async () => {
    const email = newEmail();
    const code = await mailedCode(email);
    const codes = await Promise.all(Array.from({ length: 12 }, () => codeOf(verify(email, otherThan(code)))));
    expect(codes.filter((refusal) => refusal === 'wrong_code')).toHaveLength(limits.codeTries);
    expect(await codeOf(verify(email, code))).toBe('code_expired');

    const next = await mailedCode(email);
    for (let tries = 1; tries < limits.codeTries; tries++) await codeOf(verify(email, otherThan(next)));
    expect(await verify(email, next)).toMatchObject({ step: 'done' });
  });

  test('a code lasts ten minutes, and asking again does not spoil it', async () => {
    const email = newEmail();
    const first = await mailedCode(email);
    const second = await mailedCode(email);
    server.clock.advance(timings.codeLifetime - 1);
    expect(await codeOf(verify(email, first))).toBe('ok');
    server.clock.advance(1);
    expect(await codeOf(verify(email, second))).toBe('code_expired');
  });

  test('only the device that used a code may repeat it, and both replies’ tokens work', async () => {
    const email = newEmail();
    const code = await mailedCode(email);
    const identity = newIdentity();
    const replies = await Promise.all([1, 2].map(() => verify(email, code, { device: identity.device })));
    for (const reply of replies) {
      const proof = new RawDevice(server, email, identity, reply).refreshProof();
      expect(await codeOf(server.call('refresh_token', proof))).toBe('ok');
    }
    expect(replies[0].userId).toBe(replies[1].userId);
    expect(await codeOf(verify(email, code))).toBe('code_expired');
    expect(await codeOf(verify(email, code, { device: { ...newIdentity().device, id: identity.device.id } }))).toBe(
      'conflict',
    );
  });

  test('one address gets a limited number of mails, whatever the host’s factor', async () => {
    const email = newEmail();
    const codes = await Promise.all(Array.from({ length: 16 }, () => codeOf(server.call('requestCode', { email }))));
    expect(codes.filter((code) => code !== 'ok')).toEqual(['rate_limited']);
    server.clock.advance(HOUR);
    expect(await codeOf(server.call('requestCode', { email }))).toBe('ok');
  });

  test('a refused mail is reported, and the log names no address', async () => {
    const email = newEmail();
    server.mail.refuses = true;
    expect(await codeOf(server.call('requestCode', { email }))).toBe('mail_failed');
    server.mail.refuses = false;
    expect(server.logs.join()).toContain('mail failed');
    expect(server.logs.join()).not.toMatch(/example\.org|127\.0\.0\.1/);
  });

  test('without a mail server the code goes to the terminal', async () => {
    const own = await ownServer({ SMTP_URL: '' });
    expect(await own.call('requestCode', { email: 'sam@example.org' })).toEqual({ delivery: 'terminal' });
    const [, code] = /^Sign-in code for sam@example\.org: (\d{6})\n$/.exec(own.terminal[0]);
    expect(await verify('sam@example.org', code, {}, own)).toMatchObject({ step: 'done' });
  });

  test('a sign-up list admits listed addresses and existing accounts, and shows only after the code', async () => {
    const own = await ownServer({});
    const earlier = await own.signUp('Earlier');
    await own.restart({ NUDGE_SIGN_UP_LIST: 'Sam@Example.org, @family.example' });
    const outcomes = [];
    for (const email of ['sam@example.org', 'maya@family.example', earlier.email, 'x@notfamily.example']) {
      outcomes.push(await codeOf(verify(email, await mailedCode(email, own), {}, own)));
    }
    expect(outcomes).toEqual(['ok', 'ok', 'ok', 'sign_up_closed']);
  });

  test('a client’s limit ignores X-Forwarded-For unless the proxy is trusted', async () => {
    const own = await ownServer({ SMTP_URL: '', NUDGE_RATE_LIMIT_FACTOR: '1' });
    const ask = (client) =>
      codeOf(httpCaller(own.url, undefined, { 'x-forwarded-for': client })('requestCode', { email: newEmail() }));
    const refusalsOf = async (client) => {
      const codes = await Promise.all(Array.from({ length: 61 }, (_, index) => ask(client(index))));
      return codes.filter((code) => code !== 'ok');
    };
    expect(await refusalsOf((index) => `192.0.2.${index}`)).toEqual(['rate_limited']);
    await own.restart({ NUDGE_TRUSTED_PROXIES: 'loopback' });
    expect(await refusalsOf((index) => `192.0.2.${index}`)).toEqual([]);
    expect(await refusalsOf((index) => `192.0.2.${index}, 2001:db8::${index}`)).toEqual(['rate_limited']);
  });
});

describe('tokens', () => {
  test('an access token expires, and a refresh needs the device’s own fresh signature', async () => {
    const [sam, maya] = await Promise.all([server.signUp('Sam'), server.signUp('Maya')]);
    const withFirstToken = httpCaller(server.url, sam.session.accessToken);
    server.clock.advance(timings.accessTokenLifetime);
    expect(await codeOf(withFirstToken('list_devices', {}))).toBe('unauthorized');

    const refresh = (changes) => server.call('refresh_token', { ...sam.refreshProof(), ...changes });
    expect(await codeOf(refresh({ signature: maya.refreshProof().signature }))).toBe('unauthorized');
    expect(await codeOf(refresh({ refreshToken: maya.session.refreshToken }))).toBe('device_unknown');
    expect(await codeOf(refresh({ deviceId: randomUUID() }))).toBe('device_unknown');
    await expect(refresh(sam.refreshProof(server.clock.now() - 11 * MINUTE))).rejects.toMatchObject({
      body: { code: 'stale_proof', serverTime: toTimestamp(server.clock.now()) },
    });
    for (const { accessToken } of await Promise.all([refresh(), refresh()])) {
      expect(await codeOf(httpCaller(server.url, accessToken)('list_devices', {}))).toBe('ok');
    }
  });

  test('a suspended account loses its socket, its calls and its sign-in until the host lifts it', async () => {
    const sam = await server.signUp('Sam');
    const socket = await sam.openSocket();
    await setSuspended(server.context, sam.pagerId, true);
    await socket.closed;
    expect(socket.bye).toBe('suspended');
    const attempts = [
      sam.sync(),
      sam.call('send_nudge', sam.nudgeFor(sam)),
      server.call('refresh_token', sam.refreshProof()),
      server.addDevice(sam),
    ];
    expect(await Promise.all(attempts.map(codeOf))).toEqual(Array(4).fill('suspended'));
    await setSuspended(server.context, sam.pagerId, false);
    expect(await codeOf(sam.sync())).toBe('ok');
  });
});

describe('devices', () => {
  test('signing out retires the key, closes the socket and tells contacts; the pager ID stays', async () => {
    const [sam, maya] = await Promise.all([server.signUp('Sam'), server.signUp('Maya')]);
    await connect(sam, maya);
    const socket = await sam.openSocket();
    await server.call('sign_out', { deviceId: sam.deviceId, refreshToken: 'guess' });
    expect(await maya.sync()).toEqual([]);

    await server.call('sign_out', { deviceId: sam.deviceId, refreshToken: sam.session.refreshToken });
    await socket.closed;
    expect(socket.bye).toBe('device_revoked');
    expect(await codeOf(server.call('refresh_token', sam.refreshProof()))).toBe('device_revoked');
    expect(await maya.sync()).toMatchObject([
      { connection: { ringLevel: 'signed_out', devices: [{ retired: true }] } },
    ]);
    expect(await codeOf(verify(sam.email, await mailedCode(sam.email), { device: sam.identity.device }))).toBe(
      'conflict',
    );
    expect((await server.addDevice(sam)).pagerId).toBe(sam.pagerId);
  });

  test('a write that was waiting when its device was revoked is refused', async () => {
    const sam = await server.signUp('Sam');
    let writing;
    await server.context.db.atomically(async (db) => {
      await db.query(`update user_states set device_ids = '{}' where user_id = $1`, [sam.userId]);
      await db.query('update devices set revoked_at = created_at where id = $1', [sam.deviceId]);
      writing = codeOf(sam.call('update_profile', { displayName: 'Late' }));
      await expect.poll(server.lockWaits).toBe(1);
    });
    expect(await writing).toBe('device_revoked');
  });

  test('a ninth device has to choose one to sign out', async () => {
    const sam = await server.signUp('Sam');
    for (let count = 1; count < limits.devicesPerUser; count++) await server.addDevice(sam);
    expect((await sam.sync()).map((event) => event.type)).toEqual(Array(7).fill('account.changed'));
    const code = await mailedCode(sam.email);
    const asked = await verify(sam.email, code, { replaceDeviceId: randomUUID() });
    expect(asked.step).toBe('choose_device');
    expect(asked.devices).toHaveLength(limits.devicesPerUser);
    expect(await verify(sam.email, code, { replaceDeviceId: sam.deviceId })).toMatchObject({ step: 'done' });
    expect(await codeOf(sam.sync())).toBe('device_revoked');
  });

  test('a push token belongs to one device, and the one that lost it no longer counts as ringing', async () => {
    const [sam, maya, noor] = await Promise.all(['Sam', 'Maya', 'Noor'].map((name) => server.signUp(name)));
    await connect(sam, maya);
    const push = { service: 'local', token: randomUUID() };
    await sam.call('update_device', { push, ringLevel: 'rings' });
    expect(await maya.sync()).toMatchObject([{ connection: { ringLevel: 'rings' } }]);
    await noor.call('update_device', { push });
    expect(await server.sql(`select id from devices where push ->> 'token' = $1`, [push.token])).toEqual([
      { id: noor.deviceId },
    ]);
    expect(await maya.sync()).toMatchObject([{ connection: { ringLevel: 'may_not_ring' } }]);
  });

  test('contacts hear of a name but not of a theme, nor of a ring level that is hidden', async () => {
    const [sam, maya] = await Promise.all([server.signUp('Sam'), server.signUp('Maya')]);
    await connect(sam, maya);
    await sam.call('update_profile', { displayName: 'Samira', hidesRingLevel: true });
    expect(await maya.sync()).toMatchObject([
      { connection: { profile: { displayName: 'Samira' }, ringLevel: 'hidden' } },
    ]);
    const before = maya.cursor;
    const sosPreset = sam.seal({ type: 'preset', id: sam.userId, to: sam.userId, urgent: false }, { message: 'Help' }, [
      sam.identity.device,
    ]);
    await sam.call('update_profile', { theme: 'night', sosPreset });
    await sam.call('update_device', { ringLevel: 'rings' });
    await maya.sync();
    expect(maya.cursor).toEqual(before);
    expect((await sam.sync()).at(-1).account).toMatchObject({
      theme: 'night',
      sosPreset: { key: sosPreset.keys[sam.deviceId] },
    });
  });
});
