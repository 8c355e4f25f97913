import { HOUR } from '@nudge/protocol';
import { fcmError } from '@nudge/testkit/services';
import { afterAll, expect, test } from 'vitest';
import { startScene } from './testing/scene.ts';

const scene = await startScene();
const { server, fcm, sam } = scene;
const maya = await scene.contactAt(fcm.newAddress());
afterAll(() => scene.close());

async function nudgeAnswered(replies, address = fcm.newAddress()) {
  await maya.call('update_device', { push: address });
  fcm.answer(address.token, ...replies);
  server.terminal.length = 0;
  await sam.nudge(maya);
  const triedAt = await scene.timeline(address);
  const arrived = fcm.pushes.filter(({ token }) => token === address.token).length;
  return { triedAt, arrived, kept: await scene.hasAddress(maya), told: server.terminal };
}
const plainError = (code, status, message = '') => ({ status: code, body: { error: { code, status, message } } });
const grants = () => fcm.requests.filter(({ path }) => path === '/token').length;

test('a ring is one data-only message of high priority, which outlives the ring and never collapses', async () => {
  const address = fcm.newAddress();
  await maya.call('update_device', { push: address });
  const sentAt = server.clock.now();
  const id = await sam.nudge(maya, { urgent: true });
  expect(await scene.timeline(address)).toEqual([0]);
  const android = { priority: 'HIGH', ttl: '86400s' };
  expect(fcm.pushes).toEqual([{ token: address.token, data: { pager: expect.any(String) }, android }]);
  const pager = { subject: 'nudge', id, alert: 'urgent', round: 0, from: sam.userId, to: maya.userId, sentAt };
  expect(JSON.parse(fcm.pushes[0].data.pager)).toEqual({ ...pager, deadline: sentAt + 180_000 });
});

test.each([
  ['UNREGISTERED', [fcmError(404, 'UNREGISTERED')], undefined],
  ['a malformed token', [], { service: 'fcm', token: 'never-issued' }],
  [
    'a token named only in words',
    [plainError(400, 'INVALID_ARGUMENT', 'Not a valid FCM registration token')],
    undefined,
  ],
])('%s drops the token', async (_name, replies, address) => {
  expect(await nudgeAnswered(replies, address)).toEqual({ triedAt: [0], arrived: 0, kept: false, told: [] });
});

const badAuth = fcmError(401, 'THIRD_PARTY_AUTH_ERROR');
test.each([
  ['INVALID_ARGUMENT', [fcmError(400, 'INVALID_ARGUMENT')], 'report it'],
  ['SENDER_ID_MISMATCH', [fcmError(403, 'SENDER_ID_MISMATCH')], 'another Firebase project'],
  ['PERMISSION_DENIED', [plainError(403, 'PERMISSION_DENIED')], 'NUDGE_FCM_KEY_FILE'],
  ['NOT_FOUND', [plainError(404, 'NOT_FOUND')], 'NUDGE_FCM_KEY_FILE'],
  ['THIRD_PARTY_AUTH_ERROR', [badAuth, badAuth], 'NUDGE_FCM_KEY_FILE'],
])('%s keeps the token and reaches the host', async (code, replies, advice) => {
  const told = [expect.stringMatching(new RegExp(`${code}.*${advice}`))];
  expect(await nudgeAnswered(replies)).toEqual({ triedAt: replies.map(() => 0), arrived: 0, kept: true, told });
});

test.each([
  ['429', fcmError(429, 'QUOTA_EXCEEDED'), 60],
  ['429 with Retry-After', fcmError(429, 'QUOTA_EXCEEDED', { 'retry-after': '7' }), 7],
  ['500', fcmError(500, 'INTERNAL'), 10],
  ['503', fcmError(503, 'UNAVAILABLE'), 10],
  ['503 with Retry-After', fcmError(503, 'UNAVAILABLE', { 'retry-after': '120' }), 120],
  ['a 502 in HTML', { status: 502, body: '<html>Bad gateway</html>' }, 10],
  ['a broken connection', 'cut', 1],
])('%s is retried in its time', async (_name, reply, wait) => {
  const { triedAt, ...rest } = await nudgeAnswered([reply]);
  expect({ at: triedAt.map(Math.floor), ...rest }).toEqual({ at: [0, wait], arrived: 1, kept: true, told: [] });
});

test('a push is retried three times, each after a longer wait, and no more', async () => {
  const { triedAt, arrived } = await nudgeAnswered(Array(5).fill(fcmError(503, 'UNAVAILABLE')));
  expect(triedAt.slice(1).map((time, index) => Math.floor(time - triedAt[index] + 1e-6))).toEqual([10, 20, 40]);
  expect(arrived).toBe(0);
});

test('one access token serves until it is old or Google calls it stale', async () => {
  await server.advance(HOUR);
  const before = grants();
  for (const _ of [1, 2]) expect(await nudgeAnswered([])).toMatchObject({ triedAt: [0], arrived: 1 });
  expect(grants()).toBe(before + 1);
  fcm.expireAccessTokens();
  expect(await nudgeAnswered([])).toMatchObject({ triedAt: [0, 0], arrived: 1, told: [] });
});

test('a key that Google refuses reaches the host, and an outage of its sign-in is retried', async () => {
  await server.advance(HOUR);
  fcm.answer('/token', { status: 400, body: { error: 'invalid_grant' } }, { status: 503 });
  const told = [expect.stringContaining('NUDGE_FCM_KEY_FILE')];
  expect(await nudgeAnswered([])).toEqual({ triedAt: [], arrived: 0, kept: true, told });
  expect(await nudgeAnswered([])).toEqual({ triedAt: [1], arrived: 1, kept: true, told: [] });
});
