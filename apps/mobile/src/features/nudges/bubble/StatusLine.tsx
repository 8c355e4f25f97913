import type { NudgeView } from '@nudge/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text, useFontScale } from '@/design';
import { statusOf } from './status';

export function StatusLine({ nudge, name }: { nudge: NudgeView; name: string }): ReactElement | null {
  const iconSize = 16 * Math.min(1.5, useFontScale());
  const status = statusOf(nudge, name);
  if (!status) return null;
  const calmColor = nudge.state === 'acknowledged' && nudge.direction === 'sent' ? 'positive' : 'inkMuted';
  const color = nudge.state === 'failed' ? 'ink' : calmColor;
  return (
    <View style={styles.status}>
      <Icon name={status.icon} size={iconSize} color={color} />
      <Text testID="nudge-status" variant="caption" strong color={color} style={styles.words}>
        {status.words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
