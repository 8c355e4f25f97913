import { randomUUID } from 'node:crypto';
import { FINAL_ROUND, limits, PagerError, type Sealed, type SosUpdate } from '@nudge/protocol';
import type { Transaction } from '../../infra/db/transaction.ts';
import { noticePush } from '../../infra/push/queue.ts';
import { leaveOutOfSos } from '../circle/index.ts';
import { announceToRecipients, escalate } from './escalation.ts';
import { type Round, sosPush } from './pushes.ts';

interface Start {
  sosId: string;
  senderId: string;
  checkInId: string | null;
  update: Sealed & { type: SosUpdate['type']; writtenAt: number };
}

export interface MissedCheckIn {
  userId: string;
  checkInId: string;
  sealed: Sealed;
}

async function insert(tx: Transaction, { sosId, senderId, checkInId, update }: Start): Promise<void> {
  await tx.query(
    `with started as (
       insert into sos_events (id, sender_id, state, started_at, escalated_at, check_in_id)
       values ($1, $2, 'active', $3, $3, $4)
     )
     insert into sos_updates values ($1, $5, $6, $7, least($8, $3::timestamptz))`,
    [
      sosId,
      senderId,
      new Date(tx.now),
      checkInId,
      update.type,
      update.envelope,
      update.keys,
      new Date(update.writtenAt),
    ],
  );
}

/** An SOS is never rate-limited, so this is what keeps one account from filling the disk with them. */
export async function forgetOldestEnded(tx: Transaction, senderId: string): Promise<void> {
  await tx.query(
    `delete from sos_events where id = any(array(
       select id from sos_events where sender_id = $1 and state <> 'active' order by ended_at desc offset $2))`,
    [senderId, limits.endedSosPerUser - 1],
  );
}

/** Ends an active SOS, deletes its position and stops its ringing. */
export async function endSos(
  tx: Transaction,
  sos: { id: string; senderId: string },
  safe: string | null,
): Promise<void> {
  await forgetOldestEnded(tx, sos.senderId);
  const recipients = await tx.query<Round & { silencedRound: number }>(
    `with ended as (
       update sos_events set state = $2, safe = $3, ended_at = $4, next_alert_at = null, withdrawn_by = null where id = $1
     ), erased as (
       delete from sos_updates where sos_id = $1
     )
     update sos_recipients set response = null where sos_id = $1 and shared
     returning sos_id as "sosId", $5::uuid as "senderId", user_id as "userId", round, silenced_round as "silencedRound"`,
    [sos.id, safe === null ? 'replaced' : 'resolved', safe, new Date(tx.now), sos.senderId],
  );
  tx.emit(sos.senderId, 'sos.changed', sos.id);
  for (const recipient of recipients) {
    tx.emit(recipient.userId, 'sos.changed', sos.id);
    // Only "I'm safe" is final, so that no phone can take a replacement for it.
    if (safe !== null) tx.push(sosPush('stop', { ...recipient, round: FINAL_ROUND }, tx.now));
    else if (recipient.round > recipient.silencedRound) tx.push(sosPush('stop', recipient, tx.now));
  }
}

/** Whoever could see the old SOS, and has not been left out since, sees the new one and is rung in their tier's turn. */
async function carryOver(tx: Transaction, fromId: string, toId: string): Promise<void> {
  await tx.query(
    `insert into sos_recipients (sos_id, user_id, tier, rung, round, rung_at)
     select $2, user_id, tier, false, 0, $3 from sos_recipients r
     where sos_id = $1 and shared and (
       select in_sos from sos_events s join connections on owner_id = s.sender_id and other_id = r.user_id where s.id = $1)`,
    [fromId, toId, new Date(tx.now)],
  );
  await announceToRecipients(tx, [toId]);
}

export async function startSos(tx: Transaction, start: Start, leftOut: readonly string[]): Promise<void> {
  const { sosId, senderId } = start;
  const rows = await tx.query<{ id: string; senderId: string }>(
    `select id, sender_id as "senderId" from sos_events where id = $1 or (sender_id = $2 and state = 'active')`,
    [sosId, senderId],
  );
  if (rows.some((sos) => sos.senderId !== senderId)) throw new PagerError('conflict');
  if (rows.some((sos) => sos.id === sosId)) return;

  await leaveOutOfSos(tx, senderId, leftOut);
  const [replaced] = rows;
  if (replaced) await endSos(tx, replaced, null);
  await insert(tx, start);
  if (replaced) await carryOver(tx, replaced.id, sosId);
  await escalate(tx, [sosId]);
}

/** Clears the responses of these senders' active SOSes and alerts everyone: a second alarm must delay nobody's round. */
async function restart(tx: Transaction, senderIds: string[]): Promise<Map<string, string>> {
  const rows = await tx.query<{ id: string; sender_id: string }>(
    `with restarted as (
       update sos_events set escalated_at = $2, circle_open = true, repeats = 0, withdrawn_by = null
       where sender_id = any($1) and state = 'active' returning id, sender_id
     ), cleared as (
       update sos_recipients set rung = false, responded_at = null, response = null
       where sos_id = any(array(select id from restarted))
     )
     select * from restarted`,
    [senderIds, new Date(tx.now)],
  );
  await announceToRecipients(
    tx,
    rows.map((row) => row.id),
  );
  return new Map(rows.map((row) => [row.sender_id, row.id]));
}

/** An SOS that is already active keeps its message and position. The users and their circles must be locked. */
export async function raiseMissedCheckIns(tx: Transaction, missed: readonly MissedCheckIn[]): Promise<void> {
  if (missed.length === 0) return;
  const restarted = await restart(
    tx,
    missed.map(({ userId }) => userId),
  );
  const sosIds: string[] = [];
  for (const { userId, checkInId, sealed } of missed) {
    const sosId = restarted.get(userId) ?? randomUUID();
    if (!restarted.has(userId)) {
      await insert(tx, { sosId, senderId: userId, checkInId, update: { ...sealed, type: 'check-in', writtenAt: 0 } });
    }
    tx.push(noticePush('sos', { id: sosId, from: userId, to: userId }, tx.now));
    sosIds.push(sosId);
  }
  await escalate(tx, sosIds);
}
