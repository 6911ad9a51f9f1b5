import type { Circuit, LatLng, LngLat } from '../records/types';
import { planeAt, roundPosition, toLatLng, type PlanePoint } from './plane';
import { metresOutside, wrapDistance, type LapRange } from './sectors';
import { indexSegments, visitNear } from './segment-index';

/** As the driver sees it. */
export type Side = 'left' | 'right';

export interface LapPosition {
  /** From the start line, scaled to the circuit's stated length. */
  distanceM: number;
  side: Side;
  /** From the outline, on the ground. */
  offsetM: number;
}

export interface Track {
  /** The stated length, to which distances along the lap are scaled. */
  lengthM: number;
  /** The outline's own length on the ground. */
  measuredM: number;
  /** Where two stretches of the lap are near the position, the sector decides between them. */
  locate(position: LatLng, sector?: LapRange | null): LapPosition;
  /**
   * With no side, the position is on the outline. With no offset it is trackside,
   * or closer inside a corner, where trackside would be nearest to other metres than these.
   */
  positionAt(distanceM: number, side?: Side, offsetM?: number): LatLng;
  /** The index of the outline's last point at or before a distance. */
  pointBefore(distanceM: number): number;
}

/** How far from the outline an asset stands when only its metres and side are known. */
const TRACKSIDE_OFFSET_M = 12;
/** A second stretch is near when it is at most this much further off than the nearest. */
const NEAR_STRETCH_M = 40;
/** Sector limits are typed by people, so a stretch this far outside a sector still counts as its own. */
export const SECTOR_SLACK_M = 25;

interface Segment extends PlanePoint {
  /** The unit direction of travel. */
  dx: number;
  dy: number;
  groundM: number;
  /** Ground metres from the start line to the segment's first point. */
  fromM: number;
}

function toSegments(points: PlanePoint[]): Segment[] {
  let travelledM = 0;
  return points.slice(1).map((to, index) => {
    const { x, y } = points[index]!;
    const groundM = Math.hypot(to.x - x, to.y - y);
    const fromM = travelledM;
    travelledM += groundM;
    return { x, y, dx: (to.x - x) / groundM || 0, dy: (to.y - y) / groundM || 0, groundM, fromM };
  });
}

const along = (segment: Segment, { x, y }: PlanePoint): number =>
  (x - segment.x) * segment.dx + (y - segment.y) * segment.dy;

const alongWithin = (segment: Segment, point: PlanePoint): number =>
  Math.max(0, Math.min(segment.groundM, along(segment, point)));

function squaredOffset(segment: Segment, point: PlanePoint): number {
  const footM = alongWithin(segment, point);
  const x = point.x - segment.x - segment.dx * footM;
  const y = point.y - segment.y - segment.dy * footM;
  return x * x + y * y;
}

/** Positive on the driver's left. */
const leftOf = (segment: Segment, { x, y }: PlanePoint): number =>
  segment.dx * (y - segment.y) - segment.dy * (x - segment.x);

function buildTrack(outline: LngLat[], lengthM: number): Track {
  const plane = planeAt(toLatLng(outline[0]!));
  const points = outline.map((point) => plane.toPoint(toLatLng(point)));
  const segments = toSegments(points);
  const index = indexSegments(points);
  const segmentAt = (n: number): Segment => segments[(n + segments.length) % segments.length]!;
  const measuredM = segmentAt(-1).fromM + segmentAt(-1).groundM;
  const lapMetresPerGroundMetre = lengthM / measuredM;

  function measure(n: number, point: PlanePoint): LapPosition {
    const segment = segmentAt(n);
    const footM = alongWithin(segment, point);
    // Off the tip of a sharp corner, either of its two segments alone can give the wrong side.
    const partner = footM === 0 ? n - 1 : footM === segment.groundM ? n + 1 : n;
    return {
      distanceM: wrapDistance((segment.fromM + footM) * lapMetresPerGroundMetre, lengthM),
      side: leftOf(segment, point) + leftOf(segmentAt(partner), point) > 0 ? 'left' : 'right',
      offsetM: Math.sqrt(squaredOffset(segment, point)),
    };
  }

  function nearest(point: PlanePoint, reachM: number, accepts?: (n: number) => boolean): LapPosition | null {
    let best = -1;
    let least = reachM * reachM;
    visitNear(index, point, least, (n) => {
      const offset = squaredOffset(segments[n]!, point);
      if (offset < least && (!accepts || accepts(n))) {
        best = n;
        least = offset;
      }
      return least;
    });
    return best < 0 ? null : measure(best, point);
  }

  /** True where the lap stops nearing the point and starts to leave it. */
  function passesClosest(n: number, point: PlanePoint): boolean {
    const footM = along(segmentAt(n), point);
    return footM >= 0 && (footM <= segmentAt(n).groundM || along(segmentAt(n + 1), point) <= 0);
  }

  function locate(position: LatLng, sector?: LapRange | null): LapPosition {
    const point = plane.toPoint(position);
    const closest = nearest(point, Infinity)!;
    if (!sector || metresOutside(sector, closest.distanceM, lengthM) <= SECTOR_SLACK_M) return closest;
    const inSector = (n: number): boolean =>
      passesClosest(n, point) &&
      metresOutside(sector, measure(n, point).distanceM, lengthM) <= SECTOR_SLACK_M;
    return nearest(point, closest.offsetM + NEAR_STRETCH_M, inSector) ?? closest;
  }

  const groundMetresTo = (distanceM: number): number =>
    wrapDistance(distanceM, lengthM) / lapMetresPerGroundMetre;

  function pointBefore(distanceM: number): number {
    const groundM = groundMetresTo(distanceM);
    let low = 0;
    let high = segments.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (segments[middle]!.fromM <= groundM) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  function beside(distanceM: number, leftM: number): LatLng {
    const { x, y, dx, dy, fromM } = segmentAt(pointBefore(distanceM));
    const footM = groundMetresTo(distanceM) - fromM;
    return roundPosition(
      plane.toPosition({ x: x + dx * footM - dy * leftM, y: y + dy * footM + dx * leftM }),
    );
  }

  function positionAt(distanceM: number, side?: Side, offsetM?: number): LatLng {
    if (!side) return beside(distanceM, 0);
    const sign = side === 'left' ? 1 : -1;
    if (offsetM !== undefined) return beside(distanceM, sign * offsetM);
    const startM = wrapDistance(distanceM, lengthM);
    const here = { startM, endM: startM };
    const readsBack = (position: LatLng): boolean =>
      metresOutside(here, locate(position, here).distanceM, lengthM) < 0.5;
    let outM = TRACKSIDE_OFFSET_M;
    while (outM > 0.5 && !readsBack(beside(distanceM, sign * outM))) outM *= 0.75;
    return beside(distanceM, sign * outM);
  }

  return { lengthM, measuredM, locate, positionAt, pointBefore };
}

const tracks = new WeakMap<LngLat[], Track>();

/** The same object for as long as the outline and the stated length stay the same. */
export function trackOf({ outline, lengthM }: Pick<Circuit, 'outline' | 'lengthM'>): Track | null {
  if (!outline) return null;
  let track = tracks.get(outline);
  if (track?.lengthM !== lengthM) {
    track = buildTrack(outline, lengthM);
    tracks.set(outline, track);
  }
  return track;
}
