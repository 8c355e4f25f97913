import { sosReminderTimes } from '@nudge/protocol';
import { type Actor, createActor } from 'xstate';
import { without } from '../../cache/documents.ts';
import type { Core } from '../../core.ts';
import { Alarm, Listeners } from '../../tasks.ts';
import { erasureTimeOf } from './incoming.ts';
import { type SosFacts, sosMachine } from './machine.ts';
import { trackLocation } from './tracker.ts';

/** iOS keeps few pending notifications, so a day's worth is scheduled and topped up when the app opens. */
const REMINDERS_AHEAD = 24;

/** The timed side of SOS on a device: location and reminders for its own, and erasing those of others. */
export class SosRunner {
  readonly changes = new Listeners();
  #facts: SosFacts | null = null;
  #erasesAt = Number.POSITIVE_INFINITY;
  #isStarted = false;
  readonly #core: Core;
  readonly #actor: Actor<typeof sosMachine>;
  readonly #erasure: Alarm;

  constructor(core: Core) {
    const { ports, tasks, time } = core;
    this.#core = core;
    this.#erasure = new Alarm(tasks);
    const remindSince = (startedAt: number | null): void => {
      const times = startedAt === null ? [] : sosReminderTimes(startedAt, time.now(), REMINDERS_AHEAD);
      tasks.guard(() => ports.alerts.scheduleSosReminders(times.map((at) => at - time.now())));
    };
    this.#actor = createActor(sosMachine, {
      input: { track: (onUnavailable) => trackLocation(core, onUnavailable), remindSince },
    }).start();
    this.#actor.subscribe(() => this.changes.emit());
    tasks.onClose(() => this.#actor.stop());
  }

  get isLocationUnavailable(): boolean {
    return this.#actor.getSnapshot().matches({ active: 'unavailable' });
  }

  /** Only an engine that stays connected takes location. */
  start(): void {
    const { cache, ports, tasks } = this.#core;
    if (this.#isStarted) return;
    this.#isStarted = true;
    if (!cache.docs.ownSos?.sharing) tasks.run(() => ports.location.stop());
    this.follow();
  }

  follow(): void {
    this.#scheduleErasure();
    const own = this.#core.cache.docs.ownSos;
    const facts = { startedAt: own && !own.resolving ? own.startedAt : null, sharing: own?.sharing ?? false };
    if (!this.#isStarted || (facts.startedAt === this.#facts?.startedAt && facts.sharing === this.#facts.sharing))
      return;
    this.#facts = facts;
    this.#actor.send({ type: 'stored', ...facts });
  }

  /** Sets the reminders and the erasure afresh, by the present time. */
  reschedule(): void {
    this.#facts = null;
    this.#erasesAt = Number.POSITIVE_INFINITY;
    this.follow();
  }

  /** Permission may have been given since. */
  tryLocationAgain(): void {
    this.#actor.send({ type: 'tryLocationAgain' });
  }

  #scheduleErasure(): void {
    const { cache, tasks, time } = this.#core;
    const erasesAt = Math.min(...Object.values(cache.docs.incomingSos).map(erasureTimeOf));
    if (erasesAt === this.#erasesAt) return;
    this.#erasesAt = erasesAt;
    const erase = (): void =>
      tasks.run(async () => {
        await cache.write(({ docs }) => {
          docs.incomingSos = without(docs.incomingSos, (sos) => erasureTimeOf(sos) <= erasesAt);
        });
        await cache.scrub();
      });
    this.#erasure.clear();
    if (erasesAt <= time.now()) erase();
    else if (Number.isFinite(erasesAt)) this.#erasure.set(erasesAt - time.now(), erase);
  }
}
