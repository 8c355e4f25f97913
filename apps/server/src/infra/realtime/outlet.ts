import type { Duplex } from 'node:stream';
import type { PagerError, ServerFrame } from '@nudge/protocol';
import * as ws from 'ws';

/** What may wait unread for one socket, beside the page that it is catching up with. */
const MOST_UNREAD_BYTES = 1024 * 1024;
const GOING_AWAY = 1001;

const WHOLE_TEXT = { fin: true, opcode: 1, mask: false, readOnly: false, rsv1: false };
/** The library exports its framing, but its types leave it out. */
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: typeof WHOLE_TEXT): Buffer[] } };

/** One buffer, because `send` writes each header and body apart, and Node's gathered write is slow. */
function encode(frames: ServerFrame[]): Buffer {
  const parts: Buffer[] = [];
  for (const frame of frames) parts.push(...Sender.frame(Buffer.from(JSON.stringify(frame)), WHOLE_TEXT));
  return Buffer.concat(parts);
}

const waiting: Outlet[] = [];

function flushAll(): void {
  for (const outlet of waiting.splice(0)) outlet.flush();
}

/** The sending side of a socket. */
export class Outlet {
  readonly socket: ws.WebSocket;
  readonly #stream: Duplex;
  #queued: ServerFrame[] | null = null;
  #pageBytes = 0;

  constructor(socket: ws.WebSocket, stream: Duplex) {
    this.socket = socket;
    this.#stream = stream;
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** The frames of one turn of the event loop are encoded and written together, after the next batch has gone to the database. */
  send(frame: ServerFrame): void {
    if (this.#queued) {
      this.#queued.push(frame);
      return;
    }
    this.#queued = [frame];
    if (waiting.push(this) === 1) setImmediate(flushAll);
  }

  /** A device that has stopped reading is dropped. */
  flush(): void {
    const frames = this.#queued;
    this.#queued = null;
    if (!frames || !this.isOpen) return;
    if (this.socket.bufferedAmount > MOST_UNREAD_BYTES + this.#pageBytes) {
      this.socket.terminate();
      return;
    }
    this.#stream.write(encode(frames));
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
}
