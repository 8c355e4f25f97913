import type { Mascot } from '@nudge/protocol';
import { createAudioPlayer } from 'expo-audio';
import { reportError } from './errors';
import { obeySilentMode } from './phone/audio-mode';
import { knockSounds } from './sound-files';

/** Only a browser holds sound back until the page is touched. */
export function useSoundBlocked(): boolean {
  return false;
}

export function unlockSound(): void {}

async function knockUnlessSilenced(mascot: Mascot): Promise<void> {
  if (!(await obeySilentMode())) return;
  const player = createAudioPlayer(knockSounds[mascot]);
  player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish) player.release();
  });
  player.play();
}

export function playKnock(mascot: Mascot): void {
  knockUnlessSilenced(mascot).catch(reportError);
}
