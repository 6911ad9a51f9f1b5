import { useRef, useState } from 'react';
import { showToast } from '@/store/toast';
import { explainError } from '@/utils/explain-error';

export interface Task<Args extends unknown[] = []> {
  run: (...args: Args) => Promise<void>;
  busy: boolean;
}

export function toastFailure(error: unknown): void {
  showToast(explainError(error), { failed: true });
}

/** The work behind a button. A second tap while it runs does nothing, and a failure shows as a toast. */
export function useTask<Args extends unknown[] = []>(work: (...args: Args) => unknown): Task<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      toastFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
