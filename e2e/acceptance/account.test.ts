import { randomBytes } from 'node:crypto';
import { HOUR, MINUTE } from '@nudge/protocol';
import { findLeaks, readFolder, startWorld } from '@nudge/testkit';
import { expect, test } from 'vitest';

test('check 1: a new account has a permanent pager ID and an empty circle', async () => {
  const world = await startWorld();
  const ana = await world.person('Ana');
  const { pagerId } = ana.me;
  expect(pagerId).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
  expect(ana.state.contacts).toEqual([]);

  await ana.engine.account.signOut();
  await ana.restart();
  expect(ana.state).toMatchObject({ session: 'signed_out', me: null });
  await ana.signIn();
  expect(ana.me.pagerId).toBe(pagerId);
});

test('a device that is signed out from another knows why from the first moment', async () => {
  const world = await startWorld();
  const phone = await world.person('Ana');
  const tablet = await phone.addDevice();
  const reasons = new Set();
  tablet.engine.subscribe(() => tablet.state.session === 'signed_out' && reasons.add(tablet.state.wasRevoked));
  await phone.engine.account.revokeDevice(tablet.me.deviceId);
  await world.settle();
  expect([...reasons]).toEqual([true]);
});

test('check 12: deleting an account signs it out, retires its ID and leaves no row or media of it', async () => {
  const world = await startWorld();
  const ana = await world.person('Anastasia Leaves', { push: true });
  const anasTablet = await ana.addDevice();
  const [ben, cleo, dev] = [await world.person('Ben'), await world.person('Cleo'), await world.person('Dev')];
  await world.connect(ana, ben, cleo);
  await dev.engine.circle.sendRequest(ana.pagerId);
  const photo = { kind: 'photo', bytes: randomBytes(2000), width: 40, height: 30 };
  const nudgeIds = [
    await ana.engine.nudges.send(ben.userId, photo),
    await ben.engine.nudges.send(ana.userId, photo),
    await ana.send(cleo, 'Call me', { urgent: true }),
  ];
  await ana.engine.account.setSosPreset('Come quickly');
  await ana.engine.circle.report(cleo.userId, 'other', 'Rings at night');
  await ben.engine.circle.report(ana.userId, 'spam', 'Too many photos');
  await ana.engine.checkIn.start({ dueAt: world.clock.now() + HOUR }, 'Out walking');
  ana.location.moveTo({ latitude: 51.5, longitude: -0.12 });
  const sosId = await ana.engine.sos.start('Help');
  await ben.engine.sos.start('Help me too');
  await world.advance(MINUTE);
  await ben.engine.sos.resolve();

  const traces = [ana.userId, ana.email, ana.name, ana.me.deviceId, anasTablet.me.deviceId, sosId, ...nudgeIds];
  const stored = async () => ({ ...(await world.dump()), pushes: '' });
  expect(findLeaks(await stored(), traces).length).toBeGreaterThan(5);
  expect(Object.keys(await readFolder(world.server.dataDir))).toHaveLength(2);

  await ana.engine.account.deleteAccount('DELETE');
  await world.settle();
  expect([ana.state.session, anasTablet.state.session]).toEqual(['signed_out', 'signed_out']);
  await expect(dev.engine.circle.sendRequest(ana.pagerId)).rejects.toMatchObject({ code: 'id_not_found' });
  expect([ben.state.contacts, await ben.thread(ana), cleo.alerts.queue]).toEqual([[], [], []]);

  await world.jump(23 * HOUR);
  expect(findLeaks(await stored(), traces)).toEqual([]);
  expect(await readFolder(world.server.dataDir)).toEqual({});
});
