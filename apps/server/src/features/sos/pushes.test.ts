import { FINAL_ROUND, MINUTE } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { circleOf, pushesTo, resolveSos, sent, startScene, startSos, withPush } from './testing/scene.ts';

const scene = await startScene();
const { server } = scene;

const distinctPushesTo = (device, id) => [...new Set(pushesTo(scene, device, id))];

test('each push names the round of its own recipient, and "I\'m safe" stops them for good', async () => {
  const { ada, cam, dee } = await circleOf(server);
  const sosId = await startSos(ada);
  for (const wait of [0, MINUTE, 2 * MINUTE]) await server.advance(wait);
  await resolveSos(ada, sosId);
  await server.advance(0);
  await server.advance(MINUTE);
  for (const device of [cam, dee]) {
    expect(distinctPushesTo(device, sosId)).toEqual(['sos 1', 'sos 2', `stop ${FINAL_ROUND}`]);
    expect(pushesTo(scene, device, sosId).at(-1)).toBe(`stop ${FINAL_ROUND}`);
  }
});

test('an SOS is pushed again to a device until that device confirms it', async () => {
  const { ada, cam } = await circleOf(server);
  const phone = await withPush(await server.addDevice(cam));
  const sosId = await startSos(ada);
  await server.drain();
  await cam.call('confirm_sos', { sosId });
  await server.advance(MINUTE);
  expect(pushesTo(scene, cam, sosId)).toEqual(['sos 1']);
  expect(pushesTo(scene, phone, sosId)).toEqual(['sos 1', 'sos 1']);
});

test('acknowledging on one device stops that round on the others', async () => {
  const { ada, cam } = await circleOf(server);
  const tablet = await withPush(await server.addDevice(cam));
  const sosId = await startSos(ada);
  await server.drain();
  await cam.callWithReceiptToken('confirm_sos', { sosId, silencedRound: 1 });
  await server.drain();
  await server.advance(MINUTE);
  expect([pushesTo(scene, cam, sosId), pushesTo(scene, tablet, sosId)]).toEqual([['sos 1'], ['sos 1', 'stop 1']]);
});

test('a removal and a replacement stop the ring without the round that means safe', async () => {
  const { ada, cam, dee } = await circleOf(server);
  const sosId = await startSos(ada);
  await ada.call('alert_everyone', { sosId });
  await server.drain();
  await ada.call('remove_contact', { userId: dee.userId });
  await startSos(ada);
  await server.drain();
  for (const device of [cam, dee]) expect(pushesTo(scene, device, sosId)).toEqual(['sos 1', 'stop 1']);
});

test("the sender's sleeping phone is woken by a response", async () => {
  const { ada, cam } = await circleOf(server);
  const sosId = await startSos(ada);
  await cam.call('respond_sos', { sosId, responding: true });
  await server.drain();
  expect(pushesTo(scene, ada, sosId)).toEqual(['normal 0']);
});

test("the sender is told when a recipient's last push address turns out to be dead", async () => {
  const { ada, cam, dee } = await circleOf(server);
  scene.deadTokens.add(dee.deviceId);
  const sosId = await startSos(ada);
  const reach = (sos) => sos.recipients.map(({ userId, reachable }) => [userId, reachable]);
  expect(reach(await sent(ada))).toEqual([
    [cam.userId, true],
    [dee.userId, true],
  ]);
  await ada.sync();
  await ada.call('alert_everyone', { sosId });
  await server.drain();
  // One event for the round, and one for the address.
  const events = (await ada.sync()).filter((event) => event.type === 'sos.changed');
  expect(events).toHaveLength(2);
  expect(reach(events[1].sos)).toEqual([
    [cam.userId, true],
    [dee.userId, false],
  ]);

  const socket = await dee.openSocket();
  expect(reach(await sent(ada))).toEqual([
    [cam.userId, true],
    [dee.userId, true],
  ]);
  await socket.close();
});
