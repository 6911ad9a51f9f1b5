import { Refusal, type Account } from '@racetrack/domain';
import { NotStored, Unreachable } from './backend/errors';
import type { SignedIn, TokenSource } from './backend/types';
import { deviceStorage } from './device/storage';
import { readJson, writeJson } from './device/stored-json';
import { tabs } from './device/tabs';
import { tokenVault } from './device/token';

export const SESSION_KEY = 'session';

export interface StoredSession {
  /** Tells one sign-in from the next. The token is stored under it, so it can never go out with another's outbox. */
  id: string;
  user: Account;
}

export function readStoredSession(): Promise<StoredSession | null> {
  return readJson(deviceStorage, SESSION_KEY);
}

export async function storeAccount(session: StoredSession): Promise<void> {
  await writeJson(deviceStorage, SESSION_KEY, session);
  tabs.announce(SESSION_KEY);
}

export async function storeSession(id: string, { token, user }: SignedIn): Promise<void> {
  try {
    await tokenVault.write(`${id} ${token}`);
    await storeAccount({ id, user });
  } catch (error) {
    throw new NotStored(error);
  }
}

/** Leaves alone a session that another tab has begun since. */
export async function forgetSession(id: string): Promise<void> {
  if ((await readStoredSession())?.id !== id) return;
  await deviceStorage.remove([SESSION_KEY]);
  tabs.announce(SESSION_KEY);
  await tokenVault.clear();
}

/** The keychain cannot be read before a phone's first unlock. That is a reason to wait, and not a sign-out. */
export function tokenSourceOf(id: string): TokenSource {
  let token: string | undefined;
  return async () => {
    if (token) return token;
    const secret = await tokenVault.read().catch((error: unknown) => Promise.reject(new Unreachable(error)));
    if (!secret?.startsWith(`${id} `)) throw new Refusal('not_signed_in', 'Sign in again.');
    return (token = secret.slice(id.length + 1));
  };
}
