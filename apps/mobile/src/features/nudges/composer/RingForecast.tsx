import type { Contact } from '@nudge/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, space, Text, useAnnouncement } from '@/design';
import { t } from '@/locale';

function forecastFor({ displayName: name, letsMeRing, ringLevel }: Contact): { icon: IconName; words: string } {
  if (ringLevel === 'signed_out') {
    return { icon: 'bell-off', words: t('{{name}} is signed out, so this will not ring.', { name }) };
  }
  if (!letsMeRing) {
    return { icon: 'bell-off', words: t('{{name}} takes notes only, so this will arrive quietly.', { name }) };
  }
  if (ringLevel === 'may_not_ring') {
    return { icon: 'warning', words: t('This may not ring if {{name}}’s device is silent.', { name }) };
  }
  if (ringLevel === 'hidden') return { icon: 'bell', words: t('This rings if {{name}}’s device allows it.', { name }) };
  return { icon: 'bell-ring', words: t('This will ring {{name}}, even on silent.', { name }) };
}

/** Says before an urgent nudge is sent whether it will ring. */
export function RingForecast({ contact }: { contact: Contact }): ReactElement {
  const { icon, words } = forecastFor(contact);
  useAnnouncement(words);
  return (
    <View style={styles.forecast}>
      <Icon name={icon} size={18} />
      <Text testID="ring-forecast" role="alert" variant="caption" strong style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
  },
  words: { flex: 1 },
});
