import { DAY } from '@nudge/protocol';
import { startWorld } from '@nudge/testkit';
import { expect, test } from 'vitest';

test('check 2: after a decline, neither the app nor a direct call can page', async () => {
  const world = await startWorld();
  const ana = await world.person('Ana');
  const ben = await world.person('Ben');
  const anasScript = await world.server.addDevice(ana);
  const bensOtherPhone = await world.server.addDevice(ben);

  await ana.engine.circle.sendRequest(ben.pagerId);
  await world.settle();
  expect(ben.state.incomingRequests).toMatchObject([{ displayName: 'Ana' }]);
  await ben.engine.circle.respondToRequest(ana.userId, false);
  await world.settle();

  expect(ana.state.contacts).toEqual([]);
  expect(ana.state.outgoingRequests).toMatchObject([{ pagerId: ben.pagerId, retryAt: world.clock.now() + 7 * DAY }]);
  await expect(ana.send(ben, 'Please', { urgent: true })).rejects.toMatchObject({ code: 'not_connected' });
  const direct = anasScript.call('send_nudge', anasScript.nudgeFor(bensOtherPhone, { urgent: true }));
  await expect(direct).rejects.toMatchObject({ code: 'not_connected' });
  await world.settle();
  expect([await ben.thread(ana), ben.alerts.rings]).toEqual([[], []]);
});

test('check 10: a request from someone blocked never arrives, and the block can be lifted', async () => {
  const world = await startWorld();
  const ana = await world.person('Ana', { push: true });
  const ben = await world.person('Ben');
  await world.connect(ana, ben);
  await ana.engine.circle.block(ben.userId);
  await world.settle();
  const reachedAna = () => [ana.alerts.notices.length, ana.happenings.length, world.pushService.sent.length];
  const before = reachedAna();

  expect(await ben.engine.circle.sendRequest(ana.pagerId)).toMatchObject({ state: 'outgoing' });
  await world.settle();
  expect(reachedAna()).toEqual(before);
  expect(ana.state).toMatchObject({ contacts: [], incomingRequests: [], blocked: [{ pagerId: ben.pagerId }] });

  await ana.engine.circle.unblock(ben.userId);
  await world.settle();
  expect(ana.state).toMatchObject({ contacts: [], blocked: [] });
});
