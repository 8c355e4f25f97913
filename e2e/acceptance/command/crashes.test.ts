import { expect, test, vi } from 'vitest';
import { startHost } from './host.ts';

vi.setConfig({ testTimeout: 240_000 });

test('nudges sent while the server is killed and started again arrive exactly once', async () => {
  const host = await startHost({ privatePostgres: true });
  const [ana, ben] = await host.circle('Ana', 'Ben');
  const watch = await ben.watch();
  const send = async (text) => (await ana.run('send', 'Ben', text)).code;

  const racing = ['a', 'b', 'c', 'd'].map(send);
  await watch.heard({ type: 'nudge.received' });
  await host.server.stop('SIGKILL');
  expect(await send('while down')).toBe(3);
  expect(await ben.run('sos', 'safe')).toMatchObject({ code: 1, stderr: expect.stringMatching(/^offline/) });
  const [codes] = await Promise.all([Promise.all([...racing, ...['e', 'f'].map(send)]), host.serve()]);
  expect(codes.filter((code) => code !== 0 && code !== 3)).toEqual([]);

  expect(await send('last')).toBe(0);
  await watch.heard({ text: 'last' });
  const expected = ['a', 'b', 'c', 'd', 'e', 'f', 'last', 'while down'];
  const texts = (nudges) => nudges.map(({ text }) => text).toSorted();
  expect(texts(watch.values.filter(({ type }) => type === 'nudge.received'))).toEqual(expected);
  expect(texts(await ben.json('thread', 'Ana'))).toEqual(expected);
  expect((await ana.json('thread', 'Ben')).map(({ state }) => state)).toEqual(Array(8).fill('seen'));
});

// These wait for the server's own timers, which no setting can move.
test('an SOS and a check-in outlive a server that is killed early and at the last moment, and each alerts once and on time', async () => {
  const host = await startHost();
  const [ana, cleo, dev] = await host.circle('Ana', 'Cleo', 'Dev');
  await ana.json('emergency', 'Cleo');
  const watches = await Promise.all([ana.watch(), cleo.watch(), dev.watch()]);
  const [anasWatch, cleosWatch, devsWatch] = watches;
  const { id, startedAt } = await ana.json('sos', 'start', 'Help', '--yes');
  await cleosWatch.heard({ type: 'sos.alert', id });
  await dev.json('check-in', 'start', '35s', 'Up a ladder');

  await host.server.stop('SIGKILL');
  const whileDown = cleo.start(['sos', 'start', 'Me too', '--yes']);
  await whileDown.until(() => whileDown.stderr.includes('call your local emergency number'));
  await host.serve();
  expect((await whileDown.ended).code).toBe(0);
  await anasWatch.heard({ type: 'sos.alert', from: cleo.pagerId, message: 'Me too' });
  await anasWatch.heard({ type: 'sos.alert', from: dev.pagerId, message: 'Up a ladder', missedCheckIn: true });

  // Killed again in the last second, so that the circle's turn comes while no server runs.
  const circleDueAt = Date.parse(startedAt) + 60_000;
  const clockPasses = (time) => expect.poll(Date.now, { timeout: 60_000 }).toBeGreaterThan(time);
  await clockPasses(circleDueAt - 1000);
  await host.server.stop('SIGKILL');
  const alertedEarly = Date.now() < circleDueAt && devsWatch.values.some((value) => value.id === id);
  expect(alertedEarly).toBe(false);
  await clockPasses(circleDueAt);
  await host.serve();
  await devsWatch.heard({ type: 'sos.alert', id, message: 'Help' });
  await ana.json('sos', 'safe');
  await Promise.all([cleosWatch, devsWatch].map((watch) => watch.heard({ type: 'sos.resolved', id })));
  expect(watches.map(({ values }) => values.filter(({ type }) => type === 'sos.alert').length)).toEqual([2, 1, 1]);
});
