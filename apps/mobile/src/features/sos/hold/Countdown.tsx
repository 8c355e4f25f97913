import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, Layer, ProgressRing, Screen, space, Text, ThemeScope, useAnnouncement, useWide } from '@/design';
import { t } from '@/locale';
import type { Hold } from './useHold';

export function Countdown({ hold }: { hold: Hold }): ReactElement {
  const cancel = (): void => hold.setMode('idle');
  const likelyKeyboard = useWide() && Platform.OS === 'web';
  const title = t('SOS starts in 3 seconds');
  useAnnouncement(title);
  return (
    <Layer label={title} onRequestClose={cancel}>
      <Screen
        title={title}
        hideHeader
        landmark="region"
        scroll={false}
        background="sos"
        testID="sos-countdown"
        footer={
          <ThemeScope theme="mono">
            <Button label={t('Cancel SOS')} icon="close" variant="surface" size="hero" onPress={cancel} />
          </ThemeScope>
        }
      >
        <View style={styles.centre}>
          <Text variant="title" color="onSos" align="center" heading={1}>
            {t('Starting SOS')}
          </Text>
          <ProgressRing progress={hold.progress} size={180} thickness={12} color="onSos" track="scrim">
            <Text aria-hidden variant="display" color="onSos" tabular allowFontScaling={false} style={styles.figure}>
              {hold.secondsLeft}
            </Text>
          </ProgressRing>
          {likelyKeyboard && (
            <Text color="onSos" align="center">
              {t('The Escape key cancels it.')}
            </Text>
          )}
        </View>
      </Screen>
    </Layer>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxl, padding: space.gutter },
  figure: { fontSize: 88, lineHeight: 104 },
});
