import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, firstIdAt } from '@nudge/protocol';
import { codeOf, connect, startTestServer } from '@nudge/testkit/server';
import { expect, onTestFinished, test } from 'vitest';
import { sendPhoto, setCheckIn, startSos } from '../../testing/full-account.ts';
import { kept } from './sweeps.ts';

async function pair() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const [sam, maya] = [await server.signUp('Sam'), await server.signUp('Maya')];
  await connect(sam, maya);
  await server.drain();
  const count = async (from) => (await server.sql(`select count(*) from ${from}`))[0].count;
  return { server, sam, maya, count };
}

const datedId = (at) => `${firstIdAt(at).slice(0, 14)}7${randomUUID().slice(15)}`;
const acknowledge = (device, nudgeId) =>
  device.call('send_receipts', { receipts: [{ nudgeId, state: 'acknowledged' }] });

test('old events go, an old cursor gets a snapshot, and a newer one goes on without a gap', async () => {
  const { server, sam, maya, count } = await pair();
  const oldCursor = maya.cursor;
  const first = await sam.nudge(maya);
  await maya.sync();
  await server.advance(29 * DAY);
  const second = await sam.nudge(maya);
  expect((await maya.call('sync', { cursor: oldCursor })).after).toBe(oldCursor.seq);

  await server.advance(DAY);
  expect(await count('events')).toBe(1);
  const snapshot = await maya.call('sync', { cursor: oldCursor });
  expect(snapshot.after).toBeNull();
  expect(snapshot.events.flatMap((event) => event.nudge?.id ?? [])).toEqual([first, second]);
  expect(await maya.sync()).toMatchObject([{ nudge: { id: second } }]);
});

test('a log keeps only its newest events, however recent the others are', async () => {
  const { server, maya, count } = await pair();
  await server.sql('update user_states set head = head + $2 where user_id = $1', [maya.userId, kept.eventsPerUser]);
  await server.advance(DAY);
  expect(await count(`events where user_id = '${maya.userId}'`)).toBe(0);
  expect(await count('events')).toBeGreaterThan(0);
});

test('content and media go 30 days after the answer, or a year after sending, and the status stays', async () => {
  const { server, sam, maya, count } = await pair();
  const [answered, cancelled, ignored] = [
    await sendPhoto(sam, maya),
    await sendPhoto(sam, maya),
    await sendPhoto(sam, maya),
  ];
  await server.sql(`update nudges set kind = 'text' where id = $1`, [cancelled.nudgeId]);
  const blobs = () => readdir(join(server.dataDir, 'media', sam.userId)).catch(() => []);
  await server.advance(10 * DAY);
  await acknowledge(maya, answered.nudgeId);
  await sam.call('cancel_nudge', { nudgeId: cancelled.nudgeId });
  await server.advance(29 * DAY);
  expect(await blobs()).toHaveLength(3);

  await server.advance(DAY);
  expect(await blobs()).toEqual([ignored.mediaId]);
  expect(await server.sql('select id from nudges where envelope is not null or keys is not null')).toEqual([
    { id: ignored.nudgeId },
  ]);
  const repeat = await sam.call('send_nudge', { ...sam.nudgeFor(maya), id: answered.nudgeId });
  expect(repeat.status.ackAt).not.toBeNull();

  await server.advance(324 * DAY);
  expect(await blobs()).toHaveLength(1);
  await server.advance(DAY);
  expect(await blobs()).toEqual([]);
  expect([await count('nudges'), await count('nudges where envelope is not null')]).toEqual([3, 0]);
});

test('a row goes only once its id is refused, so an old nudge never arrives as new', async () => {
  const { server, sam, maya } = await pair();
  const now = server.clock.now();
  const [dated, ahead, undated] = [datedId(now), datedId(now + 100 * DAY), `0000${randomUUID().slice(4)}`].map(
    (id) => ({
      ...sam.nudgeFor(maya),
      id,
    }),
  );
  const statuses = [];
  for (const input of [dated, ahead, undated]) statuses.push((await sam.call('send_nudge', input)).status);
  await server.advance(kept.nudge - 1);
  expect((await sam.call('send_nudge', dated)).status).toEqual(statuses[0]);

  await server.advance(DAY);
  expect(await server.sql('select id from nudges order by id')).toEqual([{ id: undated.id }, { id: ahead.id }]);
  expect(await codeOf(sam.call('send_nudge', dated))).toBe('too_old');
  expect((await sam.call('send_nudge', ahead)).status).toEqual(statuses[1]);
  expect((await sam.call('send_nudge', undated)).status).toEqual(statuses[2]);
});

test('a request lapses on both sides, and looks the same to someone who was blocked', async () => {
  const { server, sam, maya } = await pair();
  const kim = await server.signUp('Kim');
  for (const other of [sam, maya]) await kim.call('send_request', { pagerId: other.pagerId });
  await maya.call('block_user', { userId: kim.userId });
  await server.advance(kept.request - DAY);
  expect(await kim.connectionWith(sam)).toMatchObject({ state: 'outgoing' });
  await server.advance(DAY);
  const sides = [kim.connectionWith(sam), kim.connectionWith(maya), sam.connectionWith(kim), maya.connectionWith(kim)];
  expect((await Promise.all(sides)).map(({ state }) => state)).toEqual(['removed', 'removed', 'removed', 'blocked']);
  expect(await sam.connectionWith(maya)).toMatchObject({ state: 'accepted' });
});

test('after some years only the accounts and their circle are left, and a retired device still hears that it is', async () => {
  const { server, sam, maya } = await pair();
  const retired = await server.addDevice(sam);
  await sam.call('revoke_device', { deviceId: retired.deviceId });
  await maya.call('update_device', { push: { service: 'local', token: 'maya' } });
  await sam.call('send_nudge', { ...sam.nudgeFor(maya), id: datedId(server.clock.now()) });
  await sam.call('create_upload', { mediaId: randomUUID(), recipientId: maya.userId, bytes: 10 });
  await sam.call('resolve_sos', { sosId: await startSos(server, sam), safe: 'safe' });
  await sam.call('answer_check_in', { ...(await setCheckIn(server, sam)), answer: { type: 'stop' } });
  await maya.call('report_user', { id: randomUUID(), userId: sam.userId, reason: 'spam', note: '' });
  await server.sql(`insert into presence values ($1, 'a node that died')`, [sam.deviceId]);

  await server.advance(800 * DAY);
  const left = Object.entries(await server.dump()).filter(
    ([table, rows]) => rows.length > 0 && !['log_epoch', 'migrations', 'retention_walk', 'secrets'].includes(table),
  );
  expect(Object.fromEntries(left.map(([table, rows]) => [table, rows.length]))).toEqual({
    users: 2,
    user_states: 2,
    pager_ids: 2,
    devices: 2,
    connections: 2,
    deleted_devices: 1,
  });
  expect(await codeOf(retired.call('sync', { cursor: null }))).toBe('device_revoked');
});

test('a large table is walked to its end, and a user who is busy is not waited for', async () => {
  const { server, sam, maya, count } = await pair();
  await server.sql(
    `select count(*) from log_events(array_fill($1::uuid, '{10000}'), array_fill('erased'::text, '{10000}'), '{}', $2)`,
    [sam.userId, new Date(server.clock.now())],
  );
  await server.context.db.atomically(async (tx) => {
    await tx.query('select from user_states where user_id = $1 for no key update', [maya.userId]);
    await server.advance(kept.events);
  });
  expect(await server.sql('select distinct user_id from events')).toEqual([{ user_id: maya.userId }]);
  await server.advance(DAY);
  expect(await count('events')).toBe(0);
});
