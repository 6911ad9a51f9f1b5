import { sessionStore } from '@/store/session';
import { connectBackend } from './backend/connect';
import type { HttpBackend, SignedIn } from './backend/types';
import { untilAborted } from './context';
import { newId } from './device/ids';
import { watchRetryCues } from './device/retry-cues';
import { deviceStorage } from './device/storage';
import { removeAll } from './device/stored-json';
import { tabs } from './device/tabs';
import { SyncEngine } from './engine';
import { laneOf } from './media/lanes';
import { storageKeys } from './storage-keys';
import {
  forgetSession,
  readStoredSession,
  SESSION_KEY,
  storeAccount,
  storeSession,
  tokenSourceOf,
  type StoredSession,
} from './stored-session';

/** For the routes that need no sign-in. */
export const openBackend: HttpBackend = connectBackend(async () => null);

let active: { id: string; engine: SyncEngine } | null = null;
let lastEngine: SyncEngine | null = null;
let restoring: Promise<void> | undefined;

/** The signed-in user's engine. After sign-out it is the stopped one, for screens that have yet to unmount. */
export function currentEngine(): SyncEngine | null {
  return lastEngine;
}

function startEngine({ id, user }: StoredSession): SyncEngine {
  const engine = new SyncEngine({
    account: user,
    backend: connectBackend(tokenSourceOf(id)),
    storage: deviceStorage,
    tabs,
    newId,
    onUnauthorised() {
      show(null, user.email);
      // Left in storage, the session would only be refused again at the next start.
      forgetSession(id).catch(() => {});
    },
  });
  const stopWatching = watchRetryCues(() => {
    engine.connection.cueRetry();
    engine.outbox.reload().catch(() => {});
  });
  untilAborted(engine.signal, stopWatching);
  laneOf(engine);
  return engine;
}

function show(session: StoredSession | null, lapsedEmail: string | null = null): void {
  if (session?.id !== active?.id) {
    active?.engine.stop();
    active = session && { id: session.id, engine: (lastEngine = startEngine(session)) };
  }
  sessionStore.setState({
    status: session ? 'signed-in' : 'signed-out',
    user: session?.user ?? null,
    lapsedEmail,
  });
}

async function followStoredSession(): Promise<void> {
  show(await readStoredSession());
}

/** Opens the stored session, once and with no network, and then follows sign-ins and sign-outs in other tabs. */
export function restoreSession(): Promise<void> {
  if (!restoring) {
    tabs.onAnnounced((key) => key === SESSION_KEY && followStoredSession().catch(() => {}));
    restoring = followStoredSession().catch(() => show(null));
  }
  return restoring;
}

export async function beginSession(signedIn: SignedIn): Promise<void> {
  const id = newId();
  await storeSession(id, signedIn);
  show({ id, user: signedIn.user });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  await beginSession(await openBackend.verifyCode(email, code));
}

export async function renameAccount(name: string): Promise<void> {
  if (!active) return;
  const { id, engine } = active;
  const user = await engine.connection.track(engine.backend.rename(name));
  if (active?.id !== id) return;
  await storeAccount({ id, user });
  show({ id, user });
}

/** Takes the user's copies of circuits off the device. Their unsent writes and drafts wait for their return. */
export async function signOut(): Promise<void> {
  if (!active) return;
  const { id, engine } = active;
  // With no connection the token cannot be revoked. It is forgotten here all the same, and lapses unused.
  engine.backend.signOut().catch(() => {});
  show(null);
  await forgetSession(id);
  const { replicas, circuitList } = storageKeys(engine.userId);
  await removeAll(deviceStorage, replicas);
  await removeAll(deviceStorage, circuitList);
  await laneOf(engine).dropUploadedFiles();
}
