import { execFile, spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import tls from 'node:tls';
import { promisify } from 'node:util';
import { callPath, limits } from '@nudge/protocol';
import { until } from '@nudge/testkit';
import { ensureProgram, reservePort } from '@nudge/testkit/programs';
import { connect, startTestServer } from '@nudge/testkit/server';
import { afterAll, expect, test } from 'vitest';

const guide = await readFile(join(import.meta.dirname, '../../docs/operations.md'), 'utf8');
const [, trusted] = /NUDGE_TRUSTED_PROXIES=(\S+) nudge serve/.exec(guide);
const server = await startTestServer({ env: { NUDGE_TRUSTED_PROXIES: trusted, NUDGE_RATE_LIMIT_FACTOR: '1' } });
const folder = await mkdtemp(join(tmpdir(), 'nudge-proxy-'));

const openssl = await ensureProgram({ command: 'openssl', condaPackage: 'openssl' });
const certificate = 'req -x509 -nodes -newkey rsa:2048 -subj /CN=pager -addext subjectAltName=IP:127.0.0.1';
await promisify(execFile)(openssl.path, `${certificate} -keyout privkey.pem -out fullchain.pem`.split(' '), {
  cwd: folder,
});
tls.setDefaultCACertificates([await readFile(join(folder, 'fullchain.pem'), 'utf8')]);

const { path, env } = await ensureProgram({ command: 'nginx', condaPackage: 'nginx' });
const port = await reservePort();
const proxy = { url: `https://127.0.0.1:${port}`, clock: server.clock };
const site = /```nginx\n([^`]+)```/
  .exec(guide)[1]
  .replace('127.0.0.1:8787', new URL(server.url).host)
  .replace('listen 443', `listen 127.0.0.1:${port}`)
  .replaceAll('/etc/letsencrypt/live/pager.example.org', folder);
const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${folder}/${use};`);
// Started by root, its workers would become a user who cannot open the folder.
const user = process.getuid() === 0 ? 'user root;' : '';
const configuration = `${user} daemon off; pid ${folder}/pid; events {} http { access_log off; ${scratch.join(' ')} ${site} }`;
await writeFile(join(folder, 'nginx.conf'), configuration);

const nginx = spawn(path, ['-p', folder, '-c', join(folder, 'nginx.conf'), '-e', 'stderr'], { env, stdio: 'inherit' });
const ended = once(nginx, 'exit');
afterAll(async () => {
  nginx.kill();
  await ended;
  await server.close();
  await rm(folder, { recursive: true });
});
await until(
  () =>
    fetch(`${proxy.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    ),
  'nginx',
);

async function pair() {
  const [sam, maya] = [await server.signUp('Sam'), await server.signUp('Maya')];
  sam.home = proxy;
  maya.home = proxy;
  await connect(sam, maya);
  return { sam, maya };
}

test('a nudge and its acknowledgement cross the proxy on secure sockets', async () => {
  const { sam, maya } = await pair();
  const [sams, mayas] = [await sam.openSocket(), await maya.openSocket()];
  expect(sams.ws.url).toMatch(/^wss:/);
  const input = sam.nudgeFor(maya, { urgent: true });
  await sams.call('send_nudge', input);
  await mayas.until(() => mayas.events.some((event) => event.nudge?.id === input.id));
  await mayas.call('send_receipts', { receipts: [{ nudgeId: input.id, state: 'acknowledged' }] });
  await sams.until(() => sams.events.length > 0);
  expect(sams.events).toMatchObject([{ nudgeId: input.id, state: 'acknowledged' }]);
});

test('the largest photo goes up and comes down whole', async () => {
  const { sam, maya } = await pair();
  const [mediaId, body] = [randomUUID(), randomBytes(limits.mediaBytes)];
  const upload = await sam.call('create_upload', { mediaId, recipientId: maya.userId, bytes: body.length });
  expect((await fetch(proxy.url + upload.url, { method: 'PUT', body })).status).toBe(204);
  await sam.call('send_nudge', { ...sam.nudgeFor(maya), kind: 'photo', mediaId });
  const download = await maya.call('create_download', { mediaId });
  expect(body.equals(await (await fetch(proxy.url + download.url)).bytes())).toBe(true);
});

// Only Linux answers on all of 127.0.0.0/8.
test.runIf(process.platform === 'linux')(
  "rate limits go by the client's address, on the proxy's word only",
  async () => {
    async function askForCode(url, localAddress, claimed) {
      const headers = { 'content-type': 'application/json', ...(claimed && { 'x-forwarded-for': claimed }) };
      const transport = url === proxy.url ? https : http;
      const request = transport.request(url + callPath('requestCode'), { method: 'POST', localAddress, headers });
      const [response] = await once(request.end(JSON.stringify({ email: `${randomUUID()}@example.org` })), 'response');
      return response.resume().statusCode;
    }
    const asked = await Promise.all(Array.from({ length: 60 }, () => askForCode(proxy.url, '127.0.0.2')));
    expect(new Set(asked)).toEqual(new Set([200]));

    expect(await askForCode(proxy.url, '127.0.0.2')).toBe(429);
    expect(await askForCode(proxy.url, '127.0.0.2', '127.0.0.4')).toBe(429);
    expect(await askForCode(server.url, '127.0.0.2', '127.0.0.4')).toBe(429);
    expect(await askForCode(proxy.url, '127.0.0.3', '127.0.0.2')).toBe(200);
    expect(server.logs.join('')).not.toContain('127.0.0.');
  },
);
