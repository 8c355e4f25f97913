import {
  type CallName,
  type ClientFrame,
  type Cursor,
  PagerError,
  type ServerFrame,
  SOCKET_PATH,
  serverFrame,
  timings,
} from '@nudge/protocol';
import type { Network, Socket } from '../ports.ts';
import { Alarm, type Tasks } from '../tasks.ts';
import { parseJson } from './http.ts';

export interface SocketPlan {
  serverUrl: string;
  token: string;
  cursor: Cursor | null;
  onFrame(frame: Exclude<ServerFrame, { op: 'reply' }>): void;
  onClose(): void;
}

/** One socket from opening to closing: it joins, matches replies to calls, and closes itself when it hears nothing. */
export class ServerSocket {
  joined = false;
  #closed = false;
  #lastRef = 0;
  readonly #waiting = new Map<number, { resolve(output: unknown): void; reject(error: PagerError): void }>();
  readonly #socket: Socket;
  readonly #plan: SocketPlan;
  readonly #nextPing: Alarm;
  readonly #silence: Alarm;

  constructor(network: Network, tasks: Tasks, plan: SocketPlan) {
    this.#plan = plan;
    this.#nextPing = new Alarm(tasks);
    this.#silence = new Alarm(tasks);
    this.#silence.set(2 * timings.callTimeout, () => this.close());
    this.#socket = network.openSocket(plan.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH, {
      onOpen: () => this.#send({ op: 'join', token: plan.token, cursor: plan.cursor }),
      onText: (text) => tasks.guard(() => this.#receive(text)),
      onClose: () => tasks.guard(() => this.close()),
    });
  }

  call(name: CallName, input: unknown): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.#waiting.set(++this.#lastRef, { resolve, reject });
      this.#send({ op: 'call', ref: this.#lastRef, name, input });
    });
  }

  /** Closes the socket unless the server shows that it is there. */
  probe(withinMs: number): void {
    if (!this.joined) return;
    this.#nextPing.set(timings.heartbeat, () => this.probe(timings.callTimeout));
    if (!this.#silence.isSet) this.#silence.set(withinMs, () => this.close());
    this.#send({ op: 'ping' });
  }

  close(): void {
    if (this.#closed) return;
    this.#closed = true;
    this.joined = false;
    this.#nextPing.clear();
    this.#silence.clear();
    this.#socket.close();
    for (const { reject } of this.#waiting.values()) reject(new PagerError('offline'));
    this.#plan.onClose();
  }

  #send(frame: ClientFrame): void {
    if (!this.#closed) this.#socket.send(JSON.stringify(frame));
  }

  #receive(text: string): void {
    const frame = serverFrame.safeParse(parseJson(text)).data;
    if (this.#closed || !frame) return;
    this.#silence.clear();
    if (frame.op === 'page' && !this.joined) {
      this.joined = true;
      this.#nextPing.set(timings.heartbeat, () => this.probe(timings.callTimeout));
    }
    if (frame.op !== 'reply') {
      this.#plan.onFrame(frame);
      return;
    }
    const waiting = this.#waiting.get(frame.ref);
    this.#waiting.delete(frame.ref);
    if (frame.error) waiting?.reject(PagerError.from(frame.error));
    else waiting?.resolve(frame.output);
  }
}
