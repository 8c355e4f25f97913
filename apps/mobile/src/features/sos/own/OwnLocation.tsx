import type { OwnSos } from '@nudge/client';
import { timings } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { Card, Section, toastError } from '@/design';
import { useAction, useEngine } from '@/engine';
import { t } from '@/locale';
import { askForLocation, openLocationSettings } from '@/platform/location';
import { NoPosition } from '../location/NoPosition';
import { PositionFacts } from '../location/PositionFacts';
import { useLasting } from '../useLasting';

export function OwnLocation({ sos }: { sos: OwnSos }): ReactElement {
  const engine = useEngine();
  const longWait = useLasting(sos.position === null, timings.locationPing);
  const share = useAction(async () => {
    if ((await askForLocation()) === 'denied') await openLocationSettings();
    await engine.sos.shareLocation();
  }, toastError);
  const action = { label: t('Share my location'), onPress: (): void => void share.run() };
  return (
    <Section plain title={t('Your location')}>
      <Card>
        {sos.position && <PositionFacts position={sos.position} live />}
        {sos.location === 'unavailable' && (
          <NoPosition
            title={t('Location unavailable')}
            reason={t('Allow location, so that they can find you.')}
            action={action}
          />
        )}
        {sos.location === 'elsewhere' && (
          <NoPosition title={t('This device is not sharing its location')} action={action} />
        )}
        {!sos.position && (sos.location === 'waiting' || sos.location === 'sharing') && (
          <NoPosition
            title={longWait ? t('Location unavailable') : t('Finding your location')}
            reason={t('Your SOS does not wait for it. It is sent as soon as it is found.')}
          />
        )}
      </Card>
    </Section>
  );
}
