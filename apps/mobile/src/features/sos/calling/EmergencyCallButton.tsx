import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/design';
import { t } from '@/locale';
import { dial } from './dial';
import { useEmergencyNumber } from './emergency-number';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'size' | 'style'>;

export function EmergencyCallButton({ variant = 'sos', ...button }: Props): ReactElement {
  const number = useEmergencyNumber();
  return (
    <Button
      {...button}
      variant={variant}
      icon="call"
      label={t('Call {{number}}', { number })}
      spokenLabel={t('Call {{number}}, emergency services', { number })}
      onPress={() => dial(number)}
      testID="call-emergency"
    />
  );
}
