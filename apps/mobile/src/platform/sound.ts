import type { Mascot } from '@nudge/protocol';
import { createAudioPlayer } from 'expo-audio';
import { knockSounds } from './sound-files';

/** Only a browser holds sound back until the page is touched. */
export function useSoundBlocked(): boolean {
  return false;
}

export function unlockSound(): void {}

export function playKnock(mascot: Mascot): void {
  const player = createAudioPlayer(knockSounds[mascot]);
  player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish) player.release();
  });
  player.play();
}
