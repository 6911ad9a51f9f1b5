import { LIMITS } from '../limits';
import type { LatLng, LngLat } from '../records/types';
import { fieldRefusal, type Refusal } from '../refusal';
import { groupDigits } from '../text';
import { metresBetween, planeAt, roundPosition, toLatLng, toLngLat } from './plane';
import { trackOf, type Track } from './track';

const SHORTEST_LAP_M = 50;
/** Twice the longest length that a circuit may state. A stray GPS point makes a lap far longer. */
const LONGEST_LAP_M = 200_000;
const NARROWEST_LAP_M = 2;
const LENGTH_TOLERANCE = 0.05;

const refuse = (message: string): Refusal => fieldRefusal('outline', message);
const samePoint = (a: LngLat, b: LngLat | undefined): boolean => a[0] === b?.[0] && a[1] === b[1];

function closeWithoutRepeats(points: LngLat[]): LngLat[] {
  return [...points, ...points.slice(0, 1)].filter((point, n, all) => !samePoint(point, all[n - 1]));
}

/** How far the ring strays from the straight line between its start and its furthest point. */
function widthOf(ring: LngLat[]): number {
  const plane = planeAt(toLatLng(ring[0]!));
  const points = ring.map((point) => plane.toPoint(toLatLng(point)));
  const far = points.reduce((a, b) => (Math.hypot(b.x, b.y) > Math.hypot(a.x, a.y) ? b : a));
  const reachM = Math.hypot(far.x, far.y);
  return points.reduce((widest, { x, y }) => Math.max(widest, Math.abs(far.x * y - far.y * x) / reachM), 0);
}

/** Keeps a point once the line has run a full step since the last one, so none moves by more than a step. */
function thin(ring: LngLat[], stepsM: number[], lapM: number): LngLat[] {
  const leastStepM = lapM / (LIMITS.storedOutlinePoints - 2);
  let runM = 0;
  const kept = ring.filter((_, n) => {
    runM += stepsM[n]!;
    if (n > 0 && runM < leastStepM) return false;
    runM = 0;
    return true;
  });
  return closeWithoutRepeats(kept);
}

/** Any line of points as an outline to store: closed, without repeats or heights, and thinned to the limit. */
export function toOutline(points: readonly LngLat[]): LngLat[] {
  if (!points.every(([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90)) {
    throw refuse('The line has points that are not longitude and latitude, in that order, in degrees.');
  }
  const ring = closeWithoutRepeats(points.map((point) => toLngLat(roundPosition(toLatLng(point)))));
  if (ring.length < 4) throw refuse('An outline needs at least three different points.');

  const stepsM = ring.map((point, n) => metresBetween(toLatLng(ring[n - 1] ?? point), toLatLng(point)));
  const lapM = stepsM.reduce((sum, stepM) => sum + stepM);
  if (lapM < SHORTEST_LAP_M) throw refuse(`The line is ${groupDigits(lapM)} m round, too short for a lap.`);
  if (lapM > LONGEST_LAP_M) {
    throw refuse(`The line is ${groupDigits(lapM / 1000)} km round. Use one lap, with no stray points.`);
  }
  if (widthOf(ring) < NARROWEST_LAP_M) throw refuse('The points lie in a straight line, not round a lap.');
  return ring.length > LIMITS.storedOutlinePoints ? thin(ring, stepsM, lapM) : ring;
}

/** The same lap, from the same start line, in the other direction. */
export function reverseOutline(outline: readonly LngLat[]): LngLat[] {
  return [...outline].reverse();
}

/** The same lap, starting from its nearest point to a position. */
export function moveOutlineStart(outline: LngLat[], near: LatLng): LngLat[] {
  // Any stated length would do, since the distance only finds the point again.
  const track = trackOf({ outline: [...outline], lengthM: 1 })!;
  const { distanceM } = track.locate(near);
  const next = track.pointBefore(distanceM) + 1;
  return toOutline([
    toLngLat(track.positionAt(distanceM)),
    ...outline.slice(next),
    ...outline.slice(0, next),
  ]);
}

/** What to tell the Admin when the outline's length is over 5% from the stated one. */
export function lengthNotice({ measuredM, lengthM }: Pick<Track, 'measuredM' | 'lengthM'>): string | null {
  const share = Math.abs(measuredM - lengthM) / lengthM;
  if (share <= LENGTH_TOLERANCE) return null;
  const comparison = `${groupDigits(share * 100)}% ${measuredM > lengthM ? 'longer' : 'shorter'}`;
  return `The outline measures ${groupDigits(measuredM)} m, ${comparison} than the stated ${groupDigits(lengthM)} m.`;
}
