import { type Account, forDevice, type Sealed, type SyncEvent } from '@nudge/protocol';
import type { Handler, Reading } from '../../feature.ts';
import { type Transaction, transact } from '../../infra/db/transaction.ts';
import { announceToContacts, deviceKeysOf, watcherIds } from '../circle/index.ts';

export async function readAccount({ db, viewer }: Reading): Promise<SyncEvent[]> {
  const rows = await db.query<Omit<Account, 'sosPreset'> & { sosPreset: Sealed | null }>(
    `select id as "userId", pager_id as "pagerId", email, display_name as "displayName", avatar_id as "avatarId",
       mascot, theme, hides_ring_level as "hidesRingLevel", sos_preset as "sosPreset", ${deviceKeysOf('u')} as devices
     from users u where id = $1`,
    [viewer.userId],
  );
  return rows.map((row) => ({
    type: 'account.changed',
    account: { ...row, sosPreset: row.sosPreset && forDevice(row.sosPreset, viewer.deviceId) },
  }));
}

/** Tells all who can see the user's name, picture and mascot. Lock `watcherIds` first. */
export async function announceProfile(tx: Transaction, userId: string): Promise<void> {
  tx.emit(userId, 'account.changed', userId);
  for (const watcherId of await watcherIds(tx, userId)) tx.emit(watcherId, 'connection.changed', userId);
}

export const updateProfile: Handler<'update_profile'> = ({ context, caller, input }) =>
  transact(context, { caller, lock: (db) => watcherIds(db, caller.userId) }, async (tx) => {
    const [changed] = await tx.query<{ profile: boolean; ring_level: boolean }>(
      `update users u set
         display_name = coalesce($2, u.display_name), mascot = coalesce($3, u.mascot), theme = coalesce($4, u.theme),
         hides_ring_level = coalesce($5, u.hides_ring_level), sos_preset = coalesce($6, u.sos_preset)
       from users was where u.id = $1 and was.id = $1
       returning (u.display_name, u.mascot) <> (was.display_name, was.mascot) as profile,
         u.hides_ring_level <> was.hides_ring_level as ring_level`,
      [caller.userId, input.displayName, input.mascot, input.theme, input.hidesRingLevel, input.sosPreset],
    );
    tx.emit(caller.userId, 'account.changed', caller.userId);
    if (changed?.profile) await announceProfile(tx, caller.userId);
    if (changed?.ring_level) await announceToContacts(tx, caller.userId);
    return {};
  });
