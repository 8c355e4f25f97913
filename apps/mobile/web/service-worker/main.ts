import { cacheApp, dropOlderApps, respond } from './offline';
import { onNotificationClick, onPush, RECEIPTS_SYNC, retryReceipts } from './push';

declare const self: ServiceWorkerGlobalScope;

// A new release takes over at once, and an open tab gets it at its next load: a reload would block its sound.
self.addEventListener('install', (event) => event.waitUntil(cacheApp().then(() => self.skipWaiting())));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderApps().then(() => self.clients.claim())));
self.addEventListener('fetch', respond);
self.addEventListener('push', (event) => event.waitUntil(onPush(event.data?.json())));
self.addEventListener('notificationclick', (event) => event.waitUntil(onNotificationClick(event)));
self.addEventListener('sync', (event) => {
  const sync = event as ExtendableEvent & { tag: string };
  if (sync.tag === RECEIPTS_SYNC) sync.waitUntil(retryReceipts());
});
