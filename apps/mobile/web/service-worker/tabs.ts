import { PAGER_LOCK, type TabRequest } from '@/platform/browser/messages';

declare const self: ServiceWorkerGlobalScope;

/** A frozen tab never answers, and an alert cannot wait for it. */
const ANSWER_WITHIN_MS = 3000;

/** The open tabs, if one of them is the pager. A lock's `clientId` cannot say which: in Chromium it is no tab's id. */
async function candidates(): Promise<readonly WindowClient[]> {
  const { held = [] } = await navigator.locks.query();
  if (!held.some(({ name }) => name === PAGER_LOCK)) return [];
  return self.clients.matchAll({ type: 'window', includeUncontrolled: true });
}

/** Only the pager answers. If it does not, the tab that was used last is the best guess at it. */
export async function askTab(request: TabRequest): Promise<{ tab?: WindowClient; handled: boolean }> {
  const tabs = await candidates();
  if (tabs.length === 0) return { handled: false };
  return new Promise((resolve) => {
    setTimeout(() => resolve({ tab: tabs[0], handled: false }), ANSWER_WITHIN_MS);
    for (const tab of tabs) {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }) => resolve({ tab, handled: data === true });
      tab.postMessage(request, [port2]);
    }
  });
}
