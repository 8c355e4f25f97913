import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { isInFront, onFrontChange } from '@/platform/front';

let threadInView: string | null = null;

export function useIsInFront(): boolean {
  return useSyncExternalStore(onFrontChange, isInFront);
}

/** True while this screen is the focused one and the app is in front. That contact's nudges then only sound a knock. */
export function useLookingAtThread(contactId: string): boolean {
  const focused = useIsFocused();
  const looking = useIsInFront() && focused;
  useEffect(() => {
    if (!looking) return;
    threadInView = contactId;
    return () => {
      if (threadInView === contactId) threadInView = null;
    };
  }, [looking, contactId]);
  return looking;
}

export function isLookingAtThread(contactId: string): boolean {
  return threadInView === contactId;
}
