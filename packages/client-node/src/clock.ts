import type { Cancel, Clock } from '@nudge/client';

/** Node fires a longer timer at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

function after(delayMs: number, callback: () => void): Cancel {
  let timer: NodeJS.Timeout;
  const wait = (remainingMs: number): void => {
    timer =
      remainingMs > LONGEST_TIMER_MS
        ? setTimeout(wait, LONGEST_TIMER_MS, remainingMs - LONGEST_TIMER_MS)
        : setTimeout(callback, Math.max(0, remainingMs));
  };
  wait(delayMs);
  return () => clearTimeout(timer);
}

export const systemClock: Clock = { wallTime: () => Date.now(), monotonicTime: () => process.uptime() * 1000, after };
