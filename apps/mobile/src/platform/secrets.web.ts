import type { Secrets } from '@nudge/client';
import { del, get, set } from 'idb-keyval';
import { durableStore } from './browser/durable-store';

const KEY = 'device';
const store = durableStore('secrets');

export const secrets: Secrets = {
  read: async () => (await get<string>(KEY, store)) ?? null,
  write: (secret) => (secret === null ? del(KEY, store) : set(KEY, secret, store)),
};
