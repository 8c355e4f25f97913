import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import pg from 'pg';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { startHost } from '../acceptance/command/host.ts';

const asHost = (host, args, env = {}, options = {}) =>
  host.launch([...args, '--data', join(host.folder, 'data')], { ...host.env, ...env }, options);
const run = (host, ...args) => asHost(host, args).ended;

async function findings(host, env) {
  const { code, stdout } = await asHost(host, ['doctor', '--json'], env).ended;
  return {
    code,
    ...Object.fromEntries(JSON.parse(stdout).map((each) => [each.name, `${each.state}: ${each.message}`])),
  };
}

/** What a camera reads from a dark terminal, where each character is two squares and blocks are light. */
async function scan(lines) {
  const rows = lines.flatMap((line) =>
    ['▀', '▄'].map((half) => [...line].map((c) => (c === '█' || c === half ? 255 : 0))),
  );
  const raw = { width: rows[0].length, height: rows.length, channels: 1 };
  const png = await sharp(Buffer.from(rows.flat()), { raw })
    .resize(raw.width * 8, null, { kernel: 'nearest' })
    .png()
    .toBuffer();
  const wasm = await readFile(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
  prepareZXingModule({ overrides: { wasmBinary: wasm } });
  return (await readBarcodes(png)).map(({ text }) => text);
}

test('start-up shows a QR code of an HTTPS address, and otherwise the step to get one', async () => {
  const host = await startHost();
  await host.server.until(() => host.server.stdout.includes('Ctrl-C'));
  expect(host.server.stdout).toContain(`caddy reverse-proxy --from pager.example.org --to ${new URL(host.url).host}`);

  const settings = join(host.folder, 'nudge.env');
  await writeFile(settings, '\uFEFF# Ours\r\nNUDGE_PUBLIC_URL="https://pager.example.org"\r\n');
  const server = asHost(host, ['serve', '--port', '0', '--settings', settings]);
  await server.until(() => server.stdout.includes('Ctrl-C'));
  expect(await scan(server.stdout.split('\n').filter((line) => /[█▀▄]/.test(line)))).toEqual([
    'https://pager.example.org',
  ]);
});

test('the host reads a report as plain text, and a suspension takes hold at once', async () => {
  const host = await startHost();
  const [ana, sam] = await host.circle('Ana', 'Sam');
  await ana.json('report', 'Sam', '--reason', 'spam', '--note', 'Again');
  // Written past the calls, as if their checks had let it through.
  const db = new pg.Client(host.env.DATABASE_URL);
  await db.connect();
  await db
    .query('update reports set note = $1', ['Stop\u001b]0;owned\u0007\u009b2J\nSecond line'])
    .finally(() => db.end());
  const { stdout } = await run(host, 'admin', 'reports');
  expect(stdout).toContain(
    `  about ${sam.pagerId}  Sam\n  by    ${ana.pagerId}  Ana\n  note  Stop�]0;owned��2J ↵ Second line\n`,
  );

  const watch = await sam.watch();
  const status = async () => JSON.parse((await run(host, 'admin', 'status', '--json')).stdout);
  expect(await status()).toMatchObject({ accounts: 2, connectedDevices: 1, reports: 1, suspended: 0 });
  expect(await run(host, 'admin', 'suspend', sam.pagerId.toLowerCase())).toMatchObject({ code: 0 });
  await watch.heard({ type: 'signed_out' });
  expect(await sam.run('send', 'Ana', 'Hello')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('suspended'),
  });
  expect((await run(host, 'admin', 'accounts', '--suspended')).stdout).toMatch(
    /^\w{8} {2}\S+ {2}suspended {2}\S+ {2}Sam\n$/,
  );

  expect(await run(host, 'admin', 'reinstate', 'Person2@example.org')).toMatchObject({ code: 0 });
  expect(await sam.run('send', 'Ana', 'Hello')).toMatchObject({ code: 0 });
  expect(await run(host, 'admin', 'suspend', 'nobody@example.org')).toMatchObject({
    code: 1,
    stderr: 'not_found: There is no account for nobody@example.org.\n',
  });
});

test('the doctor names each thing that is wrong, and shows no password', async () => {
  const host = await startHost();
  expect(await findings(host)).toMatchObject({
    code: 0,
    Database: expect.stringMatching(/^works/),
    Mail: expect.stringMatching(/^works/),
    'Media store': expect.stringMatching(/^works/),
    APNs: expect.stringMatching(/^off/),
    'Public address': expect.stringMatching(/^off/),
  });
  expect(await findings(host, { NUDGE_PORT: 'eighty' })).toMatchObject({
    code: 1,
    Settings: expect.stringContaining('NUDGE_PORT must be'),
  });
  expect((await findings(host, { NUDGE_PUBLIC_URL: host.url }))['Public address']).toMatch(/answers, but .* https/);

  // It hangs up on anything but HTTP, and knows nothing of Urgent Nudge.
  const stranger = createServer((_, reply) => reply.writeHead(502).end()).listen(0, '127.0.0.1');
  onTestFinished(() => void stranger.close());
  await once(stranger, 'listening');
  const there = `127.0.0.1:${stranger.address().port}`;
  const found = await findings(host, {
    DATABASE_URL: `postgres://nudge:hunter2@${there}/nudge`,
    SMTP_URL: `smtps://nudge:hunter2@${there}`,
    NUDGE_PUBLIC_URL: `http://${there}`,
    NUDGE_S3_URL: `http://${there}/bucket`,
    NUDGE_S3_ACCESS_KEY_ID: 'key',
    NUDGE_S3_SECRET_ACCESS_KEY: 'hunter2',
  });
  expect(found).toMatchObject({
    code: 1,
    Database: expect.stringMatching(/^broken.*Check DATABASE_URL/),
    Mail: expect.stringMatching(/^broken.*SMTP_URL/),
    'Media store': expect.stringMatching(/^broken.*502/),
    'Public address': expect.stringMatching(/^broken.*answers 502/),
  });
  expect(JSON.stringify(found)).not.toContain('hunter2');
});

test('with the private Postgres, backup and restore work under a running server, and restore asks first', async () => {
  const host = await startHost({ privatePostgres: true });
  const [ana, sam] = await host.circle('Ana', 'Sam');
  const file = join(host.folder, 'before.tar.gz');
  expect((await run(host, 'backup', file)).stdout).toContain('Saved 2 accounts and 0 media files');
  await host.circle('Newcomer');
  const watch = await sam.watch();

  expect(await run(host, 'restore', file)).toMatchObject({
    code: 2,
    stderr: expect.stringContaining("server's 3 accounts"),
  });
  const restoring = asHost(host, ['restore', file], {}, { terminal: true });
  await restoring.until(() => restoring.stdout.includes('Type REPLACE'));
  restoring.type('REPLACE\n');
  expect(await restoring.ended).toMatchObject({ code: 0, stdout: expect.stringContaining('Restored 2 accounts') });
  await ana.json('send', 'Sam', 'Still here');
  await watch.heard({ type: 'nudge.received', text: 'Still here' });

  const elsewhere = ['--data', join(host.folder, 'new machine'), '--json'];
  expect(await host.shell().json('restore', file, ...elsewhere)).toMatchObject({ accounts: 2, kept: null });
  expect(await host.shell().json('admin', 'status', ...elsewhere)).toMatchObject({ accounts: 2, devices: 2 });
});
