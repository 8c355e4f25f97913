import { randomUUID } from 'node:crypto';
import { DAY, limits, MINUTE, NEW_CIRCLE_ENTRY, timings } from '@nudge/protocol';
import { codeOf, connect, startTestServer } from '@nudge/testkit/server';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const people = () => Promise.all([server.signUp('Sam'), server.signUp('Maya')]);
const ask = (asker, other) => asker.call('send_request', { pagerId: other.pagerId });
const act = (user, name, other, rest = {}) => user.call(name, { userId: other.userId, ...rest });
const states = async (a, b) => [(await a.connectionWith(b))?.state, (await b.connectionWith(a))?.state];

test('a request shows the asker only the ID until it is accepted', async () => {
  const [sam, maya] = await people();
  const { connection } = await sam.call('send_request', { pagerId: maya.pagerId.toLowerCase().replace(/..../, '$& ') });
  expect(Object.keys(connection).sort()).toEqual(['changedAt', 'pagerId', 'state', 'userId']);
  await ask(sam, maya);
  expect(await maya.sync()).toMatchObject([{ connection: { state: 'incoming', profile: { displayName: 'Sam' } } }]);
  expect(await codeOf(act(sam, 'respond_request', maya, { accept: true }))).toBe('not_found');

  await act(maya, 'respond_request', sam, { accept: true });
  await act(maya, 'respond_request', sam, { accept: true });
  expect(await sam.connectionWith(maya)).toMatchObject({
    state: 'accepted',
    entry: NEW_CIRCLE_ENTRY,
    letsMeRing: true,
  });
  expect(await codeOf(ask(sam, maya))).toBe('already_connected');
  expect(await codeOf(ask(sam, sam))).toBe('own_id');
  expect(await codeOf(ask(sam, { pagerId: '22222222' }))).toBe('id_not_found');
});

test('two crossing requests connect', async () => {
  const [sam, maya] = await people();
  await Promise.all([ask(sam, maya), ask(maya, sam)]);
  expect(await states(sam, maya)).toEqual(['accepted', 'accepted']);
});

test('a cancelled request cannot be accepted', async () => {
  const [sam, maya] = await people();
  await ask(sam, maya);
  await act(sam, 'cancel_request', maya);
  expect(await codeOf(act(maya, 'respond_request', sam, { accept: true }))).toBe('not_found');
  expect(await states(sam, maya)).toEqual(['removed', 'removed']);
});

test('the 7-day wait survives cancel, block and unblock by either side', async () => {
  const [sam, maya] = await people();
  await ask(sam, maya);
  await act(maya, 'respond_request', sam, { accept: false });
  expect(await states(sam, maya)).toEqual(['declined', 'removed']);
  server.clock.advance(DAY);
  for (const [user, other] of [
    [sam, maya],
    [maya, sam],
  ]) {
    for (const name of ['cancel_request', 'remove_contact', 'block_user', 'unblock_user']) await act(user, name, other);
    await expect(ask(sam, maya)).rejects.toMatchObject({ body: { code: 'declined_recently', retryAfterMs: 6 * DAY } });
  }
  server.clock.advance(timings.waitAfterDecline - DAY);
  await ask(sam, maya);
  expect(await states(sam, maya)).toEqual(['outgoing', 'incoming']);
});

test('being blocked cannot be told from being removed', async () => {
  async function experienceOf(ending) {
    const [sam, maya] = await people();
    await connect(sam, maya);
    const nudgeId = await sam.nudge(maya);
    const seen = [];
    const look = async (call) => seen.push(await call.catch((error) => error.body), await sam.sync(), sam.cursor.seq);
    await act(maya, ending, sam);
    await look(sam.snapshot().then((events) => events.slice(1)));
    await maya.call('update_profile', { displayName: 'Renamed' });
    await look(sam.call('send_nudge', sam.nudgeFor(maya)));
    await look(sam.call('cancel_nudge', { nudgeId }));
    await look(act(sam, 'update_contact', maya, { isEmergency: true }));
    for (const accept of [true, false]) await look(act(sam, 'respond_request', maya, { accept }));
    for (const name of ['remove_contact', 'block_user', 'unblock_user', 'cancel_request']) {
      await look(ask(sam, maya));
      await look(act(sam, name, maya));
    }
    return JSON.stringify(seen).replaceAll(maya.userId, 'id').replaceAll(maya.pagerId, 'pager');
  }
  const removed = await experienceOf('remove_contact');
  expect(removed).toContain('"outgoing"');
  expect(await experienceOf('block_user')).toBe(removed);
});

