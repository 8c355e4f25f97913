import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, IconButton, Screen, space, Text, useTheme } from '@/design';
import { useContact, useEngineState, useLookingAtThread } from '@/engine';
import { useIsTakenOver } from '@/features/ringing';
import { t } from '@/locale';
import { AttachmentPreview } from '../composer/AttachmentPreview';
import { Composer } from '../composer/Composer';
import { useDraft } from '../composer/useDraft';
import { History } from './History';
import { Knock } from './Knock';
import type { ThreadListHandle } from './list';
import { OfflineLine } from './OfflineLine';
import { ThreadHeader } from './ThreadHeader';
import { useReportSeen } from './useReportSeen';
import { useThread } from './useThread';

function Gone({ contactId }: { contactId: string }): ReactElement {
  const { text, attachment, change } = useDraft(contactId);
  return (
    <View style={styles.inset}>
      {attachment && <AttachmentPreview attachment={attachment} onRemove={() => change({ attachment: null })} />}
      {text !== '' && (
        <Text selectable variant="label" color="inkMuted" numberOfLines={6}>
          {t('Not sent: {{text}}', { text })}
        </Text>
      )}
      <Banner
        icon="person-remove"
        message={t('This person is not in your circle, so you cannot page each other.')}
        action={{ label: t('Go to your circle'), onPress: () => router.dismissTo('/') }}
      />
    </View>
  );
}

export function ThreadScreen({ contactId }: { contactId: string }): ReactElement {
  const { shadow } = useTheme();
  const contact = useContact(contactId);
  const blockedName = useEngineState((state) => state.blocked.find(({ userId }) => userId === contactId)?.displayName);
  const name = contact?.displayName ?? blockedName ?? t('Former contact');
  const thread = useThread(contactId);
  const list = useRef<ThreadListHandle>(null);
  const looking = useLookingAtThread(contactId);
  const covered = useIsTakenOver();
  const { following, window } = thread;
  const noticesTouch = useReportSeen(contactId, { looking, covered, following, nudges: window?.nudges });

  function showNewest(): void {
    if (following) return;
    list.current?.scrollToEnd();
    thread.setAtEnd(true);
    thread.read('newest');
  }

  return (
    <Screen title={name} hideHeader scroll={false} width="full" testID="thread">
      <View {...noticesTouch} style={styles.fill}>
        <ThreadHeader contact={contact} name={name} />
        <OfflineLine />
        <View style={[styles.fill, styles.column]}>
          {thread.failed && (
            <View style={styles.inset}>
              <Banner
                tone="error"
                message={t('This thread could not be read from the device.')}
                action={{ label: t('Try again'), onPress: () => thread.read('refresh') }}
              />
            </View>
          )}
          <View style={styles.fill}>
            <History thread={thread} contact={contact} name={name} list={list} />
            {contact && looking && <Knock contact={contact} />}
            {!following && (
              <IconButton
                icon="down"
                label={t('Go to the newest nudge')}
                badge={contact?.missedCount}
                variant="secondary"
                onPress={showNewest}
                style={[styles.toNewest, { boxShadow: shadow }]}
              />
            )}
          </View>
          {contact ? (
            <Composer contact={contact} active={looking && !covered} onSend={showNewest} />
          ) : (
            <Gone contactId={contactId} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: 760, alignSelf: 'center' },
  inset: { padding: space.md, gap: space.sm },
  toNewest: { position: 'absolute', end: space.lg, bottom: space.sm },
});
