import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. `randomUUID` is avoided because browsers withhold it from plain-HTTP origins. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
