import type { ReactElement } from 'react';
import { Button, Screen, toast } from '@/design';
import { useAction, useEngine, useMe, usePreference } from '@/engine';
import { NameField, PagerIdCard } from '@/features/account';
import { t } from '@/locale';
import { AvatarPicker } from './AvatarPicker';

export function ProfileScreen(): ReactElement {
  const { account } = useEngine();
  const { displayName } = useMe();
  // Kept until it is saved, so that going back loses nothing.
  const [draft, setDraft] = usePreference('name-draft');
  const save = useAction(async () => {
    if (draft === null) return;
    await account.updateProfile({ displayName: draft });
    setDraft(null);
    toast(t('Name saved'));
  });

  function edit(name: string): void {
    setDraft(name === displayName ? null : name);
    save.clearError();
  }

  return (
    <Screen
      title={t('Profile')}
      back
      form
      footer={
        draft !== null && (
          <>
            <Button label={t('Save name')} onPress={save.run} busy={save.busy} />
            <Button label={t('Undo')} onPress={() => edit(displayName)} variant="quiet" size="small" />
          </>
        )
      }
    >
      <AvatarPicker />
      <NameField
        value={draft ?? displayName}
        onChangeText={edit}
        onSubmitEditing={() => save.run()}
        error={save.error}
      />
      <PagerIdCard />
    </Screen>
  );
}
