import { DAY, MINUTE, SECOND } from '@nudge/protocol';
import { findLeaks, readFolder, until } from '@nudge/testkit';
import { expect, test } from 'vitest';
import { JPEG } from '../../apps/server/src/testing/full-account.ts';
import { circle } from './scenes.ts';

const seen = (device) => device.state.incomingSos[0];

test('a device that signs in during an SOS rings, and gets the text and the next position', async () => {
  const { world, ana, cleo } = await circle();
  ana.location.moveTo({ latitude: 48.85, longitude: 2.35 });
  await ana.engine.sos.start('By the river');
  await world.advance(20 * SECOND);
  const newPhone = await cleo.addDevice();
  expect(newPhone.alerts.queue).toMatchObject([{ subject: 'sos', text: 'By the river' }]);
  expect(seen(newPhone).position).toMatchObject({ latitude: 48.85 });
  ana.location.moveTo({ latitude: 48.86, longitude: 2.35 });
  await world.advance(15 * SECOND);
  expect(seen(newPhone).position).toMatchObject({ latitude: 48.86 });
});

test('a new device gets the text of an SOS although it overtakes the first page', async () => {
  const { world, ana, cleo } = await circle();
  await ana.engine.sos.start('By the river');
  await world.settle();
  const resealing = ana.network.holdRequests('update_sos');
  const newPhone = await world.install(cleo.name, cleo.email);
  const slowPages = [newPhone.network.holdReplies('page'), newPhone.network.holdReplies('sync')];
  const signingIn = newPhone.signIn();
  await until(() => resealing.hits > 0 && slowPages.every(({ hits }) => hits > 0));
  resealing.release();
  await world.settle();
  newPhone.network.heal();
  await signingIn;
  expect(newPhone.alerts.queue).toMatchObject([{ subject: 'sos', text: 'By the river' }]);
});

test('a late response and a late ping do not reopen a resolved SOS', async () => {
  const { world, ana, cleo } = await circle();
  ana.location.moveTo({ latitude: 1, longitude: 1 });
  const id = await ana.engine.sos.start('Help');
  await world.settle();
  cleo.network.goOffline();
  await cleo.engine.sos.respond(id);
  expect(seen(cleo)).toMatchObject({ responding: true, responsePending: true });
  const late = ana.network.holdRequests('update_sos');
  await world.advance(15 * SECOND);
  await ana.engine.sos.resolve();
  expect(ana.location.isOn).toBe(false);
  await world.advance(15 * SECOND);
  late.release();
  cleo.network.goOnline();
  await world.advance(4 * MINUTE);

  expect(late.hits).toBeGreaterThan(0);
  expect(ana.state.ownSos).toBeNull();
  expect(seen(cleo)).toMatchObject({ phase: 'safe', responsePending: false });
  expect(cleo.alerts.rings).toHaveLength(1);
  expect((await world.server.dump()).sos_updates).toEqual([]);
});

test('"I\'m safe" does not wait for a ping that is stuck on its way', async () => {
  const { world, ana, cleo } = await circle();
  ana.location.moveTo({ latitude: 1, longitude: 1 });
  await ana.engine.sos.start('Help');
  await world.settle();
  ana.network.holdRequests('update_sos');
  await world.advance(15 * SECOND);
  await ana.engine.sos.resolve();
  await world.settle();
  expect(seen(cleo).phase).toBe('safe');
});

test('an older fix never replaces a newer one, and an old one keeps its age', async () => {
  const { world, ana, cleo } = await circle({ clockSkewMs: -7 * MINUTE });
  await ana.engine.sos.start('Help');
  await world.advance(MINUTE);
  const start = world.clock.now() - MINUTE;
  const report = async (latitude, takenAt) => {
    ana.location.report({ latitude, longitude: 5, accuracyM: 8, takenAt: takenAt + ana.clockSkewMs });
    await world.advance(15 * SECOND);
  };
  await report(30, start + 30 * SECOND);
  await report(1, start);
  await report(15, start + 15 * SECOND);
  expect(seen(cleo).position).toMatchObject({ latitude: 30, takenAt: start + 30 * SECOND });

  ana.network.goOffline();
  for (let ping = 1; ping <= 40; ping++) await report(40 + ping, world.clock.now());
  const before = cleo.happenings.length;
  ana.network.goOnline();
  await world.settle();
  expect(cleo.happenings.slice(before).map(({ sos }) => sos.position.latitude)).toEqual([80]);

  const { takenAt } = seen(cleo).position;
  await world.jump(20 * MINUTE);
  await report(80, takenAt);
  expect(seen(cleo).position.takenAt).toBe(takenAt);
});

