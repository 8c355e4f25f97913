import { randomBytes } from 'node:crypto';
import type { Queryable } from './database.ts';

const randomSecret = (): string => randomBytes(32).toString('base64url');

/** A secret that all nodes and backups share. The first node to ask for it makes it. */
export async function sharedSecret(db: Queryable, name: string, make: () => string = randomSecret): Promise<string> {
  const [row] = await db.query<{ value: string }>(
    'insert into secrets values ($1, $2) on conflict (name) do update set name = excluded.name returning value',
    [name, make()],
  );
  if (!row) throw new Error('The secret was not stored');
  return row.value;
}
