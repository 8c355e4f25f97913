import { HOUR, MINUTE, SECOND } from '@nudge/protocol';
import { httpCaller } from '@nudge/testkit/server';
import { expect, test } from 'vitest';
import { pair, texts } from './scenes.ts';

const lengths = (device) => device.alerts.rings.map(({ startedAt, stoppedAt }) => stoppedAt - startedAt);

test('acknowledging on one device silences the others, and one that is cut off stops by itself', async () => {
  const { world, ana, ben } = await pair();
  const [online, cutOff] = [await ben.addDevice(), await ben.addDevice()];
  const id = await ana.send(ben, 'Ring', { urgent: true });
  await world.advance(2 * SECOND);
  cutOff.network.goOffline();
  await world.advance(3 * SECOND);
  await ben.engine.nudges.acknowledge(id);
  await world.advance(3 * MINUTE);

  expect([ben, online, cutOff].map(lengths)).toEqual([[5 * SECOND], [5 * SECOND], [180 * SECOND]]);
});

test('a nudge that was cancelled before the device heard of it never rings, whatever the order of its pushes', async () => {
  const { world, ana, ben } = await pair({ push: true });
  ben.network.goOffline();
  const id = await ana.send(ben, 'Never mind', { urgent: true });
  await ana.engine.nudges.cancel(id);
  await world.settle();
  const pushes = world.pushService.collect(ben.pushToken).filter((push) => push.id === id);
  expect(pushes.map(({ alert }) => alert)).toEqual(['urgent', 'stop']);
  ben.network.goOnline();
  for (const push of pushes.reverse()) await ben.engine.ringing.handlePush(push);

  expect(ben.alerts.rings).toEqual([]);
  expect(ben.alerts.silenced).toContainEqual({ id, round: 0 });
  expect(ben.contact(ana).missedCount).toBe(0);
});

test.each([
  ["the recipient's is 5 minutes ahead", 0, 5 * MINUTE],
  ["the recipient's is 2 hours behind", 0, -2 * HOUR],
  ["the sender's is 5 minutes behind", -5 * MINUTE, 0],
])('a wrong clock changes no ring: %s', async (_, senderSkew, recipientSkew) => {
  const { world, ana, ben } = await pair();
  ana.clockSkewMs = senderSkew;
  ben.clockSkewMs = recipientSkew;
  await ana.restart();
  await ben.restart();
  await ana.send(ben, 'first', { urgent: true });
  await world.advance(MINUTE);
  ben.clockSkewMs = 0;
  await ana.send(ben, 'second', { urgent: true });
  await ben.send(ana, 'third');
  await world.advance(4 * MINUTE);

  expect(lengths(ben)).toEqual([180 * SECOND, 180 * SECOND]);
  expect(await texts(ben, ana)).toEqual(['first', 'second', 'third']);
  expect(await texts(ana, ben)).toEqual(['first', 'second', 'third']);
  for (const nudge of await ben.thread(ana)) expect(nudge.writtenAt).toBe(nudge.createdAt);
  expect(ben.engine.now()).toBe(world.clock.now());
});

test('a killed app resumes its ring offline, for the time that is left', async () => {
  const { world, ana, ben } = await pair({ clockSkewMs: HOUR });
  await ana.send(ben, 'Still here', { urgent: true });
  await world.advance(MINUTE);
  ben.network.goOffline();
  await ben.restart();
  expect(ben.alerts.queue).toMatchObject([{ text: 'Still here', from: { displayName: 'Ana' } }]);
  await world.advance(3 * MINUTE);
  expect(lengths(ben)).toEqual([MINUTE, 2 * MINUTE]);
});

test('an urgent nudge that arrives after its 180 seconds notifies once, as missed', async () => {
  const { world, ana, ben } = await pair();
  ben.network.goOffline();
  await ana.send(ben, 'Too late', { urgent: true });
  await world.advance(181 * SECOND);
  ben.network.goOnline();
  await world.settle();
  await ben.restart();

  expect(ben.alerts.rings).toEqual([]);
  expect(ben.alerts.notices.filter(({ type }) => type === 'nudge')).toMatchObject([{ missed: true }]);
  expect(ben.contact(ana).missedCount).toBe(1);
});

test('receipts in the wrong order leave a nudge acknowledged', async () => {
  const { world, ana, ben } = await pair();
  ben.alerts.enabled = false;
  const id = await ana.send(ben, 'Order', { urgent: true });
  const { receiptToken } = ben.engine.account.receiptCredential();
  for (const state of ['acknowledged', 'seen', 'delivered']) {
    await httpCaller(world.server.url, receiptToken)('send_receipts', { receipts: [{ nudgeId: id, state }] });
  }
  await world.settle();
  expect(ben.alerts.queue).toEqual([]);
  await world.advance(181 * SECOND);
  expect([(await ana.nudge(id)).state, (await ben.nudge(id)).state]).toEqual(['acknowledged', 'acknowledged']);
});

test('blocking silences a ring at once, also offline', async () => {
  const { ana, ben } = await pair();
  await ana.send(ben, 'Ring', { urgent: true });
  ben.network.goOffline();
  await ben.engine.circle.block(ana.userId);
  expect(ben.alerts.queue).toEqual([]);
  expect(ben.state).toMatchObject({ contacts: [], blocked: [{ displayName: 'Ana' }] });
});

test('a ring that ran out while the device could not alert is announced once', async () => {
  const { world, ana, ben } = await pair();
  ben.alerts.enabled = false;
  await ana.send(ben, 'Call me', { urgent: true });
  await world.jump(4 * MINUTE);
  ben.alerts.enabled = true;
  ben.engine.wake();
  await world.settle();
  expect(ben.alerts.notices.filter(({ type }) => type === 'nudge')).toMatchObject([{ missed: true }]);
});

test('a ring that nobody answered leaves one notice that it was missed', async () => {
  const { world, ana, ben } = await pair();
  const id = await ana.send(ben, 'Call me', { urgent: true });
  await world.jump(4 * MINUTE);
  expect(ben.alerts.notices.filter(({ type }) => type === 'nudge')).toMatchObject([{ missed: true, nudge: { id } }]);
});
