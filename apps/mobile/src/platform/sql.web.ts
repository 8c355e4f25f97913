import type { Sql } from '@nudge/client';
import { wrap } from 'comlink';
import { claimTab } from './tab.web';

export interface DatabaseWorker {
  open(): Promise<void>;
  run: Sql;
}

declare global {
  /** Started by web/boot.ts, so that SQLite loads while the app's bundle does. */
  var databaseWorker: { worker: Worker; failure: Promise<never> };
}

let claiming: Promise<void> | undefined;

export async function openSql(): Promise<Sql> {
  const { worker, failure } = databaseWorker;
  // After a failed try this tab already holds the lock, and would wait for itself.
  claiming ??= claimTab(() => worker.terminate());
  await claiming;
  const database = wrap<DatabaseWorker>(worker);
  await Promise.race([database.open(), failure]);
  return (statement, params) => database.run(statement, params);
}
