import {
  type CallInput,
  type CallName,
  type CallOutput,
  type Cursor,
  isPagerError,
  PagerError,
  type PushPayload,
  SECOND,
  type ServerFrame,
  type SosPing,
  type SyncPage,
  timings,
} from '@nudge/protocol';
import type { Core } from '../core.ts';
import { Alarm, Listeners } from '../tasks.ts';
import type { EngineState } from '../views.ts';
import { outputOf } from './http.ts';
import { ServerSocket } from './socket.ts';

/** Calls that take the socket when it is open. All may be repeated, which `#callEitherWay` relies on. */
const SOCKET_CALLS = new Set<CallName>([
  'send_nudge',
  'send_receipts',
  'cancel_nudge',
  'start_sos',
  'update_sos',
  'resolve_sos',
  'confirm_sos',
  'respond_sos',
]);
const SOCKET_PATIENCE = 2 * SECOND;
const CATCH_UP_DELAY = 5 * SECOND;
const RECONNECT_DELAYS = [0.5, 1, 2, 3, 3, 3, 3, 3, 3, 3, 5, 5, 5, 5, 5, 5, 10].map((seconds) => seconds * SECOND);

export interface Inbox {
  /** Resolves to false when the page does not follow on from the stored cursor. */
  page(page: SyncPage, deviceId: string, asked: Cursor | null): Promise<boolean>;
  /** Resolves to false when the SOS is not known yet. */
  ping(ping: SosPing): Promise<boolean>;
  push(payload: PushPayload): Promise<void>;
}

type Parts = Pick<Core, 'ports' | 'tasks' | 'time' | 'cache' | 'session'>;

/** The way to the server as a signed-in device: the socket while it holds, HTTP and polling while it does not. */
export class Link {
  status: EngineState['link'] = 'connecting';
  offlineSince: number | null = null;
  readonly changes = new Listeners();
  /** The server can be reached again, so waiting work should go at once. */
  readonly recoveries = new Listeners();
  #staysConnected = false;
  #socket: ServerSocket | null = null;
  #opening = false;
  #failedOpens = 0;
  readonly #parts: Parts;
  readonly #inbox: Inbox;
  readonly #reconnect: Alarm;
  readonly #poll: Alarm;
  readonly #catchUp: Alarm;

