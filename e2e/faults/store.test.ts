import { openEngine } from '@nudge/client';
import { openNodePorts } from '@nudge/client-node';
import { SECOND } from '@nudge/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { pair, texts } from './scenes.ts';

test('a page that the store failed to take is fetched again, although the socket stays open', async () => {
  let isBusy = false;
  const { world, ana, ben } = await pair({
    adaptPorts: (ports) => ({
      ...ports,
      sql: (statement, params) =>
        isBusy && /^begin/.test(statement) ? Promise.reject(new Error('locked')) : ports.sql(statement, params),
    }),
  });
  isBusy = true;
  const id = await ana.send(ben, 'Call me', { urgent: true });
  isBusy = false;
  expect(ben.errors.splice(0)).toContainEqual(new Error('locked'));
  await world.advance(20 * SECOND);
  expect(ben.alerts.queue).toMatchObject([{ id }]);
});

test('a long backlog is announced once and marked in slices, so other work goes between them', async () => {
  const backlog = 450;
  let mostRows = 0;
  const { world, ana, ben } = await pair({
    adaptPorts: (ports) => ({
      ...ports,
      sql(statement, params) {
        if (/^insert into nudges/.test(statement)) mostRows = Math.max(mostRows, JSON.parse(params[0]).length);
        return ports.sql(statement, params);
      },
    }),
  });
  ben.alerts.enabled = false;
  for (let n = 0; n < backlog; n++) await ana.engine.nudges.send(ben.userId, { kind: 'text', text: `Note ${n}` });
  await ana.engine.idle();
  await world.settle();
  mostRows = 0;
  ben.alerts.enabled = true;
  ben.engine.wake();
  await world.settle();
  expect(ben.alerts.notices.filter(({ type }) => type === 'nudge')).toMatchObject([{ count: backlog }]);

  await Promise.all([1, 2].map(() => ben.engine.nudges.markThreadSeen(ana.userId)));
  await world.settle();
  expect(mostRows).toBeLessThanOrEqual(200);
  expect(ben.contact(ana).missedCount).toBe(0);
  expect((await ana.thread(ben)).filter(({ state }) => state === 'seen')).toHaveLength(backlog);
});

/** While `disk.isFull`, no commit works. */
function withDisk() {
  const disk = { isFull: false };
  const adaptPorts = (ports) => ({
    ...ports,
    sql: (statement, params) =>
      disk.isFull && statement === 'commit' ? Promise.reject(new Error('disk full')) : ports.sql(statement, params),
    onError: (error) => error.message === 'disk full' || ports.onError(error),
  });
  return { disk, options: { adaptPorts } };
}

test('with a full disk, an SOS rings and ends although a nudge before it cannot be stored', async () => {
  const { disk, options } = withDisk();
  const { world, ana, ben } = await pair(options);
  disk.isFull = true;
  await ana.send(ben, 'Are you up?');
  await ana.engine.sos.start('Help');
  await world.advance(20 * SECOND);
  expect(ben.alerts.queue).toMatchObject([{ subject: 'sos', text: 'Help' }]);
  await ana.engine.sos.resolve();
  await world.settle();
  expect(ben.state.incomingSos).toMatchObject([{ phase: 'safe' }]);

  disk.isFull = false;
  await world.advance(20 * SECOND);
  expect(await texts(ben, ana)).toEqual(['Are you up?']);
  expect(ben.alerts.rings).toHaveLength(1);
});

test('with a full disk, Acknowledge silences the ring and reaches the sender', async () => {
  const { disk, options } = withDisk();
  const { world, ana, ben } = await pair(options);
  const id = await ana.send(ben, 'Call me', { urgent: true });
  disk.isFull = true;
  await ben.engine.ringing.acknowledge(ben.state.rings[0]);
  await world.settle();
  expect(ben.alerts.queue).toEqual([]);
  expect(await ana.nudge(id)).toMatchObject({ state: 'acknowledged' });
});

test('a process whose store another one has signed in to never borrows that token', async () => {
  const { world, ben } = await pair();
  await ben.stop();
  const node = await openNodePorts(ben.home);
  const ports = { ...node.ports, clock: world.clock, alerts: ben.alerts, location: ben.location, onError() {} };
  const stale = await openEngine(ports, { defaultServerUrl: null, device: { name: 'Laptop', platform: 'cli' } });
  onTestFinished(() => stale.close().then(() => node.close()));
  await ben.start();
  await ben.engine.account.signOut();
  await ben.signIn({ email: 'cleo@example.org', name: 'Cleo' });

  await stale.nudges.unalerted();
  await expect(stale.account.listDevices()).rejects.toMatchObject({ code: 'device_revoked' });
  await ben.restart();
  expect(ben.me.displayName).toBe('Cleo');
});
