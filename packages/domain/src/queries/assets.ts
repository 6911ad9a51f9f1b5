import type { Records } from '../records/store';
import type { Asset } from '../records/types';
import { compareText, foldText, looseKey, naturalKey } from '../text';
import type { AssetType, Condition } from '../vocabulary';

/** An empty or absent list lets every value through. */
export interface AssetQuery {
  types?: readonly AssetType[];
  sectorIds?: readonly string[];
  conditions?: readonly Condition[];
  q?: string;
  /** Archived assets only. Otherwise they are left out. */
  archived?: boolean;
}

/** Caches a value for as long as the record or list that it came from lives. Neither is ever changed in place. */
export function cachedBy<Source extends object, Value>(
  derive: (source: Source) => Value,
): (source: Source) => Value {
  const cache = new WeakMap<Source, Value>();
  return (source) => {
    let value = cache.get(source);
    if (value === undefined) cache.set(source, (value = derive(source)));
    return value;
  };
}

export const codeOrderKey = cachedBy((asset: Asset) => naturalKey(asset.code));
const searchKeys = cachedBy(({ code, notes }: Asset) => ({
  code: foldText(code),
  loose: looseKey(code),
  notes: foldText(notes),
}));

const inCodeOrder = cachedBy((assets: readonly Asset[]): readonly Asset[] =>
  assets
    .map((asset) => ({ asset, key: codeOrderKey(asset) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ asset }) => asset),
);

/** How well an asset answers the search: 0 is its very code, higher is looser, and null is no match. */
export function searchRanker(q: string): (asset: Asset) => number | null {
  const [text, loose] = [foldText(q), looseKey(q)];
  return (asset) => {
    const keys = searchKeys(asset);
    if (keys.code === text) return 0;
    if (loose && keys.loose === loose) return 1;
    if (keys.code.includes(text) || (loose && keys.loose.includes(loose))) return 2;
    return keys.notes.includes(text) ? 3 : null;
  };
}

/** In natural code order, with a search's best matches first. */
export function selectAssets(
  records: Records,
  { types, sectorIds, conditions, q, archived = false }: AssetQuery,
): Asset[] {
  const lets = <Value>(values: readonly Value[] | undefined, value: Value): boolean =>
    !values?.length || values.includes(value);
  const selected = inCodeOrder(records.all('asset')).filter(
    (asset) =>
      (asset.archivedAt !== null) === archived &&
      lets(conditions, asset.condition) &&
      lets(types, asset.type) &&
      lets(sectorIds, asset.sectorId),
  );
  if (!q?.trim()) return selected;
  const rankOf = searchRanker(q);
  const byRank: Asset[][] = [];
  for (const asset of selected) {
    const rank = rankOf(asset);
    if (rank !== null) (byRank[rank] ??= []).push(asset);
  }
  return byRank.flat();
}
