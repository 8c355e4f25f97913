import type { Cancel } from '@nudge/client';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { errorMessage } from '@/engine';
import { useIsTakenOver } from '@/features/ringing';
import { t } from '@/locale';
import { playVoice } from '@/platform/voice';
import { useMayHoldMedia } from './usePhotoUri';

export interface Playback {
  playing: boolean;
  positionMs: number;
  error: string | undefined;
  toggle: () => void;
}

let pauseOther: Cancel | undefined;

/** One recording plays at a time, and it is decrypted only while it plays. */
export function usePlayback(load: () => Promise<Uint8Array>): Playback {
  const [playing, setPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const [error, setError] = useState<string>();
  const focused = useIsFocused();
  const covered = useIsTakenOver();
  const allowed = useMayHoldMedia() && focused && !covered;
  if (playing && !allowed) setPlaying(false);

  function end(failure?: string): void {
    setPlaying(false);
    setPositionMs(0);
    setError(failure);
  }

  const play = useEffectEvent((): Cancel => {
    let wanted = true;
    let stop: Cancel | undefined;
    load()
      .then((bytes) => {
        if (!wanted) return;
        stop = playVoice(bytes, positionMs, {
          onProgress: setPositionMs,
          onEnd: () => end(),
          onFailure: () => end(t('This recording could not be played. Try again, or ask for a new one.')),
        });
      })
      .catch((cause: unknown) => wanted && end(errorMessage(cause)));
    return () => {
      wanted = false;
      stop?.();
    };
  });
  useEffect(() => (playing ? play() : undefined), [playing]);

  function toggle(): void {
    pauseOther?.();
    pauseOther = (): void => setPlaying(false);
    setError(undefined);
    setPlaying(!playing);
  }

  return { playing, positionMs, error, toggle };
}
