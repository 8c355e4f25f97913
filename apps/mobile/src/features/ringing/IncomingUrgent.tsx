import type { Ring } from '@nudge/client';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  type IconName,
  keepToasts,
  radius,
  space,
  stickerLabel,
  Text,
  useAnnouncement,
  useHeadline,
  useLargeText,
  useTheme,
} from '@/design';
import { PersonAvatar, useAction, useEngine, useEngineState } from '@/engine';
import { t } from '@/locale';
import { reportError } from '@/platform/errors';
import { ringText } from '@/platform/notice-text';
import { unlockSound, useSoundBlocked } from '@/platform/sound';
import { Doorstep } from './Doorstep';
import { closeAnswers, offerAnswers, setAside } from './stage';
import { useKnockHaptics } from './useKnockHaptics';

const WORDY_FROM = 100;

/** Photos and voice wait for the thread, so here they are only named. */
function attachmentOf({ content }: Ring): { icon: IconName; name: string } | undefined {
  if (content?.kind === 'photo') return { icon: 'photo', name: t('Photo') };
  if (content?.kind === 'voice') return { icon: 'mic', name: t('Voice nudge') };
  if (content?.kind === 'sticker') {
    return { icon: 'sticker', name: t('Sticker: {{name}}', { name: stickerLabel(content.stickerId) }) };
  }
  return undefined;
}

function explanationOf(ring: Ring): string {
  if (ring.subject === 'test') return ringText(ring).body;
  if (ring.content?.kind === 'unreadable' && ring.content.reason === 'other_device') {
    return t('It was sent before this device signed in, so it cannot be read here.');
  }
  return t('Something urgent arrived. Update Urgent Nudge to read it.');
}

export function IncomingUrgent({ ring }: { ring: Ring }): ReactElement {
  const { colors } = useTheme();
  const engine = useEngine();
  const queued = useEngineState((state) => state.rings.length - 1);
  const soundBlocked = useSoundBlocked();
  const {
    run: acknowledge,
    busy,
    error,
  } = useAction(async () => {
    // Chosen first, so that the app does not show through between the ring and the answers.
    if (ring.subject === 'nudge' && queued === 0) offerAnswers(ring);
    await engine.ringing.acknowledge(ring);
  }, closeAnswers);
  const { title, body, href } = ringText(ring);
  const sender = ring.subject !== 'test' && ring.from;
  const attachment = attachmentOf(ring);
  const wordy = (ring.text?.length ?? 0) >= WORDY_FROM;
  const large = useLargeText();
  const headline = useHeadline(sender ? sender.displayName : '');
  const touched = useRef(false);
  useKnockHaptics();
  useAnnouncement(`${title}. ${body}`);

  function markSeen(): void {
    if (touched.current || ring.subject !== 'nudge') return;
    touched.current = true;
    engine.nudges.markSeen([ring.id]).catch(reportError);
  }

  function openInApp(): void {
    markSeen();
    setAside(engine.getState().rings.filter(({ subject }) => subject === 'nudge'));
    router.navigate(href);
  }

  return (
    <Doorstep
      testID="incoming-urgent"
      mascot={ring.mascot}
      pose="knock-loop"
      wordy={wordy}
      onTouch={markSeen}
      above={
        <View style={styles.line}>
          <Icon name="bell-ring" color="onUrgent" filled />
          <Text variant="heading" color="onUrgent">
            {t('Urgent')}
          </Text>
        </View>
      }
      actions={
        <>
          {error !== undefined && (
            <Text role="alert" strong color="onUrgent" align="center">
              {error}
            </Text>
          )}
          {queued > 0 && (
            <Text variant="label" strong color="onUrgent" align="center">
              {t('{{count}} more are ringing', { count: queued, one: '{{count}} more is ringing' })}
            </Text>
          )}
          <Button label={t('Acknowledge')} icon="check" size="hero" busy={busy} onPress={acknowledge} />
          {ring.subject === 'nudge' && (
            <Button label={t('Open in app')} variant="quiet" size="small" onPress={openInApp} />
          )}
        </>
      }
    >
      <View role="alert" style={styles.words}>
        <View style={styles.sender}>
          {sender && !large && <PersonAvatar person={sender} />}
          <Text
            {...keepToasts('hidden')}
            variant={headline}
            heading={1}
            userText
            color="onUrgent"
            align="center"
            numberOfLines={2}
            wholeWords
            style={styles.shrink}
          >
            {sender ? sender.displayName : title}
          </Text>
        </View>
        <View style={[styles.tail, { backgroundColor: colors.paper }]} />
        <View style={[styles.note, { backgroundColor: colors.paper }]}>
          {attachment && (
            <View style={styles.line}>
              <Icon name={attachment.icon} color="onUrgent" />
              <Text variant="heading" color="onUrgent" style={styles.shrink}>
                {attachment.name}
              </Text>
            </View>
          )}
          {ring.text ? (
            <Text variant={wordy ? 'body' : 'heading'} userText color="onUrgent" align={wordy ? undefined : 'center'}>
              {ring.text}
            </Text>
          ) : (
            !attachment && (
              <Text color="onUrgent" align="center">
                {explanationOf(ring)}
              </Text>
            )
          )}
        </View>
      </View>
      {soundBlocked && (
        <Button label={t('Turn on the sound')} icon="sound" variant="surface" size="small" onPress={unlockSound} />
      )}
    </Doorstep>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  note: {
    maxWidth: '100%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  words: { alignSelf: 'stretch', alignItems: 'center' },
  sender: { flexDirection: 'row', alignItems: 'center', gap: space.md, maxWidth: '100%' },
  // Makes the note a speech bubble, which would otherwise look like a button.
  tail: {
    width: 16,
    height: 16,
    marginTop: space.md,
    marginBottom: -9,
    borderRadius: 3,
    transform: [{ rotate: '45deg' }],
  },
});
