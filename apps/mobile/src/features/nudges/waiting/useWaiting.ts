import type { WaitingGroup } from '@nudge/client';
import { useEffect, useState } from 'react';
import { useEngine, useEngineState } from '@/engine';
import { reportError } from '@/platform/errors';

const SHOWN_PER_PERSON = 5;

export function useWaiting(): { groups: WaitingGroup[] | undefined; failed: boolean; retry: () => void } {
  const engine = useEngine();
  const version = useEngineState((state) => state.nudgesVersion);
  const [groups, setGroups] = useState<WaitingGroup[]>();
  const [failed, setFailed] = useState(false);
  const [tries, setTries] = useState(0);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new version or try is the signal to read again
  useEffect(() => {
    let wanted = true;
    engine.nudges.waiting({ limitPerPerson: SHOWN_PER_PERSON }).then(
      (found) => {
        if (!wanted) return;
        setGroups(found);
        setFailed(false);
      },
      (error: unknown) => {
        reportError(error);
        setFailed(true);
      },
    );
    return () => {
      wanted = false;
    };
  }, [engine, version, tries]);
  return { groups, failed, retry: () => setTries(tries + 1) };
}
