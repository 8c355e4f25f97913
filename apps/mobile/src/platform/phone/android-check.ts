import { applicationId } from 'expo-application';
import { ActivityAction, type IntentLauncherParams, startActivityAsync } from 'expo-intent-launcher';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { androidRinging } from '../../../modules/ringing';
import { type Finding, finding } from '../pager-check-contract';
import { channels } from './channels';

/** Android's lowest alarm step is 1 of 7, which wakes nobody. */
const LOWEST_USEFUL_VOLUME = 0.25;

const ownPackage = { data: `package:${applicationId}` };
const ownNotifications = { 'android.provider.extra.APP_PACKAGE': applicationId };

/** Some makers leave a page out. The app's own details page always exists. */
function opens(action: ActivityAction, params?: IntentLauncherParams): () => Promise<unknown> {
  return () =>
    startActivityAsync(action, params).catch(() =>
      startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, ownPackage),
    );
}

function opensChannel(id: string): () => Promise<unknown> {
  const extra = { ...ownNotifications, 'android.provider.extra.CHANNEL_ID': id };
  return opens(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, { extra });
}

export async function androidFindings(): Promise<Finding[]> {
  const [permission, status] = await Promise.all([getPermissionsAsync(), androidRinging.status()]);

  async function allowNotifications(): Promise<unknown> {
    if (permission.granted) return opensChannel(status.ringChannel ? channels.notices : channels.ring)();
    if (permission.canAskAgain && (await requestPermissionsAsync()).granted) return;
    return opens(ActivityAction.APP_NOTIFICATION_SETTINGS, { extra: ownNotifications })();
  }

  return [
    finding('notifications', permission.granted && status.ringChannel && status.noticeChannel, allowNotifications),
    finding('full_screen', status.fullScreen, opens(ActivityAction.MANAGE_APP_USE_FULL_SCREEN_INTENT, ownPackage)),
    finding(
      'dnd_access',
      status.bypassesDnd,
      // With access and still no bypass, the person has edited the channel, and only they can change it.
      status.dndAccess ? opensChannel(channels.ring) : opens(ActivityAction.NOTIFICATION_POLICY_ACCESS_SETTINGS),
    ),
    finding('alarms_in_dnd', status.alarmsInDnd, opens(ActivityAction.ZEN_MODE_PRIORITY_SETTINGS)),
    finding('alarm_volume', status.alarmVolume >= LOWEST_USEFUL_VOLUME, opens(ActivityAction.SOUND_SETTINGS)),
    finding('battery', status.batteryUnrestricted, opens(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS)),
    finding('hibernation', status.neverHibernates, opens(ActivityAction.APPLICATION_DETAILS_SETTINGS, ownPackage)),
  ];
}
