import type { Core } from '../core.ts';
import { meView } from '../features/account/profile.ts';
import { serverUrlOf } from '../features/account/sign-in.ts';
import { checkInView } from '../features/check-in/events.ts';
import { circleView } from '../features/circle/view.ts';
import type { Media } from '../features/media/media.ts';
import { type NudgeViewer, nudgeViewer } from '../features/nudges/view.ts';
import type { Ringer } from '../features/ringing/ringer.ts';
import { ringQueue } from '../features/ringing/rings.ts';
import type { SosRunner } from '../features/sos/runner.ts';
import { incomingSosViews, ownSosView } from '../features/sos/view.ts';
import { type Lane, laneOf } from '../outbox/jobs.ts';
import type { Outbox } from '../outbox/outbox.ts';
import { Alarm, Listeners } from '../tasks.ts';
import type { EngineState } from '../views.ts';
import { keepEqual } from './keep-equal.ts';
import type { Moment } from './moment.ts';

/** Often enough to show progress, and seldom enough that drawing does not slow a backlog. */
const BACKLOG_SHOWN_EVERY = 400;

export interface Workers {
  outbox: Outbox;
  ringer: Ringer;
  sos: SosRunner;
  media: Media;
}

/** Derives what screens show from the store and from the work under way. */
export class State {
  current: EngineState;
  readonly changes = new Listeners();
  #nudgesVersion = 0;
  #nextChangeAt = Number.POSITIVE_INFINITY;
  readonly #core: Core;
  readonly #workers: Workers;
  readonly #passing: Alarm;
  readonly #soon: Alarm;

  constructor(core: Core, workers: Workers) {
    this.#core = core;
    this.#workers = workers;
    this.#passing = new Alarm(core.tasks);
    this.#soon = new Alarm(core.tasks);
    this.current = this.#derive();
  }

  nudgeViewer(): NudgeViewer {
    return nudgeViewer(this.#core.cache.docs, this.#moment(), (lane) => this.#isStalled(lane));
  }

  publish({ nudgesChanged = false } = {}): void {
    const { ports, tasks } = this.#core;
    if (tasks.closed) return;
    if (nudgesChanged || this.#soon.isSet) this.#nudgesVersion += 1;
    this.#soon.clear();
    const before = this.current;
    this.current = keepEqual(before, this.#derive());
    if (this.current.rings !== before.rings) tasks.guard(() => ports.alerts.ring(this.current.rings));
    if (this.current !== before) tasks.guard(() => this.changes.emit());
  }

  /** For nudges that may wait for those behind them. Any other change shows them too. */
  publishSoon(): void {
    if (!this.#soon.isSet) this.#soon.set(BACKLOG_SHOWN_EVERY, () => this.publish({ nudgesChanged: true }));
  }

  /** Has every view read again, which notes anew when it will next change. */
  reschedule(): void {
    this.#nextChangeAt = Number.POSITIVE_INFINITY;
    this.#passing.clear();
    this.publish({ nudgesChanged: true });
  }

  #isStalled(lane: Lane): boolean {
    return this.#core.link.status === 'offline' || this.#workers.outbox.isStalled(lane);
  }

  #moment(): Moment {
    const now = this.#core.time.now();
    const hasPassed = (time: number): boolean => {
      if (time > now && time < this.#nextChangeAt) {
        this.#nextChangeAt = time;
        this.#passing.set(time - now, () => this.reschedule());
      }
      return time <= now;
    };
    return { now, hasPassed };
  }

  #derive(): EngineState {
    const { cache, link, session } = this.#core;
    const { ringer, sos, media } = this.#workers;
    const { docs } = cache;
    const me = meView(docs);
    const { ringing } = ringer;
    const stillRinging = ringing
      .filter(({ subject, seen }) => subject === 'nudge' && !seen)
      .map(({ fromId }) => fromId);
    const device = {
      isOffline: this.#isStalled('sos') || this.#isStalled('pings'),
      isLocationUnavailable: sos.isLocationUnavailable,
    };
    return {
      session: me && docs.session ? docs.session.standing : 'signed_out',
      wasRevoked: session.wasRevoked,
      serverUrl: serverUrlOf(this.#core),
      server: docs.server?.info ?? null,
      link: link.status,
      offlineSince: link.offlineSince,
      me,
      ...circleView(docs, stillRinging),
      nudgesVersion: this.#nudgesVersion,
      uploads: media.uploads,
      outboxCount: Object.values(docs.outbox).filter((job) => !['downloads', 'device'].includes(laneOf(job))).length,
      rings: ringQueue(docs, ringing),
      ownSos: ownSosView(docs, this.#moment(), device),
      incomingSos: incomingSosViews(docs),
      checkIn: checkInView(docs),
    };
  }
}
