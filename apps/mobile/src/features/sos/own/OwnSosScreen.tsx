import type { OwnSos } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, Icon, Screen, Section, space, Text } from '@/design';
import { useAction, useEngine, useEngineState } from '@/engine';
import { formatTimer, t } from '@/locale';
import { EmergencyCallButton } from '../calling/EmergencyCallButton';
import { SosHoldButton } from '../hold/SosHoldButton';
import { StatusCard } from '../StatusCard';
import { CallInstead } from './CallInstead';
import { OwnLocation } from './OwnLocation';
import { Recipients } from './Recipients';
import { useOwnStatus } from './useOwnStatus';

/** "I'm safe" appears where the thumb has just held SOS, and a frightened person presses again. */
const SAFE_AFTER_MS = 2 * SECOND;

export function OwnSosScreen({ sos, onResolve }: { sos: OwnSos; onResolve: () => void }): ReactElement {
  const engine = useEngine();
  const { title, now, ...status } = useOwnStatus(sos);
  const cutOff = useEngineState((state) => state.link === 'offline') || sos.offline;
  const resolve = useAction(async () => {
    await engine.sos.resolve();
    onResolve();
  });

  if (sos.phase === 'resolving') {
    return (
      <Screen title={title} back testID="sos-resolving" footer={<SosHoldButton />}>
        <StatusCard {...status} />
        {cutOff && <CallInstead />}
      </Screen>
    );
  }

  const footer = (
    <>
      {resolve.error !== undefined && <Banner tone="error" title={t('Your SOS is still on')} message={resolve.error} />}
      <EmergencyCallButton size="small" />
      <Button
        label={t("I'm safe")}
        icon="shield-check"
        variant="positive"
        size="hero"
        disabled={Math.abs(now - sos.startedAt) < SAFE_AFTER_MS}
        onPress={() => void resolve.run()}
      />
    </>
  );
  const top = (
    <View style={styles.top}>
      <Icon name={sos.missedCheckIn ? 'timer' : 'clock'} size={20} color="onSos" />
      <Text role="timer" variant="heading" color="onSos" tabular>
        {formatTimer(now - sos.startedAt)}
      </Text>
      {sos.missedCheckIn && (
        <Text variant="label" color="onSos" strong style={styles.cause}>
          {t('since you missed your check-in')}
        </Text>
      )}
    </View>
  );
  return (
    <Screen title={title} back footer={footer} testID="sos-active" contentStyle={styles.content}>
      <StatusCard {...status} top={top} />
      {cutOff && sos.phase === 'active' && (
        <Banner
          tone="warning"
          icon="offline"
          title={t('No connection')}
          message={t('The server has your SOS. Your location is not getting through, and this screen may be behind.')}
        />
      )}
      {sos.phase === 'active' ? <Recipients sos={sos} /> : cutOff && <CallInstead />}
      <OwnLocation sos={sos} />
      {Boolean(sos.message) && (
        <Section plain title={t('Your message')}>
          <Card>
            <Text userText>{sos.message}</Text>
          </Card>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingTop: 0 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  cause: { flex: 1 },
});
