import { DAY, HOUR, MINUTE, SECOND } from '@nudge/protocol';
import { afterAll, describe, expect, test } from 'vitest';
import { startSos } from '../../testing/full-account.ts';
import { startScene } from './testing/scene.ts';

const scene = await startScene();
const { server, apns, sam } = scene;
afterAll(() => scene.close());

const refusal = (status, reason, rest = {}) => ({ status, body: { reason, ...rest } });
const pushesTo = ({ token }) => apns.pushes.filter((push) => push.token === token);
const acknowledge = (device, nudgeId) =>
  device.call('send_receipts', { receipts: [{ nudgeId, state: 'acknowledged' }] });

async function iPhone(options?) {
  const address = apns.newAddress(options);
  return { address, maya: await scene.contactAt(address) };
}

describe('ringing an iPhone', () => {
  test('a ring is six time-sensitive pushes 30 seconds apart, also after it was delivered', async () => {
    const { address, maya } = await iPhone();
    const sentAt = server.clock.now();
    const id = await sam.nudge(maya, { urgent: true });
    await maya.call('send_receipts', { receipts: [{ nudgeId: id, state: 'delivered' }] });
    expect(await scene.timeline(address)).toEqual([0, 30, 60, 90, 120, 150]);
    const pager = { subject: 'nudge', id, alert: 'urgent', round: 0, from: sam.userId, to: maya.userId, sentAt };
    expect(pushesTo(address).at(-1).message).toEqual({
      aps: {
        alert: { title: 'Urgent Nudge', body: 'Someone needs you now.' },
        'mutable-content': 1,
        'thread-id': id,
        category: 'ACKNOWLEDGE',
        'interruption-level': 'time-sensitive',
        sound: 'ring_urgent_long.wav',
      },
      body: { pager: { ...pager, deadline: sentAt + 3 * MINUTE } },
    });
    expect(new Set(pushesTo(address).map((push) => push.headers['apns-collapse-id'])).size).toBe(6);
  });

  test('acknowledging ends the pushes, and cancelling ends them with a passive, soundless one', async () => {
    const { address, maya } = await iPhone();
    const first = await sam.nudge(maya, { urgent: true });
    await server.drain();
    await server.advance(30 * SECOND);
    await acknowledge(maya, first);
    expect(await scene.timeline(address)).toHaveLength(2);

    const second = await sam.nudge(maya, { urgent: true });
    await server.drain();
    await sam.call('cancel_nudge', { nudgeId: second });
    expect(await scene.timeline(address)).toHaveLength(4);
    expect(pushesTo(address).at(-1).message.aps).toEqual({
      alert: { title: 'Urgent Nudge', body: 'The ringing has stopped.' },
      'mutable-content': 1,
      'thread-id': second,
      'interruption-level': 'passive',
    });
  });

  test('an SOS is critical where that is allowed, and rings past its receipt until it is silenced', async () => {
    const { address, maya } = await iPhone({ critical: true });
    const ada = await server.signUp('Ada');
    await maya.call('send_request', { pagerId: ada.pagerId });
    await ada.call('respond_request', { userId: maya.userId, accept: true });
    const sosId = await startSos(server, ada);
    await server.drain();
    await maya.call('confirm_sos', { sosId });
    await server.advance(30 * SECOND);
    await maya.call('confirm_sos', { sosId, silencedRound: 1 });
    await server.advance(MINUTE);
    const rings = pushesTo(address).filter(({ message }) => message.body.pager.id === sosId);
    const loud = { 'interruption-level': 'critical', sound: { critical: 1, name: 'ring_sos_long.wav', volume: 1 } };
    expect(rings.map(({ message }) => message.aps)).toMatchObject([loud, loud]);
    await ada.call('resolve_sos', { sosId, safe: 'safe' });
    await server.drain();
  });

  test('a step that Apple fails does not hold up the next', async () => {
    const { address, maya } = await iPhone();
    apns.answer(address.token, refusal(503, 'ServiceUnavailable'));
    await sam.nudge(maya, { urgent: true });
    expect(await scene.timeline(address)).toEqual([0, 30, 60, 90, 120, 150]);
  });

  test('an urgent nudge that only gets through after its ring knocks once, as missed', async () => {
    const { address, maya } = await iPhone({ critical: true });
    apns.answer(address.token, ...Array(6).fill(refusal(500, 'InternalServerError')));
    await sam.nudge(maya, { urgent: true });
    expect((await scene.timeline(address)).slice(5)).toEqual([150, 1050]);
    const [{ message }] = pushesTo(address);
    expect(message.aps).toMatchObject({ sound: 'knock_owl.wav', alert: { body: 'You missed an urgent nudge.' } });
    expect(message.aps).not.toHaveProperty('interruption-level');
  });
});

