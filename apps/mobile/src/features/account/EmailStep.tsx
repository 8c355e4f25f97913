import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Banner, Button, Screen, space, TextField } from '@/design';
import { useEngine, useEngineState } from '@/engine';
import { t } from '@/locale';
import { appleSignIn } from '@/platform/apple-sign-in';
import { EmergencyNotice } from './EmergencyNotice';
import { serverName } from './ServerScreen';
import type { SignIn } from './useSignIn';
import { WelcomeHero } from './WelcomeHero';

const chooseServer = (): void => router.push('/server');

export function EmailStep({ signIn }: { signIn: SignIn }): ReactElement {
  const engine = useEngine();
  const serverUrl = useEngineState((state) => state.serverUrl);
  const offersApple = useEngineState((state) => state.server?.appleSignIn);
  const revoked = useEngineState((state) => state.wasRevoked);
  const forgotten = useEngineState((state) => state.session === 'needs_sign_in');
  useEffect(() => {
    // A server that cannot be reached is reported by Continue.
    if (serverUrl) engine.account.refreshServerInfo().catch(() => {});
  }, [engine, serverUrl]);

  return (
    <Screen title={t('Welcome')} hideHeader contentStyle={styles.content}>
      <WelcomeHero brief={revoked || forgotten} />
      {forgotten ? (
        <Banner
          tone="warning"
          title={t('Sign in again')}
          message={t('The server no longer knows this device, so nobody can page you here. Your nudges are kept.')}
        />
      ) : (
        revoked && (
          <Banner
            tone="warning"
            title={t('You were signed out')}
            message={t('Nobody can page you on this device until you sign in again.')}
          />
        )
      )}
      {serverUrl ? (
        <View style={styles.form}>
          <TextField
            label={t('Email address')}
            value={signIn.form.email}
            onChangeText={(email) => signIn.change({ email })}
            onSubmitEditing={signIn.requestCode}
            error={signIn.error}
            placeholder={t('name@example.org')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            submitBehavior="submit"
            blurOnSubmit={false}
          />
          <Button label={t('Continue')} onPress={signIn.requestCode} busy={signIn.busy} />
          {appleSignIn && offersApple && <appleSignIn.Button onPress={signIn.continueWithApple} />}
          {Platform.OS !== 'web' && (
            <Button
              label={t('Server: {{name}}', { name: serverName(serverUrl) })}
              onPress={chooseServer}
              icon="server"
              variant="quiet"
              size="small"
            />
          )}
        </View>
      ) : (
        <Button label={t('Choose your server')} icon="server" onPress={chooseServer} />
      )}
      <EmergencyNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 440, justifyContent: 'center', gap: space.lg },
  form: { gap: space.md },
});
