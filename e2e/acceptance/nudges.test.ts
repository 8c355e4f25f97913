import { MINUTE, SECOND } from '@nudge/protocol';
import { startWorld } from '@nudge/testkit';
import { expect, test } from 'vitest';

async function pair() {
  const world = await startWorld();
  const ana = await world.person('Ana');
  const ben = await world.person('Ben', { push: true });
  await world.connect(ana, ben);
  return { world, ana, ben };
}

test('check 3: the sender sees delivered, then seen, then acknowledged', async () => {
  const { world, ana, ben } = await pair();
  const id = await ana.send(ben, 'Dinner is ready');
  expect(await ben.thread(ana)).toMatchObject([{ id, content: { text: 'Dinner is ready' }, open: true }]);
  expect((await ana.nudge(id)).state).toBe('delivered');

  await ben.engine.nudges.markThreadSeen(ana.userId);
  await world.settle();
  expect((await ana.nudge(id)).state).toBe('seen');

  await ben.engine.nudges.acknowledge(id);
  await world.settle();
  expect(await ana.nudge(id)).toMatchObject({ state: 'acknowledged', open: false });
  expect(ben.alerts.rings).toEqual([]);
});

test('check 4, in the app: an ignored urgent nudge rings for 180 s, then is missed and waiting', async () => {
  const { world, ana, ben } = await pair();
  const sentAt = world.clock.now();
  const id = await ana.send(ben, 'Call me', { urgent: true });
  expect(ben.alerts.queue).toMatchObject([{ id, sound: 'urgent', text: 'Call me', from: { displayName: 'Ana' } }]);

  await world.advance(179 * SECOND);
  expect(ben.alerts.queue).toHaveLength(1);
  expect(ben.contact(ana).missedCount).toBe(0);

  await world.advance(SECOND);
  expect(ben.alerts.rings).toMatchObject([{ id, startedAt: sentAt, stoppedAt: sentAt + 180 * SECOND }]);
  expect(ben.contact(ana).missedCount).toBe(1);
  expect(await ben.engine.nudges.waiting()).toMatchObject([
    { contactId: ana.userId, nudges: [{ id, state: 'expired', open: true }] },
  ]);
});

test('check 11: a nudge written in airplane mode waits, then is delivered exactly once', async () => {
  const { world, ana, ben } = await pair();
  ana.network.goOffline();
  const id = await ana.send(ben, 'Landed');
  await world.advance(2 * MINUTE);
  await ana.restart();
  expect(await ana.nudge(id)).toMatchObject({ state: 'queued', waitingForConnection: true });
  expect(await ben.thread(ana)).toEqual([]);

  const lostReply = ana.network.dropReplies('send_nudge', 1);
  ana.network.goOnline();
  await world.advance(MINUTE);
  expect(lostReply.hits).toBe(1);
  expect(await ana.thread(ben)).toMatchObject([{ id, state: 'delivered', waitingForConnection: false }]);
  expect(await ben.thread(ana)).toMatchObject([{ id, content: { text: 'Landed' } }]);
  expect(ben.alerts.notices.filter(({ type }) => type === 'nudge')).toHaveLength(1);
});
