import { sql, type Kysely } from 'kysely';
import { bulkInserter } from '../../db/compiled';
import type { Database, Tables } from '../../db/tables';

const ROWS_PER_FETCH = 500;

type Row = Record<string, unknown>;

/** An earlier release's schema may have tables that `Tables` does not. */
const untyped = (db: Database) => db as unknown as Kysely<Record<string, Row>>;

/** A transaction, so that all tables are read, or written, as of one moment. */
export interface Side {
  trx: Database;
  onPostgres: boolean;
}

async function* batchesOf(table: string, { trx, onPostgres }: Side): AsyncIterable<Row[]> {
  const everything = untyped(trx).selectFrom(table).selectAll();
  if (onPostgres) {
    await sql`declare copying no scroll cursor for select * from ${sql.table(table)}`.execute(trx);
    for (let more = true; more;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_PER_FETCH)} from copying`.execute(trx);
      more = rows.length > 0;
      yield rows;
    }
    await sql`close copying`.execute(trx);
    return;
  }
  const rows: Row[] = [];
  for await (const row of everything.stream()) if (rows.push(row) === ROWS_PER_FETCH) yield rows.splice(0);
  yield rows;
}

/** Copies between any two databases with the same schema, holding only a few rows at a time. */
export async function copyTables(tables: readonly string[], from: Side, to: Database): Promise<void> {
  for (const table of tables) {
    const insert = bulkInserter<keyof Tables, Row>((rows) => untyped(to).insertInto(table).values(rows));
    for await (const rows of batchesOf(table, from)) await insert(to, rows);
  }
}

/** The one moment at which the audit log may lose rows. Its guards are back before the transaction ends. */
export async function emptyTables(tables: readonly string[], { trx, onPostgres }: Side): Promise<void> {
  const { rows: guards } = onPostgres
    ? {
        rows: [
          {
            lift: 'alter table audit disable trigger user',
            restore: 'alter table audit enable trigger user',
          },
        ],
      }
    : await sql<{ lift: string; restore: string }>`
        select 'drop trigger ' || name as lift, sql as restore from sqlite_master where type = 'trigger'`.execute(
        trx,
      );
  for (const { lift } of guards) await sql.raw(lift).execute(trx);
  for (const table of tables.toReversed()) await untyped(trx).deleteFrom(table).execute();
  for (const { restore } of guards) await sql.raw(restore).execute(trx);
}