test('blocking someone already removed, or with a request open, tells them nothing', async () => {
  const [sam, maya] = await people();
  await connect(sam, maya);
  await act(maya, 'remove_contact', sam);
  for (const before of [async () => {}, () => ask(sam, maya)]) {
    await before();
    const page = await sam.call('sync', { cursor: null });
    server.clock.advance(MINUTE);
    await act(maya, 'block_user', sam);
    await act(maya, 'unblock_user', sam);
    expect(await sam.call('sync', { cursor: null })).toEqual({ ...page, now: expect.any(String) });
  }
});

test('a blocked person’s request reaches nobody, and one unblock does not lift the other’s block', async () => {
  const [sam, maya] = await people();
  await connect(sam, maya);
  await act(maya, 'block_user', sam);
  await sam.call('update_profile', { displayName: 'Renamed' });
  expect(await maya.sync()).toMatchObject([{ connection: { state: 'blocked', displayName: 'Sam' } }]);
  await act(sam, 'block_user', maya);
  expect(await codeOf(ask(sam, maya))).toBe('you_blocked');
  await act(sam, 'unblock_user', maya);
  await ask(sam, maya);
  expect(await maya.sync()).toEqual([]);

  await act(maya, 'unblock_user', sam);
  expect(await states(sam, maya)).toEqual(['outgoing', 'removed']);
  await ask(sam, maya);
  expect(await states(sam, maya)).toEqual(['outgoing', 'incoming']);
});

test('a contact never hears of favourite, emergency or SOS settings, and they do not outlive the connection', async () => {
  const [sam, maya] = await people();
  await connect(sam, maya);
  const before = maya.cursor;
  const entry = { isFavourite: true, isEmergency: true, inSos: false };
  await act(sam, 'update_contact', maya, entry);
  expect(await sam.sync()).toMatchObject([{ connection: { entry } }]);
  await maya.sync();
  expect(maya.cursor).toEqual(before);

  await act(maya, 'remove_contact', sam);
  await connect(sam, maya);
  expect((await sam.connectionWith(maya)).entry).toEqual(NEW_CIRCLE_ENTRY);
});

test('a full circle takes nobody more', async () => {
  const [sam, maya] = await people();
  await ask(maya, sam);
  await server.sql(
    `with pager as (insert into pager_ids select 'filler' || n from generate_series(1, $2) n returning pager_id),
       person as (
         insert into users (id, pager_id, display_name, created_at)
         select gen_random_uuid(), pager_id, 'Filler', $3 from pager returning id
       )
     insert into connections select $1, id, 'accepted', $3 from person`,
    [sam.userId, limits.contactsPerUser, new Date(server.clock.now())],
  );
  expect(await codeOf(act(sam, 'respond_request', maya, { accept: true }))).toBe('circle_full');
  expect(await codeOf(ask(sam, await server.signUp('Noor')))).toBe('circle_full');
});

test('a repeated report is stored once', async () => {
  const [sam, maya] = await people();
  await ask(sam, maya);
  const report = { id: randomUUID(), reason: 'spam', note: ' Keeps asking ' };
  for (const _ of [1, 2]) await act(maya, 'report_user', sam, report);
  expect(await server.sql('select reported_pager_id, note from reports')).toEqual([
    { reported_pager_id: sam.pagerId, note: 'Keeps asking' },
  ]);
});

test('looking up pager IDs is limited', async () => {
  const own = await startTestServer({ env: { NUDGE_RATE_LIMIT_FACTOR: '1' } });
  onTestFinished(() => own.close());
  const sam = await own.signUp('Sam');
  const codes = await Promise.all(Array.from({ length: 61 }, () => codeOf(ask(sam, { pagerId: '22222222' }))));
  expect(codes.filter((code) => code !== 'id_not_found')).toEqual(['rate_limited']);
});
