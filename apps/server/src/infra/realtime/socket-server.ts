import type { Server } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { limits, PagerError, SECOND, SOCKET_PATH, timings } from '@nudge/protocol';
import { WebSocketServer } from 'ws';
import type { Context } from '../../context.ts';
import type { Dispatch } from '../dispatch.ts';
import { PendingWork } from '../pending-work.ts';
import { createJoining } from './joining.ts';
import { Outlet } from './outlet.ts';
import { SocketSession } from './socket-session.ts';
import { Strangers } from './strangers.ts';

export interface SocketServer {
  /** Takes no more sockets or frames. */
  stopReading(): void;
  close(): Promise<void>;
}

/** One sweep for all sockets, so that an idle one holds no timer. */
const SWEEP_INTERVAL = 5 * SECOND;
const SWEEPS_TO_JOIN = 3;
const SWEEPS_TO_PING = timings.heartbeat / SWEEP_INTERVAL + 1;
const SWEEPS_TO_DROP = 2 * SWEEPS_TO_PING - 1;
const TIME_TO_LEAVE = 500;

const ignore = (): void => {};

export function serveSockets(http: Server, context: Context, dispatch: Dispatch): SocketServer {
  const services = { context, dispatch, join: createJoining(context) };
  const server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: limits.requestBytes,
    clientTracking: false,
  });
  const sessions = new Set<SocketSession>();
  const strangers = new Strangers();
  let isReading = true;
  context.metrics?.gauge('sockets', 'Open sockets.', () => sessions.size);

  http.on('upgrade', (request, stream, head) => {
    server.handleUpgrade(request, stream, head, (socket) => {
      const session = new SocketSession(services, new Outlet(socket, stream));
      sessions.add(session);
      strangers.watch(socket, stream);
      socket.on('message', (data) => isReading && session.receive(data.toString()));
      socket.on('pong', () => session.noteLife());
      // The library closes the socket itself, with the code that says why.
      socket.on('error', ignore);
      socket.on('close', () => {
        sessions.delete(session);
        session.end();
      });
    });
  });

  const sweep = setInterval(() => {
    for (const session of sessions) {
      const silence = ++session.silentSweeps;
      if (silence >= (session.hasJoined ? SWEEPS_TO_DROP : SWEEPS_TO_JOIN)) session.outlet.socket.terminate();
      else if (silence === SWEEPS_TO_PING) session.outlet.socket.ping();
    }
  }, SWEEP_INTERVAL).unref();

  return {
    stopReading(): void {
      isReading = false;
      server.close();
    },
    async close(): Promise<void> {
      clearInterval(sweep);
      const leaving = new PendingWork();
      for (const { outlet } of sessions) {
        void leaving.track(new Promise((resolve) => outlet.socket.once('close', resolve)));
        outlet.sayBye(new PagerError('unavailable', { message: 'The server is restarting.' }));
      }
      await Promise.race([leaving.settled(), delay(TIME_TO_LEAVE)]);
      for (const { outlet } of sessions) outlet.socket.terminate();
      await leaving.settled();
    },
  };
}
