import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BannerLink } from '@/design';
import { t } from '@/locale';
import type { Finding } from '@/platform/pager-check-contract';
import { useFindings } from './findings';
import { wordingOf } from './requirements';

/** Any touch turns a browser's sound on, so that needs no trip to the check. */
function useFirstMissing(): Finding | undefined {
  return useFindings()?.find(({ state, requirement }) => state === 'missing' && requirement !== 'browser_sound');
}

export function useHasPagerProblem(): boolean {
  return useFirstMissing() !== undefined;
}

/** Nothing unless something is missing. */
export function PagerCheckBanner(): ReactElement | null {
  const missing = useFirstMissing();
  if (!missing) return null;
  return (
    <BannerLink
      testID="pager-check-banner"
      tone="warning"
      icon="bell-off"
      title={t('You could miss a page')}
      message={t('Not set up: {{setting}}', { setting: wordingOf(missing).label })}
      onPress={() => router.push('/pager-check')}
    />
  );
}
