import { HOUR, MINUTE, SECOND } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { circle, pair, texts } from '../faults/scenes.ts';
import { backUpWorld, loseEverything, restoreFromNothing, restoreWorld } from './backup/scene.ts';

const HERE = { latitude: 51.4779, longitude: 0.0015 };
const soses = (world) => world.server.sql('select id, state from sos_events order by started_at, id');

test('after a minute on an empty database and a restore, devices keep their history and say again what was lost', async () => {
  const { world, ana, cleo, dev } = await circle({ push: true });
  const ben = await world.person('Ben');
  await world.connect(ana, ben);
  const sosId = await ana.engine.sos.start('Help');
  await world.advance(61 * SECOND);
  expect(dev.state.incomingSos).toMatchObject([{ phase: 'active' }]);
  const file = await backUpWorld(world);

  await ana.engine.sos.resolve();
  await world.advance(SECOND);
  const five = ['n1', 'n2', 'n3', 'n4', 'n5'];
  for (const text of five) await ana.send(ben, text);
  await ana.engine.circle.block(dev.userId);
  const ben2 = await ben.addDevice();
  const everyone = [ana, ben, ben2, cleo, dev];
  const [deviceIds, rings] = [everyone.map(({ me }) => me.deviceId), everyone.map(({ alerts }) => alerts.rings.length)];

  await loseEverything(world);
  await world.advance(MINUTE);
  expect(everyone.map(({ state }) => state.session)).toEqual(everyone.map(() => 'needs_sign_in'));
  expect(await restoreWorld(world, file)).toMatchObject({ accounts: 4, kept: null });
  const n6 = await ana.send(ben, 'n6');

  expect(await texts(ben, ana)).toEqual([...five, 'n6']);
  expect(await texts(ana, ben)).toEqual([...five, 'n6']);
  expect(await ana.nudge(n6)).toMatchObject({ state: 'delivered' });
  expect(await soses(world)).toEqual([{ id: sosId, state: 'resolved' }]);
  expect(
    await world.server.sql('select state from connections where owner_id = $1 and other_id = $2', [
      ana.userId,
      dev.userId,
    ]),
  ).toEqual([{ state: 'blocked' }]);
  expect([ana.state.ownSos, dev.contact(ana)]).toEqual([null, undefined]);

  await world.advance(7 * MINUTE);
  expect(everyone.map(({ alerts }) => alerts.rings.length)).toEqual(rings);
  expect(cleo.state.incomingSos).toMatchObject([{ phase: 'safe' }]);

  expect(ben2.state.session).toBe('needs_sign_in');
  await ben2.signIn();
  await ana.send(ben, 'n7');
  expect((await texts(ben2, ana)).at(-1)).toBe('n7');
  expect(everyone.map(({ me }) => me.deviceId)).toEqual(deviceIds);
  expect(ben.state.session).toBe('signed_in');
});

test('lost nudges, receipts and cancels reach the server again, and nothing rings twice', async () => {
  const { world, ana, ben } = await pair({ push: true });
  const [answered, withdrawn] = [await ana.send(ben, 'Answered'), await ana.send(ben, 'Withdrawn')];
  const file = await backUpWorld(world);

  await world.advance(SECOND);
  await ben.engine.nudges.acknowledge(answered);
  await ana.engine.nudges.cancel(withdrawn);
  const rang = await ana.send(ben, 'Rang', { urgent: true });
  await world.advance(4 * MINUTE);
  await ben.stop();
  const bytes = new Uint8Array([1, 2, 3]);
  const photo = await ana.engine.nudges.send(ben.userId, { kind: 'photo', bytes, width: 1, height: 1, text: 'Photo' });
  await world.settle();
  const pushesBefore = world.pushService.sent.length;

  await restoreFromNothing(world, file);
  await ben.restart();
  await world.advance(15 * SECOND);
  expect(await texts(ben, ana)).toEqual(['Answered', 'Withdrawn', 'Rang', 'Photo']);
  expect(await ben.engine.nudges.media(photo)).toEqual(bytes);
  const closed =
    'select ack_at is not null as acknowledged, cancelled_at is not null as cancelled from nudges where id = $1';
  expect(await world.server.sql(closed, [answered])).toEqual([{ acknowledged: true, cancelled: false }]);
  expect(await world.server.sql(closed, [withdrawn])).toEqual([{ acknowledged: false, cancelled: true }]);
  expect(ben.alerts.rings).toHaveLength(1);
  expect(JSON.stringify(world.pushService.sent.slice(pushesBefore))).not.toContain('"urgent"');

  await ben.engine.nudges.acknowledge(rang);
  await world.settle();
  expect(await ana.nudge(rang)).toMatchObject({ state: 'acknowledged', urgent: true, rings: true });
});

