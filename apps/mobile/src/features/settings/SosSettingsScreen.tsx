import type { ReactElement } from 'react';
import { Screen } from '@/design';
import { SosSettings } from '@/features/sos';
import { t } from '@/locale';

export function SosSettingsScreen(): ReactElement {
  return (
    <Screen title={t('SOS settings')} back>
      <SosSettings />
    </Screen>
  );
}
