import type { Cancel } from '@nudge/client';
import NetInfo from '@react-native-community/netinfo';

// By default the library keeps asking a Google address whether the internet works.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onConnectivity(listener: (online: boolean) => void): Cancel {
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null) listener(isConnected);
  });
}
