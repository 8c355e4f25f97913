import {
  type Cursor,
  type PagerError,
  type ServerFrame,
  type SyncEvent,
  type SyncPage,
  toTimestamp,
} from '@nudge/protocol';
import type { WebSocket } from 'ws';
import type { Context } from '../../context.ts';
import type { Caller } from '../../feature.ts';
import { toRefusal } from '../dispatch.ts';
import { readPage } from './pages.ts';

/** An event that was just committed, with all that it takes to send it without reading the log. */
export interface LiveEvent {
  seq: number;
  forDevice(deviceId: string): SyncEvent;
}

/** What may wait unread for one socket, beside the page that it is catching up with. */
const MOST_UNREAD_BYTES = 1024 * 1024;
const GOING_AWAY = 1001;

export function sayBye(socket: WebSocket, refusal: PagerError): void {
  socket.send(JSON.stringify({ op: 'bye', error: refusal.body } satisfies ServerFrame));
  socket.close(GOING_AWAY);
}

/** One joined socket and its place in its user's log. */
export class Subscriber {
  readonly caller: Caller;
  cursor: Cursor | null;
  readonly #context: Context;
  readonly #socket: WebSocket;
  /** True from the start, so that what is announced during the join is read after it. */
  #isReading = true;
  #announcedHead = 0;
  #pageBytes = 0;

  constructor(context: Context, socket: WebSocket, caller: Caller, cursor: Cursor | null) {
    this.#context = context;
    this.#socket = socket;
    this.caller = caller;
    this.cursor = cursor;
  }

  get isOpen(): boolean {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  send(frame: ServerFrame): void {
    if (this.#socket.bufferedAmount > MOST_UNREAD_BYTES + this.#pageBytes) this.#socket.terminate();
    else this.#socket.send(JSON.stringify(frame));
  }

  refuse(error: unknown): void {
    sayBye(this.#socket, toRefusal(error, this.#context.log, 'socket'));
  }

  deliver(events: LiveEvent[]): void {
    const { cursor } = this;
    const head = events.at(-1)?.seq ?? 0;
    if (this.#isReading || !cursor || events[0]?.seq !== cursor.seq + 1) {
      this.hear(head);
      return;
    }
    this.send(
      this.#advance({
        after: cursor.seq,
        cursor: { epoch: cursor.epoch, seq: head },
        events: events.map((event) => ({ seq: event.seq, ...event.forDevice(this.caller.deviceId) })),
        more: false,
        now: toTimestamp(this.#context.clock.now()),
      }),
    );
  }

  /** The log has reached at least `head`. */
  hear(head: number): void {
    this.#announcedHead = Math.max(this.#announcedHead, head);
    if (!this.#isReading && this.#isBehind()) void this.#readOn(false);
  }

  /** Ends the join with the page that `first` gives, and goes on from there. */
  start(first: SyncPage): void {
    void this.#readOn(true, first);
  }

  #isBehind(): boolean {
    return this.#announcedHead > (this.cursor?.seq ?? 0);
  }

  #advance(page: SyncPage): ServerFrame {
    this.cursor = page.cursor;
    return { op: 'page', channel: `user:${this.caller.userId}`, page };
  }

  async #readOn(withPings: boolean, first?: SyncPage): Promise<void> {
    this.#isReading = true;
    try {
      let page = first ?? (await this.#read(withPings));
      for (;;) {
        if (page === first || page.after !== page.cursor.seq) await this.#write(page);
        if (!this.isOpen || !(page.more || this.#isBehind())) break;
        page = await this.#read(withPings && page.more);
      }
    } catch (error) {
      this.refuse(error);
    }
    this.#isReading = false;
  }

  #read(withPings: boolean): Promise<SyncPage> {
    this.#announcedHead = 0;
    return this.#context.pending.track(readPage(this.#context, this.caller, this.cursor, { withPings }));
  }

  /** Resolves once the page has left, so a slow reader is given one page at a time. */
  async #write(page: SyncPage): Promise<void> {
    const text = JSON.stringify(this.#advance(page));
    this.#pageBytes = Buffer.byteLength(text);
    await new Promise((resolve) => this.#socket.send(text, resolve));
    this.#pageBytes = 0;
  }
}
