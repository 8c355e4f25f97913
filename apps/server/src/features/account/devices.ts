import { type DeviceSummary, PagerError, type PushAddress, type RingLevel } from '@nudge/protocol';
import type { Handler } from '../../feature.ts';
import type { Queryable } from '../../infra/db/database.ts';
import { type Transaction, transact } from '../../infra/db/transaction.ts';
import { noticePush, PUSH_JOB } from '../../infra/push/queue.ts';
import { announceToContacts, readRingLevel, withContacts } from '../circle/index.ts';

export function listDevices(db: Queryable, userId: string, now: number): Promise<DeviceSummary[]> {
  return db.query<DeviceSummary>(
    `select id, name, platform, created_at as "addedAt",
       case when id in (select device_id from connected_devices where user_id = $1) then $2 else last_seen_at end
         as "lastSeenAt"
     from devices where user_id = $1 and revoked_at is null order by created_at, id`,
    [userId, new Date(now)],
  );
}

/** Follows every change to a user's set of devices, so that nobody seals for a list that the log has not told them. */
export async function announceDevices(tx: Transaction, userId: string): Promise<void> {
  await tx.query(
    `update user_states set device_ids = array(select id from devices where user_id = $1 and revoked_at is null)
     where user_id = $1`,
    [userId],
  );
  tx.emit(userId, 'account.changed', userId);
  await announceToContacts(tx, userId);
  await tellFeatures(tx, userId);
}

async function tellFeatures(tx: Transaction, userId: string): Promise<void> {
  for (const feature of tx.context.features) await feature.onDevicesChanged?.(tx, userId);
}

/** False if it was already revoked. `announceDevices` must follow. */
export async function revokeDevice(
  tx: Transaction,
  userId: string,
  deviceId: string,
  { tellIt }: { tellIt: boolean },
): Promise<boolean> {
  const [revoked] = await tx.query<{ push: PushAddress | null }>(
    `update devices d set revoked_at = $3, push = null, name = '' from devices was
     where d.id = $1 and d.user_id = $2 and d.revoked_at is null and was.id = d.id returning was.push`,
    [deviceId, userId, new Date(tx.now)],
  );
  if (!revoked) return false;
  await tx.query('delete from pushes where device_id = $1', [deviceId]);
  if (tellIt && revoked.push) {
    await tx.query('insert into pushes (device_id, user_id, payload, address, due_at) values ($1, $2, $3, $4, $5)', [
      deviceId,
      userId,
      noticePush('signed_out', { id: deviceId, from: userId, to: userId }, tx.now),
      revoked.push,
      new Date(tx.now),
    ]);
    tx.afterCommit(() => tx.context.scheduler.wake(PUSH_JOB));
  }
  return true;
}

export const revokeOwnDevice: Handler<'revoke_device'> = ({ context, caller, input: { deviceId } }) =>
  transact(context, { caller, lock: (db) => withContacts(db, [caller.userId]) }, async (tx) => {
    const own = await tx.query('select from devices where id = $1 and user_id = $2', [deviceId, caller.userId]);
    if (own.length === 0) throw new PagerError('not_found');
    if (await revokeDevice(tx, caller.userId, deviceId, { tellIt: deviceId !== caller.deviceId })) {
      await announceDevices(tx, caller.userId);
    }
    return {};
  });

/** The device that had the address can no longer be woken, so it stops counting as one that rings. */
async function takePushAddress(tx: Transaction, deviceId: string, { token }: PushAddress): Promise<void> {
  await tx.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [token]);
  await tx.query(
    `with lost as (
       update devices set push = null, ring_level = 'may_not_ring' where push ->> 'token' = $1 and id <> $2 returning id
     ) delete from pushes where device_id in (select id from lost)`,
    [token, deviceId],
  );
}

export const updateDevice: Handler<'update_device'> = async ({ context, caller, input: { push, ringLevel } }) => {
  if (push) await context.pushGateway.register(caller.userId, push);

  let userIds: string[] = [];
  async function findConcerned(db: Queryable): Promise<string[]> {
    const holders = await db.query<{ user_id: string }>(`select user_id from devices where push ->> 'token' = $1`, [
      push?.token,
    ]);
    userIds = [...new Set([caller.userId, ...holders.map((holder) => holder.user_id)])];
    return withContacts(db, userIds);
  }

  return transact(context, { caller, lock: findConcerned }, async (tx) => {
    const levels = new Map<string, RingLevel>();
    for (const userId of userIds) levels.set(userId, await readRingLevel(tx, userId));
    if (push) await takePushAddress(tx, caller.deviceId, push);
    await tx.query(
      `update devices set push = case when $2 then $3 else push end, ring_level = coalesce($4, ring_level),
         push_registered_at = case when $2 then $5 else push_registered_at end where id = $1`,
      [caller.deviceId, push !== undefined, push, ringLevel, new Date(tx.now)],
    );
    for (const [userId, before] of levels) {
      if ((await readRingLevel(tx, userId)) !== before) await announceToContacts(tx, userId);
      if (push !== undefined) await tellFeatures(tx, userId);
    }
    return {};
  });
};
