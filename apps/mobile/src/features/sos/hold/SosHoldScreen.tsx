import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, ListRow, Screen, Section, space, Text } from '@/design';
import { useEngineState } from '@/engine';
import { t } from '@/locale';
import { EmergencyCallButton } from '../calling/EmergencyCallButton';
import { useSosRecipients } from '../own/useSosRecipients';
import { PresetRow } from '../PresetRow';
import { SosHoldButton } from './SosHoldButton';

export function SosHoldScreen(): ReactElement {
  const offline = useEngineState((state) => state.link === 'offline');
  const recipients = useSosRecipients();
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
        <ListRow
          icon={recipients.any ? 'people' : 'warning'}
          label={t('Who is alerted')}
          description={recipients.sentence}
        />
        <PresetRow />
      </Section>
      <Text variant="label" color="inkMuted" align="center">
        {t('This is not an emergency service. In danger, call local emergency services first.')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ hold: { flexGrow: 1, justifyContent: 'center', paddingTop: space.xxl } });
