import type { OwnSos } from '@nudge/client';
import { isStale } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text } from '@/design';
import { formatTimer, t } from '@/locale';

/** On the SOS's red: how long it has run, and whether a fresh position is getting through. */
export function Vitals({ sos, now, cutOff }: { sos: OwnSos; now: number; cutOff: boolean }): ReactElement {
  const located = sos.phase === 'active' && !cutOff && sos.position !== null && !isStale(sos.position, now);
  return (
    <View style={styles.row}>
      <Text role="timer" variant="heading" color="onSos" tabular>
        {formatTimer(now - sos.startedAt)}
      </Text>
      <View style={styles.location}>
        <Icon name={located ? 'location' : 'location-off'} size={18} color="onSos" />
        <Text variant="label" color="onSos" strong style={styles.words}>
          {located ? t('Live location') : t('No live location')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  location: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
