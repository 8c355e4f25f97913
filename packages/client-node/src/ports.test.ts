import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { openNodePorts } from './index.ts';

async function newHome() {
  const parent = await mkdtemp(join(tmpdir(), 'nudge-ports-'));
  onTestFinished(() => rm(parent, { recursive: true }));
  return join(parent, 'a home');
}

test('keys, media and rows last across a restart, and only the user can read them', async () => {
  const home = await newHome();
  const first = await openNodePorts(home);
  await first.ports.secrets.write('secret');
  await first.ports.files.write('photo', Uint8Array.of(1, 2));
  await first.ports.sql('CREATE TABLE notes (text TEXT, at INTEGER)');
  await first.ports.sql('INSERT INTO notes VALUES (?, ?)', ['שלום 👋', 1_800_000_000_000]);
  for (const name of ['.', ...(await readdir(home, { recursive: true }))]) {
    expect((await stat(join(home, name))).mode & 0o077, name).toBe(0);
  }
  first.close();

  const { ports, close } = await openNodePorts(home);
  expect(await ports.secrets.read()).toBe('secret');
  expect([...(await ports.files.read('photo'))]).toEqual([1, 2]);
  expect(await ports.sql('SELECT * FROM notes')).toEqual([{ text: 'שלום 👋', at: 1_800_000_000_000 }]);
  close();
});

test('what is wiped leaves no trace in the folder', async () => {
  const home = await newHome();
  const { ports, close } = await openNodePorts(home);
  await ports.secrets.write('secret');
  await ports.files.write('photo', Uint8Array.of(1));
  await ports.sql('CREATE TABLE notes (text TEXT)');
  await ports.sql('INSERT INTO notes VALUES (?)', ['the key is under the mat']);

  await Promise.all([ports.secrets.write(null), ports.files.clear(), ports.sql('DELETE FROM notes')]);
  expect([await ports.secrets.read(), await ports.files.read('photo')]).toEqual([null, null]);
  close();
  expect(await readdir(home)).toEqual(['cache.sqlite']);
  expect(await readFile(join(home, 'cache.sqlite'), 'latin1')).not.toContain('under the mat');
});

test('a file name cannot leave the media folder', async () => {
  const { ports, close } = await openNodePorts(await newHome());
  await expect(ports.files.read('../keys.json')).rejects.toThrow('Not a plain file name');
  await expect(ports.files.remove('..')).rejects.toThrow('Not a plain file name');
  close();
});

test('processes that open a new folder at once lose no write and print nothing', async () => {
  const home = await newHome();
  const script = `
    const { openNodePorts } = await import(${JSON.stringify(new URL('./index.ts', import.meta.url).href)});
    const { ports: { sql }, close } = await openNodePorts(${JSON.stringify(home)});
    for (let turn = 0; turn < 10; turn++) {
      await sql('BEGIN IMMEDIATE');
      const [{ user_version }] = await sql('PRAGMA user_version');
      await sql('PRAGMA user_version = ' + (user_version + 1));
      await sql('COMMIT');
    }
    close();`;
  const run = () => promisify(execFile)(process.execPath, ['--input-type=module', '-e', script]);
  const results = await Promise.all([run(), run(), run(), run()]);
  expect(results.map(({ stderr }) => stderr).join('')).toBe('');

  const { ports, close } = await openNodePorts(home);
  expect(await ports.sql('PRAGMA user_version')).toEqual([{ user_version: 40 }]);
  close();
});
