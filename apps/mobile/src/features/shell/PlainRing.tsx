import { type ReactElement, useEffect, useState } from 'react';
import { Button, Layer, Screen, Text } from '@/design';
import { useEngine, useEngineState } from '@/engine';
import { t } from '@/locale';
import { reportError } from '@/platform/errors';
import { ringText } from '@/platform/notice-text';

/** Stands in for a ring screen that crashed, so that the ring can still be read and stopped. */
export function PlainRing({ onQuiet }: { onQuiet: () => void }): ReactElement | null {
  const engine = useEngine();
  const ring = useEngineState((state) => state.rings[0]);
  const [rang] = useState(ring !== undefined);
  useEffect(() => {
    if (rang && !ring) onQuiet();
  }, [rang, ring, onQuiet]);
  if (!ring) return null;
  const { title, body } = ringText(ring);
  const acknowledge = (): void => void engine.ringing.acknowledge(ring).catch(reportError);
  return (
    <Layer label={title}>
      <Screen
        title={title}
        footer={<Button label={t('Acknowledge')} size="hero" variant="urgent" onPress={acknowledge} />}
      >
        <Text userText>{body}</Text>
      </Screen>
    </Layer>
  );
}
