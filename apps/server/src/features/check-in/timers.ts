import { fromOptionalTimestamp, fromTimestamp } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { Queryable } from '../../infra/db/database.ts';
import { transact } from '../../infra/db/transaction.ts';
import type { Job } from '../../infra/scheduler/scheduler.ts';
import { withContacts } from '../circle/index.ts';
import { raiseMissedCheckIns } from '../sos/index.ts';
import { nextDaily } from './deadlines.ts';
import { moveDeadline, readTimers, warn } from './store.ts';

const BATCH = 50;

async function runDue(context: Context): Promise<boolean> {
  const due = await context.sosDb.query<{ user_id: string }>(
    `select user_id from check_ins where wake_at <= $1 order by wake_at limit ${BATCH}`,
    [new Date(context.clock.now())],
  );
  if (due.length === 0) return false;
  const userIds = due.map((row) => row.user_id);
  const lock = (db: Queryable): Promise<string[]> => withContacts(db, userIds);
  await transact(context, { lock, sos: true }, async (tx) => {
    // Read again under the lock, since a check-in or another node may have come first.
    const woken = (await readTimers(tx, userIds)).filter((timer) => fromTimestamp(timer.wakeAt) <= tx.now);
    const { missed = [], near = [] } = Object.groupBy(woken, (timer) =>
      fromTimestamp(timer.dueAt) <= tx.now ? 'missed' : 'near',
    );
    tx.afterCommit(() => {
      for (const { wakeAt } of woken)
        context.metrics?.timerFired('check_in', context.clock.now() - fromTimestamp(wakeAt));
    });
    await warn(tx, near);
    for (const timer of missed) await moveDeadline(tx, timer, timer.daily && nextDaily(timer.daily, tx.now));
    await raiseMissedCheckIns(
      tx,
      missed.map(({ userId, id, sealed }) => ({ userId, checkInId: id, sealed })),
    );
  });
  return true;
}

export function checkInTimers(context: Context): Job {
  return {
    name: 'check-in-timers',
    run: () => runDue(context),
    async nextDueAt() {
      const [next] = await context.sosDb.query<{ at: string | null }>('select min(wake_at) as at from check_ins', []);
      return fromOptionalTimestamp(next?.at ?? null);
    },
  };
}
