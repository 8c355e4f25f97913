import { fromTimestamp } from '@nudge/protocol';
import type { Clock } from '../ports.ts';

/** The server's clock: its last word plus monotonic time, so the device's own date plays no part. */
export class ServerTime {
  readonly #clock: Clock;
  #aheadOfMonotonic = 0;
  #heard = false;

  constructor(clock: Clock) {
    this.#clock = clock;
    this.assumeOffset(0);
  }

  now(): number {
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
    this.#aheadOfMonotonic = this.#clock.wallTime() + offset - this.#clock.monotonicTime();
  }

  /** From the reply to a question just asked. */
  set(serverNow: string): void {
    this.#aheadOfMonotonic = fromTimestamp(serverNow) - this.#clock.monotonicTime();
    this.#heard = true;
  }

  /** From a frame that may have waited in a buffer for any length of time. */
  atLeast(serverNow: string): void {
    if (!this.#heard || fromTimestamp(serverNow) > this.now()) this.set(serverNow);
  }
}
