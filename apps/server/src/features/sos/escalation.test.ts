import { MINUTE, SECOND, toTimestamp } from '@nudge/protocol';
import { startTestServer } from '@nudge/testkit/server';
import { expect, test } from 'vitest';
import {
  addContact,
  circleOf,
  received,
  resolveSos,
  rounds,
  sent,
  startScene,
  startSos,
  updateFor,
  visibleTo,
} from './testing/scene.ts';

const { server } = await startScene();

test('emergency contacts are rung at once, the circle at 60 s, and both every 3 minutes until a response', async () => {
  const { ada, cam, dee } = await circleOf(server);
  const sosId = await startSos(ada);
  expect(await rounds(cam, dee)).toEqual([1, null]);
  await server.advance(MINUTE - 1);
  expect(await rounds(cam, dee)).toEqual([1, null]);
  await server.advance(1);
  expect(await rounds(cam, dee)).toEqual([1, 1]);
  await server.advance(2 * MINUTE);
  expect(await rounds(cam, dee)).toEqual([2, 2]);

  await dee.call('respond_sos', { sosId, responding: true });
  await server.advance(10 * MINUTE);
  expect(await rounds(cam, dee)).toEqual([2, 2]);
  expect(await received(cam)).toMatchObject({ state: 'active', responders: [{ displayName: 'Dee' }] });
  expect((await sent(ada)).nextAlertAt).toBeNull();
});

test('a response spares the circle until the sender alerts everyone', async () => {
  const { ada, cam, dee } = await circleOf(server);
  const sosId = await startSos(ada);
  await cam.call('respond_sos', { sosId, responding: true });
  await server.advance(5 * MINUTE);
  expect(await rounds(cam, dee)).toEqual([1, null]);
  await ada.call('alert_everyone', { sosId });
  await ada.call('alert_everyone', { sosId });
  expect(await rounds(cam, dee)).toEqual([1, 1]);
});

test('acknowledging a ring is not a response', async () => {
  const { ada, cam, dee } = await circleOf(server);
  const sosId = await startSos(ada);
  await cam.callWithReceiptToken('confirm_sos', { sosId, silencedRound: 99 });
  await server.advance(3 * MINUTE);
  expect(await rounds(cam, dee)).toEqual([2, 1]);
  expect(await received(cam)).toMatchObject({ silencedRound: 1, responding: false });
});

test.each([
  ['withdraws', ({ cam, sosId }) => cam.call('respond_sos', { sosId, responding: false })],
  ['blocks the sender', ({ cam, ada }) => cam.call('block_user', { userId: ada.userId })],
  ['deletes their account', ({ cam }) => cam.call('delete_account', { confirm: 'DELETE' })],
])('the escalation restarts when the only responder %s', async (_how, leave) => {
  const { ada, cam, dee } = await circleOf(server);
  const eve = await addContact(server, ada, 'Eve', true);
  const sosId = await startSos(ada);
  await cam.call('respond_sos', { sosId, responding: true });
  await server.advance(4 * MINUTE);
  await leave({ ada, cam, sosId });
  await server.drain();
  expect(await rounds(eve, dee)).toEqual([2, 1]);
  expect((await received(eve)).responders).toEqual([]);
  await server.advance(2 * MINUTE);
  expect(await rounds(eve, dee)).toEqual([3, 2]);
});

test('a repeated start changes nothing, even when the copies arrive together', async () => {
  const { ada, cam } = await circleOf(server);
  const input = await updateFor(ada);
  await Promise.all(Array.from({ length: 12 }, () => ada.call('start_sos', input)));
  expect(await visibleTo(cam)).toMatchObject([{ id: input.sosId, round: 1 }]);
  expect(await cam.sync()).toHaveLength(1);
  await expect(cam.call('start_sos', input)).rejects.toMatchObject({ code: 'conflict' });
});

test('a new start replaces the SOS, clears its responses, and keeps those who were alerted', async () => {
  const { ada, cam, dee } = await circleOf(server);
  const first = await startSos(ada);
  await server.advance(MINUTE);
  await cam.call('respond_sos', { sosId: first, responding: true });
  const second = await startSos(ada);

  expect(await visibleTo(dee)).toMatchObject([
    { id: first, state: 'replaced', update: null, safe: null },
    { id: second, state: 'active', round: 0, responders: [], update: { key: expect.any(String) } },
  ]);
  expect(await received(cam)).toMatchObject({ id: second, round: 1, responding: false });
  await resolveSos(ada, first);
  await server.advance(MINUTE);
  expect(await received(dee)).toMatchObject({ id: second, state: 'active', round: 1 });
});

test('"I\'m safe" ahead of its start alerts nobody', async () => {
  const { ada, cam } = await circleOf(server);
  const input = await updateFor(ada);
  await resolveSos(ada, input.sosId);
  await ada.call('start_sos', input);
  await server.advance(3 * MINUTE);
  expect(await cam.sync()).toEqual([]);
  expect(await sent(ada)).toMatchObject({ state: 'resolved', update: null });
});

test('an SOS with an empty circle alerts the first person who joins it', async () => {
  const ada = await server.signUp('Ada');
  await startSos(ada);
  expect((await sent(ada)).recipients).toEqual([]);
  const cam = await addContact(server, ada, 'Cam');
  await server.drain();
  expect(await rounds(cam)).toEqual([1]);
});

test('a server that is down from 30 s on alerts the circle on time, or at once if overdue, and once', async () => {
  const { ada, cam, dee } = await circleOf(server);
  await startSos(ada);
  const startedAt = server.clock.now();
  await server.advance(30 * SECOND);
  await server.restart();
  await server.advance(29 * SECOND);
  expect(await rounds(cam, dee)).toEqual([1, null]);
  await server.advance(SECOND);
  expect(await rounds(cam, dee)).toEqual([1, 1]);

  await server.stop();
  server.clock.advance(19 * MINUTE);
  await server.start();
  await server.drain();
  expect(await rounds(cam, dee)).toEqual([2, 2]);
  expect((await sent(ada)).nextAlertAt).toBe(toTimestamp(startedAt + 21 * MINUTE));
});

test('two nodes ring each round once between them', async () => {
  const other = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
  try {
    const { ada, cam, dee } = await circleOf(server);
    await startSos(ada);
    for (const round of [2, 3, 4]) {
      server.clock.advance(3 * MINUTE);
      await Promise.all([server.drain(), other.drain()]);
      expect(await rounds(cam, dee)).toEqual([round, round - 1]);
    }
  } finally {
    await other.close();
  }
});

test('a suspended sender rings nobody', async () => {
  const { ada, cam, dee } = await circleOf(server);
  await startSos(ada);
  await server.sql('update user_states set suspended = true where user_id = $1', [ada.userId]);
  await server.advance(3 * MINUTE);
  expect(await rounds(cam, dee)).toEqual([1, null]);
});
