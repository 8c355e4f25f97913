import { MINUTE, SECOND } from '@nudge/protocol';
import type { Context } from '../context.ts';
import { announceDevices, revokeDevice } from '../features/account/index.ts';
import { blockContact, removeContact } from '../features/circle/index.ts';
import { eraseAccount } from '../features/deletion/index.ts';
import { endSos } from '../features/sos/index.ts';
import type { Queryable } from '../infra/db/database.ts';
import { transact } from '../infra/db/transaction.ts';
import { columnsOf, listTables } from './tables.ts';

/** What people and the host have taken back since a backup was made. A restore must not hand it out again. */
export interface Withdrawals {
  deletedAccounts: { userId: string }[];
  revokedDevices: { userId: string; deviceId: string }[];
  suspendedAccounts: { userId: string }[];
  endedConnections: { userId: string; otherId: string; isBlock: boolean; blockedName: string | null }[];
  endedSoses: { id: string; senderId: string; safe: string | null }[];
}

/** Time for devices to reconnect and say "I'm safe" or check in again, before an overdue timer alarms anyone. */
const SOS_GRACE = 30 * SECOND;
const CHECK_IN_GRACE = 5 * MINUTE;

/** Compares the present tables with the backup's, which are in the schema `staged`. */
export async function findWithdrawals(db: Queryable, staged: string): Promise<Withdrawals> {
  // A device that came and went since then still has to be told that it is signed out.
  const columns = (await listTables(db)).filter(({ name }) => name === 'devices').map(columnsOf);
  await db.query(
    `insert into ${staged}.devices (${columns}) select ${columns} from devices
     where revoked_at is not null and user_id in (select id from ${staged}.users) on conflict do nothing`,
  );
  return {
    // Being absent is not enough, since an earlier restore may have lost the account. Nor is one hash, which is also
    // all that is kept of a device that was signed out long ago.
    deletedAccounts: await db.query(
      `select u.id as "userId" from ${staged}.users u join pager_ids using (pager_id)
       left join ${staged}.devices d on d.user_id = u.id left join deleted_devices on id_hash = sha256(uuid_send(d.id))
       where not exists (select from users where id = u.id) group by u.id
       having bool_or(id_hash is not null and d.revoked_at is null) or count(id_hash) = count(d.id)`,
    ),
    revokedDevices: await db.query(
      `select was.user_id as "userId", id as "deviceId" from ${staged}.devices was left join devices d using (id)
       where was.revoked_at is null and was.user_id in (select id from users) and (d.revoked_at is not null
         or exists (select from deleted_devices where id_hash = sha256(uuid_send(was.id))))`,
    ),
    suspendedAccounts: await db.query(
      `select user_id as "userId" from ${staged}.user_states was join user_states s using (user_id)
       where s.suspended and not was.suspended`,
    ),
    endedConnections: await db.query(
      `select owner_id as "userId", other_id as "otherId", c.state = 'blocked' as "isBlock", c.blocked_name as "blockedName"
       from connections c left join ${staged}.connections was using (owner_id, other_id)
       where (c.state = 'blocked' and was.state is distinct from 'blocked' or c.state = 'removed' and was.state = 'accepted')
         and c.changed_at >= coalesce(was.changed_at, c.changed_at)
         and owner_id in (select id from ${staged}.users) and other_id in (select id from ${staged}.users)`,
    ),
    endedSoses: await db.query(
      `select id, s.sender_id as "senderId", s.safe from ${staged}.sos_events was join sos_events s using (id)
       where was.state = 'active' and s.state = 'resolved'`,
    ),
  };
}

/** Does each of them again on the restored tables, by the same code as the first time. */
export async function repeatWithdrawals(context: Context, withdrawals: Withdrawals): Promise<void> {
  // The restore holds every table, so no user needs a lock.
  await transact(context, {}, async (tx) => {
    for (const sos of withdrawals.endedSoses) await endSos(tx, sos, sos.safe);
    for (const { userId, otherId, isBlock, blockedName } of withdrawals.endedConnections) {
      await (isBlock ? blockContact(tx, userId, otherId, blockedName) : removeContact(tx, userId, otherId));
    }
    for (const { userId, deviceId } of withdrawals.revokedDevices) {
      if (await revokeDevice(tx, userId, deviceId, { tellIt: false })) await announceDevices(tx, userId);
    }
    await tx.query('update user_states set suspended = true where user_id = any($1)', [
      withdrawals.suspendedAccounts.map(({ userId }) => userId),
    ]);
  });
  for (const { userId } of withdrawals.deletedAccounts) await eraseAccount(context, {}, userId);
}

export async function holdOverdueTimers({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.query('update sos_events set next_alert_at = $1 where next_alert_at < $1', [new Date(now + SOS_GRACE)]);
  await db.query('update check_ins set wake_at = $1 where due_at < $1', [new Date(now + CHECK_IN_GRACE)]);
}
