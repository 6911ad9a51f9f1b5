import { useSyncExternalStore } from 'react';
import type { SyncEngine } from '@/services/engine';
import { currentEngine } from '@/services/session';
import { sessionStore } from '@/store/session';

/** For screens behind the sign-in. */
export function useEngine(): SyncEngine {
  const engine = useSyncExternalStore(sessionStore.subscribe, currentEngine);
  if (!engine) throw new Error('This screen needs a signed-in user.');
  return engine;
}
