import type { Cancel } from '@nudge/client';
import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { androidRinging } from '../../../modules/ringing';

const holds = new Set<object>();

/** The app has one audio mode. A ring or a voice holds it, or a knock would mute them or end a recording. */
export function holdAudioMode(): Cancel {
  const hold = {};
  holds.add(hold);
  return () => void holds.delete(hold);
}

/** Makes the next sound obey silent mode. False when it must not be played at all. */
export async function obeySilentMode(): Promise<boolean> {
  // On Android, setting the mode also reroutes a call that is under way.
  if (Platform.OS === 'android') return !androidRinging.isSilenced();
  if (holds.size === 0) await setAudioModeAsync({ playsInSilentMode: false });
  return true;
}
