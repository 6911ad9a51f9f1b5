import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { openDatabase, renewEpoch, SQLITE_FILE, type DatabasePlace } from '../../db/database';
import { TABLES, type Database } from '../../db/tables';
import { syncFolder } from '../disk';
import { SetupError } from '../settings';
import { unpackArchive } from './archive';
import { backUp, backupName, type BackupSummary } from './back-up';
import { copyTables, emptyTables } from './copy-tables';
import { withScratchFolder } from './scratch';
import { storedFiles } from './stored-files';

export interface RestoreSummary extends BackupSummary {
  /** The backup of what was overwritten. */
  replacedDataAt?: string;
}

/** An archive that is unpacked, checked and migrated to today's schema. */
interface Unpacked extends BackupSummary {
  folder: string;
  db: Database;
  names: string[];
}

async function withUnpacked<Result>(
  path: string,
  parent: string,
  use: (unpacked: Unpacked) => Promise<Result>,
): Promise<Result> {
  if (!existsSync(path)) throw new SetupError(`There is no file ${path}.`);
  return withScratchFolder(parent, async (folder) => {
    const held = new Set(await unpackArchive(path, folder));
    if (!held.has(SQLITE_FILE))
      throw new SetupError(`${path} is not a Racetrack backup: it holds no database.`);
    const db = await openDatabase({ dataDir: folder, databaseUrl: undefined });
    try {
      const circuits = (await db.selectFrom('circuits').select('id').execute()).length;
      const needed = await storedFiles(db, folder);
      const names = needed.filter((name) => held.has(name));
      const missing = needed.filter((name) => !held.has(name));
      return await use({ folder, db, names, circuits, files: names.length, missing });
    } finally {
      await db.destroy();
    }
  });
}

/** Reads a backup as a restore would, and changes nothing. */
export function checkBackup(path: string, scratchIn: string): Promise<BackupSummary> {
  return withUnpacked(path, scratchIn, async ({ circuits, files, missing }) => ({
    circuits,
    files,
    missing,
  }));
}

async function holdsData(db: Database): Promise<boolean> {
  return Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
}

async function moveFiles(names: string[], from: string, to: string): Promise<void> {
  const folders = new Set<string>();
  for (const name of names) {
    await mkdir(dirname(join(to, name)), { recursive: true, mode: 0o700 });
    await rename(join(from, name), join(to, name));
    for (let folder = name; folder !== '.';) folders.add((folder = dirname(folder)));
  }
  for (const folder of folders) await syncFolder(join(to, folder));
}

/**
 * Files go in first and the database changes in one transaction, so a restore that is cut short leaves the old data
 * as it was.
 */
export async function restore(
  place: DatabasePlace,
  path: string,
  overwrite: boolean,
): Promise<RestoreSummary> {
  const { dataDir } = place;
  const onPostgres = Boolean(place.databaseUrl);
  const refuseToOverwrite = () =>
    new SetupError(
      `${onPostgres ? 'The database at DATABASE_URL' : dataDir} already holds data, and nothing was changed. ` +
        'Restore into an empty place, or add --overwrite.',
    );
  await mkdir(dataDir, { recursive: true, mode: 0o700 });

  return withUnpacked(path, dataDir, async ({ folder, db: backup, names, ...summary }) => {
    const db = await openDatabase(place);
    try {
      const replacedDataAt = (await holdsData(db)) ? join(dataDir, backupName('before-restore')) : undefined;
      if (replacedDataAt && !overwrite) throw refuseToOverwrite();
      if (replacedDataAt) await backUp(place, replacedDataAt);
      const oldFiles = await storedFiles(db, dataDir);

      await moveFiles(names, folder, dataDir);
      await renewEpoch(backup);
      // In KiB. With the server's small cache, each row would write out an index page and read another back.
      if (!onPostgres) await sql`pragma cache_size = -64000`.execute(db);
      await db.transaction().execute(async (trx) => {
        if (!replacedDataAt && (await holdsData(trx))) throw refuseToOverwrite();
        await emptyTables(TABLES, { trx, onPostgres });
        await copyTables(TABLES, { trx: backup, onPostgres: false }, trx);
      });

      const kept = new Set([...names, ...summary.missing]);
      for (const name of oldFiles) if (!kept.has(name)) await rm(join(dataDir, name), { force: true });
      return { ...summary, replacedDataAt };
    } finally {
      await db.destroy();
    }
  });
}
