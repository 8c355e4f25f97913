import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Mascot, radius, space, Text, useFontScale, useTheme } from '@/design';
import { t } from '@/locale';

/** The height that the words and the form need below the picture. */
const RESERVED = 440;
const [SMALLEST, LARGEST] = [104, 264];

/** `brief` leaves room for a banner. */
export function WelcomeHero({ brief }: { brief: boolean }): ReactElement {
  const { colors } = useTheme();
  // The keyboard must not resize the picture.
  const [height] = useState(useWindowDimensions().height);
  const across = Math.min(LARGEST, Math.max(SMALLEST, height - RESERVED * useFontScale() - (brief ? 60 : 0)));
  const small = across < LARGEST * 0.75;
  return (
    <View style={styles.hero}>
      <View style={[styles.halo, { width: across, height: across, backgroundColor: colors.accentSoft }]}>
        <Mascot kind="owl" pose="knock" size={across * 0.8} />
      </View>
      <Text variant={small ? 'title' : 'display'} heading={1} align="center">
        {t('Urgent Nudge')}
      </Text>
      {!brief && (
        <Text variant={small ? 'label' : 'body'} color="inkMuted" align="center" style={styles.promise}>
          {t('A pager for the few people who must always get through to you.')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  halo: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, marginBottom: space.sm },
  promise: { width: 320 },
});
