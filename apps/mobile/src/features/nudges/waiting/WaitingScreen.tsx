import type { NudgeView } from '@nudge/client';
import { SECOND } from '@nudge/protocol';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { Banner, EmptyState, Loading, Screen } from '@/design';
import { OfflineBanner, useMe, useNow } from '@/engine';
import { t } from '@/locale';
import { useWaiting } from './useWaiting';
import { WaitingCard } from './WaitingCard';

const FIRST_SCREENFUL = 3;

export function WaitingScreen(): ReactElement {
  const { mascot } = useMe();
  const now = useNow(15 * SECOND);
  const { groups, failed, retry } = useWaiting();
  // The nudge just acknowledged keeps its place, with quick answers where its button was.
  const [answering, setAnswering] = useState<{ nudge: NudgeView; place: number }>();
  // A long list draws its first people at once, and the rest without holding them up.
  const drawn = useDeferredValue(groups ? Infinity : FIRST_SCREENFUL);

  const shown = [...(groups ?? [])];
  if (answering) {
    const { nudge, place } = answering;
    const index = shown.findIndex(({ contactId }) => contactId === nudge.contactId);
    const [group] = index < 0 ? [] : shown.splice(index, 1);
    shown.splice(place, 0, group ?? { contactId: nudge.contactId, openCount: 0, nudges: [] });
  }

  return (
    <Screen title={t('Waiting list')} back testID="waiting-list">
      <OfflineBanner />
      {failed && (
        <Banner
          tone="error"
          message={t('The waiting list could not be read from the device.')}
          action={{ label: t('Try again'), onPress: retry }}
        />
      )}
      {!groups && !failed && <Loading label={t('Opening the waiting list')} />}
      {groups && shown.length === 0 && (
        <EmptyState
          mascot={mascot}
          mood="closed"
          title={t('Nobody is waiting')}
          message={t('Nudges stay here, sent and received, until they are acknowledged.')}
        />
      )}
      {shown.slice(0, drawn).map((group, place) => (
        <WaitingCard
          key={group.contactId}
          group={group}
          now={now}
          answering={answering?.nudge.contactId === group.contactId ? answering.nudge : undefined}
          onAcknowledged={(nudge) => setAnswering({ nudge: { ...nudge, state: 'acknowledged', open: false }, place })}
          onAnswered={() => setAnswering(undefined)}
        />
      ))}
    </Screen>
  );
}
