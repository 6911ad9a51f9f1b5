import { planeAt, positionOf } from '../geometry/plane';
import type { Asset, LatLng } from '../records/types';
import { compareText, naturalKey } from '../text';
import { CONDITION_RANK, type AssetSort } from '../vocabulary';
import { cachedBy, cachedByLatest } from './cache';
import type { Places } from './places';
import type { AssetRegister } from './register';
import { incrementalSorter } from './sorter';

export const codeOrderKey = cachedBy((asset: Asset) => naturalKey(asset.code));

const byId = (a: Asset, b: Asset): number => compareText(a.id, b.id);
const byCode = (a: Asset, b: Asset): number => compareText(codeOrderKey(a), codeOrderKey(b)) || byId(a, b);

/** A circuit's `Places` outlives its saves, so it is what holds the sorters and their last orders. */
const sortersOf = cachedBy((places: Places) => ({
  code: incrementalSorter(codeOrderKey, byId),
  // Without metres of its own, an asset stands at the start of its sector.
  lap: incrementalSorter(
    (asset: Asset) => places.lapPositionOf(asset)?.distanceM ?? places.sectorOf(asset)?.startM ?? 0,
    byCode,
  ),
}));

const nearestSorter = cachedByLatest((_: Places, lat: number, lng: number) => {
  const plane = planeAt({ lat, lng });
  return incrementalSorter((asset: Asset) => {
    const position = positionOf(asset);
    if (!position) return Infinity;
    const { x, y } = plane.toPoint(position);
    return x * x + y * y;
  }, byCode);
});

/** Puts lower ranks first and keeps the order within each. An asset with no rank is dropped. */
export function inRanks(assets: readonly Asset[], rankOf: (asset: Asset) => number | null): Asset[] {
  const ranks: Asset[][] = [];
  for (const asset of assets) {
    const rank = rankOf(asset);
    if (rank !== null) (ranks[rank] ??= []).push(asset);
  }
  return ([] as Asset[]).concat(...ranks.filter(Boolean));
}

const worstFirst = cachedBy((assets: readonly Asset[]) =>
  inRanks(assets, ({ condition }) => CONDITION_RANK.failed - CONDITION_RANK[condition]),
);

/** Assets of one condition follow the lap, as do all when sorted by `nearest` with no position to be near. */
export function sortAssets(
  { assets, places }: AssetRegister,
  sort: AssetSort,
  near?: LatLng | null,
): readonly Asset[] {
  if (sort === 'code') return sortersOf(places).code(assets);
  if (sort === 'nearest' && near) return nearestSorter(places, near.lat, near.lng)(assets);
  const inLapOrder = sortersOf(places).lap(assets);
  return sort === 'worst' ? worstFirst(inLapOrder) : inLapOrder;
}
