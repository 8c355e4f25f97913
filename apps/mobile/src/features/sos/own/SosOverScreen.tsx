import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, radius, Screen, space, Text, useTheme } from '@/design';
import { t } from '@/locale';

export function SosOverScreen({ onDone }: { onDone: () => void }): ReactElement {
  const title = t('Your SOS is over');
  function goHome(): void {
    router.dismissTo('/');
    onDone();
  }
  return (
    <Screen
      title={title}
      hideHeader
      footer={<Button label={t('Done')} onPress={goHome} />}
      contentStyle={styles.centre}
    >
      <View style={[styles.halo, { backgroundColor: useTheme().colors.positiveSoft }]}>
        <Icon name="shield-check" size={72} color="positive" />
      </View>
      <View role="status" aria-live="polite" style={styles.words}>
        <Text variant="title" heading={1} align="center">
          {title}
        </Text>
        <Text color="inkMuted" align="center">
          {t('Anyone who was alerted is told that you are safe. Your location is no longer shared.')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  halo: { padding: space.xxl, borderRadius: radius.pill },
  words: { gap: space.sm, maxWidth: 320 },
});
