import { openDB, type IDBPDatabase } from 'idb';

const STORE = 'entries';

/** Values by key in IndexedDB. */
export function browserDatabase<Value>(name: string) {
  let opened: Promise<IDBPDatabase> | undefined;

  function database(): Promise<IDBPDatabase> {
    const forget = () => (opened = undefined);
    opened ??= openDB(name, 1, {
      upgrade: (created) => created.createObjectStore(STORE),
      // Safari drops the connection of a tab that was in the background.
      terminated: forget,
    }).catch((error: unknown) => {
      forget();
      throw error;
    });
    return opened;
  }

  return {
    read: async (key: string): Promise<Value | null> => (await (await database()).get(STORE, key)) ?? null,

    async readMany(keys: readonly string[]): Promise<(Value | null)[]> {
      const { store } = (await database()).transaction(STORE);
      return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
    },

    async write(key: string, value: Value): Promise<void> {
      // By default the browser reports success before the data is on disk.
      const transaction = (await database()).transaction(STORE, 'readwrite', { durability: 'strict' });
      await Promise.all([transaction.store.put(value, key), transaction.done]);
    },

    async remove(keys: readonly string[]): Promise<void> {
      const transaction = (await database()).transaction(STORE, 'readwrite');
      await Promise.all([...keys.map((key) => transaction.store.delete(key)), transaction.done]);
    },

    keys: async (prefix: string): Promise<string[]> =>
      (await (await database()).getAllKeys(STORE, IDBKeyRange.bound(prefix, `${prefix}\uffff`))) as string[],
  };
}
