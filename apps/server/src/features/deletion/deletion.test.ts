import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { DAY, MINUTE } from '@nudge/protocol';
import { codeOf, connect, startTestServer } from '@nudge/testkit/server';
import { afterAll, expect, test } from 'vitest';
import { sendPhoto, setAvatar, setCheckIn, startSos } from '../../testing/full-account.ts';

const server = await startTestServer();
afterAll(() => server.close());

test('deletion leaves nothing of the user but the retired pager ID', async () => {
  const [sam, maya, former, asker] = await Promise.all(
    ['Samwise', 'Maya', 'Former', 'Asker'].map((name) => server.signUp(name)),
  );
  const laptop = await server.addDevice(sam);
  const traces = [sam.userId, sam.email, 'Samwise', 'From Sam'];
  for (const { deviceId, identity } of [sam, laptop]) traces.push(deviceId, identity.keys.signingKey);
  for (const subject of [sam.userId, sam.email]) traces.push(server.context.hash(subject).toString('hex'));

  for (const other of [maya, former]) {
    await connect(sam, other);
    await other.call('update_device', { push: { service: 'local', token: other.deviceId } });
    const photos = [await sendPhoto(sam, other), await sendPhoto(other, sam)];
    await sam.call('send_receipts', { receipts: [{ nudgeId: photos[1].nudgeId, state: 'seen' }] });
    traces.push(...photos.flatMap(Object.values));
  }
  await sam.call('update_device', { push: { service: 'local', token: sam.deviceId } });
  await asker.call('send_request', { pagerId: sam.pagerId });
  traces.push(await setAvatar(sam), await startSos(server, sam), (await setCheckIn(server, sam)).checkInId);
  const mayasSos = await startSos(server, maya);
  await sam.call('respond_sos', { sosId: mayasSos, responding: true });
  await maya.call('resolve_sos', { sosId: mayasSos, safe: 'safe' });
  await former.call('block_user', { userId: sam.userId });
  await former.call('report_user', { id: randomUUID(), userId: sam.userId, reason: 'spam', note: 'About Sam' });
  await sam.call('report_user', { id: randomUUID(), userId: former.userId, reason: 'other', note: 'From Sam' });

  const found = async () => {
    const files = await readdir(server.dataDir, { recursive: true });
    const places = Object.entries({ ...(await server.dump()), files, logs: server.logs });
    return places.flatMap(([place, rows]) =>
      traces.filter((trace) => rows.join().includes(trace)).map((trace) => ({ place, trace })),
    );
  };
  expect(new Set((await found()).map(({ trace }) => trace))).toEqual(new Set(traces));

  const socket = await laptop.openSocket();
  await sam.call('delete_account', { confirm: 'DELETE' });
  await socket.closed;
  expect(socket.bye).toBe('device_revoked');
  expect(await codeOf(sam.sync())).toBe('device_revoked');
  expect(await codeOf(server.call('refresh_token', laptop.refreshProof()))).toBe('device_revoked');
  expect(await codeOf(maya.call('send_request', { pagerId: sam.pagerId }))).toBe('id_not_found');
  for (const other of [maya, former, asker]) {
    const news = await other.sync();
    expect(news.at(-1)).toMatchObject({ type: 'connection.deleted', pagerId: sam.pagerId });
    expect(traces.filter((trace) => JSON.stringify(news).includes(trace))).toEqual([]);
  }

  await server.advance(DAY);
  expect(await found()).toEqual([]);
  const holders = Object.entries(await server.dump()).filter(([, rows]) => rows.join().includes(sam.pagerId));
  expect(holders.map(([table]) => table)).toEqual(['pager_ids', 'reports']);
  expect(await server.sql('select reporter_id, note from reports')).toEqual([{ reporter_id: null, note: 'About Sam' }]);
  expect(
    await server.sql('select from user_states s where head <> (select count(*) from events where user_id = s.user_id)'),
  ).toEqual([]);
  expect((await server.signUp('Samwise', sam.email)).pagerId).not.toBe(sam.pagerId);
});

async function friendsWithHistory() {
  const [sam, maya, leo] = await Promise.all(['Sam', 'Maya', 'Leo'].map((name) => server.signUp(name)));
  await connect(sam, maya);
  await connect(maya, leo);
  const { nudgeId } = await sendPhoto(sam, maya);
  const left = () =>
    server.sql('select id from nudges where id = $1 union all select subject_id from events where subject_id = $1', [
      nudgeId,
    ]);
  return { sam, maya, leo, nudgeId, left };
}

test('contacts go on nudging while a long history is erased, and it is gone by the reply', async () => {
  const { sam, maya, leo, nudgeId, left } = await friendsWithHistory();
  const { deleting } = await server.context.db.atomically(async (db) => {
    await db.query('select from nudges where id = $1 for update', [nudgeId]);
    const deleting = sam.call('delete_account', { confirm: 'DELETE' });
    await expect.poll(() => server.sql('select from users where id = $1', [sam.userId])).toEqual([]);
    await sendPhoto(leo, maya);
    expect(JSON.stringify(await maya.sync())).not.toContain(nudgeId);
    return { deleting };
  });
  await deleting;
  expect(await left()).toEqual([]);
});

test('a deletion that is cut short after the account has gone is finished later', async () => {
  const { sam, left } = await friendsWithHistory();
  await server.sql(`alter table events add constraint refuse check (type <> 'erased') not valid`);
  await sam.call('delete_account', { confirm: 'DELETE' });
  expect(await codeOf(sam.sync())).toBe('device_revoked');
  expect(await left()).not.toEqual([]);

  await server.sql('alter table events drop constraint refuse');
  await server.advance(MINUTE);
  expect(await left()).toEqual([]);
  expect(await server.sql('select from erasures')).toEqual([]);
});
