import { openEnvelope, SECOND } from '@nudge/protocol';
import { expect, test, vi } from 'vitest';
import { pair, texts } from './scenes.ts';

const notes = Array.from({ length: 100 }, (_, index) => `Note ${index}`);

/** Ben is away while Ana sends a backlog and then a ring. `answer` stands between his engine and its other thread. */
async function backlog(answer) {
  const work = { ahead: 0, here: 0, isAwaited: false };
  const scene = await pair({
    adaptPorts: (ports) => ({
      ...ports,
      clock: {
        ...ports.clock,
        after(delayMs, callback) {
          work.isAwaited ||= work.ahead > 0 && delayMs === 2 * SECOND;
          return ports.clock.after(delayMs, callback);
        },
      },
      sodium: {
        ...ports.sodium,
        crypto_sign_verify_detached(...args) {
          work.here++;
          return ports.sodium.crypto_sign_verify_detached(...args);
        },
      },
      async openEnvelopes(deliveries) {
        work.ahead += deliveries.length;
        return answer(deliveries.map((delivery) => openEnvelope(ports.sodium, delivery)));
      },
    }),
  });
  const { ana, ben } = scene;
  await ben.stop();
  for (const text of notes) await ana.engine.nudges.send(ben.userId, { kind: 'text', text });
  await scene.world.settle();
  const urgent = await ana.send(ben, 'Call me', { urgent: true });
  work.here = 0;
  return { ...scene, urgent, work };
}

async function expectAllArrived({ world, ana, ben, urgent }) {
  await world.settle();
  expect(await texts(ben, ana)).toEqual([...notes, 'Call me']);
  expect(ben.alerts.queue).toMatchObject([{ id: urgent }]);
  expect(await ana.nudge(urgent)).toMatchObject({ state: 'delivered' });
}

test('a backlog is opened on the other thread, and a forged nudge in it is still dropped', async () => {
  const { world, ana, ben, urgent, work } = await backlog((opened) => opened);
  const [first] = await ana.thread(ben);
  ben.network.rewriteReplies((json) => json.replaceAll(first.id, '01900000-0000-7000-8000-000000000000'));
  await ben.start();
  await world.settle();

  expect(await texts(ben, ana)).toEqual([...notes.slice(1), 'Call me']);
  expect(ben.alerts.queue).toMatchObject([{ id: urgent }]);
  expect(work.ahead).toBeGreaterThan(notes.length);
  expect(work.here).toBe(0);
});

test('a backlog arrives although the other thread fails', async () => {
  const fault = new Error('No thread');
  const scene = await backlog(() => Promise.reject(fault));
  await scene.ben.start();
  await expectAllArrived(scene);
  expect(new Set(scene.ben.errors.splice(0))).toEqual(new Set([fault]));
});

test('a thread that never answers costs a ring 2 s, and nothing is called delivered meanwhile', async () => {
  const scene = await backlog(() => new Promise(() => {}));
  const { world, ana, ben, urgent, work } = scene;
  await ben.start();
  await vi.waitUntil(() => work.isAwaited, { timeout: 20_000 });
  expect(await ana.nudge(urgent)).toMatchObject({ state: 'sent' });
  world.clock.advance(2 * SECOND);
  await expectAllArrived(scene);
});

test('nudges from a device that the same page introduces are verified with its key', async () => {
  const { world, ana, ben, work } = await backlog((opened) => opened);
  const laptop = await ana.addDevice();
  await laptop.send(ben, 'From the laptop');
  await ben.start();
  await world.settle();

  expect(work.ahead).toBeGreaterThan(notes.length);
  expect(await texts(ben, ana)).toEqual([...notes, 'Call me', 'From the laptop']);
});

test('a backlog that comes over the socket and by a fetch is opened once', async () => {
  const scene = await backlog((opened) => opened);
  await scene.ben.start();
  await scene.ben.engine.sync();
  await expectAllArrived(scene);
  expect(scene.work.ahead + scene.work.here).toBe(notes.length + 1);
});

/** Every page that Ben gets says that more follow. He sends no receipt, whose commit would show it all. */
async function endlessPages() {
  const scene = await pair();
  const { ben } = scene;
  ben.alerts.enabled = false;
  ben.network.dropRequests('sync');
  ben.network.rewriteReplies((json) => json.replace('"more":false', '"more":true'));
  return scene;
}

test('the counts of a backlog wait a moment for its next page, and show without it', async () => {
  const { world, ana, ben } = await endlessPages();
  const { nudgesVersion } = ben.state;
  await ana.send(ben, 'First');
  expect(ben.contact(ana).missedCount).toBe(0);

  await world.advance(SECOND / 2);
  expect(ben.contact(ana).missedCount).toBe(1);
  expect(ben.state.nudgesVersion).toBeGreaterThan(nudgesVersion);
});

test('a ring in a backlog does not wait for the next page', async () => {
  const { ana, ben } = await endlessPages();
  const id = await ana.send(ben, 'Call me', { urgent: true });
  expect(ben.alerts.queue).toMatchObject([{ id }]);
});

test('receipts that were written one by one while offline leave in one call for each lane', async () => {
  const { world, ana, ben } = await pair();
  ben.alerts.enabled = false;
  const ids = [];
  for (const text of notes.slice(0, 12)) ids.push(await ana.send(ben, text));
  ben.network.goOffline();
  for (const id of ids.slice(0, 8)) await ben.engine.nudges.markDelivered([id]);
  for (const id of ids.slice(4, 8)) await ben.engine.nudges.markSeen([id]);
  for (const id of ids.slice(8)) await ben.engine.nudges.acknowledge(id);
  await world.settle();

  const before = ben.network.requests.length;
  ben.network.goOnline();
  await world.settle();
  expect(ben.network.requests.slice(before).filter((name) => name === 'send_receipts')).toHaveLength(2);
  expect((await ana.thread(ben)).map(({ state }) => state)).toEqual(
    ['delivered', 'seen', 'acknowledged'].flatMap((state) => Array(4).fill(state)),
  );
  expect(ben.state.outboxCount).toBe(0);
});
