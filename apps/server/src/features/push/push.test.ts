import { MINUTE, SECOND } from '@nudge/protocol';
import { codeOf, connect, startTestServer } from '@nudge/testkit/server';
import { fcmError } from '@nudge/testkit/services';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../config.ts';
import { checkPush } from '../../service-checks.ts';
import { startSos } from '../../testing/full-account.ts';
import { startScene } from './testing/scene.ts';

let scene, server, apns, fcm, webPush, sam;
beforeEach(async () => {
  scene = await startScene();
  ({ server, apns, fcm, webPush, sam } = scene);
});
afterEach(() => scene.close());

const arrivedAt = ({ token }) =>
  fcm.pushes.filter((push) => push.token === token).map(({ data }) => JSON.parse(data.pager));

/** One contact with a device at each address, and nothing queued. */
async function contactWithDevices(addresses) {
  const first = await server.signUp('Mayabelle');
  await connect(sam, first);
  const devices = [first];
  while (devices.length < addresses.length) devices.push(await server.addDevice(first));
  for (const [index, device] of devices.entries()) {
    await device.call('update_device', { push: addresses[index], ringLevel: 'rings' });
  }
  return devices;
}

test('a dead device and a hanging one do not delay the third, and the sender learns when none is left', async () => {
  const [dead, hanging, working] = [fcm.newAddress(), fcm.newAddress(), fcm.newAddress()];
  const [cam] = await contactWithDevices([dead, hanging, working]);
  const unregistered = fcmError(404, 'UNREGISTERED');
  fcm.answer(dead.token, unregistered);
  fcm.answer(hanging.token, 'hang', unregistered);
  const sosId = await startSos(server, sam);
  await expect.poll(() => [scene.tries(hanging), arrivedAt(working).length]).toEqual([1, 1]);
  await expect.poll(() => scene.hasAddress(cam)).toBe(false);
  expect(server.logs.join()).not.toContain('push failed');
  const recipients = async () => (await sam.snapshot()).find(({ sos }) => sos?.id === sosId).sos.recipients;
  expect(await recipients()).toMatchObject([{ reachable: true }]);

  // The drain ends when the worker has given up waiting.
  await server.drain();
  expect(server.logs.join()).toContain('push failed');
  fcm.answer(working.token, unregistered);
  await sam.sync();
  await server.advance(30 * SECOND);
  expect([dead, hanging, working].map(scene.tries)).toEqual([1, 2, 2]);
  const news = await sam.sync();
  expect(news.findLast(({ sos }) => sos).sos.recipients).toMatchObject([{ userId: cam.userId, reachable: false }]);
  expect(news.findLast(({ connection }) => connection).connection.ringLevel).toBe('may_not_ring');
});

test('a backlog for a device that hangs holds up neither an SOS to it nor a nudge to another', async () => {
  const [hanging, working] = [fcm.newAddress(), fcm.newAddress()];
  const [slow, quick] = [await scene.contactAt(hanging), await scene.contactAt(working)];
  fcm.answer(hanging.token, ...Array(8).fill('hang'));
  await server.sql(
    `insert into pushes (device_id, user_id, payload, due_at) select $1, $2, $3, $4 from generate_series(1, 600)`,
    [slow.deviceId, slow.userId, notice(slow), new Date(server.clock.now())],
  );
  await expect.poll(() => scene.tries(hanging)).toBe(8);
  await sam.nudge(quick);
  await expect.poll(() => arrivedAt(working)).toHaveLength(1);
  await startSos(server, sam);
  await expect.poll(() => arrivedAt(hanging).map(({ alert }) => alert)).toEqual(['sos']);
});

function notice({ userId }, alert = 'normal') {
  const sentAt = server.clock.now();
  return {
    subject: 'device',
    id: userId,
    alert,
    round: 0,
    from: userId,
    to: userId,
    sentAt,
    deadline: sentAt + MINUTE,
  };
}

