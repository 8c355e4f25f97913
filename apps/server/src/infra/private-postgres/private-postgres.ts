import { appendFileSync, chmodSync, chownSync, mkdirSync, statSync, truncateSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import { chooseAccount, isRoot } from './account.ts';
import { openAddress } from './address.ts';
import { findBinaries } from './binaries.ts';
import { type Cluster, createCluster, ensureRunning, readMajorVersion, requestShutdown, shutDown } from './cluster.ts';
import { PrivatePostgresError } from './errors.ts';
import { type FileLock, tryLock, withLock } from './file-lock.ts';
import type { Settings } from './settings.ts';

export interface PrivatePostgresOptions {
  /** The server's data folder. Everything of Postgres goes into `postgres/` inside it. */
  dataDir: string;
  /** Hears of slow or surprising steps: a download, a restart. By default they go to stderr. */
  onProgress?(sentence: string): void;
  /** Postgres settings that replace ours, when this call is the one that starts it. */
  settings?: Settings;
}

export interface PrivatePostgres {
  /** Of the database `nudge`. It stays the same when Postgres restarts. */
  url: string;
  /** Holds `pg_dump`, `pg_restore` and `psql` of the running version. */
  binDir: string;
  /** Postgres shuts down when its last user has stopped. */
  stop(): Promise<void>;
}

/** The files that the processes using one data folder share. */
interface Folder {
  path: string;
  cluster: string;
  logFile: string;
  /** Held by the one server. */
  serverLock: string;
  /** Held, shared, by everyone who needs Postgres to stay up. */
  usersLock: string;
  /** Held while starting or stopping Postgres. */
  controlLock: string;
}

const DATABASE = 'nudge';
const RESTART_RETRY_MS = 2_000;
const LARGEST_LOG_BYTES = 1_000_000;

/** For the server: creates the database if need be, and refuses a folder that another server is using. */
export async function startPrivatePostgres(options: PrivatePostgresOptions): Promise<PrivatePostgres> {
  const folder = prepareFolder(options.dataDir);
  const serverLock = tryLock(folder.serverLock);
  if (!serverLock) {
    throw new PrivatePostgresError(
      'in_use',
      `Another server is already using ${resolve(options.dataDir)}. Stop it first, or choose another folder with --data.`,
    );
  }
  return attach(folder, options, serverLock);
}

/** For other commands: shares a running server's Postgres, or runs it for as long as it is needed. */
export async function openPrivatePostgres(
  options: PrivatePostgresOptions & { create?: boolean },
): Promise<PrivatePostgres> {
  const dataDir = resolve(options.dataDir);
  if (!options.create && !statSync(join(dataDir, 'postgres', 'data'), { throwIfNoEntry: false })) {
    throw new PrivatePostgresError(
      'no_database',
      `There is no database in ${dataDir}. Name the server's folder with --data, or set DATABASE_URL.`,
    );
  }
  return attach(prepareFolder(dataDir), options);
}

function prepareFolder(dataDir: string): Folder {
  const path = resolve(dataDir, 'postgres');
  const folder = {
    path,
    cluster: join(path, 'data'),
    logFile: join(path, 'postgres.log'),
    serverLock: join(path, 'server.lock'),
    usersLock: join(path, 'users.lock'),
    controlLock: join(path, 'control.lock'),
  };
  try {
    mkdirSync(path, { recursive: true, mode: 0o700 });
    chmodSync(path, 0o700);
    const owner = statSync(path);
    for (const file of [folder.logFile, folder.serverLock, folder.usersLock, folder.controlLock]) {
      // Opening and closing an existing lock file would drop this process's lock on it.
      if (statSync(file, { throwIfNoEntry: false })) continue;
      appendFileSync(file, '', { mode: 0o600 });
      if (isRoot()) chownSync(file, owner.uid, owner.gid);
    }
    if (statSync(folder.logFile).size > LARGEST_LOG_BYTES) truncateSync(folder.logFile);
  } catch (error) {
    throw new PrivatePostgresError('failed', `Cannot keep the database in ${path}: ${(error as Error).message}`);
  }
  return folder;
}

async function attach(
  folder: Folder,
  options: PrivatePostgresOptions,
  serverLock?: FileLock,
): Promise<PrivatePostgres> {
  const { onProgress = (sentence: string): void => console.error(sentence), settings } = options;
  const address = openAddress(folder.cluster);
  try {
    return await withLock(folder.controlLock, async () => {
      const account = chooseAccount([folder.cluster, folder.path]);
      const major = readMajorVersion(folder.cluster);
      const binDir = await findBinaries({ major, account, onProgress });
      const cluster = { path: folder.cluster, logFile: folder.logFile, binDir, account, address, settings };
      if (major === undefined) await createCluster(cluster);
      const connection = await ensureRunning(cluster);
      const existing = await connection.query('select from pg_database where datname = $1', [DATABASE]);
      if (existing.rowCount === 0) await connection.query(`create database ${DATABASE}`);
      const leave = keepRunning(folder, cluster, connection, onProgress);
      let stopped: Promise<void> | undefined;
      const release = (): void => {
        address.close();
        serverLock?.release();
      };
      return { url: address.url(DATABASE), binDir, stop: () => (stopped ??= leave().finally(release)) };
    });
  } catch (error) {
    address.close();
    serverLock?.release();
    throw error;
  }
}

/** Counts this process as a user and restarts Postgres whenever it dies. Returns the way to leave. */
function keepRunning(
  folder: Folder,
  cluster: Cluster,
  firstConnection: pg.Client,
  onProgress: (sentence: string) => void,
): () => Promise<void> {
  const usersLock = tryLock(folder.usersLock, 'shared');
  let connection = firstConnection;
  let leaving = false;

  // An idle connection ends the moment Postgres does, whoever started it.
  async function reconnect(): Promise<void> {
    if (!leaving) onProgress('Lost the connection to Postgres. Bringing it back.');
    while (!leaving) {
      try {
        return await withLock(folder.controlLock, async () => {
          if (!leaving) connection = (await ensureRunning(cluster)).once('end', reconnect);
        });
      } catch (error) {
        onProgress((error as Error).message);
        await sleep(RESTART_RETRY_MS);
      }
    }
  }

  function leaveAsLastUser(): boolean {
    usersLock?.release();
    const alone = tryLock(folder.usersLock);
    alone?.release();
    return alone !== undefined;
  }

  // A process that exits without stopping can no longer wait, but it can still ask.
  function onExit(): void {
    if (statSync(folder.path, { throwIfNoEntry: false }) && tryLock(folder.controlLock) && leaveAsLastUser()) {
      requestShutdown(cluster);
    }
    cluster.address.close();
  }

  connection.once('end', reconnect);
  process.once('exit', onExit);
  return (): Promise<void> => {
    leaving = true;
    process.off('exit', onExit);
    return withLock(folder.controlLock, async () => {
      await connection.end();
      if (leaveAsLastUser()) await shutDown(cluster);
    });
  };
}
