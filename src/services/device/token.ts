import * as SecureStore from 'expo-secure-store';

const KEY = 'racetrack.session';
// The default would lock the token away with the screen, in the middle of sending.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret: string): Promise<void> => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
