import type { CallName } from '@nudge/protocol';

/**
 * A call, over HTTP or the socket; a media transfer; the socket's `join` and `ping` (requests); one of the frames
 * that the server sends by itself (replies); or `*` for all of these.
 */
export type Traffic = CallName | 'upload' | 'download' | 'join' | 'ping' | 'page' | 'location' | 'push' | 'pong' | '*';
export type Direction = 'request' | 'reply';
export type Effect = 'drop' | 'hold' | 'bad_gateway';

export class Fault {
  /** How often it has struck. */
  hits = 0;
  readonly direction: Direction;
  readonly effect: Effect;
  private readonly traffic: Traffic;
  private times: number;
  private readonly held: (() => void)[] = [];

  constructor(direction: Direction, effect: Effect, traffic: Traffic, times: number) {
    this.direction = direction;
    this.effect = effect;
    this.traffic = traffic;
    this.times = times;
  }

  appliesTo(direction: Direction, traffic: string): boolean {
    return this.hits < this.times && this.direction === direction && ['*', traffic].includes(this.traffic);
  }

  hold(resume: () => void): void {
    this.held.push(resume);
  }

  /** Ends the fault, and lets through what it held, in order. */
  release(): void {
    this.times = 0;
    for (const resume of this.held.splice(0)) resume();
  }
}

export class Faults {
  private readonly all: Fault[] = [];

  add(fault: Fault): Fault {
    this.all.push(fault);
    return fault;
  }

  /** Passes one request or reply on: now, once it is released, or, when it is lost, not at all. */
  route(direction: Direction, traffic: string, pass: () => void, lose: (effect: Effect) => void): void {
    const fault = this.all.find((candidate) => candidate.appliesTo(direction, traffic));
    if (fault) fault.hits++;
    if (!fault) pass();
    else if (fault.effect === 'hold') fault.hold(pass);
    else lose(fault.effect);
  }

  releaseAll(): void {
    for (const fault of this.all.splice(0)) fault.release();
  }
}
