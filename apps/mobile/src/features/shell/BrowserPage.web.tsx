import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useIsInFront } from '@/engine';
import { closeAlerts } from '@/platform/browser/notifications';
import { withRegistration } from '@/platform/browser/registration';
import { useInstalledApp } from './useInstalledApp';
import { usePageFocus } from './usePageFocus';
import { usePageTitle } from './usePageTitle';

/** What a page must do when its screen changes. */
export function BrowserPage(): null {
  const path = usePathname();
  const inFront = useIsInFront();
  usePageTitle(path);
  usePageFocus(path);
  useInstalledApp();
  useEffect(() => {
    if (!inFront) return;
    withRegistration((registration) => closeAlerts(registration, ({ href, ringing }) => href === path && !ringing));
  }, [path, inFront]);
  return null;
}
