// Only the legacy picker hands over the chosen card itself, so that an iPhone needs no access to the others.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { t } from '@/locale';
import { DeviceError } from './device-error';

export const hasPhoneBook: boolean = true;

/** The numbers of the one person who was picked. Null when the person backs out. */
export async function pickPhoneNumbers(): Promise<string[] | null> {
  if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) {
    throw new DeviceError(t('Urgent Nudge may not read the phone book. Type the number instead.'));
  }
  const card = await presentContactPickerAsync();
  return card ? (card.phoneNumbers ?? []).flatMap(({ number }) => number ?? []) : null;
}
