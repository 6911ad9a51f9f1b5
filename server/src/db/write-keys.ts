import { Refusal } from '@racetrack/domain';
import { bulkInserter, compilePerCount, SLOT } from './compiled';
import type { Database, Tables } from './tables';

/** A write's `Idempotency-Key`, and a hash of what was asked under it. */
export interface WriteKey {
  key: string;
  requestHash: string;
}

export type UsedKey = Tables['write_keys'];

export function usedKey(
  userId: string,
  { key, requestHash }: WriteKey,
  answer: string,
  now: string,
): UsedKey {
  return { user_id: userId, key, request_hash: requestHash, answer, created_at: now };
}

/** The JSON of the first answer, provided that this is the same request again. */
export function firstAnswer(used: UsedKey, { requestHash }: WriteKey): string {
  if (used.request_hash === requestHash) return used.answer;
  throw new Refusal('key_reused', 'That Idempotency-Key was already used for a different request.');
}

/** Keys are kept for good: a device may lie in a drawer for months with a write in flight. */
export class WriteKeys {
  private readonly matching;
  readonly add;

  constructor(db: Database) {
    this.matching = compilePerCount((count) => {
      const rows = db.selectFrom('write_keys').selectAll();
      return rows.where((row) =>
        row.or(Array.from({ length: count }, () => row.and({ user_id: SLOT, key: SLOT }))),
      );
    });
    this.add = bulkInserter<'write_keys'>((rows) => db.insertInto('write_keys').values(rows));
  }

  /** Those of these keys that have been used, in one statement. */
  async find(trx: Database, keys: [userId: string, key: string][]): Promise<UsedKey[]> {
    return keys.length > 0 ? this.matching(keys.length)(trx, ...keys.flat()) : [];
  }
}
