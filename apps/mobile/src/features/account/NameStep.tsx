import type { ReactElement } from 'react';
import { Button, Screen } from '@/design';
import { t } from '@/locale';
import { MascotChoice } from './MascotChoice';
import { NameField } from './NameField';
import type { SignIn } from './useSignIn';

export function NameStep({ signIn }: { signIn: SignIn }): ReactElement {
  const { name, mascot } = signIn.form;
  const finish = (): void => signIn.verify({ displayName: name });
  return (
    <Screen
      title={t('Who’s there?')}
      form
      back={signIn.startOver}
      footer={<Button label={t('Continue')} onPress={finish} busy={signIn.busy} />}
    >
      <NameField
        value={name}
        onChangeText={(typed) => signIn.change({ name: typed })}
        onSubmitEditing={finish}
        error={signIn.error}
        autoFocus
      />
      <MascotChoice
        label={t('Who knocks for you?')}
        value={mascot}
        onChange={(kind) => signIn.change({ mascot: kind })}
      />
    </Screen>
  );
}
