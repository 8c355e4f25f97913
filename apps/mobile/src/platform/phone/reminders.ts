import { MINUTE, SECOND } from '@nudge/protocol';
import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { locationStoppedText, type NoticeText, sosReminderText } from '../alert-text';
import { reportError } from '../errors';
import { channels } from './channels';

const LOCATION_STOPPED = 'location-stopped';
const LOCATION_SILENCE = 2 * MINUTE;

let scheduling: Promise<unknown> = Promise.resolve();

/** In the order asked, so that "I'm safe" cancels what was still being scheduled. */
function inTurn(work: () => Promise<unknown>): void {
  scheduling = scheduling.then(work).catch(reportError);
}

function schedule({ title, body, href }: NoticeText, delayMs: number, identifier?: string): Promise<string> {
  return scheduleNotificationAsync({
    identifier,
    content: { title, body, data: { href }, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: {
      type: SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: Math.max(1, Math.round(delayMs / SECOND)),
      channelId: channels.notices,
    },
  });
}

export function scheduleSosReminders(delaysMs: readonly number[]): void {
  inTurn(async () => {
    for (const { identifier } of await getAllScheduledNotificationsAsync()) {
      if (identifier !== LOCATION_STOPPED) await cancelScheduledNotificationAsync(identifier);
    }
    for (const delayMs of delaysMs) await schedule(sosReminderText(), delayMs);
  });
}

/** The system holds the notice and each position puts it off, so it shows once the app is no longer there to do so. */
export function postponeLocationStopped(): void {
  inTurn(() => schedule(locationStoppedText(), LOCATION_SILENCE, LOCATION_STOPPED));
}

export function cancelLocationStopped(): void {
  inTurn(() => cancelScheduledNotificationAsync(LOCATION_STOPPED));
}
