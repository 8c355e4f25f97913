import type { Migration } from '../infra/db/migrate.ts';

export const media: Migration = {
  name: '003-media',
  sql: `
create index on media (nudge_id) where nudge_id is not null;
create index on media (created_at) where nudge_id is null;

-- Blobs that have still to leave the store. Without a media_id, all of that owner's.
create table media_deletions (
  id bigint generated always as identity primary key,
  owner_id uuid not null,
  media_id uuid,
  due_at timestamptz not null default 'epoch'
);
create index on media_deletions (due_at);
create index on media_deletions (media_id);

-- However a row goes, by a sweep or by a cascade, its blob follows.
create function queue_media_deletion() returns trigger language plpgsql as $$
begin
  insert into media_deletions (owner_id, media_id) values (old.owner_id, old.id);
  return null;
end $$;
create trigger blob_follows_row after delete on media for each row execute function queue_media_deletion();

create function drop_nudge_media() returns trigger language plpgsql as $$
begin
  delete from media where nudge_id = old.id;
  return null;
end $$;
create trigger media_follows_content after update of envelope on nudges for each row
  when (new.envelope is null and old.kind <> 'text') execute function drop_nudge_media();
create trigger media_follows_nudge after delete on nudges for each row
  when (old.kind <> 'text') execute function drop_nudge_media();

create table avatars (user_id uuid primary key references users on delete cascade, id uuid not null unique, jpeg bytea not null);
`,
};
