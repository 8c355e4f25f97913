import type { Duplex } from 'node:stream';
import type { PagerError, ServerFrame } from '@nudge/protocol';
import type { WebSocket } from 'ws';

/** What may wait unread for one socket, beside the page that it is catching up with. */
const MOST_UNREAD_BYTES = 1024 * 1024;
const GOING_AWAY = 1001;

const corked = new Set<Duplex>();

function uncorkAll(): void {
  for (const stream of corked) stream.uncork();
  corked.clear();
}

/** The sending side of a socket. */
export class Outlet {
  readonly socket: WebSocket;
  readonly #stream: Duplex;
  #pageBytes = 0;

  constructor(socket: WebSocket, stream: Duplex) {
    this.socket = socket;
    this.#stream = stream;
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /**
   * The frames of one turn of the event loop leave in one write, after the next batch has gone to the database.
   * A device that has stopped reading is dropped.
   */
  send(frame: ServerFrame): void {
    if (!corked.has(this.#stream)) {
      if (this.socket.bufferedAmount > MOST_UNREAD_BYTES + this.#pageBytes) {
        this.socket.terminate();
        return;
      }
      if (corked.size === 0) setImmediate(uncorkAll);
      corked.add(this.#stream);
      this.#stream.cork();
    }
    this.socket.send(JSON.stringify(frame));
  }

  /** Resolves once the frame has left, so a slow reader is given one page at a time. */
  async sendAndWait(frame: ServerFrame): Promise<void> {
    const text = JSON.stringify(frame);
    this.#pageBytes = Buffer.byteLength(text);
    await new Promise((resolve) => this.socket.send(text, resolve));
    this.#pageBytes = 0;
  }

  sayBye(refusal: PagerError): void {
    this.send({ op: 'bye', error: refusal.body });
    this.socket.close(GOING_AWAY);
  }
}
