import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, space, Text, useWide } from '@/design';
import { useMe } from '@/engine';
import { PagerIdStrip } from '@/features/account';
import { t } from '@/locale';
import { useTall } from './useTall';

export function EmptyCircle({ onAdd }: { onAdd: () => void }): ReactElement {
  const { mascot } = useMe();
  const tall = useTall();
  // A wide window shows the mascot beside the circle.
  const wide = useWide();
  const title = t('Add someone with their pager ID');
  const action = { label: t('Add someone'), icon: 'plus', onPress: onAdd } as const;
  return (
    <View style={styles.stack}>
      {tall && !wide ? (
        <EmptyState mascot={mascot} title={title} message={t('Or share yours with them.')} action={action} />
      ) : (
        <View style={styles.plain}>
          <Text variant="heading" heading={2} align="center">
            {title}
          </Text>
          <Button {...action} size="small" />
        </View>
      )}
      <PagerIdStrip />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.sm },
  plain: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, paddingVertical: space.sm },
});
