import type { Cancel } from '@nudge/client';

const asking = new AbortController();

/** Until cancelled, the browser asks before it reloads or closes the page. */
export function askBeforeLeaving(): Cancel {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask, { signal: asking.signal });
  return () => window.removeEventListener('beforeunload', ask);
}

/** For a page that can no longer work, where staying is no choice. */
export function reloadWithoutAsking(): void {
  asking.abort();
  window.location.reload();
}
