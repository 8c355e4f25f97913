import { type Position, SECOND } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Button, Card, space, toast } from '@/design';
import { useNow } from '@/engine';
import { t } from '@/locale';
import { PositionMap } from './Map';
import { PositionFacts } from './PositionFacts';
import { isStale, mapsLink } from './position';

export function PositionCard({ position, live }: { position: Position; live: boolean }): ReactElement {
  const now = useNow(5 * SECOND);
  function openInMaps(): void {
    Linking.openURL(mapsLink(position, Platform.OS)).catch(() =>
      toast(t('No maps app could open it. Copy the coordinates instead.'), 'error'),
    );
  }
  return (
    <Card style={styles.card}>
      <PositionMap position={position} faded={!live || isStale(position, now)} />
      <View style={styles.facts}>
        <PositionFacts position={position} live={live} />
        <Button label={t('Open in maps')} icon="map" variant="secondary" size="small" onPress={openInMaps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  facts: { padding: space.lg, gap: space.md },
});
