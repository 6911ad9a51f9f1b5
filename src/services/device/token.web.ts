import { deviceStorage } from './storage';

const KEY = 'token';

/** A browser has no keychain. The token lives with the origin's other data. */
export const tokenVault = {
  read: (): Promise<string | null> => deviceStorage.read(KEY),
  write: (secret: string): Promise<void> => deviceStorage.write(KEY, secret),
  clear: (): Promise<void> => deviceStorage.remove([KEY]),
};
