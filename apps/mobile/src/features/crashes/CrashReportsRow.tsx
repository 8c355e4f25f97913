import type { ReactElement } from 'react';
import { SwitchRow } from '@/design';
import { usePreference } from '@/engine';
import { t } from '@/locale';
import { CRASH_REPORTS_OFF } from './reporter';

export function CrashReportsRow(): ReactElement {
  const [off, setOff] = usePreference(CRASH_REPORTS_OFF);
  return (
    <SwitchRow
      icon="flag"
      label={t('Send crash reports')}
      description={t('Only where in the code it failed: no nudges, names or places')}
      value={off === null}
      onChange={(on) => setOff(on ? null : 'off')}
    />
  );
}
