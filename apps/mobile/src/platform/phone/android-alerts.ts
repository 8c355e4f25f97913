import type { Alerts, Ring } from '@nudge/client';
import { androidRinging } from '../../../modules/ringing';
import { isInFront } from '../front';
import { showInApp } from '../in-app-notices';
import { noticeFields, ringFields } from './fields';
import { scheduleSosReminders } from './reminders';

let serverNow: (() => number) | undefined;
let rings: readonly Ring[] = [];

function handOverRings(): void {
  const now = serverNow?.();
  if (now !== undefined && rings.length > 0) androidRinging.ring(rings.map((ring) => ringFields(ring, now)));
}

/** An engine resumes its ring while it opens, before its clock can be read: the ring waits for this call. */
export function timeRingsBy(now: () => number): void {
  serverNow = now;
  handOverRings();
}

/** The native ledger makes all the sound, so a ring that comes by push and by socket rings once. */
export const androidAlerts: Alerts = {
  canAlert: () => isInFront() || androidRinging.canNotify(),
  ring(queue) {
    rings = queue;
    handOverRings();
  },
  silence: (id, round) => androidRinging.silence(id, round),
  notify(notice) {
    const fields = noticeFields(notice);
    if (showInApp(notice)) androidRinging.dismiss(fields.nudgeId ?? fields.link ?? '');
    else androidRinging.notify(fields);
  },
  scheduleSosReminders,
};
