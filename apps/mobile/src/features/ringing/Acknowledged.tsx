import type { Ring } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import { type ReactElement, useEffect } from 'react';
import { Button, Text, useAnnouncement } from '@/design';
import { useEngineState } from '@/engine';
import { t } from '@/locale';
import { Doorstep } from './Doorstep';
import { QuickAnswers } from './QuickAnswers';
import { closeAnswers } from './stage';

/** The thread goes on offering the answers after this. */
const STAYS_MS = 20 * SECOND;

export function Acknowledged({ ring }: { ring: Ring }): ReactElement {
  const offline = useEngineState((state) => state.link === 'offline');
  const name = ring.from?.displayName ?? t('The sender');
  useAnnouncement(t('Acknowledged'));
  useEffect(() => {
    const timer = setTimeout(closeAnswers, STAYS_MS);
    return () => {
      clearTimeout(timer);
      // A new ring has taken its place, and these answers must not return after it.
      closeAnswers();
    };
  }, []);
  return (
    <Doorstep
      testID="ring-acknowledged"
      mascot={ring.mascot}
      pose="hop"
      actions={<Button label={t('Done')} variant="quiet" onPress={closeAnswers} />}
    >
      <Text variant="title" heading={1} color="onUrgent" align="center">
        {t('Acknowledged')}
      </Text>
      <Text role="status" color="onUrgent" align="center">
        {offline
          ? t('{{name}} will be told once you are back online.', { name })
          : t('Send {{name}} a quick answer?', { name })}
      </Text>
      {ring.from && <QuickAnswers large contactId={ring.from.userId} nudgeId={ring.id} onSent={closeAnswers} />}
    </Doorstep>
  );
}
