import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { startHost } from '../acceptance/command/host.ts';

const ROOT = join(import.meta.dirname, '../..');
const WEB_BUILD = 'apps/mobile/dist';
const HEIC = join(ROOT, 'apps/cli/src/input/testing/turned.heic');
// What `npm test` tells its children about this checkout must not reach an install elsewhere.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_(?!config_)|NODE_ENV)/.test(name)),
);

const run = (cwd, program, ...args) => promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 });

async function scratch() {
  const folder = await mkdtemp(join(tmpdir(), 'nudge-package-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A repository whose one commit is the tree as it stands, changes that are not committed included. */
async function repositoryOfCheckout(folder) {
  const { stdout } = await run(ROOT, 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard');
  for (const file of stdout.split('\0').filter((each) => each && existsSync(join(ROOT, each)))) {
    await cp(join(ROOT, file), join(folder, file));
  }
  // The checkout's web build goes along, since making it again would double the test's time. It is stamped with its
  // sources, so the install makes it again if they differ.
  if (existsSync(join(ROOT, WEB_BUILD))) await cp(join(ROOT, WEB_BUILD), join(folder, WEB_BUILD), { recursive: true });
  return commit(folder);
}

/** Returns the new repository's URL. */
async function commit(folder) {
  await run(folder, 'git', 'init', '-q');
  await run(folder, 'git', 'add', '--force', '.');
  await run(folder, 'git', '-c', 'user.name=Test', '-c', 'user.email=test@example.org', 'commit', '-qm', 'The tree');
  return `git+${pathToFileURL(folder)}`;
}

async function doesTheMainJob(program, webFolder) {
  const host = await startHost({ privatePostgres: true, program });
  const [ana, sam] = [host.shell(), host.shell()];
  await Promise.all([ana.signIn('ana@example.org', 'Ana'), sam.signIn('sam@example.org', 'Sam')]);
  await ana.connect(sam);

  const watch = await sam.watch();
  const sending = ana.json('send', 'Sam', 'Call me', '--urgent', '--photo', HEIC, '--wait');
  const { id } = await watch.heard({ type: 'nudge.received', text: 'Call me', kind: 'photo' });
  await sam.json('ack', id);
  expect(await sending).toMatchObject({ id, state: 'acknowledged' });

  const page = await (await fetch(`${host.url}/settings`, { headers: { accept: 'text/html' } })).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  const worker = await (await fetch(`${host.url}/service-worker.js`)).text();
  const cached = [...worker.matchAll(/"(\/(?:_expo|assets|icons)\/[^"]+\.\w+)"/g)].map(([, path]) => path);
  expect(scripts.length).toBeGreaterThan(1);
  expect(cached).toEqual(expect.arrayContaining(scripts));
  expect(existsSync(join(webFolder, scripts[0]))).toBe(true);
  for (const path of cached) expect((await fetch(host.url + path, { method: 'HEAD' })).status, path).toBe(200);

  const file = join(host.folder, 'backup.tar.gz');
  expect(await host.shell().json('backup', file, '--data', join(host.folder, 'data'))).toMatchObject({ media: 1 });
}

test('installed globally from npm pack, it serves the web app and carries a nudge', async () => {
  const folder = await scratch();
  const [{ filename }] = JSON.parse((await run(ROOT, 'npm', 'pack', '--json', '--pack-destination', folder)).stdout);
  await run(folder, 'npm', 'install', '--global', '--prefix', folder, '--prefer-offline', '--no-audit', filename);
  const program = join(folder, 'bin/nudge');
  await doesTheMainJob(program, join(folder, 'lib/node_modules/urgent-nudge/dist/web'));

  const asOldNode = `data:text/javascript,Object.defineProperty(process.versions, 'node', { value: '20.19.0' })`;
  await expect(run(folder, process.execPath, '--import', asOldNode, program, 'serve')).rejects.toMatchObject({
    code: 1,
    stderr: 'Urgent Nudge needs Node 24.3 or newer, and this is Node 20.19.0. Get it from https://nodejs.org.\n',
  });
});

test('installed from a git URL, it serves the web app and carries a nudge', async () => {
  const folder = await scratch();
  const project = join(folder, 'project');
  await mkdir(project);
  await writeFile(join(project, 'package.json'), '{}');
  const url = await repositoryOfCheckout(join(folder, 'repository'));
  await run(project, 'npm', 'install', '--prefer-offline', '--no-audit', url);
  await doesTheMainJob(join(project, 'node_modules/.bin/nudge'), join(project, 'node_modules/urgent-nudge/dist/web'));
});

/** The real `prepare` script, in a project whose build only writes a command that says hello. */
async function miniature() {
  const folder = await scratch();
  const { name, version, bin, files, scripts } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
  await cp(join(ROOT, 'scripts/package'), join(folder, 'scripts/package'), { recursive: true });
  const build = `#!/bin/sh\nmkdir -p dist && printf '#!/bin/sh\\necho hello' > ${bin.nudge}`;
  await writeFile(join(folder, 'scripts/run'), build, { mode: 0o755 });
  await writeFile(join(folder, 'package.json'), JSON.stringify({ name, version, bin, files, scripts }));
  return folder;
}

test('an install inside a checkout builds nothing', async () => {
  const folder = await miniature();
  for (const command of ['install', 'ci']) await run(folder, 'npm', command, '--offline', '--no-audit');
  expect(await readdir(folder)).not.toContain('dist');
  await run(folder, 'npm', 'pack', '--dry-run');
  expect(await readdir(folder)).toContain('dist');
});

test("a global install from a git URL outlives npm's clone", async () => {
  const prefix = await scratch();
  await run(prefix, 'npm', 'install', '--global', '--prefix', prefix, '--offline', await commit(await miniature()));
  expect((await run(prefix, join(prefix, 'bin/nudge'))).stdout).toBe('hello\n');
});
