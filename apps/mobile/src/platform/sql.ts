import type { Sql } from '@nudge/client';
import { open } from '@op-engineering/op-sqlite';

export async function openSql(): Promise<Sql> {
  const database = open({ name: 'pager.sqlite' });
  await database.execute('PRAGMA journal_mode = WAL');
  await database.execute('PRAGMA synchronous = FULL');
  // On some Android releases SQLite finds no folder for temporary files, and a large statement then fails.
  await database.execute('PRAGMA temp_store = MEMORY');
  return async (statement, params) => (await database.execute(statement, params)).rows;
}
