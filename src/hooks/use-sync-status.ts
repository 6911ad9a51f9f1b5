import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { countUnsent, pendingRecordIds, type UnsentCounts } from '@/services/outbox/summary';
import { CircuitContext } from './use-circuit';
import { useEngine } from './use-engine';

function useUnsentCounts(circuitId?: string): UnsentCounts {
  const engine = useEngine();
  const { writes } = useStore(engine.outbox.state);
  const { pending } = useStore(engine.uploads);
  return useMemo(() => countUnsent(writes, pending, circuitId), [writes, pending, circuitId]);
}

/** Of the open circuit, or of all circuits outside one. */
export function useSyncStatus(): UnsentCounts & { online: boolean } {
  const { online } = useStore(useEngine().connection.state);
  return { online, ...useUnsentCounts(useContext(CircuitContext)?.circuit.id) };
}

/** All of this user's work that the server does not hold. */
export function useUnsentCount(): number {
  const { waiting, refused } = useUnsentCounts();
  return waiting + refused;
}

/** Whether the server has yet to receive this record, a change to it, or a file attached to it. */
export function useIsPending(recordId: string): boolean {
  const { outbox, uploads } = useEngine();
  const isQueued = useStore(outbox.state, ({ writes }) => pendingRecordIds(writes).has(recordId));
  const data = useContext(CircuitContext)?.data;
  const ownerOf = (mediaId: string) => data?.state.getState().records.get('media', mediaId)?.owner?.id;
  const isUploading = useStore(uploads, ({ pending }) =>
    pending.some(({ mediaId }) => mediaId === recordId || ownerOf(mediaId) === recordId),
  );
  return isQueued || isUploading;
}
