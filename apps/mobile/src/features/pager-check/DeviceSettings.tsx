import type { ReactElement } from 'react';
import { Section } from '@/design';
import { useEngineState } from '@/engine';
import { CrashReportsRow } from '@/features/crashes';
import { t } from '@/locale';

/** Nothing on a server that takes no crash reports. */
export function DeviceSettings(): ReactElement | null {
  if (!useEngineState((state) => state.server?.crashReports)) return null;
  return (
    <Section title={t('This device')}>
      <CrashReportsRow />
    </Section>
  );
}
