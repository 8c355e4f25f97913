import type { Cancel } from '@nudge/client';

export function onUncaughtError(listener: (error: unknown) => void): Cancel {
  const listening = new AbortController();
  window.addEventListener('error', ({ error }) => listener(error), { signal: listening.signal });
  window.addEventListener('unhandledrejection', ({ reason }) => listener(reason), { signal: listening.signal });
  return () => listening.abort();
}
