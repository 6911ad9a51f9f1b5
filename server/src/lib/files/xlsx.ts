import { Refusal } from '@racetrack/domain';
import {
  findHeader,
  HEADER_SEARCH_LINES,
  listed,
  quoted,
  TableBuilder,
  tooManyRows,
  type Cell,
  type Line,
  type Table,
  type TableShape,
} from '@racetrack/domain/files';
import { zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/node';
import { unzipParts } from './unzip';

/** The library pads each sheet to a full grid, so one value in a far corner could take all the memory there is. */
const MOST_GRID_CELLS = 6_000_000;
const ROW_OR_CELL = /<(?:[^\s<>:]+:)?(row|c)(\s[^<]*)/g;
const REFERENCE = /\sr\s*=\s*["']([^"']*)/;
const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g;

const damaged = () => new Refusal('bad_file', 'The workbook cannot be read. Save it again as XLSX or CSV.');

function measureSheet(xml: string): { gridCells: number; filledRows: number } {
  let [lastRow, lastFilledRow, lastFilledColumn, filledRows] = [0, 0, 0, 0];
  for (const [, tag, attributes] of xml.matchAll(ROW_OR_CELL)) {
    const reference = REFERENCE.exec(attributes!)?.[1];
    if (reference === undefined) continue;
    const [, letters, row] = /^([A-Z]{0,3})(\d{1,7})$/.exec(reference) ?? [];
    if (!row) throw damaged();
    lastRow = Math.max(lastRow, Number(row));
    if (tag === 'row' || attributes!.trimEnd().endsWith('/>')) continue;
    if (lastRow > lastFilledRow) filledRows++;
    lastFilledRow = lastRow;
    let column = 0;
    for (const letter of letters!) column = column * 26 + letter.charCodeAt(0) - 64;
    lastFilledColumn = Math.max(lastFilledColumn, column);
  }
  return { gridCells: lastRow + lastFilledRow * lastFilledColumn, filledRows };
}

/** The library bounds nothing, so it is given an archive of parts that have been measured. */
function vetted(bytes: Buffer, shape: TableShape<string>): Buffer {
  const parts = unzipParts(bytes, (name) => /^xl\/.*\.xml(\.rels)?$/.test(name));
  if (!parts.has('xl/workbook.xml')) {
    throw new Refusal('bad_file', 'This is not an XLSX workbook. Save it as XLSX or CSV.');
  }
  let gridCells = 0;
  for (const [name, part] of parts) {
    if (!part.includes('sheetData')) continue;
    const xml = part.toString('latin1');
    const sheet = measureSheet(xml);
    if (sheet.filledRows > shape.maxRows + HEADER_SEARCH_LINES) throw tooManyRows(shape);
    if ((gridCells += sheet.gridCells) > MOST_GRID_CELLS) {
      throw new Refusal(
        'too_large',
        'The workbook spans too many cells. Copy the table alone into a new one.',
      );
    }
    // The library reads #N/A as an empty cell, which would pass for "no change". As text, it rejects its row.
    const withErrorsAsText = xml.replace(ERROR_CELL, '$1str');
    if (withErrorsAsText.length > xml.length) parts.set(name, Buffer.from(withErrorsAsText, 'latin1'));
  }
  const archive = zipSync(Object.fromEntries(parts), { level: 0 });
  return Buffer.from(archive.buffer, archive.byteOffset, archive.length);
}

function toCell(value: unknown): Cell | undefined {
  return typeof value === 'boolean'
    ? String(value).toUpperCase()
    : ((value ?? undefined) as Cell | undefined);
}

const toLine = (values: unknown[], n: number): Line => ({ line: n + 1, cells: values.map(toCell) });

export async function readXlsx<Column extends string>(
  bytes: Buffer,
  shape: TableShape<Column>,
): Promise<Table<Column>> {
  const workbook: Sheet[] = await readXlsxFile(vetted(bytes, shape)).catch(() => Promise.reject(damaged()));
  const sheets = workbook
    .map(({ sheet, data }) => {
      const header = findHeader(shape, data.slice(0, HEADER_SEARCH_LINES).map(toLine));
      const isComplete =
        header && data.length > header.line && shape.expected.every((column) => header.places.has(column));
      return { sheet, data, header, isComplete, named: header?.places.size ?? -1 };
    })
    .sort((a, b) => b.named - a.named);
  const complete = sheets.filter(({ isComplete }) => isComplete);
  if (complete.length > 1) {
    const names = listed(complete.map(({ sheet }) => quoted(sheet)));
    throw new Refusal(
      'bad_file',
      `The sheets ${names} each hold a ${shape.noun}. Save the one to import by itself.`,
    );
  }
  const chosen = complete[0] ?? sheets[0];
  const builder = new TableBuilder(shape, chosen?.header);
  chosen?.data.forEach((values, n) => builder.add(toLine(values, n)));
  return { ...builder.finish(), sheet: sheets.length > 1 ? chosen?.sheet : undefined };
}
