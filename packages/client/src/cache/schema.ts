import type { Sql } from '../ports.ts';

/** Step N brings a cache from version N to N + 1. A released step never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    'create table documents (key text primary key, json text not null) without rowid',
    `create table nudges (
      id text not null unique,
      contact_id text not null,
      position integer not null,
      open integer not null,
      unseen integer not null,
      unalerted integer not null,
      json text not null
    )`,
    'create index nudges_thread on nudges (contact_id, position)',
    'create index nudges_open on nudges (contact_id, position) where open',
    'create index nudges_unseen on nudges (contact_id) where unseen',
    'create index nudges_unalerted on nudges (position) where unalerted',
    'create table journal (n integer primary key autoincrement, json text not null)',
  ],
];

export async function inTransaction<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await sql('begin immediate');
  try {
    const result = await work();
    await sql('commit');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await sql('rollback').catch(() => undefined);
    throw error;
  }
}

async function storedVersion(sql: Sql): Promise<number> {
  const [row] = await sql('pragma user_version');
  const version = Number(row?.user_version);
  if (version > MIGRATIONS.length)
    throw new Error('This device was last used with a newer release. Update to open it.');
  return version;
}

export async function migrate(sql: Sql): Promise<void> {
  await sql('pragma secure_delete = on');
  if ((await storedVersion(sql)) === MIGRATIONS.length) return;
  await inTransaction(sql, async () => {
    // Read again under the lock: another process may have got here first.
    for (const statement of MIGRATIONS.slice(await storedVersion(sql)).flat()) await sql(statement);
    await sql(`pragma user_version = ${MIGRATIONS.length}`);
  });
}
