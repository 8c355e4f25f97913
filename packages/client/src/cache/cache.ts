import type { Ports, Sql } from '../ports.ts';
import { Listeners } from '../tasks.ts';
import { type Documents, EMPTY, loadDocuments, saveDocuments } from './documents.ts';
import { NudgeReader, NudgeWriter } from './nudge-table.ts';
import type { JournalEntry, StoredNudge } from './records.ts';
import { inTransaction, migrate } from './schema.ts';

const JOURNAL_ROWS = 1000;

export type Effect = (ports: Ports) => void | Promise<void>;

/** One transaction. Assign to `docs`; nothing is saved, told or done unless all of it commits. */
export interface Change {
  docs: Documents;
  nudges: NudgeWriter;
  now: number;
  journal: JournalEntry[];
  effects: Effect[];
  /** It is one page of a backlog, and the next is on its way. */
  hasMore?: boolean;
}

export interface Commit {
  /** False when another process on the same store made it. */
  own: boolean;
  nudgesChanged: boolean;
  hasMore?: boolean;
  journal: JournalEntry[];
  effects: Effect[];
  /** Finds each nudge that the journal names. */
  nudge(id: string): StoredNudge | null;
}

/** The device's store, and the truth on it. Several processes may share one: each notices the others' commits. */
export class Cache {
  docs: Documents = EMPTY;
  readonly commits = new Listeners<Commit>();
  #saved: Documents = EMPTY;
  #dataVersion: unknown = null;
  #journalRead = 0;
  #isShared = true;
  #newest: Commit | null = null;
  #turn: Promise<unknown> = Promise.resolve();
  readonly #sql: Sql;
  readonly #now: () => number;
  readonly #onUnsaved: (error: unknown) => void;

  constructor(sql: Sql, now: () => number, onUnsaved: (error: unknown) => void) {
    this.#onUnsaved = onUnsaved;
    this.#sql = sql;
    this.#now = now;
  }

  async open(): Promise<void> {
    await migrate(this.#sql);
    const [row] = await this.#sql('select coalesce(max(n), 0) as n from journal');
    this.#journalRead = Number(row?.n);
    await this.refresh();
    const [locking] = await this.#sql('pragma locking_mode');
    this.#isShared = locking?.locking_mode !== 'exclusive';
  }

  #inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.#turn.then(work);
    this.#turn = result.catch(() => undefined);
    return result;
  }

  async idle(): Promise<void> {
    await this.#turn;
  }

  refresh(): Promise<void> {
    return this.#inTurn(() => this.#adoptOthersCommits());
  }

  read<T>(query: (nudges: NudgeReader) => Promise<T>): Promise<T> {
    return this.#inTurn(async () => {
      await this.#adoptOthersCommits();
      return query(new NudgeReader(this.#sql));
    });
  }

  /** One that the newest commit touched is not read back, so a new nudge leaves before the screen has drawn it. */
  async nudge(id: string): Promise<StoredNudge | null> {
    return this.#newest?.nudge(id) ?? (await this.read((nudges) => nudges.byIds([id])))[0] ?? null;
  }

  write<T>(edit: (change: Change) => T | Promise<T>): Promise<T> {
    return this.#inTurn(() => this.#commit(edit));
  }

  /**
   * An SOS has to go out and come in even when the disk is full, so a change that touches no nudge then stands in
   * memory until a write works. `edit` may run twice.
   */
  writeOrHold<T>(edit: (change: Change) => T | Promise<T>): Promise<T> {
    return this.#inTurn(() =>
      this.#commit(edit).catch(async (error: unknown) => {
        const change = this.#begin();
        const result = await edit(change);
        if (change.nudges.changed.size > 0) throw error;
        this.#onUnsaved(error);
        this.#publish(change);
        return result;
      }),
    );
  }

  /** Drops all that belongs to the account. The server's address and unsent revocations stay. */
  async erase(change: Change): Promise<void> {
    const { server, clockOffset, revocations, lastTurn } = change.docs;
    change.docs = { ...EMPTY, server, clockOffset, revocations, lastTurn };
    await this.#sql('delete from nudges');
    await this.#sql('delete from journal');
    change.effects.push(({ files }) => files.clear());
  }

  /** Empties the write-ahead log, where erased rows would otherwise linger. */
  scrub(): Promise<unknown> {
    return this.#inTurn(() => this.#sql('pragma wal_checkpoint(truncate)'));
  }

  #begin(): Change {
    return { docs: { ...this.docs }, nudges: new NudgeWriter(this.#sql), now: this.#now(), journal: [], effects: [] };
  }

  async #commit<T>(edit: (change: Change) => T | Promise<T>): Promise<T> {
    const done = await inTransaction(this.#sql, async () => {
      await this.#adoptOthersCommits();
      const change = this.#begin();
      const result = await edit(change);
      change.docs.tallies = await change.nudges.save(change.docs.tallies);
      await saveDocuments(this.#sql, this.#saved, change.docs);
      return { change, result, journalRow: await this.#appendJournal(change.journal) };
    });
    this.#saved = done.change.docs;
    this.#journalRead = done.journalRow;
    this.#publish(done.change);
    return done.result;
  }

  #publish({ docs, nudges, journal, effects, hasMore }: Change): void {
    this.docs = docs;
    this.#tell({
      own: true,
      nudgesChanged: nudges.changed.size > 0,
      hasMore,
      journal,
      effects,
      nudge: (id) => nudges.get(id),
    });
  }

  #tell(commit: Commit): void {
    this.#newest = commit;
    this.commits.emit(commit);
  }

  async #appendJournal(entries: JournalEntry[]): Promise<number> {
    if (entries.length === 0) return this.#journalRead;
    const [row] = await this.#sql('insert into journal (json) values (?) returning n', [JSON.stringify(entries)]);
    const n = Number(row?.n);
    if (n % 100 === 0) await this.#sql('delete from journal where n <= ?', [n - JOURNAL_ROWS]);
    return n;
  }

  async #adoptOthersCommits(): Promise<void> {
    if (!this.#isShared) return;
    const [row] = await this.#sql('pragma data_version');
    if (row?.data_version === this.#dataVersion) return;
    const rows = await this.#sql('select n, json from journal where n > ? order by n', [this.#journalRead]);
    const journal = rows.flatMap(({ json }) => JSON.parse(String(json)) as JournalEntry[]);
    const ids = journal.flatMap((entry) => ('nudgeId' in entry ? entry.nudgeId : []));
    const named = ids.length > 0 ? await new NudgeReader(this.#sql).byIds(ids) : [];
    const nudges = new Map(named.map((nudge) => [nudge.id, nudge]));
    this.#saved = await loadDocuments(this.#sql);
    this.docs = this.#saved;
    this.#dataVersion = row?.data_version;
    this.#journalRead = Number(rows.at(-1)?.n ?? this.#journalRead);
    this.#tell({ own: false, nudgesChanged: true, journal, effects: [], nudge: (id) => nudges.get(id) ?? null });
  }
}
