import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { SetupError, type Settings } from '../lib/settings';
import { migrationsFor } from './migrations';
import type { Database, Tables } from './tables';

export const SQLITE_FILE = 'racetrack.sqlite';

export type DatabasePlace = Pick<Settings, 'dataDir' | 'databaseUrl'>;

async function migrate(db: Database, onPostgres: boolean, upTo?: string): Promise<void> {
  const provider = { getMigrations: async () => migrationsFor(onPostgres) };
  const migrator = new Migrator({ db, provider });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (!error) return;
  // Kysely's words for a migration that the database has had and this release does not know.
  const isNewer = /previously executed migration .* is missing|migration ".*" doesn't exist/.test(
    String(error),
  );
  throw isNewer ? new Error('a later release of Racetrack wrote it. Upgrade to that release.') : error;
}

async function open(
  { dataDir, databaseUrl }: DatabasePlace,
  prepare: (db: Database) => Promise<unknown>,
): Promise<Database> {
  let db: Database | undefined;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const dialect = databaseUrl
      ? (await import('./postgres')).postgresDialect(databaseUrl)
      : (await import('./sqlite')).sqliteDialect(join(dataDir, SQLITE_FILE));
    db = new Kysely<Tables>({ dialect });
    await prepare(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    const place = db && databaseUrl ? 'the database at DATABASE_URL' : `the data in DATA_DIR (${dataDir})`;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SetupError(`Cannot open ${place}: ${message || code}`, { cause });
  }
}

/** Opens the database and brings its schema up to date, or up to one migration. Several instances may do so at once. */
export function openDatabase(place: DatabasePlace, upTo?: string): Promise<Database> {
  return open(place, (db) => migrate(db, Boolean(place.databaseUrl), upTo));
}

/** Opens a database that is in use, perhaps by an earlier release, and neither creates nor migrates it. */
export async function openUnchanged(place: DatabasePlace): Promise<Database> {
  if (!existsSync(place.databaseUrl ? place.dataDir : join(place.dataDir, SQLITE_FILE)))
    throw new SetupError(
      `There is no data in ${place.dataDir}. Set DATA_DIR and DATABASE_URL as for the server.`,
    );
  return open(place, (db) => db.selectFrom('circuits').select('id').limit(1).execute());
}

/** After a restore, this tells devices and running instances that what they hold is no longer the truth. */
export async function renewEpoch(db: Database): Promise<void> {
  await db.updateTable('circuits').set({ epoch: randomUUID() }).execute();
}
