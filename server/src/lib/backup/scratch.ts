import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';

/** Lends a private folder inside `parent`, so that what is made in it can be renamed into place. */
export async function withScratchFolder<Result>(
  parent: string,
  use: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(parent, '.racetrack-scratch-'));
  const remove = () => rmSync(folder, { recursive: true, force: true });
  // An interrupted command exits without reaching `finally`.
  process.once('exit', remove);
  try {
    return await use(folder);
  } finally {
    process.off('exit', remove);
    remove();
  }
}
