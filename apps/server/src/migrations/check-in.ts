import type { Migration } from '../infra/db/migrate.ts';

export const checkIn: Migration = {
  name: '003-check-in',
  sql: `
create table check_ins (
  user_id uuid primary key references users on delete cascade,
  id uuid not null,
  due_at timestamptz not null,
  daily jsonb,
  warned_at timestamptz,
  -- When the person asked for the extension that gave the present deadline, if one did.
  extended_at timestamptz,
  round int not null default 0,
  -- The warning, and after it the deadline.
  wake_at timestamptz not null,
  sealed jsonb not null
);
create index on check_ins (wake_at);

-- Keeps a delayed copy of set_check_in from bringing back a timer that has ended.
create table check_in_ids (
  user_id uuid references users on delete cascade,
  id uuid,
  set_at timestamptz not null,
  primary key (user_id, id)
);
`,
};
