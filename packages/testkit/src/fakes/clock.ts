import type { Cancel, Clock as DeviceClock } from '@nudge/client';
import type { Clock as ServerClock } from '@nudge/server';

/** One time for the server and for every engine. */
export interface FakeClock extends ServerClock, DeviceClock {
  /** When the next timer is due, or null when none is set. */
  nextDueAt(): number | null;
  /** Moves time forward, and fires the timers that fall due on the way, each at its own time. */
  advance(ms: number): void;
}

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** It stands still until it is moved. It starts at the real date, which certificates and push services go by. */
export function createFakeClock(start: number = Date.now()): FakeClock {
  let now = start;
  const timers = new Set<Timer>();

  function earliest(): Timer | undefined {
    let first: Timer | undefined;
    for (const timer of timers) if (!first || timer.dueAt < first.dueAt) first = timer;
    return first;
  }

  return {
    now: () => now,
    wallTime: () => now,
    monotonicTime: () => now - start,
    after(delayMs: number, callback: () => void): Cancel {
      const timer = { dueAt: now + Math.max(0, Math.ceil(delayMs)), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    nextDueAt: () => earliest()?.dueAt ?? null,
    advance(ms: number): void {
      const end = now + ms;
      for (let timer = earliest(); timer && timer.dueAt <= end; timer = earliest()) {
        timers.delete(timer);
        now = timer.dueAt;
        timer.callback();
      }
      now = end;
    },
  };
}

/** The real time plus all that it has been moved by, for a server whose clients (a browser, a command) keep real time. */
export function createRunningClock(): FakeClock {
  let offset = 0;
  const now = (): number => Date.now() + offset;
  return {
    now,
    wallTime: now,
    monotonicTime: () => performance.now() + offset,
    after(delayMs: number, callback: () => void): Cancel {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    nextDueAt: () => null,
    advance(ms: number): void {
      offset += ms;
    },
  };
}
