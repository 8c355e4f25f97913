import type { OutgoingRequest } from '@nudge/client';
import { formatPagerId, MINUTE } from '@nudge/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, EmptyState, ListRow, Screen, Section, toastError } from '@/design';
import { OfflineBanner, useAction, useEngine, useEngineState, useMe, useNow } from '@/engine';
import { formatAge, formatSpan, t } from '@/locale';
import { IncomingRequestCard } from './IncomingRequestCard';

export function RequestsScreen(): ReactElement {
  const { mascot } = useMe();
  const incoming = useEngineState((state) => state.incomingRequests);
  const outgoing = useEngineState((state) => state.outgoingRequests);
  const now = useNow(MINUTE);
  return (
    <Screen title={t('Requests')} back>
      <OfflineBanner />
      {incoming.length > 0 && (
        <Section
          plain
          title={t('For you')}
          footer={t('Accept only people you know. They can ring you through silent mode, and are alerted in your SOS.')}
        >
          {incoming.map((request) => (
            <IncomingRequestCard key={request.userId} request={request} now={now} />
          ))}
        </Section>
      )}
      {outgoing.length > 0 && (
        <Section title={t('Sent by you')} footer={t('You see their name once they accept.')}>
          {outgoing.map((request) => (
            <OutgoingRow key={request.userId} request={request} now={now} />
          ))}
        </Section>
      )}
      {incoming.length + outgoing.length === 0 && (
        <EmptyState
          mascot={mascot}
          title={t('No requests')}
          message={t('Nobody can page you until you accept them here.')}
          action={{ label: t('Add contact'), icon: 'plus', onPress: () => router.replace('/add') }}
        />
      )}
    </Screen>
  );
}

function OutgoingRow({ request, now }: { request: OutgoingRequest; now: number }): ReactElement {
  const { circle } = useEngine();
  const { userId, pagerId, retryAt } = request;
  const id = formatPagerId(pagerId);
  const action = useAction(
    () => (retryAt === null ? circle.cancelRequest(userId) : circle.sendRequest(pagerId)),
    toastError,
  );
  if (retryAt !== null && retryAt > now) {
    const description = t('Not accepted. You can ask again in {{time}}.', { time: formatSpan(retryAt - now) });
    return <ListRow userText icon="cancelled" label={id} description={description} />;
  }
  const pending = retryAt === null;
  return (
    <ListRow
      userText
      icon={pending ? 'clock' : 'cancelled'}
      label={id}
      description={pending ? t('Asked {{age}}', { age: formatAge(request.at, now) }) : t('Not accepted')}
      trailing={
        <Button
          label={pending ? t('Cancel') : t('Ask again')}
          spokenLabel={pending ? t('Cancel request to {{id}}', { id }) : t('Ask again: {{id}}', { id })}
          onPress={action.run}
          busy={action.busy}
          variant="secondary"
          size="small"
        />
      }
    />
  );
}
