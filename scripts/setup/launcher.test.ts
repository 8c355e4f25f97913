import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROOT } from './step.ts';

// The real launcher and the real npm, around a miniature project whose CLI and bundler only say what they were given.
const scratch = realpathSync(mkdtempSync(join(tmpdir(), 'nudge launcher ')));
const checkout = join(scratch, 'checkout');
const inCheckout = (path) => join(checkout, path);
const npm = (...args) => execFileSync('npm', [...args, '--offline', '--no-audit'], { cwd: checkout, stdio: 'pipe' });
const nudge = (...args) => spawnSync(inCheckout('nudge'), args, { cwd: scratch, input: 'typed', encoding: 'utf8' });

function write(path, text) {
  mkdirSync(dirname(inCheckout(path)), { recursive: true });
  writeFileSync(inCheckout(path), text, { mode: 0o755 });
}

function addWorkspace(name, rest = {}) {
  write(`packages/${name}/package.json`, JSON.stringify({ name, version: '1.0.0', ...rest }));
}

beforeAll(() => {
  for (const path of ['nudge', 'scripts', 'apps/server/src/infra/private-postgres/file-lock.ts']) {
    cpSync(join(ROOT, path), inCheckout(path), { recursive: true });
  }
  const { start } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8')).scripts;
  write('package.json', JSON.stringify({ type: 'module', workspaces: ['packages/*'], scripts: { start } }));
  write(
    'apps/cli/src/main.ts',
    `import { readFileSync } from 'node:fs';
     process.on('SIGTERM', () => process.stdout.write('drained', () => process.exit()));
     const args = process.argv.slice(2);
     console.log(JSON.stringify({ args, cwd: process.cwd(), stdin: readFileSync(0, 'utf8') }));
     if (args.includes('--port')) setTimeout(() => {}, 60_000);
     else process.exitCode = 3;`,
  );
  write('scripts/setup/web-workers.ts', 'export async function addWorkers() {}');
  write('apps/mobile/page', 'first');
  write('packages/protocol/rules.ts', '');
  write('packages/client/engine.ts', '');
  addWorkspace('bundler', { bin: { expo: 'expo' } });
  write('packages/bundler/expo', '#!/bin/sh\nmkdir -p "$5" && cp page "$5/index.html"');
  npm('install', '--package-lock-only');
});

afterAll(() => rmSync(scratch, { recursive: true }));

test('the first run installs, and leaves arguments, folder, stdin, stdout and exit code to the command', () => {
  const { stdout, stderr, status } = nudge('send', 'Sam Lee', '--json');
  expect(stderr).toContain('Installing packages');
  expect(JSON.parse(stdout)).toEqual({ args: ['send', 'Sam Lee', '--json'], cwd: scratch, stdin: 'typed' });
  expect(status).toBe(3);
  expect(existsSync(inCheckout('apps/mobile/dist'))).toBe(false);
  expect(nudge('whoami').stderr).toBe('');
});

test('packages that npm has already installed are left alone', () => {
  addWorkspace('by-hand');
  npm('install');
  expect(nudge('whoami').stderr).toBe('');
});

test('a changed lockfile is installed', () => {
  addWorkspace('pulled');
  npm('install', '--package-lock-only');
  expect(nudge('whoami').stderr).toContain('Updating packages');
  expect(existsSync(inCheckout('node_modules/pulled'))).toBe(true);
});

test('serve builds the web app when its sources changed, and only then', () => {
  const served = () => String(gunzipSync(readFileSync(inCheckout('apps/mobile/dist/index.html.gz'))));
  expect(nudge('serve').stderr).toContain('Building the web app');
  write('packages/client/engine.test.ts', '');
  expect(nudge('serve').stderr).toBe('');

  write('apps/mobile/page', 'second');
  nudge('serve');
  expect(served()).toBe('second');

  rmSync(inCheckout('apps/mobile/page'));
  expect(nudge('serve')).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('failed') });
  expect(served()).toBe('second');
  write('apps/mobile/page', 'second');
});

test('npm start passes on its arguments and a signal', async () => {
  const child = spawn('npm', ['start', '--silent', '--', '--port', '0'], { cwd: checkout, stdio: ['ignore', 'pipe'] });
  const [line] = await once(child.stdout, 'data');
  expect(JSON.parse(line).args).toEqual(['serve', '--port', '0']);
  child.kill('SIGTERM');
  expect(String((await once(child.stdout, 'data'))[0])).toBe('drained');
});
