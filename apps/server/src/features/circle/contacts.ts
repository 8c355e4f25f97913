import { PagerError } from '@nudge/protocol';
import type { Handler } from '../../feature.ts';
import { type Transaction, transact } from '../../infra/db/transaction.ts';
import { moveSide, readSide } from './store.ts';
import { readConnections } from './views.ts';

/** The other side's part of a removal and of a block is this one path, so the two cannot be told apart. */
async function dismiss(tx: Transaction, userId: string, otherId: string): Promise<void> {
  const theirs = (await readSide(tx, otherId, userId))?.state;
  if (theirs !== 'accepted' && theirs !== 'incoming') return;
  await moveSide(tx, otherId, userId, 'removed');
  if (theirs !== 'accepted') return;
  for (const feature of tx.context.features) await feature.onConnectionsEnded?.(tx, userId, [otherId]);
}

export async function removeContact(tx: Transaction, userId: string, otherId: string): Promise<void> {
  if ((await readSide(tx, userId, otherId))?.state !== 'accepted') return;
  await moveSide(tx, userId, otherId, 'removed');
  await dismiss(tx, userId, otherId);
}

export async function blockContact(
  tx: Transaction,
  userId: string,
  otherId: string,
  blockedName: string | null,
): Promise<void> {
  await moveSide(tx, userId, otherId, 'blocked', { blockedName });
  await dismiss(tx, userId, otherId);
}

export const blockUser: Handler<'block_user'> = ({ context, caller, input: { userId: otherId } }) =>
  transact(context, { caller, lock: [otherId] }, async (tx) => {
    const [seen] = await readConnections(tx, caller.userId, [otherId]);
    if (!seen) throw new PagerError('not_found');
    if (seen.state === 'blocked') return {};
    const blockedName = 'profile' in seen ? seen.profile.displayName : null;
    await blockContact(tx, caller.userId, otherId, blockedName);
    return {};
  });

export const unblockUser: Handler<'unblock_user'> = ({ context, caller, input: { userId: otherId } }) =>
  transact(context, { caller, lock: [otherId] }, async (tx) => {
    if ((await readSide(tx, caller.userId, otherId))?.state === 'blocked') {
      await moveSide(tx, caller.userId, otherId, 'removed');
    }
    return {};
  });

export const updateContact: Handler<'update_contact'> = ({ context, caller, input }) =>
  transact(context, { caller, lock: [input.userId] }, async (tx) => {
    const [changed] = await tx.query<{ entry: boolean; may_ring: boolean }>(
      `update connections c set
         is_favourite = coalesce($3, c.is_favourite), is_emergency = coalesce($4, c.is_emergency),
         may_ring = coalesce($5, c.may_ring), in_sos = coalesce($6, c.in_sos)
       from connections was
       where c.owner_id = $1 and c.other_id = $2 and c.state = 'accepted' and was.owner_id = $1 and was.other_id = $2
       returning c is distinct from was as entry, c.may_ring <> was.may_ring as may_ring`,
      [caller.userId, input.userId, input.isFavourite, input.isEmergency, input.mayRing, input.inSos],
    );
    if (!changed) throw new PagerError('not_connected');
    if (!changed.entry) return {};
    tx.emit(caller.userId, 'connection.changed', input.userId);
    if (changed.may_ring) tx.emit(input.userId, 'connection.changed', caller.userId);
    for (const feature of context.features) await feature.onEntryChanged?.(tx, caller.userId, input.userId);
    return {};
  });
