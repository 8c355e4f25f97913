import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { findLeaks, readFolder } from '@nudge/testkit';
import { expect, test, vi } from 'vitest';
import { startHost } from './host.ts';

vi.setConfig({ testTimeout: 180_000 });
const failure = (code, words) => ({ code, stdout: '', stderr: expect.stringContaining(words) });

test('signing in without a terminal survives a wrong code and a missing name', async () => {
  const host = await startHost();
  const ana = host.shell();
  expect(await ana.run('whoami')).toMatchObject(failure(1, 'nudge login'));
  expect(await ana.run('login', 'ana@example.org')).toMatchObject(failure(2, '--server'));

  await ana.json('login', ' Ana@Example.org', '--server', host.url);
  const code = host.mail.codeFor('ana@example.org');
  const login = (...more) => ana.run('login', 'ana@example.org', '--json', ...more);
  expect(await login('--code', code === '000000' ? '111111' : '000000')).toMatchObject(failure(1, 'wrong_code'));
  expect(await login('--code', code)).toMatchObject(failure(2, '--name'));
  expect((await login('--code', `${code.slice(0, 3)} ${code.slice(3)}`, '--name', 'Ana')).code).toBe(0);

  expect(await ana.json('whoami')).toMatchObject({ displayName: 'Ana', pagerId: expect.stringMatching(/^\w{8}$/) });
  expect((await stat(ana.home)).mode & 0o077).toBe(0);
  expect(await ana.run('login', 'ben@example.org')).toMatchObject(failure(1, 'nudge logout'));
});

test('signing out wipes the home, a revoked watch ends, and a deleted account is gone', async () => {
  const host = await startHost();
  const [ana, ben] = await host.circle('Ana', 'Ben');
  await ben.json('send', 'Ana', 'The key is under the mat');
  const { email } = await ana.json('whoami');
  const laptop = host.shell();
  await laptop.signIn(email, 'Ana');
  const watch = await laptop.watch();

  const other = (await ana.json('devices')).find(({ current }) => !current);
  expect(await ana.json('devices', '--sign-out', other.id.slice(-8, -2))).toHaveLength(1);
  expect(await watch.ended).toMatchObject({ code: 1, stderr: expect.stringContaining('device_revoked') });

  expect(findLeaks(await readFolder(ana.home), ['under the mat'])).not.toEqual([]);
  await ana.json('logout');
  expect(findLeaks(await readFolder(ana.home), ['under the mat'])).toEqual([]);

  expect(await ben.run('delete-account', '--confirm', 'yes')).toMatchObject(failure(2, 'Nothing was deleted'));
  await ben.json('delete-account', '--confirm', 'DELETE');
  await ana.signIn(email, 'Ana');
  expect(await ana.run('add', ben.pagerId)).toMatchObject(failure(1, 'id_not_found'));
});

test('requests are listed, withdrawn, declined and blocked', async () => {
  const host = await startHost();
  const [[ana], [ben]] = await Promise.all([host.circle('Ana'), host.circle('Ben')]);
  await ana.json('add', ben.pagerId.slice(0, 4).toLowerCase(), ben.pagerId.slice(4));
  await ana.json('cancel-request', ben.pagerId);
  expect(await ben.json('requests')).toEqual([]);

  await ana.json('add', ben.pagerId);
  expect(await ben.json('requests')).toMatchObject([{ displayName: 'Ana', direction: 'incoming' }]);
  await ben.json('decline', 'Ana');
  expect(await ana.run('add', ben.pagerId)).toMatchObject(failure(1, 'declined_recently'));

  await ben.json('add', ana.pagerId);
  await ana.json('block', 'Ben');
  await ana.json('report', ben.pagerId, '--reason', 'spam');
  expect(await ana.json('circle', '--blocked')).toMatchObject([{ pagerId: ben.pagerId }]);
  expect(await ana.json('unblock', 'Ben')).toMatchObject({ pagerId: ben.pagerId });
});

test('a server that cannot start says why in one sentence', async () => {
  const host = await startHost();
  const serve = (port, env) => host.launch(['serve', '--port', port, '--data', join(host.folder, 'other')], env).ended;
  const sentence = (words) => ({ code: 1, stdout: '', stderr: expect.stringMatching(new RegExp(`^.*${words}.*\\n$`)) });
  expect(await serve('eighty', {})).toMatchObject(sentence('NUDGE_PORT'));
  expect(await serve('0', { SMTP_URL: 'mail' })).toMatchObject(sentence('SMTP_URL'));
  expect(await serve(new URL(host.url).port, host.env)).toMatchObject(sentence('port is in use'));
});
