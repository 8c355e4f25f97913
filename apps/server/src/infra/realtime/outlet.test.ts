import { connect, startTestServer } from '@nudge/testkit/server';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { BUSY } from '../overload.ts';
import { LONGEST_WAIT } from './outlet.ts';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());
// A check between a commit and its delivery would write at once what is meant to be held.
vi.spyOn(server.context.hub, 'reconcile').mockResolvedValue();

/** Two people with open sockets, on a node that is busy and whose timers stand still. */
async function onBusyNode() {
  const [sam, maya] = await Promise.all([server.signUp('Sam'), server.signUp('Maya')]);
  await connect(sam, maya);
  const [samSocket, mayaSocket] = [await sam.openSocket(), await maya.openSocket()];
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'], now: Date.now() });
  const { load } = server.context;
  for (let call = 0; call < BUSY.calls; call++) load.enter('ordinary', 'crowd', 0);
  for (let call = 0; call < BUSY.calls; call++) load.leave('crowd', 0);
  return { sam, maya, samSocket, mayaSocket };
}

const nextFrame = (socket) => new Promise((resolve) => socket.ws.once('message', (data) => resolve(JSON.parse(data))));

test('a busy node delivers a nudge at once, and its reply and receipt together a little later', async () => {
  const { sam, maya, samSocket, mayaSocket } = await onBusyNode();
  const input = sam.nudgeFor(maya);
  const written = vi.fn();
  samSocket.ws.on('message', written);
  const sending = samSocket.call('send_nudge', input);
  expect(await nextFrame(mayaSocket)).toMatchObject({ page: { events: [{ nudge: { id: input.id } }] } });
  await maya.call('send_receipts', { receipts: [{ nudgeId: input.id, state: 'delivered' }] });
  await maya.sync();
  expect(written).not.toHaveBeenCalled();

  vi.advanceTimersByTime(LONGEST_WAIT);
  await sending;
  await samSocket.flush();
  expect(samSocket.events).toMatchObject([{ type: 'nudge.status', state: 'delivered' }]);
});

test('a busy node holds back nothing that rings or silences, nor what was written before it', async () => {
  const { sam, maya, samSocket, mayaSocket } = await onBusyNode();
  const [first, second] = [sam.nudgeFor(maya, { urgent: true }), sam.nudgeFor(maya, { urgent: true })];
  await samSocket.call('send_nudge', first);
  await samSocket.call('send_nudge', second);
  await maya.call('send_receipts', { receipts: [{ nudgeId: first.id, state: 'delivered' }] });

  const states = (socket, count) =>
    new Promise((resolve) =>
      socket.ws.on('message', () => {
        const heard = socket.events.flatMap((event) => event.state ?? []);
        if (heard.length === count) resolve(heard);
      }),
    );
  const [samHeard, mayaHeard] = [states(samSocket, 2), states(mayaSocket, 1)];
  await mayaSocket.call('send_receipts', { receipts: [{ nudgeId: first.id, state: 'acknowledged' }] });
  expect(await samHeard).toEqual(['delivered', 'acknowledged']);
  await samSocket.call('cancel_nudge', { nudgeId: second.id });
  expect(await mayaHeard).toEqual(['cancelled']);
});
