import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { installFromConda, searchPath } from '@nudge/server/private-postgres';

export interface ProgramRequest {
  command: string;
  /** The conda-forge package that has it, with or without a version: `ntfy=2.21`. */
  condaPackage: string;
  cacheDir?: string;
}

export interface Program {
  path: string;
  /** The whole environment to run it with. Its PATH has the package's other commands too. */
  env: NodeJS.ProcessEnv;
}

const CACHE_DIR = join(import.meta.dirname, '../../../../.toolchain/programs');

// Some packages work only after their activation scripts have run: a JDK sets JAVA_HOME there.
const PRINT_ACTIVATED_ENV = `
  for script in "$CONDA_PREFIX"/etc/conda/activate.d/*.sh; do [ -f "$script" ] && . "$script" >&2; done
  exec "$0" -p 'JSON.stringify(process.env)'`;

/** Finds a program on PATH, or installs it from conda-forge once for this checkout. */
export async function ensureProgram({ command, condaPackage, cacheDir = CACHE_DIR }: ProgramRequest): Promise<Program> {
  const [onPath] = searchPath(command);
  if (onPath) return { path: onPath, env: { ...process.env } };

  const prefix = join(cacheDir, condaPackage.replace(/[^\w.]+/g, '-'));
  if (!(await installFromConda({ spec: condaPackage, prefix, onProgress: console.error }))) {
    throw new Error(`This needs ${command}. Install it, or install micromamba so that it can be fetched.`);
  }
  const folders = ['bin', 'sbin'].map((folder) => join(prefix, folder));
  const path = folders.map((folder) => join(folder, command)).find((each) => existsSync(each));
  if (!path) throw new Error(`The conda-forge package ${condaPackage} has no command named ${command}.`);

  const env = { ...process.env, CONDA_PREFIX: prefix, PATH: [...folders, process.env.PATH].join(delimiter) };
  const { stdout } = await promisify(execFile)('bash', ['-c', PRINT_ACTIVATED_ENV, process.execPath], { env });
  return { path, env: JSON.parse(stdout) };
}
