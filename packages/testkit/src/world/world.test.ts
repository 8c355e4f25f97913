import { SECOND } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { startWorld, World } from '../index.ts';

async function pair() {
  const world = await startWorld();
  const [ana, ben] = [await world.person('Ana'), await world.person('Ben')];
  await world.connect(ana, ben);
  return { world, ana, ben };
}

test('settling carries every nudge there and its receipt back, each time', async () => {
  const { ana, ben } = await pair();
  for (let count = 0; count < 30; count++) {
    expect(await ana.nudge(await ana.send(ben, `Number ${count}`))).toMatchObject({ state: 'delivered' });
  }
});

test('the world settles around what is held, and goes on when it is released', async () => {
  const { world, ana, ben } = await pair();
  const request = ana.network.holdRequests('send_nudge');
  const pages = ben.network.holdReplies('page');
  const id = await ana.send(ben, 'Slowly');
  const state = async () => (await ana.nudge(id)).state;
  expect([request.hits, await state()]).toEqual([1, 'queued']);

  request.release();
  await world.settle();
  expect([await state(), await ben.nudge(id)]).toEqual(['sent', null]);

  pages.release();
  await world.settle();
  expect(await state()).toBe('delivered');
});

test('a black hole leaves the socket looking open, and a refused socket leaves HTTP', async () => {
  const { world, ana, ben } = await pair();
  ben.network.blackHoleSocket();
  ana.network.refuseSockets();
  const id = await ana.send(ben, 'Anyone there?');
  expect([ana.state.link, ben.state.link, await ben.nudge(id)]).toEqual(['polling', 'live', null]);

  await world.advance(70 * SECOND);
  expect(await ana.nudge(id)).toMatchObject({ state: 'delivered' });
});

test('devices find a restarted server at the same address', async () => {
  const { world, ana, ben } = await pair();
  await world.stopServer();
  const id = await ana.send(ben, 'Back yet?');
  expect(ana.state.link).toBe('offline');

  await world.startServer();
  await world.advance(10 * SECOND);
  expect(await ana.nudge(id)).toMatchObject({ state: 'delivered' });
});

test('a fault in background work fails the world when it closes', async () => {
  const world = await World.open();
  const notify = () => {
    throw new Error('The speaker is broken');
  };
  const ana = await world.person('Ana');
  const ben = await world.person('Ben');
  ben.alerts.notify = notify;
  await world.connect(ana, ben);
  await expect(world.close()).rejects.toThrow('The speaker is broken');
});
