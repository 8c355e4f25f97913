import type { Cancel } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import { createMediaUri } from '../media-uri';
import { type PlaybackListener, PROGRESS_EVERY_MS } from './playback';

export function playVoice(bytes: Uint8Array, fromMs: number, listener: PlaybackListener): Cancel {
  const media = createMediaUri(bytes, 'audio/mp4');
  const audio = new Audio(media.uri);
  const playing = new AbortController();
  const { signal } = playing;
  audio.addEventListener('ended', listener.onEnd, { signal });
  audio.addEventListener('error', listener.onFailure, { signal });
  audio.currentTime = fromMs / SECOND;
  audio.play().catch(() => signal.aborted || listener.onFailure());
  const ticker = setInterval(() => audio.paused || listener.onProgress(audio.currentTime * SECOND), PROGRESS_EVERY_MS);
  return () => {
    playing.abort();
    clearInterval(ticker);
    audio.removeAttribute('src');
    audio.load();
    media.release();
  };
}
