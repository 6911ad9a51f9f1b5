import {
  toLatLng,
  type GripBand,
  type GripSegment,
  type LatLng,
  type PlanePoint,
  type RoutePoint,
  type Sector,
} from '@racetrack/domain';
import type { ColourToken } from '@/theme/tokens';
import type { MapLayers } from '../map-types';
import { headingAt, stepFrom, traceStretch, type Ground } from './ground';
import { FINGER_REACH_PX, LEAST_TRACK_WIDTH_PX } from './markers';

/** A size that is true to the ground when close, and never drawn smaller than some pixels. */
export interface Extent {
  leastPx: number;
  metres?: number;
}

export const extentPx = ({ leastPx, metres = 0 }: Extent, pxPerM: number): number =>
  Math.max(leastPx, metres * pxPerM);

export interface Stroke {
  id: string;
  lines: PlanePoint[][];
  colour: ColourToken;
  width: Extent;
  opacity?: number;
  /** Lengths of dash and gap, in widths of the line. */
  dash?: [number, number];
}

/** An outline has no width, so the track is drawn at a typical one. */
const TRACK: Required<Extent> = { leastPx: LEAST_TRACK_WIDTH_PX, metres: 12 };
const TARMAC: Extent = { leastPx: TRACK.leastPx - 2, metres: TRACK.metres - 1 };
const BAND: Extent = { leastPx: 5, metres: 8 };
const BAND_COLOURS: Record<GripBand, ColourToken> = {
  no_data: 'edge',
  good: 'good',
  monitor: 'monitor',
  poor: 'poor',
};
/** With no fix for this long, nobody knows which way the inspector went. */
const ROUTE_GAP_MS = 60_000;

function splitRoute(route: readonly RoutePoint[]): { runs: RoutePoint[][]; gaps: RoutePoint[][] } {
  const runs: RoutePoint[][] = [];
  const gaps: RoutePoint[][] = [];
  route.forEach((point, n) => {
    const previous = route[n - 1];
    if (previous && Date.parse(point.t) - Date.parse(previous.t) <= ROUTE_GAP_MS) runs.at(-1)!.push(point);
    else {
      // Doubled, so that a run of one fix still draws a dot.
      runs.push([point, point]);
      if (previous) gaps.push([previous, point]);
    }
  });
  return { runs, gaps };
}

/** Start line, direction arrow and sector limits, which keep their proportion to the drawn track. */
function trackMarkings({ plane, track }: Ground, sectors: readonly Sector[], pxPerM: number): Stroke[] {
  const halfM = extentPx(TRACK, pxPerM) / 2 / pxPerM;
  const shapeAt = (distanceM: number, ...steps: [ahead: number, left: number][]): PlanePoint[][] => {
    if (!track) return [];
    const heading = headingAt(plane, track, distanceM);
    return [steps.map(([ahead, left]) => stepFrom(heading, ahead * halfM, left * halfM))];
  };
  const limits = sectors.flatMap(({ startM }) => shapeAt(startM, [0, 0.8], [0, -0.8]));
  const arrow = shapeAt(3 * halfM, [-0.4, 0.55], [0.3, 0], [-0.4, -0.55]);
  const start = shapeAt(0, [0, 1.4], [0, -1.4]);
  return [
    { id: 'sector-limits', lines: limits, colour: 'edge', width: { leastPx: 1 } },
    { id: 'direction', lines: arrow, colour: 'ink', width: { leastPx: 1.5, metres: 0.7 } },
    { id: 'start-line', lines: start, colour: 'ink', width: { leastPx: 3, metres: 2 }, dash: [0.9, 0.6] },
  ];
}

function gripLine({ plane }: Ground, { path }: GripSegment): PlanePoint[] {
  return [...path, ...path.slice(-1)].map((point) => plane.toPoint(toLatLng(point)));
}

export function segmentUnder(
  grip: readonly GripSegment[],
  ground: Ground,
  point: PlanePoint,
  pxPerM: number,
): GripSegment | null {
  let nearest: GripSegment | null = null;
  let leastM = Math.max(FINGER_REACH_PX / pxPerM, TRACK.metres);
  for (const segment of grip) {
    for (const { x, y } of gripLine(ground, segment)) {
      const missM = Math.hypot(x - point.x, y - point.y);
      if (missM < leastM) [nearest, leastM] = [segment, missM];
    }
  }
  return nearest;
}

/** Every line of the map, bottom first. The list is always the same, because Mapbox stacks layers as they come. */
export function drawStrokes(
  ground: Ground,
  sectors: readonly Sector[],
  { route = [], grip = [], sketch = [], stretch }: Pick<MapLayers, 'route' | 'grip' | 'sketch' | 'stretch'>,
  pxPerM: number,
): Stroke[] {
  const flatten = (line: readonly LatLng[]): PlanePoint[] => line.map(ground.plane.toPoint);
  const { runs, gaps } = splitRoute(route);
  const corners = flatten(sketch);
  const closing = corners.length > 2 ? [corners.at(-1)!, corners[0]!] : [];
  const strokes: Stroke[] = [
    {
      id: 'stretch',
      lines: stretch ? [traceStretch(ground, stretch)] : [],
      colour: 'link',
      width: { leastPx: 20, metres: 20 },
      opacity: 0.5,
    },
    { id: 'outline', lines: [ground.ring], colour: 'edge', width: TRACK, opacity: 0.75 },
    { id: 'tarmac', lines: [ground.ring], colour: 'raised', width: TARMAC },
    ...Object.entries(BAND_COLOURS).map(([band, colour]) => ({
      id: `grip-${band}`,
      lines: grip.filter((segment) => segment.band === band).map((segment) => gripLine(ground, segment)),
      colour,
      width: band === 'poor' ? TRACK : BAND,
    })),
    ...trackMarkings(ground, sectors, pxPerM),
    { id: 'route-gaps', lines: gaps.map(flatten), colour: 'muted', width: { leastPx: 1.5 }, dash: [2, 3] },
    { id: 'route', lines: runs.map(flatten), colour: 'link', width: { leastPx: 3 } },
    { id: 'sketch-closing', lines: [closing], colour: 'link', width: { leastPx: 1.5 }, dash: [3, 3] },
    { id: 'sketch', lines: [corners], colour: 'link', width: { leastPx: 3 } },
  ];
  return strokes.map((stroke) => ({ ...stroke, lines: stroke.lines.filter((line) => line.length > 1) }));
}
