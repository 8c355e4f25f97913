import type { Ring } from '@nudge/client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  keepToasts,
  radius,
  Screen,
  space,
  Text,
  ThemeScope,
  useAnnouncement,
  useHeadline,
  useLargeText,
  useTheme,
} from '@/design';
import { PersonAvatar, useAction, useEngine, useEngineState } from '@/engine';
import { t } from '@/locale';
import { SosMessage } from './SosMessage';
import { incomingHeadline } from './status';

export function SosRingScreen({ ring }: { ring: Ring }): ReactElement {
  const engine = useEngine();
  const { colors } = useTheme();
  const large = useLargeText();
  const missedCheckIn = useEngineState(({ incomingSos }) =>
    incomingSos.some((sos) => sos.id === ring.id && sos.missedCheckIn),
  );
  const title = ring.from
    ? incomingHeadline({ phase: 'active', from: ring.from, missedCheckIn })
    : t('Someone needs help');
  const headline = useHeadline(ring.from?.displayName ?? '');
  useAnnouncement(title);
  const acknowledge = useAction(async () => {
    router.navigate(`/sos/${ring.id}`);
    await engine.ringing.acknowledge(ring);
  });
  const footer = (
    <ThemeScope theme="mono">
      <Text variant="label" color="onSos" align="center">
        {acknowledge.error ?? t('This only stops the ringing.')}
      </Text>
      <Button label={t('Acknowledge')} variant="surface" size="hero" onPress={() => void acknowledge.run()} />
    </ThemeScope>
  );
  return (
    <Screen
      title={title}
      hideHeader
      landmark="region"
      background="sos"
      footer={footer}
      contentStyle={styles.centre}
      testID="sos-ring"
    >
      <View style={[styles.word, { borderColor: colors.onSos }]}>
        <Text variant="heading" color="onSos">
          {t('SOS')}
        </Text>
      </View>
      {ring.from && !large && (
        <View style={[styles.face, { backgroundColor: colors.onSos }]}>
          <PersonAvatar person={ring.from} size={132} />
        </View>
      )}
      <Text {...keepToasts('hidden')} variant={headline} color="onSos" align="center" heading={1}>
        {title}
      </Text>
      <SosMessage message={ring.text} centred />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  word: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderWidth: 2, borderRadius: radius.pill },
  face: { padding: space.xs, borderRadius: radius.pill },
});
