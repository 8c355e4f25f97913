import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND, timings, toTimestamp } from '@nudge/protocol';
import { codeOf, connect, startTestServer } from '@nudge/testkit/server';
import { afterAll, describe, expect, test } from 'vitest';
import { recordPushes } from '../../testing/push-recorder.ts';

const { pushGateway, pushes } = recordPushes();
const server = await startTestServer({ overrides: { pushGateway } });
afterAll(() => server.close());

async function pair() {
  const [sam, maya] = await Promise.all([server.signUp('Sam'), server.signUp('Maya')]);
  await connect(sam, maya);
  return { sam, maya };
}
const receipt = (device, nudgeId, state) => device.call('send_receipts', { receipts: [{ nudgeId, state }] });
const now = () => toTimestamp(server.clock.now());

describe('sending', () => {
  test('a live page holds exactly what the log gives, with only the reading device’s key', async () => {
    const { sam, maya } = await pair();
    const socket = await maya.openSocket();
    const input = sam.nudgeFor(maya, { urgent: true });
    const { status } = await sam.call('send_nudge', input);
    await socket.flush();

    expect(status).toEqual({
      rings: true,
      createdAt: now(),
      deliveredAt: null,
      seenAt: null,
      ackAt: null,
      cancelledAt: null,
    });
    const [live] = socket.events;
    expect(live.nudge.sealed).toEqual({ envelope: input.sealed.envelope, key: input.sealed.keys[maya.deviceId] });
    const [logged] = await maya.sync();
    for (const event of [live, logged]) event.nudge.sealedFor.sort();
    expect(live).toEqual(logged);
    expect(await sam.sync()).toEqual([]);
  });

  test('the sender’s other devices get it too', async () => {
    const { sam, maya } = await pair();
    const laptop = await server.addDevice(sam);
    const id = await sam.nudge(maya);
    expect(await laptop.sync()).toMatchObject([
      { type: 'nudge.sent', nudge: { id, sealed: { key: expect.any(String) } } },
    ]);
  });

  test('it is refused unless sealed for exactly the current devices', async () => {
    const { sam, maya } = await pair();
    const stale = sam.nudgeFor(maya);
    const tablet = await server.addDevice(maya);
    expect(await codeOf(sam.call('send_nudge', stale))).toBe('devices_changed');
    const forAll = sam.nudgeFor(maya, { readers: await sam.readers() });
    await maya.call('revoke_device', { deviceId: tablet.deviceId });
    expect(await codeOf(sam.call('send_nudge', forAll))).toBe('devices_changed');
    expect(await codeOf(sam.call('send_nudge', stale))).toBe('ok');
  });

  test('a repeated id is stored once and counts once; the eleventh urgent nudge waits for the first to leave the hour', async () => {
    const { sam, maya } = await pair();
    const first = sam.nudgeFor(maya, { urgent: true });
    const answers = await Promise.all(Array.from({ length: 12 }, () => sam.call('send_nudge', first)));
    for (const { status } of answers) expect(status).toEqual(answers[0].status);

    server.clock.advance(10 * MINUTE);
    const socket = await sam.openSocket();
    const burst = Array.from({ length: 12 }, () =>
      codeOf(socket.call('send_nudge', sam.nudgeFor(maya, { urgent: true }))),
    );
    expect(await Promise.all(burst)).toEqual([...Array(9).fill('ok'), ...Array(3).fill('rate_limited')]);
    await expect(sam.nudge(maya, { urgent: true })).rejects.toMatchObject({ body: { retryAfterMs: 50 * MINUTE } });
    const again = await sam.call('send_nudge', { ...first, sealed: { ...first.sealed, keys: {} } });
    expect(again.status).toEqual(answers[0].status);
    expect(again.sealedFor.sort()).toEqual([sam.deviceId, maya.deviceId].sort());
    expect(await maya.sync()).toHaveLength(10);

    expect(await codeOf(sam.nudge(maya))).toBe('ok');
    expect(await codeOf(maya.nudge(sam, { urgent: true }))).toBe('ok');
    server.clock.advance(HOUR - 10 * MINUTE);
    expect(await codeOf(sam.nudge(maya, { urgent: true }))).toBe('ok');
    expect(await codeOf(sam.nudge(maya, { urgent: true }))).toBe('rate_limited');
  });

  test('a contact who takes notes only gets an urgent nudge quietly', async () => {
    const { sam, maya } = await pair();
    await maya.call('update_contact', { userId: sam.userId, mayRing: false });
    expect(await sam.sync()).toMatchObject([{ connection: { letsMeRing: false } }]);
    await sam.nudge(maya, { urgent: true });
    expect((await maya.sync()).at(-1).nudge).toMatchObject({ urgent: true, status: { rings: false } });
  });

  test('bad items do not fail their batch, and a socket’s calls keep their order', async () => {
    const { sam, maya } = await pair();
    const stranger = await server.signUp('Noor');
    const theirs = await maya.nudge(sam);
    const socket = await sam.openSocket();
    const [a, b, c] = [sam.nudgeFor(maya), sam.nudgeFor(maya), sam.nudgeFor(maya)];
    const codes = await Promise.all(
      [
        socket.call('send_nudge', a),
        socket.call('send_nudge', sam.nudgeFor(stranger)),
        socket.call('send_nudge', { ...sam.nudgeFor(maya), id: theirs }),
        socket.call('cancel_nudge', { nudgeId: b.id }),
        socket.call('send_nudge', b),
        socket.call('cancel_nudge', { nudgeId: a.id }),
        socket.call('send_nudge', { ...sam.nudgeFor(maya), mediaId: randomUUID() }),
        socket.call('send_nudge', c),
      ].map(codeOf),
    );
    expect(codes).toEqual(['ok', 'not_connected', 'conflict', 'not_found', 'ok', 'ok', 'media_missing', 'ok']);
    expect((await maya.sync()).map((event) => event.nudgeId ?? event.nudge.id)).toEqual([a.id, b.id, a.id, c.id]);
  });

  test('an item that the database rejects fails alone', async () => {
    const { sam, maya } = await pair();
    const inputs = Array.from({ length: 8 }, () => sam.nudgeFor(maya));
    await server.sql(`alter table nudges add constraint poison check (id <> '${inputs[4].id}')`);
    const socket = await sam.openSocket();
    const codes = await Promise.all(inputs.map((input) => codeOf(socket.call('send_nudge', input))));
    expect(codes).toEqual(inputs.map((_, index) => (index === 4 ? 'unavailable' : 'ok')));
    expect(await maya.sync()).toHaveLength(7);
  });

  test('a nudge claims a finished upload of its sender for its recipient, once', async () => {
    const { sam, maya } = await pair();
    const upload = async (owner, recipient, uploadedAt) => {
      const id = randomUUID();
      await server.sql(
        'insert into media (id, owner_id, recipient_id, bytes, uploaded_at, created_at) values ($1, $2, $3, 1, $4, $5)',
        [id, owner.userId, recipient.userId, uploadedAt, now()],
      );
      return id;
    };
    const send = (mediaId) => codeOf(sam.call('send_nudge', { ...sam.nudgeFor(maya), kind: 'photo', mediaId }));
    expect(await send(await upload(sam, maya, null))).toBe('media_missing');
    expect(await send(await upload(maya, sam, now()))).toBe('media_missing');
    expect(await send(await upload(sam, await server.signUp('Noor'), now()))).toBe('media_missing');
    const mediaId = await upload(sam, maya, now());
    expect((await Promise.all([send(mediaId), send(mediaId)])).sort()).toEqual(['media_missing', 'ok']);
  });

  test('a send that waits for a removal’s lock reads consent after it', async () => {
    const { sam, maya } = await pair();
    let sending;
    await server.context.db.atomically(async (db) => {
      await db.query('select from user_states where user_id = $1 for update', [maya.userId]);
      await db.query(`update connections set state = 'removed' where $1 in (owner_id, other_id)`, [maya.userId]);
      sending = codeOf(sam.call('send_nudge', sam.nudgeFor(maya)));
      await expect.poll(server.lockWaits).toBe(1);
    });
    expect(await sending).toBe('not_connected');
  });
});

