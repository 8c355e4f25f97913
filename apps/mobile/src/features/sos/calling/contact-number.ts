import { usePreference } from '@/engine';

/** Never sent to the server, and wiped at sign-out. */
export function useContactNumber(contactId: string): ReturnType<typeof usePreference> {
  return usePreference(`phone-number.${contactId}`);
}
