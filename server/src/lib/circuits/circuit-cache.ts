import type { RecordEvent } from '@racetrack/domain';
import { LRUCache } from 'lru-cache';
import type { Head, RecordStorage } from '../../db/record-storage';
import type { Database } from '../../db/tables';
import { CircuitCopy } from './circuit-copy';

const ROWS_PER_READ = 5_000;
/** What an empty copy counts for, in records. */
const SMALLEST_SIZE = 20;

/** The changes of one command, or of several that were made on another instance. */
export interface Commit {
  events: readonly RecordEvent[];
  /** Listeners are told to pull these rather than sent each one. */
  announceOnce?: boolean;
}

export type CommitListener = (copy: CircuitCopy, commits: readonly Commit[]) => void;

/** The circuits in use, each checked against the database's `seq` before it is read, so any instance may write. */
export class CircuitCache {
  private readonly copies: LRUCache<string, CircuitCopy>;

  constructor(
    private readonly storage: RecordStorage,
    private readonly maxRecords: number,
    private readonly announce: CommitListener,
  ) {
    this.copies = new LRUCache({ maxSize: maxRecords });
  }

  has(circuitId: string): boolean {
    return this.copies.has(circuitId);
  }

  /** As it is, which may be out of date or empty. */
  copyOf(circuitId: string): CircuitCopy {
    return this.copies.get(circuitId) ?? this.keep(new CircuitCopy(circuitId));
  }

  /** The circuit as of `head` or later. */
  async open(circuitId: string, head: Head): Promise<CircuitCopy> {
    const copy = this.copyOf(circuitId);
    const isBehind = () => copy.epoch !== head.epoch || copy.seq < head.seq;
    if (isBehind()) await copy.inTurn(async () => isBehind() && this.catchUp(copy, head));
    return copy;
  }

  /** Reads what the copy lacks. The caller has its turn. */
  async catchUp(copy: CircuitCopy, head: Head, trx?: Database): Promise<void> {
    const afresh = copy.epoch !== head.epoch || copy.seq > head.seq;
    const events: RecordEvent[] = [];
    for (let more = true; more;) {
      const after = events.at(-1)?.seq ?? (afresh ? 0 : copy.seq);
      const rows = await this.storage.since(copy.id, after, ROWS_PER_READ, trx);
      for (const { entity, id, json, seq } of rows)
        events.push({ entity, id, change: json && JSON.parse(json), seq });
      more = rows.length === ROWS_PER_READ;
    }
    if (afresh) copy.restart(head.epoch);
    this.publish(copy, [{ events, announceOnce: afresh }]);
  }

  /** Shows committed changes to readers and listeners. The caller has the copy's turn. */
  publish(copy: CircuitCopy, commits: readonly Commit[]): void {
    const sizeBefore = copy.size;
    for (const { events } of commits) copy.apply(events);
    if (copy.size !== sizeBefore && this.copies.peek(copy.id) === copy) this.keep(copy);
    this.announce(copy, commits);
  }

  /** A circuit larger than the whole cache stays, alone. */
  private keep(copy: CircuitCopy): CircuitCopy {
    // The cache takes no new size for a value that it already holds.
    this.copies.delete(copy.id);
    this.copies.set(copy.id, copy, { size: Math.min(copy.size + SMALLEST_SIZE, this.maxRecords) });
    return copy;
  }
}
