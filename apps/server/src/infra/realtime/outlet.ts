import type { Duplex } from 'node:stream';
import type { PagerError, ServerFrame } from '@nudge/protocol';
import * as ws from 'ws';

/** What may wait unread for one socket, beside the page that it is catching up with. */
const MOST_UNREAD_BYTES = 1024 * 1024;
const GOING_AWAY = 1001;

/** How long a frame is held to share a write with the next. Writes are the largest part of a busy node's work. */
export const LONGEST_WAIT = 100;

const WHOLE_TEXT = { fin: true, opcode: 1, mask: false, readOnly: false, rsv1: false };
/** The library exports its framing, but its types leave it out. */
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: typeof WHOLE_TEXT): Buffer[] } };

/** The sending side of a socket. Frames leave in the order given. */
export class Outlet {
  readonly socket: ws.WebSocket;
  readonly #stream: Duplex;
  #held: Buffer[] | null = null;
  #timer: NodeJS.Timeout | undefined;
  #pageBytes = 0;

  constructor(socket: ws.WebSocket, stream: Duplex) {
    this.socket = socket;
    this.#stream = stream;
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    this.#hold(frame);
    this.#flush();
  }

  /** It goes with the next frame that cannot wait, if one comes in time. */
  sendLater(frame: ServerFrame): void {
    this.#hold(frame);
    this.#timer ??= setTimeout(() => this.#flush(), LONGEST_WAIT);
  }

  /** Resolves once the frame has left, so a slow reader is given one page at a time. */
  async sendAndWait(frame: ServerFrame): Promise<void> {
    this.#flush();
    const text = JSON.stringify(frame);
    this.#pageBytes = Buffer.byteLength(text);
    await new Promise((resolve) => this.socket.send(text, resolve));
    this.#pageBytes = 0;
  }

  sayBye(refusal: PagerError): void {
    this.send({ op: 'bye', error: refusal.body });
    this.socket.close(GOING_AWAY);
  }

  #hold(frame: ServerFrame): void {
    const parts = Sender.frame(Buffer.from(JSON.stringify(frame)), WHOLE_TEXT);
    if (this.#held) this.#held.push(...parts);
    else this.#held = parts;
  }

  /** A device that has stopped reading is dropped. */
  #flush(): void {
    const parts = this.#held;
    this.#held = null;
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
}
