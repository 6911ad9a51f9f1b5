import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** Takes the write lock at the start. A plain `begin` fails midway if another process writes meanwhile. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const readOnly = settings?.accessMode === 'read only';
    await connection.executeQuery(CompiledQuery.raw(readOnly ? 'begin' : 'begin immediate'));
  }
}

/** SQLite can roll back a schema change, so a kill during a migration leaves no half of it. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function openFile(path: string): SqliteDatabase {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  // On macOS a plain fsync leaves the data in the drive's cache.
  file.pragma('fullfsync = ON');
  // In KiB. Records are read from memory, and the system caches the file anyway.
  file.pragma('cache_size = -2000');
  // A statement of many rows keeps a journal of its own, which would otherwise be a file.
  file.pragma('temp_store = MEMORY');
  // In pages of 4 KiB. A checkpoint costs two more syncs, and pages that change often are copied fewer times.
  file.pragma('wal_autocheckpoint = 4000');
  // An import swells the log. This gives the space back.
  file.pragma(`journal_size_limit = ${20 * 1024 * 1024}`);
  const statements = new LRUCache<string, SqliteStatement>({
    max: 300,
    memoMethod: (sql) => file.prepare(sql),
  });
  return {
    prepare: (sql) => statements.memo(sql),
    close: () => void file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
  };
}

export function sqliteDialect(path: string): Dialect {
  const config = { database: openFile(path) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockingDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
