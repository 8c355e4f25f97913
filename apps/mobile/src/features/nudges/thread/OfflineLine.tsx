import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text, useLargeText, useTheme } from '@/design';
import { useEngineState } from '@/engine';
import { t } from '@/locale';

/** One line, because a banner and a keyboard together would leave no room for the thread. */
export function OfflineLine(): ReactElement | null {
  const { colors } = useTheme();
  const large = useLargeText();
  const offline = useEngineState((state) => state.link === 'offline');
  if (!offline) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.line, { backgroundColor: colors.urgentSoft }]}>
      <Icon name="offline" size={18} />
      <Text variant="caption" strong style={styles.words}>
        {large ? t('Offline') : t('Offline. Nudges go out once you are back.')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.sm },
  words: { flexShrink: 1 },
});
