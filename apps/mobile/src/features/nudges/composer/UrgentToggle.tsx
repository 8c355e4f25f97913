import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, radius, space, Text, Touchable, useTheme } from '@/design';
import { t } from '@/locale';

export function UrgentToggle({ on, onChange }: { on: boolean; onChange: (on: boolean) => void }): ReactElement {
  const { colors } = useTheme();
  const pen = on ? 'onUrgent' : 'ink';
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      label={t('Urgent')}
      onPress={() => onChange(!on)}
      style={[styles.toggle, { backgroundColor: on ? colors.urgent : colors.canvas }]}
    >
      <Icon name={on ? 'bell-ring' : 'bell'} filled={on} size={20} color={pen} />
      <Text variant="action" color={pen}>
        {t('Urgent')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    paddingEnd: space.lg,
    borderRadius: radius.pill,
  },
});
