import { typedServerUrl } from '@nudge/protocol';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { Banner, Button, Card, Screen, Text, TextField } from '@/design';
import { useAction, useEngine, useEngineState } from '@/engine';
import { t } from '@/locale';
import { copyAndTell } from './feedback';
import { QrCode } from './QrCode';
import { ScanSheet } from './ScanSheet';
import { SignOutConfirm } from './SignOutConfirm';

export const serverName = (serverUrl: string): string => serverUrl.replace(/^https?:\/\//, '');

/** The web app belongs to the server that serves it, so only a phone can change its server. */
export function ServerScreen(): ReactElement {
  const serverUrl = useEngineState((state) => state.serverUrl);
  if (Platform.OS !== 'web' || !serverUrl) return <ServerForm current={serverUrl} />;
  return (
    <Screen title={t('Server')} back>
      <Text>{t('Your account lives on this server, and everyone in your circle uses the same one.')}</Text>
      <ServerCard serverUrl={serverUrl} />
    </Screen>
  );
}

function ServerCard({ serverUrl }: { serverUrl: string }): ReactElement {
  return (
    <Card tint="accentSoft">
      <Text selectable userText variant="heading" align="center">
        {serverName(serverUrl)}
      </Text>
      <QrCode value={serverUrl} label={t('QR code of the server’s address')} />
      <Text variant="label" color="inkMuted" align="center">
        {t('Scan this in the phone app to use the same server.')}
      </Text>
      <Button
        label={t('Copy address')}
        icon="copy"
        onPress={() => copyAndTell(serverUrl, t('Address copied'))}
        variant="surface"
        size="small"
      />
    </Card>
  );
}

function ServerForm({ current }: { current: string | null }): ReactElement {
  const engine = useEngine();
  const hasAccount = useEngineState((state) => state.session !== 'signed_out');
  const [address, setAddress] = useState(current ?? '');
  const [sheet, setSheet] = useState<'scan' | 'confirm'>();
  const origin = typedServerUrl.safeParse(address).data;
  const move = useAction(async () => {
    try {
      if (origin !== current) await engine.account.setServer(address);
      router.dismissTo(engine.getState().session === 'signed_in' ? '/settings' : '/welcome');
    } finally {
      setSheet(undefined);
    }
  });

  function submit(): void {
    if (hasAccount && origin && origin !== current) setSheet('confirm');
    else void move.run();
  }

  function type(text: string): void {
    setAddress(text);
    move.clearError();
  }

  function takeCode(text: string): string | undefined {
    const scanned = /^https?:/i.test(text) && typedServerUrl.safeParse(text).data;
    if (!scanned) return t('That code holds no server address.');
    type(scanned);
    return undefined;
  }

  return (
    <Screen
      title={t('Server')}
      back
      form
      footer={<Button label={t('Use this server')} onPress={submit} busy={move.busy} />}
    >
      <Text>
        {t('You and your people use the same server. Ask one of them for its address, or scan their pager ID.')}
      </Text>
      <TextField
        label={t('Server address')}
        value={address}
        onChangeText={type}
        onSubmitEditing={submit}
        error={move.error}
        placeholder={t('pager.example.org')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      {origin?.startsWith('http:') && (
        <Banner
          tone="warning"
          message={t('This address is not HTTPS, so others on the network could take over your sign-in.')}
        />
      )}
      <Button label={t('Scan a QR code')} icon="scan" onPress={() => setSheet('scan')} variant="secondary" />
      {hasAccount && current && <ServerCard serverUrl={current} />}
      {sheet === 'scan' && (
        <ScanSheet
          hint={t('Point the camera at a server’s code or at someone’s pager ID.')}
          onScan={takeCode}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'confirm' && origin && (
        <SignOutConfirm
          title={t('Sign out and move to {{name}}?', { name: serverName(origin) })}
          confirmLabel={t('Sign out and move')}
          action={move}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
