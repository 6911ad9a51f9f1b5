import { openDB, type IDBPDatabase } from 'idb';
import type { DeviceStorage } from './storage-types';

const STORE = 'entries';

let opened: Promise<IDBPDatabase> | undefined;

function database(): Promise<IDBPDatabase> {
  const forget = () => (opened = undefined);
  opened ??= openDB('racetrack', 1, {
    upgrade: (created) => created.createObjectStore(STORE),
    // Safari drops the connection of a tab that was in the background.
    terminated: forget,
  }).catch((error: unknown) => {
    forget();
    throw error;
  });
  return opened;
}

/** AsyncStorage's web build fills up at 5 MB, so the browser uses IndexedDB. */
export const deviceStorage: DeviceStorage = {
  read: async (key) => (await (await database()).get(STORE, key)) ?? null,

  async readMany(keys) {
    const { store } = (await database()).transaction(STORE);
    return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
  },

  async write(key, value) {
    // By default the browser reports success before the data is on disk.
    const transaction = (await database()).transaction(STORE, 'readwrite', { durability: 'strict' });
    await Promise.all([transaction.store.put(value, key), transaction.done]);
  },

  async remove(keys) {
    const transaction = (await database()).transaction(STORE, 'readwrite');
    await Promise.all([...keys.map((key) => transaction.store.delete(key)), transaction.done]);
  },

  keys: async (prefix) =>
    (await (await database()).getAllKeys(STORE, IDBKeyRange.bound(prefix, `${prefix}\uffff`))) as string[],
};
