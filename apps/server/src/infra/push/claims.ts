import { fromTimestamp, type PushAddress, toTimestamp } from '@nudge/protocol';
import type { Queryable } from '../db/database.ts';
import type { Plan, QueuedPush } from './policy.ts';

export interface Claim extends Omit<QueuedPush, 'address'> {
  id: number;
  /** 0 for an SOS, 1 for urgent pushes and stops, 2 for the rest. */
  lane: number;
  deviceId: string;
  userId: string;
  /** Null when the device has lost its address, or the nudge has been answered or cancelled. */
  address: PushAddress | null;
  registeredAt: number | null;
}

export interface Settlement {
  id: number;
  /** Null when nothing follows. */
  plan: Plan | null;
}

const LANES = [0, 1, 2];
const MOST_PER_LANE = 500;
const MOST_PER_DEVICE = 8;

/** What is under way in a lane counts against its room, and against each device's share of it. */
const CLAIM = `
  with busy as materialized (select * from unnest($3::bigint[], $4::smallint[], $5::uuid[]) as b (id, lane, device_id)),
  shares as materialized (select lane, device_id, count(*) as used from busy group by 1, 2),
  due as (
    select p.*, row_number() over (partition by p.lane, p.device_id order by p.id) as place
    from unnest(array[${LANES}]) as l (lane), lateral (
      select id, lane, device_id from pushes
      where lane = l.lane and due_at <= $1 and id not in (select id from busy)
        and device_id not in (select device_id from shares where lane = l.lane and used >= ${MOST_PER_DEVICE})
      order by due_at limit ${MOST_PER_LANE} - (select count(*) from busy where lane = l.lane) for update skip locked
    ) p
  ), claimed as (
    update pushes set due_at = $2 where id = any(array(
      select id from due left join shares using (lane, device_id) where place + coalesce(used, 0) <= ${MOST_PER_DEVICE}
    )) returning *
  )
  select p.id, p.lane, p.device_id as "deviceId", p.user_id as "userId", p.payload, p.failures,
    p.was_accepted as "wasAccepted", p.is_confirmed as "isConfirmed",
    (extract(epoch from d.push_registered_at) * 1000)::bigint as "registeredAt",
    case when coalesce(n.ack_at, n.cancelled_at) is null then coalesce(p.address, d.push) end as address
  from claimed p left join devices d on d.id = p.device_id
  left join nudges n
    on n.id = (p.payload ->> 'id')::uuid and p.payload ->> 'subject' = 'nudge' and p.payload ->> 'alert' <> 'stop'
  order by p.lane, p.id`;

/** Takes due pushes by putting them off to `until`, when any node sends them again if this one has died. */
export function claimPushes(db: Queryable, busy: Claim[], now: number, until: number): Promise<Claim[]> {
  return db.query<Claim>(CLAIM, [
    new Date(now),
    new Date(until),
    busy.map((claim) => claim.id),
    busy.map((claim) => claim.lane),
    busy.map((claim) => claim.deviceId),
  ]);
}

const settleWith = (lock: string): string => `
  with held as (
    select s.* from json_to_recordset($1) as s (id bigint, "dueAt" timestamptz, failures int, "wasAccepted" boolean)
    join pushes p using (id) where p.id = any($2) for update of p ${lock}
  ), ended as (
    delete from pushes where id = any(array(select id from held where "dueAt" is null))
  ), planned as (
    update pushes p set due_at = h."dueAt", failures = h.failures, was_accepted = h."wasAccepted"
    from held h where p.id = h.id and p.id = any($2) and h."dueAt" is not null
  )
  select id from held`;

/** It waits for a row only while it holds no other, so it can never deadlock with a call that deletes pushes. */
export async function settlePushes(db: Queryable, settlements: Settlement[]): Promise<void> {
  function write(statement: string, some: Settlement[]): Promise<{ id: number }[]> {
    const rows = some.map(({ id, plan }) => ({ id, ...plan, dueAt: plan && toTimestamp(plan.dueAt) }));
    return db.query(statement, [JSON.stringify(rows), some.map(({ id }) => id)]);
  }
  const written = new Set((await write(settleWith('skip locked'), settlements)).map(({ id }) => id));
  for (const passedOver of settlements.filter(({ id }) => !written.has(id))) await write(settleWith(''), [passedOver]);
}

export async function nextPushAfter(db: Queryable, time: number): Promise<number | null> {
  const [next] = await db.query<{ due_at: string }>(
    'select due_at from pushes where due_at > $1 order by due_at limit 1',
    [new Date(time)],
  );
  return next ? fromTimestamp(next.due_at) : null;
}
