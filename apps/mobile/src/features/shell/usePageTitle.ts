import type { EngineState } from '@nudge/client';
import { useEffect } from 'react';
import { useEngineState } from '@/engine';
import { isolate, t } from '@/locale';
import { ringText } from '@/platform/notice-text';

function screenName(path: string, { contacts }: EngineState): string | undefined {
  const [, screen = '', id] = path.split('/');
  const contact = contacts.find(({ userId }) => userId === id);
  const names: Record<string, string | undefined> = {
    welcome: t('Sign in'),
    server: t('Server'),
    'pager-check': t('Pager check'),
    add: t('Add contact'),
    requests: t('Requests'),
    thread: contact && isolate(contact.displayName),
    waiting: t('Waiting list'),
    sos: t('SOS'),
    'check-in': t('Check-in'),
    settings: t('Settings'),
  };
  return Object.hasOwn(names, screen) ? names[screen] : undefined;
}

/** A tab in the background shows nothing but its title, so that also tells of a ring and of missed nudges. */
export function usePageTitle(path: string): void {
  const ring = useEngineState((state) => state.rings[0]);
  const name = useEngineState((state) => screenName(path, state));
  const missed = useEngineState((state) => state.contacts.reduce((sum, contact) => sum + contact.missedCount, 0));
  useEffect(() => {
    const title = [name, t('Urgent Nudge')].filter(Boolean).join(' · ');
    document.title = ring ? ringText(ring).title : `${missed > 0 ? `(${missed}) ` : ''}${title}`;
  }, [ring, name, missed]);
}