test('zero is a place, but a receiver without a fix is not', async () => {
  const { world, ana, cleo } = await circle();
  await ana.engine.sos.start('Help');
  await world.settle();
  expect(seen(cleo)).toMatchObject({ message: 'Help', position: null });
  for (const [place, shown] of [
    [{ latitude: 51.4779, longitude: 0 }],
    [{ latitude: 0, longitude: 32.58 }],
    [
      { latitude: 0, longitude: 0, accuracyM: null },
      { latitude: 0, longitude: 32.58 },
    ],
    [null, { latitude: 0, longitude: 32.58 }],
  ]) {
    ana.location.moveTo(place);
    await world.advance(15 * SECOND);
    expect(seen(cleo).position).toMatchObject({ ...(shown ?? place), accuracyM: 8 });
  }
});

test('someone blocked during an SOS gets nothing more, and is not told that the sender is safe', async () => {
  const { world, ana, cleo, dev } = await circle();
  await ana.engine.circle.update(dev.userId, { isEmergency: true });
  await world.settle();
  ana.location.moveTo({ latitude: 1, longitude: 1 });
  await ana.engine.sos.start('Help');
  await world.settle();
  ana.alerts.enabled = false;
  const nudgeId = await dev.send(ana, 'Where are you?');
  await ana.engine.circle.block(dev.userId);
  await world.settle();
  const heard = [];
  dev.network.rewriteReplies((text) => heard.push(text) && text);
  ana.alerts.enabled = true;
  await ana.engine.nudges.acknowledge(nudgeId);
  await ana.engine.account.updateProfile({ displayName: 'Someone new' });
  await ana.engine.account.setAvatar(Buffer.from(JPEG, 'base64'));
  await world.settle();
  await dev.engine.sync();
  expect(dev.alerts.queue).toEqual([]);
  ana.location.moveTo({ latitude: 2, longitude: 2 });
  await world.advance(4 * MINUTE);
  await ana.engine.sos.resolve();
  await world.settle();

  expect(seen(cleo)).toMatchObject({ phase: 'safe', position: { latitude: 2 } });
  expect(seen(dev)).toMatchObject({ phase: 'ended', position: { latitude: 1 }, from: { displayName: 'Ana' } });
  expect(dev.alerts.rings).toHaveLength(1);
  expect(await dev.engine.circle.sendRequest(ana.pagerId)).toMatchObject({ state: 'outgoing' });
  expect(heard.join()).toContain('outgoing');
  expect(findLeaks({ heard: heard.join() }, ['Someone new', ana.me.avatarId, nudgeId, '"blocked"'])).toEqual([]);

  await ana.engine.circle.unblock(dev.userId);
  await world.settle();
  expect(ana.contact(dev)).toBeUndefined();
  await world.connect(ana, dev);
  expect(ana.contact(dev).isEmergency).toBe(false);
});

test('offline, an SOS says that nobody has been alerted and is tried every 10 seconds', async () => {
  const { world, ana, cleo } = await circle();
  ana.location.permitted = false;
  ana.network.refuseSockets();
  const outage = ana.network.dropRequests('*');
  await world.settle();
  await ana.engine.sos.start('Help');
  await world.advance(30 * SECOND);
  expect(ana.state.ownSos).toMatchObject({ phase: 'starting', offline: true, location: 'unavailable', recipients: [] });
  expect(ana.network.requests.filter((name) => name === 'start_sos')).toHaveLength(4);

  outage.release();
  await world.advance(10 * SECOND);
  expect(seen(cleo)).toMatchObject({ message: 'Help', position: null });
});

