import type { Compilable, CompiledQuery, Insertable } from 'kysely';
import type { Database, Tables } from './tables';

/** Stands for a text parameter of a query that is compiled once, as 0 does for a number. Values follow the SQL's order. */
export const SLOT = '';

type Statement<Row> = (on: Database, ...values: (string | number)[]) => Promise<Row[]>;

/** For queries that run at every request, where building the SQL would cost more than running it. */
export function compileOnce<Row>(query: Compilable<Row>): Statement<Row> {
  const compiled = query.compile();
  return async (on, ...parameters) => (await on.executeQuery<Row>({ ...compiled, parameters })).rows;
}

/** The same, for a query whose shape depends on how many values it is given. */
export function compilePerCount<Row>(
  build: (count: number) => Compilable<Row>,
): (count: number) => Statement<Row> {
  const byCount: Statement<Row>[] = [];
  return (count) => (byCount[count] ??= compileOnce(build(count)));
}

/** Few enough shapes of statement to keep them all prepared, and far below either database's parameter limit. */
const ROWS_PER_STATEMENT = 64;

type Inserter<Row> = (on: Database, rows: Iterable<Row>) => Promise<number>;

/** Inserts any number of rows, which all have the same keys in the same order, and counts those stored. */
export function bulkInserter<Table extends keyof Tables, Row = Insertable<Tables[Table]>>(
  build: (rows: Row[]) => Compilable,
): Inserter<Row> {
  const byRowCount: CompiledQuery[] = [];
  async function insert(on: Database, rows: Row[]): Promise<number> {
    // Compiled from blanks, so that the cached query holds on to nobody's data.
    const blank = (row: Row) =>
      Object.fromEntries(Object.keys(row as object).map((key) => [key, SLOT])) as Row;
    const compiled = (byRowCount[rows.length] ??= build(rows.map(blank)).compile());
    const parameters = rows.flatMap((row) => Object.values(row as object));
    return Number((await on.executeQuery({ ...compiled, parameters })).numAffectedRows);
  }
  return async (on, rows) => {
    let stored = 0;
    let waiting: Row[] = [];
    for (const row of rows) {
      if (waiting.push(row) < ROWS_PER_STATEMENT) continue;
      stored += await insert(on, waiting);
      waiting = [];
    }
    return waiting.length > 0 ? stored + (await insert(on, waiting)) : stored;
  };
}
