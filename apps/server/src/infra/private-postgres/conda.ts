import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chmod, mkdir, rm, writeFile } from 'node:fs/promises';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { PrivatePostgresError } from './errors.ts';
import { withLock } from './file-lock.ts';

export interface CondaRequest {
  /** A conda-forge package, with or without a version: `postgresql=18`. */
  spec: string;
  prefix: string;
  onProgress(sentence: string): void;
}

const PROGRESS_EVERY_MS = 10_000;

/** Every place on PATH that has this command, in order. */
export function searchPath(command: string): string[] {
  const folders = (process.env.PATH ?? '').split(delimiter).filter(Boolean);
  return folders.map((folder) => join(folder, command)).filter((path) => existsSync(path));
}

function isInstalled(prefix: string): boolean {
  return existsSync(join(prefix, '.complete'));
}

/** Installs once, however many processes ask at the same time. False when the machine has no conda tool. */
export async function installFromConda({ spec, prefix, onProgress }: CondaRequest): Promise<boolean> {
  if (isInstalled(prefix)) return true;
  const [tool] = ['micromamba', 'mamba', 'conda'].flatMap(searchPath);
  if (!tool) return false;
  if (await mkdir(dirname(prefix), { recursive: true })) await chmod(dirname(prefix), 0o755);
  await withLock(`${prefix}.lock`, async () => {
    if (isInstalled(prefix)) return;
    onProgress(`Fetching ${spec} from conda-forge into ${prefix}. This happens once.`);
    const ticker = setInterval(() => onProgress(`Still fetching ${spec}…`), PROGRESS_EVERY_MS);
    try {
      await rm(prefix, { recursive: true, force: true });
      const create = ['create', '-q', '-y', '-p', prefix, '--override-channels', '-c', 'conda-forge', spec];
      // Whatever the caller's umask, another account may have to run these programs.
      const args = ['-c', 'umask 022; exec "$@"', 'sh', tool, ...create];
      await promisify(execFile)('/bin/sh', args, { maxBuffer: Number.POSITIVE_INFINITY });
      await writeFile(join(prefix, '.complete'), '');
    } catch (error) {
      throw new PrivatePostgresError('not_installed', `Could not fetch ${spec}. ${(error as Error).message}`);
    } finally {
      clearInterval(ticker);
    }
  });
  return true;
}
