import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, type ColorRole, keepToasts, space, Text, useAnnouncement, useLargeText } from '@/design';

export type StatusTone = 'sos' | 'safe' | 'unknown';

export const statusLooks: Record<StatusTone, { ground: ColorRole; pen: ColorRole }> = {
  sos: { ground: 'sos', pen: 'onSos' },
  safe: { ground: 'positiveSoft', pen: 'ink' },
  unknown: { ground: 'urgentSoft', pen: 'ink' },
};

interface Props {
  tone: StatusTone;
  headline: string;
  detail: string;
  /** Above the headline. */
  top?: ReactNode;
  leading?: ReactNode;
  children?: ReactNode;
}

/** What matters most about an SOS, readable at a glance. */
export function StatusCard({ tone, headline, detail, top, leading, children }: Props): ReactElement {
  const { ground, pen } = statusLooks[tone];
  const large = useLargeText();
  useAnnouncement(headline);
  return (
    <Card tint={ground} style={styles.card} testID="sos-status">
      {top}
      <View {...keepToasts('below')} style={styles.row}>
        {!large && leading}
        <View style={styles.words}>
          <View role="status" aria-live="polite">
            <Text variant="title" color={pen} heading={2}>
              {headline}
            </Text>
          </View>
          <Text color={pen}>{detail}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.xs },
});
