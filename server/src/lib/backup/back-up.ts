import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { openDatabase, openUnchanged, SQLITE_FILE, type DatabasePlace } from '../../db/database';
import type { Database } from '../../db/tables';
import { syncFolder } from '../disk';
import { SetupError } from '../settings';
import { writeArchive, type AddFile } from './archive';
import { copyTables } from './copy-tables';
import { withScratchFolder } from './scratch';
import { storedFiles } from './stored-files';

export interface BackupSummary {
  circuits: number;
  files: number;
  /** Named by a record, but not in the data folder. */
  missing: string[];
}

/** Copies the database, as of one moment and at the schema that it has, into a SQLite file in `folder`. */
async function snapshot({ dataDir, databaseUrl }: DatabasePlace, source: Database, folder: string) {
  const onPostgres = Boolean(databaseUrl);
  await rm(folder, { recursive: true, force: true });
  const moment = source.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return moment.execute(async (trx) => {
    const applied = await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(trx);
    const copy = await openDatabase({ dataDir: folder, databaseUrl: undefined }, applied.rows[0]?.name);
    try {
      const { rows } = await sql<{ name: string }>`
        select name from sqlite_master where type = 'table' and name not like 'kysely%' order by rowid`.execute(
        copy,
      );
      const tables = rows.map(({ name }) => name);
      await copy.transaction().execute((to) => copyTables(tables, { trx, onPostgres }, to));
      const circuits = await copy.selectFrom('circuits').select('id').execute();
      return { circuits: circuits.length, names: await storedFiles(copy, dataDir) };
    } finally {
      await copy.destroy();
    }
  });
}

async function addEverything(place: DatabasePlace, source: Database, folder: string, add: AddFile) {
  const added = new Set<string>();
  let missing = new Set<string>();
  // A file may be deleted between the snapshot and its turn. The next snapshot then no longer names it, so a file
  // that is missing twice is really lost. Files never change, and those already added stay good.
  for (;;) {
    const { circuits, names } = await snapshot(place, source, folder);
    const missingBefore = missing;
    missing = new Set();
    for (const name of names.filter((one) => !added.has(one))) {
      const file = await open(join(place.dataDir, name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
      });
      if (file) await add(name, file);
      (file ? added : missing).add(name);
    }
    if ([...missing].every((name) => missingBefore.has(name))) {
      await add(SQLITE_FILE, await open(join(folder, SQLITE_FILE)));
      return { circuits, files: names.length - missing.size, missing: [...missing] };
    }
  }
}

/** Safe while servers run, and changes nothing. The archive appears at `path` only once it is whole. */
export async function backUp(place: DatabasePlace, path: string): Promise<BackupSummary> {
  if (existsSync(path)) throw new SetupError(`${path} already exists. Give the backup another name.`);
  if (!existsSync(dirname(path))) throw new SetupError(`There is no folder ${dirname(path)}.`);
  const source = await openUnchanged(place);
  try {
    return await withScratchFolder(dirname(path), async (scratch) => {
      const unfinished = join(scratch, 'backup.tar');
      const summary = await writeArchive(unfinished, (add) =>
        addEverything(place, source, join(scratch, 'snapshot'), add),
      );
      await rename(unfinished, path);
      await syncFolder(dirname(path));
      return summary;
    });
  } finally {
    await source.destroy();
  }
}

/** Sorts by time, and holds nothing that a file system refuses. */
export function backupName(prefix: string): string {
  return `${prefix}-${new Date().toISOString().replace(/:|\.\d+/g, '')}.tar`;
}
