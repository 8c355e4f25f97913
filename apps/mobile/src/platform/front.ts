import type { Cancel } from '@nudge/client';
import { AppState } from 'react-native';

/** The app is on the screen; in a browser, its tab is visible. */
export function isInFront(): boolean {
  return AppState.currentState === 'active';
}

export function onFrontChange(listener: () => void): Cancel {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
