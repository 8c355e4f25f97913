import { fromTimestamp, SECOND } from '@nudge/protocol';
import type { Clock } from '../ports.ts';
import { Listeners } from '../tasks.ts';

/** Less than this is the drift of two clocks, or a reply's way through the network. */
const NOTICEABLE = 2 * SECOND;

/** The server's clock: its last word plus the time since. What the device's own date reads plays no part. */
export class ServerTime {
  /** The server's word moved the time noticeably, so timers that were set by it are off. */
  readonly jumps = new Listeners();
  readonly #clock: Clock;
  #aheadOfMonotonic = 0;
  #aheadOfWall = 0;
  #heard = false;

  constructor(clock: Clock) {
    this.#clock = clock;
    this.assumeOffset(0);
  }

  /** Monotonic time stands still while many devices sleep, so a date that has run ahead of it counts as a sleep. */
  now(): number {
    const earliest = this.earliest();
    const byWall = Math.round(this.#clock.wallTime() + this.#aheadOfWall);
    return byWall - earliest > NOTICEABLE ? byWall : earliest;
  }

  /** Leaves out any sleep, which looks just like a date that was put forward. Rings end by this, so never too soon. */
  earliest(): number {
    return Math.round(this.#clock.monotonicTime() + this.#aheadOfMonotonic);
  }

  /** False while the time rests on the device's own date. */
  get isHeard(): boolean {
    return this.#heard;
  }

  /** How far the server's clock is ahead of the device's date. */
  get offset(): number {
    return this.now() - this.#clock.wallTime();
  }

  /** A guess for the moments before the server has spoken. */
  assumeOffset(offset: number): void {
    this.#anchor(this.#clock.wallTime() + offset);
  }

  /** From the reply to a question just asked. */
  set(serverNow: string): void {
    this.#hear(fromTimestamp(serverNow));
  }

  /** From a frame that may have waited in a buffer for any length of time. */
  atLeast(serverNow: string): void {
    this.#hear(Math.max(fromTimestamp(serverNow), this.#heard ? this.earliest() : 0));
  }

  #hear(now: number): void {
    const isJump = [this.earliest(), this.now()].some((believed) => Math.abs(now - believed) > NOTICEABLE);
    this.#anchor(now);
    this.#heard = true;
    if (isJump) this.jumps.emit();
  }

  #anchor(now: number): void {
    this.#aheadOfMonotonic = now - this.#clock.monotonicTime();
    this.#aheadOfWall = now - this.#clock.wallTime();
  }
}
