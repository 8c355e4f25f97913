import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { knockTiming } from '@/design';
import { useIsInFront } from '@/engine';

/** A thump on each of the mascot's taps. In a browser the ring itself vibrates. */
export function useKnockHaptics(): void {
  const felt = useIsInFront() && Platform.OS !== 'web';
  useEffect(() => {
    if (!felt) return;
    const startedAt = performance.now();
    let timer: ReturnType<typeof setTimeout>;
    // Timed from the start each time, so that the taps do not drift from the animation.
    function awaitTap(count: number): void {
      const { taps, cycle } = knockTiming;
      const at = Math.floor(count / taps.length) * cycle + (taps[count % taps.length] ?? 0);
      timer = setTimeout(
        () => {
          void impactAsync(ImpactFeedbackStyle.Heavy);
          awaitTap(count + 1);
        },
        startedAt + at - performance.now(),
      );
    }
    awaitTap(0);
    return () => clearTimeout(timer);
  }, [felt]);
}
