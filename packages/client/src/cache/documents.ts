import type { CallInput, Cursor, LoggedEvent, ServerInfo } from '@nudge/protocol';
import type { Job } from '../outbox/jobs.ts';
import type { Sql } from '../ports.ts';
import type {
  Revocation,
  StoredAccount,
  StoredCheckIn,
  StoredConnection,
  StoredIncomingSos,
  StoredOwnSos,
  StoredRing,
  StoredSession,
  Tally,
} from './records.ts';

export type Keyed<T> = Readonly<Record<string, T>>;

/** Everything but the nudges: small enough to hold in memory. A value is replaced, never changed in place. */
export interface Documents {
  server: { url: string; info: ServerInfo | null } | null;
  /** The server's clock minus the device's, for the moments after a start. */
  clockOffset: number;
  revocations: readonly Revocation[];

  session: StoredSession | null;
  cursor: Cursor | null;
  account: StoredAccount | null;
  ownSos: StoredOwnSos | null;
  /** Each SOS, sent or received, whose sender is known to be safe. */
  safeIds: readonly string[];
  checkIn: StoredCheckIn | null;
  lastCheckInAnswer: CallInput<'answer_check_in'> | null;
  /** Events that this release cannot read, kept for the next. */
  unread: readonly LoggedEvent[];
  lastTurn: number;

  connections: Keyed<StoredConnection>;
  tallies: Keyed<Tally>;
  /** By turn number, so in the order written. */
  outbox: Keyed<Job>;
  rings: Keyed<StoredRing>;
  incomingSos: Keyed<StoredIncomingSos>;
}

/** These are stored a row for each entry, under `name/key`. */
const KEYED = { connections: {}, tallies: {}, outbox: {}, rings: {}, incomingSos: {} } satisfies Partial<Documents>;

export const EMPTY: Documents = {
  server: null,
  clockOffset: 0,
  revocations: [],
  session: null,
  cursor: null,
  account: null,
  ownSos: null,
  safeIds: [],
  checkIn: null,
  lastCheckInAnswer: null,
  unread: [],
  lastTurn: 0,
  ...KEYED,
};

export function without<T>(entries: Keyed<T>, drop: (value: T, key: string) => boolean): Keyed<T> {
  const all = Object.entries(entries);
  const kept = all.filter(([key, value]) => !drop(value, key));
  return kept.length === all.length ? entries : Object.fromEntries(kept);
}

/** Nothing differs but what ordinary nudges change as they arrive. */
export function differsOnlyInCounts(before: Documents, after: Documents): boolean {
  const names = Object.keys(EMPTY) as (keyof Documents)[];
  return names.every((name) => before[name] === after[name] || name === 'tallies' || name === 'cursor');
}

export async function loadDocuments(sql: Sql): Promise<Documents> {
  const loaded: Record<string, unknown> = { ...EMPTY };
  for (const name of Object.keys(KEYED)) loaded[name] = {};
  for (const row of await sql('select key, json from documents')) {
    const [name = '', key] = String(row.key).split('/');
    const value: unknown = JSON.parse(String(row.json));
    if (key === undefined) loaded[name] = value;
    else (loaded[name] as Record<string, unknown>)[key] = value;
  }
  return loaded as unknown as Documents;
}

export async function saveDocuments(sql: Sql, before: Documents, after: Documents): Promise<void> {
  const changed: [key: string, json: string][] = [];
  const removed: string[] = [];
  for (const name of Object.keys(EMPTY) as (keyof Documents)[]) {
    if (before[name] === after[name]) continue;
    if (!(name in KEYED)) {
      changed.push([name, JSON.stringify(after[name])]);
      continue;
    }
    const [old, entries] = [before[name], after[name]] as [Keyed<unknown>, Keyed<unknown>];
    for (const key in entries)
      if (entries[key] !== old[key]) changed.push([`${name}/${key}`, JSON.stringify(entries[key])]);
    for (const key in old) if (!(key in entries)) removed.push(`${name}/${key}`);
  }
  if (changed.length > 0) {
    await sql('insert or replace into documents select value ->> 0, value ->> 1 from json_each(?)', [
      JSON.stringify(changed),
    ]);
  }
  if (removed.length > 0) {
    await sql('delete from documents where key in (select value from json_each(?))', [JSON.stringify(removed)]);
  }
}
