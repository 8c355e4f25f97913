import type { IncomingSos } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, Screen, Section, space, toast } from '@/design';
import { PersonAvatar, useAction, useEngine, useEngineState, useIsInFront, useNow } from '@/engine';
import { t } from '@/locale';
import { reportError } from '@/platform/errors';
import { CallContactButton } from '../calling/CallContactButton';
import { ContactNumberRow } from '../calling/ContactNumberRow';
import { EmergencyCallButton } from '../calling/EmergencyCallButton';
import { NoPosition } from '../location/NoPosition';
import { PositionCard } from '../location/PositionCard';
import { StatusCard } from '../StatusCard';
import { Responders } from './Responders';
import { Response } from './Response';
import { SosMessage } from './SosMessage';
import { incomingDetail, incomingHeadline, incomingTone } from './status';

function Actions({ sos }: { sos: IncomingSos }): ReactElement {
  const engine = useEngine();
  const onError = (message: string): void => toast(message, 'error');
  const respond = useAction(() => engine.sos.respond(sos.id), onError);
  const dismiss = useAction(async () => {
    router.dismissTo('/');
    await engine.sos.dismiss(sos.id);
  }, onError);
  const active = sos.phase === 'active';
  return (
    <>
      <View style={styles.calls}>
        <CallContactButton contactId={sos.from.userId} size="small" style={styles.call} />
        {sos.phase !== 'safe' && <EmergencyCallButton size="small" style={styles.call} />}
      </View>
      {active && !sos.responding && (
        <Button
          label={t('Responding')}
          icon="check"
          variant="positive"
          size="hero"
          onPress={() => void respond.run()}
        />
      )}
      {!active && <Button label={t('Dismiss')} onPress={() => void dismiss.run()} />}
    </>
  );
}

export function IncomingSosView({ sos }: { sos: IncomingSos }): ReactElement {
  const engine = useEngine();
  const now = useNow(5 * SECOND);
  const offline = useEngineState((state) => state.link === 'offline');
  const active = sos.phase === 'active';
  const shown = useIsInFront() && active;
  useEffect(() => {
    if (shown) engine.sos.markDelivered(sos.id).catch(reportError);
  }, [engine, shown, sos.id]);

  const noPositionReason = sos.missedCheckIn
    ? t('It is shared only once they open the app.')
    : t('It appears here as soon as their device sends it.');
  return (
    <Screen title={t('SOS')} back footer={<Actions sos={sos} />} contentStyle={styles.content} testID="sos-view">
      <StatusCard
        tone={incomingTone[sos.phase]}
        headline={incomingHeadline(sos)}
        detail={incomingDetail(sos, now)}
        leading={sos.phase !== 'ended' && <PersonAvatar person={sos.from} size={56} />}
      >
        {active && <SosMessage message={sos.message} />}
      </StatusCard>
      {active && offline && !sos.responsePending && (
        <Banner tone="warning" icon="offline" title={t('No connection')} message={t('This screen may be behind.')} />
      )}
      {active && <Response sos={sos} />}
      {sos.position && <PositionCard position={sos.position} live={active} />}
      {active && !sos.position && (
        <Card>
          <NoPosition title={t('Location unavailable')} reason={noPositionReason} />
        </Card>
      )}
      {active && <Responders sos={sos} />}
      {sos.phase !== 'safe' && (
        <Section>
          <ContactNumberRow person={sos.from} />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingTop: 0 },
  calls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  call: { flexGrow: 1 },
});
