import { randomUUID } from 'node:crypto';
import { DAY, fromTimestamp, HOUR, MINUTE, SECOND, toTimestamp } from '@nudge/protocol';
import { expect, test } from 'vitest';
import {
  addContact,
  circleOf,
  pushesTo,
  received,
  resolveSos,
  rounds,
  sent,
  startScene,
  startSos,
  updateFor,
} from '../sos/testing/scene.ts';

const scene = await startScene();
const { server } = scene;

const after = (ms) => ({ dueAt: toTimestamp(server.clock.now() + ms) });
const dailyIn = (ms) => ({ daily: { time: toTimestamp(server.clock.now() + ms).slice(11, 16), zone: 'UTC' } });
const timerOf = async (device) => (await device.snapshot()).find((event) => event.type === 'check_in.changed').checkIn;
const seal = async (device, id) =>
  device.seal(
    { type: 'check-in', id, to: id, urgent: true },
    { message: 'Hiking', position: null },
    await device.readers(),
  );

async function set(device, when) {
  const checkInId = randomUUID();
  const input = { checkInId, when, sealed: await seal(device, checkInId) };
  await device.call('set_check_in', input);
  return input;
}

const answer = (device, { id, dueAt }, given) =>
  device.call('answer_check_in', { checkInId: id, dueAt, answer: given });

test('it rings its owner 5 minutes before, and raises an SOS at the deadline across a restart', async () => {
  const { ada, cam, dee } = await circleOf(server);
  const { checkInId, sealed } = await set(ada, after(HOUR));
  await server.advance(55 * MINUTE - 1);
  expect(await timerOf(ada)).toMatchObject({ round: 0, warnedAt: null });
  await server.advance(1);
  expect(await timerOf(ada)).toMatchObject({ round: 1, warnedAt: toTimestamp(server.clock.now()) });
  expect(pushesTo(scene, ada, checkInId)).toEqual(['urgent 1']);
  await server.restart();
  await server.advance(5 * MINUTE - 1);
  expect([await cam.sync(), await timerOf(cam)]).toEqual([[], null]);

  await server.advance(1);
  const sos = await received(cam);
  const update = { type: 'check-in', envelope: sealed.envelope, key: sealed.keys[cam.deviceId] };
  expect(sos).toMatchObject({ state: 'active', round: 1, checkInId, update });
  expect(sos.id).not.toBe(checkInId);
  expect(await timerOf(ada)).toBeNull();
  expect(pushesTo(scene, ada, checkInId).at(-1)).toBe('stop 1');

  await server.advance(MINUTE);
  await ada.call('update_sos', await updateFor(ada, sos.id));
  expect(await received(dee)).toMatchObject({ round: 1, checkInId, update: { type: 'sos' } });
});

test('checking in ends it, and a delayed copy of its start does not bring it back', async () => {
  const { ada, cam } = await circleOf(server);
  const input = await set(ada, after(10 * MINUTE));
  await answer(ada, await timerOf(ada), { type: 'ok' });
  await ada.call('set_check_in', input);
  await server.advance(HOUR);
  expect([await timerOf(ada), await cam.sync()]).toEqual([null, []]);
});

test('extending moves the deadline once, stops the ring, and rings again before the new one', async () => {
  const { ada, cam } = await circleOf(server);
  await set(ada, after(2 * MINUTE));
  await server.advance(MINUTE);
  const timer = await timerOf(ada);
  const until = toTimestamp(fromTimestamp(timer.dueAt) + 15 * MINUTE);
  await answer(ada, timer, { type: 'extend', until });
  await answer(ada, timer, { type: 'ok' });
  await server.drain();
  expect(await timerOf(ada)).toMatchObject({ dueAt: until, warnedAt: null });
  await server.advance(11 * MINUTE);
  expect(pushesTo(scene, ada, timer.id)).toEqual(['urgent 1', 'stop 1', 'urgent 2']);
  expect(await rounds(cam)).toEqual([null]);
});

test('a daily timer moves on by one day for any number of early check-ins, and goes on after a miss', async () => {
  const { ada, cam } = await circleOf(server);
  await set(ada, dailyIn(HOUR));
  const first = fromTimestamp((await timerOf(ada)).dueAt);
  for (let taps = 0; taps < 3; taps++) await answer(ada, await timerOf(ada), { type: 'ok' });
  expect((await timerOf(ada)).dueAt).toBe(toTimestamp(first + DAY));

  await server.advance(first + DAY - server.clock.now());
  const missed = await received(cam);
  await resolveSos(ada, missed.id);
  await server.advance(DAY);
  expect((await received(cam)).id).not.toBe(missed.id);
  expect(await received(cam)).toMatchObject({ state: 'active', checkInId: missed.checkInId });

  await answer(ada, { ...(await timerOf(ada)), dueAt: toTimestamp(first) }, { type: 'stop' });
  expect(await timerOf(ada)).toBeNull();
});

test('a miss during an active SOS clears its responses and alerts everyone', async () => {
  const { ada, cam, dee } = await circleOf(server);
  const sosId = await startSos(ada);
  await cam.call('respond_sos', { sosId, responding: true });
  await set(ada, after(10 * MINUTE));
  await server.advance(10 * MINUTE);
  expect(await received(cam)).toMatchObject({ id: sosId, round: 2, responding: false });
  expect(await rounds(cam, dee)).toEqual([2, 1]);
});

test('a contact who joins later is alerted, with the message once it is sealed again', async () => {
  const { ada } = await circleOf(server);
  const { checkInId } = await set(ada, after(HOUR));
  const eve = await addContact(server, ada, 'Eve', true);
  expect((await timerOf(ada)).sealedFor).not.toContain(eve.deviceId);
  await ada.call('reseal_check_in', { checkInId, sealed: await seal(ada, checkInId) });
  const fay = await addContact(server, ada, 'Fay', true);
  await server.advance(HOUR);
  expect([(await received(eve)).update.key, (await received(fay)).update.key]).toEqual([expect.any(String), null]);
  const late = ada.call('reseal_check_in', { checkInId, sealed: await seal(ada, checkInId) });
  await expect(late).rejects.toMatchObject({ code: 'not_found' });
});

test('a check-in that comes too late leaves the SOS active', async () => {
  const { ada } = await circleOf(server);
  await set(ada, after(MINUTE));
  const timer = await timerOf(ada);
  await server.advance(MINUTE);
  await answer(ada, timer, { type: 'ok' });
  expect((await sent(ada)).state).toBe('active');
});

test('a timer out of bounds is refused with a sentence, and the running one stays', async () => {
  const ada = await server.signUp('Ada');
  const { checkInId } = await set(ada, after(30 * SECOND));
  await expect(set(ada, after(20 * SECOND))).rejects.toThrow('at least 30 seconds');
  await expect(set(ada, after(7 * DAY + MINUTE))).rejects.toThrow('up to 7 days');
  await expect(set(ada, { daily: { time: '09:00', zone: 'Mars/Olympus' } })).rejects.toThrow('time zone');
  const timer = await timerOf(ada);
  await expect(answer(ada, timer, { type: 'extend', until: after(8 * DAY).dueAt })).rejects.toThrow('up to 7 days');
  await expect(answer(ada, timer, { type: 'extend', until: after(0).dueAt })).rejects.toThrow('a later time');
  expect(await timerOf(ada)).toMatchObject({ id: checkInId, dueAt: timer.dueAt });
});
