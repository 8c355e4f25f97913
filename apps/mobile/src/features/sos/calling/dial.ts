import { Linking } from 'react-native';
import { toast } from '@/design';
import { t } from '@/locale';

/** Opens the phone's dialler, where the person places the call. */
export function dial(number: string): void {
  Linking.openURL(`tel:${number}`).catch(() =>
    toast(t('This device cannot make calls. Dial {{number}} on a phone.', { number }), 'error'),
  );
}
