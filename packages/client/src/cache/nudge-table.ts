import { isClosed } from '@nudge/protocol';
import type { ThreadRange } from '../api.ts';
import type { Sql, SqlValue } from '../ports.ts';
import type { Keyed } from './documents.ts';
import type { StoredNudge, Tally } from './records.ts';

/** Later than any time, so that queued nudges stand last in their thread. */
const QUEUED_POSITION = 9e15;

export function isOpen(nudge: StoredNudge): boolean {
  const isAnswer = nudge.content.kind === 'text' && nudge.content.answerTo !== undefined;
  return !isAnswer && !nudge.failure && nudge.withdrawnAt === null && !(nudge.status && isClosed(nudge.status));
}

export function isUnseen({ direction, viewed, status }: StoredNudge): boolean {
  return direction === 'received' && !viewed && status?.seenAt === null && status.cancelledAt === null;
}

const isUnalerted = (nudge: StoredNudge): boolean => !nudge.alerted && isUnseen(nudge);

function positionOf(nudge: StoredNudge): number {
  return nudge.status?.createdAt ?? nudge.failure?.at ?? nudge.withdrawnAt ?? QUEUED_POSITION;
}

/** Reads of the nudges table. Lists come oldest first. */
export class NudgeReader {
  protected readonly sql: Sql;

  constructor(sql: Sql) {
    this.sql = sql;
  }

  protected async select(clauses: string, params: SqlValue[] = []): Promise<StoredNudge[]> {
    const rows = await this.sql(`select json from nudges ${clauses}`, params);
    return rows.map((row) => JSON.parse(String(row.json)) as StoredNudge);
  }

  byIds(ids: readonly string[]): Promise<StoredNudge[]> {
    return this.select('where id in (select value from json_each(?))', [JSON.stringify(ids)]);
  }

  /** It scans only the index of ids. */
  withIdPart(part: string): Promise<StoredNudge[]> {
    return this.select('where rowid in (select rowid from nudges where instr(id, ?)) order by position, rowid', [part]);
  }

  async thread(contactId: string, { before, after, limit = -1 }: ThreadRange): Promise<StoredNudge[]> {
    const anchor = after ?? before;
    const beyond = `and (position, rowid) ${after ? '>' : '<'} (select position, rowid from nudges where id = ?)`;
    const order = after ? 'position, rowid' : 'position desc, rowid desc';
    const params = anchor ? [contactId, anchor, limit] : [contactId, limit];
    const nudges = await this.select(`where contact_id = ? ${anchor ? beyond : ''} order by ${order} limit ?`, params);
    return after ? nudges : nudges.reverse();
  }

  /** The newest open nudges of each of these contacts. */
  open(contactIds: readonly string[], limitEach = -1): Promise<StoredNudge[]> {
    const newest =
      'select rowid from nudges where open and contact_id = contact.value order by position desc, rowid desc limit ?';
    const rowIds = `select chosen.rowid from json_each(?) contact join nudges chosen on chosen.rowid in (${newest})`;
    return this.select(`where rowid in (${rowIds}) order by position, rowid`, [JSON.stringify(contactIds), limitEach]);
  }

  /** Newest first. */
  async unseenIds(contactId: string): Promise<string[]> {
    const query = 'select id from nudges indexed by nudges_unseen where unseen and contact_id = ? order by rowid desc';
    return (await this.sql(query, [contactId])).map(({ id }) => String(id));
  }

  unalerted(): Promise<StoredNudge[]> {
    return this.select('where unalerted order by position, rowid');
  }

  /** Accepted by the server, and open or confirmed by no device. It scans the table, which only a snapshot needs. */
  outstanding(): Promise<StoredNudge[]> {
    return this.select(`where json ->> '$.direction' = 'sent' and json ->> '$.status.createdAt' is not null
      and (open or json ->> '$.status.deliveredAt' is null) order by position, rowid`);
  }
}

/** The nudges of one transaction. Changes gather here and are saved in one statement at its end. */
export class NudgeWriter extends NudgeReader {
  /** What the table holds for each id that was looked up; null where it holds nothing. */
  readonly #stored = new Map<string, StoredNudge | null>();
  /** Null marks a removal. */
  readonly changed = new Map<string, StoredNudge | null>();

  protected override async select(clauses: string, params?: SqlValue[]): Promise<StoredNudge[]> {
    const nudges = await super.select(clauses, params);
    for (const nudge of nudges) this.#stored.set(nudge.id, nudge);
    return nudges.flatMap((nudge) => this.get(nudge.id) ?? []);
  }

  /** Makes these ids available to `get`. A stored nudge must be loaded or selected before it is changed. */
  async load(ids: readonly string[]): Promise<void> {
    const unknown = ids.filter((id) => !this.#stored.has(id));
    for (const id of unknown) this.#stored.set(id, null);
    if (unknown.length > 0) await this.byIds(unknown);
  }

  get(id: string): StoredNudge | null {
    return (this.changed.has(id) ? this.changed.get(id) : this.#stored.get(id)) ?? null;
  }

  async find(id: string): Promise<StoredNudge | null> {
    await this.load([id]);
    return this.get(id);
  }

  put(nudge: StoredNudge): void {
    this.changed.set(nudge.id, nudge);
  }

  remove(id: string): void {
    this.changed.set(id, null);
  }

  /** Saves the changes and returns the tallies as they then stand. */
  async save(tallies: Keyed<Tally>): Promise<Keyed<Tally>> {
    if (this.changed.size === 0) return tallies;
    const counts = { ...tallies };
    const count = (nudge: StoredNudge, sign: number): void => {
      const tally = counts[nudge.contactId] ?? { open: 0, unseen: 0, unalerted: 0 };
      counts[nudge.contactId] = {
        open: tally.open + sign * Number(isOpen(nudge)),
        unseen: tally.unseen + sign * Number(isUnseen(nudge)),
        unalerted: tally.unalerted + sign * Number(isUnalerted(nudge)),
      };
    };
    const rows: SqlValue[][] = [];
    const marked: SqlValue[][] = [];
    const removed: string[] = [];
    for (const [id, nudge] of this.changed) {
      const stored = this.#stored.get(id);
      if (stored) count(stored, -1);
      if (!nudge) {
        removed.push(id);
        continue;
      }
      count(nudge, 1);
      const flags = [isOpen(nudge), isUnseen(nudge), isUnalerted(nudge)].map(Number);
      const keepsPlace = stored && positionOf(stored) === positionOf(nudge) && isOpen(stored) === isOpen(nudge);
      (keepsPlace ? marked : rows).push([id, nudge.contactId, positionOf(nudge), ...flags, JSON.stringify(nudge)]);
    }
    if (rows.length > 0) await this.sql(UPSERT, [JSON.stringify(rows)]);
    if (marked.length > 0) await this.sql(MARK, [JSON.stringify(marked)]);
    if (removed.length > 0) {
      await this.sql('delete from nudges where id in (select value from json_each(?))', [JSON.stringify(removed)]);
    }
    return counts;
  }
}

// An update keeps the rowid, which orders nudges that the server accepted in the same millisecond.
const UPSERT = `insert into nudges
  select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
  from json_each(?) where true
  on conflict (id) do update set position = excluded.position, open = excluded.open, unseen = excluded.unseen,
    unalerted = excluded.unalerted, json = excluded.json`;

// SQLite rewrites the index of each column that an update names, changed or not, and most changes are receipts.
const MARK = `update nudges set unseen = value ->> 4, unalerted = value ->> 5, json = value ->> 6
  from json_each(?) where nudges.id = value ->> 0`;
