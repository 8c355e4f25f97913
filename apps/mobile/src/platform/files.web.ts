import type { Files } from '@nudge/client';
import { clear, del, get, set } from 'idb-keyval';
import { durableStore } from './browser/durable-store';

const store = durableStore('files');

export const files: Files = {
  read: async (name) => (await get<Uint8Array>(name, store)) ?? null,
  write: (name, bytes) => set(name, bytes, store),
  remove: (name) => del(name, store),
  clear: () => clear(store),
};
