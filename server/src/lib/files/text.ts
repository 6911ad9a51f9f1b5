import { Refusal } from '@racetrack/domain';
import iconv from 'iconv-lite';
import { detectEncoding } from './detect-encoding';

/** `wanted` completes "Save it as …". */
export async function decodeText(bytes: Buffer, wanted: string): Promise<string> {
  const encoding = await detectEncoding(bytes);
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : null;
  if (text === null || text.includes('\0')) {
    throw new Refusal('bad_file', `The file holds something other than text. Save it as ${wanted}.`);
  }
  return text;
}

/** XLSX and KMZ files are ZIP archives. */
export function isZip(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}