  constructor(parts: Parts, inbox: Inbox) {
    this.#parts = parts;
    this.#inbox = inbox;
    this.#reconnect = new Alarm(parts.tasks);
    this.#poll = new Alarm(parts.tasks);
    this.#catchUp = new Alarm(parts.tasks);
    parts.tasks.onClose(() => this.#socket?.close());
    parts.session.changes.add(() => this.#restart());
  }

  connect(): void {
    if (this.#staysConnected) return;
    this.#staysConnected = true;
    const { ports, tasks } = this.#parts;
    let wasOnline = true;
    const unsubscribe = ports.network.onConnectivity((online) => {
      // A socket rarely survives a change of network, and rarely says so.
      if (online !== wasOnline) this.#restart();
      else this.check();
      if (online && !wasOnline) this.recoveries.emit();
      wasOnline = online;
    });
    tasks.onClose(unsubscribe);
    this.#open();
  }

  /** Finds out now, rather than at the next heartbeat or retry, whether the server is there. */
  check(): void {
    if (this.#socket) this.#socket.probe(SOCKET_PATIENCE * 2);
    else this.#open();
  }

  call<Name extends CallName>(name: Name, input: CallInput<Name>): Promise<CallOutput<Name>> {
    const socket = this.#socket;
    return socket?.joined && SOCKET_CALLS.has(name)
      ? this.#callEitherWay(socket, name, input)
      : this.#post(name, input);
  }

  /** Reads the event log up to its present end. */
  async pull(): Promise<void> {
    const { cache, session, time } = this.#parts;
    const { deviceId } = session.require();
    for (let more = true; more && session.identity?.deviceId === deviceId; ) {
      const { cursor } = cache.docs;
      const page = await this.#post('sync', { cursor });
      time.set(page.now);
      more = (await this.#inbox.page(page, deviceId, cursor)) && page.more;
    }
  }

  async #post<Name extends CallName>(name: Name, input: CallInput<Name>): Promise<CallOutput<Name>> {
    try {
      const output = await this.#parts.session.call(name, input);
      if (!this.#socket?.joined) this.#setStatus('polling');
      return output;
    } catch (error) {
      if (isPagerError(error, 'offline', 'unavailable') && !this.#socket?.joined) this.#setStatus('offline');
      throw error;
    }
  }

  /** A half-open socket must not cost a page its first minute, so HTTP takes over when the socket is slow or closes. */
  #callEitherWay<Name extends CallName>(
    socket: ServerSocket,
    name: Name,
    input: CallInput<Name>,
  ): Promise<CallOutput<Name>> {
    return new Promise((resolve, reject) => {
      let posted = false;
      const post = (): void => {
        if (posted) return;
        posted = true;
        stopWaiting();
        socket.probe(timings.callTimeout);
        this.#post(name, input).then(resolve, reject);
      };
      const stopWaiting = this.#parts.tasks.after(SOCKET_PATIENCE, post);
      socket
        .call(name, input)
        .then((output) => resolve(outputOf(name, output)))
        .catch((error: unknown) => {
          // The session deals with a refused token or device, on the HTTP path.
          if (isPagerError(error, 'offline', 'suspended') || (isPagerError(error) && error.status === 401)) post();
          else reject(error);
        })
        .finally(stopWaiting);
    });
  }

  #restart(): void {
    const socket = this.#socket;
    this.#socket = null;
    this.#failedOpens = 0;
    socket?.close();
    if (this.status === 'live' || !this.#parts.session.identity) this.#setStatus('connecting');
    this.#open();
  }

  #open(): void {
    const { ports, tasks, cache, session } = this.#parts;
    const { identity } = session;
    if (!this.#staysConnected || !identity || this.#socket || this.#opening) return;
    this.#reconnect.clear();
    this.#opening = true;
    tasks.run(async () => {
      const token = await session.token().catch((error: unknown) => void tasks.report(error));
      this.#opening = false;
      if (tasks.closed) return;
      if (session.identity !== identity) return this.#open();
      if (!token) return this.#retry();
      const { cursor } = cache.docs;
      const socket: ServerSocket = new ServerSocket(ports.network, tasks, {
        serverUrl: identity.serverUrl,
        token,
        cursor,
        onFrame: (frame) => this.#receive(frame, { deviceId: identity.deviceId, token, cursor }),
        onClose: () => {
          if (this.#socket !== socket) return;
          this.#socket = null;
          if (this.status === 'live') this.#setStatus('connecting');
          this.#retry();
        },
      });
      this.#socket = socket;
    });
  }

  #retry(): void {
    const [random = 0] = this.#parts.ports.sodium.randombytes_buf(1);
    const delay = RECONNECT_DELAYS[Math.min(this.#failedOpens++, RECONNECT_DELAYS.length - 1)] ?? 0;
    // Spread out, so that a restarted server is not met by every device in the same instant.
    this.#reconnect.set(delay * (0.5 + random / 512), () => this.#open());
    if (!this.#poll.isSet) this.#pollNow();
  }

  #pollNow(): void {
    if (this.#socket?.joined || !this.#parts.session.identity) return;
    this.#poll.set(timings.poll, () => this.#pollNow());
    this.#parts.tasks.run(() => this.pull());
  }

  /** An open socket sends nothing twice and stops the polling, so what could not be stored has to be fetched. */
  #readOrRetry(read: () => Promise<void>): void {
    const { tasks, session } = this.#parts;
    tasks.run(() =>
      read().catch((error: unknown) => {
        if (session.identity && !this.#catchUp.isSet)
          this.#catchUp.set(CATCH_UP_DELAY, () => this.#readOrRetry(() => this.pull()));
        throw error;
      }),
    );
  }

  #receive(
    frame: Exclude<ServerFrame, { op: 'reply' }>,
    join: { deviceId: string; token: string; cursor: Cursor | null },
  ): void {
    const { tasks, time, cache, session } = this.#parts;
    switch (frame.op) {
      case 'page':
        time.atLeast(frame.page.now);
        this.#readOrRetry(async () => {
          if (!(await this.#inbox.page(frame.page, join.deviceId, join.cursor))) await this.pull();
        });
        this.#failedOpens = 0;
        this.#poll.clear();
        this.#setStatus('live');
        break;
      case 'location':
        // It can overtake the page that tells of its SOS, and may be the only one that this device can open.
        this.#readOrRetry(async () => {
          if (!(await this.#inbox.ping(frame.ping))) await this.pull();
        });
        break;
      case 'push':
        // It proves this socket alive, which brings the nudge too. Fetching as well would read a backlog twice.
        if (frame.payload.subject === 'nudge' && frame.payload.alert === 'normal') break;
        tasks.run(() => this.#inbox.push(frame.payload));
        break;
      case 'pong':
        time.set(frame.now);
        tasks.run(() => cache.refresh());
        break;
      case 'bye':
        tasks.run(() => session.heed(PagerError.from(frame.error), join.token));
        this.#socket?.close();
    }
  }

  #setStatus(status: EngineState['link']): void {
    const before = this.status;
    if (status === before) return;
    this.status = status;
    this.offlineSince = status === 'offline' ? this.#parts.time.now() : null;
    this.changes.emit();
    if (status === 'live' || (status === 'polling' && before === 'offline')) this.recoveries.emit();
  }
}
