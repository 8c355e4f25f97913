import { randomBytes, randomUUID } from 'node:crypto';
import { checkMediaStore, openMediaStore, readConfig } from '@nudge/server';
import { mediaStoreContract, startSeaweedFs } from '@nudge/testkit/media-store';
import { connect, startTestServer } from '@nudge/testkit/server';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const bucket = await startSeaweedFs();
afterAll(() => bucket.close());

mediaStoreContract(await openMediaStore(readConfig(bucket.env)));

test('a photo sent through one node is fetched through another, and leaves the bucket with its account', async () => {
  const one = await startTestServer({ env: bucket.env });
  const two = await startTestServer({ env: bucket.env, databaseUrl: one.databaseUrl, clock: one.clock });
  onTestFinished(() => two.close().then(one.close));
  const [sam, maya] = [await one.signUp('Sam'), await two.signUp('Maya')];
  await connect(sam, maya);
  const [mediaId, body] = [randomUUID(), randomBytes(1_000_000)];
  const upload = await sam.call('create_upload', { mediaId, recipientId: maya.userId, bytes: body.length });
  expect((await fetch(two.url + upload.url, { method: 'PUT', body })).status).toBe(204);
  await sam.call('send_nudge', { ...sam.nudgeFor(maya), kind: 'photo', mediaId });

  const download = await maya.call('create_download', { mediaId });
  expect(body.equals(await (await fetch(one.url + download.url)).bytes())).toBe(true);
  const samsKeys = async () => (await bucket.keys()).filter((key) => key.includes(sam.userId));
  expect(await samsKeys()).toEqual([`media/${sam.userId}/${mediaId}`]);
  await sam.call('delete_account', { confirm: 'DELETE' });
  await one.drain();
  expect(await samsKeys()).toEqual([]);
});

test('a wrong secret is named', async () => {
  const finding = await checkMediaStore(readConfig({ ...bucket.env, NUDGE_S3_SECRET_ACCESS_KEY: 'wrong' }));
  expect(finding).toMatchObject({ state: 'broken', message: expect.stringContaining('SignatureDoesNotMatch') });
});
