import { RecordStore, type RecordEvent } from '@racetrack/domain';

/** One circuit's committed records in memory, as of `seq`. */
export class CircuitCopy {
  records = new RecordStore();
  seq = 0;
  /** Empty until it is first read. */
  epoch = '';
  /** Records held, which is what the cache is bounded by. */
  size = 0;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(readonly id: string) {}

  /** Catching up and committing take turns, so that each starts from where the last one ended. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.then(
      () => {},
      () => {},
    );
    return turn;
  }

  restart(epoch: string): void {
    Object.assign(this, { records: new RecordStore(), seq: 0, epoch, size: 0 });
  }

  /** All at once, so that no reader sees part of a command. */
  apply(events: readonly RecordEvent[]): void {
    for (const { entity, id, change, seq } of events) {
      this.seq = seq;
      if (entity === 'gripReadings') continue;
      if (!this.records.get(entity, id)) this.size++;
      this.records.set(entity, id, change);
    }
  }
}
