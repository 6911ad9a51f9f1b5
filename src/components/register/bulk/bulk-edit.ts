import { correctionBar, LIMITS, type Asset, type BulkChange, type Records } from '@racetrack/domain';
import type { Submit } from '@/hooks/use-submit';
import { explainError } from '@/utils/explain-error';

export interface BulkOutcome {
  /** As they were before the change. */
  changed: Asset[];
  entryIds: string[];
  /** Why each of the others was left alone. Each reason names its asset. */
  reasons: string[];
}

function inBatches<Item>(items: readonly Item[]): Item[][] {
  const size = LIMITS.idsPerWrite;
  return Array.from({ length: Math.ceil(items.length / size) }, (_, n) =>
    items.slice(n * size, (n + 1) * size),
  );
}

/** Throws only while nothing has changed. After that, a failure is a reason, so that what did change can be undone. */
export async function changeAssets(
  submit: Submit,
  assets: readonly Asset[],
  change: BulkChange,
): Promise<BulkOutcome> {
  const outcome: BulkOutcome = { changed: [], entryIds: [], reasons: [] };
  for (const batch of inBatches(assets)) {
    try {
      const answer = await submit('asset.bulk', { assetIds: batch.map(({ id }) => id), change });
      const changedIds = new Set(answer.changedIds);
      outcome.changed.push(...batch.filter(({ id }) => changedIds.has(id)));
      outcome.entryIds.push(...answer.entryIds);
      outcome.reasons.push(...answer.refused.map(({ message }) => message));
    } catch (error) {
      if (outcome.changed.length === 0) throw error;
      outcome.reasons.push(...batch.map(({ code }) => `${code}: ${explainError(error)}`));
    }
  }
  return outcome;
}

async function correctEntries(submit: Submit, records: Records, entryIds: string[]): Promise<string[]> {
  const reasons: string[] = [];
  const standing = entryIds.filter((id) => {
    const entry = records.get('conditionEntry', id);
    // An entry that is absent never reached the register, because the server refused its asset.
    if (!entry) return false;
    const bar = correctionBar(entry, records.related('entriesOfAsset', entry.assetId));
    if (bar) reasons.push(`${records.get('asset', entry.assetId)?.code}: ${bar}`);
    return !bar;
  });
  for (const batch of inBatches(standing))
    await submit('condition.correct', { entryIds: batch, note: 'A change to many assets was undone.' });
  return reasons;
}

async function moveBack(
  submit: Submit,
  records: Records,
  moved: Asset[],
  toSectorId: string,
): Promise<string[]> {
  const reasons: string[] = [];
  const bySector = new Map<string, Asset[]>();
  for (const asset of moved) {
    if (records.get('asset', asset.id)?.sectorId !== toSectorId)
      reasons.push(`${asset.code} has been moved again since.`);
    else if (records.get('sector', asset.sectorId)?.archivedAt)
      reasons.push(`${asset.code}: its old sector has been archived since.`);
    else if (bySector.has(asset.sectorId)) bySector.get(asset.sectorId)?.push(asset);
    else bySector.set(asset.sectorId, [asset]);
  }
  const outcomes: BulkOutcome[] = [];
  for (const [sectorId, assets] of bySector)
    outcomes.push(await changeAssets(submit, assets, { kind: 'move', sectorId }));
  return reasons.concat(outcomes.flatMap((outcome) => outcome.reasons));
}

/** Takes back `change`, but nothing that anybody has done since. Resolves to the reasons for what stays changed. */
export async function undoChange(
  submit: Submit,
  records: Records,
  change: BulkChange,
  { changed, entryIds }: BulkOutcome,
): Promise<string[]> {
  if (change.kind === 'condition' || change.kind === 'check')
    return correctEntries(submit, records, entryIds);
  if (change.kind === 'move') return moveBack(submit, records, changed, change.sectorId);
  return (await changeAssets(submit, changed, { kind: change.kind === 'archive' ? 'restore' : 'archive' }))
    .reasons;
}
