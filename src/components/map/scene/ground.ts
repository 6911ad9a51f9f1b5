import {
  planeAt,
  positionOf,
  rangeLength,
  toLatLng,
  type LapRange,
  type LatLng,
  type LngLat,
  type Plane,
  type PlanePoint,
  type Track,
} from '@racetrack/domain';
import type { MapPin } from '../map-types';

/** A position on the plane, with the way from the outline out to it. */
export interface Spot extends PlanePoint {
  offsetM: number;
  /** The unit direction away from the outline. */
  outX: number;
  outY: number;
}

/** A point of the outline, with the unit direction of travel. */
export interface Heading extends PlanePoint {
  dx: number;
  dy: number;
}

/** A circuit laid flat, in metres. It outlives filters and zooms, so it remembers where each pin lies. */
export interface Ground {
  origin: LatLng;
  plane: Plane;
  /** North is to the right, and not up. */
  turned: boolean;
  track: Track | null;
  ring: PlanePoint[];
  spotAt(position: LatLng): Spot;
  spotOf(pin: MapPin): Spot | null;
}

/** Maps here are wider than tall, so a lap this much taller than wide is laid on its side, on every screen alike. */
const TURNING_RATIO = 1.3;

function isTall(points: readonly PlanePoint[]): boolean {
  const span = (values: number[]): number => Math.max(...values) - Math.min(...values);
  return points.length > 0 && span(points.map(({ y }) => y)) > TURNING_RATIO * span(points.map(({ x }) => x));
}

function turnRight({ toPoint, toPosition }: Plane): Plane {
  return {
    toPoint(position) {
      const { x: east, y: north } = toPoint(position);
      return { x: north, y: -east };
    },
    toPosition: ({ x, y }) => toPosition({ x: -y, y: x }),
  };
}

export function layGround(origin: LatLng, outline: LngLat[] | null, track: Track | null): Ground {
  const corners = (outline ?? []).map(toLatLng);
  const northUp = planeAt(origin);
  const turned = isTall(corners.map(northUp.toPoint));
  const plane = turned ? turnRight(northUp) : northUp;
  const spots = new WeakMap<MapPin, Spot | null>();

  function spotAt(position: LatLng): Spot {
    const { x, y } = plane.toPoint(position);
    if (!track) return { x, y, offsetM: 0, outX: 0, outY: 0 };
    const foot = plane.toPoint(track.positionAt(track.locate(position).distanceM));
    const offsetM = Math.hypot(x - foot.x, y - foot.y);
    return { x, y, offsetM, outX: (x - foot.x) / offsetM || 0, outY: (y - foot.y) / offsetM || 0 };
  }

  function spotOf(pin: MapPin): Spot | null {
    let spot = spots.get(pin);
    if (spot === undefined) {
      const position = positionOf(pin);
      spot = position && spotAt(position);
      spots.set(pin, spot);
    }
    return spot;
  }

  return { origin, plane, turned, track, ring: corners.map(plane.toPoint), spotAt, spotOf };
}

export function headingAt(plane: Plane, track: Track, distanceM: number): Heading {
  const pointAt = (metres: number): PlanePoint => plane.toPoint(track.positionAt(metres));
  const behind = pointAt(distanceM - 3);
  const ahead = pointAt(distanceM + 3);
  const lengthM = Math.hypot(ahead.x - behind.x, ahead.y - behind.y) || 1;
  return { ...pointAt(distanceM), dx: (ahead.x - behind.x) / lengthM, dy: (ahead.y - behind.y) / lengthM };
}

/** The point some metres ahead of a heading and to its left. */
export function stepFrom({ x, y, dx, dy }: Heading, aheadM: number, leftM: number): PlanePoint {
  return { x: x + dx * aheadM - dy * leftM, y: y + dy * aheadM + dx * leftM };
}

const STRETCH_STEP_M = 4;

/** The outline along one part of the lap. Empty where there is no outline. */
export function traceStretch({ plane, track }: Ground, range: LapRange): PlanePoint[] {
  if (!track) return [];
  const lengthM = rangeLength(range, track.lengthM);
  const steps = Math.max(1, Math.ceil(lengthM / STRETCH_STEP_M));
  return Array.from({ length: steps + 1 }, (_, step) =>
    plane.toPoint(track.positionAt(range.startM + (lengthM * step) / steps)),
  );
}
