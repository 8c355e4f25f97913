import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { openPrivatePostgres, startPrivatePostgres } from './index.ts';

// Closed to other users, as /root is.
const scratch = mkdtempSync(join(tmpdir(), 'nudge-pg-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

const pidFile = (dataDir) => join(dataDir, 'postgres/data/postmaster.pid');
const postmaster = (dataDir) => Number.parseInt(readFileSync(pidFile(dataDir), 'utf8'), 10);

async function query(url, sql) {
  const client = new pg.Client(url).on('error', () => {});
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

async function start(dataDir, how = startPrivatePostgres) {
  const postgres = await how({ dataDir, onProgress() {} });
  onTestFinished(postgres.stop);
  return postgres;
}

/** A server in a process of its own. It exits, without calling stop(), when its stdin closes. */
async function startElsewhere(dataDir) {
  const script = `
    const { startPrivatePostgres } = await import(${JSON.stringify(import.meta.resolve('./index.ts'))});
    console.log((await startPrivatePostgres({ dataDir: process.argv[1] })).url);
    process.stdin.resume().on('end', () => process.exit());`;
  const child = spawn(process.execPath, ['--input-type=module', '-e', script, dataDir], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.stdin.end());
  const [line] = await once(child.stdout, 'data');
  return { child, url: String(line).trim() };
}

describe('one data folder, through its life', () => {
  const dataDir = join(scratch, 'data');

  test('other commands do not make a database in a folder that has none', async () => {
    await expect(openPrivatePostgres({ dataDir })).rejects.toMatchObject({ reason: 'no_database' });
    expect(existsSync(dataDir)).toBe(false);
  });

  test('it is durable, UTF-8, on a socket only, and stops cleanly', async () => {
    const { url, stop } = await start(dataDir);
    const names = ['fsync', 'synchronous_commit', 'listen_addresses', 'server_encoding'];
    const [settings] = await query(
      url,
      `select ${names.map((name) => `current_setting('${name}') as ${name}`)}, datcollate
       from pg_database where datname = current_database()`,
    );
    expect(Object.values(settings)).toEqual(['on', 'on', '', 'UTF8', 'C']);
    expect(statSync(join(dataDir, 'postgres')).mode & 0o777).toBe(0o700);
    await query(url, 'create table notes (text text primary key)');
    await stop();
    expect(existsSync(pidFile(dataDir))).toBe(false);
  });

  test('a failed statement leaves its values out of the log', async () => {
    const { url } = await start(dataDir);
    await expect(query(url, "insert into notes values ('a@example.com'), ('a@example.com')")).rejects.toThrow();
    expect(readFileSync(join(dataDir, 'postgres/postgres.log'), 'utf8')).not.toContain('a@example.com');
  });

  test('a second server is refused, and the first stops Postgres as it exits', async () => {
    const { child, url } = await startElsewhere(dataDir);
    await expect(startPrivatePostgres({ dataDir })).rejects.toThrow('Another server is already using');
    expect(await query(url, 'select from notes')).toEqual([]);
    child.stdin.end();
    await expect.poll(() => existsSync(pidFile(dataDir))).toBe(false);
  });

  test.for(['the server', 'the server and Postgres'])('commits outlive kill -9 of %s', async (victims) => {
    const { child, url } = await startElsewhere(dataDir);
    await query(url, `insert into notes values ('${victims}')`);
    child.kill('SIGKILL');
    await once(child, 'exit');
    if (victims.includes('Postgres')) process.kill(postmaster(dataDir), 'SIGKILL');

    const again = await start(dataDir);
    expect(await query(again.url, 'select text from notes')).toContainEqual({ text: victims });
    await again.stop();
    expect(existsSync(pidFile(dataDir))).toBe(false);
  });

  test('a pid file that names an unrelated process, as after a reboot, is ignored', async () => {
    writeFileSync(pidFile(dataDir), `${process.pid}\n`);
    const { url } = await start(dataDir);
    expect(await query(url, 'select from notes')).toHaveLength(2);
  });

  test.for(['SIGKILL', 'SIGINT'])('Postgres comes back at the same URL after %s', async (signal) => {
    const { url } = await start(dataDir);
    const first = postmaster(dataDir);
    process.kill(first, signal);
    await expect.poll(() => postmaster(dataDir)).not.toBe(first);
    await expect.poll(() => query(url, 'select from notes')).toHaveLength(2);
  });

  test('commands and the server share one Postgres in any order, and the last one stops it', async () => {
    const early = await start(dataDir, openPrivatePostgres);
    const pid = postmaster(dataDir);
    const server = await start(dataDir);
    await early.stop();
    const late = await start(dataDir, openPrivatePostgres);
    await server.stop();
    expect(await query(late.url, 'select from notes')).toHaveLength(2);
    expect(postmaster(dataDir)).toBe(pid);
    await late.stop();
    expect(existsSync(pidFile(dataDir))).toBe(false);
  });

  test('a start that fails says why, and leaves the folder free', async () => {
    await expect(startPrivatePostgres({ dataDir, settings: { jit: 'perhaps' } })).rejects.toThrow(/"jit"/);
    await start(dataDir);
  });

  test.runIf(process.getuid?.() === 0)('another user cannot connect, even if the folders above are open', async () => {
    const { url, binDir } = await start(dataDir);
    for (const folder of [scratch, dataDir]) chmodSync(folder, 0o755);
    onTestFinished(() => chmodSync(scratch, 0o700));
    const { stderr } = spawnSync(join(binDir, 'psql'), [url, '-c', 'select 1'], { uid: 65534, gid: 65534, cwd: '/' });
    expect(String(stderr)).toContain('Permission denied');
  });
});

test.for([`it's 100% Zoë's`, `a, b/${'long '.repeat(30)}path`])('works in a folder named %s', async (name) => {
  const { url, binDir } = await start(join(scratch, name));
  await query(url, "create table notes as select 'привет' as text");
  expect(String(execFileSync(join(binDir, 'pg_dump'), [url]))).toContain('привет');
});
