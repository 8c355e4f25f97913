import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const TEST_POSTGRES_VARIABLE = 'NUDGE_TEST_POSTGRES_URL';

export interface TestDatabase {
  url: string;
  /** Also ends any connection that is still open. */
  drop(): Promise<void>;
}

/** An empty database of its own. Outside vitest, pass the URL of a Postgres to create it in. */
export async function createTestDatabase(
  postgresUrl: string | undefined = process.env[TEST_POSTGRES_VARIABLE],
): Promise<TestDatabase> {
  if (!postgresUrl) throw new Error('No test Postgres is running: run this under vitest, or pass the URL of one.');
  const name = `test_${randomBytes(8).toString('hex')}`;
  await execute(postgresUrl, `create database ${name} template template0`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { url: url.href, drop: () => execute(postgresUrl, `drop database if exists ${name} with (force)`) };
}

async function execute(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
