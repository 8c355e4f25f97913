import type { Socket, SocketHandlers } from '@nudge/client';
import { connectWebSocket } from '@nudge/client-node';
import type { ClientFrame, ServerFrame } from '@nudge/protocol';
import type { WebSocket } from 'ws';
import type { Activity } from '../../world/activity.ts';
import type { Faults } from './faults.ts';

export interface Wire {
  activity: Activity;
  faults: Faults;
  onRequest(traffic: string): void;
  rewrite(json: string): string;
}

/** A real WebSocket with faults. A stream cannot lose one frame, so a lost frame takes the socket with it. */
export class FaultySocket implements Socket {
  private readonly real: WebSocket;
  private readonly handlers: SocketHandlers;
  private readonly wire: Wire;
  /** What the server still has to answer: a call by its ref, the join, and the opening and closing handshakes. */
  private readonly awaited = new Map<number | 'open' | 'join' | 'close', () => void>();
  private readonly callNames = new Map<number, string>();
  private swallowsAll = false;
  private endedForEngine = false;

  constructor(url: string, handlers: SocketHandlers, wire: Wire) {
    this.handlers = handlers;
    this.wire = wire;
    this.awaited.set('open', wire.activity.begin());
    this.real = connectWebSocket(url, {
      onOpen: () => {
        this.answered('open');
        if (this.reachesEngine) handlers.onOpen();
      },
      onText: (text) => this.receive(text),
      onClose: () => {
        this.awaitNothing();
        if (!this.swallowsAll) this.endForEngine();
      },
    });
  }

  get isGone(): boolean {
    return this.endedForEngine && this.real.readyState === this.real.CLOSED;
  }

  send(text: string): void {
    const frame: ClientFrame = JSON.parse(text);
    const traffic = frame.op === 'call' ? frame.name : frame.op;
    if (frame.op === 'call') this.callNames.set(frame.ref, frame.name);
    this.wire.onRequest(traffic);
    const pass = (): void => {
      if (!this.carriesTraffic) return;
      if (frame.op !== 'ping') this.awaited.set(frame.op === 'call' ? frame.ref : 'join', this.wire.activity.begin());
      this.wire.activity.touch();
      this.real.send(text);
    };
    if (this.carriesTraffic) this.wire.faults.route('request', traffic, pass, () => this.cut());
  }

  close(): void {
    if (this.swallowsAll) queueMicrotask(() => this.endForEngine());
    else this.cut();
  }

  /** Both ends learn that it has closed. */
  cut(): void {
    queueMicrotask(() => this.endForEngine());
    if (this.real.readyState === this.real.CLOSED || this.awaited.has('close')) return;
    this.awaited.set('close', this.wire.activity.begin());
    if (this.swallowsAll) this.real.terminate();
    else this.real.close();
  }

  /** Nothing gets through in either direction, and neither end is told. */
  blackHole(): void {
    if (!this.carriesTraffic) return;
    this.swallowsAll = true;
    this.real.pause();
    this.awaitNothing();
  }

  cutIfBlackHoled(): void {
    if (this.swallowsAll) this.cut();
  }

  /** Resolves once each end has read all that the other had written: a pong cannot overtake earlier frames. */
  async flush(): Promise<void> {
    if (this.swallowsAll || this.real.readyState === this.real.CLOSED || this.awaited.has('open')) return;
    await new Promise<void>((resolve) => {
      const done = (): void => {
        this.real.off('pong', done).off('close', done);
        resolve();
      };
      this.real.on('pong', done).on('close', done).ping();
    });
  }

  private get carriesTraffic(): boolean {
    return !this.swallowsAll && this.real.readyState === this.real.OPEN;
  }

  private get reachesEngine(): boolean {
    return !this.swallowsAll && !this.endedForEngine;
  }

  private receive(text: string): void {
    const frame: ServerFrame = JSON.parse(text);
    this.wire.activity.touch();
    if (frame.op === 'reply') this.answered(frame.ref);
    if (frame.op === 'page') this.answered('join');
    const traffic = frame.op === 'reply' ? (this.callNames.get(frame.ref) ?? '') : frame.op;
    const pass = (): void => {
      if (this.reachesEngine) this.handlers.onText(this.wire.rewrite(text));
    };
    if (this.reachesEngine) this.wire.faults.route('reply', traffic, pass, () => this.cut());
  }

  private answered(key: number | 'open' | 'join'): void {
    this.awaited.get(key)?.();
    this.awaited.delete(key);
  }

  private awaitNothing(): void {
    for (const finish of this.awaited.values()) finish();
    this.awaited.clear();
  }

  private endForEngine(): void {
    if (this.endedForEngine) return;
    this.endedForEngine = true;
    this.wire.activity.touch();
    this.handlers.onClose();
  }
}
