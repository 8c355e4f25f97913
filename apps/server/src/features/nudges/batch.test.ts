import { randomUUID } from 'node:crypto';
import { limits, SECOND, toTimestamp } from '@nudge/protocol';
import { connect, startTestServer } from '@nudge/testkit/server';
import { afterAll, expect, test, vi } from 'vitest';
import { createDispatch } from '../../infra/dispatch.ts';
import { recordPushes } from '../../testing/push-recorder.ts';

const { pushGateway, pushes } = recordPushes();
const server = await startTestServer({ overrides: { pushGateway } });
afterAll(() => server.close());
const dispatch = createDispatch(server.context);

/** People with a history, and the calls to make on it, each with the outcome that it should have. */
async function scene() {
  const [sam, maya, leo, former, gone] = await Promise.all(
    ['Sam', 'Maya', 'Leo', 'Former', 'Gone'].map((name) => server.signUp(name)),
  );
  for (const other of [maya, leo, former, gone]) await connect(sam, other);
  await connect(maya, leo);
  const [tablet, lost] = [await server.addDevice(maya), await server.addDevice(leo)];
  await leo.call('revoke_device', { deviceId: lost.deviceId });
  await leo.call('update_contact', { userId: maya.userId, mayRing: false });
  const live = { sam, maya, tablet, leo };

  const names = new Map();
  const ids = new Map();
  const idOf = (name) => {
    if (!ids.has(name)) names.set(ids.set(name, randomUUID()).get(name), name);
    return ids.get(name);
  };
  for (const [name, device] of Object.entries({ ...live, former, gone, lost })) {
    names.set(device.deviceId, `${name}-device`);
    if (!names.has(device.userId)) names.set(device.userId, name);
  }

  const callAs =
    ({ userId, deviceId }, name, input, scope = 'device') =>
    () =>
      dispatch({ name, input, bytes: 0, caller: { userId, deviceId, scope }, client: '' });
  const devicesOf = ({ userId }) => [sam, maya, tablet, leo, former, gone].filter((one) => one.userId === userId);
  function send(from, to, name, { readers = [...devicesOf(from), ...devicesOf(to)], ...rest } = {}) {
    const keys = readers.map(({ deviceId }) => [deviceId, `${name}-${names.get(deviceId)}`.padEnd(107, '_')]);
    const sealed = { envelope: `envelope.${name}`, keys: Object.fromEntries(keys) };
    const input = { id: idOf(name), recipientId: to.userId, kind: 'text', urgent: false, sealed, ...rest };
    return callAs(from, 'send_nudge', input);
  }
  function report(from, states, scope) {
    const receipts = Object.entries(states).map(([name, state]) => ({ nudgeId: idOf(name), state }));
    return callAs(from, 'send_receipts', { receipts }, scope);
  }
  const cancel = (from, name) => callAs(from, 'cancel_nudge', { nudgeId: idOf(name) });
  async function upload(from, to, name) {
    const { url } = await from.call('create_upload', { mediaId: idOf(name), recipientId: to.userId, bytes: 100 });
    const headers = { 'content-type': 'application/octet-stream' };
    await fetch(server.url + url, { method: 'PUT', headers, body: Buffer.alloc(100) });
    return { kind: 'photo', mediaId: idOf(name) };
  }

  for (const name of ['a', 'b', 'c', 'd', 'repeated', 'taken', 'answered']) await send(sam, maya, name)();
  for (const name of ['ringing', 'withdrawn']) await send(sam, maya, name, { urgent: true })();
  for (const name of ['e', 'f', 'g']) await send(sam, leo, name)();
  for (let n = 0; n < limits.urgentPerPairPerHour; n++) await send(leo, sam, `full-${n}`, { urgent: true })();
  await send(former, sam, 'old')();
  await report(maya, { answered: 'acknowledged', repeated: 'seen' })();
  const [photo, forLeo, unsent, claimed] = [
    await upload(sam, maya, 'photo'),
    await upload(sam, leo, 'for-leo'),
    await upload(leo, sam, 'unsent'),
    await upload(sam, maya, 'claimed'),
  ];
  await send(sam, maya, 'claimant', claimed)();
  await sam.call('remove_contact', { userId: former.userId });
  await gone.call('delete_account', { confirm: 'DELETE' });
  for (const device of [maya, tablet, leo]) {
    await device.call('update_device', { push: { service: 'fcm', token: device.deviceId } });
  }

  const script = [
    ['ok', send(sam, maya, 'first')],
    ['ok', report(maya, { a: 'delivered', unknown: 'seen', ringing: 'acknowledged', e: 'seen', b: 'seen' })],
    ['not_connected', send(former, sam, 'unwanted')],
    ['ok', send(sam, maya, 'loud', { urgent: true })],
    ['devices_changed', send(sam, maya, 'keyless', { readers: [] })],
    ['ok', send(tablet, sam, 'from-tablet')],
    ['ok', cancel(sam, 'withdrawn')],
    ['ok', send(sam, maya, 'repeated', { readers: [] })],
    ['conflict', send(leo, maya, 'taken')],
    ['device_revoked', report(lost, { g: 'acknowledged' })],
    ['ok', send(sam, maya, 'with-photo', photo)],
    ['media_missing', send(sam, maya, 'with-wrong-photo', forLeo)],
    ['media_missing', send(sam, maya, 'with-used-photo', claimed)],
    ['rate_limited', send(leo, sam, 'one-too-many', { urgent: true, ...unsent })],
    ['ok', report(leo, { f: 'delivered' }, 'receipts')],
    ['not_found', cancel(maya, 'c')],
    ['ok', cancel(sam, 'answered')],
    ['ok', send(maya, leo, 'quiet', { urgent: true })],
    ['not_connected', send(sam, gone, 'to-nobody')],
    ['device_revoked', send(gone, sam, 'from-nobody')],
    ['devices_changed', send(sam, maya, 'stale', { readers: [sam, maya] })],
    ['devices_changed', send(sam, maya, 'misaddressed', { readers: [sam, maya, leo] })],
    ['ok', report(sam, { old: 'acknowledged' })],
    ['ok', report(tablet, { d: 'acknowledged' })],
    ['ok', send(sam, maya, 'last')],
  ];
  return { live, names, script };
}

