import { statSync } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import copyStreams from 'pg-copy-streams';
import type { Config } from '../config.ts';
import { type Context, createContext } from '../context.ts';
import { features } from '../features/index.ts';
import type { Clock } from '../infra/clock.ts';
import { type Database, sqlStateOf } from '../infra/db/database.ts';
import type { BlobAddress, MediaStore } from '../infra/media-store/store.ts';
import { wakeNodes } from '../infra/realtime/bus.ts';
import { StartupError } from '../infra/startup-error.ts';
import { migrations } from '../migrations/index.ts';
import { readArchive } from './archive.ts';
import { blobOf, inspectBackup, type Manifest, tableOf } from './backup-format.ts';
import { appliedMigrations, type HostConnection, type HostOptions, withConnection } from './connection.ts';
import { findWithdrawals, holdOverdueTimers, repeatWithdrawals, type Withdrawals } from './since-backup.ts';
import { columnsOf, listTables, ONLY_ADDED_TO, quoted, type Table } from './tables.ts';

export interface RestoreOptions extends HostOptions {
  /** Asked only when there are accounts to replace. Throwing stops the restore, with nothing changed. */
  confirm(replacing: { accounts: number; backup: Manifest }): Promise<void>;
  clock?: Clock;
}

export interface RestoreResult {
  madeAt: string;
  accounts: number;
  media: number;
  /** How many of each were done again. Null when the database had nothing of the backup's to compare with. */
  kept: Record<keyof Withdrawals, number> | null;
}

interface Source {
  file: string;
  backup: Manifest;
  signal?: AbortSignal;
}

/** The schema that holds the backup's tables until they take the place of the present ones. */
const STAGED = 'nudge_restore';
const DEADLOCK = '40P01';

/** Files that another user wrote there would be closed to the server. */
function assertOwnsMedia({ s3Url, dataDir }: Config): void {
  const owner = s3Url ? undefined : statSync(dataDir, { throwIfNoEntry: false })?.uid;
  if (owner === undefined || owner === process.getuid?.()) return;
  throw new StartupError(
    `${dataDir} belongs to another user. Restore as that user: sudo -u '#${owner}' nudge restore …`,
  );
}

async function countAccounts(db: HostConnection): Promise<number> {
  if ((await appliedMigrations(db)).length === 0) return 0;
  return (await db.query<{ count: number }>('select count(*) from users'))[0]?.count ?? 0;
}

/** Loads the backup into tables of the shape that it was made with, and migrates those. Returns them. */
async function stage(
  db: HostConnection,
  { file, backup, signal }: Source,
  saveBlob: (address: BlobAddress, bytes: Buffer) => Promise<void>,
): Promise<Table[]> {
  await db.query(`create schema ${STAGED}`);
  await db.query(`set local search_path = ${STAGED}`);
  const { before = [], after = [] } = Object.groupBy(migrations, ({ name }) =>
    backup.migrations.includes(name) ? 'before' : 'after',
  );
  for (const { sql } of before) await db.query(sql);
  const ours = (await listTables(db)).map(({ name }) => name);
  // The backup has its own copy of any row that a migration puts in.
  await db.query(`truncate ${ours.map(quoted)} cascade`);
  for await (const entry of readArchive(file)) {
    signal?.throwIfAborted();
    const address = blobOf(entry);
    if (address) await saveBlob(address, entry.bytes);
    const table = backup.tables.find(({ name }) => name === tableOf(entry) && ours.includes(name));
    if (!table) continue;
    const copy = copyStreams.from(`copy ${quoted(table.name)} (${columnsOf(table)}) from stdin`);
    await pipeline(Readable.from([entry.bytes]), db.client.query(copy));
  }
  for (const { sql } of after) await db.query(sql);
  const tables = await listTables(db);
  await db.query('reset search_path');
  return tables;
}

