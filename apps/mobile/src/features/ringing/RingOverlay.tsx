import type { ReactElement } from 'react';
import { Layer } from '@/design';
import { CheckInRingScreen } from '@/features/check-in';
import { SosRingScreen } from '@/features/sos';
import { ringText } from '@/platform/notice-text';
import { Acknowledged } from './Acknowledged';
import { IncomingUrgent } from './IncomingUrgent';
import { StrayInputGuard } from './StrayInputGuard';
import { closeAnswers, ringKey, type Stage, useStage } from './stage';

function RingScreen({ ring, mode }: Stage): ReactElement {
  if (mode === 'acknowledged') return <Acknowledged ring={ring} />;
  if (ring.subject === 'sos') return <SosRingScreen ring={ring} />;
  if (ring.subject === 'check_in') return <CheckInRingScreen ring={ring} />;
  return <IncomingUrgent ring={ring} />;
}

/** Takes over the window while something rings. Escape and Android's back button do not end a ring. */
export function RingOverlay(): ReactElement | null {
  const stage = useStage();
  if (!stage || stage.mode === 'set_aside') return null;
  const answering = stage.mode === 'acknowledged';
  return (
    <Layer
      key={ringKey(stage.ring)}
      label={ringText(stage.ring).title}
      onRequestClose={answering ? closeAnswers : undefined}
    >
      <StrayInputGuard key={stage.mode} takesFocus={answering}>
        <RingScreen {...stage} />
      </StrayInputGuard>
    </Layer>
  );
}
