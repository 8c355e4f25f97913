import type { Alerts, Cancel, Ring } from '@nudge/client';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { iosRinging } from '../../../modules/ringing';
import { reportError } from '../errors';
import { isInFront } from '../front';
import { showInApp } from '../in-app-notices';
import { ringSounds } from '../sound-files';
import { holdAudioMode } from './audio-mode';
import { scheduleSosReminders } from './reminders';

const VIBRATION_PAUSES_MS = [0, 200, 400];

let rings: readonly Ring[] = [];
let ringer: { sound: Ring['sound']; stop: Cancel } | undefined;

function startRinger(sound: Ring['sound']): Cancel {
  const player = createAudioPlayer(ringSounds[sound]);
  const releaseMode = holdAudioMode();
  let stopped = false;
  player.loop = true;
  setAudioModeAsync({ playsInSilentMode: true })
    .catch(reportError)
    .then(() => stopped || player.play());
  Vibration.vibrate(VIBRATION_PAUSES_MS, true);
  return () => {
    stopped = true;
    releaseMode();
    Vibration.cancel();
    player.pause();
    player.release();
  };
}

/** The app rings while it is in front. Behind other apps iOS lets only the pushes ring. */
export function followRings(): void {
  const audible = isInFront() ? rings : [];
  for (const { id } of audible) iosRinging.dismiss(id);
  const sound = audible[0]?.sound;
  if (sound === ringer?.sound) return;
  ringer?.stop();
  ringer = sound && { sound, stop: startRinger(sound) };
}

/** In the background the pushes alert and their extension reports delivery, so the engine holds its notices. */
export const iosAlerts: Alerts = {
  canAlert: isInFront,
  ring(queue) {
    rings = queue;
    followRings();
  },
  silence: (id, round) => iosRinging.silence(id, round),
  notify: (notice) => void showInApp(notice),
  scheduleSosReminders,
};
