import { SECOND, timings } from '@nudge/protocol';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

const DRAIN_MS = 250;

export type HoldMode = 'idle' | 'holding' | 'countdown';

export interface Hold {
  mode: HoldMode;
  /** From 0 to 1. It drains after an early release. */
  progress: number;
  secondsLeft: number;
  setMode: (next: HoldMode | ((mode: HoldMode) => HoldMode)) => void;
}

// A device without haptics holds just the same.
const tick = (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(() => {});
const alarm = (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(() => {});

/** Calls `draw` with the time since the start, for each frame until it returns false or is stopped. */
function animate(draw: (elapsedMs: number) => boolean): () => void {
  const start = performance.now();
  let frame = requestAnimationFrame(function next(): void {
    if (draw(performance.now() - start)) frame = requestAnimationFrame(next);
  });
  return () => cancelAnimationFrame(frame);
}

/** The three seconds before an SOS, held or counted down. Timers decide; frames only draw. */
export function useHold(onComplete: () => void): Hold {
  const [mode, setMode] = useState<HoldMode>('idle');
  const [progress, setProgress] = useState(0);
  const latest = useRef({ onComplete, progress });
  latest.current = { onComplete, progress };

  useEffect(() => {
    if (mode === 'idle') {
      const from = latest.current.progress;
      return animate((elapsed) => {
        setProgress(Math.max(0, from * (1 - elapsed / DRAIN_MS)));
        return from > 0 && elapsed < DRAIN_MS;
      });
    }
    tick();
    setProgress(0);
    const ticks = setInterval(tick, SECOND);
    const end = setTimeout(() => {
      alarm();
      latest.current.onComplete();
      setMode('idle');
    }, timings.sosHold);
    const stopDrawing = animate((elapsed) => {
      setProgress(Math.min(1, elapsed / timings.sosHold));
      return true;
    });
    return () => {
      clearInterval(ticks);
      clearTimeout(end);
      stopDrawing();
    };
  }, [mode]);

  const secondsLeft = Math.max(1, Math.ceil(((1 - progress) * timings.sosHold) / SECOND));
  return { mode, progress, secondsLeft, setMode };
}
