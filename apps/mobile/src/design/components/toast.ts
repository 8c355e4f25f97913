import { toast as show } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

const SECONDS = { done: 3, error: 6 };

/** One short sentence that passes. Anything the person must act on belongs in a Banner. */
export function toast(message: string, kind: 'done' | 'error' = 'done'): void {
  void show({ title: message, preset: kind, duration: SECONDS[kind] });
  // Android speaks its own toasts, and the web's sit in a live region.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** Props for a view that a browser's toasts must not cover. A phone's own appear at the edge of the screen. */
export function keepToasts(where: 'below' | 'hidden'): object {
  return Platform.OS === 'web' ? { dataSet: { toasts: where } } : {};
}

export const toastError = (message: string): void => toast(message, 'error');
