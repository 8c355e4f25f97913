import type { ReactElement } from 'react';
import { Text } from '@/design';
import { t } from '@/locale';

/** On the SOS's red. Null is a message that this device cannot read. */
export function SosMessage({ message, centred }: { message: string | null; centred?: boolean }): ReactElement | null {
  if (message === '') return null;
  return (
    <Text
      variant={message === null ? 'body' : 'heading'}
      color="onSos"
      align={centred ? 'center' : undefined}
      userText={message !== null}
      selectable
    >
      {message ?? t('Message unavailable on this device')}
    </Text>
  );
}
