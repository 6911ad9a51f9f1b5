import { positionOf } from '../geometry/plane';
import { rangeLength, wrapDistance, type LapRange } from '../geometry/sectors';
import { trackOf } from '../geometry/track';
import { sectorKey } from '../queries/circuit';
import type { Circuit } from '../records/types';
import type { RegisterRow } from './register-rows';

export interface MissingSector extends LapRange {
  name: string;
  assets: number;
  /** False where none of its assets has a place on the lap. It then spans the whole lap. */
  measured: boolean;
}

/** A position further than this from the outline says nothing of where its sector lies. */
const BESIDE_TRACK_M = 300;
/** Neighbours that stop short of each other by no more than this, or overlap by no more than that, meet halfway. */
const BRIDGED_GAP_M = 60;
const BRIDGED_OVERLAP_M = 10;

/** The distances in the order of the shortest stretch that holds them all, which may cross the start line. */
function alongShortestStretch(distances: number[], lengthM: number): number[] {
  const sorted = distances.map((metres) => wrapDistance(metres, lengthM)).sort((a, b) => a - b);
  let [first, widestGapM] = [0, sorted[0]! + lengthM - sorted.at(-1)!];
  for (let n = 1; n < sorted.length; n++) {
    if (sorted[n]! - sorted[n - 1]! > widestGapM) [first, widestGapM] = [n, sorted[n]! - sorted[n - 1]!];
  }
  return [...sorted.slice(first), ...sorted.slice(0, first)];
}

function distancesOf(circuit: Circuit, rows: RegisterRow[], near?: LapRange): number[] {
  const track = trackOf(circuit);
  return rows.flatMap(({ position, distanceM, known }) => {
    const standing = position ?? (distanceM === undefined && known ? positionOf(known) : null);
    const found = standing && track?.locate(standing, near);
    return found && found.offsetM <= BESIDE_TRACK_M ? found.distanceM : (distanceM ?? []);
  });
}

function rangeOf(circuit: Circuit, rows: RegisterRow[]): LapRange | null {
  const { lengthM } = circuit;
  const rough = distancesOf(circuit, rows);
  if (rough.length === 0) return null;
  // Where the lap crosses itself a few positions fall on the wrong stretch, so look again from where most of them are.
  const middleM = alongShortestStretch(rough, lengthM)[rough.length >> 1]!;
  const near = {
    startM: wrapDistance(middleM - lengthM / 8, lengthM),
    endM: wrapDistance(middleM + lengthM / 8, lengthM),
  };
  const stretch = alongShortestStretch(distancesOf(circuit, rows, near), lengthM);
  if (stretch.length === 0) return null;
  const range = { startM: Math.floor(stretch[0]!), endM: Math.min(Math.floor(stretch.at(-1)!) + 1, lengthM) };
  return range.startM === range.endM ? { startM: 0, endM: lengthM } : range;
}

/** Joins neighbours, at the start line where it lies between them, so that a tap there is given a sector. */
function bridge(before: LapRange, after: LapRange, lengthM: number): void {
  const gapM = wrapDistance(after.startM - before.endM + BRIDGED_OVERLAP_M, lengthM) - BRIDGED_OVERLAP_M;
  const shortestM = Math.min(rangeLength(before, lengthM), rangeLength(after, lengthM));
  if (gapM > BRIDGED_GAP_M || (gapM < 0 && shortestM <= 4 * BRIDGED_OVERLAP_M)) return;
  const meetM = wrapDistance(Math.round(before.endM + gapM / 2), lengthM);
  const atStartLine = Math.min(meetM, lengthM - meetM) <= Math.abs(gapM) / 2;
  before.endM = atStartLine ? lengthM : meetM;
  after.startM = atStartLine ? 0 : meetM;
}

/** The rows of each sector that the circuit lacks, by `sectorKey`. */
export function rowsByMissingSector(rows: readonly RegisterRow[]): Map<string, RegisterRow[]> {
  const groups = new Map<string, RegisterRow[]>();
  for (const row of rows) {
    if (row.sector) continue;
    const key = sectorKey(row.sectorName!);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return groups;
}

/** In lap order, each with the range that its assets span. */
export function proposeSectors(circuit: Circuit, groups: Iterable<RegisterRow[]>): MissingSector[] {
  const { lengthM } = circuit;
  const sectors = Array.from(groups, (rows): MissingSector => {
    const range = rangeOf(circuit, rows);
    return {
      name: rows[0]!.sectorName!,
      assets: rows.length,
      measured: range !== null,
      ...(range ?? { startM: 0, endM: lengthM }),
    };
  });
  const middleOf = (range: LapRange): number =>
    wrapDistance(range.startM + rangeLength(range, lengthM) / 2, lengthM);
  const inLapOrder = sectors.filter(({ measured }) => measured).sort((a, b) => middleOf(a) - middleOf(b));
  if (inLapOrder.length > 1) {
    inLapOrder.forEach((sector, n) => bridge(sector, inLapOrder[(n + 1) % inLapOrder.length]!, lengthM));
  }
  return [...inLapOrder, ...sectors.filter(({ measured }) => !measured)];
}