test('of what is due together, an SOS goes first, then urgent, then the rest', async () => {
  const maya = await scene.contactAt({ service: 'local', token: 'socket' });
  const socket = await maya.openSocket();
  const dueAt = new Date(server.clock.now() + SECOND);
  for (const alert of ['normal', 'urgent', 'sos']) {
    const row = [maya.deviceId, maya.userId, notice(maya, alert), dueAt];
    await server.sql('insert into pushes (device_id, user_id, payload, due_at) values ($1, $2, $3, $4)', row);
  }
  await server.advance(SECOND);
  await socket.flush();
  expect(socket.frames.flatMap(({ payload }) => payload?.alert ?? [])).toEqual(['sos', 'urgent', 'normal']);
});

test('a token belongs to whoever signed in last on the phone, also for a push that was waiting', async () => {
  const phone = fcm.newAddress();
  const bea = await scene.contactAt(phone);
  fcm.answer(phone.token, fcmError(503, 'UNAVAILABLE'));
  await sam.nudge(bea, { urgent: true });
  await server.drain();
  await (await server.signUp('Dee')).call('update_device', { push: phone });
  await sam.nudge(bea, { urgent: true });
  expect(await scene.timeline(phone)).toEqual([0]);
  expect(arrivedAt(phone)).toEqual([]);
  const statuses = await server.sql('select delivered_at from nudges');
  expect(statuses).toEqual([{ delivered_at: null }, { delivered_at: null }]);
});

test('a waiting ring is not sent once its nudge is cancelled, or acknowledged after the ring', async () => {
  const phone = fcm.newAddress();
  const maya = await scene.contactAt(phone);
  const ringLater = async () => {
    fcm.answer(phone.token, fcmError(429, 'QUOTA_EXCEEDED', { 'retry-after': '600' }));
    const nudgeId = await sam.nudge(maya, { urgent: true });
    await server.drain();
    return nudgeId;
  };
  await sam.call('cancel_nudge', { nudgeId: await ringLater() });
  await server.drain();
  const nudgeId = await ringLater();
  await server.advance(5 * MINUTE);
  await maya.call('send_receipts', { receipts: [{ nudgeId, state: 'acknowledged' }] });
  await scene.timeline(phone);
  expect(arrivedAt(phone).map(({ alert }) => alert)).toEqual(['stop']);
});

test('a push that a shutdown cut short is sent at the next start, and two nodes send each push once', async () => {
  const phone = fcm.newAddress();
  const maya = await scene.contactAt(phone);
  fcm.answer(phone.token, 'hang');
  const ids = [await sam.nudge(maya)];
  await expect.poll(() => scene.tries(phone)).toBe(1);
  await server.restart();
  const other = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock, env: fcm.env });
  onTestFinished(() => other.close());
  // A drain does not wait for what the other node takes after its own, so the table says when both are done.
  async function bothSend(left) {
    await Promise.all([server.drain(), other.drain()]);
    await expect.poll(() => server.sql('select failures from pushes')).toEqual(left);
  }
  await bothSend([]);

  fcm.answer(phone.token, ...Array(12).fill({ status: 503, headers: { 'retry-after': '5' } }));
  for (let count = 0; count < 12; count++) ids.push(await sam.nudge(maya));
  await bothSend(Array(12).fill({ failures: 1 }));
  server.clock.advance(5 * SECOND);
  await bothSend([]);
  expect(
    arrivedAt(phone)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(ids.sort());
  await other.stop();
});

test('a test ring comes once, to this device alone, ten seconds after the last tap', async () => {
  const addresses = [apns.newAddress(), fcm.newAddress()];
  const [phone] = await contactWithDevices(addresses);
  await phone.call('test_pager', {});
  await server.advance(4 * SECOND);
  const { ringsAt } = await phone.call('test_pager', {});
  expect(await scene.timeline(addresses[0])).toEqual([10]);
  const pager = { subject: 'test', alert: 'urgent', sentAt: Date.parse(ringsAt) };
  expect(apns.pushes).toMatchObject([{ message: { aps: { sound: 'ring_urgent_long.wav' }, body: { pager } } }]);
  expect(scene.tries(addresses[1])).toBe(0);
});

