import type { Ring } from '@nudge/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, space, Text, ThemeScope, toastError, useTheme } from '@/design';
import { useAction, useEngine } from '@/engine';
import { t } from '@/locale';
import { useStage } from './stage';

/** Keeps Acknowledge at hand on every screen after "Open in app". */
export function RingBar(): ReactElement | null {
  const { colors } = useTheme();
  const engine = useEngine();
  const stage = useStage();
  const acknowledge = useAction((ring: Ring) => engine.ringing.acknowledge(ring), toastError);
  if (stage?.mode !== 'set_aside') return null;
  const { ring } = stage;
  return (
    <View role="region" aria-label={t('Still ringing')} style={[styles.bar, { backgroundColor: colors.urgent }]}>
      <Icon name="bell-ring" color="onUrgent" filled />
      <Text variant="action" color="onUrgent" numberOfLines={2} style={styles.words}>
        {t('Urgent from {{name}}', { name: ring.from?.displayName ?? '' })}
      </Text>
      <ThemeScope theme="mono">
        <Button label={t('Acknowledge')} size="small" onPress={() => acknowledge.run(ring)} />
      </ThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flexGrow: 1, flexBasis: 100 },
});
