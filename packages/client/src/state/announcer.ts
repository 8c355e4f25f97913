import type { Commit } from '../cache/cache.ts';
import type { Documents } from '../cache/documents.ts';
import type { StoredNudge } from '../cache/records.ts';
import type { Core } from '../core.ts';
import { findPerson } from '../features/circle/circle.ts';
import { recordInSlices } from '../features/nudges/changes.ts';
import { confirmSos } from '../features/sos/incoming.ts';
import { Listeners } from '../tasks.ts';
import type { Happening, Notice } from '../views.ts';
import { describe, isForPeople, isHappening, isNotice } from './happenings.ts';
import type { State } from './state.ts';

const MOST_HELD_NOTICES = 20;

const hasUnconfirmedSos = ({ incomingSos }: Documents): boolean =>
  Object.values(incomingSos).some(({ phase, confirmed }) => phase === 'active' && !confirmed);

/** Tells the person, and only then tells the server that something was delivered. */
export class Announcer {
  readonly happenings = new Listeners<Happening>();
  #held: Notice[] = [];
  #isDelivering = false;
  readonly #core: Core;
  readonly #state: State;

  constructor(core: Core, state: State) {
    this.#core = core;
    this.#state = state;
    core.session.changes.add(() => {
      this.#held = this.#held.filter(({ type }) => type === 'signed_out' && !core.session.identity);
    });
  }

  hear(commit: Commit): void {
    const { cache, tasks } = this.#core;
    const entries = this.happenings.isEmpty ? commit.journal.filter(isForPeople) : commit.journal;
    const view = this.#state.nudgeViewer();
    for (const entry of entries) {
      const told = describe(entry, commit, cache.docs, view);
      if (told && isHappening(told)) tasks.guard(() => this.happenings.emit(told));
      if (told && isNotice(told) && commit.own) this.#held = [...this.#held, told].slice(-MOST_HELD_NOTICES);
    }
    this.announce();
  }

  announce(): void {
    const { ports, tasks } = this.#core;
    if ((this.#held.length === 0 && !this.#hasUndelivered()) || tasks.closed || !ports.alerts.canAlert()) return;
    for (const notice of this.#held.splice(0)) tasks.guard(() => ports.alerts.notify(notice));
    if (this.#isDelivering || !this.#hasUndelivered()) return;
    this.#isDelivering = true;
    tasks.run(async () => {
      await this.#deliver().finally(() => {
        this.#isDelivering = false;
      });
      this.announce();
    });
  }

  #hasUndelivered(): boolean {
    const { docs } = this.#core.cache;
    return Object.values(docs.tallies).some(({ unalerted }) => unalerted > 0) || hasUnconfirmedSos(docs);
  }

  /** The notice is given before the commit: after a crash between the two it comes again, rather than never. */
  async #deliver(): Promise<void> {
    const { cache } = this.#core;
    if (hasUnconfirmedSos(cache.docs)) {
      await cache.writeOrHold((change) => {
        for (const sosId of Object.keys(change.docs.incomingSos)) confirmSos(change, sosId);
      });
    }
    const nudgeIds = await cache.read(async (table) => {
      const nudges = await table.unalerted();
      this.#notifyOf(nudges.filter(({ id }) => !cache.docs.rings[id]));
      return nudges.map(({ id }) => id);
    });
    await recordInSlices(cache, nudgeIds.reverse(), 'delivered');
  }

  /** One notice for each sender. */
  #notifyOf(nudges: readonly StoredNudge[]): void {
    const { cache, ports, tasks } = this.#core;
    const bySender = new Map<string, { newest: StoredNudge; count: number; missed: boolean }>();
    for (const newest of nudges) {
      const { count = 0, missed = false } = bySender.get(newest.contactId) ?? {};
      bySender.set(newest.contactId, { newest, count: count + 1, missed: missed || Boolean(newest.status?.rings) });
    }
    for (const [senderId, { newest, ...summary }] of bySender) {
      const from = findPerson(cache.docs, senderId);
      const nudge = this.#state.nudgeViewer()(newest);
      if (from) tasks.guard(() => ports.alerts.notify({ type: 'nudge', from, nudge, ...summary }));
    }
  }
}
