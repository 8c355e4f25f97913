import { MINUTE, SECOND } from '@nudge/protocol';
import { startWorld } from '@nudge/testkit';
import { expect, test } from 'vitest';
import { pair, texts } from './scenes.ts';

test('a send whose replies are lost again and again is one nudge, one ring and one unit of the limit', async () => {
  const { world, ana, ben } = await pair();
  ana.network.refuseSockets();
  ana.network.dropReplies('sync');
  const lost = ana.network.dropReplies('send_nudge', 11);
  const id = await ana.send(ben, 'Call me', { urgent: true });
  for (let tries = 1; tries < 12; tries++) {
    if (tries === 5) await ana.restart();
    else ana.engine.wake();
    await world.settle();
  }
  expect(lost.hits).toBe(11);
  ana.network.heal();
  await world.advance(20 * SECOND);

  expect(await ana.nudge(id)).toMatchObject({ state: 'delivered', failure: null });
  expect(await texts(ben, ana)).toEqual(['Call me']);
  expect(ben.alerts.rings).toHaveLength(1);
  for (let count = 2; count <= 10; count++) await ana.send(ben, `Urgent ${count}`, { urgent: true });
  expect((await ana.thread(ben)).filter(({ state }) => state === 'failed')).toEqual([]);
});

test('a start whose replies are lost is one SOS', async () => {
  const { world, ana, ben } = await pair();
  ana.network.refuseSockets();
  const lost = ana.network.dropReplies('start_sos', 11);
  await ana.engine.sos.start('Help');
  await world.advance(50 * SECOND);
  await ana.restart();
  await world.advance(80 * SECOND);

  expect(lost.hits).toBe(11);
  expect(ana.state).toMatchObject({ ownSos: { phase: 'active' }, outboxCount: 0 });
  expect(ben.state.incomingSos).toHaveLength(1);
  expect(ben.alerts.rings).toHaveLength(1);
});

test.each(['sync', 'join', 'page'])('nothing is lost between catching up and going live (%s held)', async (held) => {
  const { world, ana, ben } = await pair();
  ben.network.goOffline();
  await ana.send(ben, 'one');
  await ana.send(ben, 'two');
  if (held === 'sync') ben.network.refuseSockets();
  const hold = held === 'join' ? ben.network.holdRequests(held) : ben.network.holdReplies(held);
  ben.network.goOnline();
  await world.advance(held === 'sync' ? 21 * SECOND : 2 * SECOND);
  await ana.send(ben, 'three');
  expect(hold.hits).toBeGreaterThan(0);
  hold.release();
  ben.network.heal();
  await ben.restart();

  expect(await texts(ben, ana)).toEqual(['one', 'two', 'three']);
});

test('an alert that was handled offline never comes back', async () => {
  const { world, ana, ben } = await pair({ push: true });
  const first = await ana.send(ben, 'First', { urgent: true });
  await ben.engine.sync();
  ben.network.goOffline();
  await ben.engine.nudges.acknowledge(first);
  expect(ben.alerts.queue).toEqual([]);
  await ben.restart();
  ben.network.goOnline();
  await world.settle();
  await ben.engine.ringing.handlePush(world.pushService.sent.find(({ payload }) => payload.id === first).payload);
  await ana.send(ben, 'Second');

  expect(ben.alerts.rings.map(({ id }) => id)).toEqual([first]);
  expect((await ana.nudge(first)).state).toBe('acknowledged');
  expect(ben.contact(ana).missedCount).toBe(1);
});

test('a socket that hears nothing is noticed, and nothing is called delivered meanwhile', async () => {
  const { world, ana, ben } = await pair();
  ben.network.blackHoleSocket();
  const id = await ana.send(ben, 'Are you there?', { urgent: true });
  await world.advance(11 * SECOND);
  expect(await ana.nudge(id)).toMatchObject({ state: 'sent', unconfirmed: true });

  await world.advance(34 * SECOND);
  expect(ben.alerts.queue).toMatchObject([{ id }]);
  expect(await ana.nudge(id)).toMatchObject({ state: 'delivered', unconfirmed: false });
  expect(ben.state.link).toBe('live');
  await ana.send(ben, 'Again');
  expect(await texts(ben, ana)).toEqual(['Are you there?', 'Again']);
});

test('a push rings a device whose socket hears nothing', async () => {
  const { world, ana, ben } = await pair({ push: true });
  ben.network.blackHoleSocket();
  const id = await ana.send(ben, 'Wake up', { urgent: true });
  expect(ben.alerts.queue).toMatchObject([{ id, text: 'Wake up' }]);
  await world.advance(2 * SECOND);
  expect((await ana.nudge(id)).state).toBe('delivered');
});

test("a sender's dead socket delays a page by two seconds and no more", async () => {
  const { world, ana, ben } = await pair();
  ana.network.blackHoleSocket();
  await ana.send(ben, 'Now', { urgent: true });
  await world.advance(2 * SECOND);
  expect(ben.alerts.queue).toHaveLength(1);
});

