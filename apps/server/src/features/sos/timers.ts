import { DAY, fromOptionalTimestamp, fromTimestamp, HOUR } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { Queryable } from '../../infra/db/database.ts';
import { transact } from '../../infra/db/transaction.ts';
import type { Job } from '../../infra/scheduler/scheduler.ts';
import { withContacts } from '../circle/index.ts';
import { escalate } from './escalation.ts';

export const SOS_TIMERS = 'sos-timers';

const BATCH = 200;
/** Until then, a repeat of its start changes nothing. */
const ENDED_SOS_KEPT = 365 * DAY;

/**
 * The sender's lock is the claim: a node that gets it second finds nothing due. A plan that is not due rings nobody,
 * so a round is never doubled.
 */
async function runDue(context: Context): Promise<boolean> {
  const due = await context.sosDb.query<{ id: string; sender_id: string }>(
    `select id, sender_id from sos_events where next_alert_at <= $1 order by next_alert_at limit ${BATCH}`,
    [new Date(context.clock.now())],
  );
  if (due.length === 0) return false;
  const senderIds = due.map((sos) => sos.sender_id);
  const lock = (db: Queryable): Promise<string[]> => withContacts(db, senderIds);
  await transact(context, { lock, sos: true }, async (tx) => {
    const stillDue = await tx.query<{ id: string; due_at: string }>(
      'select id, next_alert_at as due_at from sos_events where id = any($1) and next_alert_at <= $2',
      [due.map((sos) => sos.id), new Date(tx.now)],
    );
    tx.afterCommit(() => {
      for (const sos of stillDue) context.metrics?.timerFired('sos', context.clock.now() - fromTimestamp(sos.due_at));
    });
    await escalate(
      tx,
      stillDue.map((sos) => sos.id),
    );
  });
  return true;
}

export function sosJobs(context: Context): Job[] {
  const timers: Job = {
    name: SOS_TIMERS,
    run: () => runDue(context),
    async nextDueAt() {
      const [next] = await context.sosDb.query<{ at: string | null }>(
        'select min(next_alert_at) as at from sos_events',
        [],
      );
      return fromOptionalTimestamp(next?.at ?? null);
    },
  };
  const sweep: Job = {
    name: 'sos-sweep',
    pollMs: HOUR,
    async run() {
      const swept = await context.db.query(
        `delete from sos_events where id = any(array(
           select id from sos_events where ended_at < $1 limit ${BATCH} for update skip locked)) returning id`,
        [new Date(context.clock.now() - ENDED_SOS_KEPT)],
      );
      return swept.length > 0;
    },
  };
  return [timers, sweep];
}