test('no push holds content or a name, and no log line a token', async () => {
  const addresses = [apns.newAddress(), fcm.newAddress(), webPush.newAddress(scene.webPushKey)];
  const [maya] = await contactWithDevices(addresses);
  for (const { token } of addresses) for (const fake of [apns, fcm, webPush]) fake.answer(token, 'cut');
  await sam.nudge(maya, { text: 'Gate four', urgent: true });
  await server.drain();
  await (await server.signUp('Askeladd')).call('send_request', { pagerId: maya.pagerId });
  await startSos(server, sam);
  await server.drain();
  await server.advance(SECOND);

  const payloads = [
    ...apns.pushes.map(({ message }) => message.body.pager),
    ...arrivedAt(addresses[1]),
    ...webPush.pushes.map(({ plaintext }) => JSON.parse(plaintext)),
  ];
  expect(payloads.map((payload) => Object.keys(payload).sort().join())).toEqual(
    Array(9).fill('alert,deadline,from,id,round,sentAt,subject,to'),
  );
  const sent = JSON.stringify([apns.pushes, fcm.pushes, webPush.pushes]);
  for (const secret of ['Gate four', 'Samwise', 'Mayabelle', 'Askeladd', sam.email, sam.pagerId]) {
    expect(sent).not.toContain(secret);
  }
  expect(server.logs.join()).toContain('push failed');
  for (const { token } of addresses) expect(server.logs.join()).not.toContain(token);
});

test('a server says which builds it can wake, and refuses the address of any other', async () => {
  const { webPushKey } = scene;
  const info = async () => (await server.call('server_info', {})).push;
  expect(await info()).toEqual({ apnsTopic: 'org.example.nudge', fcmProject: 'nudge-test', webPushKey });
  const maya = await scene.contactAt(fcm.newAddress());
  await server.restart({ NUDGE_APNS_KEY_FILE: '', NUDGE_APNS_KEY_ID: '', NUDGE_FCM_KEY_FILE: '' });
  expect(await info()).toEqual({ apnsTopic: null, fcmProject: null, webPushKey });
  for (const push of [apns.newAddress(), fcm.newAddress()]) {
    expect(await codeOf(sam.call('update_device', { push }))).toBe('not_configured');
  }
  await sam.nudge(maya);
  await server.drain();
  expect(server.terminal).toEqual([expect.stringContaining('NUDGE_FCM_KEY_FILE is no longer set')]);
});

test('credentials can be tried without waking a phone, and wrong ones are named', async () => {
  const check = (env) => checkPush(readConfig(env), server.clock);
  const env = { ...apns.env, ...fcm.env };
  expect(await check({})).toMatchObject([{ state: 'off' }, { state: 'off' }]);
  expect(await check(env)).toMatchObject([{ state: 'works' }, { state: 'works' }]);
  fcm.answer('/token', { status: 400, body: { error: 'invalid_grant' } });
  expect(await check({ ...env, NUDGE_APNS_KEY_ID: 'WRONGKEY12' })).toMatchObject([
    { state: 'broken', message: expect.stringContaining('NUDGE_APNS_KEY_ID') },
    { state: 'broken', message: expect.stringContaining('NUDGE_FCM_KEY_FILE') },
  ]);
  expect((await check({ ...env, NUDGE_APNS_CA_FILE: '' }))[0].message).toMatch(/cannot be reached.*CERT/);
  expect([apns.pushes, fcm.pushes]).toEqual([[], []]);

  expect(() => readConfig({ ...env, NUDGE_APPLE_TEAM_ID: '' })).toThrow(
    'NUDGE_APNS_KEY_FILE needs NUDGE_APPLE_TEAM_ID',
  );
  expect(() => readConfig({ ...env, NUDGE_FCM_KEY_FILE: env.NUDGE_APNS_KEY_FILE })).toThrow('service account key');
});
