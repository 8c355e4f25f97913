import { DatabaseSync } from 'node:sqlite';
import { setTimeout as sleep } from 'node:timers/promises';

export interface FileLock {
  release(): void;
}

const SQLITE_BUSY = 5;
const RETRY_MS = 25;
/** The garbage collector would otherwise close, and so unlock, a file whose holder kept no reference. */
const held = new Set<DatabaseSync>();

/**
 * Node has no flock, so SQLite takes the lock for us. The kernel frees it when the process dies, so unlike a pid
 * file it cannot go stale.
 */
export function tryLock(path: string, mode: 'exclusive' | 'shared' = 'exclusive'): FileLock | undefined {
  const file = new DatabaseSync(path);
  try {
    file.exec('pragma journal_mode = memory');
    file.exec(mode === 'exclusive' ? 'begin exclusive' : 'begin; select count(*) from sqlite_schema');
  } catch (error) {
    file.close();
    if ((error as { errcode?: number }).errcode === SQLITE_BUSY) return undefined;
    throw error;
  }
  held.add(file);
  return {
    release(): void {
      if (held.delete(file)) file.close();
    },
  };
}

export async function withLock<Result>(path: string, work: () => Promise<Result>): Promise<Result> {
  let lock = tryLock(path);
  while (!lock) {
    await sleep(RETRY_MS);
    lock = tryLock(path);
  }
  try {
    return await work();
  } finally {
    lock.release();
  }
}
