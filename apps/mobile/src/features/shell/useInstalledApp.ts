import { router } from 'expo-router';
import { useEffect } from 'react';
import { useMissedCount } from './usePageTitle';

interface LaunchQueue {
  setConsumer(onLaunch: (launch: { targetURL?: string }) => void): void;
}

/** The icon only brings the window forward, since a load would take the pager off the air. A shortcut opens its screen. */
function openLaunchTarget({ targetURL = '/' }: { targetURL?: string }): void {
  const { pathname, search } = new URL(targetURL, location.href);
  // The router would take a path that starts with two slashes for another site.
  const href = pathname.replace(/^\/+/, '/') + search;
  if (href !== '/' && href !== location.pathname + location.search) router.navigate(href);
}

/** What the web app does once it is installed: it follows launches, and counts missed nudges on its icon. */
export function useInstalledApp(): void {
  const missed = useMissedCount();
  useEffect(() => {
    // Safari refuses a badge until notifications are allowed.
    navigator.setAppBadge?.(missed).catch(() => {});
  }, [missed]);
  useEffect(() => (window as { launchQueue?: LaunchQueue }).launchQueue?.setConsumer(openLaunchTarget), []);
}
