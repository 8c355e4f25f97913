import type { Cancel, Exchange, Network, Socket, SocketHandlers } from '@nudge/client';
import { nodeNetwork } from '@nudge/client-node';
import type { Activity } from '../../world/activity.ts';
import { Fault, Faults, type Traffic } from './faults.ts';
import { FaultySocket } from './socket.ts';

export type { Fault, Traffic };

const BAD_GATEWAY_PAGE = '<html><head><title>502 Bad Gateway</title></head><body>502 Bad Gateway</body></html>';

interface Codec<Body> {
  fromText(text: string): Body;
  rewrite(body: Body): Body;
}

/** The real network of one device, with faults. Each fault strikes `times` times, or until it is released. */
export class FaultyNetwork implements Network {
  /** Every request that the engine made while online, whether or not it got through. */
  readonly requests: string[] = [];
  private online = true;
  private refusesSockets = false;
  private rewrite: (json: string) => string = (json) => json;
  private readonly activity: Activity;
  private readonly faults = new Faults();
  private readonly sockets = new Set<FaultySocket>();
  private readonly exchanges = new Set<Cancel>();
  private readonly listeners = new Set<(online: boolean) => void>();

  constructor(activity: Activity) {
    this.activity = activity;
  }

  get isOnline(): boolean {
    return this.online;
  }

  /** Airplane mode. With `silently`, the system does not tell the engine, as in a tunnel. */
  goOffline({ silently = false } = {}): void {
    this.online = false;
    this.cutEverything();
    if (!silently) for (const listener of this.listeners) listener(false);
  }

  goOnline({ silently = false } = {}): void {
    this.online = true;
    if (!silently) for (const listener of this.listeners) listener(true);
  }

  /** The server never gets it, and the device's connection breaks at once. */
  dropRequests(traffic: Traffic, times = Infinity): Fault {
    return this.faults.add(new Fault('request', 'drop', traffic, times));
  }

  /** The server does the work, and the device's connection breaks before the reply. */
  dropReplies(traffic: Traffic, times = Infinity): Fault {
    return this.faults.add(new Fault('reply', 'drop', traffic, times));
  }

  /** Silence. A request over HTTP still reaches the server on release, even if the device has given up by then. */
  holdRequests(traffic: Traffic, times = Infinity): Fault {
    return this.faults.add(new Fault('request', 'hold', traffic, times));
  }

  holdReplies(traffic: Traffic, times = Infinity): Fault {
    return this.faults.add(new Fault('reply', 'hold', traffic, times));
  }

  /** A proxy answers with its own error page. On the socket, it cuts the socket. */
  answerBadGateway(traffic: Traffic, times = Infinity): Fault {
    return this.faults.add(new Fault('request', 'bad_gateway', traffic, times));
  }

  /** Changes each JSON reply and frame on its way to the device, as a dishonest server would. */
  rewriteReplies(rewrite: (json: string) => string): void {
    this.rewrite = rewrite;
  }

  /** The open socket swallows all traffic. It stays open at the server, whatever the engine does, until it is cut. */
  blackHoleSocket(): void {
    for (const socket of this.sockets) socket.blackHole();
  }

  cutSocket(): void {
    for (const socket of this.sockets) socket.cut();
  }

  /** Cuts the socket and lets no other open, so that only HTTP gets through. */
  refuseSockets(): void {
    this.refusesSockets = true;
    this.cutSocket();
  }

  /** Ends every fault, lets through what was held, and goes online. */
  heal(): void {
    this.refusesSockets = false;
    this.rewrite = (json) => json;
    for (const socket of this.sockets) socket.cutIfBlackHoled();
    if (!this.online) this.goOnline();
    this.faults.releaseAll();
  }

  cutEverything(): void {
    this.cutSocket();
    for (const abort of this.exchanges) abort();
  }

  async flush(): Promise<void> {
    for (const socket of this.sockets) if (socket.isGone) this.sockets.delete(socket);
    await Promise.all([...this.sockets].map((socket) => socket.flush()));
  }

  post(url: string, json: string, token: string | null): Exchange<string> {
    const name = url.slice(url.lastIndexOf('/') + 1);
    return this.exchange(name, () => nodeNetwork.post(url, json, token), this.json);
  }

  upload(url: string, bytes: Uint8Array, onProgress: (fraction: number) => void): Exchange<string> {
    return this.exchange('upload', () => nodeNetwork.upload(url, bytes, onProgress), this.json);
  }

  download(url: string): Exchange<Uint8Array> {
    return this.exchange('download', () => nodeNetwork.download(url), {
      fromText: (text) => Buffer.from(text),
      rewrite: (bytes) => bytes,
    });
  }

  openSocket(url: string, handlers: SocketHandlers): Socket {
    if (!this.online || this.refusesSockets) {
      queueMicrotask(() => handlers.onClose());
      return { send: () => {}, close: () => {} };
    }
    const socket = new FaultySocket(url, handlers, {
      activity: this.activity,
      faults: this.faults,
      onRequest: (traffic) => this.requests.push(traffic),
      rewrite: this.json.rewrite,
    });
    this.sockets.add(socket);
    return socket;
  }

  onConnectivity(listener: (online: boolean) => void): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private readonly json: Codec<string> = { fromText: (text) => text, rewrite: (json) => this.rewrite(json) };

  private exchange<Body>(traffic: string, start: () => Exchange<Body>, codec: Codec<Body>): Exchange<Body> {
    const { promise: reply, resolve, reject } = Promise.withResolvers<{ status: number; body: Body }>();
    const abort = (): void => reject(new Error('The connection broke'));
    const forget = (): void => void this.exchanges.delete(abort);
    this.exchanges.add(abort);
    reply.then(forget, forget);

    const forward = (): void => {
      this.activity.track(start().reply).then(({ status, body }) => {
        this.faults.route('reply', traffic, () => resolve({ status, body: codec.rewrite(body) }), abort);
      }, reject);
    };
    if (this.online) {
      this.requests.push(traffic);
      this.faults.route('request', traffic, forward, (effect) =>
        effect === 'bad_gateway' ? resolve({ status: 502, body: codec.fromText(BAD_GATEWAY_PAGE) }) : abort(),
      );
    } else {
      abort();
    }
    return { reply, abort };
  }
}
