import { fromTimestamp, timings } from '@nudge/protocol';
import type { Queryable } from '../../infra/db/database.ts';
import type { Transaction } from '../../infra/db/transaction.ts';

const RESUMED_NUDGES = 100;

/**
 * A device that read its log while the two were apart passed over their last nudges and receipts.
 * Logging the end of the thread again brings every device to the same view.
 */
export async function resumeThread(tx: Transaction, userId: string, otherId: string): Promise<void> {
  const last = await tx.query<{ id: string; sender_id: string; recipient_id: string; has_siblings: boolean }>(
    `select id, sender_id, recipient_id,
       (select cardinality(device_ids) > 1 from user_states where user_id = sender_id) as has_siblings
     from nudges where sender_id = $1 and recipient_id = $2 or sender_id = $2 and recipient_id = $1
     order by created_at desc, id desc limit $3`,
    [userId, otherId, RESUMED_NUDGES],
  );
  for (const nudge of last.reverse()) {
    tx.emit(nudge.recipient_id, 'nudge.received', nudge.id);
    tx.emit(nudge.sender_id, nudge.has_siblings ? 'nudge.sent' : 'nudge.status', nudge.id);
  }
}

/** Silences what is ringing between a user and these others, either way. */
export async function stopRinging(tx: Transaction, userId: string, otherIds: string[]): Promise<void> {
  const ringing = await tx.query<{ id: string; sender_id: string; recipient_id: string; created_at: string }>(
    `select id, sender_id, recipient_id, created_at from nudges
     where (sender_id = $1 and recipient_id = any($2) or sender_id = any($2) and recipient_id = $1)
       and urgent and rings and created_at > $3 and coalesce(ack_at, cancelled_at) is null`,
    [userId, otherIds, new Date(tx.now - timings.ring)],
  );
  await tx.query(
    `delete from pushes where payload ->> 'subject' = 'nudge' and payload ->> 'alert' <> 'stop'
       and (payload ->> 'from' = $1 and payload ->> 'to' = any($2) or payload ->> 'to' = $1 and payload ->> 'from' = any($2))`,
    [userId, otherIds],
  );
  for (const { id, sender_id: from, recipient_id: to, created_at } of ringing) {
    const deadline = fromTimestamp(created_at) + timings.ring;
    tx.push({ subject: 'nudge', id, alert: 'stop', round: 0, from, to, sentAt: tx.now, deadline });
  }
}

export async function deleteThreads(db: Queryable, userId: string, otherIds: string[]): Promise<string[]> {
  const deleted = await db.query<{ id: string }>(
    'delete from nudges where sender_id = $1 or (sender_id = any($2) and recipient_id = $1) returning id',
    [userId, otherIds],
  );
  return deleted.map((nudge) => nudge.id);
}
