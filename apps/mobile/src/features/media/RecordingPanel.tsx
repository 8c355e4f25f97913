import { limits, SECOND } from '@nudge/protocol';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, IconButton, radius, space, Text, useTheme } from '@/design';
import { formatTimer, t } from '@/locale';
import type { Recording } from '@/platform/voice';
import { useRecording } from './useRecording';

interface Props {
  /** Something else has the person's attention: it stops, and keeps what was said. */
  interrupted: boolean;
  onEnd: (recording: Promise<Recording | null>) => void;
}

const METER_HEIGHT = 36;

export function RecordingPanel({ interrupted, onEnd }: Props): ReactElement {
  const { colors } = useTheme();
  const { phase, elapsedMs, levels, stop, discard } = useRecording(onEnd);
  const interrupt = useEffectEvent(stop);
  // A phone's question about the microphone also counts as an interruption, until just after the start.
  const mustStop = interrupted && elapsedMs > SECOND;
  useEffect(() => {
    if (mustStop) interrupt();
  }, [mustStop]);
  const stopButton = useRef<View>(null);
  // The button that had the keyboard's focus is gone.
  useEffect(() => {
    if (phase === 'recording' && Platform.OS === 'web') stopButton.current?.focus();
  }, [phase]);
  const words = { starting: t('Waiting for the microphone'), recording: t('Recording'), saving: t('Saving') };

  return (
    <View>
      <View style={styles.heading}>
        <Icon name="mic" size={20} />
        <Text role="status" aria-live="polite" variant="label" strong style={styles.words}>
          {words[phase]}
        </Text>
        <Text role="timer" variant="label" tabular>
          {t('{{used}} of {{limit}}', { used: formatTimer(elapsedMs), limit: formatTimer(limits.voiceMs) })}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton icon="trash" label={t('Discard recording')} disabled={phase === 'saving'} onPress={discard} />
        <View aria-hidden testID="level-meter" style={styles.meter}>
          {levels.map((level, slot) => (
            <View
              // biome-ignore lint/suspicious/noArrayIndexKey: the bars stay in place and the levels move through them
              key={slot}
              style={[styles.bar, { height: 3 + level * (METER_HEIGHT - 3), backgroundColor: colors.ink }]}
            />
          ))}
        </View>
        <IconButton
          ref={stopButton}
          icon="stop"
          filled
          variant="urgent"
          label={t('Stop recording')}
          disabled={phase !== 'recording'}
          onPress={stop}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, padding: space.md },
  words: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  meter: {
    flex: 1,
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    overflow: 'hidden',
  },
  bar: { width: 3, borderRadius: radius.pill },
});
