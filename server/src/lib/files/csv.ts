import { groupDigits, Refusal } from '@racetrack/domain';
import { findHeader, TableBuilder, type Line, type Table, type TableShape } from '@racetrack/domain/files';
import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];
/** Parsed at a time, which bounds the memory that one row can take. No real row is as long. */
const CHUNK_CHARACTERS = 256 * 1024;
/** A spreadsheet can pad a file with empty rows down to its last, the 1,048,576th. */
const MOST_LINES = 1_100_000;
/** Enough to hold any title above the headings. */
const HEAD_LINES = 500;
/** The parser reads quotes only right after a separator, and so leaves them on `a, "b"`. */
const SPACE_THEN_QUOTES = /^ +"([^"]*)" *$/;

function toLine(line: number, fields: string[]): Line {
  return { line, cells: fields.map((field) => field.replace(SPACE_THEN_QUOTES, '$1').trim() || undefined) };
}

function linesSpanned(fields: string[]): number {
  let lines = 1;
  for (const field of fields) if (field.includes('\n')) lines += field.split('\n').length - 1;
  return lines;
}

/** The separator is the one under which the file's first lines name the most columns. */
function findLayout<Column extends string>(text: string, shape: TableShape<Column>) {
  const layouts = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, CHUNK_CHARACTERS), {
      delimiter,
      newline: '\n',
      preview: HEAD_LINES,
    });
    let next = 1;
    const lines = data.map((fields) => {
      const line = toLine(next, fields);
      next += linesSpanned(fields);
      return line;
    });
    const header = findHeader(shape, lines);
    return { delimiter, header, named: header?.places.size ?? 0, width: header?.cells.length ?? 0 };
  });
  return layouts.sort((a, b) => b.named - a.named || b.width - a.width)[0]!;
}

function brokenQuotes(line: number): Refusal {
  return new Refusal(
    'bad_file',
    `Line ${line} opens a quotation mark that does not close at the end of its cell. Remove it, or save the file again from a spreadsheet.`,
  );
}

export function readCsv<Column extends string>(written: string, shape: TableShape<Column>): Table<Column> {
  const text = written.replace(/\r\r?\n|\r/g, '\n');
  const { delimiter, header } = findLayout(text, shape);
  const builder = new TableBuilder(shape, header);
  let next = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_CHARACTERS,
    chunk({ data, errors, meta }: Papa.ParseResult<string[]>) {
      // An open quote swallows the rows after it, so the file is refused and not just its row.
      const brokenRow = errors[0]?.row;
      data.forEach((fields, row) => {
        if (row === brokenRow) throw brokenQuotes(next);
        const line = toLine(next, fields);
        builder.add(line);
        next += linesSpanned(fields);
      });
      if (data.length === 0 && text.length - meta.cursor >= CHUNK_CHARACTERS) {
        throw text.includes('"', meta.cursor)
          ? brokenQuotes(next)
          : new Refusal('too_large', `Line ${next} is too long.`);
      }
      if (next > MOST_LINES)
        throw new Refusal('too_large', `A file holds at most ${groupDigits(MOST_LINES)} lines.`);
    },
    complete() {},
  } as Papa.ParseConfig<string[]>);
  return builder.finish();
}
