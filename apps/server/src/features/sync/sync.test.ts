import { randomUUID } from 'node:crypto';
import { limits } from '@nudge/protocol';
import { codeOf, connect, RawSocket, startTestServer } from '@nudge/testkit/server';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { readPage } from '../../infra/realtime/pages.ts';

const server = await startTestServer();
const other = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
afterAll(async () => {
  await other.close();
  await server.close();
});

async function pair() {
  const [sam, maya] = await Promise.all([server.signUp('Sam'), server.signUp('Maya')]);
  await connect(sam, maya);
  return { sam, maya };
}

/** The server cannot read an envelope, so many nudges can share one. */
function copiesOf(input, count) {
  return Array.from({ length: count }, () => ({ ...input, id: randomUUID() }));
}
const sendAll = (socket, inputs) => Promise.all(inputs.map((input) => socket.call('send_nudge', input)));
const nudgeIds = (events) => events.filter((event) => event.nudge).map((event) => event.nudge.id);
const seqsFrom = (cursor, count) => Array.from({ length: count }, (_, index) => cursor.seq + 1 + index);

describe('the log', () => {
  test('a socket catches up page by page while more arrives, and misses nothing', async () => {
    const { sam, maya } = await pair();
    const sender = await sam.openSocket();
    const [early, late] = [copiesOf(sam.nudgeFor(maya), limits.eventsPerPage + 50), copiesOf(sam.nudgeFor(maya), 100)];
    await sendAll(sender, early);
    const [socket] = await Promise.all([maya.openSocket(), sendAll(sender, late)]);
    await socket.until(() => socket.pages.at(-1).cursor.seq === maya.cursor.seq + early.length + late.length);

    expect(socket.pages[0].more).toBe(true);
    expect(nudgeIds(socket.events)).toEqual([...early, ...late].map(({ id }) => id));
    expect(socket.pages.map((page) => page.after)).toEqual(
      [maya.cursor, ...socket.pages.map((page) => page.cursor)].slice(0, -1).map(({ seq }) => seq),
    );
  });

  test('it has no gap when many write through two nodes at once', async () => {
    const maya = await server.signUp('Maya');
    const senders = await Promise.all([1, 2, 3, 4].map((n) => server.signUp(`Sender ${n}`)));
    for (const sender of senders) await connect(sender, maya);
    const socket = await maya.openSocket();
    await Promise.all(
      senders.flatMap((sender, index) => {
        const home = index % 2 ? other : server;
        return [
          RawSocket.join(home.url, sender.session.accessToken, null).then((own) =>
            sendAll(own, copiesOf(sender.nudgeFor(maya), 50)),
          ),
          ...['A', 'B', 'C'].map((displayName) => sender.call('update_profile', { displayName })),
        ];
      }),
    );
    const expected = seqsFrom(maya.cursor, 4 * 53);
    await socket.until(() => socket.pages.at(-1).cursor.seq === expected.at(-1));
    expect(socket.events.map((event) => event.seq)).toEqual(expected);
    expect((await maya.sync()).map((event) => event.seq)).toEqual(expected);
  });

  test('a crowd that reads at once shares statements, and each gets only its own answer', async () => {
    const pairs = await Promise.all([pair(), pair(), pair()]);
    const sent = await Promise.all(pairs.map(({ sam, maya }) => sam.nudge(maya)));
    // A log that names a stranger's nudge, which the reader beside it may see.
    await server.sql("select log_events(array[$1::uuid], '{nudge.received}', array[$2::uuid], now())", [
      pairs[0].maya.userId,
      sent[1],
    ]);
    const gone = await server.signUp('Gone');
    await gone.call('revoke_device', { deviceId: gone.deviceId });

    const statements = vi.spyOn(server.context.logDb, 'query');
    onTestFinished(() => statements.mockRestore());
    const crowd = Array(5).fill([gone, ...pairs.map(({ maya }) => maya)]);
    const read = (device) =>
      readPage(server.context, device, device.cursor ?? pairs[0].maya.cursor, { withPings: false }).then(
        (page) => nudgeIds(page.events),
        (refusal) => refusal.code,
      );
    const answers = await Promise.all(crowd.map((devices) => Promise.all(devices.map(read))));
    expect(answers).toEqual(Array(5).fill(['device_revoked', ...sent.map((id) => [id])]));
    expect(statements.mock.calls.length).toBeLessThan(crowd.flat().length);
  });

  test('nudges are not read once the connection has ended, and are again if it comes back', async () => {
    const { sam, maya } = await pair();
    const id = await sam.nudge(maya);
    await sam.call('remove_contact', { userId: maya.userId });
    expect((await maya.sync()).map((event) => event.type)).toEqual(['connection.changed']);
    expect(nudgeIds(await maya.snapshot())).toEqual([]);

    await maya.call('send_request', { pagerId: sam.pagerId });
    await sam.call('respond_request', { userId: maya.userId, accept: true });
    expect(nudgeIds(await maya.sync())).toEqual([id]);
  });
});

