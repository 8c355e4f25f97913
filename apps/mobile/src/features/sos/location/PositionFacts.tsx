import { coordinatesOf, isStale, type Position, SECOND } from '@nudge/protocol';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, space, Tag, Text, toast } from '@/design';
import { useNow } from '@/engine';
import { formatAge, formatClock, isolate, t } from '@/locale';

function accuracyOf({ accuracyM }: Position): string {
  if (accuracyM === null) return t('Accuracy unknown');
  if (accuracyM < 1000) return t('Within {{count}} m', { count: Math.max(1, Math.ceil(accuracyM)) });
  return t('Within {{count}} km', { count: Math.ceil(accuracyM / 1000) });
}

/** The position as text, which needs no map. `live` is false once no newer one can come. */
export function PositionFacts({ position, live }: { position: Position; live: boolean }): ReactElement {
  const now = useNow(SECOND);
  const coordinates = coordinatesOf(position).join(', ');
  const age = formatAge(position.takenAt, now, 'seconds');
  async function copy(): Promise<void> {
    const copied = await setStringAsync(coordinates).catch(() => false);
    toast(copied ? t('Coordinates copied') : t('They could not be copied.'), copied ? 'done' : 'error');
  }
  return (
    <View style={styles.row} testID="sos-position">
      <View style={styles.words}>
        {!live && <Tag icon="clock" label={t('Last known, {{age}}', { age })} />}
        {live && isStale(position, now) && (
          <Tag tone="urgent" icon="warning" label={t('Old position, {{age}}', { age })} />
        )}
        {live && !isStale(position, now) && (
          <Tag tone="positive" icon="location" label={t('Updated {{age}}', { age })} />
        )}
        <Text variant="heading" tabular selectable>
          {isolate(coordinates)}
        </Text>
        <Text variant="label" color="inkMuted">
          {t('{{accuracy}}, at {{time}}', { accuracy: accuracyOf(position), time: formatClock(position.takenAt) })}
        </Text>
      </View>
      <IconButton icon="copy" label={t('Copy coordinates')} onPress={() => void copy()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: space.xs },
});