/** Writers wait from here on, while readers go on seeing the present rows. */
async function lockOutWriters(db: HostConnection, tables: Table[]): Promise<void> {
  const names = ['user_states', ...tables.map(({ name }) => quoted(name))].join(', ');
  await db.query('savepoint unlocked');
  for (;;) {
    try {
      return void (await db.query(`lock table ${names} in exclusive mode`));
    } catch (error) {
      if (sqlStateOf(error) !== DEADLOCK) throw error;
      await db.query('rollback to unlocked');
    }
  }
}

async function swapRows(db: HostConnection, tables: Table[]): Promise<void> {
  // Not TRUNCATE: a read that began before it would find no devices, and tell each that it is unknown.
  for (const { name } of tables.toReversed()) {
    if (!ONLY_ADDED_TO.includes(name)) await db.query(`delete from ${quoted(name)}`);
  }
  for (const table of tables) {
    const [name, columns] = [quoted(table.name), columnsOf(table)];
    const unlessThere = ONLY_ADDED_TO.includes(table.name) ? 'on conflict do nothing' : '';
    await db.query(`insert into ${name} (${columns}) select ${columns} from ${STAGED}.${name} ${unlessThere}`);
  }
  await db.query(`drop schema ${STAGED} cascade`);
  // Deleting the present rows queued their blobs, also those that the backup has too.
  await db.query(
    `delete from media_deletions
     where media_id in (select id from media) or (media_id is null and owner_id in (select id from users))`,
  );
  await db.query('update log_epoch set epoch = gen_random_uuid()');
}

async function removeUnlisted(db: HostConnection, store: MediaStore, blobs: BlobAddress[]): Promise<void> {
  for (const address of blobs) {
    if ((await db.query('select from media where id = $1', [address.mediaId])).length === 0)
      await store.remove(address);
  }
}

async function replaceAll(db: HostConnection, node: Context, source: Source): Promise<RestoreResult> {
  const inThisTransaction: Database = { query: db.query, atomically: (work) => work(db), close: async () => {} };
  const context = { ...node, db: inThisTransaction, sosDb: inThisTransaction };
  const blobs: BlobAddress[] = [];
  await db.query('begin');
  try {
    const tables = await stage(db, source, (address, bytes) => {
      blobs.push(address);
      return node.mediaStore.write(address, Readable.from([bytes]), bytes.length);
    });
    await lockOutWriters(db, tables);
    const shared = await db.query(`select from ${STAGED}.pager_ids join pager_ids using (pager_id) limit 1`);
    const withdrawals = await findWithdrawals(db, STAGED);
    await swapRows(db, tables);
    await holdOverdueTimers(context);
    await repeatWithdrawals(context, withdrawals);
    const accounts = await countAccounts(db);
    await wakeNodes(db);
    source.signal?.throwIfAborted();
    await db.query('commit');
    const counts = Object.entries(withdrawals).map(([kind, found]) => [kind, found.length]);
    const kept = shared.length > 0 ? Object.fromEntries(counts) : null;
    return { madeAt: source.backup.madeAt, accounts, media: blobs.length, kept };
  } catch (error) {
    await db
      .query('rollback')
      .then(() => removeUnlisted(db, node.mediaStore, blobs))
      .catch(() => {});
    throw error;
  }
}

/** Replaces the server's data with a backup's, in one transaction. Running nodes then send every device a snapshot. */
export async function restoreBackup(options: RestoreOptions, file: string): Promise<RestoreResult> {
  const { config, clock, confirm, signal } = options;
  const backup = await inspectBackup(file);
  assertOwnsMedia(config);
  return withConnection({ ...options, create: true }, async (db) => {
    const accounts = await countAccounts(db);
    if (accounts > 0) await confirm({ accounts, backup });
    const closers: (() => Promise<void>)[] = [];
    const onClose = (step: () => Promise<void>): void => void closers.unshift(step);
    try {
      const node = await createContext({ config, databaseUrl: db.url, features, overrides: { clock }, onClose });
      return await replaceAll(db, node, { file, backup, signal });
    } finally {
      for (const close of closers) await close();
    }
  });
}
