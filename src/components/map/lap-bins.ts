import { CONDITION_RANK, type Condition, type LapPosition, type Side } from '@racetrack/domain';

/** For each side, the worst condition in each equal part of the lap, or null where nothing stands. */
export type LapBins = Record<Side, (Condition | null)[]>;

const rankOf = (condition: Condition | null | undefined): number =>
  condition ? CONDITION_RANK[condition] : -1;

export function worstAlongLap<Item extends { condition: Condition }>(
  items: readonly Item[],
  placeOf: (item: Item) => LapPosition | null,
  lengthM: number,
  binCount: number,
): LapBins {
  const bins: LapBins = { left: Array(binCount).fill(null), right: Array(binCount).fill(null) };
  for (const item of items) {
    const place = placeOf(item);
    if (!place) continue;
    const row = bins[place.side];
    const bin = Math.min(binCount - 1, Math.floor((place.distanceM / lengthM) * binCount));
    if (rankOf(item.condition) > rankOf(row[bin])) row[bin] = item.condition;
  }
  return bins;
}

/** The worst bin, on either side, within reach of an aim. Among equals, the nearest to it. */
export function worstNear(
  bins: LapBins,
  aim: number,
  reach: number,
): { bin: number; condition: Condition | null } {
  let worst = { bin: aim, condition: null as Condition | null };
  for (let step = 0; step <= reach; step++) {
    for (const bin of [aim - step, aim + step]) {
      for (const condition of [bins.left[bin], bins.right[bin]]) {
        if (condition && rankOf(condition) > rankOf(worst.condition)) worst = { bin, condition };
      }
    }
  }
  return worst;
}
