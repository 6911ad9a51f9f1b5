/** Android's cursor window. A larger entry is written without complaint, and can then never be read. */
const READABLE_BYTES = 2 * 1024 * 1024;

const bytesOf = (text: string) => Buffer.byteLength(text);

/** AsyncStorage with the limits that it has on a phone, and with no `multiSet`, which is not atomic on iOS. */
export function createStrictAsyncStorage(capacityBytes = 6 * 1024 * 1024) {
  const entries = new Map<string, string>();

  function read(key: string) {
    const value = entries.get(key) ?? null;
    if (value && bytesOf(value) > READABLE_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  return {
    entries,
    getItem: async (key: string) => read(key),
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, read(key)]),
    getAllKeys: async () => [...entries.keys()],
    async setItem(key: string, value: string) {
      if (typeof value !== 'string') throw new Error('AsyncStorage takes only text.');
      let used = bytesOf(value);
      for (const [other, text] of entries) if (other !== key) used += bytesOf(text);
      if (used > capacityBytes) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      entries.set(key, value);
    },
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => entries.delete(key)),
  };
}
