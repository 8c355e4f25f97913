import type { Cancel } from '@nudge/client';

/** A phone's app is neither reloaded nor closed before it has gone to the background, which ends a recording. */
export function askBeforeLeaving(_wrapUp?: () => void): Cancel {
  return () => {};
}
