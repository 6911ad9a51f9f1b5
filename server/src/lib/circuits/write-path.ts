import { setImmediate as nextTurnOfLoop } from 'node:timers/promises';
import { idTaken } from '@racetrack/domain';
import { isWriteConflict } from '../../db/faults';
import { IdInUse, type RecordStorage } from '../../db/record-storage';
import type { Database } from '../../db/tables';
import type { WriteKeys } from '../../db/write-keys';
import type { CircuitCache } from './circuit-cache';
import type { CircuitCopy } from './circuit-copy';
import { WriteBatch, type WriteRequest, type Written } from './write-batch';

const WRITES_PER_COMMIT = 32;

interface Waiting {
  request: WriteRequest;
  resolve(written: Written): void;
  reject(error: unknown): void;
}

/**
 * The only way in which a circuit changes: lock it, check membership, look for a repeated key, run the command,
 * store records, audit entries and key in one transaction, and only then answer and announce. Writes that wait
 * together share that transaction, and so one sync to disk.
 */
export class WritePath {
  private readonly queues = new Map<string, Waiting[]>();

  constructor(
    private readonly db: Database,
    private readonly storage: RecordStorage,
    private readonly keys: WriteKeys,
    private readonly circuits: CircuitCache,
  ) {}

  write<Answer>(request: WriteRequest<Answer>): Promise<Written<Answer>> {
    return new Promise((resolve, reject) => {
      const waiting = { request, resolve, reject } as Waiting;
      const queue = this.queues.get(request.circuitId);
      if (queue) queue.push(waiting);
      else void this.drain(request.circuitId, [waiting]);
    });
  }

  private async drain(circuitId: string, queue: Waiting[]): Promise<void> {
    this.queues.set(circuitId, queue);
    while (queue.length > 0) {
      // Lets the requests that have arrived meanwhile join in, and readers have their turn.
      await nextTurnOfLoop();
      const copy = this.circuits.copyOf(circuitId);
      await copy.inTurn(() => this.settle(copy, queue.splice(0, WRITES_PER_COMMIT)));
    }
    this.queues.delete(circuitId);
  }

  private async settle(copy: CircuitCopy, group: Waiting[], isRetry = false): Promise<void> {
    try {
      const { batch, replies } = await this.db.transaction().execute((trx) => this.perform(trx, copy, group));
      if (batch.commits.length > 0) this.circuits.publish(copy, batch.commits);
      for (const reply of replies) reply();
    } catch (error) {
      // A clash has certainly rolled back. Alone, each write then stands or falls by itself.
      const clashed = error instanceof IdInUse || isWriteConflict(error);
      if (clashed && !isRetry) for (const one of group) await this.settle(copy, [one], true);
      else for (const { reject } of group) reject(error instanceof IdInUse ? idTaken() : error);
    }
  }

  private async perform(trx: Database, copy: CircuitCopy, group: Waiting[]) {
    const head = await this.storage.lock(trx, copy.id);
    if (head.seq !== copy.seq || head.epoch !== copy.epoch) await this.circuits.catchUp(copy, head, trx);

    const keys = group.flatMap(({ request: { account, writeKey } }): [string, string][] =>
      writeKey ? [[account.id, writeKey.key]] : [],
    );
    const batch = new WriteBatch(copy.records, copy.seq, await this.keys.find(trx, keys));
    const replies = group.map(({ request, resolve, reject }) => {
      try {
        const written = batch.run(request);
        return () => resolve(written);
      } catch (error) {
        return () => reject(error);
      }
    });

    if (batch.commits.length > 0) {
      await this.storage.advance(trx, copy.id, batch.seq);
      const events = batch.commits.flatMap((commit) => commit.events);
      await this.storage.putRecords(trx, copy.id, events);
      await this.storage.addAudit(trx, batch.auditEntries());
    }
    if (batch.seq === 0) await this.storage.forget(trx, copy.id);
    await this.keys.add(trx, batch.newKeys);
    return { batch, replies };
  }
}
