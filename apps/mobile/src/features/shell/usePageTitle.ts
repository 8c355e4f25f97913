import { useEffect } from 'react';
import { useContact, useEngineState } from '@/engine';
import { isolate, t } from '@/locale';
import { ringText } from '@/platform/notice-text';

function screenName(screen: string, contactName: string | undefined): string | undefined {
  const names: Record<string, string | undefined> = {
    welcome: t('Sign in'),
    server: t('Server'),
    'pager-check': t('Pager check'),
    add: t('Add contact'),
    requests: t('Requests'),
    thread: contactName && isolate(contactName),
    waiting: t('Waiting list'),
    sos: t('SOS'),
    'check-in': t('Check-in'),
    settings: t('Settings'),
  };
  return Object.hasOwn(names, screen) ? names[screen] : undefined;
}

export function useMissedCount(): number {
  return useEngineState((state) => state.contacts.reduce((sum, contact) => sum + contact.missedCount, 0));
}

/** A tab in the background shows nothing but its title, so that also tells of a ring and of missed nudges. */
export function usePageTitle(path: string): void {
  const ring = useEngineState((state) => state.rings[0]);
  const [, screen = '', id] = path.split('/');
  const contactName = useContact(id)?.displayName;
  const missed = useMissedCount();
  useEffect(() => {
    const title = [screenName(screen, contactName), t('Urgent Nudge')].filter(Boolean).join(' · ');
    document.title = ring ? ringText(ring).title : `${missed > 0 ? `(${missed}) ` : ''}${title}`;
  }, [ring, screen, contactName, missed]);
}
