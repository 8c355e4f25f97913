import { type CallInput, DAY, isPagerError, PagerError } from '@nudge/protocol';
import { LruMap } from 'toad-cache';
import type { Context } from '../../context.ts';
import type { RateLimit } from '../../infra/rate-limits.ts';

/** Bytes of nudges that one user may add, so that no account can fill the host's disk. */
export const STORED_BYTES: RateLimit = { name: 'nudge-bytes', most: 100_000_000, perMs: 30 * DAY, scales: true };
/** A nudge's row, keys, events and index entries, beside its envelope. */
const ROW_BYTES = 700;
/** A node counts in memory and tells the database in steps of this size, so a send costs no statement of its own. */
const STEP_BYTES = 250_000;
const SENDERS_KEPT = 100_000;

/** Keeps count of what each user has sent. An urgent nudge counts too, but is never refused for it. */
export class Allowance {
  readonly #context: Context;
  readonly #uncounted = new LruMap<number>(SENDERS_KEPT);
  readonly #spentUntil = new LruMap<number>(SENDERS_KEPT);

  constructor(context: Context) {
    this.#context = context;
  }

  refusalFor(userId: string): PagerError | null {
    const retryAfterMs = (this.#spentUntil.get(userId) ?? 0) - this.#context.clock.now();
    if (retryAfterMs <= 0) return null;
    const message =
      'You have sent as many nudges as this server stores for one person in 30 days. Urgent ones still go.';
    return new PagerError('quota_exceeded', { message, retryAfterMs });
  }

  spend(userId: string, { sealed }: CallInput<'send_nudge'>): void {
    const bytes = (this.#uncounted.get(userId) ?? 0) + sealed.envelope.length + ROW_BYTES;
    this.#uncounted.set(userId, bytes < STEP_BYTES ? bytes : 0);
    if (bytes >= STEP_BYTES) void this.#context.pending.track(this.#count(userId, bytes));
  }

  async #count(userId: string, bytes: number): Promise<void> {
    const { rateLimits, db, clock, log } = this.#context;
    try {
      await rateLimits.take(STORED_BYTES, userId, db, bytes);
    } catch (error) {
      if (!isPagerError(error)) log.warn('sent bytes could not be counted', { error });
      else this.#spentUntil.set(userId, clock.now() + (error.body.retryAfterMs ?? 0));
    }
  }
}
