import { CONDITION_RANK, CONDITIONS, type Condition, type PlanePoint } from '@racetrack/domain';
import type { MapPin } from '../map-types';
import type { Ground, Spot } from './ground';

/** One drawn pin. It has the position and condition of the worst of the pins that it stands for. */
export interface Marker<Pin extends MapPin = MapPin> extends PlanePoint {
  condition: Condition;
  radiusPx: number;
  pins: Pin[];
}

/** A lap full of good assets is a quiet dotted line, on which anything worse stands out. */
const CROWDED_RADIUS_PX: Record<Condition, number> = { good: 1.9, monitor: 3.6, poor: 5.4, failed: 6.5 };
const ROOMY_RADIUS_PX: Record<Condition, number> = { good: 5.5, monitor: 7.5, poor: 8.5, failed: 8.5 };
const FEW_PINS = 60;
const ROOMY_PX_PER_M = 2;
const GAP_PX = 2;

export const LEAST_TRACK_WIDTH_PX = 9;
/** Closer to the outline than this, an asset is on the track itself. */
const ON_TRACK_M = 3;

/**
 * From afar the track is drawn wider than it is, and would swallow what stands beside it.
 * So pins step outwards, each on its own side, until the zoom gives them room.
 */
function standClear(spot: Spot, radiusPx: number, pxPerM: number): PlanePoint {
  const stepM = (LEAST_TRACK_WIDTH_PX / 2 + GAP_PX + radiusPx) / pxPerM - spot.offsetM;
  if (spot.offsetM < ON_TRACK_M || stepM <= 0) return spot;
  return { x: spot.x + spot.outX * stepM, y: spot.y + spot.outY * stepM };
}

const BUCKETS = 1 << 14;
const bucketOf = (column: number, row: number): number => (column * 7919 + row * 104729) & (BUCKETS - 1);

/** Finds touching markers through a hashed grid, in which a marker can only reach into four cells. */
function markerGrid<Pin extends MapPin>(capacity: number, pxPerM: number) {
  const cellM = (2 * (2 * ROOMY_RADIUS_PX.failed + GAP_PX)) / pxPerM;
  const newestIn = new Int32Array(BUCKETS).fill(-1);
  const olderThan = new Int32Array(capacity);
  const markers: Marker<Pin>[] = [];

  function touching({ x, y }: PlanePoint, radiusPx: number): Marker<Pin> | null {
    const column = Math.floor(x / cellM - 0.5);
    const row = Math.floor(y / cellM - 0.5);
    for (let cell = 0; cell < 4; cell++) {
      for (let n = newestIn[bucketOf(column + (cell & 1), row + (cell >> 1))]!; n >= 0; n = olderThan[n]!) {
        const marker = markers[n]!;
        const reachM = (marker.radiusPx + radiusPx + GAP_PX) / pxPerM;
        const dx = marker.x - x;
        const dy = marker.y - y;
        if (dx * dx + dy * dy < reachM * reachM) return marker;
      }
    }
    return null;
  }

  function add(marker: Marker<Pin>): void {
    const bucket = bucketOf(Math.floor(marker.x / cellM), Math.floor(marker.y / cellM));
    olderThan[markers.length] = newestIn[bucket]!;
    newestIn[bucket] = markers.length;
    markers.push(marker);
  }

  return { markers, touching, add };
}

/** Places pins worst first, and merges each into any marker that it would touch. So the worst always shows. */
export function mergePins<Pin extends MapPin>(
  pins: readonly Pin[],
  ground: Ground,
  pxPerM: number,
): Marker<Pin>[] {
  const byCondition: Record<Condition, Pin[]> = { good: [], monitor: [], poor: [], failed: [] };
  for (const pin of pins) byCondition[pin.condition].push(pin);

  const room = Math.min(1, Math.max(pxPerM / ROOMY_PX_PER_M, FEW_PINS / pins.length) ** 1.5);
  const grid = markerGrid<Pin>(pins.length, pxPerM);
  for (const condition of [...CONDITIONS].reverse()) {
    const radiusPx = CROWDED_RADIUS_PX[condition] * (1 - room) + ROOMY_RADIUS_PX[condition] * room;
    for (const pin of byCondition[condition]) {
      const spot = ground.spotOf(pin);
      if (!spot) continue;
      const point = standClear(spot, radiusPx, pxPerM);
      const host = grid.touching(point, radiusPx);
      if (host) host.pins.push(pin);
      else grid.add({ x: point.x, y: point.y, condition, radiusPx, pins: [pin] });
    }
  }
  return grid.markers;
}

/** Counts would bury the lap when seen from afar, where nearly every marker is a merged one. */
export function showsCount(marker: Marker, pxPerM: number): boolean {
  return marker.pins.length > 1 && pxPerM >= ROOMY_PX_PER_M;
}

/** A gloved finger that misses by this much still hits. */
export const FINGER_REACH_PX = 22;
const FINGERTIP_PX = 4;

/** The pins of the nearest marker in reach, and of any other under the fingertip, worst first. */
export function pinsUnder<Pin extends MapPin>(
  markers: readonly Marker<Pin>[],
  point: PlanePoint,
  pxPerM: number,
): Pin[] {
  return markers
    .map((marker) => ({
      marker,
      missPx: Math.hypot(marker.x - point.x, marker.y - point.y) * pxPerM - marker.radiusPx,
    }))
    .filter(({ missPx }) => missPx <= FINGER_REACH_PX)
    .sort((a, b) => a.missPx - b.missPx)
    .flatMap(({ marker, missPx }, rank) => (rank === 0 || missPx <= FINGERTIP_PX ? marker.pins : []))
    .sort((a, b) => CONDITION_RANK[b.condition] - CONDITION_RANK[a.condition]);
}
