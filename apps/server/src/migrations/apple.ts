import type { Migration } from '../infra/db/migrate.ts';

export const apple: Migration = {
  name: '004-apple',
  sql: `
create table apple_nonces (
  nonce_hash bytea primary key,
  expires_at timestamptz not null,
  -- The first device to show a token with this nonce is the only one that may.
  device_hash bytea,
  -- Apple's code works once, so what it gave waits here while the person answers the sign-in's questions.
  refresh_token text,
  user_id uuid references users on delete cascade
);
create index on apple_nonces (expires_at);
create index on apple_nonces (user_id);

create table apple_identities (
  sub text primary key,
  user_id uuid not null references users on delete cascade,
  -- Kept only to be revoked when the account is deleted.
  refresh_token text,
  signed_in_at timestamptz not null
);
create index on apple_identities (user_id);

create table apple_devices (
  device_id uuid primary key references devices on delete cascade,
  sub text not null references apple_identities on delete cascade
);
create index on apple_devices (sub);

create table apple_revocations (
  id bigint generated always as identity primary key,
  refresh_token text not null,
  created_at timestamptz not null,
  due_at timestamptz not null
);
`,
};
