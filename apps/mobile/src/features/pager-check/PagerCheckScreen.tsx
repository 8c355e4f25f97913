import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Button, Loading, Screen, Section } from '@/design';
import { OfflineBanner, useEngine } from '@/engine';
import { LocationAccessRow } from '@/features/sos';
import { t } from '@/locale';
import { reportError } from '@/platform/errors';
import { FindingRow } from './FindingRow';
import { checkPager, useFindings } from './findings';
import { TestRing } from './TestRing';
import { Verdict } from './Verdict';

export function PagerCheckScreen(): ReactElement {
  const engine = useEngine();
  const findings = useFindings();
  const fromSettings = useLocalSearchParams().from === 'settings';
  useEffect(() => {
    checkPager(engine).catch(reportError);
    // The host may have added push credentials. Offline, the last answer stands.
    engine.account.refreshServerInfo().catch(() => {});
  }, [engine]);

  return (
    <Screen
      testID="pager-check"
      title={t('Pager check')}
      back
      footer={
        <>
          <TestRing />
          {!fromSettings && <Button label={t('Continue')} onPress={() => router.dismissTo('/')} />}
        </>
      }
    >
      <OfflineBanner />
      {findings ? (
        <>
          <Verdict findings={findings} />
          <Section title={t('To be paged')}>
            {findings.map((finding) => (
              <FindingRow key={finding.requirement} finding={finding} />
            ))}
          </Section>
        </>
      ) : (
        <Loading label={t('Checking this device')} />
      )}
      <Section title={t('To be found')} footer={t('Your location is shared only during an SOS that you send.')}>
        <LocationAccessRow />
      </Section>
    </Screen>
  );
}
