import { lutimesSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

/** Only names the socket file: nothing listens on TCP. */
export const PORT = 5432;
export const ROLE = 'nudge';
export const SOCKET_FILE = `.s.PGSQL.${PORT}`;

const LONGEST_SOCKET_PATH = 100;
const TOUCH_EVERY_MS = 3_600_000;

export interface Address {
  /** Understood by the `pg` package and by Postgres's own tools. */
  url(database: string): string;
  close(): void;
}

/** A socket path that is too long, or has a comma (a list, to libpq), is reached through a short private link. */
export function openAddress(cluster: string): Address {
  if (Buffer.byteLength(join(cluster, SOCKET_FILE)) <= LONGEST_SOCKET_PATH && !cluster.includes(',')) {
    return { url: (database) => socketUrl(cluster, database), close: (): void => {} };
  }
  // Not TMPDIR, which can be just as long.
  const folder = mkdtempSync('/tmp/nudge-socket-');
  const link = join(folder, 'postgres');
  symlinkSync(cluster, link);
  // Systems sweep files in /tmp that look unused.
  const keepFresh = setInterval(() => {
    const seconds = (performance.timeOrigin + performance.now()) / 1000;
    try {
      lutimesSync(link, seconds, seconds);
    } catch {
      // Someone removed it; connections already open go on working, so this must not end the server.
    }
  }, TOUCH_EVERY_MS).unref();
  return {
    url: (database) => socketUrl(link, database),
    close(): void {
      clearInterval(keepFresh);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

function socketUrl(folder: string, database: string): string {
  return `postgresql://${ROLE}@localhost:${PORT}/${database}?host=${encodeURIComponent(folder)}&sslmode=disable`;
}
