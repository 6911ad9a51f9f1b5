import type { Migration } from 'kysely';
import { firstSchema } from './001-first-schema';
import { addPasskeys } from './002-passkeys';

/** A released migration never changes. Add the next one below. */
export function migrationsFor(onPostgres: boolean): Record<string, Migration> {
  return {
    '001-first-schema': { up: (db) => firstSchema(db, onPostgres) },
    '002-passkeys': { up: addPasskeys },
  };
}
