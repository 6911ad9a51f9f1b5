import { LIMITS, Refusal } from '@racetrack/domain';
import { Unzip, UnzipInflate } from 'fflate';

/** Deflate expands by 1,032 times at most, so one slice cannot pass the limit by much. */
const SLICE_BYTES = 8 * 1024;
const MOST_PARTS = 5_000;

/** The wanted parts of an archive. Counts the bytes as they come out, since an archive can misstate its sizes. */
export function unzipParts(archive: Buffer, isWanted: (name: string) => boolean): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let [unpackedBytes, partCount] = [0, 0];
  const tooLarge = () =>
    new Refusal(
      'too_large',
      `Unpacked, the file is over the limit of ${LIMITS.unpackedFileBytes / 2 ** 20} MB.`,
    );
  const unzip = new Unzip((part) => {
    if (++partCount > MOST_PARTS) throw new Refusal('too_large', 'The file has too many parts.');
    if (!isWanted(part.name)) return;
    if (unpackedBytes + (part.originalSize ?? 0) > LIMITS.unpackedFileBytes) throw tooLarge();
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      if ((unpackedBytes += chunk.length) > LIMITS.unpackedFileBytes) throw tooLarge();
      chunks.push(chunk);
      if (isLast) parts.set(part.name, Buffer.concat(chunks.splice(0)));
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  try {
    for (let at = 0; at < archive.length; at += SLICE_BYTES) {
      unzip.push(archive.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= archive.length);
    }
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal('bad_file', 'The file is damaged or cut short. Save it again.');
  }
  return parts;
}
