import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE, SECOND } from '@nudge/protocol';
import { startPrivatePostgres } from '@nudge/server/private-postgres';
import { findLeaks, startWorld, until } from '@nudge/testkit';
import { expect, onTestFinished, test } from 'vitest';
import { circle, texts } from './scenes.ts';

const health = async ({ server }) => (await fetch(`${server.url}/health`)).status;

test('Postgres restarts under a running server: it recovers by itself, and what waited arrives once', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'nudge-restart-'));
  const startPostgres = () => startPrivatePostgres({ dataDir, settings: { fsync: 'off' } });
  let postgres = await startPostgres();
  onTestFinished(async () => {
    await postgres.stop();
    await rm(dataDir, { recursive: true });
  });
  const world = await startWorld({ databaseUrl: postgres.url });
  const [ana, cleo, dev] = [await world.person('Ana'), await world.person('Cleo'), await world.person('Dev')];
  await world.connect(ana, cleo, dev);
  await ana.engine.circle.update(cleo.userId, { isEmergency: true });
  await ana.send(dev, 'Before');
  await ana.engine.sos.start('Help');
  await world.settle();
  expect(dev.state.incomingSos).toEqual([]);

  await postgres.stop();
  const id = await ana.engine.nudges.send(dev.userId, { kind: 'text', text: 'During' });
  await until(async () => (await ana.nudge(id))?.waitingForConnection);
  expect(await cleo.engine.sync()).toBe(false);
  expect(await health(world)).toBe(503);

  postgres = await startPostgres();
  await until(async () => (await health(world)) === 200);
  await world.advance(70 * SECOND);
  await ana.send(dev, 'After');
  expect(await texts(dev, ana)).toEqual(['Before', 'During', 'After']);
  expect((await ana.thread(dev)).map(({ progress }) => progress)).toEqual(['delivered', 'delivered', 'delivered']);
  expect(dev.alerts.rings).toMatchObject([{ subject: 'sos' }]);
  expect(cleo.state.incomingSos).toMatchObject([{ phase: 'active', message: 'Help' }]);
});

test('while the database takes no writes an SOS shows as not sent, and afterwards the outbox drains once', async () => {
  const { world, ana, cleo } = await circle();
  const { server } = world;
  // As Postgres fails on a full disk, with a message that quotes the row.
  await server.sql(
    `create function disk_full() returns trigger language plpgsql as $$ begin raise disk_full using message = new; end $$`,
  );
  for (const table of Object.keys(await server.dump())) {
    await server.sql(
      `create trigger full_disk before insert or update on ${table} for each row execute function disk_full()`,
    );
  }

  const nudgeId = await ana.send(cleo, 'Call me', { urgent: true });
  await ana.send(cleo, 'Please');
  await ana.engine.sos.start('Help');
  await world.settle();
  expect(ana.state.ownSos).toMatchObject({ phase: 'starting', offline: true });
  await world.advance(2 * MINUTE);
  expect(ana.state.ownSos).toMatchObject({ phase: 'starting', offline: true });
  expect(await ana.nudge(nudgeId)).toMatchObject({ progress: null, failure: null, waitingForConnection: true });
  expect([cleo.alerts.rings, cleo.state.incomingSos, await texts(cleo, ana)]).toEqual([[], [], []]);
  expect(await health(world)).toBe(503);

  const lines = server.logs.map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ call: 'start_sos', error: expect.objectContaining({ code: '53100' }) }),
  );
  expect(lines.length).toBeLessThan(
    ana.network.requests.filter((name) => /^(start_sos|send_nudge)$/.test(name)).length,
  );
  expect(findLeaks({ logs: server.logs.join('') }, [ana.userId, ana.email, nudgeId, '127.0.0.1'])).toEqual([]);

  await server.sql('drop function disk_full cascade');
  expect(await health(world)).toBe(200);
  await world.advance(10 * SECOND);
  expect(ana.state.ownSos).toMatchObject({ phase: 'active', offline: false });
  expect(cleo.state.incomingSos).toMatchObject([{ phase: 'active', message: 'Help' }]);
  await world.advance(5 * MINUTE);
  expect((await texts(cleo, ana)).sort()).toEqual(['Call me', 'Please']);
  const { nudges, sos_events: sosEvents } = await server.dump();
  expect([nudges.length, sosEvents.length]).toEqual([2, 1]);
});
