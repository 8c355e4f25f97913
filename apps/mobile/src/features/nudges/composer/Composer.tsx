import type { Contact } from '@nudge/client';
import { countCharacters, limits } from '@nudge/protocol';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking, ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { ActionSheet, Banner, IconButton, radius, space, Text, useCramped, useTheme } from '@/design';
import { useEngineState } from '@/engine';
import { RecordingPanel, StickerSheet } from '@/features/media';
import { t } from '@/locale';
import { hasCamera, type Photo, pickPhoto, watchPastedPhotos } from '@/platform/photo';
import type { Recording } from '@/platform/voice';
import { AttachmentPreview, Preparing } from './AttachmentPreview';
import { isDesktop, NudgeInput } from './NudgeInput';
import { RingForecast } from './RingForecast';
import { UrgentToggle } from './UrgentToggle';
import { useComposer } from './useComposer';

interface Props {
  contact: Contact;
  /** The thread is in front and nothing covers it. */
  active: boolean;
  onSend: () => void;
}

const COUNTER_FROM = 0.8 * limits.nudgeText;

function Counter({ text }: { text: string }): ReactElement | null {
  const used = text.length < COUNTER_FROM ? 0 : countCharacters(text);
  if (used < COUNTER_FROM) return null;
  const over = used - limits.nudgeText;
  return (
    <Text
      variant="caption"
      tabular
      strong={over > 0}
      color={over > 0 ? 'ink' : 'inkMuted'}
      align="end"
      style={styles.counter}
    >
      {over > 0
        ? t('{{count}} characters too many', { count: over, one: '{{count}} character too many' })
        : t('{{used}} of {{limit}}', { used, limit: limits.nudgeText })}
    </Text>
  );
}

export function Composer({ contact, active, onSend }: Props): ReactElement {
  const { colors, shadow } = useTheme();
  const composing = useComposer(contact.userId, onSend);
  const { text, urgent, attachment, problem, preparing, canSend, change, attach } = composing;
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [open, setOpen] = useState<'stickers' | 'photo_sources' | 'recorder'>();
  const close = (): void => setOpen(undefined);
  const cramped = useCramped();
  const ringing = useEngineState(({ rings }) => rings.some(({ from }) => from?.userId === contact.userId));
  // Until an answer is begun, what is ringing needs the room more than the tools do.
  const folded = cramped && ringing && !urgent && text === '' && !attachment;

  function attachPhoto(work: Promise<Photo | null>): void {
    void attach(work.then((photo) => photo && { kind: 'photo', ...photo }));
  }

  function attachRecording(work: Promise<Recording | null>): void {
    close();
    void attach(work.then((recording) => recording && { kind: 'voice', ...recording }));
  }

  function send(): void {
    composing.send();
    if (isDesktop) input.current?.focus();
  }

  function removeAttachment(): void {
    change({ attachment: null });
    if (isDesktop) input.current?.focus();
  }

  const attachPasted = useEffectEvent(attachPhoto);
  // A photo would take the place of the recording.
  const takesPhotos = open !== 'recorder' && attachment?.kind !== 'voice';
  const takesPastes = active && takesPhotos;
  useEffect(() => (takesPastes ? watchPastedPhotos((work) => attachPasted(work)) : undefined), [takesPastes]);

  const restingBorder = urgent ? colors.urgent : colors.outline;
  const focusedBorder = urgent ? colors.urgent : colors.accent;
  const frame = {
    backgroundColor: urgent ? colors.urgentSoft : colors.surface,
    borderColor: focused ? focusedBorder : restingBorder,
    boxShadow: shadow,
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      bounces={false}
      style={styles.composer}
      contentContainerStyle={styles.content}
    >
      {problem && (
        <Banner
          tone="error"
          message={problem.message}
          onDismiss={composing.clearProblem}
          action={problem.fixInSettings ? { label: t('Open settings'), onPress: Linking.openSettings } : undefined}
        />
      )}
      <View testID="composer" style={[styles.frame, frame]}>
        {open === 'recorder' ? (
          <RecordingPanel interrupted={!active} onEnd={attachRecording} />
        ) : (
          <>
            {urgent && <RingForecast contact={contact} />}
            {preparing && <Preparing />}
            {attachment && !preparing && <AttachmentPreview attachment={attachment} onRemove={removeAttachment} />}
            <NudgeInput
              ref={input}
              label={t('Nudge')}
              placeholder={attachment ? t('Add a note') : t('Write a nudge')}
              value={text}
              onChangeText={(typed) => {
                composing.clearProblem();
                composing.setText(typed);
              }}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
              onSubmit={send}
            />
            <Counter text={text} />
            <View style={[styles.tools, folded && styles.folded]}>
              <UrgentToggle on={urgent} onChange={(on) => change({ urgent: on })} />
              <View style={styles.buttons}>
                <IconButton icon="sticker" label={t('Stickers')} onPress={() => setOpen('stickers')} />
                <IconButton
                  icon="photo"
                  label={attachment?.kind === 'photo' ? t('Choose another photo') : t('Add a photo')}
                  disabled={!takesPhotos}
                  onPress={() => (hasCamera ? setOpen('photo_sources') : attachPhoto(pickPhoto('library')))}
                />
                {urgent && !canSend && !preparing ? (
                  <IconButton
                    key="voice"
                    icon="mic"
                    label={t('Record voice')}
                    variant="urgent"
                    onPress={() => setOpen('recorder')}
                  />
                ) : (
                  <IconButton
                    icon="send"
                    label={t('Send')}
                    variant={urgent ? 'urgent' : 'primary'}
                    disabled={!canSend}
                    onPress={send}
                  />
                )}
              </View>
            </View>
          </>
        )}
      </View>
      {open === 'stickers' && (
        <StickerSheet
          urgent={urgent}
          onClose={close}
          onPick={(id) => {
            close();
            composing.sendSticker(id);
          }}
        />
      )}
      <ActionSheet
        visible={open === 'photo_sources'}
        title={t('Add a photo')}
        onClose={close}
        actions={[
          { label: t('Take a photo'), icon: 'camera', onPress: () => attachPhoto(pickPhoto('camera')) },
          { label: t('Choose from your photos'), icon: 'photo', onPress: () => attachPhoto(pickPhoto('library')) },
        ]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It scrolls only where large text and a keyboard leave it too little room.
  composer: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.sm, padding: space.sm },
  frame: { padding: 6, borderWidth: 1.5, borderRadius: radius.sheet },
  counter: { paddingHorizontal: space.md, paddingBottom: space.xs },
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: space.xs },
  folded: { display: 'none' },
  buttons: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
