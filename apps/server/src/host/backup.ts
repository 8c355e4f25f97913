import { stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { toTimestamp } from '@nudge/protocol';
import copyStreams from 'pg-copy-streams';
import { systemClock } from '../infra/clock.ts';
import { openMediaStore } from '../infra/media-store/index.ts';
import type { BlobAddress, MediaStore } from '../infra/media-store/store.ts';
import { StartupError } from '../infra/startup-error.ts';
import { version } from '../version.ts';
import { type Entry, writeArchive } from './archive.ts';
import { blobEntry, END, FORMAT, MANIFEST, type Manifest, tableEntry } from './backup-format.ts';
import { appliedMigrations, assertInUse, type HostConnection, type HostOptions, withConnection } from './connection.ts';
import { BACKED_UP_ROWS, columnsOf, listTables, quoted, type Table, TRANSIENT } from './tables.ts';

export interface BackupResult {
  file: string;
  bytes: number;
  accounts: number;
  media: number;
  /** Photos and recordings that the database lists and the store does not have. */
  missingMedia: number;
}

const PART_BYTES = 2 ** 22;
const LINE_FEED = 10;

/** In parts that end with a row, so that each can be loaded by itself. */
async function* tableEntries({ client }: HostConnection, table: Table): AsyncGenerator<Entry> {
  const rows = `select ${columnsOf(table)} from ${quoted(table.name)} where ${BACKED_UP_ROWS[table.name] ?? true}`;
  let [held, heldBytes, part]: [Buffer[], number, number] = [[], 0, 0];
  for await (const chunk of client.query(copyStreams.to(`copy (${rows}) to stdout`))) {
    held.push(chunk);
    heldBytes += chunk.length;
    if (heldBytes < PART_BYTES) continue;
    const bytes = Buffer.concat(held);
    const end = bytes.lastIndexOf(LINE_FEED) + 1;
    yield { name: tableEntry(table.name, part++), bytes: bytes.subarray(0, end) };
    [held, heldBytes] = [[bytes.subarray(end)], bytes.length - end];
  }
  if (heldBytes > 0) yield { name: tableEntry(table.name, part), bytes: Buffer.concat(held) };
}

async function* entriesOf(db: HostConnection, store: MediaStore, result: BackupResult): AsyncGenerator<Entry> {
  await db.query('begin isolation level repeatable read read only');
  const [users] = await db.query<{ count: number }>('select count(*) from users');
  result.accounts = users?.count ?? 0;
  const manifest: Manifest = {
    product: 'urgent-nudge',
    format: FORMAT,
    version,
    madeAt: toTimestamp(systemClock.now()),
    accounts: result.accounts,
    migrations: await appliedMigrations(db),
    tables: (await listTables(db)).filter(({ name }) => !TRANSIENT.includes(name)),
  };
  yield { name: MANIFEST, bytes: Buffer.from(JSON.stringify(manifest, null, 2)) };
  for (const table of manifest.tables) yield* tableEntries(db, table);
  const blobs = await db.query<BlobAddress>(
    'select owner_id as "ownerId", id as "mediaId" from media where uploaded_at is not null',
  );
  await db.query('commit');

  // A blob never changes, so it is either as the snapshot had it or deleted since.
  for (const address of blobs) {
    const blob = await store.read(address);
    if (blob) {
      result.media++;
      yield { name: blobEntry(address), bytes: await buffer(blob) };
    } else {
      result.missingMedia += (await db.query('select from media where id = $1', [address.mediaId])).length;
    }
  }
  yield { name: END, bytes: Buffer.alloc(0) };
}

async function chooseFile(target: string): Promise<string> {
  const found = await stat(target).catch(() => null);
  if (!found && !target.endsWith('/')) return resolve(target);
  if (found && !found.isDirectory()) throw new StartupError(`${target} already exists. Choose another name.`);
  const time = toTimestamp(systemClock.now()).slice(0, 19).replaceAll(':', '');
  return chooseFile(join(target, `nudge-backup-${time}Z.tar.gz`));
}

/** Writes the database as of one moment, and its media, to the file `target` or to a dated one in that folder. */
export async function backUp(options: HostOptions, target: string): Promise<BackupResult> {
  const result = { file: await chooseFile(target), bytes: 0, accounts: 0, media: 0, missingMedia: 0 };
  const store = await openMediaStore(options.config);
  await withConnection(options, async (db) => {
    await assertInUse(db);
    await writeArchive(result.file, entriesOf(db, store, result), options.signal);
  });
  return { ...result, bytes: (await stat(result.file)).size };
}
