import type { BlockedPerson } from '@nudge/client';
import { formatPagerId } from '@nudge/protocol';
import type { ReactElement } from 'react';
import { Avatar, Button, EmptyState, ListRow, Screen, Section, toast } from '@/design';
import { OfflineBanner, useEngine, useEngineState, useMe } from '@/engine';
import { toastFailure } from '@/features/account';
import { isolate, t } from '@/locale';

export function BlockedScreen(): ReactElement {
  const { mascot } = useMe();
  const blocked = useEngineState((state) => state.blocked);
  return (
    <Screen title={t('Blocked people')} back>
      <OfflineBanner />
      {blocked.length === 0 ? (
        <EmptyState
          mascot={mascot}
          mood="happy"
          title={t('Nobody is blocked')}
          message={t('You can block someone from their thread or their request.')}
        />
      ) : (
        <Section footer={t('Unblocking lets them send you a request again. It does not put them back in your circle.')}>
          {blocked.map((person) => (
            <BlockedRow key={person.userId} person={person} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function BlockedRow({ person: { userId, pagerId, displayName } }: { person: BlockedPerson }): ReactElement {
  const { circle } = useEngine();
  const name = displayName ?? formatPagerId(pagerId);
  return (
    <ListRow
      userText
      leading={<Avatar name={displayName ?? ''} />}
      label={name}
      description={displayName === null ? undefined : isolate(formatPagerId(pagerId))}
      trailing={
        <Button
          label={t('Unblock')}
          spokenLabel={t('Unblock {{name}}', { name })}
          onPress={() => circle.unblock(userId).then(() => toast(t('{{name}} is unblocked', { name })), toastFailure)}
          variant="secondary"
          size="small"
        />
      }
    />
  );
}
