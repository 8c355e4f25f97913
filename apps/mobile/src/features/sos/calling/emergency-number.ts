import { emergencyNumberOf } from '@nudge/protocol';
import { getLocales } from 'expo-localization';
import { usePreference } from '@/engine';

/** It belongs to where the device is, so it outlives a sign-out. */
export const EMERGENCY_NUMBER_KEY = 'device.emergency-number';

export function useEmergencyNumber(): string {
  const [chosen] = usePreference(EMERGENCY_NUMBER_KEY);
  return chosen ?? emergencyNumberOf(getLocales()[0]?.regionCode);
}
