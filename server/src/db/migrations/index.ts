import type { Migration } from 'kysely';
import { firstSchema } from './001-first-schema';

/** A released migration never changes. Add the next one below. */
export function migrationsFor(onPostgres: boolean): Record<string, Migration> {
  return {
    '001-first-schema': { up: (db) => firstSchema(db, onPostgres) },
  };
}
