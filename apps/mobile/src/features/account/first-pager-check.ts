import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { usePreference } from '@/engine';

export const PAGER_CHECK_DUE = 'pager-check-due';

/** For Home: opens the pager check once after an account is made. */
export function useFirstPagerCheck(): void {
  const [due, setDue] = usePreference(PAGER_CHECK_DUE);
  useFocusEffect(
    useCallback(() => {
      if (!due) return;
      setDue(null);
      router.push('/pager-check');
    }, [due, setDue]),
  );
}