test('"I\'m safe" before the start got through alerts nobody, and also ends the SOS that it would have replaced', async () => {
  const { world, ana, cleo } = await circle();
  const first = await ana.engine.sos.start('First');
  await world.settle();
  ana.network.goOffline();
  await ana.engine.sos.start('Second');
  await ana.engine.sos.resolve();
  await world.settle();
  expect(ana.state.ownSos).toMatchObject({ phase: 'resolving', offline: true });
  ana.network.goOnline();
  await world.advance(4 * MINUTE);

  expect(ana.state.ownSos).toBeNull();
  expect(cleo.state.incomingSos).toMatchObject([{ id: first, phase: 'safe' }]);
  expect(cleo.alerts.rings).toHaveLength(1);
});

test('a new start during a forgotten SOS rings again, and the circle keeps the position meanwhile', async () => {
  const { world, ana, cleo, dev } = await circle();
  ana.location.moveTo({ latitude: 1, longitude: 1 });
  const first = await ana.engine.sos.start('First');
  await world.advance(MINUTE);
  await cleo.engine.sos.respond(first, { etaMinutes: 10 });
  await world.advance(10 * MINUTE);
  expect(ana.state.ownSos.recipients).toContainEqual(
    expect.objectContaining({ contactId: cleo.userId, etaMinutes: 10 }),
  );

  const second = await ana.engine.sos.start('Second');
  await world.settle();
  expect(cleo.alerts.queue).toMatchObject([{ id: second, text: 'Second' }]);
  expect(dev.alerts.queue).toEqual([]);
  expect(dev.state.incomingSos).toMatchObject([{ id: second, phase: 'active', position: { latitude: 1 } }]);
  await world.advance(MINUTE);
  expect(dev.alerts.queue).toMatchObject([{ id: second }]);
  expect([...cleo.alerts.notices, ...dev.alerts.notices].filter(({ type }) => type === 'sos.ended')).toEqual([]);
});

test('a killed app resumes its location and reminders, and only the device that started shares', async () => {
  const { world, ana, cleo } = await circle();
  const laptop = await ana.addDevice();
  const startedAt = world.clock.now();
  await ana.engine.sos.start('Help');
  await world.settle();
  await ana.restart();
  ana.location.moveTo({ latitude: 3, longitude: 3 });
  await world.advance(15 * SECOND);

  expect(seen(cleo).position).toMatchObject({ latitude: 3 });
  expect(ana.alerts.reminders.slice(0, 3).map((at) => (at - startedAt) / MINUTE)).toEqual([30, 90, 150]);
  expect(laptop.location.starts).toBe(0);
  expect(laptop.state.ownSos).toMatchObject({ location: 'elsewhere', message: 'Help' });

  await laptop.engine.sos.resolve();
  await world.settle();
  expect([ana.location.isOn, ana.alerts.reminders, ana.state.ownSos]).toEqual([false, [], null]);
});

test("a recipient's device erases the position a day after the SOS ended", async () => {
  const { world, ana, cleo } = await circle();
  ana.location.moveTo({ latitude: 51.123456789, longitude: 1 });
  await ana.engine.sos.start('Help');
  await world.settle();
  await ana.engine.sos.resolve();
  await world.jump(DAY - SECOND);
  expect(findLeaks(await readFolder(cleo.home), ['51.123456789'])).not.toEqual([]);
  await world.jump(SECOND);
  expect(cleo.state.incomingSos).toEqual([]);
  expect(findLeaks(await readFolder(cleo.home), ['51.123456789'])).toEqual([]);
});

test('an SOS goes out from a phone whose disk is full', async () => {
  let isFull = false;
  const fullDisk = (ports) => ({
    ...ports,
    sql: (statement, params) =>
      isFull && statement === 'commit' ? Promise.reject(new Error('disk full')) : ports.sql(statement, params),
  });
  const { world, ana, cleo } = await circle({ adaptPorts: fullDisk });
  isFull = true;
  ana.location.moveTo({ latitude: 4, longitude: 4 });
  await ana.engine.sos.start('Help');
  await world.settle();
  ana.location.moveTo({ latitude: 5, longitude: 5 });
  await world.advance(15 * SECOND);
  expect(seen(cleo)).toMatchObject({ message: 'Help', position: { latitude: 5 } });
  expect(ana.state.ownSos.phase).toBe('active');

  await ana.engine.sos.resolve();
  await world.settle();
  expect(seen(cleo).phase).toBe('safe');
  expect(ana.errors.splice(0)).toContainEqual(new Error('disk full'));
});
