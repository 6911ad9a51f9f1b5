import { findBlockers } from './dependants';
import { isUnsent, type QueuedWrite } from './queued-write';

export interface PendingUpload {
  circuitId: string;
  mediaId: string;
  failed: boolean;
}

export interface UnsentCounts {
  /** Will be sent unaided. */
  waiting: number;
  /** Needs the user: refused, or set aside with a write that was. */
  refused: number;
}

/** A photo is one thing to the user, though it is both a write and an upload. */
export function isShownAsUpload({ name, creates }: QueuedWrite, uploads: readonly PendingUpload[]): boolean {
  return name === 'media.create' && uploads.some(({ mediaId }) => creates.includes(mediaId));
}

export function countUnsent(
  writes: readonly QueuedWrite[],
  uploads: readonly PendingUpload[],
  circuitId?: string,
): UnsentCounts {
  const blockers = findBlockers(writes);
  const counts = { waiting: 0, refused: 0 };
  const inScope = (item: { circuitId: string }) => !circuitId || item.circuitId === circuitId;
  for (const write of writes.filter(isUnsent).filter(inScope)) {
    const isRefused = (blockers.get(write.key) ?? write).state.kind === 'refused';
    if (!isShownAsUpload(write, uploads)) counts[isRefused ? 'refused' : 'waiting'] += 1;
  }
  for (const { failed } of uploads.filter(inScope)) counts[failed ? 'refused' : 'waiting'] += 1;
  return counts;
}

const pendingIds = new WeakMap<readonly QueuedWrite[], ReadonlySet<string>>();

/** The records that a write still on its way makes or changes. Every row of a list asks, so it is worked out once. */
export function pendingRecordIds(writes: readonly QueuedWrite[]): ReadonlySet<string> {
  let ids = pendingIds.get(writes);
  if (!ids) {
    const onTheirWay = writes.filter((write) => isUnsent(write) && write.state.kind !== 'refused');
    pendingIds.set(
      writes,
      (ids = new Set(onTheirWay.flatMap(({ creates, changes }) => [...creates, ...changes]))),
    );
  }
  return ids;
}
