import type { SyncEvent } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { EventReader, Feature, Handler } from '../../feature.ts';
import { type Scope, type Transaction, transact } from '../../infra/db/transaction.ts';
import { acquaintanceIds, contactIds } from '../circle/index.ts';
import { eraseHistory, erasureJobs, queueHistory } from './history.ts';

/** The same transaction, except that it writes nothing for the user and nothing that names them. */
function without(userId: string, tx: Transaction): Transaction {
  return {
    ...tx,
    emit(ownerId, type, subjectId): void {
      if (ownerId !== userId && subjectId !== userId) tx.emit(ownerId, type, subjectId);
    },
    push(payload, options): void {
      if (payload.to !== userId) tx.push(payload.from === userId ? { ...payload, from: payload.to } : payload, options);
    },
  };
}

async function erasePushes(tx: Transaction, userId: string): Promise<void> {
  // A queued stop still has to silence the other phone.
  await tx.query(
    `update pushes set payload = jsonb_set(payload, '{from}', payload -> 'to')
     where payload ->> 'from' = $1 and payload ->> 'alert' = 'stop'`,
    [userId],
  );
  await tx.query(`delete from pushes where $1 in (payload ->> 'from', payload ->> 'to')`, [userId]);
}

async function deleteUser(tx: Transaction, userId: string): Promise<void> {
  const { features, hash, hub, rateLimits } = tx.context;
  const otherIds = await acquaintanceIds(tx, userId);
  // The connections' own rows go with the user's.
  const contacts = await contactIds(tx, userId);
  for (const feature of features) await feature.onConnectionsEnded?.(tx, userId, contacts);
  for (const feature of features) await feature.onUserDeleted?.(tx, userId);

  await erasePushes(tx, userId);
  await queueHistory(tx, userId, otherIds);
  await tx.query(
    'insert into deleted_devices select sha256(uuid_send(id)) from devices where user_id = $1 on conflict do nothing',
    [userId],
  );
  const [user] = await tx.query<{ email: string | null; reference: string }>(
    'delete from users u using pager_ids p where u.id = $1 and p.pager_id = u.pager_id returning email, reference',
    [userId],
  );
  if (!user) return;
  await rateLimits.forget(tx, user.email ? [userId, user.email] : [userId]);
  if (user.email) await tx.query('delete from sign_in_codes where email_hash = $1', [hash(user.email)]);

  for (const otherId of otherIds) tx.emit(otherId, 'connection.deleted', user.reference);
  tx.afterCommit(() => hub.recheck(userId));
}

/** `scope` must lock the user and everyone they ever had a connection with. */
export async function eraseAccount(context: Context, scope: Scope, userId: string): Promise<void> {
  await transact(context, scope, (tx) => deleteUser(without(userId, tx), userId));
  // The account is gone whatever happens now, and the job tries again.
  await eraseHistory(context, userId).catch((error) => context.log.error('history could not be erased', { error }));
}

const deleteAccount: Handler<'delete_account'> = async ({ context, caller }) => {
  const { userId } = caller;
  await eraseAccount(context, { caller, lock: (db) => acquaintanceIds(db, userId) }, userId);
  return {};
};

const readDeleted: EventReader = async ({ db }, references) => {
  const rows = await db.query<{ reference: string; pager_id: string }>(
    'select reference, pager_id from pager_ids where reference = any($1)',
    [references],
  );
  return new Map<string, SyncEvent>(
    rows.map((row) => [row.reference, { type: 'connection.deleted', pagerId: row.pager_id }]),
  );
};

export const deletion: Feature = {
  calls: { delete_account: deleteAccount },
  events: { 'connection.deleted': readDeleted },
  jobs: erasureJobs,
};
