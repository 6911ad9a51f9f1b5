import { rangeLength, type PlanePoint, type Sector } from '@racetrack/domain';
import type { Home } from '../home-view';
import { headingAt, stepFrom, type Ground } from './ground';

export interface MapLabel extends PlanePoint {
  id: string;
  text: string;
}

interface LabelBox extends MapLabel {
  halfWidthM: number;
}

export const LABEL_SIZE_PX = 11;
const LONGEST_LABEL = 16;
const CHARACTER_WIDTH_PX = 6.4;
/** Labels stand beyond the row of pins, whichever of these two is further out. */
const CLEARANCE_PX = 21;
const CLEARANCE_M = 24;

const shorten = (name: string): string =>
  [...name].length > LONGEST_LABEL ? `${[...name].slice(0, LONGEST_LABEL - 1).join('')}…` : name;

function runsClockwise(ring: readonly PlanePoint[]): boolean {
  return ring.slice(1).reduce((area, to, n) => area + (to.x - ring[n]!.x) * (to.y + ring[n]!.y), 0) > 0;
}

/** Names the start and each sector outside the lap, or else inside. A name with no room waits for a closer zoom. */
export function placeLabels(
  ground: Ground,
  sectors: readonly Sector[],
  pxPerM: number,
  home: Home,
): MapLabel[] {
  const { plane, track } = ground;
  if (!track) return [];
  const clearanceM = Math.max(CLEARANCE_M, CLEARANCE_PX / pxPerM);
  const halfHeightM = LABEL_SIZE_PX / 2 / pxPerM;
  const outwards = runsClockwise(ground.ring) ? 1 : -1;
  const placed: LabelBox[] = [];

  const overlapsAnother = (box: LabelBox): boolean =>
    placed.some(
      (other) =>
        Math.abs(other.x - box.x) < other.halfWidthM + box.halfWidthM + halfHeightM &&
        Math.abs(other.y - box.y) < 3 * halfHeightM,
    );
  // No label is cut by the edge of the whole view, or lies under its buttons.
  const isInSight = (box: LabelBox): boolean =>
    pxPerM < 0.95 * home.view.pxPerM ||
    (Math.abs(box.x - home.clear.x) + box.halfWidthM + halfHeightM / 2 <= home.clear.halfWidthM &&
      Math.abs(box.y - home.clear.y) + halfHeightM <= home.clear.halfHeightM);
  const roomAround = (box: LabelBox): number =>
    Math.min(
      ...[-1, 0, 1].map(
        (end) => track.locate(plane.toPosition({ x: box.x + end * box.halfWidthM, y: box.y })).offsetM,
      ),
    );

  const wanted = [
    { id: 'start', name: 'Start', distanceM: 0 },
    ...sectors.map((sector) => ({
      ...sector,
      distanceM: sector.startM + rangeLength(sector, track.lengthM) / 2,
    })),
  ];
  for (const { id, name, distanceM } of wanted) {
    const text = shorten(name);
    const halfWidthM = (text.length * CHARACTER_WIDTH_PX) / 2 / pxPerM;
    const heading = headingAt(plane, track, distanceM);
    const outM = clearanceM + Math.abs(heading.dy) * halfWidthM + Math.abs(heading.dx) * halfHeightM;
    const best = [outwards * outM, -outwards * outM]
      .map((leftM) => ({ ...stepFrom(heading, 0, leftM), id, text, halfWidthM }))
      .find((box) => isInSight(box) && roomAround(box) > 0.85 * clearanceM && !overlapsAnother(box));
    if (best) placed.push(best);
  }
  return placed;
}
