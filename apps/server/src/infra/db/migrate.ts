import { StartupError } from '../startup-error.ts';
import type { Database } from './database.ts';

export interface Migration {
  /** Recorded in the database once applied, so it never changes. */
  name: string;
  sql: string;
}

/** Applies what is missing, in order and all or nothing. Nodes that start together take turns. */
export async function migrate(database: Database, migrations: readonly Migration[]): Promise<void> {
  await database.query('select').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`The database cannot be reached (${error.message || error.code}). Check DATABASE_URL.`);
  });
  await database.atomically(async (db) => {
    await db.query(`select pg_advisory_xact_lock(hashtext('urgent-nudge/migrations'))`);
    await db.query('create table if not exists migrations (name text primary key)');
    const applied = (await db.query<{ name: string }>('select name from migrations')).map((row) => row.name);
    if (applied.some((name) => !migrations.some((known) => known.name === name))) {
      throw new StartupError('This database was written by a newer release of Urgent Nudge. Upgrade this one first.');
    }
    for (const { name, sql } of migrations.filter((migration) => !applied.includes(migration.name))) {
      await db.query(sql);
      await db.query('insert into migrations values ($1)', [name]);
    }
  });
}
