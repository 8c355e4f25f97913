import type { Cancel } from '@nudge/client';

const TIME_TO_SAVE_MS = 3000;

const unsaved = new Set<{ wrapUp: (() => void) | undefined }>();
let isLeaving = false;

const ask = (event: Event): void => event.preventDefault();

function reload(): void {
  window.removeEventListener('beforeunload', ask);
  window.location.reload();
}

function settle(): void {
  if (unsaved.size > 0) return;
  if (isLeaving) reload();
  else window.removeEventListener('beforeunload', ask);
}

/** Until cancelled, the browser asks before it reloads or closes the page. `wrapUp` is called if the page has to go. */
export function askBeforeLeaving(wrapUp?: () => void): Cancel {
  const work = { wrapUp };
  unsaved.add(work);
  window.addEventListener('beforeunload', ask);
  return () => {
    unsaved.delete(work);
    // The next step of the same work may be about to ask.
    queueMicrotask(settle);
  };
}

/** For a page that can no longer work, where staying is no choice. */
export function reloadOnceSaved(): void {
  isLeaving = true;
  setTimeout(reload, TIME_TO_SAVE_MS);
  for (const { wrapUp } of [...unsaved]) wrapUp?.();
  settle();
}
