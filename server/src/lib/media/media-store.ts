import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { groupDigits, Refusal, type Media } from '@racetrack/domain';
import { HOUR_MS } from '../clock';
import { syncFolder } from '../disk';
import { checkedType } from './content-type';
import { thumbnailOf } from './thumbnail';

type Stored = Pick<Media, 'id' | 'storagePath'>;

export function checkLength(length: number, { sizeBytes }: Media): void {
  const announced = `${groupDigits(sizeBytes)} bytes were announced`;
  if (length > sizeBytes) throw new Refusal('too_large', `The upload is too large: ${announced}.`);
  if (length < sizeBytes)
    throw new Refusal('bad_file', `The upload is incomplete: ${announced}, and ${groupDigits(length)} came.`);
}

/** The files under `DATA_DIR/media`, which several instances may share. A file is whole or absent. */
export class MediaStore {
  private readonly root: string;
  private readonly incoming: string;

  constructor(dataDir: string) {
    this.root = join(dataDir, 'media');
    this.incoming = join(this.root, 'incoming');
  }

  pathOf({ storagePath }: Stored): string {
    return join(this.root, storagePath);
  }

  /** Resolves once the content is on disk, to its checked type and its hash. The first whole upload stands. */
  async receive(media: Media, body: AsyncIterable<Buffer>): Promise<{ mime: string; hash: string }> {
    const path = this.pathOf(media);
    const hash = createHash('sha256');
    await this.withTemporary(async (temporary) => {
      const file = await open(temporary, 'wx');
      try {
        let length = 0;
        for await (const chunk of body) {
          if ((length += chunk.length) > media.sizeBytes) break;
          hash.update(chunk);
          // Unlike `write`, this does not stop short on a disk that is nearly full.
          await file.appendFile(chunk);
        }
        checkLength(length, media);
        await file.sync();
      } finally {
        await file.close();
      }
      await checkedType(temporary, media);
      await mkdir(dirname(path), { recursive: true });
      // A rename would replace what a rival upload has just stored. A link fails, on any instance.
      await link(temporary, path).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'EEXIST') throw error;
      });
    });
    await Promise.all([dirname(path), this.root].map(syncFolder));
    return { mime: await checkedType(path, media), hash: hash.digest('base64url') };
  }

  /** The path of a photo's small JPEG, which is made at first use. */
  async thumbnail(media: Stored): Promise<string> {
    const path = this.thumbnailPath(media);
    if (existsSync(path)) return path;
    const jpeg = await thumbnailOf(this.pathOf(media));
    await this.withTemporary(async (temporary) => {
      await writeFile(temporary, jpeg, { flush: true });
      await mkdir(dirname(path), { recursive: true });
      await rename(temporary, path);
    });
    return path;
  }

  async remove(media: Stored): Promise<void> {
    for (const path of [this.pathOf(media), this.thumbnailPath(media)]) await rm(path, { force: true });
  }

  /** Clears what a crash left. A live upload is never silent for as long as an hour. */
  async clearStaleUploads(): Promise<void> {
    for (const name of existsSync(this.incoming) ? await readdir(this.incoming) : []) {
      const path = join(this.incoming, name);
      const writtenAt = (await stat(path).catch(() => undefined))?.mtimeMs ?? Infinity;
      if (Date.now() - writtenAt > HOUR_MS) await rm(path, { force: true });
    }
  }

  private thumbnailPath({ id }: Stored): string {
    return join(this.root, 'thumbnails', `${id}.jpg`);
  }

  private async withTemporary(work: (path: string) => Promise<void>): Promise<void> {
    await mkdir(this.incoming, { recursive: true });
    const path = join(this.incoming, randomUUID());
    await work(path).finally(() => rm(path, { force: true }));
  }
}
