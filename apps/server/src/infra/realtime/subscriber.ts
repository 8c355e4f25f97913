import type { Cursor, ServerFrame, SyncEvent, SyncPage } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { Caller } from '../../feature.ts';
import { toRefusal } from '../dispatch.ts';
import type { Outlet } from './outlet.ts';
import { readPage } from './pages.ts';

/** An event that was just committed, with all that it takes to send it without reading the log. */
export interface LiveEvent {
  seq: number;
  /** It neither alerts nor silences anyone. */
  canWait: boolean;
  forDevice(deviceId: string): SyncEvent;
}

/** One joined socket and its place in its user's log. */
export class Subscriber {
  readonly caller: Caller;
  cursor: Cursor | null;
  readonly #context: Context;
  readonly #outlet: Outlet;
  /** True from the start, so that what is announced during the join is read after it. */
  #isReading = true;
  #announcedHead = 0;

  constructor(context: Context, outlet: Outlet, caller: Caller, cursor: Cursor | null) {
    this.#context = context;
    this.#outlet = outlet;
    this.caller = caller;
    this.cursor = cursor;
  }

  get isOpen(): boolean {
    return this.#outlet.isOpen;
  }

  /** A frame that can wait does so only while the node is busy. */
  send(frame: ServerFrame, canWait: boolean = false): void {
    if (canWait && this.#context.load.isBusy) this.#outlet.sendLater(frame);
    else this.#outlet.send(frame);
  }

  refuse(error: unknown): void {
    this.#outlet.sayBye(toRefusal(error, this.#context.log, 'socket'));
  }

  deliver(events: LiveEvent[], now: string): void {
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
        now,
      }),
      events.every((event) => event.canWait),
    );
  }

  /** The log has reached at least `head`. */
  hear(head: number): void {
    this.#announcedHead = Math.max(this.#announcedHead, head);
    if (!this.#isReading && this.#isBehind()) void this.#readOn(false);
  }

  /** Ends the join with its first page, and goes on from there. */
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
        if (page === first || page.after !== page.cursor.seq) await this.#outlet.sendAndWait(this.#advance(page));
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
}
