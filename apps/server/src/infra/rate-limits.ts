import { fromTimestamp, PagerError, SECOND } from '@nudge/protocol';
import type { Context } from '../context.ts';
import type { Queryable } from './db/database.ts';

export interface RateLimit {
  name: string;
  most: number;
  perMs: number;
  /** Whether the host's factor raises it. One that guards a sign-in code never scales. */
  scales?: boolean;
}

/** Counted in Postgres, so they hold across nodes. A subject is stored only as a keyed hash. */
export interface RateLimits {
  /** Counts one use, or `amount`, and refuses with `rate_limited` past the limit. Inside a transaction, pass it as `db`. */
  take(limit: RateLimit, subject: string, db?: Queryable, amount?: number): Promise<void>;
  forget(db: Queryable, subjects: string[]): Promise<void>;
}

export function createRateLimits(context: Pick<Context, 'db' | 'clock' | 'config' | 'hash'>): RateLimits {
  return {
    async take(limit: RateLimit, subject: string, db: Queryable = context.db, amount = 1): Promise<void> {
      const now = context.clock.now();
      const [window] = await db.query<{ count: number; resets_at: string }>(
        `insert into rate_limits as r values ($1, $2, $5, $4)
         on conflict (subject_hash, name) do update set
           count = case when r.resets_at > $3 then r.count + $5 else $5 end,
           resets_at = case when r.resets_at > $3 then r.resets_at else $4 end
         returning count, resets_at`,
        [context.hash(subject), limit.name, new Date(now), new Date(now + limit.perMs), amount],
      );
      if (window && window.count > limit.most * (limit.scales ? context.config.rateLimitFactor : 1)) {
        throw new PagerError('rate_limited', { retryAfterMs: fromTimestamp(window.resets_at) - now });
      }
    },
    async forget(db: Queryable, subjects: string[]): Promise<void> {
      await db.query('delete from rate_limits where subject_hash = any($1)', [subjects.map(context.hash)]);
    },
  };
}

const FLOOD_WINDOW = 10 * SECOND;
export const CALLS_PER_FLOOD_WINDOW = 2000;

/** Stops a device that calls without end before it costs any database work. It guards one node, so it counts in memory. */
export function createFloodGuard(factor: number): (deviceId: string) => void {
  const counts = new Map<string, number>();
  let resetsAt = 0;
  return (deviceId) => {
    const now = performance.now();
    if (now >= resetsAt) {
      counts.clear();
      resetsAt = now + FLOOD_WINDOW;
    }
    const count = (counts.get(deviceId) ?? 0) + 1;
    counts.set(deviceId, count);
    if (count > CALLS_PER_FLOOD_WINDOW * factor) {
      throw new PagerError('rate_limited', { retryAfterMs: Math.ceil(resetsAt - now) });
    }
  };
}
