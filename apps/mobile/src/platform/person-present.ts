import type { Cancel } from '@nudge/client';
import { Platform } from 'react-native';
import { isInFront, onFrontChange } from './front';

const listeners = new Set<() => void>();
let presentAt = Number.NEGATIVE_INFINITY;

/** The person opened or touched the app. An app that was only left open says nothing about them. */
export function notePresence(): void {
  if (!isInFront()) return;
  presentAt = Date.now();
  for (const listener of listeners) listener();
}

/** By the device's wall clock. */
export function lastPresentAt(): number {
  return presentAt;
}

export function onPresent(listener: () => void): Cancel {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

notePresence();
onFrontChange(notePresence);
// On a phone, the root view reports touches.
if (Platform.OS === 'web') for (const type of ['pointerdown', 'keydown']) addEventListener(type, notePresence, true);
