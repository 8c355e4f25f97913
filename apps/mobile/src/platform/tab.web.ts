import { useSyncExternalStore } from 'react';
import { PAGER_LOCK } from './browser/messages';
import { reloadPreferences } from './preferences';
import type { Obstacle } from './tab';
import { reloadOnceSaved } from './unsaved.web';

// One tab at a time can hold the database. A lock decides which.

const listeners = new Set<() => void>();
let obstacle: Obstacle | null = window.isSecureContext ? null : 'insecure_origin';
let steal: (() => void) | undefined;

function setObstacle(next: Obstacle | null): void {
  obstacle = next;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useObstacle(): Obstacle | null {
  return useSyncExternalStore(subscribe, () => obstacle);
}

export function takeOver(): void {
  steal?.();
}

/** A worker whose files did not arrive never asks for them again. */
export const startAfresh = (): void => window.location.reload();

/** Resolves once this tab is the pager. When another takes over, this one lets go and loads again to wait its turn. */
export function claimTab(letGo: () => void): Promise<void> {
  // The tab that lets go may still be saving a recording.
  window.addEventListener('storage', reloadPreferences);
  return new Promise((claimed, failed) => {
    function request(options: LockOptions): void {
      let held = false;
      navigator.locks
        .request(PAGER_LOCK, options, (lock) => {
          if (!lock) return waitForTurn();
          held = true;
          steal = undefined;
          setObstacle(null);
          claimed();
          return new Promise<never>(() => {});
        })
        .catch((error: unknown) => {
          if (options.signal?.aborted && !held) return;
          if (!held) return failed(error);
          letGo();
          reloadOnceSaved();
        });
    }

    function waitForTurn(): void {
      const waiting = new AbortController();
      request({ signal: waiting.signal });
      steal = () => {
        steal = undefined;
        waiting.abort();
        request({ steal: true });
      };
      setObstacle('other_tab');
    }

    if (window.isSecureContext) request({ ifAvailable: true });
  });
}
