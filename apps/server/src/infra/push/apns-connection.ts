import { once } from 'node:events';
import { type ClientHttp2Session, connect, type IncomingHttpHeaders, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { MINUTE, SECOND } from '@nudge/protocol';

const PATIENCE = 10 * SECOND;

export interface ApnsReply {
  status: number;
  headers: IncomingHttpHeaders;
  text: string;
}

interface Line {
  session: ClientHttp2Session;
  /** Apple allows one stream at first, and refuses more that are sent before it has said so. */
  ready: Promise<unknown>;
}

/**
 * One lasting HTTP/2 connection. node-apn would do this, but it keeps a connection that has gone silent, cannot
 * cancel a request and withholds Retry-After.
 */
export class ApnsConnection {
  readonly #url: string;
  readonly #ca: string | undefined;
  readonly #sessions = new Set<ClientHttp2Session>();
  #line: Line | undefined;

  constructor(url: string, ca: string | undefined) {
    this.#url = url;
    this.#ca = ca;
  }

  async post(headers: OutgoingHttpHeaders, body: string, signal: AbortSignal): Promise<ApnsReply> {
    if (!this.#line || this.#line.session.closed || this.#line.session.destroyed) this.#line = this.#open();
    const { session, ready } = this.#line;
    try {
      await ready;
      const stream = session.request({ ':method': 'POST', ...headers }, { signal });
      const answered = await new Promise<IncomingHttpHeaders>((resolve, reject) => {
        stream.on('response', resolve).on('error', reject);
        stream.on('close', () => reject(new Error('APNs closed the stream without an answer')));
        stream.end(body);
      });
      return { status: Number(answered[':status']), headers: answered, text: await text(stream) };
    } catch (error) {
      this.#retire(session);
      throw error;
    }
  }

  /** The next push gets a new connection. Those under way finish on the old one. */
  renew(): void {
    if (this.#line) this.#retire(this.#line.session);
  }

  close(): void {
    for (const session of this.#sessions) session.destroy();
  }

  #retire(session: ClientHttp2Session): void {
    session.close();
    setTimeout(() => session.destroy(), PATIENCE).unref();
  }

  #open(): Line {
    const session = connect(this.#url, { ca: this.#ca });
    // A router forgets an idle connection without a word, and an SOS must not be what finds that out.
    const heartbeat = setInterval(() => {
      if (session.closed || session.destroyed) return;
      const silence = setTimeout(() => session.destroy(), PATIENCE).unref();
      session.ping(() => clearTimeout(silence));
    }, MINUTE).unref();
    this.#sessions.add(session);
    // Each request hears of the error through its own stream.
    session.on('error', () => {});
    session.on('close', () => {
      clearInterval(heartbeat);
      this.#sessions.delete(session);
    });
    return { session, ready: once(session, 'remoteSettings', { signal: AbortSignal.timeout(PATIENCE) }) };
  }
}
