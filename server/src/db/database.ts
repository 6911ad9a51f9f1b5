import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { SetupError, type Settings } from '../lib/settings';
import { migrationsFor } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

export const SQLITE_FILE = 'racetrack.sqlite';

async function migrate(db: Database, onPostgres: boolean): Promise<void> {
  const provider = { getMigrations: async () => migrationsFor(onPostgres) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

/** Opens the database and brings its schema up to date. Several instances may do so at once. */
export async function openDatabase(settings: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<Database> {
  const { dataDir, databaseUrl } = settings;
  let db: Database | undefined;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(join(dataDir, SQLITE_FILE));
    db = new Kysely<Tables>({ dialect });
    await migrate(db, Boolean(databaseUrl));
    return db;
  } catch (cause) {
    await db?.destroy();
    const place = db && databaseUrl ? 'the database at DATABASE_URL' : `the data in DATA_DIR (${dataDir})`;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SetupError(`Cannot open ${place}: ${message || code}`, { cause });
  }
}

/** After a restore, this tells devices and running instances that what they hold is no longer the truth. */
export async function renewEpoch(db: Database): Promise<void> {
  await db.updateTable('circuits').set({ epoch: randomUUID() }).execute();
}
