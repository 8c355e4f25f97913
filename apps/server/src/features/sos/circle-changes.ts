import type { Queryable } from '../../infra/db/database.ts';
import type { Transaction } from '../../infra/db/transaction.ts';
import { type Round, sosPush } from './pushes.ts';
import { SOS_TIMERS } from './timers.ts';

/**
 * Has the timers plan these senders' active SOSes again at once. A round needs the locks of a whole circle, which a
 * change between two people does not hold.
 */
export async function replan(tx: Transaction, senderIds: string[]): Promise<void> {
  const active = await tx.query(
    "update sos_events set next_alert_at = $2 where sender_id = any($1) and state = 'active' returning id",
    [senderIds, new Date(tx.now)],
  );
  if (active.length > 0) tx.afterCommit(() => tx.context.scheduler.wake(SOS_TIMERS));
}

/** The user and each other no longer see one another's SOS, and a responder who leaves this way has withdrawn. */
export async function stopSharing(tx: Transaction, userId: string, otherIds: string[]): Promise<void> {
  const dropped = await tx.query<Round & { active: boolean }>(
    `with ended as (
       select sos_id, sender_id, user_id, round, state = 'active' as active, responded_at is not null as responding
       from sos_recipients join sos_events on id = sos_id
       where shared and (sender_id = $1 and user_id = any($2) or sender_id = any($2) and user_id = $1)
     ), dropped as (
       update sos_recipients r
       set shared = false, rung = false, alerted_at = null, delivered_at = null, responded_at = null, response = null
       from ended s where r.sos_id = s.sos_id and r.user_id = s.user_id
     ), withdrawn as (
       update sos_events set withdrawn_by = user_id from ended where id = sos_id and active and responding
     )
     select sos_id as "sosId", sender_id as "senderId", user_id as "userId", round, active from ended`,
    [userId, otherIds],
  );
  for (const round of dropped.filter(({ active }) => active)) tx.push(sosPush('stop', round, tx.now));
  await replan(tx, [userId, ...otherIds]);
}

/** A device that was away for as long as the two were apart never saw them part, and still follows what it did then. */
export async function resumeSharing(tx: Transaction, userId: string, otherId: string): Promise<void> {
  const ended = await tx.query<{ sos_id: string; user_id: string }>(
    `select sos_id, user_id from sos_recipients join sos_events on id = sos_id
     where not shared and (sender_id = $1 and user_id = $2 or sender_id = $2 and user_id = $1)`,
    [userId, otherId],
  );
  for (const { user_id, sos_id } of ended) tx.emit(user_id, 'sos.changed', sos_id);
  await replan(tx, [userId, otherId]);
}

/** Whether this user can be reached may have changed. Their contacts must be locked. */
export async function announceReach(tx: Transaction, userId: string): Promise<void> {
  const concerned = await tx.query<{ id: string; sender_id: string }>(
    `select s.id, s.sender_id from connections c join sos_events s on s.sender_id = c.owner_id and s.state = 'active'
     where c.other_id = $1 and c.state = 'accepted'`,
    [userId],
  );
  for (const sos of concerned) tx.emit(sos.sender_id, 'sos.changed', sos.id);
}

export async function ownSosIds(db: Queryable, userId: string): Promise<string[]> {
  const own = await db.query<{ id: string }>('select id from sos_events where sender_id = $1', [userId]);
  return own.map((sos) => sos.id);
}
