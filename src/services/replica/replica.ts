import {
  RecordStore,
  Refusal,
  type ChangesPage,
  type LiveMessage,
  type RecordEvent,
} from '@racetrack/domain';
import { coalesced } from '@/utils/in-turn';
import type { SyncContext } from '../context';
import type { Outbox } from '../outbox/outbox';
import { Archive, sameSource, type Position } from './archive';
import { Copy } from './copy';

/** Pages that wait for the last one. They outlive a failed request, so a poor signal still gets there. */
interface Fetch {
  position: Position;
  events: RecordEvent[];
  /** Whether they start from nothing, and so replace the copy. */
  afresh: boolean;
}

/** Storage that fails this often is taken as damaged, and only the server can replace what it held. */
const MOST_READS = 3;

/** Keeps one circuit's confirmed records in step with the server and with the device's storage. */
export class Replica {
  copy: Copy | null = null;
  historyReady = false;
  /** The server has said that this user is not a member. */
  denied = false;
  /** Why the last pull failed, if it did. */
  failure: unknown = null;
  /** Resolves when what is stored can be shown, which is before a long history is read. */
  readonly opened: Promise<void>;

  private readonly archive: Archive;
  private fetch: Fetch | null = null;
  /** A stored part was unreadable, so the copy is fetched again. */
  private damaged = false;
  private failedReads = 0;
  private pulling = false;
  /** The first changes of a command, as the socket brought them. */
  private partial = { events: [] as RecordEvent[], count: 0 };

  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
    readonly circuitId: string,
    private readonly onChange: () => void,
  ) {
    this.archive = new Archive(context, circuitId);
    this.opened = this.open();
  }

  get cursor(): number {
    return this.copy?.position.cursor ?? 0;
  }

  /** Whether only a pull can bring the copy up to date. */
  get needsPull(): boolean {
    return !this.copy?.position.whole || this.damaged || this.failure !== null;
  }

  /** Fetches all that changed. Never rejects: see `failure` and `denied`. */
  readonly pull = coalesced(async () => {
    await this.opened;
    if (!this.copy && this.failedReads > 0 && this.failedReads < MOST_READS) await this.open();
    const before = { failed: this.failure !== null, denied: this.denied };
    this.pulling = true;
    try {
      await this.outbox.load();
      // The server cannot know a circuit that was created here and has not been sent.
      if (!this.outbox.isUnsent(this.circuitId)) await this.fetchPages();
      this.failure = null;
    } catch (error) {
      this.failure = error;
      if (error instanceof Refusal && error.code === 'not_found') await this.drop();
    }
    this.pulling = false;
    if (before.failed !== (this.failure !== null) || before.denied !== this.denied) this.onChange();
    void this.save();
  });

  /** Applies a change that is next in `seq`, once its command's last change has come. Anything else causes a pull. */
  receive(message: Exclude<LiveMessage, { ready: true }>): void {
    const { copy, partial } = this;
    const reached = this.cursor + partial.count;
    // With nothing new, a heartbeat is the moment to try again a save that failed.
    if (message.seq <= reached) return void this.save();
    if (!copy || this.pulling || this.needsPull || !('last' in message) || message.seq !== reached + 1) {
      void this.pull();
      return;
    }
    partial.count += 1;
    if ('entity' in message) partial.events.push(message);
    if (message.seq === message.last)
      this.advance(copy, partial.events, { ...copy.position, cursor: message.seq });
  }

  /** Forgets the circuit, for a user who has lost access to it. Their unsent writes stay in the outbox. */
  private async drop(): Promise<void> {
    this.copy = this.fetch = null;
    this.denied = true;
    this.onChange();
    // Both are tried again at the next refusal.
    await this.archive.erase().catch(() => {});
    await this.outbox.forgetUpTo(this.circuitId, Infinity).catch(() => {});
  }

  /** Stores what is new, and lets the outbox forget the writes that storage now holds. Never rejects. */
  readonly save = coalesced(async () => {
    const { copy } = this;
    if (!copy) return;
    try {
      await copy.saveTo(this.archive);
      if (copy === this.copy && copy.position.whole)
        await this.outbox.forgetUpTo(this.circuitId, copy.storedCursor);
    } catch {
      // The records stay in memory, their writes stay in the outbox, and the next call tries again.
    }
  });

  private open(): Promise<void> {
    return new Promise((resolve) => void this.read(resolve));
  }

  private async read(onShown: () => void): Promise<void> {
    const records = new RecordStore();
    try {
      await this.archive.read({
        onHistory: (updates) => records.apply(updates),
        onCurrent: (position, updates) => {
          records.apply(updates);
          this.copy = new Copy(position, records, position.cursor);
          this.historyReady = false;
          onShown();
          this.onChange();
        },
      });
      this.failedReads = 0;
    } catch {
      this.failedReads += 1;
      this.damaged = this.copy?.records === records;
    }
    this.historyReady = !this.damaged;
    onShown();
    this.onChange();
  }

  private async fetchPages(): Promise<void> {
    const { backend, connection, signal } = this.context;
    const acknowledged = this.outbox.writes.filter(
      ({ circuitId, state }) => circuitId === this.circuitId && state.kind === 'sent',
    );
    const epoch = this.copy?.position.epoch;
    for (let done = false; !done;) {
      const from = this.fetch?.position ?? (this.damaged ? undefined : this.copy?.position);
      const page = await connection.track(backend.changes(this.circuitId, from?.cursor ?? 0));
      if (signal.aborted) return;
      if (from && from.cursor > 0 && !sameSource(from, page)) {
        this.fetch = { position: { ...positionOf(page), cursor: 0 }, events: [], afresh: true };
      } else {
        this.take(page, !from);
        done = !page.more;
      }
    }
    const restored = epoch !== undefined && epoch !== this.copy?.position.epoch;
    const lost = acknowledged.filter(({ state }) => restored || ('seq' in state && state.seq > this.cursor));
    if (lost.length > 0) await this.outbox.sendAgain(lost);
  }

  private take(page: ChangesPage, isFirst: boolean): void {
    const position = positionOf(page);
    const fetch = (this.fetch ??= { position, events: [], afresh: isFirst });
    fetch.position = position;
    for (const event of page.items) fetch.events.push(event);
    // A copy on show changes only by whole pulls. One that is not on show yet is stored page by page.
    if (page.more && this.copy?.position.whole) return;
    this.fetch = null;
    this.denied = false;
    if (fetch.afresh || !this.copy) {
      this.copy = new Copy(position);
      this.damaged = false;
      this.historyReady = true;
    } else if (position.cursor === this.cursor && this.copy.position.whole) {
      return;
    }
    this.advance(this.copy, fetch.events, position);
  }

  private advance(copy: Copy, events: RecordEvent[], position: Position): void {
    copy.advance(events, position);
    this.partial = { events: [], count: 0 };
    this.onChange();
    void this.save();
  }
}

function positionOf({ epoch, role, cursor, more }: ChangesPage): Position {
  return { epoch, role, cursor, whole: !more };
}
