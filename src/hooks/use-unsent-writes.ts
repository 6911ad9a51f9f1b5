import { useMemo } from 'react';
import { useStore } from 'zustand';
import { findBlockers } from '@/services/outbox/dependants';
import { isUnsent, type QueuedWrite } from '@/services/outbox/queued-write';
import { useEngine } from './use-engine';

export interface UnsentWrite {
  write: QueuedWrite;
  /** The held or refused write that this one waits for. */
  blocker: QueuedWrite | undefined;
}

/** Oldest first, of one circuit or of all. */
export function useUnsentWrites(circuitId?: string): UnsentWrite[] {
  const { writes } = useStore(useEngine().outbox.state);
  return useMemo(() => {
    const blockers = findBlockers(writes);
    return writes
      .filter((write) => isUnsent(write) && (!circuitId || write.circuitId === circuitId))
      .map((write) => ({ write, blocker: blockers.get(write.key) }));
  }, [writes, circuitId]);
}
