import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { StartupError } from '../infra/startup-error.ts';

/** One file of a .tar.gz. Each is small enough to hold in memory. */
export interface Entry {
  name: string;
  bytes: Buffer;
}

const LARGEST_ENTRY = 2 ** 26;

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'there is no such file or folder',
  ENOTDIR: 'there is no such file or folder',
  EISDIR: 'it is a folder',
  EACCES: 'this user has no permission',
  EROFS: 'the disk is read-only',
  ENOSPC: 'the disk is full',
};

export const damaged = (path: string): StartupError =>
  new StartupError(`${path} is damaged, incomplete or not a backup of Urgent Nudge. Nothing was changed.`);

/** The file appears only once it is whole and flushed, and only its owner can read it. */
export async function writeArchive(path: string, entries: AsyncIterable<Entry>, signal?: AbortSignal): Promise<void> {
  const draft = `${path}.${randomUUID().slice(0, 8)}.part`;
  const pack = tar.pack();
  let sourceError: unknown;
  async function fill(): Promise<void> {
    for await (const { name, bytes } of entries) {
      await new Promise<void>((resolve, reject) => {
        pack.entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve())).on('error', reject);
      });
    }
    pack.finalize();
  }
  try {
    const file = createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true });
    // Most of a backup is ciphertext, on which a higher level only spends time.
    const written = pipeline(pack, createGzip({ level: constants.Z_BEST_SPEED }), file, { signal });
    fill().catch((error: Error) => {
      if (!pack.destroying) sourceError = error;
      pack.destroy(error);
    });
    await written;
    await rename(draft, path);
    const folder = await open(dirname(path), 'r');
    await folder.sync().finally(() => folder.close());
  } catch (error) {
    const fault = !sourceError && FILE_FAULTS[(error as NodeJS.ErrnoException).code ?? ''];
    throw fault ? new StartupError(`The backup cannot be written to ${path}: ${fault}.`) : (sourceError ?? error);
  } finally {
    await rm(draft, { force: true }).catch(() => {});
  }
}

/** It ends without an error only if gzip's checksum and length fit all that came before. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const extract = tar.extract();
  try {
    const file = await open(path, 'r');
    const read = pipeline(file.createReadStream(), createGunzip(), extract);
    read.catch(() => {});
    for await (const entry of extract) {
      if ((entry.header.size ?? 0) > LARGEST_ENTRY) throw damaged(path);
      yield { name: entry.header.name, bytes: await buffer(entry) };
    }
    await read;
  } catch (error) {
    const fault = FILE_FAULTS[(error as NodeJS.ErrnoException).code ?? ''];
    throw fault ? new StartupError(`${path} cannot be read: ${fault}.`) : damaged(path);
  } finally {
    extract.destroy();
  }
}
