import { DAY, type Sos, type SosPing, type SyncEvent } from '@nudge/protocol';
import type { EventReader, Reading, Viewer } from '../../feature.ts';
import type { Queryable } from '../../infra/db/database.ts';

// In these statements $1 is the SOS ids, $2 the viewer and $3 their device.

const iso = (column: string): string => `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const SHARED_FIELDS = `
  'id', s.id, 'senderId', s.sender_id, 'state', s.state, 'startedAt', ${iso('s.started_at')},
  'endedAt', ${iso('s.ended_at')}, 'checkInId', s.check_in_id, 'safe', s.safe,
  'update', (select json_build_object('type', type, 'envelope', envelope, 'key', keys ->> $3::text)
             from sos_updates where sos_id = s.id)`;

// A local push address needs an open socket, so it counts only as one. Sockets are looked up once for the circle.
const REACHABLE = `
  exists (select from devices d where d.user_id = m.user_id and d.push is not null and d.push ->> 'service' <> 'local')
  or m.user_id in (
    select user_id from connected_devices where user_id = any(array(select other_id from connections where owner_id = $2)))`;

const AS_SENDER = `
  select json_build_object('role', 'sender', ${SHARED_FIELDS}, 'nextAlertAt', ${iso('s.next_alert_at')},
    'recipients', (select coalesce(json_agg(json_build_object(
        'userId', m.user_id, 'tier', m.tier, 'alertedAt', ${iso('m.alerted_at')},
        'deliveredAt', ${iso('m.delivered_at')}, 'respondedAt', ${iso('m.responded_at')}, 'reachable', ${REACHABLE},
        'response', case when m.response is not null then
          json_build_object('envelope', m.response ->> 'envelope', 'key', m.response -> 'keys' ->> $3::text) end
      ) order by m.tier desc, m.user_id), '[]') from sos_members m where m.sos_id = s.id)
  ) as sos
  from sos_events s where s.id = any($1) and s.sender_id = $2`;

const BLOCK_STANDS_BETWEEN = `
  exists (select from connections where owner_id = $2 and other_id = o.user_id and state = 'blocked')
  or exists (select from connections where owner_id = o.user_id and other_id = $2 and state = 'blocked')`;

const AS_RECIPIENT = `
  select json_build_object('role', 'recipient', ${SHARED_FIELDS}, 'round', r.round, 'rungAt', ${iso('r.rung_at')},
    'silencedRound', r.silenced_round, 'responding', r.responded_at is not null,
    'responders', (select coalesce(json_agg(json_build_object(
        'displayName', case when not (${BLOCK_STANDS_BETWEEN}) then u.display_name end,
        'respondedAt', ${iso('o.responded_at')}
      ) order by o.responded_at), '[]')
      from sos_recipients o join users u on u.id = o.user_id
      where o.sos_id = s.id and o.user_id <> $2 and o.responded_at is not null)
  ) as sos
  from sos_recipients r join sos_events s on s.id = r.sos_id where r.sos_id = any($1) and r.user_id = $2 and r.shared`;

// Says only that it is over for this person, whatever became of it after the two parted.
const AS_FORMER_RECIPIENT = `
  select json_build_object('role', 'recipient', 'id', s.id, 'senderId', s.sender_id, 'state', 'replaced',
    'startedAt', ${iso('s.started_at')}, 'endedAt', null, 'checkInId', null, 'safe', null, 'update', null,
    'round', r.round, 'rungAt', ${iso('r.rung_at')}, 'silencedRound', r.round, 'responding', false, 'responders', '[]'::json
  ) as sos
  from sos_recipients r join sos_events s on s.id = r.sos_id
  where r.sos_id = any($1) and r.user_id = $2 and not r.shared
    and exists (select from connections where owner_id = s.sender_id and other_id = $2 and state = 'accepted')`;

export const readSosEvents: EventReader = async ({ db, viewer }, sosIds) => {
  const rows = await db.query<{ sos: Sos }>(`${AS_RECIPIENT} union all ${AS_FORMER_RECIPIENT} union all ${AS_SENDER}`, [
    sosIds,
    viewer.userId,
    viewer.deviceId,
  ]);
  return new Map(rows.map(({ sos }) => [sos.id, { type: 'sos.changed', sos }]));
};

/** Oldest first, so that an SOS comes after the one that it replaced. */
export async function sosSnapshot(reading: Reading): Promise<SyncEvent[]> {
  const recent = await reading.db.query<{ id: string }>(
    `select id from sos_events
     where (sender_id = $1 or id = any(array(select sos_id from sos_recipients where user_id = $1 and shared)))
       and (state = 'active' or ended_at > $2)
     order by ended_at nulls last, started_at`,
    [reading.viewer.userId, new Date(reading.now - DAY)],
  );
  if (recent.length === 0) return [];
  const sosIds = recent.map(({ id }) => id);
  const events = await readSosEvents(reading, sosIds);
  return sosIds.flatMap((id) => events.get(id) ?? []);
}

export async function readPings(db: Queryable, viewers: Viewer[]): Promise<Map<string, SosPing[]>> {
  const rows = await db.query<{ deviceId: string; pings: SosPing[] }>(
    `select v.device_id as "deviceId", json_agg(json_build_object('sosId', u.sos_id, 'update',
       json_build_object('type', u.type, 'envelope', u.envelope, 'key', u.keys ->> v.device_id::text))) as pings
     from (select distinct * from unnest($1::uuid[], $2::uuid[]) as viewer (user_id, device_id)) v,
     lateral (
       select id as sos_id from sos_events where sender_id = v.user_id and state = 'active'
       union all select sos_id from sos_recipients where user_id = v.user_id and shared
     ) seen join sos_updates u using (sos_id)
     group by v.device_id`,
    [viewers.map((viewer) => viewer.userId), viewers.map((viewer) => viewer.deviceId)],
  );
  return new Map(rows.map((row) => [row.deviceId, row.pings]));
}
