import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, Button, Icon, space, Text } from '@/design';

export function NoPosition({
  title,
  reason,
  action,
}: {
  title: string;
  reason?: string;
  action?: Action;
}): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <Icon name="location-off" />
        <View style={styles.words}>
          <Text variant="action">{title}</Text>
          {reason !== undefined && (
            <Text variant="label" color="inkMuted">
              {reason}
            </Text>
          )}
        </View>
      </View>
      {action && <Button {...action} icon="location" variant="secondary" size="small" />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
