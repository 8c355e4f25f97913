import type { Queryable } from '../../infra/db/database.ts';
import type { Hub } from '../../infra/realtime/hub.ts';

/** A suspended account keeps its data, loses its sockets and can do nothing but sign out. False if there is none. */
export async function setSuspended(
  { db, hub }: { db: Queryable; hub: Pick<Hub, 'recheck'> },
  pagerId: string,
  suspended: boolean,
): Promise<boolean> {
  const [user] = await db.query<{ id: string }>(
    'update user_states set suspended = $2 from users where pager_id = $1 and user_id = id returning id',
    [pagerId, suspended],
  );
  if (user) hub.recheck(user.id);
  return user !== undefined;
}
