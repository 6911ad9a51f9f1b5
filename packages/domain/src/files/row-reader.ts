import type { ZodType } from 'zod';
import { quoted, type Cell, type Row } from './table';

/** Why a cell has no value, worded to follow its column and its text: `lat “x” is not a number.` */
export class Unreadable {
  constructor(readonly reason: string) {}
}

export type CellReader<Value> = (cell: Cell) => Value | Unreadable;

/** Holds what a reader gives to the same rule as a typed value. */
export function checkedBy<Value>(field: ZodType<Value>, read: CellReader<Value>): CellReader<Value> {
  return (cell) => {
    const value = read(cell);
    if (value instanceof Unreadable) return value;
    const { error } = field.safeParse(value);
    return error ? new Unreadable(`is not allowed. ${error.issues[0]!.message}`) : value;
  };
}

/** Gathers all that is wrong with one row, so that it can be mended in one go. */
export class RowReader<Column extends string> {
  readonly problems: string[] = [];

  constructor(private readonly row: Row<Column>) {
    if (row.overflows) {
      this.problems.push(
        'It has more cells than there are headings. Put quotes round a value that holds the separator.',
      );
    }
  }

  has(column: Column): boolean {
    return this.row.cells[column] !== undefined;
  }

  /** Undefined where the cell is empty or has a problem. */
  optional<Value>(column: Column, read: CellReader<Value>): Value | undefined {
    const cell = this.row.cells[column];
    if (cell === undefined) return undefined;
    const value = read(cell);
    if (!(value instanceof Unreadable)) return value;
    this.problems.push(`${column} ${quoted(cell)} ${value.reason}`);
    return undefined;
  }

  required<Value>(column: Column, read: CellReader<Value>): Value | undefined {
    if (!this.has(column)) this.problems.push(`${column} is missing.`);
    return this.optional(column, read);
  }
}
