import type { Cancel } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createMediaUri } from '../media-uri';
import { holdAudioMode } from '../phone/audio-mode';
import { type PlaybackListener, PROGRESS_EVERY_MS } from './playback';

/** Plays until cancelled, which also takes the recording off the disk. */
export function playVoice(bytes: Uint8Array, fromMs: number, listener: PlaybackListener): Cancel {
  const media = createMediaUri(bytes, 'audio/mp4');
  const player = createAudioPlayer(media.uri, { updateInterval: PROGRESS_EVERY_MS });
  const releaseMode = holdAudioMode();
  let phase: 'loading' | 'started' | 'cancelled' = 'loading';

  async function start(): Promise<void> {
    phase = 'started';
    await Promise.all([setAudioModeAsync({ playsInSilentMode: true }), player.seekTo(fromMs / SECOND)]);
    if (phase === 'started') player.play();
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) listener.onFailure();
    else if (status.didJustFinish) listener.onEnd();
    else if (status.playing) listener.onProgress(status.currentTime * SECOND);
    else if (status.isLoaded && phase === 'loading') start().catch(listener.onFailure);
  });
  if (player.isLoaded) start().catch(listener.onFailure);

  return () => {
    phase = 'cancelled';
    releaseMode();
    subscription.remove();
    player.pause();
    player.release();
    media.release();
  };
}
