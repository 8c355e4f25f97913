import { setTimeout as delay } from 'node:timers/promises';
import { DAY, fromOptionalTimestamp, MINUTE, SECOND } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import type { Queryable } from '../../infra/db/database.ts';
import type { Job } from '../../infra/scheduler/scheduler.ts';
import { type Stretch, type Sweep, sweeps } from './sweeps.ts';

/** Of 8 KiB each. Walking a table by its pages needs no index, and makes every step equally small. */
const PAGES_PER_STEP = 32;
/** Inside a large table, a step is followed by a rest this many times as long. */
const REST_FACTOR = 4;

type Claim = { sweep: Sweep; stretch: Stretch; isLast: boolean } | { dueAt: number };

/** Moves the walk on before the work is done: a stretch whose sweep fails is simply met again tomorrow. */
async function claimStep(db: Queryable, now: number): Promise<Claim> {
  const [walk] = await db.query<{ sweep: number; page: number; due_at: string | null }>(
    'select * from retention_walk for update',
  );
  const move = (sweep: number, page: number, dueAt: number): Promise<unknown> =>
    db.query('update retention_walk set sweep = $1, page = $2, due_at = $3', [sweep, page, new Date(dueAt)]);

  const dueAt = fromOptionalTimestamp(walk?.due_at ?? null);
  if (dueAt !== null && dueAt > now && dueAt <= now + DAY) return { dueAt };
  const sweep = sweeps[walk?.sweep ?? 0];
  // A walk has ended, the database is new, or the clock was once far ahead.
  if (!walk || !sweep || dueAt === null || dueAt > now) {
    await move(0, 0, now + DAY);
    return { dueAt: now + DAY };
  }
  const [size] = await db.query<{ pages: number }>(
    `select pg_relation_size($1) / current_setting('block_size')::int as pages`,
    [sweep.table],
  );
  const end = walk.page + PAGES_PER_STEP;
  const isLast = end >= (size?.pages ?? 0);
  await (isLast ? move(walk.sweep + 1, 0, dueAt) : move(walk.sweep, end, dueAt));
  return { sweep, stretch: [`(${walk.page},0)`, `(${end},0)`], isLast };
}

function walkTables(context: Context): Job {
  const { db, clock } = context;
  let dueAt = 0;
  return {
    name: 'retention',
    pollMs: 10 * MINUTE,
    async run(): Promise<boolean> {
      const now = clock.now();
      if (now < dueAt && dueAt <= now + DAY) return false;
      const startedAt = performance.now();
      const claim = await db.atomically((tx) => claimStep(tx, now));
      if ('dueAt' in claim) {
        dueAt = claim.dueAt;
        return false;
      }
      await claim.sweep.run(context, claim.stretch, (ms) => new Date(now - ms));
      if (!claim.isLast) await delay(Math.min(SECOND, REST_FACTOR * (performance.now() - startedAt)));
      return true;
    },
  };
}

export const retention: Feature = { jobs: (context) => [walkTables(context)] };
