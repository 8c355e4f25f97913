import type { Connection } from '@nudge/protocol';
import type { Queryable } from '../../infra/db/database.ts';
import type { Transaction } from '../../infra/db/transaction.ts';

export type State = Connection['state'];

/** How one user stands towards another. */
export interface Side {
  state: State;
  retry_at: string | null;
}

export async function readSide(db: Queryable, ownerId: string, otherId: string): Promise<Side | undefined> {
  const [side] = await db.query<Side>('select state, retry_at from connections where owner_id = $1 and other_id = $2', [
    ownerId,
    otherId,
  ]);
  return side;
}

/** Moves one side, tells its owner and nobody else, and puts their settings for the other back to the defaults. */
export async function moveSide(
  tx: Transaction,
  ownerId: string,
  otherId: string,
  state: State,
  details: { retryAt?: Date; blockedName?: string | null } = {},
): Promise<void> {
  await tx.query(
    `insert into connections as c (owner_id, other_id, state, changed_at) values ($1, $2, $3, $4)
     on conflict (owner_id, other_id) do update set
       state = $3, changed_at = $4, retry_at = coalesce($5, c.retry_at), blocked_name = $6,
       is_favourite = default, is_emergency = default, may_ring = default, in_sos = default`,
    [ownerId, otherId, state, new Date(tx.now), details.retryAt, details.blockedName],
  );
  tx.emit(ownerId, 'connection.changed', otherId);
}

export async function leaveOutOfSos(tx: Transaction, ownerId: string, otherIds: readonly string[]): Promise<void> {
  if (otherIds.length === 0) return;
  const rows = await tx.query<{ other_id: string }>(
    `update connections set in_sos = false, is_emergency = false
     where owner_id = $1 and other_id = any($2) and state = 'accepted' and in_sos returning other_id`,
    [ownerId, otherIds],
  );
  for (const row of rows) tx.emit(ownerId, 'connection.changed', row.other_id);
}

async function othersIn(db: Queryable, ownerIds: string[], states: State[]): Promise<string[]> {
  const rows = await db.query<{ other_id: string }>(
    'select other_id from connections where owner_id = any($1) and state = any($2)',
    [ownerIds, states],
  );
  return rows.map((row) => row.other_id);
}

export const contactIds = (db: Queryable, userId: string): Promise<string[]> => othersIn(db, [userId], ['accepted']);

export async function withContacts(db: Queryable, userIds: string[]): Promise<string[]> {
  return [...userIds, ...(await othersIn(db, userIds, ['accepted']))];
}

/** Those who can see a user's profile: their contacts, and whoever has a request from them. */
export async function watcherIds(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db.query<{ owner_id: string }>(
    `select owner_id from connections where other_id = $1 and state in ('accepted', 'incoming')`,
    [userId],
  );
  return rows.map((row) => row.owner_id);
}

/** Everyone with whom the user has, or had, any connection. */
export async function acquaintanceIds(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db.query<{ owner_id: string }>('select owner_id from connections where other_id = $1', [userId]);
  return rows.map((row) => row.owner_id);
}

export async function announceToContacts(tx: Transaction, userId: string): Promise<void> {
  for (const contactId of await contactIds(tx, userId)) tx.emit(contactId, 'connection.changed', userId);
}
