import { describePlace } from '../geometry/place';
import { positionOf } from '../geometry/plane';
import type { LapPosition, Track } from '../geometry/track';
import type { Asset, Sector } from '../records/types';
import { cachedBy, cachedByLatest } from './cache';

/** Where a circuit's assets are. Each asset is located once, however many screens ask. */
export interface Places {
  sectorOf(asset: Asset): Sector | undefined;
  /** Null for an asset that is not placed, and for all while the circuit has no outline. */
  lapPositionOf(asset: Asset): LapPosition | null;
  /** "T1 · driver's right · 412 m", "T1 · right · 412 m" when short, or "T1 · not placed". */
  describe(asset: Asset, options?: { short?: boolean }): string;
}

/** `sectors` is the whole table, archived ones too. The same object comes back for the same two. */
export const placesOf = cachedByLatest((sectors: readonly Sector[], track: Track | null): Places => {
  const sectorsById = new Map(sectors.map((sector) => [sector.id, sector]));
  const sectorOf = (asset: Asset): Sector | undefined => sectorsById.get(asset.sectorId);
  const lapPositionOf = cachedBy((asset: Asset) => {
    const position = positionOf(asset);
    return track && position && track.locate(position, sectorOf(asset));
  });
  return {
    sectorOf,
    lapPositionOf,
    describe(asset, options) {
      const place = describePlace(sectorOf(asset), lapPositionOf(asset), options);
      return positionOf(asset) ? place : `${place} · not placed`;
    },
  };
});
