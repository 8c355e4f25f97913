import { DAY, HOUR, MINUTE, SECOND, toTimestamp } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { circle } from './scenes.ts';

/** The server has taken 15 more minutes, and Ana's phone has heard nothing of it. */
async function extendUnheard({ daily }) {
  const scene = await circle({ connect: false });
  const { world, ana } = scene;
  const soon = world.clock.now() + HOUR;
  await ana.engine.checkIn.start(
    daily ? { daily: { time: toTimestamp(soon).slice(11, 16), zone: 'UTC' } } : { dueAt: soon },
    'Hiking',
  );
  const { dueAt } = ana.state.checkIn;
  ana.network.dropReplies('answer_check_in', 1);
  await ana.engine.checkIn.extend(15 * MINUTE);
  await world.advance(SECOND);
  expect(ana.state.checkIn).toMatchObject({ dueAt, pending: 'extend' });
  return { ...scene, dueAt };
}

test.each([false, true])('a check-in counts after an extension whose reply was lost (daily: %s)', async (daily) => {
  const { world, ana, cleo, dueAt } = await extendUnheard({ daily });
  await ana.engine.checkIn.ok();
  await world.advance(10 * SECOND);
  expect(ana.state.checkIn?.dueAt).toBe(daily ? dueAt + DAY : undefined);
  await world.jump(2 * HOUR);
  expect(cleo.state.incomingSos).toEqual([]);
});

test('a longer extension counts after one whose reply was lost', async () => {
  const { world, ana, dueAt } = await extendUnheard({ daily: false });
  await ana.engine.checkIn.extend(HOUR);
  await world.advance(10 * SECOND);
  expect(ana.state.checkIn).toMatchObject({ dueAt: dueAt + HOUR, pending: null });
});

test('a check-in that waited on an offline device does not end a timer that was extended after it', async () => {
  const { world, ana } = await circle({ connect: false });
  const dueAt = world.clock.now() + HOUR;
  await ana.engine.checkIn.start({ dueAt }, 'Hiking');
  const other = await ana.addDevice();
  ana.network.goOffline();
  await ana.engine.checkIn.ok();
  await world.advance(SECOND);
  await other.engine.checkIn.extend(HOUR);
  await world.settle();
  ana.network.goOnline();
  await ana.engine.sync();
  expect(ana.state.checkIn).toMatchObject({ dueAt: dueAt + HOUR, pending: null });
});

test("a daily check-in that arrives after its deadline does not count for the next day's", async () => {
  const { world, ana, cleo } = await circle({ connect: false });
  const time = toTimestamp(world.clock.now() + HOUR).slice(11, 16);
  await ana.engine.checkIn.start({ daily: { time, zone: 'UTC' } }, 'At home');
  const { dueAt } = ana.state.checkIn;
  ana.network.goOffline();
  await ana.engine.checkIn.ok();
  await world.jump(HOUR);
  ana.network.goOnline();
  await ana.engine.sync();
  expect(ana.state.checkIn).toMatchObject({ dueAt: dueAt + DAY, pending: null });
  await world.settle();
  expect(cleo.state.incomingSos).toMatchObject([{ phase: 'active', missedCheckIn: true }]);
});
