import { formatPagerId } from '@nudge/protocol';
import { type ReactElement, useState } from 'react';
import { Banner, Button, ListRow, Screen, Section, TextField, toast } from '@/design';
import { useAction, useEngine, useEngineState, useMe } from '@/engine';
import { t } from '@/locale';

export function DeleteAccountScreen(): ReactElement {
  const { account } = useEngine();
  const { pagerId } = useMe();
  const protectedNow = useEngineState((state) => state.ownSos !== null || state.checkIn !== null);
  const [typed, setTyped] = useState('');
  const remove = useAction(async () => {
    await account.deleteAccount(typed);
    toast(t('Your account was deleted'));
  });
  return (
    <Screen
      title={t('Delete account')}
      back
      form
      footer={
        <Button
          label={t('Delete my account')}
          icon="trash"
          variant="danger"
          onPress={remove.run}
          busy={remove.busy}
          disabled={typed === ''}
        />
      }
    >
      {protectedNow && (
        <Banner tone="sos" message={t('Your SOS or check-in timer ends too. Nobody is told that you are safe.')} />
      )}
      <Section title={t('This cannot be undone')}>
        <ListRow
          icon="people"
          label={t('Your profile and circle are erased')}
          description={t('Nobody can page you any more.')}
        />
        <ListRow
          icon="nudge"
          label={t('Your threads are erased')}
          description={t('In both directions, with photos and voice.')}
        />
        <ListRow
          icon="qr"
          label={t('Your pager ID is retired')}
          description={t('Nobody gets {{id}} again, not even you.', { id: formatPagerId(pagerId) })}
        />
      </Section>
      <TextField
        label={t('Type {{word}} to confirm', { word: 'DELETE' })}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          remove.clearError();
        }}
        error={remove.error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
