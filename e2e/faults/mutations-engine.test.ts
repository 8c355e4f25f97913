import { randomUUID } from 'node:crypto';
import { isPagerError, MINUTE, toTimestamp } from '@nudge/protocol';
import { startWorld } from '@nudge/testkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { effort, mutateJson, mutateText, mutation, seed } from './mutate.ts';
import { pair, texts } from './scenes.ts';

const unlessRefused = (error) => (isPagerError(error) ? undefined : Promise.reject(error));

test("a contact's mutated envelopes, keys and bodies never crash the recipient or hold up what follows", async () => {
  const world = await startWorld();
  const ben = await world.person('Ben');
  const ana = await world.server.signUp('Ana');
  await ana.call('send_request', { pagerId: ben.pagerId });
  await world.settle();
  await ben.engine.circle.respondToRequest(ana.userId, true);
  await world.settle();
  const readers = await ana.readers();
  const socket = await ana.openSocket();
  const send = (name, input) => socket.call(name, input).catch(unlessRefused);
  const nudgeWith = (body) => {
    const id = randomUUID();
    const sealed = ana.seal({ type: 'nudge', id, to: ben.userId, urgent: false }, body, readers);
    return { id, recipientId: ben.userId, kind: 'text', urgent: false, sealed };
  };
  const changed = (body, change) =>
    JSON.parse(mutateJson(JSON.stringify(body), { ...change, kind: 'replace' }) || 'null');
  const media = { mediaId: randomUUID(), mediaKey: 'A'.repeat(43) };
  const bodies = [
    { kind: 'text', text: 'Hello', answerTo: randomUUID() },
    { kind: 'sticker', text: '', stickerId: 'wave' },
    { kind: 'photo', text: '', ...media, width: 1, height: 1 },
    { kind: 'voice', text: '', ...media, durationMs: 1000 },
  ];
  const position = { latitude: 1, longitude: 1, accuracyM: 5, takenAt: world.clock.now() };
  const sosId = randomUUID();

  for (const [run, change] of (await fc.sample(mutation, { seed, numRuns: 60 * effort })).entries()) {
    const damaged = nudgeWith({ kind: 'text', text: 'Damaged' });
    const { keys, envelope } = damaged.sealed;
    if (run % 3 > 0) damaged.sealed.envelope = mutateText(envelope, change);
    else for (const deviceId of Object.keys(keys)) keys[deviceId] = mutateText(keys[deviceId], change);
    await send('send_nudge', damaged);
    await send('send_nudge', nudgeWith(changed(bodies[run % bodies.length], change)));

    const body = changed({ message: 'Help', position }, change);
    const sealed = ana.seal({ type: 'sos', id: sosId, to: sosId, urgent: true }, body, readers);
    if (run % 4 === 0) sealed.envelope = mutateText(sealed.envelope, change);
    for (const name of ['start_sos', 'update_sos']) {
      await send(name, { sosId, sealed, writtenAt: toTimestamp(world.clock.now()) });
    }
  }
  await send('resolve_sos', { sosId, safe: 'forged' });
  await send('send_nudge', nudgeWith({ kind: 'text', text: 'Still here' }));
  await world.settle();
  await ben.restart();

  expect(await texts(ben, ana)).toContain('Still here');
  expect(ben.state.incomingSos.map(({ phase }) => phase)).not.toContain('safe');
  expect(ben.errors).toEqual([]);
});

const rounds = Array.from({ length: 3 * effort }, (_, round) => seed * 1000 + round);

test.each(rounds)('mutated pages, frames and replies never crash a device, and it syncs on (seed %i)', async (seed) => {
  const { world, ana, ben } = await pair();
  const changes = await fc.sample(mutation, { seed, numRuns: 60 });
  const seen = [];
  ben.network.rewriteReplies((json) => {
    const change = changes.pop();
    if (!change) return json;
    seen.push(mutateJson(json, change));
    return seen.at(-1);
  });
  for (let step = 0; changes.length > 0; step++) {
    await ana.engine.nudges.send(ben.userId, { kind: 'text', text: `Number ${step}` }, { urgent: step % 4 === 0 });
    if (step % 4 === 1) await ana.engine.sos.start('Help');
    if (step % 4 === 3) await ana.engine.sos.resolve();
    void ben.engine.nudges.send(ana.userId, { kind: 'text', text: 'Answer' }).catch(unlessRefused);
    void ben.engine.sync().catch(unlessRefused);
    await world.advance(3000);
    expect(ben.errors, `after ${seen.slice(-6).map((json) => json.slice(0, 1500))}`).toEqual([]);
  }
  await ana.engine.sos.resolve().catch(unlessRefused);
  await world.jump(MINUTE);
  await world.jump(5 * MINUTE);
  expect(await ben.engine.sync()).toBe(true);

  // A mutated snapshot that is still well formed, such as one without Ana, is the server's word and is rightly believed.
  // Only another can put that right. From any other mutation the device has to recover by itself.
  if (seen.some((json) => json.includes('"after":null'))) {
    const trim = (seq) => world.server.sql('update user_states set trimmed = $2 where user_id = $1', [ben.userId, seq]);
    await trim(Number.MAX_SAFE_INTEGER);
    expect(await ben.engine.sync()).toBe(true);
    await trim(0);
  }
  await world.settle();

  await ana.send(ben, 'Still here');
  const id = await ben.send(ana, 'So am I');
  expect(await texts(ben, ana)).toContain('Still here');
  expect(await ben.nudge(id)).toMatchObject({ progress: 'delivered' });
  await ben.restart();
  expect(ben.me.userId).toBe(ben.userId);
});

test('a device that was told a time at the end of the calendar gets back to the server', async () => {
  const { world, ana, ben } = await pair();
  ben.network.rewriteReplies((json) => json.replace(/"now":"[^"]+"/, '"now":"9999-12-31T23:59:59.999Z"'));
  await ben.engine.sync();
  ben.network.goOffline();
  await world.advance(MINUTE);
  ben.network.heal();
  await ana.send(ben, 'Still here');
  expect([await texts(ben, ana), ben.engine.now()]).toEqual([['Still here'], world.clock.now()]);
});

test('a page whose cursor is far ahead of the log does not make a device pass over what follows', async () => {
  const { ana, ben } = await pair();
  ben.network.rewriteReplies((json) => json.replace(/("cursor":\{[^}]*"seq":)\d+/, `$1${2 ** 31}`));
  await ana.send(ben, 'First');
  ben.network.heal();
  await ana.send(ben, 'Second');
  expect((await texts(ben, ana)).sort()).toEqual(['First', 'Second']);
});
