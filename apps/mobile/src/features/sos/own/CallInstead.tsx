import type { ReactElement } from 'react';
import { ListRow, Section } from '@/design';
import { PersonAvatar, useEngineState } from '@/engine';
import { t } from '@/locale';
import { CallContactButton } from '../calling/CallContactButton';

/** While the server is out of reach, a phone call may still get through. */
export function CallInstead(): ReactElement | null {
  const contacts = useEngineState((state) => state.contacts).filter((contact) => contact.inSos);
  if (contacts.length === 0) return null;
  contacts.sort((a, b) => Number(b.isEmergency) - Number(a.isEmergency));
  return (
    <Section title={t('A call may still get through')}>
      {contacts.map((contact) => (
        <ListRow
          key={contact.userId}
          label={contact.displayName}
          userText
          leading={<PersonAvatar person={contact} emergency={contact.isEmergency} />}
          trailing={<CallContactButton contactId={contact.userId} iconOnly />}
        />
      ))}
    </Section>
  );
}
