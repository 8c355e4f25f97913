import type { Alerts, Cancel, Notice, Ring } from '@nudge/client';
import { toast } from '@/design';
import { markHandled } from './browser/ledger';
import { type Alert, closeAlerts, isUpTo, mayNotify, RING_VIBRATION, showAlert } from './browser/notifications';
import { hasServiceWorker, withRegistration } from './browser/registration';
import { clock } from './clock';
import { reportError } from './errors';
import { isInFront, onFrontChange } from './front';
import { isInView, showInApp } from './in-app-notices';
import { knock } from './knock';
import { noticeText, ringText, sosReminderText } from './notice-text';
import { canSound, loopRingtone } from './sound.web';

const VIBRATION_CYCLE_MS = RING_VIBRATION.reduce((sum, part) => sum + part);

let rings: readonly Ring[] = [];
let ringer: { sound: Ring['sound']; stop: Cancel } | undefined;
let reminders: Cancel[] = [];
/** Came to a hidden tab that may not notify. A nudge is not among them, since it knocks and leaves its dot. */
let unshown: Notice[] = [];
const ringsNotified = new Set<string>();

const keyOf = ({ id, round }: Pick<Ring, 'id' | 'round'>): string => `${id} ${round}`;

/** The page by itself is enough only while the person is at it and can hear it. */
function needsNotification(): boolean {
  return !isInFront() || !document.hasFocus() || !canSound();
}

function raise(alert: Alert): void {
  if (mayNotify()) withRegistration((registration) => showAlert(registration, alert));
}

function vibrate(pattern: VibratePattern): void {
  // Before the first touch a browser refuses, with an error in its console.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(pattern);
}

function startRinger(sound: Ring['sound']): Cancel {
  const stopTone = loopRingtone(sound);
  vibrate(RING_VIBRATION);
  const vibration = setInterval(() => vibrate(RING_VIBRATION), VIBRATION_CYCLE_MS);
  return () => {
    stopTone();
    clearInterval(vibration);
    vibrate(0);
  };
}

function notifyOfRings(): void {
  if (!needsNotification()) return;
  for (const ring of rings) {
    if (ringsNotified.has(keyOf(ring))) continue;
    ringsNotified.add(keyOf(ring));
    raise({
      ...ringText(ring),
      about: { subject: ring.subject, id: ring.id, round: ring.round },
      ringing: true,
      silent: canSound(),
    });
  }
}

function ring(queue: readonly Ring[]): void {
  const sound = queue[0]?.sound;
  if (sound !== ringer?.sound) {
    ringer?.stop();
    ringer = sound && { sound, stop: startRinger(sound) };
  }
  const ended = rings.filter((each) => !queue.some((other) => keyOf(other) === keyOf(each)));
  rings = queue;
  for (const { id, round } of ended) {
    ringsNotified.delete(keyOf({ id, round }));
    withRegistration((registration) => closeAlerts(registration, (data) => data.ringing && isUpTo(id, round)(data)));
  }
  notifyOfRings();
}

function notify(notice: Notice): void {
  const shownInApp = showInApp(notice);
  if (notice.type === 'nudge' && !shownInApp) knock(notice.from.mascot);
  if (notice.type === 'signed_out') unshown = [];
  else if (notice.type !== 'nudge' && !shownInApp && !mayNotify()) unshown.push(notice);
  if (isInView(notice) || (shownInApp && !needsNotification())) return;
  const about = notice.type === 'nudge' ? { subject: 'nudge', id: notice.nudge.id, round: 0 } : undefined;
  raise({ ...noticeText(notice), about, silent: notice.type === 'nudge' && canSound() });
}

function remindOfSos(): void {
  const text = sosReminderText();
  toast(text.title, 'error');
  vibrate(RING_VIBRATION);
  raise(text);
}

onFrontChange(() => {
  notifyOfRings();
  unshown = unshown.filter((notice) => !showInApp(notice));
});

export const alerts: Alerts = {
  canAlert: () => isInFront() || canSound() || (mayNotify() && hasServiceWorker()),
  ring,
  notify,
  silence(id, round) {
    markHandled(id, round).catch(reportError);
    withRegistration((registration) => closeAlerts(registration, isUpTo(id, round)));
  },
  scheduleSosReminders(delaysMs) {
    for (const cancel of reminders) cancel();
    reminders = delaysMs.map((delayMs) => clock.after(delayMs, remindOfSos));
  },
};
