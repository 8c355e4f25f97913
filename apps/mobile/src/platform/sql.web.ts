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

export async function openSql(): Promise<Sql> {
  const { worker, failure } = databaseWorker;
  await claimTab(() => worker.terminate());
  const database = wrap<DatabaseWorker>(worker);
  await Promise.race([database.open(), failure]);
  return (statement, params) => database.run(statement, params);
}
