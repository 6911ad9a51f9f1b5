import type { DeviceStorage } from './storage-types';

/** Raise this with any change to a stored shape, and teach `unwrap` to read the earlier one. */
const VERSION = 1;

/** Null for an entry that is absent, damaged, or written by a later version of the app. */
function unwrap<Value>(text: string | null): Value | null {
  try {
    const { version, value } = JSON.parse(text ?? '') as { version: number; value: Value };
    return version === VERSION ? value : null;
  } catch {
    return null;
  }
}

export function writeJson(storage: DeviceStorage, key: string, value: unknown): Promise<void> {
  return storage.write(key, JSON.stringify({ version: VERSION, value }));
}

export async function readJson<Value>(storage: DeviceStorage, key: string): Promise<Value | null> {
  return unwrap(await storage.read(key));
}

export async function readAllJson<Value>(storage: DeviceStorage, prefix: string): Promise<Value[]> {
  const texts = await storage.readMany(await storage.keys(prefix));
  return texts.flatMap((text) => unwrap<Value>(text) ?? []);
}

export async function removeAll(storage: DeviceStorage, prefix: string): Promise<void> {
  await storage.remove(await storage.keys(prefix));
}
