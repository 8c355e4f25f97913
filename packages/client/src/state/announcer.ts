import type { Commit } from '../cache/cache.ts';
import type { StoredNudge } from '../cache/records.ts';
import type { Core } from '../core.ts';
import { findPerson } from '../features/circle/circle.ts';
import { recordReceipts } from '../features/nudges/changes.ts';
import { confirmSos } from '../features/sos/incoming.ts';
import { Listeners } from '../tasks.ts';
import type { Happening, Notice } from '../views.ts';
import { describe, isForPeople, isHappening, isNotice } from './happenings.ts';
import type { State } from './state.ts';

const MOST_HELD_NOTICES = 20;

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
    const { tallies, incomingSos } = this.#core.cache.docs;
    const hasNudges = Object.values(tallies).some(({ unalerted }) => unalerted > 0);
    return hasNudges || Object.values(incomingSos).some(({ phase, confirmed }) => phase === 'active' && !confirmed);
  }

  /** The notice is given before the commit: after a crash between the two it comes again, rather than never. */
  #deliver(): Promise<void> {
    const { cache, ports, tasks } = this.#core;
    return cache.writeOrHold(async (change) => {
      const nudges = await change.nudges.unalerted();
      const bySender = new Map<string, StoredNudge[]>();
      for (const nudge of nudges.filter(({ id }) => !change.docs.rings[id])) {
        const fromSender = bySender.get(nudge.contactId) ?? [];
        fromSender.push(nudge);
        bySender.set(nudge.contactId, fromSender);
      }
      for (const [senderId, fromSender] of bySender) {
        const from = findPerson(change.docs, senderId);
        const newest = fromSender.at(-1);
        if (!from || !newest) continue;
        const missed = fromSender.some(({ status }) => status?.rings);
        const nudge = this.#state.nudgeViewer()(newest);
        tasks.guard(() => ports.alerts.notify({ type: 'nudge', from, nudge, count: fromSender.length, missed }));
      }
      recordReceipts(change, nudges, 'delivered');
      for (const sosId of Object.keys(change.docs.incomingSos)) confirmSos(change, sosId);
    });
  }
}
