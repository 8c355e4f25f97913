import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { callPath, calls, limits } from '@nudge/protocol';
import { createTestDatabase } from '@nudge/testkit/postgres';
import { codeOf, connect, RawSocket, startTestServer } from '@nudge/testkit/server';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from './config.ts';
import { startPrivatePostgres } from './infra/private-postgres/index.ts';
import { CALLS_PER_FLOOD_WINDOW } from './infra/rate-limits.ts';
import { StartupError } from './infra/startup-error.ts';
import { startSos } from './testing/full-account.ts';

const folder = await mkdtemp(join(tmpdir(), 'nudge-server-'));
const webDir = join(folder, 'web');
await mkdir(join(webDir, '_expo/static'), { recursive: true });
await writeFile(join(folder, 'private.txt'), 'private');
await writeFile(join(webDir, 'index.html'), '<title>App</title>');
await writeFile(join(webDir, '_expo/static/app.js'), 'plain');
await writeFile(join(webDir, '_expo/static/app.js.gz'), gzipSync('packed'));

const tiles = { NUDGE_MAP_TILES_URL: 'https://tiles.example/{z}/{x}/{y}.png', NUDGE_MAP_ATTRIBUTION: 'Tiles' };
const server = await startTestServer({ webDir, env: { ...tiles, NUDGE_RATE_LIMIT_FACTOR: '1' } });
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

const get = (path, on = server) => fetch(on.url + path, { headers: { connection: 'close' } });

async function pair(on = server) {
  const [sam, maya] = await Promise.all([on.signUp('Sam'), on.signUp('Maya')]);
  await connect(sam, maya);
  return { sam, maya };
}

describe('starting', () => {
  test.each([
    [{ NUDGE_PORT: 'eighty' }, 'NUDGE_PORT must be a whole number from 0 to 65535.'],
    [{ SMTP_URL: 'mail.example:secret' }, 'SMTP_URL must be an address that starts with smtp:// or smtps://.'],
    [{ NUDGE_PUBLIC_URL: 'https://example.org/pager' }, 'without a path'],
    [{ NUDGE_TRUSTED_PROXIES: '10.0.0.0/8, proxy' }, 'NUDGE_TRUSTED_PROXIES must be'],
    [{ NUDGE_MAP_TILES_URL: tiles.NUDGE_MAP_TILES_URL }, 'needs NUDGE_MAP_ATTRIBUTION'],
  ])('the setting %o is refused with a sentence', (env, sentence) => {
    expect(() => readConfig(env)).toThrow(StartupError);
    expect(() => readConfig(env)).toThrow(sentence);
  });

  test('it listens on loopback unless told otherwise, and names a port that is taken', async () => {
    expect(readConfig({}).host).toBe('127.0.0.1');
    await expect(startTestServer({ env: { NUDGE_PORT: new URL(server.url).port } })).rejects.toThrow('port is in use');
  });

  test('nodes that start together share one schema and one secret; a newer database is refused', async () => {
    const database = await createTestDatabase();
    onTestFinished(() => database.drop());
    const nodes = await Promise.all([1, 2, 3].map(() => startTestServer({ databaseUrl: database.url })));
    const sam = await nodes[0].signUp('Sam');
    for (const node of nodes) {
      sam.home = node;
      expect(await codeOf(sam.sync())).toBe('ok');
    }
    await nodes[0].sql(`insert into migrations values ('999-later')`);
    await Promise.all(nodes.map((node) => node.close()));
    await expect(startTestServer({ databaseUrl: database.url })).rejects.toThrow('written by a newer release');
  });
});

describe('what it serves', () => {
  test('every call has a handler and is in the OpenAPI document', async () => {
    const handled = server.context.features.flatMap((feature) => Object.keys(feature.calls ?? {}));
    expect(handled.sort()).toEqual(Object.keys(calls).sort());
    const { paths } = await (await get('/v1/openapi.json')).json();
    expect(Object.keys(paths)).toEqual(Object.keys(calls).map(callPath));
    const { requestBody, responses } = paths['/v1/send_nudge'].post;
    expect(requestBody.content['application/json'].schema.required).toContain('recipientId');
    expect(responses[403].description).toContain('not_connected');
  });

  test('a client that offers HTTP/2 is answered like any other', async () => {
    const headers = { connection: 'Upgrade', upgrade: 'h2c' };
    const reply = await new Promise((resolve) =>
      request(`${server.url}/health`, { headers, agent: false }, resolve).end(),
    );
    expect(reply.resume().statusCode).toBe(200);
  });

  test('the web app: routes get the page, hashed files are packed and kept, and nothing else is found', async () => {
    for (const path of ['/', '/thread/1?from=a.b']) {
      const page = await get(path);
      expect([page.status, await page.text(), page.headers.get('cache-control')]).toEqual([
        200,
        '<title>App</title>',
        'no-cache',
      ]);
      expect(page.headers.get('content-security-policy')).toContain(
        `img-src 'self' blob: data: https://tiles.example;`,
      );
    }
    const script = await get('/_expo/static/app.js');
    expect([await script.text(), script.headers.get('cache-control')]).toEqual([
      'packed',
      expect.stringContaining('immutable'),
    ]);
    for (const path of ['/_expo/static/gone.js', '/v1/nothing', '/..%2fprivate.txt']) {
      const missing = await get(path);
      expect([missing.status, missing.headers.get('cache-control')], path).toEqual([404, 'no-store']);
    }
  });
});

