import { Refusal } from '@racetrack/domain';
import { coalesced } from '@/utils/in-turn';
import { isPassing } from '../backend/errors';
import { untilAborted, type SyncContext } from '../context';
import { backoffMs } from './backoff';
import { findBlockers } from './dependants';
import type { QueuedWrite, WriteState } from './queued-write';
import type { StoredQueue } from './stored-queue';

/** A write that the server fails on this often is held, so that it cannot keep a critical finding from going. */
const FAULTS_BEFORE_HOLD = 5;

export type OnAnswer = (circuitId: string, state: WriteState) => void;

interface Setbacks {
  count: number;
  /** When a held write is next tried, in epoch milliseconds. */
  dueAt: number;
}

/** Sends the queue's writes in order, one at a time, until each is acknowledged or refused. */
export class Sender {
  private readonly setbacks = new Map<string, Setbacks>();
  private failuresInARow = 0;
  private releases = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly queue: StoredQueue,
    private readonly onAnswer: OnAnswer,
  ) {
    untilAborted(context.signal, () => clearTimeout(this.timer));
  }

  /** Sends what can be sent now, and arranges the next try for the rest. Never rejects. */
  readonly wake = coalesced(async () => {
    const { tabs, account, signal } = this.context;
    clearTimeout(this.timer);
    let waitMs: number;
    try {
      await tabs.exclusive(`outbox ${account.id}`, () => this.drain());
      this.failuresInARow = 0;
      waitMs = Math.min(...this.sendable().map((write) => this.dueAt(write) - Date.now()));
    } catch {
      waitMs = backoffMs(++this.failuresInARow);
    }
    if (waitMs < Infinity && !signal.aborted) this.timer = setTimeout(this.wake, Math.max(0, waitMs));
  });

  releaseHeld(): void {
    this.releases += 1;
    for (const setbacks of this.setbacks.values()) setbacks.dueAt = 0;
    void this.wake();
  }

  private sendable(): QueuedWrite[] {
    const { writes } = this.queue;
    const blockers = findBlockers(writes);
    return writes.filter(({ key, state }) => ['waiting', 'held'].includes(state.kind) && !blockers.has(key));
  }

  private dueAt({ key, state }: QueuedWrite): number {
    return (state.kind === 'held' && this.setbacks.get(key)?.dueAt) || 0;
  }

  private async drain(): Promise<void> {
    const { writes: beforeLock } = this.queue;
    await this.queue.load();
    // Also first, because with no signal the loop below never ends in a repair.
    await this.queue.repair().catch(() => {});
    for (let isFirst = true; !this.context.signal.aborted; isFirst = false) {
      const write = this.sendable().find((candidate) => this.dueAt(candidate) <= Date.now());
      if (!write) return this.queue.repair();
      // Another tab may have sent, fixed or discarded it, unless it was stored or read just now, under this lock.
      // Reading such a write again would keep it waiting until the screen has drawn the save.
      const isFresh = isFirst && !beforeLock.includes(write);
      if (!isFresh && (await this.queue.reread(write.key))) continue;
      const state = await this.deliver(write);
      await this.queue.mark(write.key, state);
      this.onAnswer(write.circuitId, state);
    }
  }

  /** The write's next state. Rejects where the whole queue should wait and try again. */
  private async deliver(write: QueuedWrite): Promise<WriteState> {
    const { backend, connection } = this.context;
    const { releases } = this;
    const count = (this.setbacks.get(write.key)?.count ?? 0) + 1;
    try {
      const { seq } = await connection.track(backend.send(write));
      this.setbacks.delete(write.key);
      return { kind: 'sent', seq };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'uploads_pending' || error.code === 'server_fault') {
        // An upload that finished while this was on its way may be the one that it waits for.
        const dueAt = releases === this.releases ? Date.now() + backoffMs(count) : 0;
        this.setbacks.set(write.key, { count, dueAt });
        if (error.code === 'uploads_pending' || count >= FAULTS_BEFORE_HOLD)
          return { kind: 'held', reason: error.message };
      }
      if (isPassing(error)) throw error;
      return { kind: 'refused', refusal: error.toJSON() };
    }
  }
}
