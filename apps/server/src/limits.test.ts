import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { DAY, limits } from '@nudge/protocol';
import { codeOf, connect, RawSocket, startTestServer } from '@nudge/testkit/server';
import { afterAll, expect, test } from 'vitest';
import { STORED_BYTES } from './features/nudges/allowance.ts';
import { FIRST_FRAME_BYTES, Strangers } from './infra/realtime/strangers.ts';
import { setCheckIn, startSos } from './testing/full-account.ts';

const server = await startTestServer({ env: { NUDGE_RATE_LIMIT_FACTOR: '1' } });
afterAll(() => server.close());

async function pair() {
  const [sam, maya] = [await server.signUp('Sam'), await server.signUp('Maya')];
  await connect(sam, maya);
  return { sam, maya };
}

/** Made-up others towards whom the user stands like this. */
const crowd = (user, state, size) =>
  server.sql(
    `with ids as (insert into pager_ids select gen_random_uuid() from generate_series(1, $3) returning *),
       others as (insert into users (id, pager_id, display_name, created_at)
         select reference, pager_id, 'Someone', $4 from ids returning id)
     insert into connections (owner_id, other_id, state, changed_at) select $1, id, $2, $4 from others`,
    [user.userId, state, size, new Date(server.clock.now())],
  );

test('a sender who has used up the month is refused, except for urgent nudges and repeats', async () => {
  const { sam, maya } = await pair();
  await server.context.rateLimits.take(STORED_BYTES, sam.userId, undefined, STORED_BYTES.most - 400_000);
  const accepted = [];
  let code;
  do {
    const input = sam.nudgeFor(maya);
    input.sealed.envelope = 'x'.repeat(limits.envelopeCharacters);
    code = await codeOf(sam.call('send_nudge', input));
    await server.drain();
    if (code === 'ok') accepted.push(input);
  } while (code === 'ok' && accepted.length < 50);
  expect([code, accepted.length]).toEqual(['quota_exceeded', 16]);

  await sam.call('send_nudge', accepted.at(-1));
  await sam.nudge(maya, { urgent: true });
  await maya.nudge(sam);
  await server.advance(30 * DAY);
  await sam.nudge(maya);
});

test('requests that wait are limited at both ends, and a full list can still ask', async () => {
  const [asker, popular, kim] = [await server.signUp('A'), await server.signUp('B'), await server.signUp('Kim')];
  await crowd(asker, 'outgoing', limits.requestsSent);
  await crowd(popular, 'incoming', limits.requestsReceived);
  await expect(asker.call('send_request', { pagerId: kim.pagerId })).rejects.toThrow('Cancel some first');
  await expect(kim.call('send_request', { pagerId: popular.pagerId })).rejects.toThrow('Ask them to add you');
  await connect(popular, kim);
  await connect(kim, asker);
});

test('an SOS is never refused, and only the newest that ended are kept', async () => {
  const { sam } = await pair();
  const socket = await sam.openSocket();
  for (let sent = 0; sent < limits.endedSosPerUser + 5; sent++) {
    await socket.call('resolve_sos', { sosId: randomUUID(), safe: 'safe' });
  }
  await startSos(server, sam);
  await startSos(server, sam);
  const [{ count }] = await server.sql('select count(*) from sos_events where sender_id = $1', [sam.userId]);
  expect(count).toBe(limits.endedSosPerUser + 1);
});

test('new check-in timers are limited, and the running one stays', async () => {
  const kim = await server.signUp('Kim');
  const { checkInId } = await setCheckIn(server, kim);
  await server.sql(`update rate_limits set count = 120 where name = 'check-ins'`);
  expect(await codeOf(setCheckIn(server, kim))).toBe('rate_limited');
  expect(await server.sql('select id from check_ins')).toEqual([{ id: checkInId }]);
});

test("a device's oldest socket makes way for its 33rd", async () => {
  const kim = await server.signUp('Kim');
  const sockets = [];
  while (sockets.length < 33) sockets.push(await kim.openSocket());
  await sockets[0].closed;
  expect(sockets[0].bye).toBe('rate_limited');
  await sockets[1].flush();
});

test('a socket that has not joined is dropped as soon as it sends more than a join', async () => {
  const socket = await RawSocket.open(server.url);
  let isClosed = false;
  void socket.closed.then(() => {
    isClosed = true;
  });
  socket.ws.send('x'.repeat(FIRST_FRAME_BYTES + 1), { fin: false });
  // Silence alone would end it too, but only after 10 s or more.
  await expect.poll(() => isClosed, { timeout: 9000 }).toBe(true);
});

test('among too many sockets that have not joined, the oldest makes way', () => {
  const strangers = new Strangers(2);
  const dropped = [];
  const open = (name) => {
    const socket = Object.assign(new EventEmitter(), { terminate: () => dropped.push(name) });
    strangers.watch(socket, new EventEmitter());
    return socket;
  };
  open('joined').emit('message');
  for (const name of ['first', 'second', 'third']) open(name);
  expect(dropped).toEqual(['first']);
});
