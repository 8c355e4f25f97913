import type { Cancel, Notice } from '@nudge/client';
import { isInFront } from './front';

let presenter: ((notice: Notice) => void) | undefined;
/** The engine connects before the app is first drawn, and counts what it hands over as shown. */
let beforeFirstDrawing: Notice[] | undefined = [];
let threadInView: string | undefined;

export function presentNoticesWith(present: (notice: Notice) => void): Cancel {
  presenter = present;
  for (const notice of beforeFirstDrawing ?? []) present(notice);
  beforeFirstDrawing = undefined;
  return () => {
    if (presenter === present) presenter = undefined;
  };
}

/** Shows a notice, with its sound, inside the app. False when the app is not in front: the system must then show it. */
export function showInApp(notice: Notice): boolean {
  if (!isInFront()) return false;
  if (presenter) presenter(notice);
  else if (beforeFirstDrawing) beforeFirstDrawing.push(notice);
  else return false;
  return true;
}

export function lookAtThread(contactId: string): Cancel {
  threadInView = contactId;
  return () => {
    if (threadInView === contactId) threadInView = undefined;
  };
}

/** The thread on the screen already shows it. */
export function isInView(notice: Notice): boolean {
  return (notice.type === 'nudge' || notice.type === 'nudge.failed') && notice.nudge.contactId === threadInView;
}
