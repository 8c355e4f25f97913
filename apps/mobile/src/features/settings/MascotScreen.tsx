import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Mascot, Screen, Text } from '@/design';
import { useEngine, useMe } from '@/engine';
import { MascotChoice, toastFailure } from '@/features/account';
import { t } from '@/locale';

export function MascotScreen(): ReactElement {
  const { account } = useEngine();
  const { mascot } = useMe();
  const [knocks, setKnocks] = useState(0);
  return (
    <Screen title={t('Mascot')} back>
      <Card tint="accentSoft" style={styles.stage}>
        <Mascot key={knocks} kind={mascot} pose="knock" size={176} />
        <Text variant="label" align="center">
          {t('This is who knocks on your people’s screens when you nudge them.')}
        </Text>
      </Card>
      <MascotChoice
        label={t('Mascot')}
        hideLabel
        value={mascot}
        onChange={(kind) => {
          setKnocks(knocks + 1);
          account.updateProfile({ mascot: kind }).catch(toastFailure);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { alignItems: 'center' } });
