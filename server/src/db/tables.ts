import type { Entity } from '@racetrack/domain';
import type { Kysely } from 'kysely';

/** Only text and 32-bit integers, which SQLite and PostgreSQL treat alike. Times are ISO 8601 text in UTC. */
export interface Tables {
  users: { id: string; email: string; name: string | null; created_at: string };
  sessions: { token_hash: string; user_id: string; created_at: string; last_used_at: string };
  sign_in_codes: { email: string; code_hash: string; tries: number; expires_at: string };
  passkeys: {
    id: string;
    user_id: string;
    credential_id: string;
    public_key: string;
    /** Unsigned, so it can pass what a 32-bit integer holds. */
    counter: string;
    name: string;
    created_at: string;
    last_used_at: string | null;
  };
  /** `challenge` is a hash. `user_id` is empty where the challenge is for signing in. */
  passkey_challenges: { challenge: string; user_id: string; expires_at: string };
  attempts: { key: string; count: number; expires_at: string };
  /** `seq` counts a circuit's changes, and `epoch` is new after each restore. Writers lock this row. */
  circuits: { id: string; seq: number; epoch: string };
  records: {
    id: string;
    circuit_id: string;
    entity: Entity;
    /** That of the record's last change. */
    seq: number;
    /** What finds the record from outside its circuit: a member's address, or a report's secret. */
    lookup: string | null;
    /** Null once the record is deleted. */
    json: string | null;
  };
  audit: {
    circuit_id: string;
    seq: number;
    entity: Entity;
    entity_id: string;
    json: string;
  };
  write_keys: { user_id: string; key: string; request_hash: string; answer: string; created_at: string };
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

/** Every table, each after those that it refers to. */
export const TABLES = [
  'users',
  'sessions',
  'sign_in_codes',
  'passkeys',
  'passkey_challenges',
  'attempts',
  'circuits',
  'records',
  'audit',
  'write_keys',
] as const satisfies (keyof Tables)[];
