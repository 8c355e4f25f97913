import type { Ring } from '@nudge/client';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  keepToasts,
  space,
  Text,
  ThemeScope,
  toastError,
  useCramped,
  useLargeText,
  useTheme,
} from '@/design';
import { useAction, useEngine } from '@/engine';
import { t } from '@/locale';
import { ringText } from '@/platform/notice-text';
import { useStage } from './stage';

/** Keeps Acknowledge at hand on every screen after "Open in app". */
export function RingBar(): ReactElement | null {
  const stage = useStage();
  return stage?.mode === 'set_aside' ? <Bar ring={stage.ring} /> : null;
}

function Bar({ ring }: { ring: Ring }): ReactElement {
  const { colors } = useTheme();
  const engine = useEngine();
  const large = useLargeText();
  const cramped = useCramped();
  const inThread = usePathname() === ringText(ring).href;
  const acknowledge = useAction(() => engine.ringing.acknowledge(ring), toastError);
  // Their thread names them, and needs the room for what they wrote.
  const named = !(cramped && inThread);
  return (
    <View
      {...keepToasts('below')}
      role="region"
      aria-label={t('Still ringing')}
      style={[styles.bar, { backgroundColor: colors.urgent }]}
    >
      {named && !large && <Icon name="bell-ring" color="onUrgent" filled />}
      {named && (
        <Text variant="action" color="onUrgent" numberOfLines={2} wholeWords style={styles.words}>
          {t('Urgent from {{name}}', { name: ring.from?.displayName ?? '' })}
        </Text>
      )}
      <ThemeScope theme="mono">
        <Button
          label={t('Acknowledge')}
          size="small"
          onPress={acknowledge.run}
          style={(large || !named) && styles.grow}
        />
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
  grow: { flexGrow: 1 },
  words: { flexGrow: 1, flexBasis: 100 },
});
