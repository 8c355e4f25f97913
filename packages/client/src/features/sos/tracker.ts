import { position, SECOND, timings } from '@nudge/protocol';
import type { Core } from '../../core.ts';
import type { Cancel, Fix } from '../../ports.ts';
import { Alarm } from '../../tasks.ts';
import { enqueueUpdate } from './own.ts';
import { isMisdated } from './updates.ts';

/** A phone's fixes come a little early or late, and its timers may be suspended, so one that is nearly due goes. */
const EARLY_ENOUGH = SECOND;

/** Turns the phone's fixes into location pings: the first at once, then the newest every 15 seconds. */
export function trackLocation({ cache, ports, tasks }: Core, onUnavailable: () => void): Cancel {
  const { clock, location } = ports;
  const nextPing = new Alarm(tasks);
  let isTracking = true;
  let pingedAt = Number.NEGATIVE_INFINITY;
  let lastFix: Fix | null = null;
  let unsent: { fix: Fix; takenAtMonotonic: number } | null = null;

  function ping(): void {
    if (!unsent) return;
    const { fix, takenAtMonotonic } = unsent;
    unsent = null;
    nextPing.clear();
    pingedAt = clock.monotonicTime();
    const save = cache.writeOrHold((change) => {
      const own = change.docs.ownSos;
      const takenAt = Math.round(change.now - (clock.monotonicTime() - takenAtMonotonic));
      // A position from the future was dated before the server had told the time, and outranks nothing.
      const isOutranked = own?.position && own.position.takenAt >= takenAt && !isMisdated(own.position, change.now);
      if (!own?.sharing || isOutranked) return;
      change.docs.ownSos = { ...own, position: { ...fix, takenAt } };
      enqueueUpdate(change, own.id);
    });
    tasks.run(() => save);
  }

  function onFix(reported: Fix): void {
    const fix = position.safeParse({ ...reported, takenAt: Math.round(reported.takenAt) }).data;
    if (!isTracking || !fix || fix.takenAt === lastFix?.takenAt) return;
    lastFix = fix;
    // By its age, so that a wrong date on the phone cancels out.
    const takenAtMonotonic = clock.monotonicTime() - Math.max(0, clock.wallTime() - fix.takenAt);
    if (!unsent || takenAtMonotonic > unsent.takenAtMonotonic) unsent = { fix, takenAtMonotonic };
    const untilDue = pingedAt + timings.locationPing - clock.monotonicTime();
    if (untilDue <= EARLY_ENOUGH) ping();
    else nextPing.set(untilDue, ping);
  }

  // Not a task: a permission prompt may stay open for as long as it likes, and nothing waits for it.
  location.start(onFix).then(
    (isAvailable) => {
      if (!isTracking) tasks.run(() => (cache.docs.ownSos?.sharing ? Promise.resolve() : location.stop()));
      else if (!isAvailable) onUnavailable();
    },
    (error: unknown) => {
      tasks.report(error);
      if (isTracking) onUnavailable();
    },
  );

  return () => {
    isTracking = false;
    nextPing.clear();
    location.stop().catch((error: unknown) => tasks.report(error));
  };
}
