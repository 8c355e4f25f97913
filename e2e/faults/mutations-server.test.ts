import { randomUUID } from 'node:crypto';
import { callPath, calls, HOUR, toTimestamp } from '@nudge/protocol';
import { connect, newIdentity, RawSocket, startTestServer } from '@nudge/testkit/server';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { JPEG, sendPhoto, setAvatar, setCheckIn, startSos } from '../../apps/server/src/testing/full-account.ts';
import { effort, mutateJson, mutation, seed } from './mutate.ts';

const server = await startTestServer();
afterAll(() => server.close());

/** An input for each call that would be taken as it stands. Those that end something come last. */
async function validInputs() {
  const [ana, ben, kim] = await Promise.all(['Ana', 'Ben', 'Kim'].map((name) => server.signUp(name)));
  await connect(ana, ben);
  const spare = await server.addDevice(ana);
  const [sent, received] = [await sendPhoto(ana, ben), await sendPhoto(ben, ana)];
  const [sosId, bensSos] = [await startSos(server, ana), await startSos(server, ben)];
  const { checkInId, dueAt } = await setCheckIn(server, ana);
  const avatarId = await setAvatar(ben);
  const nudge = ana.nudgeFor(ben, { readers: await ana.readers([ben]) });
  const { sealed } = nudge;
  const update = { sosId, sealed, writtenAt: toTimestamp(server.clock.now()) };
  const [userId, device] = [ben.userId, newIdentity().device];
  await server.call('requestCode', { email: kim.email });
  const code = server.mail.codeFor(kim.email);
  const later = toTimestamp(server.clock.now() + 2 * HOUR);
  const inputs = {
    server_info: () => ({}),
    requestCode: () => ({ email: `${randomUUID()}@example.org` }),
    verifyCode: () => ({ email: kim.email, code, device, displayName: 'Kim', replaceDeviceId: kim.deviceId }),
    apple_nonce: () => ({}),
    verify_apple: () => ({ identityToken: 'a.b.c', authorizationCode: 'code', nonce: 'nonce', device }),
    refresh_token: () => ana.refreshProof(),
    list_devices: () => ({}),
    update_device: () => ({ ringLevel: 'rings', push: { service: 'local', token: 'token' } }),
    update_profile: () => ({
      displayName: 'Ana',
      mascot: 'cat',
      theme: 'night',
      hidesRingLevel: true,
      sosPreset: sealed,
    }),
    set_avatar: () => ({ jpeg: JPEG }),
    get_avatar: () => ({ avatarId }),
    test_pager: () => ({}),
    report_crash: () => ({ errorClass: 'Error', frames: [], version: '1', platform: 'web' }),
    send_request: () => ({ pagerId: kim.pagerId }),
    respond_request: () => ({ userId, accept: true }),
    cancel_request: () => ({ userId: kim.userId }),
    update_contact: () => ({ userId, isEmergency: true, mayRing: true }),
    report_user: () => ({ id: randomUUID(), userId, reason: 'spam', note: 'Note' }),
    send_nudge: () => ({ ...nudge, id: randomUUID() }),
    send_receipts: () => ({ receipts: [{ nudgeId: received.nudgeId, state: 'seen' }] }),
    cancel_nudge: () => ({ nudgeId: sent.nudgeId }),
    create_upload: () => ({ mediaId: randomUUID(), recipientId: userId, bytes: 100 }),
    create_download: () => ({ mediaId: received.mediaId }),
    update_sos: () => update,
    alert_everyone: () => ({ sosId }),
    start_sos: () => ({ ...update, sosId: randomUUID() }),
    confirm_sos: () => ({ sosId: bensSos, silencedRound: 1 }),
    respond_sos: () => ({ sosId: bensSos, responding: true, response: sealed }),
    resolve_sos: () => ({ sosId: randomUUID(), safe: 'safe' }),
    reseal_check_in: () => ({ checkInId, sealed }),
    answer_check_in: () => ({ checkInId, dueAt, answer: { type: 'extend', until: later } }),
    set_check_in: (run) => ({
      checkInId: randomUUID(),
      when: run % 2 ? { dueAt } : { daily: { time: '21:30', zone: 'Europe/Paris' } },
      sealed,
    }),
    sync: () => ({ cursor: ana.cursor }),
    revoke_device: () => ({ deviceId: spare.deviceId }),
    sign_out: () => ({ deviceId: spare.deviceId, refreshToken: spare.session.refreshToken }),
    unblock_user: () => ({ userId }),
    remove_contact: () => ({ userId }),
    block_user: () => ({ userId }),
    delete_account: () => ({ confirm: 'DELETE' }),
  };
  return { ana, ben, inputs };
}

const faultsLogged = () => server.logs.filter((line) => line.includes('"level":"error"'));

test('no mutated request body is answered as a fault of the server, or spoils what others read', async () => {
  const { ana, ben, inputs } = await validInputs();
  expect(Object.keys(inputs).sort()).toEqual(Object.keys(calls).sort());
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${await ana.token()}` };
  const statuses = new Set();
  for (const [index, [name, input]] of Object.entries(inputs).entries()) {
    expect(calls[name].input.safeParse(input(0)).error, name).toBeUndefined();
    const parts = JSON.stringify(input(0)).split(':').length;
    const changes = await fc.sample(mutation, { seed: seed * 100 + index, numRuns: 6 * parts * effort });
    for (const [run, change] of changes.entries()) {
      const body = mutateJson(JSON.stringify(input(run)), change);
      const response = await fetch(server.url + callPath(name), { method: 'POST', headers, body });
      const reply = await response.json();
      statuses.add(response.status);
      const about = `${name} ${body.slice(0, 1500)}`;
      if (response.ok) calls[name].output.parse(reply);
      else if (reply.error.code !== 'not_configured') expect.soft(response.status, about).toBeLessThan(500);
      expect.soft(faultsLogged(), about).toEqual([]);
      server.logs.length = 0;
    }
    await ben.sync();
  }
  await server.drain();
  await ben.snapshot();
  expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 404]));
});

test('a mutated frame is answered, or ends its own socket with a reason, and no other', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await connect(ana, ben);
  const bystander = await ben.openSocket();
  const join = { op: 'join', token: await ana.token(), cursor: ana.cursor };
  const frames = () => [
    join,
    { op: 'ping' },
    { op: 'call', ref: 1, name: 'send_nudge', input: ana.nudgeFor(ben) },
    { op: 'call', ref: 1, name: 'sync', input: { cursor: ana.cursor } },
  ];
  await fc.assert(
    fc.asyncProperty(fc.nat(3), mutation, async (pick, change) => {
      const socket = await (pick === 0 ? RawSocket.open(server.url) : ana.openSocket());
      socket.ws.send(mutateJson(JSON.stringify(frames()[pick]), change));
      const isOpen = await socket.call('list_devices', {}).then(
        () => true,
        () => socket.ws.readyState === socket.ws.OPEN,
      );
      const refusals = socket.frames.map((frame) => frame.error?.code);
      expect(refusals).not.toContain('unavailable');
      if (!isOpen && (await socket.closed) !== 1006) expect(socket.bye).toMatch(/^(invalid_input|unauthorized)$/);
      await socket.close();
    }),
    { seed, numRuns: 150 * effort },
  );
  const id = await ana.nudge(ben);
  await bystander.until(() => bystander.events.some((event) => event.nudge?.id === id));
  expect(faultsLogged()).toEqual([]);
});
