import { mediaStoragePath } from '@racetrack/domain';
import type { Database } from '../../db/tables';
import type { MediaStore } from './media-store';

/** Removes the files of deleted media: of one item, or of all, in case a crash came between commit and removal. */
export async function removeDeletedFiles(db: Database, store: MediaStore, mediaId?: string): Promise<void> {
  const deleted = db
    .selectFrom('records')
    .select(['id', 'circuit_id'])
    .where('entity', '=', 'media')
    .where('json', 'is', null);
  for (const { id, circuit_id } of await (mediaId ? deleted.where('id', '=', mediaId) : deleted).execute())
    await store.remove({ id, storagePath: mediaStoragePath(circuit_id, id) });
}

export async function sweepMedia(db: Database, store: MediaStore): Promise<void> {
  await store.clearStaleUploads();
  await removeDeletedFiles(db, store);
}
