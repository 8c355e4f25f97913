import * as z from 'zod';
import type { BlobAddress } from '../infra/media-store/store.ts';
import { StartupError } from '../infra/startup-error.ts';
import { migrations } from '../migrations/index.ts';
import { damaged, type Entry, readArchive } from './archive.ts';

// A backup is a .tar.gz of `backup.json`, then `tables/{table}/{part}` in Postgres's COPY text, each table after those
// that it refers to, then `media/{ownerId}/{mediaId}`, and last an empty `end`.

export const FORMAT = 1;
export const MANIFEST = 'backup.json';
export const END = 'end';

const header = z.object({ product: z.literal('urgent-nudge'), format: z.int(), migrations: z.array(z.string()) });
const manifest = header.extend({
  version: z.string(),
  madeAt: z.iso.datetime(),
  accounts: z.int(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()) })),
});
export type Manifest = z.infer<typeof manifest>;

export const tableEntry = (table: string, part: number): string => `tables/${table}/${part}`;
export const tableOf = ({ name }: Entry): string | undefined => /^tables\/([^/]+)\/\d+$/.exec(name)?.[1];

export const blobEntry = ({ ownerId, mediaId }: BlobAddress): string => `media/${ownerId}/${mediaId}`;
export function blobOf({ name }: Entry): BlobAddress | undefined {
  const [, ownerId, mediaId] = /^media\/([\da-f-]{36})\/([\da-f-]{36})$/.exec(name) ?? [];
  return ownerId && mediaId ? { ownerId, mediaId } : undefined;
}

function parseManifest(path: string, { name, bytes }: Entry): Manifest {
  let json: unknown;
  try {
    json = name === MANIFEST && JSON.parse(bytes.toString());
  } catch {
    throw damaged(path);
  }
  const made = header.safeParse(json).data;
  if (
    made &&
    (made.format > FORMAT || made.migrations.some((one) => !migrations.some((known) => known.name === one)))
  ) {
    throw new StartupError(`${path} was made by a newer release. Upgrade this one first. Nothing was changed.`);
  }
  const parsed = manifest.safeParse(json).data;
  if (!parsed) throw damaged(path);
  return parsed;
}

/** Reads the whole file, and refuses one that is damaged or that only a later release can restore. */
export async function inspectBackup(path: string): Promise<Manifest> {
  let found: Manifest | undefined;
  let last = '';
  for await (const entry of readArchive(path)) {
    found ??= parseManifest(path, entry);
    last = entry.name;
  }
  if (!found || last !== END) throw damaged(path);
  return found;
}
