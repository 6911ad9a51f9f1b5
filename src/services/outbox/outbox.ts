import { untilAborted, type SyncContext } from '../context';
import { planDiscard } from './dependants';
import { isUnsent, type QueuedWrite } from './queued-write';
import { Sender, type OnAnswer } from './sender';
import { StoredQueue } from './stored-queue';

const WAITING = { kind: 'waiting' } as const;

/** One user's writes to all their circuits, from the moment they are saved until a stored replica holds them. */
export class Outbox {
  readonly state: StoredQueue['state'];
  private readonly queue: StoredQueue;
  private readonly sender: Sender;
  private readonly discardListeners = new Set<(write: QueuedWrite) => void>();

  constructor(context: SyncContext, onAnswer: OnAnswer) {
    this.queue = new StoredQueue(context);
    this.sender = new Sender(context, this.queue, onAnswer);
    this.state = this.queue.state;
    const { signal, tabs, connection } = context;
    // A tab may close before it has sent what it saved.
    untilAborted(
      signal,
      tabs.onAnnounced(() => void this.sender.wake()),
    );
    untilAborted(
      signal,
      connection.onRetryCue(() => this.releaseHeld()),
    );
    void this.sender.wake();
  }

  get writes(): readonly QueuedWrite[] {
    return this.queue.writes;
  }

  /** Until this resolves, `writes` may lack what is stored. */
  load(): Promise<void> {
    return this.queue.load();
  }

  /** Takes in what other tabs stored while this one slept. */
  async reload(): Promise<void> {
    await this.thenSend(this.queue.reload());
  }

  subscribe(listener: () => void): () => void {
    return this.state.subscribe(listener);
  }

  onDiscarded(listener: (write: QueuedWrite) => void): () => void {
    this.discardListeners.add(listener);
    return () => this.discardListeners.delete(listener);
  }

  /** Whether the write that creates this record has yet to be acknowledged. */
  isUnsent(recordId: string): boolean {
    return this.writes.some((write) => isUnsent(write) && write.creates.includes(recordId));
  }

  /** Resolves once the write is stored. Throws `NotStored`. */
  async add(write: Omit<QueuedWrite, 'order' | 'state'>): Promise<void> {
    // The clock orders the writes of two tabs, and the count keeps that order when the clock is set back.
    const order = Math.max(Date.now(), (this.writes.at(-1)?.order ?? 0) + 1);
    await this.thenSend(this.queue.put({ ...write, order, state: WAITING }));
  }

  /** Resolves when all that can be sent now has been tried. */
  send(): Promise<void> {
    return this.sender.wake();
  }

  /** Tries held writes now. */
  releaseHeld(): void {
    this.sender.releaseHeld();
  }

  /** Sends a refused write again. It keeps its key, so the ids that follow from the key stay as dependants know them. */
  async retry(key: string, input?: QueuedWrite['input']): Promise<void> {
    const write = this.queue.find(key);
    if (write?.state.kind !== 'refused') return;
    await this.thenSend(this.queue.put({ ...write, input: input ?? write.input, state: WAITING }));
  }

  /** With `heirId`, the writes that waited for its record go to that one, in their order. */
  async discard(key: string, heirId?: string): Promise<void> {
    const write = this.queue.find(key);
    if (!write || !isUnsent(write)) return;
    const { dropped, unlinked } = planDiscard(this.writes, write, heirId);
    for (const dependant of unlinked) await this.thenSend(this.queue.put(dependant));
    await this.thenSend(this.queue.remove(dropped.map((gone) => gone.key)));
    for (const listener of this.discardListeners) dropped.forEach((gone) => listener(gone));
  }

  /** For acknowledged writes that a server, restored from a backup, may no longer hold. */
  async sendAgain(writes: readonly QueuedWrite[]): Promise<void> {
    await this.thenSend(Promise.all(writes.map(({ key }) => this.queue.mark(key, WAITING))));
  }

  /** Lets go of the acknowledged writes that a stored replica holds. */
  async forgetUpTo(circuitId: string, cursor: number): Promise<void> {
    const confirmed = this.writes.filter(
      (write) => write.circuitId === circuitId && write.state.kind === 'sent' && write.state.seq <= cursor,
    );
    if (confirmed.length > 0) await this.queue.remove(confirmed.map(({ key }) => key));
  }

  /**
   * The sender takes its lock while the change is being stored, and its turn at the queue after it.
   * It also repairs what a failed change left in storage.
   */
  private async thenSend(change: Promise<unknown>): Promise<void> {
    void this.sender.wake();
    await change;
  }
}
