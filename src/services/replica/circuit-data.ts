import { activeMember, Draft, RecordStore, type Records } from '@racetrack/domain';
import { createStore } from 'zustand/vanilla';
import type { SyncContext } from '../context';
import { findBlockers } from '../outbox/dependants';
import type { Outbox } from '../outbox/outbox';
import { runOnDevice, type QueuedWrite } from '../outbox/queued-write';
import { Replica } from './replica';

export type Availability =
  | { phase: 'opening' | 'ready' | 'no-access' }
  | { phase: 'fetching'; changesFetched: number }
  | { phase: 'failed'; failure: unknown };

export interface CircuitSnapshot {
  availability: Availability;
  /** A new object at each change. */
  records: Records;
  historyReady: boolean;
}

/** While more writes than this drain, each answer would replay all the rest, so replays are spaced out. */
const LONG_OUTBOX = 50;
const REPLAY_GAP_MS_PER_WRITE = 3;
const READY: Availability = { phase: 'ready' };

/** One circuit as screens see it: the replica, with this user's unconfirmed writes replayed over it. */
export class CircuitData {
  readonly replica: Replica;
  readonly state = createStore<CircuitSnapshot>(() => ({
    availability: { phase: 'opening' },
    records: new RecordStore(),
    historyReady: false,
  }));
  /** Resolves when `state` shows what the device holds. */
  readonly opened: Promise<void>;
  readonly close: () => void;

  private isOpen = false;
  private overlay = new Draft(new RecordStore());
  private replayed: QueuedWrite[] = [];
  /** What the overlay lies on. */
  private base: unknown[] = [];
  private replayTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
    readonly circuitId: string,
  ) {
    this.replica = new Replica(context, outbox, circuitId, () => this.followReplica());
    this.close = outbox.subscribe(() => this.followOutbox());
    // The sender keeps trying an outbox that cannot be read now, and its writes show when it can.
    this.opened = Promise.allSettled([this.replica.opened, outbox.load()]).then(() => {
      this.isOpen = true;
      this.replay();
    });
  }

  /** The records as they stand now, with no replay left waiting. */
  current(): Records {
    this.settle();
    return this.state.getState().records;
  }

  /** Runs a replay that is waiting, so that `state` is exact. */
  settle(): void {
    if (this.replayTimer) this.replay();
  }

  private unconfirmed(): QueuedWrite[] {
    const { writes } = this.outbox;
    const blockers = findBlockers(writes);
    const { cursor } = this.replica;
    return writes.filter(({ circuitId, key, state }) => {
      if (circuitId !== this.circuitId) return false;
      if (state.kind === 'sent') return state.seq > cursor || !this.replica.copy?.position.whole;
      return state.kind !== 'refused' && blockers.get(key)?.state.kind !== 'refused';
    });
  }

  private followOutbox(): void {
    if (!this.isOpen) return;
    const writes = this.unconfirmed();
    const isExtension =
      !this.replayTimer && this.replayed.every(({ input }, i) => writes[i]?.input === input);
    // A save only adds its own changes, so the lists that it leaves alone keep their identity.
    if (!isExtension) this.replaySoon();
    else if (writes.length > this.replayed.length) this.layOver(writes.slice(this.replayed.length));
  }

  private currentBase(): unknown[] {
    const { copy, historyReady } = this.replica;
    return [copy, copy?.position, historyReady];
  }

  private followReplica(): void {
    if (!this.isOpen) return;
    if (this.currentBase().every((part, i) => part === this.base[i]))
      this.state.setState({ availability: this.availabilityOf(this.overlay) });
    else this.replaySoon();
  }

  private replaySoon(): void {
    if (this.replayed.length <= LONG_OUTBOX) this.replay();
    else this.replayTimer ??= setTimeout(() => this.replay(), this.replayed.length * REPLAY_GAP_MS_PER_WRITE);
  }

  private replay(): void {
    clearTimeout(this.replayTimer);
    this.replayTimer = undefined;
    const { copy } = this.replica;
    this.overlay = new Draft(copy?.position.whole ? copy.records : new RecordStore());
    this.base = this.currentBase();
    this.replayed = [];
    this.layOver(this.unconfirmed());
  }

  private layOver(writes: QueuedWrite[]): void {
    for (const write of writes) {
      this.replayed.push(write);
      try {
        this.overlay.apply(runOnDevice(write, this.context.account, this.overlay).changes);
      } catch {
        // The replica may hold this write already, or be behind. Only the server refuses for good.
      }
    }
    const records = new Draft(this.overlay);
    this.state.setState({
      records,
      availability: this.availabilityOf(records),
      historyReady: this.replica.historyReady,
    });
  }

  private availabilityOf(records: Records): Availability {
    const { denied, failure, copy, cursor } = this.replica;
    if (denied) return { phase: 'no-access' };
    if (records.get('circuit', this.circuitId) && activeMember(records, this.context.account.id))
      return READY;
    if (copy?.position.whole) return { phase: 'no-access' };
    return failure ? { phase: 'failed', failure } : { phase: 'fetching', changesFetched: cursor };
  }
}
