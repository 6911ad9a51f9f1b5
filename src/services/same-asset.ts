import { foldText, type Asset, type InputOf } from '@racetrack/domain';
import type { Backend } from './backend/types';
import type { SyncEngine } from './engine';
import type { QueuedWrite } from './outbox/queued-write';

/** The asset in use that holds the code of a refused new one. Two people may have added the same barrier. */
export function namesakeOf(engine: SyncEngine<Backend>, write: QueuedWrite): Asset | undefined {
  if (write.name !== 'asset.create') return undefined;
  const holders = engine
    .circuit(write.circuitId)
    .current()
    .related('assetsByCode', foldText(String(write.input.code)));
  return holders.find(({ archivedAt }) => !archivedAt);
}

/** Gives up a refused new asset, and hands its photos, findings and conditions to the one that was there first. */
export async function mergeInto(
  engine: SyncEngine<Backend>,
  write: QueuedWrite,
  { id: assetId }: Asset,
): Promise<void> {
  const { mediaIds = [] } = write.input as InputOf<'asset.create'>;
  if (mediaIds.length > 0) await engine.submit(write.circuitId, 'asset.update', { assetId, mediaIds });
  await engine.outbox.discard(write.key, assetId);
}
