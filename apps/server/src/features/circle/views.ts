import type { CircleEntry, Connection, DeviceKeys, Profile, RingLevel } from '@nudge/protocol';
import type { Queryable } from '../../infra/db/database.ts';
import type { State } from './store.ts';

/** SQL for the public keys of the `users` row with that alias. */
export const deviceKeysOf = (user: string): string => `(
  select coalesce(json_agg(json_build_object(
    'id', d.id, 'signingKey', d.signing_key, 'sealingKey', d.sealing_key, 'retired', d.revoked_at is not null
  ) order by d.created_at, d.id), '[]') from devices d where d.user_id = ${user}.id)`;

const RING_LEVEL = `case when u.hides_ring_level then 'hidden' else (
  select case bool_or(d.ring_level = 'rings') when true then 'rings' when false then 'may_not_ring' else 'signed_out' end
  from devices d where d.user_id = u.id and d.revoked_at is null) end`;

/** As the user's contacts see it. */
export async function readRingLevel(db: Queryable, userId: string): Promise<RingLevel> {
  const [row] = await db.query<{ level: RingLevel }>(`select ${RING_LEVEL} as level from users u where id = $1`, [
    userId,
  ]);
  return row?.level ?? 'signed_out';
}

interface Row {
  state: State;
  other_id: string;
  pager_id: string;
  changed_at: string;
  retry_at: string;
  blocked_name: string | null;
  profile: Profile;
  entry: CircleEntry;
  contact: { devices: DeviceKeys[]; ringLevel: RingLevel; letsMeRing: boolean };
}

function toConnection(row: Row): Connection {
  const { state, profile } = row;
  const party = { userId: row.other_id, pagerId: row.pager_id, changedAt: row.changed_at };
  switch (state) {
    case 'accepted':
      return { state, ...party, profile, entry: row.entry, ...row.contact };
    case 'incoming':
      return { state, ...party, profile };
    case 'declined':
      return { state, ...party, retryAt: row.retry_at };
    case 'blocked':
      return { state, ...party, displayName: row.blocked_name };
    default:
      return { state, ...party };
  }
}

const CONNECTIONS = `
  select c.state, c.other_id, u.pager_id, c.changed_at, c.retry_at, c.blocked_name,
    json_build_object('displayName', u.display_name, 'avatarId', u.avatar_id, 'mascot', u.mascot) as profile,
    json_build_object(
      'isFavourite', c.is_favourite, 'isEmergency', c.is_emergency, 'mayRing', c.may_ring, 'inSos', c.in_sos
    ) as entry,
    case when c.state = 'accepted' then json_build_object(
      'devices', ${deviceKeysOf('u')},
      'ringLevel', ${RING_LEVEL},
      'letsMeRing', (select may_ring from connections where owner_id = c.other_id and other_id = c.owner_id)
    ) end as contact
  from connections c join users u on u.id = c.other_id where c.owner_id = $1`;

/** The owner's view of these others, or of everyone. */
export async function readConnections(db: Queryable, ownerId: string, otherIds?: string[]): Promise<Connection[]> {
  const rows = otherIds
    ? await db.query<Row>(`${CONNECTIONS} and c.other_id = any($2)`, [ownerId, otherIds])
    : await db.query<Row>(CONNECTIONS, [ownerId]);
  return rows.map(toConnection);
}
