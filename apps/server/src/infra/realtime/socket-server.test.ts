import { once } from 'node:events';
import { SECOND, SOCKET_PATH } from '@nudge/protocol';
import { RawSocket, startTestServer } from '@nudge/testkit/server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

test('a socket that never joins or never answers is dropped, and one that answers pings stays', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const server = await startTestServer();
  onTestFinished(async () => {
    await server.close();
    vi.useRealTimers();
  });
  const sam = await server.signUp('Sam');
  const [lurker, healthy] = [await RawSocket.open(server.url), await sam.openSocket()];
  const halfOpen = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH, { autoPong: false });
  await once(halfOpen, 'open');
  halfOpen.send(JSON.stringify({ op: 'join', token: sam.session.accessToken, cursor: null }));
  await once(halfOpen, 'message');

  vi.advanceTimersByTime(15 * SECOND);
  await lurker.closed;

  vi.advanceTimersByTime(10 * SECOND);
  await once(healthy.ws, 'ping');
  // The server answers this ping only after it has read the pong that went before it.
  healthy.ws.ping();
  await once(healthy.ws, 'pong');
  vi.advanceTimersByTime(20 * SECOND);
  await once(halfOpen, 'close');
  expect(await healthy.call('list_devices', {})).toMatchObject({ devices: [{ id: sam.deviceId }] });
});
