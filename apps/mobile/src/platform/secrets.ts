import type { Secrets } from '@nudge/client';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'device';
// A locked phone must be able to show who is paging, and no backup may carry the keys to another one.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  read: () => getItemAsync(KEY, options),
  write: (secret) => (secret === null ? deleteItemAsync(KEY, options) : setItemAsync(KEY, secret, options)),
};
