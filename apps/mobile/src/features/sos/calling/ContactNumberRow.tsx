import type { Person } from '@nudge/client';
import { type ReactElement, useState } from 'react';
import { ListRow } from '@/design';
import { isolate, t } from '@/locale';
import { useContactNumber } from './contact-number';
import { NumberSheet } from './NumberSheet';

/** Adds a number before it is needed, or corrects one. */
export function ContactNumberRow({ person }: { person: Person }): ReactElement {
  const [number, setNumber] = useContactNumber(person.userId);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="call"
        label={t('Phone number')}
        value={number ? isolate(number) : t('Add')}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <NumberSheet
          personal
          title={t('Number of {{name}}', { name: person.displayName })}
          hint={t('It stays on this device.')}
          saveLabel={t('Save')}
          number={number ?? ''}
          onSave={setNumber}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
