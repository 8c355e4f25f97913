import { HOUR, SECOND } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { circle, pair } from './scenes.ts';

/** A device whose monotonic clock and timers stand still while it sleeps, as on Android and most laptops. */
function sleeper() {
  let sleptMs = 0;
  const adaptPorts = (ports) => {
    const monotonicTime = () => ports.clock.monotonicTime() - sleptMs;
    const after = (delayMs, callback) => {
      const dueAt = monotonicTime() + delayMs;
      const check = () => {
        if (monotonicTime() >= dueAt) callback();
        else cancel = ports.clock.after(dueAt - monotonicTime(), check);
      };
      let cancel = ports.clock.after(delayMs, check);
      return () => cancel();
    };
    return { ...ports, clock: { ...ports.clock, monotonicTime, after } };
  };
  async function sleep(world, device, ms) {
    device.network.goOffline();
    await world.settle();
    sleptMs += ms;
    world.clock.advance(ms);
    await world.settle();
  }
  return { options: { adaptPorts }, sleep };
}

test('a phone that wakes offline knows how long it slept, so nothing old reads as fresh', async () => {
  const { options, sleep } = sleeper();
  const { world, ana, ben } = await pair(options);
  await sleep(world, ben, 3 * HOUR);
  ben.engine.wake();
  expect(ben.engine.now()).toBe(world.clock.now());
  expect(await ben.nudge(await ben.send(ana, 'Awake'))).toMatchObject({ writtenAt: world.clock.now() });
});

test('a ring that a sleep interrupted ends as soon as the server has told the time', async () => {
  const { options, sleep } = sleeper();
  const { world, ana, ben } = await pair(options);
  await ana.send(ben, 'Call me', { urgent: true });
  await sleep(world, ben, HOUR);
  ben.network.goOnline();
  await ben.engine.account.refreshServerInfo();
  expect(ben.alerts.queue).toEqual([]);
});

test('a date that is put forward while offline does not cut a ring short', async () => {
  const { world, ana, ben } = await pair();
  await ana.send(ben, 'Call me', { urgent: true });
  ben.network.goOffline();
  ben.clockSkewMs = HOUR;
  ben.engine.wake();
  await world.advance(179 * SECOND);
  expect(ben.alerts.queue).toHaveLength(1);
  ben.network.goOnline();
  await world.advance(SECOND);
  expect([ben.alerts.queue, ben.engine.now()]).toEqual([[], world.clock.now()]);
});

async function startOfflineWithDateAhead() {
  const scene = await circle();
  const { world, ana } = scene;
  ana.network.goOffline();
  ana.clockSkewMs = 5 * HOUR;
  await ana.restart();
  ana.location.moveTo({ latitude: 1, longitude: 1 });
  await ana.engine.sos.start('Help');
  await world.settle();
  ana.network.goOnline();
  await world.settle();
  return scene;
}

test('a position that was dated by a wrong clock does not shut out the ones after it', async () => {
  const { world, ana, cleo } = await startOfflineWithDateAhead();
  ana.location.moveTo({ latitude: 2, longitude: 2 });
  await world.advance(15 * SECOND);
  expect(cleo.state.incomingSos[0].position).toMatchObject({ latitude: 2, takenAt: world.clock.now() });
});

test('a position that was dated by a wrong clock grows old like any other', async () => {
  const { world, ana, cleo } = await startOfflineWithDateAhead();
  const heardAt = world.clock.now();
  await ana.stop();
  await world.advance(90 * SECOND);
  await cleo.engine.sync();
  expect(cleo.state.incomingSos[0].position).toMatchObject({ latitude: 1, takenAt: heardAt });
});
