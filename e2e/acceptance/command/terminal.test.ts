import { expect, test, vi } from 'vitest';
import { startHost } from './host.ts';

vi.setConfig({ testTimeout: 180_000 });
const bells = (text) => text.split('\u0007').length - 1;

test.runIf(process.platform === 'linux')('at a terminal, login asks its questions and watch rings', async () => {
  const host = await startHost();
  const [ana] = await host.circle('Ana');
  const ben = host.shell();
  const login = ben.start(['login', 'ben@example.org', '--server', host.url], { terminal: true });
  const answer = async (question, typed) => {
    await login.until(() => question.test(login.stdout));
    login.type(`${typed}\r`);
  };
  await answer(/Code:/, '12');
  await answer(/6 digits.*Code:/s, host.mail.codeFor('ben@example.org'));
  await answer(/know you by:/, 'Ben');
  expect(await login.ended).toMatchObject({ code: 0, stdout: expect.stringContaining('Ben, pager ID') });

  ben.pagerId = (await ben.json('whoami')).pagerId;
  await ana.connect(ben);
  const [watch, piped] = [ben.start(['watch'], { terminal: true }), await ben.watch()];
  await watch.until(() => watch.stdout.includes('Watching as'));
  const { id } = await ana.json('send', 'Ben', 'Call me', '--urgent');
  await watch.until(() => watch.stdout.includes('URGENT from Ana: Call me') && bells(watch.stdout) >= 3);
  await piped.heard({ id });
  const late = ben.start(['watch'], { terminal: true });
  await late.until(() => late.stdout.includes('URGENT from Ana: Call me'));

  await ben.json('ack', id);
  await watch.until(() => watch.stdout.includes('(acknowledged)'));
  watch.type('\u0003');
  expect((await watch.ended).code).toBe(0);
  await piped.heard({ id, state: 'acknowledged' });
  expect(bells(piped.stdout)).toBe(0);
});
