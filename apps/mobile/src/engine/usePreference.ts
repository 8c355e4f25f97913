import { useCallback, useSyncExternalStore } from 'react';
import { getPreference, onPreferenceChange, setPreference } from '@/platform/preferences';

/** A small value that stays on this device. It is wiped at sign-out, unless the key starts with `device.`. */
export function usePreference(key: string): [value: string | null, set: (value: string | null) => void] {
  const value = useSyncExternalStore(onPreferenceChange, () => getPreference(key));
  return [value, useCallback((next: string | null) => setPreference(key, next), [key])];
}
