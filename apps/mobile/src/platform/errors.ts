type Listener = (error: unknown) => void;

const listeners = new Set<Listener>();

/** For a failure that the app did not expect. */
export function reportError(error: unknown): void {
  console.error(error);
  for (const listener of listeners) listener(error);
}

export function onReportedError(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
