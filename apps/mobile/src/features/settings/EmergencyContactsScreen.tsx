import type { Contact } from '@nudge/client';
import { emergencyRingProblem } from '@nudge/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner, EmptyState, Screen, Section, SwitchRow, Text } from '@/design';
import { OfflineBanner, PersonAvatar, useEngineState, useMe } from '@/engine';
import { ringLevelLabel, useEntryChange } from '@/features/circle';
import { t } from '@/locale';

// An SOS rings also where nudges may not, so the level is shown whatever their ring rights say.
function describe({ inSos, ringLevel }: Contact): string | undefined {
  if (!inSos) return t('Left out of your SOS');
  return ringLevel === 'hidden' ? undefined : ringLevelLabel(ringLevel);
}

export function EmergencyContactsScreen(): ReactElement {
  const { mascot } = useMe();
  const contacts = useEngineState((state) => state.contacts);
  const change = useEntryChange();
  return (
    <Screen title={t('Emergency contacts')} back>
      <OfflineBanner />
      {contacts.length === 0 ? (
        <EmptyState
          mascot={mascot}
          title={t('Nobody to alert yet')}
          message={t('Add someone to your circle, then choose who hears of your SOS first.')}
          action={{ label: t('Add contact'), icon: 'plus', onPress: () => router.push('/add') }}
        />
      ) : (
        <>
          <Text>{t('Choose who your SOS rings first.')}</Text>
          <Section
            footer={t(
              'If none of them responds within a minute, it rings the rest of your circle. With nobody chosen, everyone is rung at once.',
            )}
          >
            {contacts.map((contact) => (
              <SwitchRow
                key={contact.userId}
                userText
                leading={<PersonAvatar person={contact} emergency={contact.isEmergency} />}
                label={contact.displayName}
                description={describe(contact)}
                value={contact.isEmergency}
                onChange={(isEmergency) => change(contact.userId, { isEmergency })}
              />
            ))}
          </Section>
          {emergencyRingProblem(contacts) && (
            <Banner
              tone="warning"
              message={t(
                'Nobody you chose is sure to ring. Ask them to sign in on a phone and finish its pager check, or choose one more person.',
              )}
            />
          )}
        </>
      )}
    </Screen>
  );
}
