import { expect, test, vi } from 'vitest';
import { openApp } from './app.ts';
import { startHost } from './host.ts';

vi.setConfig({ testTimeout: 180_000 });

const NOTES = 150;

test('an urgent nudge goes ahead of a long outbox, which still leaves before the command ends', async () => {
  const host = await startHost();
  const [ana, ben] = await host.circle('Ana', 'Ben');
  const { engine, close } = await openApp(ana.home, host.url);
  const [{ userId }] = engine.getState().contacts;
  for (let index = 1; index <= NOTES; index++) await engine.nudges.send(userId, { kind: 'text', text: `${index}` });
  await close();

  expect(await ana.json('send', 'Ben', 'Call me', '--urgent')).toMatchObject({ state: 'sent' });
  const texts = (await ben.json('waiting')).map(({ text }) => text);
  expect(texts).toHaveLength(NOTES + 1);
  expect(texts.at(-1)).toBe(`${NOTES}`);
});
