import type { Migration } from '../infra/db/migrate.ts';

export const core: Migration = {
  name: '001-core',
  sql: `
create table secrets (name text primary key, value text not null);

-- One row. A restore gives it a new value, which sends every device a snapshot.
create table log_epoch (epoch text primary key);
insert into log_epoch values (gen_random_uuid());

create table rate_limits (
  subject_hash bytea,
  name text,
  count bigint not null,
  resets_at timestamptz not null,
  primary key (subject_hash, name)
);
create index on rate_limits (resets_at);

-- Every pager ID ever given out. The reference lets an event name one whose user is gone.
create table pager_ids (pager_id text primary key, reference uuid not null unique default gen_random_uuid());

create table users (
  id uuid primary key,
  pager_id text not null unique references pager_ids,
  email text unique,
  display_name text not null,
  avatar_id uuid,
  mascot text not null default 'owl',
  theme text not null default 'sunrise',
  hides_ring_level boolean not null default false,
  sos_preset jsonb,
  created_at timestamptz not null
);

-- The narrow row that every write locks, with all that a send has to know about a user.
create table user_states (
  user_id uuid primary key references users on delete cascade,
  -- The log holds the events after trimmed, up to head.
  head bigint not null default 0,
  trimmed bigint not null default 0,
  -- The devices that are not revoked.
  device_ids uuid[] not null default '{}',
  suspended boolean not null default false
) with (fillfactor = 50);

create table devices (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  platform text not null,
  signing_key text not null,
  sealing_key text not null,
  -- The newest few, since a repeated sign-in cannot know which of its replies arrived.
  refresh_hashes text[] not null,
  push jsonb,
  push_registered_at timestamptz,
  ring_level text not null default 'may_not_ring',
  created_at timestamptz not null,
  last_seen_at timestamptz not null,
  revoked_at timestamptz
) with (fillfactor = 80);
create index on devices (user_id);
create index on devices (user_id) where push is not null;
create index on devices using hash ((push ->> 'token'));

-- Lets a device of a deleted account be told that it was signed out.
create table deleted_devices (id_hash bytea primary key);

create function device_refusal(user_id uuid, device_id uuid) returns text language plpgsql stable as $$
declare
  state user_states;
begin
  select * into state from user_states s where s.user_id = device_refusal.user_id;
  if device_id = any(state.device_ids) then
    return case when state.suspended then 'suspended' end;
  end if;
  if exists (select from devices where id = device_id and revoked_at is not null)
    or exists (select from deleted_devices where id_hash = sha256(uuid_send(device_id))) then
    return 'device_revoked';
  end if;
  return 'device_unknown';
end $$;

create table sign_in_codes (
  email_hash bytea,
  code_hash bytea,
  wrong_tries int not null default 0,
  expires_at timestamptz not null,
  used_by uuid,
  primary key (email_hash, code_hash)
);
create index on sign_in_codes (expires_at);

-- Each user's own view of another, so a block is a row of its own for each direction.
create table connections (
  owner_id uuid references users on delete cascade,
  other_id uuid references users on delete cascade,
  state text not null check (state in ('accepted', 'incoming', 'outgoing', 'declined', 'blocked', 'removed')),
  changed_at timestamptz not null,
  -- When the owner may ask again after a decline, whatever the state has become since.
  retry_at timestamptz,
  blocked_name text,
  is_favourite boolean not null default false,
  is_emergency boolean not null default false,
  may_ring boolean not null default true,
  in_sos boolean not null default true,
  primary key (owner_id, other_id)
);
create index on connections (other_id);

create table reports (
  id uuid primary key,
  reporter_id uuid references users on delete cascade,
  reported_pager_id text not null references pager_ids,
  reason text not null,
  note text not null,
  created_at timestamptz not null
);
create index on reports (reporter_id);
create index on reports (reported_pager_id);

-- Events and nudges have no foreign keys, which would cost every send; deletion clears them itself.
create table events (
  user_id uuid,
  seq bigint,
  created_at timestamptz not null,
  subject_id uuid,
  type text not null,
  primary key (user_id, seq)
);

-- Numbers the events in the order given, from each user's head. A user who is gone gets none.
create function append_events(user_ids uuid[], types text[], subject_ids uuid[], at timestamptz)
returns table (user_id uuid, seq bigint, type text, subject_id uuid, head bigint) language plpgsql as $$
#variable_conflict use_column
begin
  -- A lone event skips the grouping, whose set-up takes longer than the writes.
  if cardinality(user_ids) = 1 then
    update user_states s set head = s.head + 1 where s.user_id = user_ids[1]
    returning s.user_id, s.head, types[1], subject_ids[1], s.head into user_id, seq, type, subject_id, head;
    if found then
      insert into events values (append_events.user_id, append_events.seq, at, subject_ids[1], types[1]);
      return next;
    end if;
    return;
  end if;

  return query
  with grouped as (
    select user_id, array_agg(place order by place) as places
    from unnest(user_ids) with ordinality as entry (user_id, place) group by user_id
  ), moved as (
    update user_states s set head = s.head + cardinality(g.places) from grouped g where s.user_id = g.user_id
    returning s.user_id, s.head, g.places
  ), numbered as (
    select user_id, head - cardinality(places) + nth as seq, types[place] as type, subject_ids[place] as subject_id, head
    from moved, unnest(places) with ordinality as entry (place, nth)
  ), written as (
    insert into events select user_id, seq, at, subject_id, type from numbered
  )
  select * from numbered;
end $$;

create table nudges (
  id uuid primary key,
  sender_id uuid not null,
  recipient_id uuid not null,
  created_at timestamptz not null,
  delivered_at timestamptz,
  seen_at timestamptz,
  ack_at timestamptz,
  cancelled_at timestamptz,
  urgent boolean not null,
  rings boolean not null,
  kind text not null,
  -- Both null once the content is dropped.
  envelope text,
  keys jsonb
) with (fillfactor = 80);
create index nudges_by_thread on nudges (sender_id, recipient_id, (ack_at is null and cancelled_at is null), created_at);
create index nudges_urgent on nudges (sender_id, recipient_id, created_at) where urgent;

create table media (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  recipient_id uuid not null references users on delete cascade,
  bytes int not null,
  uploaded_at timestamptz,
  nudge_id uuid,
  created_at timestamptz not null
);
create index on media (owner_id);
create index on media (recipient_id);

create table pushes (
  id bigint generated always as identity primary key,
  device_id uuid not null,
  user_id uuid not null,
  payload jsonb not null,
  -- Set only where the device row has lost its address: the push that says it was signed out.
  address jsonb,
  lane smallint not null generated always as (
    case payload ->> 'alert' when 'sos' then 0 when 'normal' then 2 else 1 end
  ) stored,
  failures int not null default 0,
  was_accepted boolean not null default false,
  is_confirmed boolean not null default false,
  due_at timestamptz not null
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000);
create index on pushes (due_at);
create index on pushes (lane, due_at);
create index on pushes (device_id);

create function enqueue_pushes(orders jsonb) returns int language plpgsql as $$
declare
  queued int;
begin
  -- A stop or a new round ends the earlier rings of its id, also on the device that it is not sent to.
  delete from pushes p using jsonb_to_recordset(orders) as o (payload jsonb), devices d
  where o.payload ->> 'alert' in ('stop', 'sos') and d.user_id = (o.payload ->> 'to')::uuid and p.device_id = d.id
    and p.payload -> 'id' = o.payload -> 'id' and p.payload ->> 'alert' in ('urgent', 'sos')
    and p.payload -> 'round' <= o.payload -> 'round';

  insert into pushes (device_id, user_id, payload, due_at)
  select d.id, d.user_id, o.payload, o."dueAt"
  from jsonb_to_recordset(orders) as o (payload jsonb, "deviceId" uuid, "exceptDeviceId" uuid, "dueAt" timestamptz)
  join devices d on d.user_id = (o.payload ->> 'to')::uuid and d.push is not null
  where d.id = coalesce(o."deviceId", d.id) and d.id is distinct from o."exceptDeviceId";
  get diagnostics queued = row_count;
  return queued;
end $$;

-- Which node holds a socket of which device. A row counts only while that node's listener is connected.
create unlogged table presence (
  device_id uuid references devices on delete cascade,
  node text,
  primary key (device_id, node)
);

create view connected_devices as
  select distinct d.id as device_id, d.user_id from devices d join presence p on p.device_id = d.id
  where d.revoked_at is null and p.node in (select application_name from pg_stat_activity);
`,
};
