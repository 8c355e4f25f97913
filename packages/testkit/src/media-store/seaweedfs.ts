import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE } from '@nudge/protocol';
import { checkMediaStore, readConfig } from '@nudge/server';
import { AwsClient } from 'aws4fetch';
import { ensureProgram, reservePort } from '../programs/index.ts';

const LOOPBACK = '127.0.0.1';
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);

export interface SeaweedFs {
  /** The settings that point a server at its bucket. */
  env: Record<string, string>;
  /** The keys in the bucket, up to 1,000. */
  keys(): Promise<string[]>;
  close(): Promise<void>;
}

/** A real S3-compatible store with one bucket, on loopback and with its telemetry off. */
export async function startSeaweedFs(): Promise<SeaweedFs> {
  const weed = await ensureProgram({ command: 'weed', condaPackage: 'seaweedfs' });
  const folder = await mkdtemp(join(tmpdir(), 'nudge-test-s3-'));
  const [accessKey, secretKey] = [randomBytes(10).toString('hex'), randomBytes(20).toString('hex')];
  const identity = { name: 'nudge', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = await Promise.all(PORT_FLAGS.map(reservePort));
  const flags = [
    `-dir=${folder}`,
    `-ip=${LOOPBACK}`,
    `-ip.bind=${LOOPBACK}`,
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=32',
    '-volume.minFreeSpace=0',
    `-filer.localSocket=${join(folder, 'filer.sock')}`,
    '-s3',
    `-s3.ip.bind=${LOOPBACK}`,
    `-s3.config=${join(folder, 's3.json')}`,
    `-s3.localSocket=${join(folder, 's3.sock')}`,
    '-s3.port.iceberg=0',
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
  ];
  const child = spawn(weed.path, [`-logdir=${folder}`, 'server', ...flags], {
    cwd: folder,
    env: weed.env,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(child, 'exit');
  let output = '';
  child.stderr.on('data', (chunk) => {
    output = (output + chunk).slice(-2000);
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.on('exit', kill);
  async function close(): Promise<void> {
    process.off('exit', kill);
    kill();
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  const url = `http://${LOOPBACK}:${ports[0]}/nudge`;
  const env = { NUDGE_S3_URL: url, NUDGE_S3_ACCESS_KEY_ID: accessKey, NUDGE_S3_SECRET_ACCESS_KEY: secretKey };
  const client = new AwsClient({ accessKeyId: accessKey, secretAccessKey: secretKey, service: 's3', retries: 0 });
  async function isReady(): Promise<boolean> {
    const bucket = await client.fetch(url, { method: 'PUT' }).catch(() => null);
    return bucket !== null && (await checkMediaStore(readConfig(env))).state === 'works';
  }
  for (const giveUpAt = performance.now() + 2 * MINUTE; !(await isReady()); await delay(100)) {
    if (child.exitCode === null && performance.now() < giveUpAt) continue;
    await close();
    throw new Error(`SeaweedFS did not start:\n${output}`);
  }
  // A new SeaweedFS stalls on its second write for longer than a test's device would wait.
  await checkMediaStore(readConfig(env));

  return {
    env,
    async keys(): Promise<string[]> {
      const listing = await (await client.fetch(`${url}?list-type=2`)).text();
      return listing.match(/(?<=<Key>)[^<]+/g) ?? [];
    },
    close,
  };
}
