import { until } from '@nudge/testkit';
import { expect, test } from 'vitest';
import { pair, texts } from './scenes.ts';

const notes = Array.from({ length: 160 }, (_, index) => `Note ${index}`);

test('a long outbox leaves in order, around a nudge that is cancelled and one that is refused', async () => {
  const { world, ana, ben } = await pair();
  const cleo = await world.person('Cleo');
  await world.connect(ana, cleo);
  ana.network.goOffline();
  const queue = (to, text) => ana.engine.nudges.send(to.userId, { kind: 'text', text });
  await queue(ben, 'First');
  const cancelled = await queue(ben, 'By mistake');
  const refused = await queue(cleo, 'Too late');
  for (const text of notes) await queue(ben, text);
  await cleo.engine.circle.remove(ana.userId);
  await world.settle();

  const news = ['page', 'sync'].map((traffic) => ana.network.holdReplies(traffic));
  const first = ana.network.holdReplies('send_nudge', 1);
  ana.network.goOnline();
  await until(() => first.hits > 0);
  await ana.engine.nudges.cancel(cancelled);
  first.release();
  await until(() => ana.state.outboxCount === 0);
  expect(await ana.nudge(refused)).toMatchObject({ state: 'failed', failure: { code: 'not_connected' } });
  expect((await ana.thread(ben)).filter(({ state }) => state === 'sent')).toHaveLength(notes.length + 1);

  for (const held of news) held.release();
  await world.settle();
  expect(await texts(ben, ana)).toEqual(['First', ...notes]);
});