describe('receipts and cancelling', () => {
  test('each time is set once, a later step implies the earlier, and acknowledging works after expiry', async () => {
    const { sam, maya } = await pair();
    const socket = await sam.openSocket();
    const id = await sam.nudge(maya, { urgent: true });
    await maya.sync();
    const deliveredAt = now();
    await receipt(maya, id, 'delivered');
    server.clock.advance(timings.ring + SECOND);
    for (const state of ['acknowledged', 'seen', 'delivered']) {
      expect(await receipt(maya, id, state)).toEqual({ applied: [id] });
    }
    await socket.flush();
    expect(socket.events).toMatchObject([
      { type: 'nudge.status', nudgeId: id, state: 'delivered', at: deliveredAt },
      { state: 'acknowledged', at: now(), status: { deliveredAt, seenAt: now(), ackAt: now() } },
    ]);
    expect(await maya.sync()).toEqual([]);
  });

  test('only the recipient reports and only the sender cancels', async () => {
    const { sam, maya } = await pair();
    const id = await sam.nudge(maya);
    expect(await receipt(sam, id, 'acknowledged')).toEqual({ applied: [] });
    expect(await receipt(maya, randomUUID(), 'seen')).toEqual({ applied: [] });
    expect(await codeOf(maya.call('cancel_nudge', { nudgeId: id }))).toBe('not_found');
    expect(await sam.sync()).toEqual([]);
  });

  test('a receipt from a locked phone reaches that phone’s own log', async () => {
    const { sam, maya } = await pair();
    const nudgeId = await sam.nudge(maya);
    await maya.sync();
    await maya.callWithReceiptToken('send_receipts', { receipts: [{ nudgeId, state: 'acknowledged' }] });
    expect(await maya.sync()).toMatchObject([{ type: 'nudge.status', state: 'acknowledged' }]);
  });

  test('an acknowledged nudge cannot be cancelled', async () => {
    const { sam, maya } = await pair();
    const nudgeId = await sam.nudge(maya);
    await receipt(maya, nudgeId, 'acknowledged');
    expect((await sam.call('cancel_nudge', { nudgeId })).status).toMatchObject({ ackAt: now(), cancelledAt: null });
  });

  test('acknowledging, cancelling and removing stop the phones that are ringing', async () => {
    const { sam, maya } = await pair();
    const tablet = await server.addDevice(maya);
    for (const device of [maya, tablet]) {
      await device.call('update_device', { push: { service: 'fcm', token: device.deviceId } });
    }
    async function pushedBy(action) {
      pushes.length = 0;
      await action();
      await server.drain();
      return pushes.map((push) => `${push.alert} ${push.deviceId === maya.deviceId ? 'phone' : 'tablet'}`).sort();
    }
    let id;
    const send = (urgent) => pushedBy(async () => (id = await sam.nudge(maya, { urgent })));

    expect(await send(true)).toEqual(['urgent phone', 'urgent tablet']);
    const sentAt = server.clock.now();
    expect(pushes[0]).toMatchObject({ id, from: sam.userId, to: maya.userId, sentAt, deadline: sentAt + timings.ring });
    expect(await pushedBy(() => receipt(maya, id, 'acknowledged'))).toEqual(['stop tablet']);
    expect(await pushedBy(() => receipt(tablet, id, 'acknowledged'))).toEqual([]);

    await send(true);
    expect(await pushedBy(() => sam.call('cancel_nudge', { nudgeId: id }))).toEqual(['stop phone', 'stop tablet']);
    expect(await send(false)).toEqual(['normal phone', 'normal tablet']);
    expect(await pushedBy(() => receipt(maya, id, 'acknowledged'))).toEqual([]);
    await send(true);
    expect(await pushedBy(() => maya.call('remove_contact', { userId: sam.userId }))).toEqual([
      'stop phone',
      'stop tablet',
    ]);
  });
});
