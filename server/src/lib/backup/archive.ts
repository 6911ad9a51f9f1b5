import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readFile, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { extract, pack } from 'tar-stream';
import { SetupError } from '../settings';

/** A backup is a plain tar of a data folder, closed by this list, which `sha256sum -c` can check too. */
const CHECKSUMS = 'SHA256SUMS';
/** No segment starts with a dot, so no entry can leave the folder that it is unpacked into. */
const SAFE_NAME = /^\w[\w.-]*(\/\w[\w.-]*)*$/;
const OWNER_ONLY = 0o600;

type Chunks = AsyncIterable<Uint8Array>;

/** Passes an entry's bytes on, and then adds its line to `lines`. */
async function* summed(name: string, chunks: Chunks, lines: string[]): Chunks {
  const hash = createHash('sha256');
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
  lines.push(`${hash.digest('hex')}  ${name}\n`);
}

/** Copies an open file into the archive, and closes it. */
export type AddFile = (name: string, file: FileHandle) => Promise<void>;

/** Resolves once the archive is on the disk. Only its owner can read it. */
export async function writeArchive<Result>(
  path: string,
  fill: (add: AddFile) => Promise<Result>,
): Promise<Result> {
  const tar = pack();
  const lines: string[] = [];
  async function fillAndClose(): Promise<Result> {
    try {
      const result = await fill(async (name, file) => {
        const { size, mtime } = await file.stat();
        const entry = tar.entry({ name, size, mtime, mode: OWNER_ONLY });
        await pipeline(summed(name, file.createReadStream(), lines), entry as never);
      });
      tar.entry({ name: CHECKSUMS, mode: OWNER_ONLY }, lines.join(''));
      tar.finalize();
      return result;
    } catch (error) {
      tar.destroy(error as Error);
      throw error;
    }
  }
  const output = createWriteStream(path, { mode: OWNER_ONLY, flush: true });
  const [, result] = await Promise.all([pipeline(tar as Chunks, output), fillAndClose()]);
  return result;
}

/** Unpacks into an empty folder, checks every byte against the list, and gives the names of the files. */
export async function unpackArchive(path: string, folder: string): Promise<string[]> {
  const damaged = (reason: string) => new SetupError(`${path} is not a whole Racetrack backup: ${reason}`);
  const tar = extract();
  const names = new Set<string>();
  const lines: string[] = [];
  async function unpackEntries(): Promise<void> {
    for await (const entry of tar) {
      const { name, type } = entry.header;
      if (type !== 'file' || !SAFE_NAME.test(name) || names.has(name))
        throw damaged(`it holds ${JSON.stringify(name)}.`);
      names.add(name);
      await mkdir(dirname(join(folder, name)), { recursive: true, mode: 0o700 });
      const chunks = name === CHECKSUMS ? (entry as Chunks) : summed(name, entry as Chunks, lines);
      await pipeline(chunks, createWriteStream(join(folder, name), { mode: OWNER_ONLY, flush: true }));
    }
  }

  const outcomes = await Promise.allSettled([
    unpackEntries(),
    pipeline(createReadStream(path), tar as never),
  ]);
  const faults = outcomes.flatMap((outcome) =>
    outcome.status === 'rejected' ? [outcome.reason as Error] : [],
  );
  // Those of the file system have a `syscall`, and tell the operator more than "damaged" would.
  const [fault] = faults;
  if (fault)
    throw faults.find((one) => one instanceof SetupError || 'syscall' in one) ?? damaged(fault.message);

  if (!names.delete(CHECKSUMS)) throw damaged('it ends before its list of checksums.');
  const listed = await readFile(join(folder, CHECKSUMS), 'utf8');
  if (listed !== lines.join('')) throw damaged('its contents differ from its checksums.');
  return [...names];
}
