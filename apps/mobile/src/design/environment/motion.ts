import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** For `useNativeDriver`: browsers have none. */
export const nativeDriver: boolean = Platform.OS !== 'web';

let reduced = false;
const listeners = new Set<() => void>();

function update(value: boolean): void {
  reduced = value;
  for (const listener of listeners) listener();
}

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reduced);
}
