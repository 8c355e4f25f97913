import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { roundedFamily } from '../environment/typography';
import { useTheme } from '../ThemeProvider';
import { radius, space } from '../tokens';

const HIGHEST_COUNT = 99;

/** A count for the eye. Its owner's label must say it too. */
export function Badge({ count }: { count: number }): ReactElement | null {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.canvas }]}>
      <NativeText maxFontSizeMultiplier={1.4} style={[styles.count, { color: colors.onAccent }]}>
        {count > HIGHEST_COUNT ? `${HIGHEST_COUNT}+` : count}
      </NativeText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 24, paddingHorizontal: space.xs, borderWidth: 2, borderRadius: radius.pill, alignItems: 'center' },
  count: { fontFamily: roundedFamily, fontSize: 13, lineHeight: 20 },
});
