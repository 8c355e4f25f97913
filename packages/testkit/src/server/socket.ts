import { once } from 'node:events';
import {
  type Cursor,
  event,
  PagerError,
  type ServerFrame,
  SOCKET_PATH,
  type SyncEvent,
  type SyncPage,
  serverFrame,
} from '@nudge/protocol';
import { WebSocket } from 'ws';
import { type Caller, checkedOutput } from './api.ts';

export type NumberedEvent = SyncEvent & { seq: number };

/** A page's events, each checked against the protocol. */
export function eventsOf(page: SyncPage): NumberedEvent[] {
  for (const logged of page.events) event.parse(logged);
  return page.events as NumberedEvent[];
}

/** A socket that keeps every frame. */
export class RawSocket {
  readonly frames: ServerFrame[] = [];
  readonly ws: WebSocket;
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  readonly #watchers = new Set<() => void>();
  #ref = 0;

  private constructor(url: string) {
    this.ws = new WebSocket(url.replace(/^http/, 'ws') + SOCKET_PATH);
    const notify = (): void => {
      for (const watcher of this.#watchers) watcher();
    };
    this.ws.on('message', (data) => {
      const frame = JSON.parse(data.toString());
      serverFrame.parse(frame);
      this.frames.push(frame);
      notify();
    });
    this.ws.on('error', () => {});
    this.ws.on('close', notify);
    this.closed = new Promise((resolve) => this.ws.on('close', resolve));
  }

  static async open(url: string): Promise<RawSocket> {
    const socket = new RawSocket(url);
    await once(socket.ws, 'open');
    return socket;
  }

  /** Resolves once it has caught up, and rejects with the server's refusal. */
  static async join(url: string, token: string, cursor: Cursor | null): Promise<RawSocket> {
    const socket = await RawSocket.open(url);
    socket.send({ op: 'join', token, cursor });
    await socket.until(() => socket.pages.some((page) => !page.more));
    return socket;
  }

  get pages(): SyncPage[] {
    return this.frames.flatMap((frame) => (frame.op === 'page' ? [frame.page] : []));
  }

  get events(): NumberedEvent[] {
    return this.pages.flatMap(eventsOf);
  }

  /** The code with which the server said goodbye. */
  get bye(): string | undefined {
    return this.frames.find((frame) => frame.op === 'bye')?.error.code;
  }

  send(frame: unknown): void {
    this.ws.send(JSON.stringify(frame));
  }

  readonly call: Caller = async (name, input) => {
    const ref = ++this.#ref;
    let read = this.frames.length;
    this.send({ op: 'call', ref, name, input });
    const reply = await this.until(() => {
      while (read < this.frames.length) {
        const frame = this.frames[read++];
        if (frame?.op === 'reply' && frame.ref === ref) return frame;
      }
    });
    if (reply.error) throw PagerError.from(reply.error);
    return checkedOutput(name, reply.output);
  };

  /** Resolves when all that the server wrote before now has arrived. */
  async flush(): Promise<void> {
    const from = this.frames.length;
    this.send({ op: 'ping' });
    await this.until(() => this.frames.slice(from).some((frame) => frame.op === 'pong'));
  }

  /** Looks again after each frame. It rejects if the socket closes first. */
  until<Found>(look: () => Found | undefined | false): Promise<Found> {
    return new Promise((resolve, reject) => {
      const watcher = (): void => {
        const found = look();
        if (found) resolve(found);
        else if (this.ws.readyState !== WebSocket.CLOSED) return;
        else reject(PagerError.from({ code: this.bye ?? 'offline', message: 'The socket closed.' }));
        this.#watchers.delete(watcher);
      };
      this.#watchers.add(watcher);
      watcher();
    });
  }

  async close(): Promise<void> {
    this.ws.terminate();
    await this.closed;
  }
}
