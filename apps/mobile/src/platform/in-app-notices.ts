import type { Cancel, Notice } from '@nudge/client';
import { isInFront } from './front';

let presenter: ((notice: Notice) => void) | undefined;

export function presentNoticesWith(present: (notice: Notice) => void): Cancel {
  presenter = present;
  return () => {
    if (presenter === present) presenter = undefined;
  };
}

/** Shows a notice, with its sound, inside the app. False when the app is not in front: the system must then show it. */
export function showInApp(notice: Notice): boolean {
  if (!presenter || !isInFront()) return false;
  presenter(notice);
  return true;
}
