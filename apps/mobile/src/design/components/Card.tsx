import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../ThemeProvider';
import type { ColorRole } from '../themes';
import { radius, space } from '../tokens';
import { Text } from './Text';

export function Card({ tint = 'surface', style, ...rest }: ViewProps & { tint?: ColorRole }): ReactElement {
  const { colors, shadow } = useTheme();
  return (
    <View
      {...rest}
      style={[styles.card, { backgroundColor: colors[tint] }, tint === 'surface' && { boxShadow: shadow }, style]}
    />
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  /** Leaves the children as they are, where otherwise they are rows in one card. */
  plain?: boolean;
  children: ReactNode;
}

export function Section({ title, footer, plain, children }: SectionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="action" color="inkMuted" heading={2} style={styles.margin}>
          {title}
        </Text>
      )}
      {plain ? (
        children
      ) : (
        <Card style={styles.rows}>
          {Children.toArray(children)
            .filter(isValidElement)
            .map((row, index) => (
              <Fragment key={row.key}>
                {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
                {row}
              </Fragment>
            ))}
        </Card>
      )}
      {footer !== undefined && (
        <Text variant="label" color="inkMuted" style={styles.margin}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
  section: { gap: space.sm },
  rows: { padding: 0, gap: 0, overflow: 'hidden' },
  margin: { paddingHorizontal: space.xs },
  divider: { height: 1, marginHorizontal: space.lg },
});
