import Constants from 'expo-constants';
import { getPermissionsAsync, IosAuthorizationStatus, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import { iosRinging } from '../../../modules/ringing';
import { type Finding, finding } from '../pager-check-contract';

export async function iosFindings(): Promise<Finding[]> {
  const [{ ios }, status] = await Promise.all([getPermissionsAsync(), iosRinging.status()]);
  const hasEntitlement = Constants.expoConfig?.extra?.criticalAlerts === true;
  const allowed = ios?.status === IosAuthorizationStatus.AUTHORIZED;
  const ask = (): Promise<unknown> =>
    requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: hasEntitlement } });
  // iOS asks once. After that, only its settings can change the answer.
  const fix = ios?.status === IosAuthorizationStatus.NOT_DETERMINED ? ask : () => Linking.openSettings();

  async function allowCriticalAlerts(): Promise<void> {
    // A build that gains the entitlement has a question left to ask.
    await ask();
    if (!(await getPermissionsAsync()).ios?.allowsCriticalAlerts) await Linking.openSettings();
  }

  return [
    finding('notifications', allowed, fix),
    finding('sounds', allowed && ios.allowsSound === true, fix),
    finding('lock_screen', allowed && ios.allowsDisplayOnLockScreen === true, fix),
    finding('time_sensitive', allowed && status.timeSensitive, fix),
    hasEntitlement
      ? finding('critical_alerts', ios?.allowsCriticalAlerts === true, allowCriticalAlerts)
      : { requirement: 'critical_alerts', state: 'unavailable' },
  ];
}
