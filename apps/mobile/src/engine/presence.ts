import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { isInFront, onFrontChange } from '@/platform/front';
import { lookAtThread } from '@/platform/in-app-notices';

export function useIsInFront(): boolean {
  return useSyncExternalStore(onFrontChange, isInFront);
}

/** True while this screen is the focused one and the app is in front. That contact's nudges then only sound a knock. */
export function useLookingAtThread(contactId: string): boolean {
  const focused = useIsFocused();
  const looking = useIsInFront() && focused;
  useEffect(() => (looking ? lookAtThread(contactId) : undefined), [looking, contactId]);
  return looking;
}
