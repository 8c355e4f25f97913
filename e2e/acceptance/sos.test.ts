import { MINUTE, SECOND } from '@nudge/protocol';
import { findLeaks, startWorld } from '@nudge/testkit';
import { expect, test } from 'vitest';

const CANAL = { latitude: 51.5362, longitude: -0.1034 };
const BRIDGE = { latitude: 51.5371, longitude: -0.0987 };

/** Cleo is Ana's emergency contact, and Dev is in her circle. */
async function circle() {
  const world = await startWorld();
  const ana = await world.person('Ana');
  const cleo = await world.person('Cleo', { push: true });
  const dev = await world.person('Dev', { push: true });
  await world.connect(ana, cleo, dev);
  await ana.engine.circle.update(cleo.userId, { isEmergency: true });
  ana.location.moveTo(CANAL);
  await world.settle();
  const start = world.clock.now();
  const rungAt = (device) => device.alerts.rings.map(({ startedAt }) => (startedAt - start) / SECOND);
  return { world, ana, cleo, dev, rungAt };
}

// The hold itself belongs to the button, and is tried in the browser.
test('check 6: the emergency contact is alerted at once, and the circle at 60 s', async () => {
  const { world, ana, cleo, dev, rungAt } = await circle();
  await ana.engine.sos.start('Fell by the canal');
  await world.settle();
  expect(cleo.alerts.queue).toMatchObject([{ subject: 'sos', sound: 'sos', text: 'Fell by the canal' }]);

  await world.advance(59 * SECOND);
  expect(cleo.state.incomingSos).toMatchObject([{ phase: 'active', position: CANAL }]);
  expect(dev.state.incomingSos).toEqual([]);

  await world.advance(SECOND);
  expect([rungAt(cleo), rungAt(dev)]).toEqual([[0], [60]]);
  expect(dev.state.incomingSos).toMatchObject([{ message: 'Fell by the canal', position: CANAL }]);
});

test('check 6: a response from the emergency contact before 60 s spares the circle', async () => {
  const { world, ana, cleo, dev } = await circle();
  const id = await ana.engine.sos.start('Help');
  await world.advance(59 * SECOND);
  await cleo.engine.sos.respond(id);
  await world.advance(4 * MINUTE);
  expect([dev.alerts.rings, dev.state.incomingSos]).toEqual([[], []]);
});

test("check 7: alerts repeat every 3 minutes, with the sender's phone off, until someone responds", async () => {
  const { world, ana, cleo, dev, rungAt } = await circle();
  const id = await ana.engine.sos.start('Help');
  await world.settle();
  await ana.stop();

  await world.advance(6 * MINUTE);
  const rounds = [
    [0, 180, 360],
    [60, 180, 360],
  ];
  expect([rungAt(cleo), rungAt(dev)]).toEqual(rounds);

  await cleo.engine.sos.respond(id);
  await world.advance(7 * MINUTE);
  expect([rungAt(cleo), rungAt(dev)]).toEqual(rounds);
  expect(dev.state.incomingSos).toMatchObject([{ phase: 'active', responders: [{ displayName: 'Cleo' }] }]);
});

test('check 8: after "I\'m safe" everyone sees it resolved, and no position follows', async () => {
  const { world, ana, cleo, dev } = await circle();
  await ana.engine.sos.start('Help');
  await world.advance(MINUTE);
  ana.location.moveTo(BRIDGE);
  await world.advance(15 * SECOND);
  expect(cleo.state.incomingSos).toMatchObject([{ position: BRIDGE }]);

  await ana.engine.sos.resolve();
  await world.settle();
  expect([ana.location.isOn, ana.state.ownSos, ana.alerts.reminders]).toEqual([false, null, []]);
  const pings = () => ana.network.requests.filter((name) => name === 'update_sos').length;
  const pingsWhenSafe = pings();
  ana.location.moveTo(CANAL);
  await world.advance(4 * MINUTE);

  expect(pings()).toBe(pingsWhenSafe);
  for (const recipient of [cleo, dev]) {
    expect(recipient.state.incomingSos).toMatchObject([{ phase: 'safe', position: BRIDGE }]);
    expect(recipient.alerts.queue).toEqual([]);
    expect(recipient.alerts.rings).toHaveLength(1);
  }
});

test('check 9: with no SOS active, no location is taken and the server holds none, not even sealed', async () => {
  const { world, ana, cleo } = await circle();
  await ana.send(cleo, 'Leaving now', { urgent: true });
  await ana.engine.checkIn.start({ dueAt: world.clock.now() + 30 * MINUTE }, 'Walking home');
  await world.advance(MINUTE);
  expect(ana.location.starts).toBe(0);

  const sealedPings = new Set();
  cleo.network.rewriteReplies((json) => {
    const frame = JSON.parse(json);
    if (frame.op === 'location') sealedPings.add(frame.ping.update.envelope);
    return json;
  });
  await ana.engine.sos.start('Help');
  await world.advance(MINUTE);
  expect(sealedPings.size).toBeGreaterThanOrEqual(4);
  expect(findLeaks(await world.dump(), [...sealedPings])).not.toEqual([]);

  await ana.engine.sos.resolve();
  await world.settle();
  expect(findLeaks(await world.dump(), [...sealedPings])).toEqual([]);
});
