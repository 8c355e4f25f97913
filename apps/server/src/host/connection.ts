import pg from 'pg';
import type { Config } from '../config.ts';
import { connectionOptions, type Queryable } from '../infra/db/database.ts';
import { openPrivatePostgres } from '../infra/private-postgres/index.ts';
import { StartupError } from '../infra/startup-error.ts';

/** One connection for a host's command, whose transactions may be long and read whole tables. */
export interface HostConnection extends Queryable {
  url: string;
  client: pg.Client;
}

export interface HostOptions {
  config: Config;
  onProgress?: (sentence: string) => void;
  /** Stops a backup or a restore, with nothing changed. */
  signal?: AbortSignal;
}

async function connect(url: string): Promise<HostConnection> {
  const options = '-c jit=off -c datestyle=ISO -c statement_timeout=0 -c idle_in_transaction_session_timeout=0';
  const client = new pg.Client({ ...connectionOptions(url), options });
  // The statement that is under way fails too, and that is the error to report.
  client.on('error', () => {});
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`The database cannot be reached (${error.message || error.code}). Check DATABASE_URL.`);
  });
  return { url, client, query: async (text, params) => (await client.query(text, params && [...params])).rows };
}

/** Works on the server's database, whether or not a server is running on it. */
export async function withConnection<Result>(
  { config, onProgress, create }: HostOptions & { create?: boolean },
  work: (db: HostConnection) => Promise<Result>,
): Promise<Result> {
  const postgres = config.databaseUrl
    ? { url: config.databaseUrl, stop: null }
    : await openPrivatePostgres({ dataDir: config.dataDir, onProgress, create });
  try {
    const db = await connect(postgres.url);
    return await work(db).finally(() => db.client.end());
  } finally {
    await postgres.stop?.();
  }
}

/** Empty for a database that no server has started on. */
export async function appliedMigrations(db: Queryable): Promise<string[]> {
  const [table] = await db.query<{ exists: boolean }>(`select to_regclass('migrations') is not null as exists`);
  if (!table?.exists) return [];
  return (await db.query<{ name: string }>('select name from migrations order by 1')).map((row) => row.name);
}

export async function assertInUse(db: Queryable): Promise<void> {
  if ((await appliedMigrations(db)).length > 0) return;
  throw new StartupError('No server has run on this database yet. Check DATABASE_URL and --data.');
}
