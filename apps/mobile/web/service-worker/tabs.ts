import { PAGER_LOCK, type TabRequest } from '@/platform/browser/messages';

declare const self: ServiceWorkerGlobalScope;

/** A frozen tab never answers, and an alert cannot wait for it. */
const ANSWER_WITHIN_MS = 3000;

/** The tab that holds the database, if any. */
export async function pagerTab(): Promise<WindowClient | undefined> {
  const [{ held = [] }, tabs] = await Promise.all([
    navigator.locks.query(),
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }),
  ]);
  return tabs.find((tab) => held.some((lock) => lock.name === PAGER_LOCK && lock.clientId === tab.id));
}

/** Whether an open tab has dealt with it. */
export async function askTab(request: TabRequest): Promise<boolean> {
  const tab = await pagerTab();
  if (!tab) return false;
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => resolve(data === true);
    setTimeout(() => resolve(false), ANSWER_WITHIN_MS);
    tab.postMessage(request, [port2]);
  });
}
