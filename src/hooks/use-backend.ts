import { useMemo, useSyncExternalStore } from 'react';
import type { HttpBackend, RouteRequest } from '@/services/backend/types';
import { currentEngine, openBackend } from '@/services/session';
import { sessionStore } from '@/store/session';

type Routes = Pick<HttpBackend, 'request' | 'urlOf' | 'authorization'>;

const signedInEngine = () => (sessionStore.getState().user ? currentEngine() : null);

/** For calls that need a connection. They follow what is waiting in the outbox, and the offline badge learns from them. */
export function useBackend(): Routes {
  const engine = useSyncExternalStore(sessionStore.subscribe, signedInEngine);
  return useMemo(() => {
    if (!engine) return openBackend;
    const { backend, connection } = engine;
    return {
      ...backend,
      async request<Answer>(request: RouteRequest) {
        await engine.flush();
        return connection.track(backend.request<Answer>(request));
      },
    };
  }, [engine]);
}
