import type { IncomingSos } from '@nudge/client';
import type { ReactElement } from 'react';
import { Avatar, ListRow, Section } from '@/design';
import { formatClock, t } from '@/locale';

export function Responders({ sos }: { sos: IncomingSos }): ReactElement {
  return (
    <Section title={t('Who else is responding')}>
      {sos.responders.length === 0 && <ListRow icon="people" label={t('Nobody so far')} />}
      {sos.responders.map(({ displayName, respondedAt }) => (
        <ListRow
          key={`${respondedAt} ${displayName}`}
          leading={<Avatar name={displayName ?? ''} size={38} />}
          label={displayName ?? t('Someone')}
          userText
          description={t('Since {{time}}', { time: formatClock(respondedAt) })}
        />
      ))}
    </Section>
  );
}
