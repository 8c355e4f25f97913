import { fromTimestamp, PagerError } from '@nudge/protocol';
import type { Caller, Handler } from '../../feature.ts';
import type { Queryable } from '../../infra/db/database.ts';
import { type Transaction, transact } from '../../infra/db/transaction.ts';
import { confirmPushes, noticePush } from '../../infra/push/queue.ts';
import { withContacts } from '../circle/index.ts';
import { announceToRecipients, escalate } from './escalation.ts';
import { type Round, sosPush } from './pushes.ts';
import { senderSharingWith } from './sharing.ts';

interface Recipient extends Round {
  active: boolean;
  delivered: boolean;
  responding: boolean;
  silencedRound: number;
  rungAt: string;
}

async function readRecipient(tx: Transaction, sosId: string, userId: string): Promise<Recipient> {
  const [recipient] = await tx.query<Recipient>(
    `select sos_id as "sosId", sender_id as "senderId", user_id as "userId", round, silenced_round as "silencedRound",
       state = 'active' as active, delivered_at is not null as delivered, responded_at is not null as responding,
       rung_at as "rungAt"
     from sos_recipients join sos_events on id = sos_id where sos_id = $1 and user_id = $2 and shared`,
    [sosId, userId],
  );
  if (!recipient) throw new PagerError('not_found');
  return recipient;
}

/** Notes that a device has the SOS, and silences the recipient's other devices up to `round`. */
async function noteReceipt(tx: Transaction, recipient: Recipient, caller: Caller, round: number): Promise<void> {
  const { sosId, senderId, userId, delivered } = recipient;
  // A round that has not rung yet cannot be acknowledged.
  const silenced = Math.min(round, recipient.round);
  const silences = silenced > recipient.silencedRound;
  await confirmPushes(tx, caller.deviceId, sosId);
  if (delivered && !silences) return;
  await tx.query(
    `update sos_recipients set delivered_at = coalesce(delivered_at, $3), silenced_round = greatest(silenced_round, $4)
     where sos_id = $1 and user_id = $2`,
    [sosId, userId, new Date(tx.now), silenced],
  );
  if (!delivered) {
    tx.emit(senderId, 'sos.changed', sosId);
    tx.afterCommit(() => tx.context.metrics?.delivered('sos', tx.now - fromTimestamp(recipient.rungAt)));
  }
  if (silences) {
    tx.emit(userId, 'sos.changed', sosId);
    tx.push(sosPush('stop', { ...recipient, round: silenced }, tx.now), { exceptDeviceId: caller.deviceId });
  }
}

export const confirm: Handler<'confirm_sos'> = async ({ context, caller, input: { sosId, silencedRound = 0 } }) => {
  const lock = (db: Queryable): Promise<string[]> => senderSharingWith(db, sosId, caller.userId);
  await transact(context, { caller, lock, sos: true }, async (tx) => {
    const recipient = await readRecipient(tx, sosId, caller.userId);
    if (recipient.active) await noteReceipt(tx, recipient, caller, silencedRound);
  });
  return {};
};

export const respond: Handler<'respond_sos'> = async ({ context, caller, input: { sosId, responding, response } }) => {
  const { userId } = caller;
  const lock = async (db: Queryable): Promise<string[]> => withContacts(db, await senderSharingWith(db, sosId, userId));
  await transact(context, { caller, lock, sos: true }, async (tx) => {
    const recipient = await readRecipient(tx, sosId, userId);
    if (!recipient.active) return;
    await noteReceipt(tx, recipient, caller, responding ? recipient.round : 0);

    const changed = responding !== recipient.responding;
    if (!changed && !(responding && response)) return;
    await tx.query(
      `update sos_recipients set responded_at = case when $3 then coalesce(responded_at, $4) end, response = $5
       where sos_id = $1 and user_id = $2`,
      [sosId, userId, responding, new Date(tx.now), (responding && response) || null],
    );
    tx.emit(recipient.senderId, 'sos.changed', sosId);
    // How long a responder needs is for the sender alone.
    if (!changed) return;

    tx.push(noticePush('sos', { id: sosId, from: userId, to: recipient.senderId }, tx.now));
    if (responding) await announceToRecipients(tx, [sosId]);
    else await tx.query('update sos_events set withdrawn_by = $2 where id = $1', [sosId, userId]);
    await escalate(tx, [sosId]);
  });
  return {};
};
