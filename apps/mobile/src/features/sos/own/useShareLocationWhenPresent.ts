import { useEffect } from 'react';
import { useEngine, useEngineState } from '@/engine';
import { reportError } from '@/platform/errors';
import { lastPresentAt, onPresent } from '@/platform/person-present';

/** A missed check-in takes no location until its sender opens or touches the app, after it was raised. */
export function useShareLocationWhenPresent(): void {
  const engine = useEngine();
  const raisedAt = useEngineState(({ ownSos: sos }) =>
    sos?.missedCheckIn && sos.phase === 'active' && sos.location === 'elsewhere' ? sos.startedAt : null,
  );
  useEffect(() => {
    if (raisedAt === null) return;
    const share = (): void => void engine.sos.shareLocation().catch(reportError);
    // The app may have been opened before it learned of the SOS.
    const presentAgo = Date.now() - lastPresentAt();
    if (presentAgo < engine.now() - raisedAt) share();
    return onPresent(share);
  }, [engine, raisedAt]);
}
