import type { Contact } from '@nudge/client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/design';
import { useEngineState } from '@/engine';
import { t } from '@/locale';
import { listNames } from './names';

function describe(contacts: readonly Contact[]): string {
  if (contacts.length === 0) return t('Nobody: your circle is empty.');
  const included = contacts.filter((contact) => contact.inSos);
  if (included.length === 0) return t('Nobody: you left everyone out of your SOS.');
  const emergency = included.filter((contact) => contact.isEmergency);
  const first = emergency.length > 0 ? emergency : included;
  const names = listNames(first.map((contact) => contact.displayName));
  return first.length === included.length
    ? t('{{names}}, at once.', { names })
    : t('{{names}} at once, the rest of your circle a minute later.', { names });
}

/** Who an SOS would alert if it started now. */
export function WhoIsAlertedRow(): ReactElement {
  const contacts = useEngineState((state) => state.contacts);
  const icon = contacts.some((contact) => contact.inSos) ? 'people' : 'warning';
  return (
    <ListRow
      icon={icon}
      label={t('Who is alerted')}
      description={describe(contacts)}
      onPress={() => router.push('/settings/emergency')}
    />
  );
}
