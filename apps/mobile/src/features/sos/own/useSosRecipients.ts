import { useEngineState } from '@/engine';
import { t } from '@/locale';
import { listNames } from '../names';

/** Who an SOS would alert if it started now. */
export function useSosRecipients(): { any: boolean; sentence: string } {
  const contacts = useEngineState((state) => state.contacts);
  const included = contacts.filter((contact) => contact.inSos);
  if (included.length === 0) {
    const sentence =
      contacts.length === 0 ? t('Nobody: your circle is empty.') : t('Nobody: you left everyone out of your SOS.');
    return { any: false, sentence };
  }
  const emergency = included.filter((contact) => contact.isEmergency);
  const first = emergency.length > 0 ? emergency : included;
  const names = listNames(first.map((contact) => contact.displayName));
  const sentence =
    first.length === included.length
      ? t('{{names}}, at once.', { names })
      : t('{{names}} at once, the rest of your circle a minute later.', { names });
  return { any: true, sentence };
}
