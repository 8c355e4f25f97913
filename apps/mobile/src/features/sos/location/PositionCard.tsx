import { isStale, type Position, SECOND } from '@nudge/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, space } from '@/design';
import { useNow } from '@/engine';
import { PositionMap } from './Map';
import { PositionFacts } from './PositionFacts';

interface Props {
  position: Position;
  live: boolean;
  /** It has a column to itself. */
  tall: boolean;
  children?: ReactNode;
}

export function PositionCard({ position, live, tall, children }: Props): ReactElement {
  const now = useNow(5 * SECOND);
  return (
    <Card style={styles.card}>
      <PositionMap position={position} height={tall ? 360 : 220} faded={!live || isStale(position, now)} />
      <View style={styles.facts}>
        <PositionFacts position={position} live={live} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  facts: { padding: space.lg, gap: space.md },
});
