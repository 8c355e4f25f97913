import { SECOND, timings } from '@nudge/protocol';
import { type Actor, createActor } from 'xstate';
import type { StoredRing } from '../../cache/records.ts';
import type { Core } from '../../core.ts';
import { Alarm, Listeners } from '../../tasks.ts';
import { ringingMachine } from './machine.ts';
import { stopRing } from './rings.ts';

const keyOf = ({ id, round }: StoredRing): string => `${id}:${round}`;

/** Runs the ringing machine over the stored rings. A ring ends on time even if its end cannot be stored. */
export class Ringer {
  /** A ring ran out. */
  readonly changes = new Listeners();
  #runOut = new Set<string>();
  readonly #core: Core;
  readonly #actor: Actor<typeof ringingMachine>;
  readonly #recheck: Alarm;

  constructor(core: Core) {
    this.#core = core;
    this.#recheck = new Alarm(core.tasks);
    this.#actor = createActor(ringingMachine, {
      clock: core.tasks.actorClock,
      input: { monotonicTime: () => core.ports.clock.monotonicTime(), onRunOut: (keys) => this.#retire(keys) },
    }).start();
  }

  get ringing(): StoredRing[] {
    return Object.values(this.#core.cache.docs.rings).filter((ring) => !this.#runOut.has(keyOf(ring)));
  }

  follow(): void {
    const { cache, time, tasks, options } = this.#core;
    const rings = Object.values(cache.docs.rings);
    if (rings.length === 0 && this.#actor.getSnapshot().matches('quiet')) return;
    const remainingMs = Object.fromEntries(
      rings.map((ring) => [keyOf(ring), Math.min(ring.endsAt - time.earliest(), timings.ring)]),
    );
    this.#actor.send({ type: 'stored', remainingMs });
    // Another command on the same store may acknowledge, and no event tells a device of its own receipts.
    if (options.device.platform === 'cli' && this.ringing.length > 0) {
      this.#recheck.set(SECOND, () => tasks.run(() => cache.refresh().then(() => this.follow())));
    }
  }

  #retire(keys: string[]): void {
    const isNews = keys.some((key) => !this.#runOut.has(key));
    this.#runOut = new Set(keys);
    if (!isNews) return;
    const { cache, tasks } = this.#core;
    this.changes.emit();
    tasks.run(() =>
      cache.write(async (change) => {
        for (const ring of Object.values(change.docs.rings)) {
          if (!keys.includes(keyOf(ring))) continue;
          stopRing(change, ring.id, ring.round);
          // One that this device has not alerted for yet is announced as missed when it can.
          const wasAlerted = ring.subject === 'nudge' && (await change.nudges.find(ring.id))?.alerted;
          if (wasAlerted && !ring.seen) change.journal.push({ type: 'nudge.missed', nudgeId: ring.id });
        }
      }),
    );
  }
}
