import { SECOND } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { type ColorRole, IconButton, radius, space, Text, useAnnouncement, useTheme } from '@/design';
import { formatTimer, t } from '@/locale';
import { usePlayback } from './usePlayback';

interface Props {
  load: () => Promise<Uint8Array>;
  durationMs: number;
  /** The colour of text on the ground that it stands on. */
  pen: ColorRole;
  /** From 0 to 1, while it is being uploaded. */
  uploaded?: number;
}

function Bar({ label, fraction, pen }: { label: string; fraction: number; pen: ColorRole }): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(100, Math.round(100 * fraction));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor: colors[pen] }]} />
      <View style={[styles.played, { width: `${percent}%`, backgroundColor: colors[pen] }]} />
    </View>
  );
}

export function VoicePlayer({ load, durationMs, pen, uploaded }: Props): ReactElement {
  const { playing, positionMs, error, toggle } = usePlayback(load);
  useAnnouncement(error);
  const length = formatTimer(Math.max(SECOND, Math.round(durationMs / SECOND) * SECOND));
  return (
    <View style={styles.player}>
      <View {...(Platform.OS === 'web' && { dir: 'ltr' })} style={styles.row}>
        <IconButton
          icon={playing ? 'pause' : 'play'}
          filled
          variant={pen === 'ink' ? 'primary' : 'surface'}
          label={playing ? t('Pause') : t('Play voice nudge, {{length}}', { length })}
          onPress={toggle}
        />
        <Bar label={t('Played')} fraction={positionMs / Math.max(1, durationMs)} pen={pen} />
        {/* A timer would otherwise be read out each second. */}
        <Text variant="label" tabular color={pen} aria-hidden>
          {positionMs > 0 ? formatTimer(positionMs) : length}
        </Text>
      </View>
      {uploaded !== undefined && (
        <View style={styles.uploading}>
          <Text variant="caption" strong color={pen} aria-hidden>
            {t('Uploading')}
          </Text>
          <Bar label={t('Uploading')} fraction={uploaded} pen={pen} />
        </View>
      )}
      {error !== undefined && (
        <Text role="alert" variant="label" strong color={pen}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { width: 228, maxWidth: '100%', flexShrink: 1, gap: space.sm },
  // Playback runs the way that its arrow points, in every language. A browser is told so by `dir`.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    ...(Platform.OS !== 'web' && { direction: 'ltr' }),
  },
  uploading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { flex: 1, height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  track: { opacity: 0.25 },
  played: { flex: 1, minWidth: 6, borderRadius: radius.pill },
});
