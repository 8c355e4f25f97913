import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, rm, rmdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { HOUR } from '@nudge/protocol';
import { systemClock } from '../clock.ts';
import type { BlobAddress, MediaStore } from './store.ts';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

const ignoring =
  (...codes: string[]) =>
  (error: NodeJS.ErrnoException): null => {
    if (codes.includes(error.code ?? '')) return null;
    throw error;
  };

async function writeFlushed(path: string, source: AsyncIterable<Uint8Array>): Promise<void> {
  const file = await open(path, 'wx', 0o600);
  try {
    for await (const chunk of source) await file.appendFile(chunk);
    await file.sync();
  } finally {
    await file.close();
  }
}

async function flushFolder(path: string): Promise<void> {
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** A blob is written as `{random}.part` in `root`, and gets its real name only when it is whole and flushed. */
export function createDiskStore(root: string): MediaStore {
  const pathOf = ({ ownerId, mediaId }: BlobAddress): string => join(root, ownerId, mediaId);

  /** Unlike a rename, a link never replaces. The folder goes with its last blob, which can happen in between. */
  async function publish(part: string, path: string, triesLeft = 3): Promise<void> {
    try {
      await mkdir(dirname(path), PRIVATE_FOLDER);
      await link(part, path).catch(ignoring('EEXIST'));
    } catch (error) {
      if (triesLeft === 0 || (error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      return publish(part, path, triesLeft - 1);
    }
    await Promise.all([flushFolder(dirname(path)), flushFolder(root)]);
  }

  return {
    async write(address: BlobAddress, source: AsyncIterable<Uint8Array>): Promise<void> {
      const part = join(root, `${randomUUID()}.part`);
      await mkdir(root, PRIVATE_FOLDER);
      try {
        await writeFlushed(part, source);
        await publish(part, pathOf(address));
      } finally {
        await rm(part, { force: true });
      }
    },
    async read(address: BlobAddress): Promise<Readable | null> {
      const file = await open(pathOf(address), 'r').catch(ignoring('ENOENT'));
      return file?.createReadStream() ?? null;
    },
    async remove(address: BlobAddress): Promise<void> {
      await rm(pathOf(address), { force: true });
      await rmdir(join(root, address.ownerId)).catch(ignoring('ENOENT', 'ENOTEMPTY', 'EEXIST'));
    },
    removeOwner: (ownerId) => rm(join(root, ownerId), { recursive: true, force: true }),
    async tidy(): Promise<void> {
      const names = (await readdir(root).catch(ignoring('ENOENT'))) ?? [];
      for (const name of names.filter((each) => each.endsWith('.part'))) {
        const file = await stat(join(root, name)).catch(ignoring('ENOENT'));
        if (file && file.mtimeMs < systemClock.now() - HOUR) await rm(join(root, name), { force: true });
      }
    },
  };
}
