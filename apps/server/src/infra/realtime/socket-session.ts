import {
  type CallName,
  type ClientFrame,
  calls,
  clientFrame,
  PagerError,
  parseInput,
  toTimestamp,
} from '@nudge/protocol';
import * as z from 'zod';
import type { Context } from '../../context.ts';
import { type Dispatch, isCallName, toRefusal } from '../dispatch.ts';
import { isPressing, priorityOf } from '../overload.ts';
import type { Outlet } from './outlet.ts';
import { Subscriber } from './subscriber.ts';

export interface SocketServices {
  context: Context;
  dispatch: Dispatch;
  join(subscriber: Subscriber): Promise<void>;
}

type Frame<Op extends ClientFrame['op']> = Extract<ClientFrame, { op: Op }>;
type Received = [frame: ClientFrame, bytes: number];

/** Past this many unanswered calls the socket is not read, so a fast sender waits rather than fills memory. */
const MOST_UNANSWERED = 256;

const compiledFrame = z.compile(clientFrame);

function parseFrame(text: string): ClientFrame {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new PagerError('invalid_input', { message: 'A frame must be JSON.' });
  }
  return parseInput(compiledFrame, json);
}

/** One socket's side of the protocol: the join, then calls and pings. */
export class SocketSession {
  /** Sweeps since the device last gave a sign of life. Before the join, nothing counts as one. */
  silentSweeps = 0;
  readonly outlet: Outlet;
  readonly #services: SocketServices;
  #subscriber: Subscriber | null = null;
  /** What arrived while the join's token was being checked. */
  #early: Received[] | null = null;
  #unanswered = 0;

  constructor(services: SocketServices, outlet: Outlet) {
    this.#services = services;
    this.outlet = outlet;
  }

  get hasJoined(): boolean {
    return this.#subscriber !== null;
  }

  noteLife(): void {
    if (this.#subscriber) this.silentSweeps = 0;
  }

  receive(text: string): void {
    if (!this.outlet.isOpen) return;
    this.noteLife();
    try {
      this.#handle(parseFrame(text), text.length);
    } catch (error) {
      this.#refuse(error);
    }
  }

  end(): void {
    if (this.#subscriber) this.#services.context.hub.unsubscribe(this.#subscriber);
  }

  #handle(frame: ClientFrame, bytes: number): void {
    const { context } = this.#services;
    const subscriber = this.#subscriber;
    if (this.#early) this.#early.push([frame, bytes]);
    else if (!subscriber) {
      if (frame.op !== 'join') throw new PagerError('unauthorized');
      context.pending.track(this.#join(frame)).catch((error) => this.#refuse(error));
    } else if (frame.op === 'call') void this.#call(subscriber, frame, bytes);
    else if (frame.op === 'ping') subscriber.send({ op: 'pong', now: toTimestamp(context.clock.now()) });
    else throw new PagerError('invalid_input', { message: 'This socket has already joined.' });
  }

  async #join({ token, cursor }: Frame<'join'>): Promise<void> {
    const { context, join } = this.#services;
    const early: Received[] = [];
    this.#early = early;
    this.outlet.socket.pause();
    const caller = await context.tokens.verify(token).finally(() => this.outlet.socket.resume());
    if (caller.scope !== 'device') throw new PagerError('unauthorized');
    if (!this.outlet.isOpen) return;
    this.#subscriber = new Subscriber(context, this.outlet, caller, cursor);
    this.#early = null;
    this.noteLife();
    const joined = join(this.#subscriber);
    for (const received of early) this.#handle(...received);
    await joined;
  }

  async #call(subscriber: Subscriber, { ref, name, input }: Frame<'call'>, bytes: number): Promise<void> {
    const { context, dispatch } = this.#services;
    if (++this.#unanswered === MOST_UNANSWERED) this.outlet.socket.pause();
    try {
      if (isCallName(name) && calls[name].auth === 'none') {
        throw new PagerError('invalid_input', { message: 'That call is made over HTTP.' });
      }
      const output = await dispatch({ name, input, bytes, caller: subscriber.caller, client: '' });
      subscriber.send({ op: 'reply', ref, output }, !isPressing(priorityOf(name as CallName, input)));
    } catch (error) {
      subscriber.send({ op: 'reply', ref, error: toRefusal(error, context.log, 'socket').body });
    }
    if (this.#unanswered-- === MOST_UNANSWERED) this.outlet.socket.resume();
  }

  #refuse(error: unknown): void {
    this.outlet.sayBye(toRefusal(error, this.#services.context.log, 'socket'));
  }
}
