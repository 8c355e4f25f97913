import { formatPagerId, serverOfPagerLink, typedPagerId } from '@nudge/protocol';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner, Button, Screen, space, TextField } from '@/design';
import { useAction, useContact, useEngine, useEngineState } from '@/engine';
import { PagerIdCard, ScanSheet, serverName } from '@/features/account';
import { t } from '@/locale';

/** `linkedId` only fills the field: a link never sends a request by itself. */
export function AddContactScreen({ linkedId = '' }: { linkedId?: string }): ReactElement {
  const { circle } = useEngine();
  const serverUrl = useEngineState((state) => state.serverUrl);
  const [typed, setTyped] = useState(() => tidy(linkedId));
  const [scanning, setScanning] = useState(false);
  const [askedId, setAskedId] = useState<string>();
  const otherServer = otherServerOf(typed);
  const send = useAction(async () => {
    if (otherServer) return;
    setAskedId((await circle.sendRequest(typed)).userId);
    setTyped('');
    Keyboard.dismiss();
  });

  function otherServerOf(text: string): string | null {
    const server = serverOfPagerLink(text);
    return server === serverUrl ? null : server;
  }

  /** Shows the ID that a link holds, unless it belongs to another server. */
  function tidy(text: string): string {
    const id = typedPagerId.safeParse(text).data;
    return id && !otherServerOf(text) ? formatPagerId(id) : text;
  }

  function fill(text: string): void {
    setTyped(text);
    setAskedId(undefined);
    send.clearError();
  }

  function takeCode(text: string): string | undefined {
    if (!typedPagerId.safeParse(text).success) return t('That code holds no pager ID.');
    fill(tidy(text));
    return undefined;
  }

  const elsewhere =
    otherServer &&
    t('That link is for {{theirs}}, and you use {{yours}}. People can only connect on the same server.', {
      theirs: serverName(otherServer),
      yours: serverName(serverUrl ?? ''),
    });

  return (
    <Screen title={t('Add contact')} back>
      <View style={styles.form}>
        <TextField
          code
          label={t('Their pager ID')}
          value={typed}
          onChangeText={(text) => fill(serverOfPagerLink(text) && text.length > typed.length + 1 ? tidy(text) : text)}
          onSubmitEditing={() => send.run()}
          error={elsewhere || send.error}
          hint={t('You can page each other once they accept.')}
          placeholder="____ ____"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="send"
          blurOnSubmit={false}
        />
        {send.failure?.code === 'you_blocked' && (
          <Button
            label={t('Open the blocked list')}
            onPress={() => router.push('/settings/blocked')}
            variant="quiet"
            size="small"
          />
        )}
        <View style={styles.buttons}>
          <Button
            label={t('Scan')}
            spokenLabel={t('Scan a QR code')}
            icon="scan"
            onPress={() => setScanning(true)}
            variant="secondary"
            style={styles.scan}
          />
          <Button label={t('Send request')} onPress={send.run} busy={send.busy} style={styles.send} />
        </View>
        {askedId !== undefined && <Outcome userId={askedId} />}
      </View>
      <PagerIdCard />
      {scanning && (
        <ScanSheet
          hint={t('Point the camera at the code on their Add contact screen.')}
          onScan={takeCode}
          onClose={() => setScanning(false)}
        />
      )}
    </Screen>
  );
}

/** Follows the request, since the other person often answers while standing next to you. */
function Outcome({ userId }: { userId: string }): ReactElement | null {
  const contact = useContact(userId);
  const request = useEngineState((state) => state.outgoingRequests.find((sent) => sent.userId === userId));
  if (contact) {
    return (
      <Banner
        tone="positive"
        message={t('{{name}} is in your circle.', { name: contact.displayName })}
        action={{ label: t('Nudge'), onPress: () => router.replace(`/thread/${userId}`) }}
      />
    );
  }
  if (!request) return null;
  if (request.retryAt !== null) return <Banner message={t('Not accepted')} />;
  return (
    <Banner
      icon="sent"
      message={t('Request sent to {{id}}.', { id: formatPagerId(request.pagerId) })}
      action={{ label: t('View'), onPress: () => router.replace('/requests') }}
    />
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  scan: { flexGrow: 1, paddingHorizontal: space.lg },
  send: { flexGrow: 3, paddingHorizontal: space.lg },
});
