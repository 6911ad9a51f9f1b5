import { Platform } from 'react-native';
import { create, get, isSupported } from 'react-native-passkeys';
import { WordedError } from '@/utils/explain-error';
import { SERVER_ADDRESS } from './server-address';

export type CreationOptions = Parameters<typeof create>[0];
export type SigningOptions = Parameters<typeof get>[0];

/** How browsers, iOS and Android each word an outcome. Browsers do not tell "cancelled" from "none here". */
const CANCELLED = /NotAllowedError|AbortError|cancel/i;
const NONE_HERE = /NoCredentials/;
const ALREADY_HELD = /InvalidStateError|error 1006/;

/** A phone trusts only an HTTPS domain. A browser offers no passkeys where it does not trust the page. */
export function passkeysWorkHere(): boolean {
  return isSupported() && (Platform.OS === 'web' || SERVER_ADDRESS.startsWith('https:'));
}

/** Null where the user backed out. */
async function prompt<Credential>(asking: Promise<Credential | null>): Promise<Credential | null> {
  try {
    return await asking;
  } catch (cause) {
    const { name, code, message } = cause as Error & { code?: string };
    const said = `${name} ${code} ${message}`;
    if (CANCELLED.test(said)) return null;
    if (NONE_HERE.test(said))
      throw new WordedError('This device has no passkey for Racetrack. Sign in with a code, then add one.');
    if (ALREADY_HELD.test(said)) throw new WordedError('This device already has a passkey for your account.');
    throw new WordedError('Passkeys do not work with this device or server address. Use a code.', { cause });
  }
}

export const createCredential = (options: CreationOptions) => prompt(create(options));
export const signChallenge = (options: SigningOptions) => prompt(get(options));

/** Tells a user's passkeys apart in their list. */
export const DEVICE_NAME = Platform.select({ ios: 'iPhone or iPad', android: 'Android', default: 'Browser' });
