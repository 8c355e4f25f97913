import type { Queryable } from '../../infra/db/database.ts';

/** The SOS's sender, if it is shared with this user. It is the same for an unknown id as for one not alerted yet. */
export async function senderSharingWith(db: Queryable, sosId: string, userId: string): Promise<string[]> {
  const rows = await db.query<{ sender_id: string }>(
    `select sender_id from sos_recipients join sos_events on id = sos_id
     where sos_id = $1 and user_id = $2 and shared`,
    [sosId, userId],
  );
  return rows.map((row) => row.sender_id);
}
