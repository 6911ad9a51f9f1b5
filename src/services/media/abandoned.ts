import type { SyncEngine } from '../engine';
import { storageKeys } from '../storage-keys';
import { askAboutMedia } from './send-capture';

/** Whether a half-filled form or a queued write may still attach it. */
async function isStillNamed({ storage, outbox, userId }: SyncEngine, mediaId: string): Promise<boolean> {
  const drafts = await storage.readMany(await storage.keys(storageKeys(userId).drafts));
  return JSON.stringify([drafts, outbox.writes]).includes(mediaId);
}

/**
 * Deletes uploaded media that no record took, because its form was abandoned. Only the device that made it can tell:
 * to the server, it looks the same as media whose finding is still waiting for a signal.
 * Resolves to whether the device is done with it.
 */
export async function deleteIfAbandoned(engine: SyncEngine, mediaId: string): Promise<boolean> {
  if (await isStillNamed(engine, mediaId)) return false;
  const path = `/media/${mediaId}`;
  const media = await askAboutMedia(engine, { method: 'GET', path });
  if (media?.owner === null) await askAboutMedia(engine, { method: 'DELETE', path });
  return true;
}
