import type { IncomingSos } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner, Card, Screen, Section, space } from '@/design';
import { PersonAvatar, useEngine, useEngineState, useIsInFront, useNow } from '@/engine';
import { t } from '@/locale';
import { reportError } from '@/platform/errors';
import { ContactNumberRow } from '../calling/ContactNumberRow';
import { NoPosition } from '../location/NoPosition';
import { OpenInMapsButton } from '../location/OpenInMapsButton';
import { PositionCard } from '../location/PositionCard';
import { StatusCard } from '../StatusCard';
import { Actions, mainActionOf } from './Actions';
import { Responders } from './Responders';
import { Response } from './Response';
import { SosMessage } from './SosMessage';
import { incomingDetail, incomingHeadline, incomingTone } from './status';

/** From this window width, the position stands beside the rest. */
const TWO_COLUMNS_FROM = 1160;

export function IncomingSosView({ sos }: { sos: IncomingSos }): ReactElement {
  const engine = useEngine();
  const now = useNow(5 * SECOND);
  const offline = useEngineState((state) => state.link === 'offline');
  const active = sos.phase === 'active';
  const twoColumns = useWindowDimensions().width >= TWO_COLUMNS_FROM && active;
  const shown = useIsInFront() && active;
  useEffect(() => {
    if (shown) engine.sos.markDelivered(sos.id).catch(reportError);
  }, [engine, shown, sos.id]);

  const noPositionReason = sos.missedCheckIn
    ? t('It is shared only once they open the app.')
    : t('It appears here as soon as their device sends it.');
  const whereabouts = sos.position ? (
    <PositionCard position={sos.position} live={active} tall={twoColumns}>
      {mainActionOf(sos) !== 'go' && <OpenInMapsButton position={sos.position} variant="secondary" size="small" />}
    </PositionCard>
  ) : (
    active && (
      <Card>
        <NoPosition title={t('Location unavailable')} reason={noPositionReason} />
      </Card>
    )
  );
  return (
    <Screen
      width={twoColumns ? 'columns' : 'column'}
      title={t('SOS')}
      back
      footer={<Actions sos={sos} />}
      contentStyle={[styles.content, twoColumns && styles.columns]}
      testID="sos-view"
    >
      <View style={[styles.stack, twoColumns && styles.column]}>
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
        {!twoColumns && whereabouts}
        {active && <Responders sos={sos} />}
        {sos.phase !== 'safe' && (
          <Section title={t('To call {{name}}', { name: sos.from.displayName })}>
            <ContactNumberRow person={sos.from} />
          </Section>
        )}
      </View>
      {twoColumns && <View style={styles.column}>{whereabouts}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingTop: 0 },
  stack: { gap: space.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
