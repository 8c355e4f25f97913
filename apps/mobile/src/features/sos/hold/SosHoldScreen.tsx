import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Screen, Section, space, Text } from '@/design';
import { useEngineState } from '@/engine';
import { t } from '@/locale';
import { EmergencyCallButton } from '../calling/EmergencyCallButton';
import { PresetRow } from '../PresetRow';
import { WhoIsAlertedRow } from '../WhoIsAlertedRow';
import { SosHoldButton } from './SosHoldButton';

export function SosHoldScreen(): ReactElement {
  const offline = useEngineState((state) => state.link === 'offline');
  return (
    <Screen title={t('SOS')} back footer={<EmergencyCallButton variant="secondary" />} testID="sos-idle">
      {offline && (
        <Banner
          tone="sos"
          icon="offline"
          title={t('No connection')}
          message={t('An SOS alerts nobody until you are back online. Call for help instead.')}
        />
      )}
      <View style={styles.hold}>
        <SosHoldButton large />
      </View>
      <Section>
        <WhoIsAlertedRow />
        <PresetRow />
      </Section>
      <Text variant="label" color="inkMuted" align="center">
        {t('This is not an emergency service. In danger, call local emergency services first.')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ hold: { flexGrow: 1, justifyContent: 'center', paddingTop: space.xxl } });
