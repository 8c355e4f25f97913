import type { Duplex } from 'node:stream';
import type { PagerError, ServerFrame } from '@nudge/protocol';
import * as ws from 'ws';

/** What may wait unread for one socket, beside the page that it is catching up with. */
const MOST_UNREAD_BYTES = 1024 * 1024;
const GOING_AWAY = 1001;

/** How long a frame that can wait does, so that it shares a write with the next. Writes are most of a busy node's work. */
export const LONGEST_WAIT = 100;

const WHOLE_TEXT = { fin: true, opcode: 1, mask: false, readOnly: false, rsv1: false };
/** The library exports its framing, but its types leave it out. */
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: typeof WHOLE_TEXT): Buffer[] } };

const encode = (frame: ServerFrame): Buffer[] => Sender.frame(Buffer.from(JSON.stringify(frame)), WHOLE_TEXT);

const waiting: Outlet[] = [];

function flushAll(): void {
  for (const outlet of waiting.splice(0)) outlet.flush();
}

/** The sending side of a socket. */
export class Outlet {
  readonly socket: ws.WebSocket;
  readonly #stream: Duplex;
  #queued: Buffer[] | null = null;
  #isDue = false;
  #timer: NodeJS.Timeout | undefined;
  #pageBytes = 0;

  constructor(socket: ws.WebSocket, stream: Duplex) {
    this.socket = socket;
    this.#stream = stream;
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** The frames of one turn of the event loop are written together. */
  send(frame: ServerFrame): void {
    this.#queue(frame);
    if (this.#isDue) return;
    this.#isDue = true;
    if (waiting.push(this) === 1) setImmediate(flushAll);
  }

  /** It goes with the next frame that cannot wait, if one comes in time. */
  sendLater(frame: ServerFrame): void {
    this.#queue(frame);
    if (!this.#isDue) this.#timer ??= setTimeout(() => this.flush(), LONGEST_WAIT);
  }

  /** A device that has stopped reading is dropped. */
  flush(): void {
    const parts = this.#queued;
    this.#queued = null;
    this.#isDue = false;
    clearTimeout(this.#timer);
    this.#timer = undefined;
    if (!parts || !this.isOpen) return;
    if (this.socket.bufferedAmount > MOST_UNREAD_BYTES + this.#pageBytes) {
      this.socket.terminate();
      return;
    }
    // One buffer, because `send` writes each header and body apart, and Node's gathered write is slow.
    this.#stream.write(Buffer.concat(parts));
  }

  /** Resolves once the frame has left, so a slow reader is given one page at a time. */
  async sendAndWait(frame: ServerFrame): Promise<void> {
    this.flush();
    const text = JSON.stringify(frame);
    this.#pageBytes = Buffer.byteLength(text);
    await new Promise((resolve) => this.socket.send(text, resolve));
    this.#pageBytes = 0;
  }

  sayBye(refusal: PagerError): void {
    this.send({ op: 'bye', error: refusal.body });
    this.flush();
    this.socket.close(GOING_AWAY);
  }

  #queue(frame: ServerFrame): void {
    if (this.#queued) this.#queued.push(...encode(frame));
    else this.#queued = encode(frame);
  }
}
