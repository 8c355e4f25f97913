import pg from 'pg';
import { expect, test } from 'vitest';
import { createTestDatabase } from './index.ts';

async function connect(url) {
  const client = new pg.Client(url).on('error', () => {});
  await client.connect();
  return client;
}

test('each test database is empty and apart from the others, and drops with connections open', async () => {
  const databases = await Promise.all([createTestDatabase(), createTestDatabase()]);
  const [first, second] = await Promise.all(databases.map(({ url }) => connect(url)));
  await first.query('create table notes (text text)');
  await expect(second.query('select from notes')).rejects.toThrow('does not exist');

  await Promise.all(databases.map((database) => database.drop()));
  await expect(connect(databases[0].url)).rejects.toThrow('does not exist');
});
