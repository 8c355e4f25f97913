import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';

/** Above the crowd that reconnects after a restart. */
const MOST_STRANGERS = 16_384;
/** A join is a token and a cursor. */
export const FIRST_FRAME_BYTES = 8192;

/** Sockets whose first frame has not come. Anyone may open one, so they get little room. */
export class Strangers {
  readonly #sockets = new Set<WebSocket>();
  readonly #most: number;

  constructor(most: number = MOST_STRANGERS) {
    this.#most = most;
  }

  watch(socket: WebSocket, stream: Duplex): void {
    let bytes = 0;
    // The socket's own listener has had the chunk first, so a join is let go whatever follows it.
    const count = (chunk: Buffer): void => {
      bytes += chunk.length;
      if (bytes > FIRST_FRAME_BYTES && this.#sockets.has(socket)) socket.terminate();
    };
    const letGo = (): void => {
      this.#sockets.delete(socket);
      stream.off('data', count);
      socket.off('message', letGo).off('close', letGo);
    };
    stream.on('data', count);
    socket.on('message', letGo).on('close', letGo);
    this.#sockets.add(socket);

    // A device joins at once, so it is the oldest that makes way: a crowd of silent sockets keeps nobody out.
    if (this.#sockets.size <= this.#most) return;
    const [oldest = socket] = this.#sockets;
    this.#sockets.delete(oldest);
    oldest.terminate();
  }
}
