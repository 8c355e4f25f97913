import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '@nudge/protocol';
import { connect, startTestServer } from '@nudge/testkit/server';
import { expect, test } from 'vitest';
import {
  addContact,
  circleOf,
  received,
  resolveSos,
  rounds,
  sent,
  startScene,
  startSos,
  updateFor,
  visibleTo,
} from './testing/scene.ts';

const scene = await startScene();
const { server } = scene;

const locations = (socket) => socket.frames.filter((frame) => frame.op === 'location');
const pingsOf = async (device) => (await device.call('sync', { cursor: device.cursor })).pings;
const storedUpdates = (sosId) => server.sql('select envelope from sos_updates where sos_id = $1', [sosId]);

async function answersAbout(device, sosId) {
  const { sealed, writtenAt } = await updateFor(device, sosId);
  const calls = [
    device.call('confirm_sos', { sosId }),
    device.call('respond_sos', { sosId, responding: true }),
    device.call('alert_everyone', { sosId }),
    device.call('update_sos', { sosId, sealed, writtenAt }),
    device.call('resolve_sos', { sosId, safe: sealed.envelope }),
  ];
  return Promise.all(calls.map((call) => call.catch((error) => error.body)));
}

test('someone who is not alerted gets nothing, and the same answers as for an unknown id', async () => {
  const { ada, cam, dee } = await circleOf(server);
  const socket = await dee.openSocket();
  const { cursor } = dee;
  const sosId = await startSos(ada);
  await ada.call('update_sos', await updateFor(ada, sosId));
  await cam.call('respond_sos', { sosId, responding: true });
  expect(await pingsOf(dee)).toEqual([]);
  const answers = await answersAbout(dee, sosId);
  expect((await sent(ada)).state).toBe('active');
  await resolveSos(ada, sosId);
  await server.drain();
  await socket.flush();

  expect([await dee.sync(), await visibleTo(dee), socket.events, locations(socket)]).toEqual([[], [], [], []]);
  expect(dee.cursor).toEqual(cursor);
  expect(scene.pushes.filter((push) => push.to === dee.userId && push.subject === 'sos')).toEqual([]);
  expect(answers).toEqual(await answersAbout(dee, randomUUID()));
  await socket.close();
});

test('leaving someone out affects only those who are not alerted yet', async () => {
  const { ada, cam, dee } = await circleOf(server);
  await startSos(ada);
  for (const { userId } of [cam, dee]) await ada.call('update_contact', { userId, inSos: false });
  await server.advance(3 * MINUTE);
  expect(await rounds(cam, dee)).toEqual([2, null]);
  expect(await dee.sync()).toEqual([]);
  expect((await sent(ada)).recipients).toMatchObject([{ userId: cam.userId }]);
});

test('a position reaches each device with its own key, on any node, and stays out of the log', async () => {
  const other = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
  try {
    const { ada, cam } = await circleOf(server);
    const laptop = await server.addDevice(cam);
    laptop.home = other;
    const sosId = await startSos(ada);
    await cam.sync();
    const [near, far] = [await cam.openSocket(), await laptop.openSocket()];
    await expect.poll(() => server.context.hub.hasPeers).toBe(true);

    const update = await updateFor(ada, sosId);
    expect(await ada.call('update_sos', update)).toEqual({ active: true });
    for (const [socket, { deviceId }] of [
      [near, cam],
      [far, laptop],
    ]) {
      const { envelope, keys } = update.sealed;
      expect(await socket.until(() => locations(socket)[0])).toEqual({
        op: 'location',
        channel: `sos:${sosId}`,
        ping: { sosId, update: { type: 'sos', envelope, key: keys[deviceId] } },
      });
      await socket.close();
    }
    expect(await cam.sync()).toEqual([]);
  } finally {
    await other.close();
  }
});

test('only the newest update is kept, and one from the future does not shut out the next', async () => {
  const { ada, cam } = await circleOf(server);
  const sosId = await startSos(ada);
  const send = async (offset) => {
    const update = await updateFor(ada, sosId, server.clock.now() + offset);
    await ada.call('update_sos', update);
    return update.sealed.envelope;
  };
  await server.advance(30 * SECOND);
  const newest = await send(0);
  await send(-15 * SECOND);
  expect(await storedUpdates(sosId)).toEqual([{ envelope: newest }]);
  await send(HOUR);
  await server.advance(15 * SECOND);
  const next = await send(0);
  expect(await pingsOf(cam)).toMatchObject([{ sosId, update: { envelope: next } }]);
});

