import { toOutline } from '../geometry/outline';
import { planeAt, roundPosition, toLngLat } from '../geometry/plane';
import type { LngLat } from '../records/types';

/** An invented track. Its corners are metres east and north of the start line, in racing order. */
const ORIGIN = { lat: 52.62, lng: -0.11 };
const CORNERS: readonly [x: number, y: number][] = [
  [0, 0],
  [300, 2],
  [600, 10],
  [750, 90],
  [700, 230],
  [500, 270],
  [385, 360],
  [470, 475],
  [650, 540],
  [715, 660],
  [570, 725],
  [370, 670],
  [215, 530],
  [90, 385],
  [-35, 390],
  [-85, 510],
  [-130, 640],
  [-270, 680],
  [-385, 570],
  [-350, 400],
  [-385, 240],
  [-410, 90],
  [-290, 8],
];
const POINTS_PER_CORNER = 10;

/** The Catmull-Rom spline: a smooth line through `b` and `c`, steered by their neighbours. */
function spline(a: number, b: number, c: number, d: number, t: number): number {
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

export function sampleOutline(): LngLat[] {
  const plane = planeAt(ORIGIN);
  const along = (axis: 0 | 1, corner: number, t: number): number => {
    const at = (offset: number): number => CORNERS.at((corner + offset) % CORNERS.length)?.[axis] ?? 0;
    return spline(at(-1), at(0), at(1), at(2), t);
  };
  return toOutline(
    Array.from({ length: CORNERS.length * POINTS_PER_CORNER }, (_, index) => {
      const [corner, t] = [
        Math.floor(index / POINTS_PER_CORNER),
        (index % POINTS_PER_CORNER) / POINTS_PER_CORNER,
      ];
      return toLngLat(roundPosition(plane.toPosition({ x: along(0, corner, t), y: along(1, corner, t) })));
    }),
  );
}

/** Each sector's name, and the share of the lap at which it ends. The last one wraps the start line. */
export const SECTOR_ENDS: readonly [name: string, share: number][] = [
  ['T1', 0.25],
  ['T2', 0.35],
  ['T3', 0.48],
  ['Back straight', 0.61],
  ['T4', 0.69],
  ['T5', 0.8],
  ['T6', 0.94],
  ['Pit straight', 0.13],
];
