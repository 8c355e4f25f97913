import { usePreference } from '@/engine';
import { personKey } from '@/platform/person-preferences';

/** Never sent to the server, and wiped at sign-out or when they delete their account. */
export function useContactNumber(contactId: string): ReturnType<typeof usePreference> {
  return usePreference(personKey('phone-number', contactId));
}
