import { limits } from '@nudge/protocol';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { t } from '@/locale';
import { DeviceError } from '@/platform/device-error';
import { askBeforeLeaving } from '@/platform/unsaved';
import { type Recorder, type Recording, startRecording } from '@/platform/voice';

export interface RecordingProgress {
  phase: 'starting' | 'recording' | 'saving';
  elapsedMs: number;
  /** The last few seconds, oldest first. */
  levels: readonly number[];
  stop: () => void;
  discard: () => void;
}

const READ_EVERY_MS = 80;
const LEVELS_KEPT = 64;
const SHORTEST_MS = 300;

/**
 * Records from mount until it is stopped, reaches the limit or is unmounted. Unless it was discarded, what was said
 * goes to `onEnd`, also after unmounting.
 */
export function useRecording(onEnd: (recording: Promise<Recording | null>) => void): RecordingProgress {
  const recorder = useRef<Recorder>(undefined);
  const [phase, setPhase] = useState<RecordingProgress['phase']>('starting');
  const [meter, setMeter] = useState(() => ({ elapsedMs: 0, levels: new Array<number>(LEVELS_KEPT).fill(0) }));

  function take(): Recorder | undefined {
    const taken = recorder.current;
    recorder.current = undefined;
    return taken;
  }

  function stop(): void {
    const taken = take();
    if (!taken) return;
    setPhase('saving');
    if (taken.read().elapsedMs >= SHORTEST_MS) {
      onEnd(taken.finish());
      return;
    }
    taken.discard();
    onEnd(
      Promise.reject(new DeviceError(t('That was too short to hear. Record again, and stop when you have spoken.'))),
    );
  }

  function discard(): void {
    take()?.discard();
    onEnd(Promise.resolve(null));
  }

  const record = useEffectEvent(() => {
    let wanted = true;
    startRecording().then(
      (started) => {
        if (!wanted) return started.discard();
        recorder.current = started;
        setPhase('recording');
      },
      (error: unknown) => wanted && onEnd(Promise.reject(error)),
    );
    const ticker = setInterval(() => {
      if (!recorder.current) return;
      const { level, elapsedMs, stopped } = recorder.current.read();
      setMeter(({ levels }) => ({ elapsedMs, levels: [...levels.slice(1), level] }));
      if (stopped || elapsedMs >= limits.voiceMs) stop();
    }, READ_EVERY_MS);
    return (): void => {
      wanted = false;
      clearInterval(ticker);
      stop();
    };
  });
  useEffect(() => record(), []);
  const wrapUp = useEffectEvent(stop);
  useEffect(() => (phase === 'recording' ? askBeforeLeaving(() => wrapUp()) : undefined), [phase]);

  return { phase, ...meter, stop, discard };
}
