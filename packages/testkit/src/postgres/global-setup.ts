import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPrivatePostgres } from '@nudge/server/private-postgres';
import { TEST_POSTGRES_VARIABLE } from './index.ts';

/** Vitest's global setup: one Postgres for the whole run, which workers and their children find in the environment. */
export default async function setup(): Promise<() => Promise<void>> {
  const dataDir = await mkdtemp(join(tmpdir(), 'nudge-test-postgres-'));
  const postgres = await startPrivatePostgres({
    dataDir,
    // Tests of durability start a Postgres of their own.
    settings: { fsync: 'off', full_page_writes: 'off', max_connections: 500, shared_buffers: '128MB' },
  });
  process.env[TEST_POSTGRES_VARIABLE] = postgres.url;
  return async (): Promise<void> => {
    await postgres.stop();
    await rm(dataDir, { recursive: true, force: true });
  };
}
