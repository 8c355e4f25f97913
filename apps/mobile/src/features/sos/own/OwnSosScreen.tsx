import type { OwnSos } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Card, Screen, Section, space, Text } from '@/design';
import { useAction, useEngine, useEngineState } from '@/engine';
import { t } from '@/locale';
import { EmergencyCallButton } from '../calling/EmergencyCallButton';
import { SosHoldButton } from '../hold/SosHoldButton';
import { StatusCard } from '../StatusCard';
import { CallInstead } from './CallInstead';
import { OwnLocation } from './OwnLocation';
import { Recipients } from './Recipients';
import { useOwnStatus } from './useOwnStatus';
import { Vitals } from './Vitals';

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
      <EmergencyCallButton size="small" style={styles.call} />
      <Button
        label={t('I’m safe')}
        icon="shield-check"
        variant="positive"
        size="hero"
        disabled={Math.abs(now - sos.startedAt) < SAFE_AFTER_MS}
        onPress={() => void resolve.run()}
      />
    </>
  );
  return (
    <Screen title={title} back footer={footer} testID="sos-active" contentStyle={styles.content}>
      <StatusCard {...status} top={<Vitals sos={sos} now={now} cutOff={cutOff} />} />
      {sos.missedCheckIn && (
        <Banner
          tone="warning"
          icon="timer"
          title={t('You missed your check-in')}
          message={t('If you are all right, say so below.')}
        />
      )}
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
  // A slip from the call button must not end the SOS.
  call: { marginBottom: space.sm },
});
