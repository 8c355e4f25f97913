import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/design';
import { t } from '@/locale';
import { useFindings } from './findings';
import { wordingOf } from './requirements';

/** Nothing unless something is missing. Any touch turns a browser's sound on, so that needs no trip to the check. */
export function PagerCheckBanner(): ReactElement | null {
  const missing = useFindings()?.find(
    ({ state, requirement }) => state === 'missing' && requirement !== 'browser_sound',
  );
  if (!missing) return null;
  return (
    <Banner
      testID="pager-check-banner"
      tone="warning"
      icon="bell-off"
      title={t('You could miss a page')}
      message={t('Not set up: {{setting}}', { setting: wordingOf(missing).label })}
      action={{ label: t('Pager check'), onPress: () => router.push('/pager-check') }}
    />
  );
}
