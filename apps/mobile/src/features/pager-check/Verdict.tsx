import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, type ColorRole, Mascot, type Mood, space, Text, useLargeText } from '@/design';
import { useMe } from '@/engine';
import { t } from '@/locale';
import type { Finding } from '@/platform/pager-check-contract';
import { ringLevelOf } from './findings';

function verdictOf(findings: readonly Finding[]): { tint: ColorRole; mood: Mood; title: string; message: string } {
  const count = findings.filter(({ state }) => state === 'missing').length;
  if (count > 0) {
    return {
      tint: 'urgentSoft',
      mood: 'sorry',
      title: t('You could miss a page'),
      message: t('{{count}} things below need fixing.', { count, one: 'One thing below needs fixing.' }),
    };
  }
  return ringLevelOf(findings) === 'rings'
    ? {
        tint: 'positiveSoft',
        mood: 'happy',
        title: t('Set up to ring'),
        message: t('Also when silent, locked and asleep.'),
      }
    : {
        tint: 'accentSoft',
        mood: 'awake',
        title: t('Rings, within limits'),
        message: t('Nothing is left to fix on this device.'),
      };
}

export function Verdict({ findings }: { findings: readonly Finding[] }): ReactElement {
  const { mascot } = useMe();
  const large = useLargeText();
  const { tint, mood, title, message } = verdictOf(findings);
  return (
    <Card tint={tint} style={styles.card} testID="pager-verdict">
      {!large && <Mascot kind={mascot} size={72} mood={mood} />}
      <View style={styles.words} aria-live="polite">
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        <Text variant="label">{message}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.xs },
});
