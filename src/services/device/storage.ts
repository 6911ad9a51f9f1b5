import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './storage-types';

/** Android writes an entry of more than 2 MB without complaint, and can then never read it. */
const MAX_ENTRY_BYTES = 1_900_000;

export const deviceStorage: DeviceStorage = {
  read: (key) => AsyncStorage.getItem(key),

  async readMany(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },

  async write(key, value) {
    // A character takes three bytes at most, which spares nearly every entry the encoding.
    if (value.length * 3 > MAX_ENTRY_BYTES && new TextEncoder().encode(value).length > MAX_ENTRY_BYTES)
      throw new Error(`The entry ${key} is too large for this device's storage.`);
    await AsyncStorage.setItem(key, value);
  },

  remove: (keys) => AsyncStorage.multiRemove(keys),

  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