/** All that the calls led to, in words that do not depend on the scene's ids or on when it was played. */
async function play(makeCalls) {
  const { live, names, script } = await scene();
  const devices = Object.values(live);
  names.set(toTimestamp(server.clock.now()), 'before');
  await server.advance(SECOND);
  const now = server.clock.now();
  names.set(toTimestamp(now), 'now');
  for (const device of devices) await device.sync();
  const sockets = await Promise.all(devices.map((device) => device.openSocket()));
  pushes.length = 0;

  const settled = (call) => () => call().catch((error) => error.body);
  const answers = await makeCalls(script.map(([, call]) => settled(call)));
  expect(answers.map(({ code = 'ok' }) => code)).toEqual(script.map(([outcome]) => outcome));
  await server.drain();
  for (const socket of sockets) await socket.flush();

  function named(value) {
    let text = JSON.stringify(value);
    for (const [actual, name] of names) text = text.replaceAll(actual, name);
    return JSON.parse(text, (key, part) => (key === 'sealedFor' ? part.sort() : part));
  }
  const sorted = (rows) => named(rows).sort((one, other) => JSON.stringify(one).localeCompare(JSON.stringify(other)));
  const logs = named(await Promise.all(devices.map((device) => device.sync())));
  expect(named(sockets.map((socket) => socket.events))).toEqual(logs);
  const userIds = [devices.map(({ userId }) => userId)];
  return {
    answers: named(answers),
    logs,
    pushes: sorted(pushes.map((push) => ({ ...push, sentAt: push.sentAt - now, deadline: push.deadline - now }))),
    nudges: sorted(await server.sql('select * from nudges where sender_id = any($1)', userIds)),
    claims: sorted(await server.sql('select id, nudge_id from media where owner_id = any($1)', userIds)),
  };
}

test('a batch that mixes everything ends as the same calls do one at a time', async () => {
  const oneAtATime = await play(async (calls) => {
    const answers = [];
    for (const call of calls) answers.push(await call());
    return answers;
  });
  const together = await play(async (calls) => {
    const statements = vi.spyOn(server.context.nudgeDb, 'query');
    const answers = await Promise.all(calls.map((call) => call()));
    // The first call runs at once, and all the others share the next batch.
    expect(statements).toHaveBeenCalledTimes(2);
    return answers;
  });

  expect(together).toEqual(oneAtATime);
  expect(together.answers[1]).toEqual({ applied: ['a', 'ringing', 'b'] });
  expect(together.claims.filter((upload) => upload.nudge_id)).toEqual([
    { id: 'claimed', nudge_id: 'claimant' },
    { id: 'photo', nudge_id: 'with-photo' },
  ]);
  const alerts = together.pushes.filter(({ deviceId }) => deviceId !== 'maya-device');
  expect(alerts.map(({ id, alert }) => `${id} ${alert}`).sort()).toEqual([
    'first normal',
    'last normal',
    'loud urgent',
    'quiet normal',
    'ringing stop',
    'with-photo normal',
    'withdrawn stop',
  ]);
});

test('a user who is gone gets no number, and leaves no gap in the others’ logs', async () => {
  const [sam, maya] = await Promise.all([server.signUp('Sam'), server.signUp('Maya')]);
  const [lowest, highest] = ['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];
  async function log(...userIds) {
    const params = [userIds, userIds.map(() => 'erased'), new Date(server.clock.now())];
    return (await server.sql(`select to_json(log_events($1, $2, '{}', $3)) as seqs`, params))[0].seqs;
  }
  expect(await log(lowest)).toEqual([null]);
  expect(await log(lowest, highest)).toEqual([null, null]);
  const [samHead, mayaHead] = [sam.cursor.seq, maya.cursor.seq];
  expect(await log(lowest, sam.userId, maya.userId, highest, sam.userId)).toEqual([
    null,
    samHead + 1,
    mayaHead + 1,
    null,
    samHead + 2,
  ]);
});
