import { isPagerError } from '@nudge/protocol';

type Listener = (error: unknown) => void;

const listeners = new Set<Listener>();

/** For a failure that the app did not expect. */
export function reportError(error: unknown): void {
  // A sign-out can overtake any work in the background, and the screen tells of it.
  if (isPagerError(error, 'unauthorized', 'device_revoked')) return;
  console.error(error);
  for (const listener of listeners) listener(error);
}

export function onReportedError(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
