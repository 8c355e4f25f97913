import type { ReactElement } from 'react';
import { Text } from '@/design';
import { t } from '@/locale';

export function EmergencyNotice(): ReactElement {
  return (
    <Text variant="caption" color="inkMuted" align="center">
      {t('Urgent Nudge is not an emergency service. In danger, call your local emergency number first.')}
    </Text>
  );
}