describe("Apple's answers", async () => {
  const { maya } = await iPhone();
  async function nudgeAnswered(...replies) {
    const address = apns.newAddress();
    await maya.call('update_device', { push: address });
    apns.answer(address.token, ...replies);
    server.terminal.length = 0;
    await sam.nudge(maya);
    const triedAt = await scene.timeline(address);
    return { triedAt, arrived: pushesTo(address).length, kept: await scene.hasAddress(maya), told: server.terminal };
  }
  const each = (status, reasons, advice) => reasons.split(' ').map((reason) => [status, reason, advice]);

  test.each([
    [400, 'BadDeviceToken', 'APNs environment'],
    ...each(400, 'DeviceTokenNotForTopic BadTopic TopicDisallowed', 'NUDGE_APPLE_BUNDLE_ID'),
    ...each(400, 'BadCollapseId BadExpirationDate BadMessageId BadPriority DuplicateHeaders', 'report it'),
    ...each(400, 'InvalidPushType MissingDeviceToken MissingTopic PayloadEmpty', 'report it'),
    ...each(403, 'BadCertificate BadCertificateEnvironment Forbidden InvalidProviderToken', 'NUDGE_APNS_KEY_FILE'),
    ...each(403, 'MissingProviderToken UnrelatedKeyIdInToken', 'NUDGE_APNS_KEY_FILE'),
    [403, 'BadEnvironmentKeyIdInToken', 'other environment'],
    [404, 'BadPath', 'report it'],
    [405, 'MethodNotAllowed', 'report it'],
    [413, 'PayloadTooLarge', 'report it'],
  ])('%i %s is not retried, keeps the token and reaches the host', async (status, reason, advice) => {
    const told = [expect.stringMatching(new RegExp(`${reason}.*${advice}`))];
    expect(await nudgeAnswered(refusal(status, reason))).toEqual({ triedAt: [0], arrived: 0, kept: true, told });
  });

  test('the host is told of a fault once a day, not at each push', async () => {
    const told = async () => (await nudgeAnswered(refusal(403, 'Forbidden'))).told.length;
    await server.advance(DAY);
    expect([await told(), await told()]).toEqual([1, 0]);
  });

  test.each([
    [400, 'IdleTimeout', 1],
    [403, 'ExpiredProviderToken', 0],
    [429, 'TooManyRequests', 1],
    [429, 'TooManyProviderTokenUpdates', 1],
    [500, 'InternalServerError', 900],
    [503, 'ServiceUnavailable', 900],
    [503, 'Shutdown', 900],
  ])('%i %s is retried after %i s', async (status, reason, wait) => {
    expect(await nudgeAnswered(refusal(status, reason))).toEqual({
      triedAt: [0, wait],
      arrived: 1,
      kept: true,
      told: [],
    });
    const [before, after] = apns.requests.slice(-2).map((request) => request.headers.authorization);
    if (wait < 900) expect(before !== after).toBe(reason === 'ExpiredProviderToken');
  });

  test('a new provider token is tried only once', async () => {
    const expired = refusal(403, 'ExpiredProviderToken');
    expect(await nudgeAnswered(expired, expired)).toMatchObject({
      triedAt: [0, 0],
      told: [expect.stringContaining('clock')],
    });
  });

  test.each([refusal(400, 'IdleTimeout'), refusal(403, 'UnrelatedKeyIdInToken'), 'cut'])(
    'after %j the next push has a new connection',
    async (reply) => {
      await nudgeAnswered();
      const before = apns.connectionsOpened;
      await nudgeAnswered(reply);
      expect(await nudgeAnswered()).toMatchObject({ triedAt: [0], arrived: 1 });
      expect(apns.connectionsOpened).toBe(before + 1);
    },
  );

  test.each(['Unregistered', 'ExpiredToken'])(
    '410 %s drops the token, unless it was registered since',
    async (reason) => {
      const since = (ms) => refusal(410, reason, { timestamp: server.clock.now() + ms });
      expect(await nudgeAnswered(since(-1))).toMatchObject({ arrived: 1, kept: true });
      expect(await nudgeAnswered(since(1))).toEqual({ triedAt: [0], arrived: 0, kept: false, told: [] });
    },
  );

  test('pushes go on after a GOAWAY, and after the provider token has aged', async () => {
    await apns.goAway();
    expect(await nudgeAnswered()).toMatchObject({ triedAt: [0], arrived: 1 });
    await server.advance(2 * HOUR);
    expect(await nudgeAnswered()).toMatchObject({ triedAt: [0], arrived: 1 });
  });

  test('a burst on a new connection loses nothing to the limit of one stream', async () => {
    await apns.goAway();
    const addresses = [];
    for (let count = 0; count < 4; count++) {
      addresses.push(apns.newAddress());
      await (await server.addDevice(maya)).call('update_device', { push: addresses.at(-1) });
    }
    await server.drain();
    await apns.goAway();
    const id = await sam.nudge(maya);
    await server.drain();
    expect(apns.pushes.filter(({ message }) => message.body.pager.id === id)).toHaveLength(5);
  });
});
