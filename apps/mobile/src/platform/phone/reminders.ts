import { SECOND } from '@nudge/protocol';
import {
  cancelAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { sosReminderText } from '../alert-text';
import { reportError } from '../errors';
import { channels } from './channels';

let scheduling: Promise<void> = Promise.resolve();

async function replaceReminders(delaysMs: readonly number[]): Promise<void> {
  // The app schedules nothing else.
  await cancelAllScheduledNotificationsAsync();
  const { title, body, href } = sosReminderText();
  for (const delayMs of delaysMs) {
    await scheduleNotificationAsync({
      content: { title, body, data: { href }, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: {
        type: SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.max(1, Math.round(delayMs / SECOND)),
        channelId: channels.notices,
      },
    });
  }
}

/** In the order asked, so that "I'm safe" cancels reminders that were still being scheduled. */
export function scheduleSosReminders(delaysMs: readonly number[]): void {
  scheduling = scheduling.then(() => replaceReminders(delaysMs)).catch(reportError);
}
