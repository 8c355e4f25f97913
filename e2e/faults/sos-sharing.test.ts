import { MINUTE, SECOND } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { circle } from './scenes.ts';

test.each([
  ['left out', 'update_contact', (circle, userId) => circle.update(userId, { inSos: false })],
  ['blocked', 'block_user', (circle, userId) => circle.block(userId)],
  ['removed', 'remove_contact', (circle, userId) => circle.remove(userId)],
])('someone who was %s offline learns nothing of an SOS that overtakes that', async (_, call, exclude) => {
  const { world, ana, cleo, dev } = await circle();
  ana.network.goOffline();
  await exclude(ana.engine.circle, cleo.userId);
  ana.location.moveTo({ latitude: 1, longitude: 1 });
  await ana.engine.sos.start('Help');
  await world.settle();
  const slow = ana.network.holdRequests(call, 1);
  ana.network.goOnline();
  await world.settle();
  slow.release();
  await world.advance(30 * SECOND);

  expect([cleo.alerts.rings, cleo.state.incomingSos]).toEqual([[], []]);
  expect(dev.alerts.queue).toMatchObject([{ subject: 'sos', text: 'Help' }]);
  expect(ana.state.outboxCount).toBe(0);
  expect(ana.contact(cleo)?.inSos).toBeFalsy();
});

test('a laptop with a forgotten SOS sends no position into the one that the phone starts', async () => {
  const { world, ana: phone, cleo } = await circle();
  const laptop = await phone.addDevice({ platform: 'web' });
  laptop.location.moveTo({ latitude: 1, longitude: 1 });
  await laptop.engine.sos.start('A test');
  await world.advance(20 * SECOND);
  phone.location.moveTo({ latitude: 2, longitude: 2 });
  await phone.engine.sos.start('Help');
  await world.advance(MINUTE - 2 * SECOND);

  expect(cleo.state.incomingSos).toMatchObject([{ message: 'Help', position: { latitude: 2 } }]);
  expect(laptop.location.isOn).toBe(false);
});

test('someone who is left out during one SOS is not carried over into the next', async () => {
  const { world, ana, cleo, dev } = await circle();
  const first = await ana.engine.sos.start('First');
  await world.settle();
  await ana.engine.circle.update(cleo.userId, { inSos: false });
  await world.settle();
  await ana.engine.sos.start('Second');
  await world.advance(MINUTE);

  expect(cleo.state.incomingSos).toMatchObject([{ id: first, phase: 'ended' }]);
  expect(cleo.alerts.rings).toHaveLength(1);
  expect(dev.alerts.rings).toMatchObject([{ text: 'Second' }]);
});

test.each([
  ['is over', true, 'ended'],
  ['still runs', false, 'active'],
])('a device that slept through a parting catches up with an SOS that %s', async (_, isOver, phase) => {
  const { world, ana, cleo } = await circle();
  const tablet = await cleo.addDevice();
  const id = await ana.engine.sos.start('Help');
  await world.settle();
  tablet.network.goOffline();
  await cleo.engine.circle.remove(ana.userId);
  await world.settle();
  if (isOver) await ana.engine.sos.resolve();
  await world.settle();
  await world.connect(ana, cleo);
  await world.advance(MINUTE);
  tablet.network.goOnline();
  await world.settle();

  expect(tablet.state.incomingSos).toMatchObject([{ id, phase }]);
  expect(tablet.alerts.queue).toHaveLength(isOver ? 0 : 1);
});
