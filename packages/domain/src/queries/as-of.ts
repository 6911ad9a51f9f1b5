import type { Records } from '../records/store';
import type { Action, Asset, AssetEdit, ConditionEntry, Timestamp } from '../records/types';
import { inRecordedOrder, standingsOver } from '../standing';
import { cachedByLatest } from './cache';

/** Records as they stood just before `end`. What counts is when a thing was recorded, not when it was seen. */

const rewind = cachedByLatest(
  (asset: Asset, end: Timestamp, entries: readonly ConditionEntry[], edits: readonly AssetEdit[]) => {
    const standing = standingsOver(entries.filter(({ at }) => at < end)).at(-1);
    if (!standing) return null;
    const laterEdits = inRecordedOrder(edits.filter(({ at }) => at >= end));
    return laterEdits.reduceRight<Asset>((past, { before }) => ({ ...past, ...before }), {
      ...asset,
      ...standing,
    });
  },
);

/** Each has the condition, last check and details that it had then. Its revision and updater stay today's. */
export function assetsBefore(records: Records, end: Timestamp): Asset[] {
  const assets: Asset[] = [];
  for (const asset of records.all('asset')) {
    if (asset.createdAt >= end) continue;
    const past =
      asset.updatedAt < end
        ? asset
        : rewind(
            asset,
            end,
            records.related('entriesOfAsset', asset.id),
            records.related('editsOfAsset', asset.id),
          );
    if (past) assets.push(past);
  }
  return assets;
}

/** Each has the status that it had then. */
export function actionsBefore(records: Records, end: Timestamp): Action[] {
  return records
    .all('action')
    .filter(({ createdAt }) => createdAt < end)
    .map((action) => ({
      ...action,
      status: action.history.filter(({ at, recordedAt = at }) => recordedAt < end).pop()?.status ?? 'open',
    }));
}
