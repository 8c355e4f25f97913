import { t } from '@/locale';
import type { NoticeText } from '../alert-text';

// The page and the service worker both show notifications through here, under the same tags, so neither doubles the other.

/** A nudge, or one round of an SOS or another ring. */
export interface AlertRef {
  subject: string;
  id: string;
  round: number;
}

export interface NotificationData {
  href: string;
  about: AlertRef | null;
  ringing: boolean;
}

export interface Alert extends NoticeText {
  about?: AlertRef;
  ringing?: boolean;
  /** The page makes the sound itself. */
  silent?: boolean;
}

export const ACKNOWLEDGE_ACTION = 'acknowledge';
export const RING_VIBRATION = [400, 200, 400, 400];

const TURN_WITHIN_MS = 2000;

/**
 * Chromium loses track of a notification that is being shown while another caller lists them, and then nothing can
 * close it. So all callers take turns, though none waits long for a tab that froze during its turn.
 */
async function inTurn(work: () => Promise<void>): Promise<void> {
  const signal = AbortSignal.timeout(TURN_WITHIN_MS);
  await navigator.locks.request('notifications', { signal }, work).catch((error: unknown) => {
    if (error !== signal.reason) throw error;
    return work();
  });
}

export function mayNotify(): boolean {
  return 'Notification' in globalThis && Notification.permission === 'granted';
}

export function showAlert(registration: ServiceWorkerRegistration, alert: Alert): Promise<void> {
  const { title, body, href, about = null, ringing = false, silent = false } = alert;
  const acknowledgeable = about?.subject === 'nudge' || (about?.subject === 'sos' && ringing);
  const options = {
    body,
    // One for each ring, and one for all else that opens the same screen.
    tag: ringing && about ? about.id : `${href} ${about ? '' : title}`,
    icon: '/icons/pwa_192.png',
    badge: '/icons/notification.png',
    renotify: true,
    requireInteraction: ringing,
    silent,
    ...(ringing && !silent && { vibrate: RING_VIBRATION }),
    actions: acknowledgeable ? [{ action: ACKNOWLEDGE_ACTION, title: t('Acknowledge') }] : [],
    data: { href, about, ringing } satisfies NotificationData,
  };
  return inTurn(() => registration.showNotification(title, options));
}

export function closeAlerts(
  registration: ServiceWorkerRegistration,
  matches: (data: NotificationData) => boolean,
): Promise<void> {
  return inTurn(async () => {
    for (const notification of await registration.getNotifications()) {
      if (matches(notification.data)) notification.close();
    }
  });
}

export function isUpTo(id: string, round: number): (data: NotificationData) => boolean {
  return ({ about }) => about?.id === id && about.round <= round;
}
