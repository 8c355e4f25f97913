import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, ListRow, Section, space } from '@/design';
import { usePreference } from '@/engine';
import { t } from '@/locale';
import { EMERGENCY_NUMBER_KEY, useEmergencyNumber } from './calling/emergency-number';
import { NumberSheet } from './calling/NumberSheet';
import { LocationAccessRow } from './location/LocationAccessRow';
import { PresetRow } from './PresetRow';
import { WhoIsAlertedRow } from './WhoIsAlertedRow';

export function SosSettings(): ReactElement {
  const number = useEmergencyNumber();
  const [, setNumber] = usePreference(EMERGENCY_NUMBER_KEY);
  const [editingNumber, setEditingNumber] = useState(false);
  return (
    <View style={styles.stack}>
      <Banner
        title={t('Not an emergency service')}
        message={t('An SOS alerts only your own people. In danger, call {{number}} first.', { number })}
      />
      <Section footer={t('Your location is taken only during an SOS that you send, and only your people can read it.')}>
        <WhoIsAlertedRow />
        <PresetRow />
        <ListRow icon="call" label={t('Emergency number')} value={number} onPress={() => setEditingNumber(true)} />
        <LocationAccessRow />
      </Section>
      {editingNumber && (
        <NumberSheet
          title={t('Emergency number')}
          hint={t('The number for where you are now. Check it when you travel.')}
          saveLabel={t('Save')}
          number={number}
          onSave={setNumber}
          onClose={() => setEditingNumber(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.xl } });
