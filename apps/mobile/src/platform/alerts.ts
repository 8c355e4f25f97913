import type { Alerts } from '@nudge/client';
import { Platform } from 'react-native';
import { androidAlerts } from './phone/android-alerts';
import { iosAlerts } from './phone/ios-alerts';

export const alerts: Alerts = Platform.OS === 'android' ? androidAlerts : iosAlerts;
