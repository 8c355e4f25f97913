import { expect, test, vi } from 'vitest';
import { pickPhoneNumbers } from './phone-book';

const phone = vi.hoisted(() => ({ OS: 'ios', pick: vi.fn(), ask: vi.fn() }));

vi.mock('@/locale', () => ({ t: (text) => text }));
vi.mock('react-native', () => ({ Platform: phone }));
vi.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: phone.pick, requestPermissionsAsync: phone.ask }));

test('an iPhone gives the picked card without being asked for the phone book', async () => {
  phone.OS = 'ios';
  phone.pick.mockResolvedValueOnce({ phoneNumbers: [{ number: '020 7946 0000' }, {}] }).mockResolvedValueOnce(null);
  expect([await pickPhoneNumbers(), await pickPhoneNumbers()]).toEqual([['020 7946 0000'], null]);
  expect(phone.ask).not.toHaveBeenCalled();
});

test('on Android a refusal says to type the number', async () => {
  phone.OS = 'android';
  phone.ask.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });
  await expect(pickPhoneNumbers()).rejects.toThrow('Type the number instead');
  phone.pick.mockResolvedValueOnce({});
  expect(await pickPhoneNumbers()).toEqual([]);
});
