import { SECOND } from '@nudge/protocol';
import { type ReactElement, useEffect, useState } from 'react';
import { Banner, Button } from '@/design';
import { useAction, useEngine, useEngineState, useNow } from '@/engine';
import { t } from '@/locale';

/** After its time, how long a test's push may take before the person is told that it is late. */
const PATIENCE_MS = 15 * SECOND;

function Waiting({ ringsAt, onRetry }: { ringsAt: number; onRetry: () => void }): ReactElement {
  const left = ringsAt - useNow(SECOND / 4);
  if (left < -PATIENCE_MS) {
    return (
      <Banner
        tone="warning"
        title={t('Did it ring?')}
        message={t('If not, a real page would not ring either.')}
        action={{ label: t('Test again'), onPress: onRetry }}
      />
    );
  }
  return (
    <Banner
      icon="bell-ring"
      title={left > 0 ? t('Rings in {{seconds}} s', { seconds: Math.ceil(left / SECOND) }) : t('On its way')}
      message={t('Leave this device as you would at night, and wait.')}
    />
  );
}

/** The server rings this device by the same path as a real page. */
export function TestRing(): ReactElement {
  const engine = useEngine();
  const [ringsAt, setRingsAt] = useState<number | null>(null);
  const ringing = useEngineState((state) => state.rings.some(({ subject }) => subject === 'test'));
  const test = useAction(async () => {
    setRingsAt(null);
    // A new push address may still be on its way to the server.
    if (engine.getState().outboxCount > 0) await engine.sync();
    setRingsAt((await engine.account.testPager()).ringsAt);
  });
  useEffect(() => {
    if (ringing) setRingsAt(null);
  }, [ringing]);

  if (ringsAt !== null) return <Waiting ringsAt={ringsAt} onRetry={() => void test.run()} />;
  return (
    <>
      {test.error && <Banner tone="error" message={test.error} />}
      <Button
        variant="secondary"
        icon="bell-ring"
        label={t('Test my pager')}
        busy={test.busy}
        onPress={() => void test.run()}
      />
    </>
  );
}
