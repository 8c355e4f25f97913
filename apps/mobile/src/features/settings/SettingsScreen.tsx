import { formatPagerId } from '@nudge/protocol';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ListRow, mascotLabel, Screen, Section, SwitchRow, themeLabel } from '@/design';
import { OfflineBanner, PersonAvatar, useAction, useEngine, useEngineState, useMe } from '@/engine';
import { EmergencyNotice, SignOutConfirm, serverName, toastFailure } from '@/features/account';
import { DeviceSettings } from '@/features/pager-check';
import { t } from '@/locale';

const opens = (href: string) => (): void => router.push(href);

export function SettingsScreen(): ReactElement {
  const { account } = useEngine();
  const me = useMe();
  const serverUrl = useEngineState((state) => state.serverUrl);
  const emergencyCount = useEngineState((state) => state.contacts.filter(({ isEmergency }) => isEmergency).length);
  const blockedCount = useEngineState((state) => state.blocked.length);
  const [signingOut, setSigningOut] = useState(false);
  const signOut = useAction(() => account.signOut());
  const counted = (number: number): string => (number > 0 ? String(number) : t('None'));

  return (
    <Screen title={t('Settings')} back>
      <OfflineBanner />
      <Section>
        <ListRow
          userText
          testID="profile-row"
          leading={<PersonAvatar person={me} size={64} />}
          label={me.displayName}
          description={t('Pager ID {{id}}', { id: formatPagerId(me.pagerId) })}
          onPress={opens('/settings/profile')}
        />
        <ListRow icon="paw" label={t('Mascot')} value={mascotLabel(me.mascot)} onPress={opens('/settings/mascot')} />
        <ListRow icon="palette" label={t('Theme')} value={themeLabel(me.theme)} onPress={opens('/settings/theme')} />
      </Section>
      <Section title={t('When it matters')}>
        <ListRow
          icon="bell"
          label={t('Pager check')}
          description={t('Will this device ring?')}
          onPress={opens('/pager-check?from=settings')}
        />
        <ListRow
          icon="shield"
          label={t('Emergency contacts')}
          value={counted(emergencyCount)}
          onPress={opens('/settings/emergency')}
        />
        <ListRow
          icon="sos"
          label={t('SOS')}
          description={t('Message, number and location')}
          onPress={opens('/settings/sos')}
        />
        <ListRow icon="timer" label={t('Check-in timer')} onPress={opens('/check-in')} />
      </Section>
      <Section title={t('Privacy')}>
        <SwitchRow
          icon="hidden"
          label={t('Hide my ring level')}
          description={
            me.hidesRingLevel ? t('Nobody sees whether you will ring') : t('Your circle sees whether you will ring')
          }
          value={me.hidesRingLevel}
          onChange={(hidesRingLevel) => account.updateProfile({ hidesRingLevel }).catch(toastFailure)}
        />
        <ListRow
          icon="block"
          label={t('Blocked people')}
          value={counted(blockedCount)}
          onPress={opens('/settings/blocked')}
        />
        <ListRow icon="lock" label={t('Who sees what')} onPress={opens('/settings/privacy')} />
      </Section>
      <DeviceSettings />
      <Section title={t('Account')} footer={me.email ? t('Signed in as {{email}}', { email: me.email }) : undefined}>
        <ListRow icon="phone" label={t('Devices')} onPress={opens('/settings/devices')} />
        <ListRow
          icon="server"
          label={t('Server')}
          description={serverName(serverUrl ?? '')}
          onPress={opens('/server')}
        />
        <ListRow icon="sign-out" label={t('Sign out')} chevron={false} onPress={() => setSigningOut(true)} />
        <ListRow icon="trash" label={t('Delete account')} onPress={opens('/settings/delete')} />
      </Section>
      <EmergencyNotice />
      {signingOut && (
        <SignOutConfirm
          title={t('Sign out?')}
          confirmLabel={t('Sign out')}
          action={signOut}
          onClose={() => setSigningOut(false)}
        />
      )}
    </Screen>
  );
}
