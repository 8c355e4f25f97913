import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Mood } from '../art/shapes';
import { useCramped } from '../environment/useCramped';
import { useLargeText } from '../environment/useLargeText';
import type { MascotKind } from '../mascots/knock';
import { Mascot } from '../mascots/Mascot';
import { useTheme } from '../ThemeProvider';
import { radius, space } from '../tokens';
import { type Action, Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  mascot?: MascotKind;
  mood?: Mood;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ title, message, mascot = 'owl', mood, action, children }: Props): ReactElement {
  const { colors } = useTheme();
  const large = useLargeText();
  const cramped = useCramped();
  return (
    <View style={[styles.centre, large && styles.tight]}>
      {!cramped && (
        <View style={[styles.halo, { backgroundColor: colors.accentSoft }]}>
          <Mascot kind={mascot} mood={mood} size={large ? 72 : 132} />
        </View>
      )}
      <Text variant="heading" heading={2} align="center" style={styles.words}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="inkMuted" align="center" style={styles.words}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={[styles.action, large && styles.words]} />}
      {children}
    </View>
  );
}

export function Loading({ label }: { label: string }): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.centre}>
      <ActivityIndicator aria-hidden size="large" color={useTheme().colors.accent} />
      <Text variant="label" color="inkMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  tight: { padding: 0 },
  halo: { padding: space.lg, marginBottom: space.md, borderRadius: radius.pill },
  words: { width: 320 },
  action: { marginTop: space.md },
});
