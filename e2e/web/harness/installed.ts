import type { Page } from 'playwright-core';
import type { Visitor } from './visitor.ts';

export interface InstalledApp {
  /** As by its icon, or with `path`, by a shortcut. */
  launch(path?: string): Promise<void>;
  /** Launches it while it has no window. */
  open(): Promise<Page>;
  badge(): Promise<number>;
  uninstall(): Promise<void>;
}

/** Installs the open page as the browser's Install button does. The visitor needs a `profileDir`. */
export async function install({ context, page }: Visitor): Promise<InstalledApp> {
  const manifestId = new URL('/', page.url()).href;
  await (await context.newCDPSession(page)).send('PWA.install', { manifestId });
  const browser = await context.browser()?.newBrowserCDPSession();
  if (!browser) throw new Error('The profile has no browser.');
  // The button does this too. Without it, the app would open as a tab.
  await browser.send('PWA.changeAppUserSettings', { manifestId, displayMode: 'standalone' });

  const launch = async (path = '/'): Promise<void> =>
    void (await browser.send('PWA.launch', { manifestId, url: new URL(path, manifestId).href }));
  return {
    launch,
    open: async () => (await Promise.all([context.waitForEvent('page'), launch()]))[0],
    badge: async () => (await browser.send('PWA.getOsAppState', { manifestId })).badgeCount,
    uninstall: async () => void (await browser.send('PWA.uninstall', { manifestId })),
  };
}
