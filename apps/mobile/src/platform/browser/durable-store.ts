import { promisifyRequest, type UseStore } from 'idb-keyval';

const STORE = 'values';

/** An IndexedDB store whose writes reach the disk before they resolve, which by default they need not. */
export function durableStore(name: string): UseStore {
  let opening: Promise<IDBDatabase> | undefined;
  async function open(): Promise<IDBDatabase> {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    const database = await promisifyRequest(request);
    // Safari closes connections by itself.
    database.onclose = () => {
      opening = undefined;
    };
    return database;
  }
  return async (mode, use) => {
    opening ??= open();
    return use((await opening).transaction(STORE, mode, { durability: 'strict' }).objectStore(STORE));
  };
}
