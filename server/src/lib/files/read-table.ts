import { Refusal } from '@racetrack/domain';
import type { Table, TableShape } from '@racetrack/domain/files';
import { readCsv } from './csv';
import { decodeText, isZip } from './text';

/** How Office's older files begin, and newer ones that have a password. */
const OFFICE_CONTAINER = 'd0cf11e0';

/** Reads CSV or XLSX, whichever the content is. */
export async function readTable<Column extends string>(
  bytes: Buffer,
  shape: TableShape<Column>,
): Promise<Table<Column>> {
  if (isZip(bytes)) return (await import('./xlsx')).readXlsx(bytes, shape);
  if (bytes.toString('hex', 0, 4) === OFFICE_CONTAINER) {
    throw new Refusal(
      'bad_file',
      'This is an old XLS workbook, or one with a password. Save it as XLSX or CSV, with no password.',
    );
  }
  return readCsv(await decodeText(bytes, 'CSV or XLSX'), shape);
}
