import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/design';
import { useEngineState, useMe } from '@/engine';
import { t } from '@/locale';

/** Beside the circle on a wide screen. */
export function NothingOpen(): ReactElement {
  const { mascot } = useMe();
  const hasContacts = useEngineState((state) => state.contacts.length > 0);
  return (
    <Screen title={t('Nudges')} hideHeader>
      <EmptyState
        mascot={mascot}
        title={hasContacts ? t('Choose someone to nudge') : t('Your nudges will show here')}
        message={t('An urgent nudge rings until it is acknowledged, for up to 3 minutes.')}
      />
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title={t('Not found')}>
      <EmptyState
        mood="sorry"
        title={t('Nobody lives at this address')}
        message={t('The link may be cut short or out of date.')}
        action={{ label: t('Go to your circle'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
