import { callPath, limits, toTimestamp } from '@nudge/protocol';
import { codeOf, connect, startTestServer } from '@nudge/testkit/server';
import { expect, onTestFinished, test } from 'vitest';
import { startSos } from '../testing/full-account.ts';
import { Load, ROOM } from './overload.ts';

const IDS_BY_COMMIT =
  'select array_agg(id)::text[] as ids from nudges group by xmin::text::bigint order by xmin::text::bigint';

test('one client cannot take the room of others, nor that of its own SOS', () => {
  const load = new Load();
  const fill = (priority) => {
    for (;;) load.enter(priority, 'flooder', limits.requestBytes);
  };
  expect(() => fill('ordinary')).toThrow('busy');
  load.enter('normal_nudge', 'someone', 1000);
  expect(() => fill('urgent')).toThrow('busy');
  load.enter('sos', 'flooder', limits.requestBytes);
  expect(() => fill('sos')).toThrow('busy');
  expect(load.bytes).toBeLessThan(ROOM.sos.client + 2 * limits.requestBytes);
});

test('with the database stuck, normal nudges are shed, and an urgent one, an acknowledgement and an SOS go first', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const [hub, sam, maya, ...flooders] = await Promise.all(Array.from('abcdefghi', (name) => server.signUp(name)));
  for (const flooder of flooders) await connect(flooder, hub);
  await connect(sam, maya);
  const earlier = await sam.nudge(maya);
  const sockets = await Promise.all(flooders.map((flooder) => flooder.openSocket()));
  const { db, load } = server.context;
  const large = (input) => ({ ...input, sealed: { ...input.sealed, envelope: 'x'.repeat(4000) } });
  const urgent = sam.nudgeFor(maya, { urgent: true });
  const shed = sam.nudgeFor(maya);
  const flood = [];
  let pressing;

  await db.atomically(async (tx) => {
    await tx.query('select from user_states where user_id = $1 for no key update', [hub.userId]);
    for (const [index, socket] of sockets.entries()) {
      const input = large(flooders[index].nudgeFor(hub));
      for (let sent = 0; sent < 200; sent++) {
        flood.push(codeOf(socket.call('send_nudge', { ...input, id: crypto.randomUUID() })));
      }
    }
    await Promise.all(sockets.map((socket) => socket.flush()));
    expect(load.bytes).toBeLessThan(ROOM.normal_nudge.node + 10_000);

    const refusal = await fetch(server.url + callPath('send_nudge'), {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${await sam.token()}` },
      body: JSON.stringify(shed),
    });
    expect([refusal.status, (await refusal.json()).error.code]).toEqual([503, 'overloaded']);
    expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
    await startSos(server, sam);

    const waiting = load.calls;
    pressing = Promise.all([
      sam.call('send_nudge', urgent),
      maya.call('send_receipts', { receipts: [{ nudgeId: earlier, state: 'acknowledged' }] }),
    ]);
    await expect.poll(() => load.calls).toBe(waiting + 2);
  });

  await pressing;
  const { ok, overloaded, ...others } = Object.groupBy(await Promise.all(flood), (code) => code);
  expect([ok.length > 600, overloaded.length > 0, others]).toEqual([true, true, {}]);
  const commits = await server.sql(IDS_BY_COMMIT);
  // The first commit is the batch that was stuck.
  expect(commits[1].ids).toEqual(expect.arrayContaining([urgent.id, earlier]));
  expect(commits.flatMap(({ ids }) => ids)).toHaveLength(ok.length + 2);
  expect((await sam.call('send_nudge', shed)).status.createdAt).toBe(toTimestamp(server.clock.now()));
  expect([load.calls, load.bytes]).toEqual([0, 0]);
});

test('a node that is behind stores a nudge before the ticks that were waiting', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const [sam, maya] = await Promise.all([server.signUp('Sam'), server.signUp('Maya')]);
  await connect(sam, maya);
  const earlier = await sam.nudge(maya);
  const [samSocket, mayaSocket] = [await sam.openSocket(), await maya.openSocket()];
  const tick = (nudgeId) => ({ nudgeId, state: 'delivered' });
  const manyTicks = () => Array.from({ length: 200 }, () => tick(crypto.randomUUID()));
  const input = sam.nudgeFor(maya);
  const calls = [];

  await server.context.db.atomically(async (tx) => {
    await tx.query('select from user_states where user_id = $1 for no key update', [maya.userId]);
    for (const receipts of [...Array.from({ length: 10 }, manyTicks), [tick(earlier)]])
      calls.push(mayaSocket.call('send_receipts', { receipts }));
    await mayaSocket.flush();
    calls.push(samSocket.call('send_nudge', input));
    await samSocket.flush();
  });

  await Promise.all(calls);
  const commits = await server.sql(IDS_BY_COMMIT);
  expect(commits).toEqual([{ ids: [input.id] }, { ids: [earlier] }]);
});
