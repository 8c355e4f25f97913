import type { Cancel } from '@nudge/client';

export function onConnectivity(listener: (online: boolean) => void): Cancel {
  const listening = new AbortController();
  for (const change of ['online', 'offline']) {
    window.addEventListener(change, () => listener(navigator.onLine), { signal: listening.signal });
  }
  return () => listening.abort();
}
