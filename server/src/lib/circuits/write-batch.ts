import { randomUUID } from 'node:crypto';
import {
  activeMember,
  auditOf,
  Draft,
  noSuchCircuit,
  type Account,
  type AuditEntry,
  type Change,
  type Records,
  type Timestamp,
} from '@racetrack/domain';
import { firstAnswer, usedKey, type UsedKey, type WriteKey } from '../../db/write-keys';
import { timestamp } from '../clock';
import type { Commit } from './circuit-cache';
import type { Operation, Step } from './operation';

export interface WriteRequest<Answer = unknown> {
  circuitId: string;
  account: Account;
  operation: Operation<Answer>;
  writeKey?: WriteKey;
  observedAt?: Timestamp;
  /** For imports: listeners hear of it once, and then pull. */
  announceOnce?: boolean;
}

export interface Written<Answer = unknown> {
  answer: Answer;
  /** The circuit's `seq` with this write in it. */
  seq: number;
  /** Empty for a repeat, and where nothing differed. */
  changes: readonly Change[];
}

interface Performed {
  circuitId: string;
  by: string;
  steps: readonly Step[];
  seqBefore: number;
}

/** Writes that will share one commit. Each sees the ones before it, and a refused one leaves no trace. */
export class WriteBatch {
  readonly commits: Commit[] = [];
  readonly newKeys: UsedKey[] = [];
  private readonly performed: Performed[] = [];
  private records: Records;
  private draft: Draft | undefined;
  private unapplied: readonly Change[] = [];

  constructor(
    committed: Records,
    public seq: number,
    private readonly usedKeys: UsedKey[],
  ) {
    this.records = committed;
  }

  /** Throws the write's refusal. */
  run({ circuitId, account, operation, writeKey, observedAt, announceOnce }: WriteRequest): Written {
    const records = this.currentRecords();
    const isMember = activeMember(records, account.id) !== undefined;
    if (!isMember && !operation.openToStrangers) throw noSuchCircuit();

    const used = this.usedKeys.find(({ user_id, key }) => user_id === account.id && key === writeKey?.key);
    if (used && writeKey) {
      const answer: unknown = JSON.parse(firstAnswer(used, writeKey));
      if (!isMember) throw noSuchCircuit();
      return { answer, seq: this.seq, changes: [] };
    }

    const now = timestamp();
    const context = {
      circuitId,
      account,
      key: writeKey?.key ?? randomUUID(),
      now,
      observedAt: observedAt ?? now,
    };
    const { answer, steps } = operation.run(records, context);
    const changes = steps.flatMap((step) => step.changes);
    if (writeKey) {
      const key = usedKey(account.id, writeKey, JSON.stringify(answer), now);
      this.usedKeys.push(key);
      this.newKeys.push(key);
    }
    if (changes.length > 0) {
      this.performed.push({ circuitId, by: account.id, steps, seqBefore: this.seq });
      const events = changes.map(({ entity, id, record }) => ({
        entity,
        id,
        change: record,
        seq: ++this.seq,
      }));
      this.commits.push({ events, announceOnce });
      this.unapplied = changes;
    }
    return { answer, seq: this.seq, changes };
  }

  /** Made one at a time as they are stored, because an import has a great many. */
  *auditEntries(): Iterable<AuditEntry> {
    for (const { circuitId, by, steps, seqBefore } of this.performed) {
      let seq = seqBefore;
      for (const { cause, at, observedAt = at, changes } of steps) {
        for (const change of changes) {
          const audited = auditOf(change);
          seq++;
          if (audited) yield { id: randomUUID(), circuitId, seq, ...audited, cause, by, at, observedAt };
        }
      }
    }
  }

  /** A write's changes go into the draft only when another write follows it. */
  private currentRecords(): Records {
    if (this.unapplied.length > 0) {
      this.records = this.draft ??= new Draft(this.records);
      this.draft.apply(this.unapplied);
      this.unapplied = [];
    }
    return this.records;
  }
}
