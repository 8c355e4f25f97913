import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { BrowserPushService, controlWorker, heard, notifications, openStage } from './harness/index.ts';

async function subscribedBrowser() {
  const service = new BrowserPushService();
  const stage = await openStage({ overrides: { pushGateway: service } });
  const [sam, maya] = await Promise.all([
    stage.counterpart('Sam'),
    stage.signUp('Maya', { permissions: ['notifications'] }),
  ]);
  await stage.connect(sam, maya);
  await service.serve(maya.context);
  await maya.page.reload();
  await expect.poll(() => service.isSubscribed).toBe(true);

  // A page of the origin that is not the app, from which to see the notifications.
  const shade = await maya.context.newPage();
  await shade.goto('/icons/favicon.png');
  const worker = await controlWorker(shade);
  async function pushFor(id, alert) {
    const find = () => service.sent.find((push) => push.id === id && push.alert === alert);
    await expect.poll(find).toBeDefined();
    return find();
  }
  const stateOf = async (id) => (await sam.engine.nudges.get(id)).state;
  return { stage, sam, maya, worker, pushFor, stateOf, shown: () => notifications(shade) };
}

test('with no tab open, a push names its sender, counts as delivered, and can be acknowledged or stopped', async () => {
  const { stage, sam, maya, worker, pushFor, stateOf, shown } = await subscribedBrowser();
  await maya.page.close();

  const first = await sam.nudge(maya, 'Locked out', { urgent: true });
  const push = await pushFor(first, 'urgent');
  await worker.deliver({ ...push, to: randomUUID() });
  expect(await shown()).toEqual([]);

  await worker.deliver(push);
  await expect
    .poll(shown)
    .toMatchObject([{ title: 'Urgent nudge from Sam', actions: ['Acknowledge'], requireInteraction: true }]);
  await expect.poll(() => stateOf(first)).toBe('delivered');
  await worker.click('acknowledge');
  await expect.poll(() => stateOf(first)).toBe('acknowledged');
  await worker.deliver(push);
  await expect.poll(shown).toEqual([]);

  const second = await sam.nudge(maya, 'Never mind', { urgent: true });
  await worker.deliver(await pushFor(second, 'urgent'));
  await expect.poll(shown).toHaveLength(1);
  await sam.engine.nudges.cancel(second);
  await worker.deliver(await pushFor(second, 'stop'));
  await expect.poll(shown).toEqual([]);

  const third = await sam.nudge(maya, 'Still there?', { urgent: true });
  const delayed = await pushFor(third, 'urgent');
  await stage.server.stop();
  await worker.deliver({ ...delayed, deadline: delayed.sentAt - 60_000 });
  await expect.poll(shown).toMatchObject([{ title: 'Missed urgent nudge from Sam', requireInteraction: false }]);
  await worker.click('acknowledge');
  await stage.server.start();
  await worker.backgroundSync();
  await expect.poll(() => sam.engine.sync().then(() => stateOf(third))).toBe('acknowledged');

  const sosId = await sam.engine.sos.start('Help');
  await worker.deliver(await pushFor(sosId, 'sos'));
  await expect.poll(shown).toMatchObject([{ title: 'SOS: Sam needs help' }]);
  await sam.until(({ ownSos }) => ownSos.recipients[0]?.deliveredAt);
  await worker.click('acknowledge');
  await expect
    .poll(() => stage.server.sql('select silenced_round = round as silenced, responded_at from sos_recipients'))
    .toEqual([{ silenced: true, responded_at: null }]);

  const fourth = await sam.nudge(maya, 'Look at this', { urgent: true });
  await worker.deliver(await pushFor(fourth, 'urgent'));
  await expect.poll(shown).toHaveLength(1);
  await worker.click();
  expect(await worker.windows()).toEqual([`/thread/${sam.userId}`]);
  expect(await stateOf(fourth)).not.toBe('acknowledged');

  await worker.actAsSafari();
  await sam.engine.nudges.cancel(fourth);
  await worker.deliver(await pushFor(fourth, 'stop'));
  await expect.poll(shown).toMatchObject([{ title: 'Stopped ringing', actions: [], requireInteraction: false }]);
});

test('with a tab open, a push makes no second alert, and Acknowledge on the notification stops the ring', async () => {
  const { stage, sam, maya, worker, pushFor, stateOf, shown } = await subscribedBrowser();
  await maya.face('Sam').waitFor();
  await maya.setHidden(true);

  const id = await sam.nudge(maya, 'Locked out', { urgent: true });
  await expect.poll(shown).toHaveLength(1);
  await worker.deliver(await pushFor(id, 'urgent'));
  await expect.poll(shown).toMatchObject([{ title: 'Urgent nudge from Sam', actions: ['Acknowledge'] }]);

  // With the server gone, only the worker can tell the tab.
  await stage.server.stop();
  await worker.click('acknowledge');
  await expect.poll(() => heard(maya.page)).toMatchObject({ looping: false, loopStartedAt: expect.any(Number) });
  await stage.server.start();
  await expect.poll(() => sam.engine.sync().then(() => stateOf(id))).toBe('acknowledged');

  await sam.nudge(maya, 'Thank you');
  await expect.poll(shown).toMatchObject([{ title: 'Nudge from Sam', body: 'Thank you' }]);
  await worker.click();
  await maya.page.waitForURL(`/thread/${sam.userId}`);
  expect(await worker.windows()).toEqual(['focus']);

  await sam.nudge(maya, 'Good night');
  await expect.poll(shown).toMatchObject([{ body: 'Good night' }]);
  await maya.setHidden(false);
  await expect.poll(shown).toEqual([]);
});