test('a device that the SOS was not sealed for is alerted without a key', async () => {
  const { ada, cam } = await circleOf(server);
  await startSos(ada);
  expect(await received(await server.addDevice(cam))).toMatchObject({ round: 1, update: { key: null } });
});

test('"I\'m safe" deletes the position, and nothing late reopens the SOS', async () => {
  const { ada, cam } = await circleOf(server);
  const sosId = await startSos(ada);
  const late = await updateFor(ada, sosId);
  await expect(resolveSos(cam, sosId)).rejects.toMatchObject({ code: 'conflict' });
  await resolveSos(ada, sosId);
  expect(await ada.call('update_sos', late)).toEqual({ active: false });
  await cam.call('respond_sos', { sosId, responding: true });
  await ada.call('alert_everyone', { sosId });
  await server.advance(6 * MINUTE);

  expect(await storedUpdates(sosId)).toEqual([]);
  expect(await pingsOf(cam)).toEqual([]);
  expect(await received(cam)).toMatchObject({
    state: 'resolved',
    round: 1,
    responding: false,
    update: null,
    safe: expect.any(String),
  });
  await server.advance(DAY);
  expect(await visibleTo(cam)).toEqual([]);
});

test('a block stops positions and rounds at once, and connecting again goes on from the last round', async () => {
  const { ada, cam } = await circleOf(server);
  const sosId = await startSos(ada);
  const update = await updateFor(ada, sosId);
  const socket = await cam.openSocket();
  await ada.call('block_user', { userId: cam.userId });
  await ada.call('update_sos', update);
  await server.advance(3 * MINUTE);
  await socket.flush();
  expect([locations(socket), await visibleTo(cam), await pingsOf(cam)]).toEqual([[], [], []]);
  expect((await cam.sync()).map((event) => event.type)).toEqual(['connection.changed']);
  await socket.close();

  await ada.call('unblock_user', { userId: cam.userId });
  await connect(ada, cam);
  await server.drain();
  expect(await rounds(cam)).toEqual([2]);
});

test('responders are named to each other unless a block stands between them', async () => {
  const { ada, cam } = await circleOf(server);
  const eve = await addContact(server, ada, 'Eve', true);
  await connect(eve, cam);
  await eve.call('block_user', { userId: cam.userId });
  const sosId = await startSos(ada);
  for (const responder of [cam, eve]) await responder.call('respond_sos', { sosId, responding: true });
  for (const responder of [cam, eve])
    expect((await received(responder)).responders).toMatchObject([{ displayName: null }]);
});

test('a receipt and an arrival time go to the sender alone, and a repeat goes to nobody', async () => {
  const { ada, cam } = await circleOf(server);
  const eve = await addContact(server, ada, 'Eve', true);
  const sosId = await startSos(ada);
  const news = async () => Promise.all([ada, cam, eve].map(async (device) => (await device.sync()).length));
  await news();
  await cam.call('confirm_sos', { sosId });
  await cam.call('confirm_sos', { sosId });
  expect(await news()).toEqual([1, 0, 0]);
  await cam.call('respond_sos', { sosId, responding: true });
  await cam.call('respond_sos', { sosId, responding: true });
  expect(await news()).toEqual([1, 1, 1]);

  const address = { type: 'sos-response', id: sosId, to: ada.userId, urgent: false };
  const response = cam.seal(address, { etaMinutes: 10 }, [ada.identity.device]);
  await cam.call('respond_sos', { sosId, responding: true, response });
  expect(await news()).toEqual([1, 0, 0]);
  expect((await sent(ada)).recipients.find(({ userId }) => userId === cam.userId)).toMatchObject({
    deliveredAt: expect.any(String),
    response: { envelope: response.envelope, key: response.keys[ada.deviceId] },
  });
});

test("deleting the sender's account leaves nothing of the SOS but the pushes that stop it", async () => {
  const { ada } = await circleOf(server);
  const sosId = await startSos(ada);
  await ada.call('delete_account', { confirm: 'DELETE' });
  const { pushes: _stops, ...tables } = await server.dump();
  expect(JSON.stringify(tables)).not.toContain(sosId);
});
