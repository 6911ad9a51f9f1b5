import { Refusal } from '@racetrack/domain';
import chardet from 'chardet';
import iconv from 'iconv-lite';

/** `wanted` completes "Save it as …". */
export function decodeText(bytes: Buffer, wanted: string): string {
  const encoding = chardet.detect(bytes);
  const text = encoding && iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : null;
  if (text === null || text.includes('\0')) {
    throw new Refusal('bad_file', `This kind of file cannot be read. Save it as ${wanted}.`);
  }
  return text;
}

/** XLSX and KMZ files are ZIP archives. */
export function isZip(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}
