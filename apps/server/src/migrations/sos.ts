import type { Migration } from '../infra/db/migrate.ts';

export const sos: Migration = {
  name: '002-sos',
  sql: `
create table sos_events (
  id uuid primary key,
  sender_id uuid not null references users on delete cascade,
  state text not null check (state in ('active', 'resolved', 'replaced')),
  started_at timestamptz not null,
  ended_at timestamptz,
  check_in_id uuid,
  safe text,
  -- What the escalation policy keeps between plans.
  escalated_at timestamptz not null,
  circle_open boolean not null default false,
  repeats int not null default 0,
  -- A responder who has stopped, until the next plan has dealt with it.
  withdrawn_by uuid,
  next_alert_at timestamptz
);
create unique index sos_one_active on sos_events (sender_id) where state = 'active';
create index on sos_events (sender_id);
create index on sos_events (next_alert_at) where next_alert_at is not null;
create index on sos_events (ended_at) where ended_at is not null;

-- The newest sealed message and position of an active SOS: the only place where the server holds a position.
create table sos_updates (
  sos_id uuid primary key references sos_events on delete cascade,
  type text not null,
  envelope text not null,
  keys jsonb not null,
  written_at timestamptz not null
);
alter table sos_updates alter keys set storage external;

-- Someone has a row only once they may see the SOS.
create table sos_recipients (
  sos_id uuid references sos_events on delete cascade,
  user_id uuid references users on delete cascade,
  -- False after a removal or a block. The row stays, so that its rounds go on if the two connect again.
  shared boolean not null default true,
  tier text not null,
  -- Rung since the escalation last began.
  rung boolean not null,
  round int not null,
  rung_at timestamptz not null,
  silenced_round int not null default 0,
  alerted_at timestamptz,
  delivered_at timestamptz,
  responded_at timestamptz,
  response jsonb,
  primary key (sos_id, user_id)
) with (fillfactor = 70);
create index on sos_recipients (user_id);

-- Everyone who is or may be alerted. Leaving someone out affects only those who cannot see the SOS yet.
create view sos_members as
  select s.id as sos_id, c.other_id as user_id,
    case when r.rung then r.tier when c.is_emergency then 'emergency' else 'circle' end as tier,
    coalesce(r.rung, false) as rung, r.alerted_at, r.delivered_at, r.responded_at, r.response
  from sos_events s
  join connections c on c.owner_id = s.sender_id and c.state = 'accepted'
  left join sos_recipients r on r.sos_id = s.id and r.user_id = c.other_id and r.shared
  where r.user_id is not null or (c.in_sos and s.state = 'active');
`,
};
