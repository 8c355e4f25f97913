import { randomBytes, randomUUID } from 'node:crypto';
import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR, limits, MINUTE } from '@nudge/protocol';
import { codeOf, connect, startTestServer } from '@nudge/testkit/server';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createDispatch } from '../../infra/dispatch.ts';
import { createHttpApp } from '../../infra/http/app.ts';
import { sendPhoto, startSos } from '../../testing/full-account.ts';

const server = await startTestServer({ env: { NUDGE_MEDIA_QUOTA_MB: '4' } });
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

async function pair() {
  const [sam, maya] = await Promise.all([server.signUp('Sam'), server.signUp('Maya')]);
  await connect(sam, maya);
  return { sam, maya };
}

async function begin(from, to, bytes = 100) {
  const input = { mediaId: randomUUID(), recipientId: to.userId, bytes };
  return { input, mediaId: input.mediaId, body: randomBytes(bytes), ...(await from.call('create_upload', input)) };
}

const outcome = async (response) => (response.ok ? 'ok' : (await response.json()).error.code);
const put = (url, body) => fetch(server.url + url, { method: 'PUT', body, duplex: 'half' }).then(outcome);
const get = (url) => fetch(server.url + url).then(outcome);
const claim = (from, to, mediaId) => from.call('send_nudge', { ...from.nudgeFor(to), kind: 'photo', mediaId });
const files = async () => (await readdir(join(server.dataDir, 'media'), { recursive: true }).catch(() => [])).join();

/** Sends the first half, and the rest once the server is writing it and `meanwhile` has run. */
async function* slowly(body, meanwhile) {
  yield body.subarray(0, body.length / 2);
  await expect.poll(files).toContain('.part');
  await meanwhile();
  yield body.subarray(body.length / 2);
}

test('the largest blob reaches both ends of the thread, once a nudge claims it, and cannot be replaced', async () => {
  const { sam, maya } = await pair();
  const { input, mediaId, url, body } = await begin(sam, maya, limits.mediaBytes);
  expect([await put(url, body), await put(url, randomBytes(body.length))]).toEqual(['ok', 'ok']);
  expect(await sam.call('create_upload', input)).toEqual({ url: null });
  expect(await codeOf(maya.call('create_download', { mediaId }))).toBe('not_found');
  await claim(sam, maya, mediaId);
  for (const device of [sam, maya]) {
    const response = await fetch(server.url + (await device.call('create_download', { mediaId })).url);
    expect(body.equals(await response.bytes())).toBe(true);
  }
  expect(await files()).toContain(`${sam.userId}/${mediaId}`);
});

test('an id is for one upload of one size', async () => {
  const { sam, maya } = await pair();
  const { input } = await begin(sam, maya);
  expect(await codeOf(sam.call('create_upload', { ...input, bytes: 101 }))).toBe('conflict');
  expect(await codeOf(maya.call('create_upload', { ...input, recipientId: sam.userId }))).toBe('conflict');
});

test('a body of another size, or one that breaks off, stores nothing', async () => {
  const { sam, maya } = await pair();
  const { mediaId, url, body } = await begin(sam, maya);
  for (const wrong of [randomBytes(0), randomBytes(99), randomBytes(101)]) {
    expect([await put(url, wrong), await put(url, new Blob([wrong]).stream())]).toEqual([
      'invalid_input',
      'invalid_input',
    ]);
  }
  await expect(
    put(
      url,
      slowly(body, () => Promise.reject(new Error('No signal'))),
    ),
  ).rejects.toThrow();
  await expect.poll(files).not.toContain('.part');
  expect(await files()).not.toContain(mediaId);
  expect(await codeOf(claim(sam, maya, mediaId))).toBe('media_missing');
  expect(await put(url, body)).toBe('ok');
});

test('a new try ends an upload that has stalled', async () => {
  const { sam, maya } = await pair();
  const { url, body } = await begin(sam, maya);
  const signalLost = slowly(body, () => new Promise(() => {}));
  const stalled = put(url, signalLost).catch(() => 'cut off');
  await expect.poll(files).toContain('.part');
  expect([await put(url, body), await stalled]).toEqual(['ok', 'cut off']);
  await expect.poll(files).not.toContain('.part');
});

test('an upload is cut off after ten minutes, leaves nothing, and can be tried again', async () => {
  const { sam, maya } = await pair();
  const { mediaId, url, body } = await begin(sam, maya);
  const app = await createHttpApp(server.context, createDispatch(server.context));
  onTestFinished(() => app.close());
  expect(app.server.requestTimeout).toBe(10 * MINUTE);
  app.server.connectionsCheckingInterval = 10;
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  // Node times this by a clock that no test can move, so the limit comes forward instead.
  const stalled = slowly(body, () => {
    Object.assign(app.server, { headersTimeout: 0, requestTimeout: 1 });
    return new Promise(() => {});
  });
  expect((await fetch(origin + url, { method: 'PUT', body: stalled, duplex: 'half' })).status).toBe(408);
  await expect.poll(files).not.toContain('.part');
  expect(await codeOf(claim(sam, maya, mediaId))).toBe('media_missing');
  expect(await put(url, body)).toBe('ok');
});

