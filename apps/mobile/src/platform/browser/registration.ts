import { reportError } from '../errors';

let active: ServiceWorkerRegistration | undefined;
let queue: Promise<void> = Promise.resolve();

/** Null where the browser allows no service worker, as in some private windows. */
export async function registerServiceWorker(): Promise<ServiceWorkerRegistration | null> {
  if (!('serviceWorker' in navigator)) return null;
  try {
    await navigator.serviceWorker.register('/service-worker.js');
  } catch {
    if (!(await navigator.serviceWorker.getRegistration())) return null;
  }
  active = await navigator.serviceWorker.ready;
  return active;
}

export function hasServiceWorker(): boolean {
  return active !== undefined || Boolean(navigator.serviceWorker?.controller);
}

/** Runs in the order asked, so that a notification is never closed before it is shown. */
export function withRegistration(work: (registration: ServiceWorkerRegistration) => Promise<void>): void {
  if (!('serviceWorker' in navigator)) return;
  queue = queue.then(async () => work(await navigator.serviceWorker.ready)).catch(reportError);
}

/** Resolves once all that was asked for so far is done. */
export function registrationIdle(): Promise<void> {
  return queue;
}
