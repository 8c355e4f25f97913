import { closeSync, existsSync, openSync } from 'node:fs';
import type { DatabaseSync, StatementSync } from 'node:sqlite';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Sql } from '@nudge/client';
import { PRIVATE_FILE } from './private-files.ts';

const BUSY_TIMEOUT_MS = 30_000;
const BUSY_RETRY_MS = 10;
const SQLITE_BUSY = 5;
const CACHED_STATEMENTS = 500;

export interface Database {
  sql: Sql;
  close(): void;
}

/** Earlier releases of Node 24 call the module experimental on stderr, which belongs to the command. */
function loadSqlite(): typeof import('node:sqlite') {
  const { emitWarning } = process;
  process.emitWarning = () => {};
  try {
    return process.getBuiltinModule('node:sqlite');
  } finally {
    process.emitWarning = emitWarning;
  }
}

/** SQLite skips the busy timeout when two processes switch a new file to WAL at once. */
async function switchToWal(database: DatabaseSync): Promise<void> {
  for (let waitedMs = 0; ; waitedMs += BUSY_RETRY_MS) {
    try {
      return database.exec('PRAGMA journal_mode = WAL');
    } catch (error) {
      const isBusy = ((error as { errcode?: number }).errcode ?? 0) % 256 === SQLITE_BUSY;
      if (!isBusy || waitedMs >= BUSY_TIMEOUT_MS) throw error;
      await sleep(BUSY_RETRY_MS);
    }
  }
}

/** A SQLite file that several processes may share, private to the user. */
export async function openDatabase(path: string): Promise<Database> {
  // SQLite gives its side files the mode of this one. Closing an existing file would drop this process's locks on it.
  if (!existsSync(path)) closeSync(openSync(path, 'a', PRIVATE_FILE));
  const database = new (loadSqlite().DatabaseSync)(path, { timeout: BUSY_TIMEOUT_MS });
  await switchToWal(database);
  // Deleted rows are overwritten, so that signing out leaves no decrypted nudge in free pages.
  database.exec('PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');

  const statements = new Map<string, StatementSync>();
  const prepare = (text: string): StatementSync => {
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    const statement = database.prepare(text);
    statements.set(text, statement);
    return statement;
  };
  return {
    sql: async (text, params = []) => (statements.get(text) ?? prepare(text)).all(...params),
    close: () => database.close(),
  };
}
