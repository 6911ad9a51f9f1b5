import type { Sector } from '../records/types';

/** A part of the lap. A start above the end wraps the start line. */
export type LapRange = Pick<Sector, 'startM' | 'endM'>;

/** A sector holds its start and not its end. */
export function sectorHolds({ startM, endM }: LapRange, distanceM: number): boolean {
  return startM <= endM ? distanceM >= startM && distanceM < endM : distanceM >= startM || distanceM < endM;
}

/** Where sectors overlap, as a pit lane does, the one that the Admin lists first. */
export function suggestSector(sectors: readonly Sector[], distanceM: number): Sector | null {
  let suggested: Sector | null = null;
  for (const sector of sectors) {
    if (sector.archivedAt || !sectorHolds(sector, distanceM)) continue;
    if (!suggested || sector.order < suggested.order) suggested = sector;
  }
  return suggested;
}

/** Brings a distance that ran past the start line, either way, back onto the lap. */
export function wrapDistance(distanceM: number, lengthM: number): number {
  return distanceM >= 0 && distanceM < lengthM ? distanceM : ((distanceM % lengthM) + lengthM) % lengthM;
}

export function rangeLength({ startM, endM }: LapRange, lengthM: number): number {
  return startM <= endM ? endM - startM : lengthM - startM + endM;
}

/** Metres along the lap to the range's nearer end, or 0 inside it. */
export function metresOutside(range: LapRange, distanceM: number, lengthM: number): number {
  if (sectorHolds(range, distanceM)) return 0;
  return Math.min(
    wrapDistance(range.startM - distanceM, lengthM),
    wrapDistance(distanceM - range.endM, lengthM),
  );
}
