import type { SqlValue } from '@nudge/client';
import loadSqlite, { type Database, type PreparedStatement, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import wasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { expose } from 'comlink';

// SQLite on the origin's private file system. The pool of access handles needs no cross-origin isolation, and holding
// the file exclusively allows a write-ahead log: one flush for each commit.

const STATEMENTS_KEPT = 200;
const POOL_FILES = 4;
const HANDOVER_TRIES = 200;
const HANDOVER_PAUSE_MS = 50;

Object.assign(globalThis, { sqlite3ApiConfig: { disable: { vfs: { kvvfs: true, opfs: true, 'opfs-wl': true } } } });
const loading = (loadSqlite as (options: object) => ReturnType<typeof loadSqlite>)({ locateFile: () => wasmUrl });

let database: Database;
const prepared = new Map<string, PreparedStatement>();

/** The tab that held the files before this one lets go of them a moment after it lets go of the lock. */
async function openPool(triesLeft: number): Promise<SAHPoolUtil> {
  const sqlite = await loading;
  // Without `preserveOnInitFailure`, a failed try deletes the database.
  const options = {
    name: 'pager',
    initialCapacity: POOL_FILES,
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
    verbosity: 0,
  };
  try {
    return await sqlite.installOpfsSAHPoolVfs(options);
  } catch (error) {
    const isHeld = ['NoModificationAllowedError', 'InvalidStateError'].includes((error as Error).name);
    if (!isHeld || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, HANDOVER_PAUSE_MS));
    return openPool(triesLeft - 1);
  }
}

async function open(): Promise<void> {
  const pool = await openPool(HANDOVER_TRIES);
  // A first load that was cut short leaves a pool with too few files, which SQLite does not top up.
  await pool.reserveMinimumCapacity(POOL_FILES);
  database = new pool.OpfsSAHPoolDb('/pager.sqlite');
  database.exec(`
    PRAGMA locking_mode = EXCLUSIVE;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA temp_store = MEMORY;
  `);
}

function prepare(sql: string): PreparedStatement {
  const known = prepared.get(sql);
  if (known) return known;
  if (prepared.size === STATEMENTS_KEPT) {
    for (const statement of prepared.values()) statement.finalize();
    prepared.clear();
  }
  const statement = database.prepare(sql);
  prepared.set(sql, statement);
  return statement;
}

function run(sql: string, params: SqlValue[] = []): Record<string, unknown>[] {
  const statement = prepare(sql);
  try {
    if (params.length > 0) statement.bind(params);
    const rows: Record<string, unknown>[] = [];
    while (statement.step()) rows.push(statement.get({}));
    statement.reset(true);
    return rows;
  } catch (error) {
    prepared.delete(sql);
    statement.finalize();
    throw error;
  }
}

expose({ open, run });
