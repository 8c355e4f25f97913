// Brings node_modules in line with the lockfile. The launcher calls this when its copy of the lockfile differs.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Command, inTurn, ROOT, runStep } from './step.ts';

interface LockedPackage {
  version?: string;
  optional?: boolean;
}

const MODULES = join(ROOT, 'node_modules');
/** npm's own record of what it installed, written when it has finished. */
const NPM_RECORD = join(MODULES, '.package-lock.json');

function packagesOf(lockfile: string): Record<string, LockedPackage> {
  return JSON.parse(lockfile).packages;
}

function isInstalled(lockfile: string): boolean {
  const installed = packagesOf(readFileSync(NPM_RECORD, 'utf8'));
  return Object.entries(packagesOf(lockfile))
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, wanted]) =>
      existsSync(join(ROOT, path)) ? installed[path]?.version === wanted.version : wanted.optional,
    );
}

/** Runs the dependencies' install scripts but not the project's own, which are for publishing. */
function npm(command: string): Command {
  return { argv: ['sh', '-c', `npm ${command} --include=dev --ignore-scripts && npm rebuild`] };
}

await inTurn('packages', async () => {
  const lockfile = readFileSync(join(ROOT, 'package-lock.json'), 'utf8');
  if (!existsSync(NPM_RECORD)) {
    await runStep('Installing packages', npm('ci'));
  } else if (!isInstalled(lockfile)) {
    // Not `npm ci`, which would first empty node_modules under whatever is running from it.
    await runStep('Updating packages', npm('install --no-save'));
  }
  mkdirSync(MODULES, { recursive: true });
  writeFileSync(join(MODULES, '.installed-lock.json'), lockfile);
});
