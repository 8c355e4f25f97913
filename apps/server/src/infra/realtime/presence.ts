import { MINUTE } from '@nudge/protocol';
import type { Queryable } from '../db/database.ts';

/** Those of the users who have a socket open on any node. */
export async function connectedUsers(db: Queryable, userIds: string[]): Promise<Set<string>> {
  const rows = await db.query<{ user_id: string }>('select user_id from connected_devices where user_id = any($1)', [
    userIds,
  ]);
  return new Set(rows.map((row) => row.user_id));
}

/** A device that another transaction holds is passed over: this is never worth a wait. */
export async function noteSeen(db: Queryable, deviceIds: string[], now: number): Promise<void> {
  await db.query(
    `update devices set last_seen_at = $2 where id = any(array(
       select id from devices where id = any($1) and last_seen_at < $3 and revoked_at is null
       for no key update skip locked))`,
    [deviceIds, new Date(now), new Date(now - MINUTE)],
  );
}

export async function recordPresence(db: Queryable, node: string, here: string[], gone: string[]): Promise<void> {
  await db.query(
    `with left_node as (delete from presence where node = $1 and device_id = any($3))
     insert into presence select id, $1 from devices where id = any($2) for key share on conflict do nothing`,
    [node, here, gone],
  );
}

export async function forgetDeadNodes(db: Queryable): Promise<void> {
  await db.query(
    'delete from presence where node <> all (array(select coalesce(application_name, $1) from pg_stat_activity))',
    [''],
  );
}
