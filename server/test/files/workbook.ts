import { strToU8, zipSync } from 'fflate';

/** `{ xml }` is a cell's attributes and content as they stand in the file. */
export type SheetCell = string | number | Date | null | { xml: string };

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DAYS_FROM_1900_TO_1970 = 25_569;

function cellXml(cell: SheetCell, reference: string): string {
  if (cell === null) return '';
  const start = `<c r="${reference}"`;
  if (typeof cell === 'number') return `${start}><v>${cell}</v></c>`;
  if (cell instanceof Date)
    return `${start} s="1"><v>${cell.getTime() / 86_400_000 + DAYS_FROM_1900_TO_1970}</v></c>`;
  if (typeof cell === 'object') return `${start} ${cell.xml}</c>`;
  return `${start} t="inlineStr"><is><t>${cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></is></c>`;
}

function rowsXml(rows: SheetCell[][]): string {
  const cellsOf = (row: SheetCell[], line: number) =>
    row.map((cell, n) => cellXml(cell, String.fromCharCode(65 + n) + line)).join('');
  return rows.map((row, n) => `<row r="${n + 1}">${cellsOf(row, n + 1)}</row>`).join('');
}

/** A small XLSX file. A sheet is its rows, or the XML of its rows. */
export function workbookOf(sheets: Record<string, SheetCell[][] | string>): Buffer {
  const each = (write: (name: string, n: number) => string) => Object.keys(sheets).map(write).join('');
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${each((_, n) => `<Relationship Id="s${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n + 1}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  Object.values(sheets).forEach((rows, n) => {
    const data = typeof rows === 'string' ? rows : rowsXml(rows);
    parts[`xl/worksheets/sheet${n + 1}.xml`] =
      `<worksheet ${MAIN}><sheetData>${data}</sheetData></worksheet>`;
  });
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))),
  );
}
