import { Platform } from 'react-native';
import { finding, type PagerCheck } from './pager-check-contract';
import { askForPushToken, hasPushToken, onPushToken, serverCanWake } from './phone/address';
import { androidFindings } from './phone/android-check';
import { iosFindings } from './phone/ios-check';

export const pagerCheck: PagerCheck = {
  async read(server) {
    const canWake = serverCanWake(server);
    if (canWake && !hasPushToken()) await askForPushToken();
    return [
      ...(await (Platform.OS === 'android' ? androidFindings() : iosFindings())),
      finding('server_credentials', canWake),
      ...(canWake ? [finding('push_token', hasPushToken(), askForPushToken)] : []),
    ];
  },
  onChange: onPushToken,
};
