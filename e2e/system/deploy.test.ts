import { spawnSync } from 'node:child_process';
import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig, settings } from '@nudge/server';
import { ensureProgram } from '@nudge/testkit/programs';
import { validate } from 'dockerfile-utils';
import { expect, onTestFinished, test } from 'vitest';

const DEPLOY = join(import.meta.dirname, '../../deploy');
const read = (name) => readFile(join(DEPLOY, name), 'utf8');
const hasSystemd = !spawnSync('systemd-analyze', ['--version']).error;

test('the Dockerfile has no fault that its linter finds, and does not run as root', async () => {
  const dockerfile = await read('Dockerfile');
  expect(validate(dockerfile)).toEqual([]);
  expect(validate(dockerfile.replace('EXPOSE 8787', 'EXPOSE all'))).not.toEqual([]);
  expect(dockerfile).toMatch(/^USER node$/m);
});

test('Compose takes the file, wants a password, and publishes only the server, on loopback', async () => {
  const { path, env } = await ensureProgram({ command: 'docker-compose', condaPackage: 'docker-compose' });
  const cwd = await mkdtemp(join(tmpdir(), 'nudge-compose-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  await copyFile(join(DEPLOY, 'compose.yaml'), join(cwd, 'compose.yaml'));
  async function check(variables) {
    await writeFile(join(cwd, '.env'), variables);
    const options = { cwd, env: { ...env, POSTGRES_PASSWORD: undefined }, encoding: 'utf8' };
    return spawnSync(path, ['config', '--format', 'json'], options);
  }
  expect((await check('')).stderr).toContain('set POSTGRES_PASSWORD');

  const { stdout, stderr } = await check('POSTGRES_PASSWORD=secret\nNUDGE_PUBLIC_URL=https://pager.example.org\n');
  expect(stderr).toBe('');
  const { services, networks } = JSON.parse(stdout);
  expect(services.nudge.ports).toMatchObject([{ host_ip: '127.0.0.1', target: 8787 }]);
  expect([services.postgres.ports, services.postgres.networks]).toEqual([undefined, { database: null }]);
  expect(networks.database.internal).toBe(true);
  expect(readConfig(services.nudge.environment)).toMatchObject({
    publicUrl: 'https://pager.example.org',
    trustedProxies: [networks.front.ipam.config[0].gateway],
  });
});

test.runIf(hasSystemd)('systemd takes the unit without a remark, and rates it as well confined', () => {
  const unit = join(DEPLOY, 'urgent-nudge.service');
  const analyze = (...args) => spawnSync('systemd-analyze', [...args, unit], { encoding: 'utf8' });
  const verified = analyze('verify');
  expect([verified.status, verified.stderr.match(/.*urgent-nudge.*/g)]).toEqual([0, null]);
  const [, exposure] = /exposure level for \S+ ([\d.]+)/.exec(analyze('security', '--offline=true').stdout);
  expect(Number(exposure)).toBeLessThan(2.5);
});

test('every setting that these files and their guide name exists', async () => {
  const files = ['Dockerfile', 'compose.yaml', 'urgent-nudge.service', '../docs/operations.md', '../docs/limits.md'];
  const named = (await Promise.all(files.map(read))).join().match(/NUDGE_\w+/g);
  expect(Object.values(settings).map(({ variable }) => variable)).toEqual(expect.arrayContaining(named));
});