describe('bad input', () => {
  test.each([
    ['broken JSON', '{"email":', 'application/json', 400, 'invalid_input'],
    ['another type', '{"email":"a@example.org"}', 'text/plain', 400, 'invalid_input'],
    ['no object', '[1]', 'application/json', 400, 'invalid_input'],
    ['no body', '', 'application/json', 400, 'invalid_input'],
    ['too much', JSON.stringify({ email: 'a'.repeat(limits.requestBytes) }), 'application/json', 413, 'too_large'],
  ])('%s over HTTP gets a named error', async (_, body, type, status, code) => {
    const reply = await fetch(`${server.url}/v1/requestCode`, {
      method: 'POST',
      headers: { 'content-type': type },
      body,
    });
    expect([reply.status, await reply.json()]).toMatchObject([
      status,
      { error: { code, message: expect.any(String) } },
    ]);
  });

  test('a bad call on the socket is refused with its sentence, and the socket goes on', async () => {
    const socket = await (await server.signUp('Sam')).openSocket();
    await expect(socket.call('update_profile', { displayName: 'x'.repeat(41) })).rejects.toMatchObject({
      body: { code: 'invalid_input', field: 'displayName', message: 'A name can have up to 40 characters.' },
    });
    expect(await codeOf(socket.call('constructor', {}))).toBe('not_found');
    expect(await codeOf(socket.call('requestCode', { email: 'a@example.org' }))).toBe('invalid_input');
    expect(await codeOf(socket.call('send_nudge', null))).toBe('invalid_input');
    expect(await codeOf(socket.call('list_devices', {}))).toBe('ok');
  });

  test.each([
    ['not JSON', '{', 'invalid_input'],
    ['of no known kind', '{"op":"dance"}', 'invalid_input'],
    ['a call before the join', '{"op":"call","ref":1,"name":"sync","input":{}}', 'unauthorized'],
    ['a join with a bad token', '{"op":"join","token":"x","cursor":null}', 'unauthorized'],
  ])('a frame that is %s ends the socket with a reason', async (_, text, code) => {
    const socket = await RawSocket.open(server.url);
    socket.ws.send(text);
    await socket.closed;
    expect(socket.bye).toBe(code);
  });

  test('a frame that is too large ends the socket', async () => {
    const socket = await (await server.signUp('Sam')).openSocket();
    socket.ws.send('x'.repeat(limits.requestBytes + 1));
    expect(await socket.closed).toBe(1009);
  });

  test('a device that calls too fast is told to wait, but its SOS and other people go through', async () => {
    const { sam, maya } = await pair();
    const sosId = await startSos(server, sam);
    const socket = await sam.openSocket();
    const isLimited = (frame) => frame.error?.code === 'rate_limited';
    for (let ref = 0; ref < 2 * CALLS_PER_FLOOD_WINDOW; ref++)
      socket.send({ op: 'call', ref: -ref, name: 'send_nudge', input: {} });
    expect(await codeOf(socket.call('alert_everyone', { sosId }))).toBe('ok');
    expect(socket.frames.find(isLimited).error.retryAfterMs).toBeGreaterThan(0);
    expect(await codeOf(maya.nudge(sam))).toBe('ok');
  });
});

describe('outages', () => {
  test('a shutdown answers the calls that it has taken', async () => {
    const { sam, maya } = await pair();
    const socket = await sam.openSocket();
    let sending;
    let stopping;
    const { db } = server.context;
    await db.atomically(async (tx) => {
      await tx.query('select from user_states where user_id = $1 for update', [maya.userId]);
      sending = [
        socket.call('send_nudge', sam.nudgeFor(maya)),
        sam.call('update_contact', { userId: maya.userId, isFavourite: true }),
      ].map(codeOf);
      await expect.poll(server.lockWaits).toBe(2);
      stopping = server.stop();
    });
    expect(await Promise.all(sending)).toEqual(['ok', 'ok']);
    await Promise.all([stopping, socket.closed]);
    expect(socket.bye).toBe('unavailable');
    await server.start();
    expect(await maya.sync()).toHaveLength(1);
  });

  test('while Postgres is down calls are unavailable and logs stay short; then it recovers by itself', async () => {
    const dataDir = await mkdtemp(join(tmpdir(), 'nudge-outage-'));
    const startPostgres = () => startPrivatePostgres({ dataDir, settings: { fsync: 'off' } });
    let postgres = await startPostgres();
    const own = await startTestServer({ databaseUrl: postgres.url });
    onTestFinished(async () => {
      await own.close();
      await postgres.stop();
      await rm(dataDir, { recursive: true });
    });
    const { sam, maya } = await pair(own);
    const socket = await maya.openSocket();
    const input = sam.nudgeFor(maya);
    expect((await get('/health', own)).status).toBe(200);

    await postgres.stop();
    const sends = Array.from({ length: 100 }, () => codeOf(sam.call('send_nudge', { ...input, id: randomUUID() })));
    expect(new Set(await Promise.all(sends))).toEqual(new Set(['unavailable']));
    expect((await get('/health', own)).status).toBe(503);
    expect(own.logs.length).toBeLessThan(40);

    postgres = await startPostgres();
    await expect.poll(async () => (await get('/health', own)).status).toBe(200);
    await sam.call('send_nudge', input);
    await socket.until(() => socket.events.some((event) => event.nudge?.id === input.id));
    const { hub, db } = own.context;
    await expect.poll(() => hub.connectedUsers(db, [maya.userId])).toEqual(new Set([maya.userId]));
  });
});