test('an urgent nudge that a restore lost before it arrived still rings', async () => {
  const { world, ana, ben } = await pair();
  const file = await backUpWorld(world);
  await ben.stop();
  const id = await ana.send(ben, 'Wake up', { urgent: true });
  await restoreFromNothing(world, file);
  await ben.restart();
  expect(ben.state.rings).toMatchObject([{ id }]);
  expect(await ana.nudge(id)).toMatchObject({ state: 'delivered' });
});

test('a removal and a signed-out device are not undone', async () => {
  const { world, ana, ben } = await pair();
  const stolen = await ana.addDevice();
  await stolen.stop();
  const file = await backUpWorld(world);
  await world.advance(SECOND);
  const other = (await ana.engine.account.listDevices()).find(({ id }) => id !== ana.me.deviceId);
  await ana.engine.account.revokeDevice(other.id);
  await ana.engine.circle.remove(ben.userId);
  await ben.stop();

  await restoreFromNothing(world, file);
  expect(await world.server.sql('select distinct state from connections')).toEqual([{ state: 'removed' }]);
  await stolen.restart();
  await world.advance(15 * SECOND);
  expect(stolen.state.session).toBe('signed_out');
});

test('an SOS that the backup lacks starts again under its id', async () => {
  const { world, ana, cleo } = await circle();
  const file = await backUpWorld(world);
  ana.location.moveTo(HERE);
  const id = await ana.engine.sos.start('Help');
  await restoreFromNothing(world, file);
  expect(await soses(world)).toEqual([{ id, state: 'active' }]);
  expect(ana.state.ownSos).toMatchObject({ id, phase: 'active', location: 'sharing' });
  expect(cleo.state.incomingSos).toMatchObject([{ id, phase: 'active', message: 'Help', position: HERE }]);
  expect(cleo.state.rings).toMatchObject([{ id }]);
});

test('an SOS that outlasts a restore gets its message back, for those who are alerted later', async () => {
  const { world, ana, dev } = await circle();
  await ana.engine.sos.start('Help');
  await restoreFromNothing(world, await backUpWorld(world));
  await world.advance(MINUTE);
  expect(dev.state.incomingSos).toMatchObject([{ phase: 'active', message: 'Help' }]);
});

test.each([
  ['is still running', false, ['replaced', 'active']],
  ['has ended', true, ['resolved']],
])('a replaced SOS does not come back when its successor %s', async (_, isSafe, states) => {
  const { world, ana, cleo } = await circle();
  await ana.engine.sos.start('First');
  const file = await backUpWorld(world);
  await world.advance(SECOND);
  await ana.engine.sos.start('Second');
  await world.settle();
  if (isSafe) await ana.engine.sos.resolve();

  await restoreFromNothing(world, file);
  expect((await soses(world)).map(({ state }) => state)).toEqual(states);
  const active = cleo.state.incomingSos.filter(({ phase }) => phase === 'active');
  expect(active.map(({ message }) => message)).toEqual(isSafe ? [] : ['Second']);
  expect(cleo.state.rings).toHaveLength(isSafe ? 0 : 1);
});

test('a check-in timer that was answered raises no alarm, however overdue the backup has it', async () => {
  const { world, ana, cleo } = await circle();
  await ana.engine.checkIn.start({ dueAt: world.clock.now() + HOUR }, 'Hiking');
  const file = await backUpWorld(world);
  await ana.engine.checkIn.ok();
  await world.jump(2 * HOUR);
  await restoreFromNothing(world, file);
  await world.advance(6 * MINUTE);
  expect([await soses(world), cleo.alerts.rings, ana.state.checkIn]).toEqual([[], [], null]);
});

test.each([
  ['has none', false],
  ['has an earlier one', true],
])('a running check-in timer still raises its SOS when the backup %s', async (_, hasEarlier) => {
  const { world, ana, cleo } = await circle();
  if (hasEarlier) await ana.engine.checkIn.start({ dueAt: world.clock.now() + 10 * MINUTE }, 'Shopping');
  const file = await backUpWorld(world);
  await world.advance(SECOND);
  const dueAt = world.clock.now() + HOUR;
  await ana.engine.checkIn.start({ dueAt }, 'Hiking');
  await restoreFromNothing(world, file);
  expect(ana.state.checkIn).toMatchObject({ dueAt, message: 'Hiking' });
  await world.jump(HOUR);
  expect(cleo.state.incomingSos).toMatchObject([{ missedCheckIn: true, message: 'Hiking' }]);
});
