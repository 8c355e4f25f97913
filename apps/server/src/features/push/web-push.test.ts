import { DAY } from '@nudge/protocol';
import { codeOf } from '@nudge/testkit/server';
import { afterAll, expect, test } from 'vitest';
import { startScene } from './testing/scene.ts';

const scene = await startScene();
const { server, webPush, webPushKey, sam } = scene;
const maya = await scene.contactAt(webPush.newAddress(webPushKey));
afterAll(() => scene.close());

async function nudgeAnswered(replies, address = webPush.newAddress(webPushKey)) {
  await maya.call('update_device', { push: address });
  webPush.answer(address.token, ...replies);
  server.terminal.length = 0;
  await sam.nudge(maya);
  const triedAt = await scene.timeline(address);
  const arrived = webPush.pushes.filter(({ token }) => token === address.token).length;
  return { triedAt, arrived, kept: await scene.hasAddress(maya), told: server.terminal };
}

test('the browser decrypts the payload, with the same key after a restart and a day later', async () => {
  await server.restart();
  const id = await sam.nudge(maya, { urgent: true });
  await server.drain();
  expect(webPush.pushes).toMatchObject([{ headers: { urgency: 'high', ttl: '86400' } }]);
  expect(JSON.parse(webPush.pushes[0].plaintext)).toMatchObject({ id, alert: 'urgent', to: maya.userId });
  expect(webPush.requests[0].body.includes(id)).toBe(false);
  await server.advance(DAY);
  expect(await nudgeAnswered([])).toMatchObject({ triedAt: [0], arrived: 1 });
});

test.each([404, 410])('%i drops the subscription', async (status) => {
  expect(await nudgeAnswered([{ status }])).toEqual({ triedAt: [0], arrived: 0, kept: false, told: [] });
});

test("a subscription made for another server's key is dropped", async () => {
  expect(await nudgeAnswered([], webPush.newAddress('another'))).toMatchObject({ triedAt: [0], kept: false });
});

test.each([400, 403, 413])('%i is not retried and reaches the host', async (status) => {
  const told = [expect.stringContaining(`refused a push (${status})`)];
  expect(await nudgeAnswered([{ status }])).toEqual({ triedAt: [0], arrived: 0, kept: true, told });
});

test.each([429, 500, 503])('%i is retried three times', async (status) => {
  expect(await nudgeAnswered(Array(3).fill({ status }))).toEqual({
    triedAt: [0, 1, 6, 31],
    arrived: 1,
    kept: true,
    told: [],
  });
});

test('Retry-After is honoured as seconds and as a date, unless the push would be of no use by then', async () => {
  const slowDown = (wait) => [{ status: 429, headers: { 'retry-after': wait } }];
  expect((await nudgeAnswered(slowDown('45'))).triedAt).toEqual([0, 45]);
  const { triedAt } = await nudgeAnswered(slowDown(new Date(server.clock.now() + 90_000).toUTCString()));
  expect(triedAt.map(Math.ceil)).toEqual([0, 90]);
  expect((await nudgeAnswered(slowDown('90000'))).triedAt).toEqual([0]);
});

test('a redirect is not followed', async () => {
  const outcome = await nudgeAnswered([{ status: 307, headers: { location: `${webPush.url}/elsewhere` } }]);
  expect(outcome).toMatchObject({ triedAt: [0], arrived: 0 });
  expect(webPush.requests.map(({ path }) => path)).not.toContain('/elsewhere');
});

test('keys that nothing can be encrypted for are refused at registration', async () => {
  const address = webPush.newAddress(webPushKey);
  for (const broken of [{ p256dh: Buffer.alloc(65, 4).toString('base64url') }, { auth: 'AAAA' }]) {
    expect(await codeOf(maya.call('update_device', { push: { ...address, ...broken } }))).toBe('invalid_input');
  }
});

test('a service that the host has not added is refused at registration and at sending', async () => {
  const address = webPush.newAddress(webPushKey);
  await maya.call('update_device', { push: address });
  await server.restart({ NUDGE_WEB_PUSH_HOSTS: undefined });
  await sam.nudge(maya);
  expect(await scene.timeline(address)).toEqual([]);
  expect(await scene.hasAddress(maya)).toBe(false);
  await expect(maya.call('update_device', { push: address })).rejects.toThrow("Ask the server's host to add it");
});
