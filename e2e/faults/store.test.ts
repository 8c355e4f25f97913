import { SECOND } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { pair } from './scenes.ts';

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