describe('snapshots', () => {
  test('a cursor that is missing, ahead, too old or of another epoch gets one', async () => {
    const { sam, maya } = await pair();
    await sam.nudge(maya);
    const { epoch, seq } = maya.cursor;
    await server.sql('update user_states set trimmed = $2 where user_id = $1', [maya.userId, seq]);
    for (const cursor of [
      null,
      { epoch, seq: seq + 2 },
      { epoch, seq: seq - 1 },
      { epoch: 'other', seq },
      { epoch, seq: 2 ** 53 - 1 },
    ]) {
      for (const page of [await maya.call('sync', { cursor }), (await maya.openSocket(cursor)).pages[0]]) {
        expect(page).toMatchObject({ after: null, cursor: { epoch, seq: seq + 1 } });
        expect(page.events.slice(0, 3).map((event) => event.type)).toEqual([
          'account.changed',
          'connection.changed',
          'nudge.received',
        ]);
      }
    }
    expect((await maya.call('sync', { cursor: maya.cursor })).after).toBe(seq);
  });

  test('an old open nudge is in it, however many were closed since', async () => {
    const { sam, maya } = await pair();
    const open = await sam.nudge(maya);
    server.clock.advance(1000);
    const closed = copiesOf(sam.nudgeFor(maya), 300);
    await sendAll(await sam.openSocket(), closed);
    await maya.call('send_receipts', { receipts: closed.map(({ id }) => ({ nudgeId: id, state: 'acknowledged' })) });
    for (const device of [sam, maya]) {
      const ids = nudgeIds(await device.snapshot());
      expect(ids[0]).toBe(open);
      expect(ids).toHaveLength(201);
    }
  });
});

describe('sockets', () => {
  test('a reader that stopped is dropped, and catches up afterwards', async () => {
    // A check between a commit and its delivery would have the socket catch up, which waits for a slow reader.
    const periodicCheck = vi.spyOn(server.context.hub, 'reconcile').mockResolvedValue();
    onTestFinished(() => periodicCheck.mockRestore());
    const { sam, maya } = await pair();
    const socket = await maya.openSocket();
    socket.ws.pause();
    const sender = await sam.openSocket();
    const input = sam.nudgeFor(maya);
    input.sealed.envelope = 'x'.repeat(limits.envelopeCharacters);
    let sent = 0;
    for (; server.context.hub.subscribersOf(maya.deviceId).length > 0; sent += 20) {
      expect(sent).toBeLessThan(1500);
      await sendAll(sender, copiesOf(input, 20));
    }
    socket.ws.terminate();
    expect(await maya.sync()).toHaveLength(sent);
  });

  test('the late close of an old socket leaves the new one subscribed', async () => {
    const { sam, maya } = await pair();
    const [old, fresh] = [await maya.openSocket(), await maya.openSocket()];
    await old.close();
    await expect.poll(() => server.context.hub.subscribersOf(maya.deviceId)).toHaveLength(1);
    await server.drain();
    expect(await server.context.hub.connectedUsers(server.context.db, [maya.userId])).toEqual(new Set([maya.userId]));
    const id = await sam.nudge(maya);
    await fresh.until(() => nudgeIds(fresh.events).includes(id));
  });

  test('calls sent straight after the join are answered in order', async () => {
    const { sam, maya } = await pair();
    const socket = await RawSocket.open(server.url);
    socket.send({ op: 'join', token: sam.session.accessToken, cursor: sam.cursor });
    const inputs = copiesOf(sam.nudgeFor(maya), 20);
    await sendAll(socket, inputs);
    expect(nudgeIds(await maya.sync())).toEqual(inputs.map(({ id }) => id));
  });
});

describe('two nodes', () => {
  test('events, large frames, presence and revocation cross between them', async () => {
    const { sam, maya } = await pair();
    const socket = await RawSocket.join(other.url, maya.session.accessToken, maya.cursor);
    const { hub, db } = server.context;
    expect(await hub.connectedUsers(db, [sam.userId, maya.userId])).toEqual(new Set([maya.userId]));

    const ping = {
      sosId: randomUUID(),
      update: { type: 'sos', envelope: 'x'.repeat(limits.envelopeCharacters), key: null },
    };
    const frame = { op: 'location', channel: `sos:${ping.sosId}`, ping };
    hub.sendToDevice(maya.deviceId, frame);
    expect(await socket.until(() => socket.frames.find(({ op }) => op === 'location'))).toEqual(frame);
    const id = await sam.nudge(maya);
    await socket.until(() => nudgeIds(socket.events).includes(id));

    await maya.call('revoke_device', { deviceId: maya.deviceId });
    await socket.closed;
    expect(socket.bye).toBe('device_revoked');
  });

  test('the same nudge sent to both at once is stored once, and the urgent limit holds across them', async () => {
    const { sam, maya } = await pair();
    const sockets = await Promise.all(
      [server, other].map(({ url }) => RawSocket.join(url, sam.session.accessToken, null)),
    );
    const inputs = copiesOf(sam.nudgeFor(maya, { urgent: true }), 12);
    const codes = await Promise.all(
      inputs.flatMap((input) => sockets.map((socket) => codeOf(socket.call('send_nudge', input)))),
    );
    expect(codes).toEqual([...Array(20).fill('ok'), ...Array(4).fill('rate_limited')]);
    expect(await maya.sync()).toHaveLength(10);
  });

  test('what was written while a node’s listener was cut off reaches its sockets', async () => {
    const { sam, maya } = await pair();
    const socket = await RawSocket.join(other.url, maya.session.accessToken, maya.cursor);
    await server.sql(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where application_name = (select node from presence where device_id = $1)`,
      [maya.deviceId],
    );
    const id = await sam.nudge(maya);
    await socket.until(() => nudgeIds(socket.events).includes(id));
    expect(socket.events).toHaveLength(1);
  });

  test('a change that no node announced is found by the periodic check', async () => {
    const { maya } = await pair();
    const socket = await maya.openSocket();
    await server.sql(`select log_events(array[$1::uuid], '{account.changed}', array[$1::uuid], $2)`, [
      maya.userId,
      new Date(server.clock.now()),
    ]);
    await server.context.hub.reconcile();
    await socket.until(() => socket.events.length === 1);

    await server.sql(`update log_epoch set epoch = 'restored'`);
    await server.context.hub.reconcile();
    await socket.until(() => socket.pages.find((page) => page.after === null && page.cursor.epoch === 'restored'));
  });
});
