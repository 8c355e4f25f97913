import type { Mascot } from '@nudge/protocol';
import { playKnock } from './sound';

let knocking = false;

/** Nudges that arrive together, as after time offline, share one knock. */
export function knock(mascot: Mascot): void {
  if (knocking) return;
  knocking = true;
  queueMicrotask(() => {
    knocking = false;
  });
  playKnock(mascot);
}
