import { Refusal } from '../refusal';
import { groupDigits } from '../text';

/** From the lines of a CSV file or a worksheet to rows under known columns. */

/** Only a workbook has numbers and dates. Text is trimmed and never empty. */
export type Cell = string | number | Date;

export interface Line {
  /** Counted from 1, as an editor or a spreadsheet shows it. */
  line: number;
  cells: readonly (Cell | undefined)[];
}

export interface TableShape<Column extends string> {
  /** What a message calls such a file. */
  noun: string;
  /** Each column, with the other headings that mean it. */
  columns: Record<Column, readonly string[]>;
  /** The columns of a complete file. */
  expected: readonly Column[];
  /** Those of them without which no row can be read. */
  essential: readonly Column[];
  maxRows: number;
}

export interface Row<Column extends string> {
  line: number;
  cells: Partial<Record<Column, Cell>>;
  /** It has values to the right of the last heading, so its cells may have slipped. */
  overflows: boolean;
}

export interface Table<Column extends string> {
  columns: Column[];
  ignoredColumns: string[];
  rows: Row<Column>[];
  /** The worksheet that was read, where a workbook has several. */
  sheet?: string;
}

export interface Header<Column extends string> extends Line {
  /** The position of each column that it names. */
  places: Map<Column, number>;
  repeated?: Column;
}

/** A title, a legend and the like may fill this many lines above the headings. */
export const HEADER_SEARCH_LINES = 100;
const QUOTED_CHARACTERS = 40;
const LISTED_HEADINGS = 12;

/** What remains of a heading or a label once case, spacing and punctuation are set aside. */
export function wordKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '');
}

/** A Japanese or Chinese keyboard types digits and their marks at full width. */
export function halfWidth(text: string): string {
  return text.replace(/[！-～]/g, (character) => character.normalize('NFKC'));
}

/** A cell as a message shows it. */
export function quoted(cell: Cell): string {
  const text = cell instanceof Date ? (cell.toJSON() ?? 'date').replace('T00:00:00.000Z', '') : String(cell);
  return `“${text.length > QUOTED_CHARACTERS ? `${text.slice(0, QUOTED_CHARACTERS)}…` : text}”`;
}

/** "a", "a and b", "a, b and c". */
export function listed(items: readonly string[], joint = 'and'): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} ${joint} ${items.at(-1)}`;
}

function isBlank({ cells }: Line): boolean {
  return cells.every((cell) => cell === undefined);
}

function asHeader<Column extends string>(shape: TableShape<Column>, line: Line): Header<Column> {
  const keys = line.cells.map((cell) => (typeof cell === 'string' ? wordKey(cell) : ''));
  const header: Header<Column> = { ...line, places: new Map() };
  for (const column of Object.keys(shape.columns) as Column[]) {
    const key = [column, ...shape.columns[column]].map(wordKey).find((name) => keys.includes(name));
    if (key === undefined) continue;
    header.places.set(column, keys.indexOf(key));
    if (keys.lastIndexOf(key) !== keys.indexOf(key)) header.repeated = column;
  }
  return header;
}

/** The line that names the most columns. Where none names any, the fullest, for the message. */
export function findHeader<Column extends string>(
  shape: TableShape<Column>,
  lines: readonly Line[],
): Header<Column> | undefined {
  const candidates = lines.filter((line) => !isBlank(line)).slice(0, HEADER_SEARCH_LINES);
  const filled = ({ cells, places }: Header<Column>): number =>
    places.size ? 0 : cells.filter(Boolean).length;
  return candidates
    .map((line) => asHeader(shape, line))
    .sort((a, b) => b.places.size - a.places.size || filled(b) - filled(a))[0];
}

/** Names the expected columns that the file lacks, and the headings that it has in their place. */
export function lackingColumns<Column extends string>(
  shape: TableShape<Column>,
  present: readonly Column[],
  otherHeadings: readonly string[],
): Refusal {
  const missing = shape.expected.filter((column) => !present.includes(column));
  const others = otherHeadings.slice(0, LISTED_HEADINGS);
  return new Refusal(
    'bad_file',
    `The file lacks the ${missing.length === 1 ? 'column' : 'columns'} ${listed(missing)}.` +
      (others.length > 0
        ? ` It has ${listed(others.map(quoted))}, which a ${shape.noun} does not use.`
        : '') +
      ' Rename the headings, or start from the template.',
  );
}

export function tooManyRows({ noun, maxRows }: TableShape<string>): Refusal {
  return new Refusal('too_large', `A ${noun} file holds at most ${groupDigits(maxRows)} rows.`);
}

/** Takes a file's lines one by one, and refuses as soon as they are too many. */
export class TableBuilder<Column extends string> {
  private readonly header: Header<Column>;
  private readonly places: [Column, number][];
  private readonly rows: Row<Column>[] = [];
  private readonly unheaded: number[];
  private readonly unheadedInUse = new Set<number>();

  constructor(
    private readonly shape: TableShape<Column>,
    header: Header<Column> | undefined,
  ) {
    if (!header)
      throw new Refusal('bad_file', `The file is empty. It needs the columns ${listed(shape.expected)}.`);
    this.header = header;
    this.places = Array.from(header.places);
    this.unheaded = header.cells.flatMap((cell, n) => (cell === undefined ? [n] : []));
    if (!shape.essential.every((column) => header.places.has(column))) {
      throw lackingColumns(shape, Array.from(header.places.keys()), this.otherHeadings());
    }
    if (header.repeated) {
      throw new Refusal(
        'bad_file',
        `Line ${header.line} has two ${header.repeated} columns. Rename or delete one.`,
      );
    }
  }

  add(source: Line): void {
    const { header, places, rows, shape } = this;
    const { line, cells } = source;
    // Reports repeat their headings on each page.
    if (line <= header.line || isBlank(source) || places.every(([, n]) => cells[n] === header.cells[n]))
      return;
    if (rows.length === shape.maxRows) throw tooManyRows(shape);
    const row: Row<Column> = { line, cells: {}, overflows: false };
    for (const [column, n] of places) row.cells[column] = cells[n];
    for (let n = header.cells.length; n < cells.length; n++) row.overflows ||= cells[n] !== undefined;
    for (const n of this.unheaded) if (cells[n] !== undefined) this.unheadedInUse.add(n);
    rows.push(row);
  }

  finish(): Table<Column> {
    const unheaded = Array.from(this.unheadedInUse, (n) => `column ${n + 1} (no heading)`);
    const columns = Array.from(this.header.places.keys());
    return { columns, ignoredColumns: [...this.otherHeadings(), ...unheaded], rows: this.rows };
  }

  private otherHeadings(): string[] {
    const read = new Set(this.header.places.values());
    return this.header.cells.flatMap((cell, n) => (cell === undefined || read.has(n) ? [] : [String(cell)]));
  }
}
