import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { Files, Secrets } from '@nudge/client';

export const PRIVATE_FILE = 0o600;
export const PRIVATE_FOLDER = 0o700;

async function readIfPresent(path: string): Promise<Buffer | null> {
  try {
    return await readFile(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** A rename lasts through a power cut only once its folder is flushed. Windows cannot flush a folder. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

async function writeWhole(path: string, content: string | Uint8Array): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: PRIVATE_FOLDER });
  const draft = `${path}.${crypto.randomUUID()}.part`;
  try {
    await writeFile(draft, content, { mode: PRIVATE_FILE, flush: true });
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  await flushFolder(dirname(path));
}

export function secretsInFile(path: string): Secrets {
  return {
    read: async () => (await readIfPresent(path))?.toString() ?? null,
    write: (secret) => (secret === null ? rm(path, { force: true }) : writeWhole(path, secret)),
  };
}

export function filesInFolder(folder: string): Files {
  const pathOf = (name: string): string => {
    if (name !== basename(name) || /^\.*$/.test(name)) throw new Error(`Not a plain file name: ${name}`);
    return join(folder, name);
  };
  return {
    read: async (name) => readIfPresent(pathOf(name)),
    write: async (name, bytes) => writeWhole(pathOf(name), bytes),
    remove: async (name) => rm(pathOf(name), { force: true }),
    clear: () => rm(folder, { recursive: true, force: true }),
  };
}
