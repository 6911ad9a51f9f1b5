import type { PlanePoint } from '@racetrack/domain';

/** The plane's point at the middle of the map, and the scale. */
export interface Viewport extends PlanePoint {
  pxPerM: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** Pixels right of and below the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

const LEAST_PX_PER_M = 0.005;
const MOST_PX_PER_M = 24;
/** Room for the pins and labels that stand outside the lap. A large map can spare more. */
const fitMarginPx = (lengthPx: number): number => Math.max(34, Math.min(64, 0.08 * lengthPx));

const withinZoomLimits = (pxPerM: number): number =>
  Math.max(LEAST_PX_PER_M, Math.min(MOST_PX_PER_M, pxPerM));

export function toScreen(point: PlanePoint, view: Viewport, size: MapSize): ScreenPoint {
  return {
    x: size.width / 2 + (point.x - view.x) * view.pxPerM,
    y: size.height / 2 - (point.y - view.y) * view.pxPerM,
  };
}

export function fromScreen(pixel: ScreenPoint, view: Viewport, size: MapSize): PlanePoint {
  return {
    x: view.x + (pixel.x - size.width / 2) / view.pxPerM,
    y: view.y - (pixel.y - size.height / 2) / view.pxPerM,
  };
}

export function isOnScreen({ x, y }: ScreenPoint, size: MapSize, marginPx = 0): boolean {
  return x >= -marginPx && y >= -marginPx && x <= size.width + marginPx && y <= size.height + marginPx;
}

/** Moves the ground by some pixels, as a finger would. */
export function panBy(view: Viewport, rightPx: number, downPx: number): Viewport {
  return { ...view, x: view.x - rightPx / view.pxPerM, y: view.y + downPx / view.pxPerM };
}

/** Zooms so that the anchor stays where it is on the screen. */
export function zoomBy(view: Viewport, factor: number, anchor: PlanePoint = view): Viewport {
  const pxPerM = withinZoomLimits(view.pxPerM * factor);
  const shrink = view.pxPerM / pxPerM;
  return { x: anchor.x + (view.x - anchor.x) * shrink, y: anchor.y + (view.y - anchor.y) * shrink, pxPerM };
}

/** The closest view of all the points that shows at least `leastSpanM` each way. */
export function fitPoints(points: readonly PlanePoint[], size: MapSize, leastSpanM: number): Viewport {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    west = Math.min(west, x);
    east = Math.max(east, x);
    south = Math.min(south, y);
    north = Math.max(north, y);
  }
  const scaleFor = (lengthPx: number, spanM: number): number =>
    Math.min(lengthPx / leastSpanM, Math.max(lengthPx - 2 * fitMarginPx(lengthPx), lengthPx / 2) / spanM);
  const pxPerM = Math.min(scaleFor(size.width, east - west), scaleFor(size.height, north - south));
  return { x: (west + east) / 2, y: (south + north) / 2, pxPerM: withinZoomLimits(pxPerM) };
}

/** A view part of the way to another. The ground slides in step with the zoom, so the goal never swings away. */
export function viewBetween(from: Viewport, to: Viewport, share: number): Viewport {
  const mix = (a: number, b: number): number => a + (b - a) * share;
  return { x: mix(from.x, to.x), y: mix(from.y, to.y), pxPerM: 1 / mix(1 / from.pxPerM, 1 / to.pxPerM) };
}

/** The longest 1, 2 or 5 times a power of ten that is at most `most`. */
export function roundLength(most: number): number {
  const power = 10 ** Math.floor(Math.log10(most));
  return power * ([5, 2].find((step) => step * power <= most) ?? 1);
}

export function describeLength(metres: number): string {
  return metres >= 1000 ? `${metres / 1000} km` : `${metres} m`;
}
