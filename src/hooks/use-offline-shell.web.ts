import { useEffect } from 'react';
import { showToast } from '@/store/toast';
import { useSession } from './use-session';

/** Has the browser keep the app's files for use with no connection, and offers each new build once it is kept. */
export function useOfflineShell(): void {
  const { status } = useSession();
  // Otherwise a browser that is short of space may clear the outbox. Plain-HTTP origins cannot ask.
  useEffect(() => void (status === 'signed-in' && navigator.storage?.persist()), [status]);

  useEffect(() => {
    // Plain-HTTP origins have no service workers, and the development server has no build to keep.
    const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
    if (!workers || __DEV__) return;
    let hasBuild = workers.controller !== null;
    const offerReload = () => {
      const action = { label: 'Reload', onPress: () => location.reload() };
      if (hasBuild) showToast('A new version is ready.', { action });
      hasBuild = true;
    };
    // A failed download is tried again whenever the tab comes back into view.
    const install = () =>
      document.visibilityState === 'visible' &&
      workers
        .register('/service-worker.js')
        .then((registration) => registration.update())
        .catch(() => {});
    void install();
    workers.addEventListener('controllerchange', offerReload);
    document.addEventListener('visibilitychange', install);
    window.addEventListener('online', install);
    return () => {
      workers.removeEventListener('controllerchange', offerReload);
      document.removeEventListener('visibilitychange', install);
      window.removeEventListener('online', install);
    };
  }, []);
}
