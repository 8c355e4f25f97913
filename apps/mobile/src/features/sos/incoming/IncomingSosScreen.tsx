import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Banner, Loading, Screen } from '@/design';
import { useEngine, useEngineState } from '@/engine';
import { t } from '@/locale';
import { IncomingSosView } from './IncomingSosView';

/** A notification can open it before the device has fetched the SOS. */
function Missing(): ReactElement {
  const engine = useEngine();
  const [reached, setReached] = useState<boolean>();
  useEffect(() => {
    if (reached === undefined) engine.sync().then(setReached, () => setReached(false));
  }, [engine, reached]);
  return (
    <Screen title={t('SOS')} back>
      {reached === undefined && <Loading label={t('Fetching the SOS')} />}
      {reached === false && (
        <Banner
          tone="sos"
          icon="offline"
          title={t('The SOS could not be fetched')}
          message={t('There is no connection. If you know who sent it, call them.')}
          action={{ label: t('Try again'), onPress: () => setReached(undefined) }}
        />
      )}
      {reached === true && (
        <Banner
          title={t('This SOS is no longer here')}
          message={t('It ended, was replaced by a newer one, or is not shared with you.')}
          action={{ label: t('Go to your circle'), onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}

export function IncomingSosScreen({ sosId }: { sosId: string }): ReactElement {
  const incoming = useEngineState((state) => state.incomingSos);
  // A new start replaces the sender's SOS, and the screen follows it.
  const senderId = useRef<string>(undefined);
  const sos = incoming.find(({ id }) => id === sosId) ?? incoming.find(({ from }) => from.userId === senderId.current);
  senderId.current = sos?.from.userId ?? senderId.current;
  const shownId = sos?.id ?? sosId;
  useEffect(() => {
    if (shownId !== sosId) router.setParams({ id: shownId });
  }, [shownId, sosId]);
  return sos ? <IncomingSosView sos={sos} /> : <Missing />;
}