test('a link is for one method, one blob and ten minutes', async () => {
  const { sam, maya } = await pair();
  const [{ mediaId }, upload] = [await sendPhoto(sam, maya), await begin(sam, maya)];
  const { url } = await sam.call('create_download', { mediaId });
  const altered = [url.replace(/expires=/, '$&1'), url.replace(sam.userId, maya.userId), url.split('?')[0]];
  for (const link of [...altered, upload.url.replace(upload.mediaId, mediaId)])
    expect(await get(link)).toBe('not_found');
  expect(await put(url, upload.body)).toBe('not_found');
  await server.advance(10 * MINUTE - 1);
  expect(await get(url)).toBe('ok');
  await server.advance(1);
  expect([await get(url), await put(upload.url, upload.body)]).toEqual(['link_expired', 'link_expired']);
});

test('a link stops working at once with a block or a sign-out', async () => {
  const { sam, maya } = await pair();
  const [{ mediaId }, upload] = [await sendPhoto(sam, maya), await begin(sam, maya)];
  const tablet = await server.addDevice(maya);
  const [onPhone, onTablet] = await Promise.all(
    [maya, tablet].map((device) => device.call('create_download', { mediaId })),
  );
  await maya.call('revoke_device', { deviceId: tablet.deviceId });
  expect([await get(onPhone.url), await get(onTablet.url)]).toEqual(['ok', 'device_revoked']);
  await maya.call('block_user', { userId: sam.userId });
  expect([await get(onPhone.url), await put(upload.url, upload.body)]).toEqual(['not_found', 'not_connected']);
});

test('the quota holds against uploads made together, and the sweep gives the room back', async () => {
  const { sam, maya } = await pair();
  const codes = await Promise.all([1, 2, 3].map(() => codeOf(begin(sam, maya, 2_000_000))));
  expect(codes.sort()).toEqual(['ok', 'ok', 'quota_exceeded']);
  expect(await codeOf(begin(maya, sam, 2_000_000))).toBe('ok');
  await server.advance(DAY);
  expect(await codeOf(begin(sam, maya, 3_000_000))).toBe('ok');
});

test('an upload goes after a day unless a nudge claims it, and then with the content of that nudge', async () => {
  const { sam, maya } = await pair();
  const [photo, unclaimed] = [await sendPhoto(sam, maya), await begin(sam, maya)];
  await put(unclaimed.url, unclaimed.body);
  await server.advance(DAY - 1);
  expect(await files()).toContain(unclaimed.mediaId);
  await server.advance(1);
  expect(await files()).not.toContain(unclaimed.mediaId);
  expect(await files()).toContain(photo.mediaId);
  await server.sql('update nudges set envelope = null, keys = null where id = $1', [photo.nudgeId]);
  await server.drain();
  expect(await files()).not.toContain(sam.userId);
  expect(await put((await sam.call('create_upload', unclaimed.input)).url, unclaimed.body)).toBe('ok');
});

test('a full disk fails only the upload, for now, and leaves no part of it', async () => {
  const { sam, maya } = await pair();
  const { mediaId, url, body } = await begin(sam, maya, 2_000_000);
  const handle = await open(import.meta.filename);
  const fileHandle = Object.getPrototypeOf(handle);
  await handle.close();
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  const write = vi.spyOn(fileHandle, 'appendFile').mockImplementationOnce(fileHandle.writeFile).mockRejectedValue(full);

  expect(await put(url, body)).toBe('unavailable');
  expect(write).toHaveBeenCalledTimes(2);
  expect(await files()).not.toMatch(new RegExp(`${mediaId}|\\.part`));
  expect(await codeOf(claim(sam, maya, mediaId))).toBe('media_missing');
  expect([await codeOf(sam.nudge(maya)), await codeOf(startSos(server, sam))]).toEqual(['ok', 'ok']);
  expect(server.logs.join()).toContain('ENOSPC');
  write.mockRestore();
  expect([await put(url, body), await codeOf(claim(sam, maya, mediaId))]).toEqual(['ok', 'ok']);
});

test("deletion takes both directions of a user's threads at once, and nobody else's media", async () => {
  const { sam, maya } = await pair();
  const ada = await server.signUp('Ada');
  await connect(ada, maya);
  const [sent, received, others] = [await sendPhoto(sam, maya), await sendPhoto(maya, sam), await sendPhoto(maya, ada)];
  await sam.call('delete_account', { confirm: 'DELETE' });
  await server.drain();
  const traces = (await files()) + JSON.stringify(await server.dump());
  for (const id of [sam.userId, sent.mediaId, received.mediaId]) expect(traces).not.toContain(id);
  expect(await files()).toContain(others.mediaId);
});

test('deletion outlasts a store that fails and a restart, and catches an upload that was under way', async () => {
  const { sam, maya } = await pair();
  const [photo, upload] = [await sendPhoto(maya, sam), await begin(sam, maya)];
  vi.spyOn(server.context.mediaStore, 'remove').mockRejectedValue(new Error('The store is away'));
  const deleteSam = () => sam.call('delete_account', { confirm: 'DELETE' }).then(server.drain);
  expect(await put(upload.url, slowly(upload.body, deleteSam))).toBe('not_found');
  await server.restart();
  expect(await files()).toContain(photo.mediaId);
  await server.advance(HOUR);
  const traces = (await files()) + JSON.stringify(await server.dump());
  for (const id of [sam.userId, photo.mediaId, upload.mediaId]) expect(traces).not.toContain(id);
});
