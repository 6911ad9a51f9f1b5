/** Writing CSV, and the guard that keeps users' text from running in a spreadsheet. */

export type CsvValue = string | number | null | undefined;

/** Text that already looks guarded is guarded again, so that taking one apostrophe off always gives it back. */
const WOULD_RUN = /^'*[=+\-@\t\r＝＋－＠]/;
/** Also the separators of other countries, where a spreadsheet would split the cell. */
const NEEDS_QUOTES = /[",;\t\r\n]/;

/** Without this mark, Excel reads UTF-8 as the computer's own code page. */
const CSV_START = '\uFEFF';

function csvCell(value: CsvValue): string {
  if (typeof value !== 'string') return String(value ?? '');
  const text = WOULD_RUN.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

export function csvLine(values: readonly CsvValue[]): string {
  return `${values.map(csvCell).join(',')}\r\n`;
}

export function csvText(rows: readonly (readonly CsvValue[])[]): string {
  return CSV_START + rows.map(csvLine).join('');
}

/** Takes off our guard, or the `="007"` in which other programs protect leading zeros. */
export function unguarded(text: string): string {
  if (text.startsWith("'")) return WOULD_RUN.test(text) ? text.slice(1) : text;
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

/** A name that every file system takes. Such systems count bytes, and a letter can need three. */
export function csvFileName(title: string): string {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? ['table'];
  return `${Array.from(words.join('-').toLowerCase()).slice(0, 60).join('')}.csv`;
}
