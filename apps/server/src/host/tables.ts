import pg from 'pg';
import type { Queryable } from '../infra/db/database.ts';

export interface Table {
  name: string;
  columns: string[];
}

/** About the database itself or its present callers: a restore leaves their rows alone. */
export const LEFT_ALONE = ['migrations', 'log_epoch', 'rate_limits', 'retention_walk'];
/** Stale within minutes, so a backup leaves them out. */
export const TRANSIENT = ['pushes', 'sign_in_codes', 'apple_nonces'];
/** What was retired or is still to be erased: a restore adds to these and takes nothing away. */
export const ONLY_ADDED_TO = ['pager_ids', 'deleted_devices', 'media_deletions', 'apple_revocations'];
/** The rows that a backup may hold. An update of the other type has a position in it. */
export const BACKED_UP_ROWS: Record<string, string> = { sos_updates: `type = 'check-in'` };

export const quoted = pg.escapeIdentifier;
export const columnsOf = ({ columns }: Table): string => columns.map(quoted).join(', ');

/**
 * The durable tables of the first schema on the search path, each after those that it refers to.
 * Columns that Postgres fills in itself are left out: the serial numbers of queues, to which nothing refers.
 */
export async function listTables(db: Queryable): Promise<Table[]> {
  const waiting = await db.query<Table & { parents: string[] }>(
    `select relname as name,
       array(select attname::text from pg_attribute where attrelid = c.oid and attnum > 0
             and not attisdropped and attgenerated = '' and attidentity = '' order by attnum) as columns,
       array(select p.relname::text from pg_constraint k join pg_class p on p.oid = k.confrelid
             where k.conrelid = c.oid and p.oid <> c.oid) as parents
     from pg_class c join pg_namespace n on n.oid = c.relnamespace
     where nspname = current_schema() and relkind = 'r' and relpersistence = 'p' order by 1`,
  );
  const ordered: Table[] = [];
  while (waiting.length > 0) {
    const next = waiting.findIndex(({ parents }) => !waiting.some(({ name }) => parents.includes(name)));
    ordered.push(...waiting.splice(next, 1).map(({ name, columns }) => ({ name, columns })));
  }
  return ordered.filter(({ name }) => !LEFT_ALONE.includes(name));
}
