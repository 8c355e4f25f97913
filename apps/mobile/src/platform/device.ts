import type { EngineOptions } from '@nudge/client';
import { Platform } from 'react-native';

export function engineOptions(): EngineOptions {
  // The model, not the name that its owner gave it: the server can read this.
  const model = Platform.OS === 'android' ? Platform.constants.Model.slice(0, 40) : undefined;
  return {
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL || null,
    device:
      Platform.OS === 'ios'
        ? { platform: 'ios', name: Platform.isPad ? 'iPad' : 'iPhone' }
        : { platform: 'android', name: model || 'Android' },
  };
}
