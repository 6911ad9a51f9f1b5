import { Refusal } from '@racetrack/domain';
import chardet from 'chardet';
import iconv from 'iconv-lite';

/** Detection reads all it is given many times over, and the server answers nobody meanwhile. */
const SAMPLE_BYTES = 128 * 1024;

/** Plain ASCII says nothing of the encoding, so the sample is taken around the first other byte. */
function tellingPart(bytes: Buffer): Buffer {
  const first = bytes.toString('latin1').search(/[\x80-\xff]/);
  // In whole steps, which keeps the units of UTF-16 and UTF-32 aligned.
  const start = Math.max(0, Math.floor(first / SAMPLE_BYTES) - 1) * SAMPLE_BYTES;
  return bytes.subarray(start, start + 3 * SAMPLE_BYTES);
}

/** `wanted` completes "Save it as …". */
export function decodeText(bytes: Buffer, wanted: string): string {
  const encoding = chardet.detect(tellingPart(bytes));
  const text = encoding && iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : null;
  if (text === null || text.includes('\0')) {
    throw new Refusal('bad_file', `The file holds something other than text. Save it as ${wanted}.`);
  }
  return text;
}

/** XLSX and KMZ files are ZIP archives. */
export function isZip(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}