test('without a socket, a device polls every 20 seconds', async () => {
  const { world, ana, ben } = await pair();
  ben.network.refuseSockets();
  await world.advance(SECOND);
  expect(ben.state.link).toBe('polling');
  await ana.send(ben, 'By poll');
  await world.advance(18 * SECOND);
  expect(await texts(ben, ana)).toEqual([]);
  await world.advance(SECOND);
  expect(await texts(ben, ana)).toEqual(['By poll']);
});

test('the outbox retries after 5, 15 and 60 seconds and then every 5 minutes', async () => {
  const { world, ana, ben } = await pair();
  ana.network.refuseSockets();
  ana.network.dropRequests('*');
  await world.settle();
  const tries = () => ana.network.requests.filter((name) => name === 'send_nudge').length;
  await ana.send(ben, 'Later');
  for (const [index, wait] of [5 * SECOND, 15 * SECOND, MINUTE, 5 * MINUTE, 5 * MINUTE].entries()) {
    await world.advance(wait - 1);
    expect(tries()).toBe(index + 1);
    await world.advance(1);
    expect(tries()).toBe(index + 2);
  }
});

test('back online, the SOS goes first, then urgent nudges, then the rest in the order written', async () => {
  const { world, ana, ben } = await pair();
  ana.network.goOffline();
  await ana.send(ben, 'normal one');
  await ana.send(ben, 'normal two');
  await ana.send(ben, 'urgent', { urgent: true });
  await ana.engine.sos.start('Help');
  await world.settle();
  ana.network.goOnline();
  await world.settle();

  const heard = ben.happenings.filter(({ type }) => type === 'sos.alert' || type === 'nudge.received');
  expect(heard.map((told) => told.nudge?.content.text ?? told.sos.message)).toEqual([
    'Help',
    'urgent',
    'normal one',
    'normal two',
  ]);
});

test('a stuck upload holds up no text, and the photo follows', async () => {
  const { world, ana, ben } = await pair();
  const stuck = ana.network.holdRequests('upload');
  const bytes = Uint8Array.from({ length: 50_000 }, (_, index) => index % 251);
  const photo = await ana.engine.nudges.send(ben.userId, { kind: 'photo', bytes, width: 4, height: 3, text: 'photo' });
  await ana.send(ben, 'text');
  expect(await texts(ben, ana)).toEqual(['text']);
  expect(ana.state.uploads).toHaveProperty(photo);

  stuck.release();
  await world.settle();
  ben.network.goOffline();
  expect(await texts(ben, ana)).toEqual(['text', 'photo']);
  expect(await ben.engine.nudges.media(photo)).toEqual(bytes);
});

test('a nudge that is cancelled while its reply is lost stops ringing', async () => {
  const { world, ana, ben } = await pair();
  ana.network.holdReplies('*');
  const id = await ana.send(ben, 'Oops', { urgent: true });
  expect(ben.alerts.queue).toHaveLength(1);
  await ana.engine.nudges.cancel(id);
  ana.network.heal();
  await world.advance(3 * SECOND);
  expect(ben.alerts.queue).toEqual([]);
  expect((await ana.nudge(id)).state).toBe('cancelled');
});

test('the eleventh urgent nudge fails in the thread with its wait, and can go as a normal one', async () => {
  const { world, ana, ben } = await pair();
  for (let count = 1; count <= 10; count++) await ana.send(ben, `Urgent ${count}`, { urgent: true });
  const id = await ana.send(ben, 'One more', { urgent: true });
  expect(await ana.nudge(id)).toMatchObject({
    state: 'failed',
    failure: { code: 'rate_limited', retryAt: world.clock.now() + 60 * MINUTE },
  });
  expect(ana.alerts.notices.at(-1)).toMatchObject({ type: 'nudge.failed', nudge: { id } });

  await ana.engine.nudges.resend(id, { urgent: false });
  await world.settle();
  expect((await ana.thread(ben)).slice(10)).toMatchObject([
    { state: 'delivered', urgent: false, content: { text: 'One more' } },
  ]);
});

test('a device that cannot alert reports nothing as delivered until it can', async () => {
  const world = await startWorld();
  const [ana, ben] = [await world.person('Ana'), await world.person('Ben')];
  await world.connect(ana, ben);
  ben.alerts.enabled = false;
  const id = await ana.send(ben, 'one');
  await ana.send(ben, 'two');
  expect((await ana.nudge(id)).state).toBe('sent');

  ben.alerts.enabled = true;
  ben.engine.wake();
  await world.settle();
  expect((await ana.nudge(id)).state).toBe('delivered');
  expect(ben.alerts.notices.filter(({ type }) => type === 'nudge')).toMatchObject([
    { count: 2, nudge: { content: { text: 'two' } } },
  ]);
});

test('a page from a phone whose date was reset by years while it was offline still arrives', async () => {
  const { world, ana, ben } = await pair();
  ana.network.goOffline();
  ana.clockSkewMs = -20 * 365 * 24 * 60 * MINUTE;
  await ana.restart();
  await ana.send(ben, 'Call me', { urgent: true });
  ana.network.goOnline();
  await world.advance(MINUTE);
  expect(await texts(ben, ana)).toEqual(['Call me']);
});
