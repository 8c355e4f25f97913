import { timings } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { Banner, Button, Screen, Text, TextField, toast } from '@/design';
import { formatSpan, t } from '@/locale';
import type { SignIn } from './useSignIn';

export function CodeStep({ signIn }: { signIn: SignIn }): ReactElement {
  const { email, code } = signIn.form;
  const printed = signIn.delivery === 'terminal';

  async function sendAgain(): Promise<void> {
    if (await signIn.requestCode()) toast(printed ? t('A new code was printed.') : t('A new code is on its way.'));
  }

  return (
    <Screen
      title={t('Enter your code')}
      form
      back={signIn.startOver}
      footer={<Button label={t('Continue')} onPress={signIn.verify} busy={signIn.busy} />}
    >
      {printed ? (
        <Banner
          icon="terminal"
          title={t('Look in the server’s terminal')}
          message={t(
            'This server sends no email. It printed the code for {{email}} there. If it is not yours, ask its host.',
            { email },
          )}
        />
      ) : (
        <Text>
          {t('We sent a 6-digit code to {{email}}. If you don’t see it, look in your spam folder.', { email })}
        </Text>
      )}
      <TextField
        code
        label={t('Code')}
        value={code}
        onChangeText={(typed) => signIn.change({ code: typed })}
        onSubmitEditing={() => signIn.verify()}
        error={signIn.error}
        hint={t('It works for {{time}}.', { time: formatSpan(timings.codeLifetime) })}
        placeholder="___ ___"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        blurOnSubmit={false}
      />
      <Button label={t('Send a new code')} icon="retry" onPress={sendAgain} variant="quiet" size="small" />
    </Screen>
  );
}
