import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { closeSync, existsSync, lchownSync, openSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { PrivatePostgresError } from './errors.ts';

/** Who Postgres runs as. Empty means the current user; Postgres refuses root, so root names someone else. */
export interface Account {
  uid?: number;
  gid?: number;
}

export interface Launch {
  program: string;
  args: string[];
  cluster: string;
  account: Account;
  logFile: string;
}

export function isRoot(): boolean {
  return process.getuid?.() === 0;
}

/** Under root: whoever owns the first of these folders that root does not, else an unprivileged system user. */
export function chooseAccount(folders: string[]): Account {
  if (!isRoot()) return {};
  const owner = folders.map((path) => statSync(path, { throwIfNoEntry: false })).find((stat) => stat?.uid);
  if (owner) return { uid: owner.uid, gid: owner.gid };
  for (const name of ['postgres', 'nobody']) {
    const [uid, gid] = ['-u', '-g'].map((flag) => Number(spawnSync('/usr/bin/id', [flag, name]).stdout));
    if (uid && gid) return { uid, gid };
  }
  throw new PrivatePostgresError(
    'failed',
    'Postgres does not run as root, and this machine has no "postgres" or "nobody" user. Run nudge as another user.',
  );
}

/** A folder that root made or copied has to belong to the account before Postgres will open it. */
export function handOver(folder: string, { uid, gid }: Account): void {
  if (uid === undefined || gid === undefined || statSync(folder).uid === uid) return;
  for (const entry of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    lchownSync(join(folder, entry), uid, gid);
  }
  lchownSync(folder, uid, gid);
}

/**
 * Runs a Postgres program on a cluster, in its own process group so that Ctrl-C reaches the server first.
 *
 * Under root the account cannot walk to the cluster, because the folders above it are closed. So it inherits the
 * open folder and reaches it through /proc, which needs no privilege and opens nothing else to it.
 */
export function launch({ program, args, cluster, account, logFile }: Launch): ChildProcess {
  const borrowed = account.uid !== undefined;
  if (borrowed && !existsSync('/proc/self/fd')) {
    throw new PrivatePostgresError(
      'failed',
      'On this system the private Postgres cannot run under root. Run nudge as another user, or set DATABASE_URL.',
    );
  }
  const log = openSync(logFile, 'a', 0o600);
  const folder = openSync(cluster, 'r');
  try {
    return spawn(program, ['-D', borrowed ? '/proc/self/fd/3' : cluster, ...args], {
      ...account,
      cwd: '/',
      // The server's secrets and any PG* variables stay out.
      env: { PATH: '/usr/bin:/bin', LC_ALL: 'C', TZ: 'UTC' },
      detached: true,
      stdio: ['ignore', log, log, folder],
    });
  } finally {
    closeSync(log);
    closeSync(folder);
  }
}
