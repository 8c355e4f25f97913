import { MINUTE, SECOND } from '@nudge/protocol';
import { findLeaks, readFolder } from '@nudge/testkit';
import { expect, test } from 'vitest';
import { circle, pair, texts } from './scenes.ts';

test('a phone that changes hands keeps nothing of the first account and does not ring for it', async () => {
  const { world, ana, ben } = await pair({ push: true });
  const benId = ben.userId;
  await ana.send(ben, 'A secret for Ben');
  ben.network.goOffline();
  await ben.send(ana, 'Queued by Ben');
  await ben.engine.account.signOut();
  expect(findLeaks(await readFolder(ben.home), ['A secret for Ben', 'Queued by Ben', ana.userId])).toEqual([]);

  ben.network.dropRequests('sign_out');
  ben.network.goOnline();
  await ben.signIn({ email: 'dev@example.org', name: 'Dev' });
  const id = await ana.engine.nudges.send(benId, { kind: 'text', text: 'Ben?' }, { urgent: true });
  await world.settle();

  expect(world.pushService.sent.filter(({ payload }) => payload.id === id)).toEqual([]);
  expect(ben.alerts.rings).toEqual([]);
  expect(ben.state).toMatchObject({ me: { displayName: 'Dev' }, contacts: [], outboxCount: 0 });
  expect(await ana.engine.nudges.thread(benId)).toMatchObject([{ state: 'delivered' }, { state: 'sent' }]);

  ben.network.heal();
  await world.advance(MINUTE);
  expect(ana.state.contacts).toMatchObject([{ ringLevel: 'signed_out' }]);
});

test('a queued nudge is sealed for the device that the recipient has when it goes', async () => {
  const { world, ana, ben } = await pair();
  ana.network.goOffline();
  await ana.send(ben, 'For whichever phone');
  await ben.engine.account.signOut();
  const newPhone = await ben.addDevice();
  ana.network.holdReplies('page');
  ana.network.goOnline();
  await world.settle();

  expect(ana.network.requests.filter((name) => name === 'send_nudge').length).toBeGreaterThan(1);
  expect(await texts(newPhone, ana)).toEqual(['For whichever phone']);
  expect(ana.contact(ben).newDevicesAt).toHaveLength(1);
});

test('a nudge that no present device can open says so on both sides, and Resend mends it', async () => {
  const { world, ana, ben } = await pair();
  const numberBefore = ana.engine.circle.safetyNumber(ben.userId);
  expect(ben.engine.circle.safetyNumber(ana.userId)).toBe(numberBefore);
  ben.network.goOffline();
  const id = await ana.send(ben, 'Lost with the phone');
  const newPhone = await ben.addDevice();
  await newPhone.engine.account.revokeDevice(ben.me.deviceId);
  await newPhone.engine.nudges.markThreadSeen(ana.userId);
  await world.settle();

  expect(await newPhone.nudge(id)).toMatchObject({
    content: { kind: 'unreadable', reason: 'other_device' },
    unseen: false,
  });
  expect(await ana.nudge(id)).toMatchObject({ state: 'sent', needsResend: true });
  expect(ana.engine.circle.safetyNumber(ben.userId)).not.toBe(numberBefore);

  const again = await ana.engine.nudges.resend(id);
  await world.settle();
  expect((await newPhone.nudge(again)).content.text).toBe('Lost with the phone');
  expect(newPhone.state.waitingCount).toBe(1);

  ben.network.goOnline();
  await world.advance(SECOND);
  expect(ben.state).toMatchObject({ session: 'signed_out', wasRevoked: true, me: null });
  expect(ben.alerts.notices.at(-1)).toEqual({ type: 'signed_out' });
});

test('your own new device is announced, and gets your SOS preset', async () => {
  const { world, ana } = await pair();
  await ana.engine.account.setSosPreset('  Come to the flat  ');
  await world.settle();
  const tablet = await ana.addDevice();
  expect(ana.alerts.notices.at(-1)).toEqual({ type: 'device.added', deviceId: tablet.me.deviceId });
  expect(tablet.me.sosPreset).toBe('Come to the flat');
  expect(findLeaks(await world.dump(), ['Come to the flat'])).toEqual([]);
});

test('a lost refresh reply and a bad gateway sign nobody out, and pings resume', async () => {
  const { world, ana, cleo } = await circle();
  ana.network.refuseSockets();
  ana.location.moveTo({ latitude: 10, longitude: 10 });
  await ana.engine.sos.start('Help');
  await world.settle();
  ana.network.goOffline({ silently: true });
  await world.jump(20 * MINUTE);
  const lost = ana.network.dropReplies('refresh_token', 1);
  ana.network.goOnline({ silently: true });
  const calls = await Promise.allSettled(Array.from({ length: 5 }, () => ana.engine.account.listDevices()));
  expect(calls.map(({ reason }) => reason?.code)).toEqual(Array(5).fill('offline'));
  const refused = ana.network.answerBadGateway('refresh_token', 1);
  ana.location.moveTo({ latitude: 11, longitude: 11 });
  await world.advance(40 * SECOND);

  expect([lost.hits, refused.hits]).toEqual([1, 1]);
  expect(ana.state.session).toBe('signed_in');
  expect(cleo.state.incomingSos[0].position).toMatchObject({ latitude: 11 });
});

test('a device that starts offline with an expired token and a wrong clock keeps its session and outbox', async () => {
  const { world, ana, ben } = await pair();
  ana.network.goOffline();
  await ana.send(ben, 'Written in a tunnel');
  await ana.stop();
  await world.jump(60 * MINUTE);
  ana.clockSkewMs = 9 * 60 * MINUTE;
  await ana.start();
  await world.settle();
  expect(ana.state).toMatchObject({ session: 'signed_in', link: 'offline', outboxCount: 1 });

  ana.network.goOnline();
  await world.advance(SECOND);
  expect(await texts(ben, ana)).toEqual(['Written in a tunnel']);
});

test('an event from a later release alerts by its class and holds up nothing', async () => {
  const { world, ana, ben } = await pair();
  await ben.stop();
  await ana.send(ben, 'from the future');
  await ana.send(ben, 'from today');
  ben.network.rewriteReplies((text) =>
    text.replace('"type":"nudge.received"', '"type":"nudge.hologram","alert":"urgent"'),
  );
  await ben.start();
  await world.settle();

  expect(await texts(ben, ana)).toEqual(['from today']);
  expect(ben.alerts.queue).toMatchObject([{ subject: 'unknown', sound: 'urgent' }]);
  expect(ben.alerts.notices).toContainEqual({ type: 'unreadable' });
});
