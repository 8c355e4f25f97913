import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text, useTheme } from '@/design';
import { formatDay, t } from '@/locale';

export function DayLine({ at, now }: { at: number; now: number }): ReactElement {
  const rule = [styles.rule, { backgroundColor: useTheme().colors.divider }];
  return (
    <View style={styles.line}>
      <View style={rule} />
      <Text variant="caption" strong color="inkMuted" heading={2}>
        {formatDay(at, now)}
      </Text>
      <View style={rule} />
    </View>
  );
}

export function NewDeviceLine({ name }: { name: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name="key" size={16} color="inkMuted" />
      <Text variant="caption" color="inkMuted" style={styles.words}>
        {t('{{name}} signed in on a new device, so your safety number changed.', { name })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  rule: { flex: 1, height: 1 },
  words: { flexShrink: 1 },
});
