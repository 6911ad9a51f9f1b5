import { toOutline } from '../geometry/outline';
import { metresBetween, toLatLng } from '../geometry/plane';
import { LIMITS } from '../limits';
import type { LngLat } from '../records/types';
import { Refusal } from '../refusal';
import { groupDigits } from '../text';

/** Which of a file's lines is the lap. */

export interface Shape {
  /** A line's parts in file order, or an area's outer edge. */
  parts: LngLat[][];
  isArea: boolean;
}

/** Ends this near each other belong to one line. */
const JOIN_M = 30;
/** A recording starts and stops a little apart. */
const CLOSED_SHARE = 0.05;
/** Joining is quadratic, and a lap is never drawn in more pieces than this. */
const MOST_PIECES = 300;
/** How much worse than a closed line each of these counts, as a share of the lap's length. */
const AREA_PENALTY = 0.15;
const OPEN_PENALTY = 0.25;
const JOINED_PENALTY = 0.01;

const apartM = (a: LngLat, b: LngLat): number => metresBetween(toLatLng(a), toLatLng(b));
const gapOf = (line: LngLat[]): number => apartM(line[0]!, line.at(-1)!);
const lengthOf = (line: LngLat[]): number =>
  line.reduce((sum, point, n) => sum + apartM(line[n - 1] ?? point, point), 0);

/** Follows the nearest loose end each time, turning a piece round where it was drawn backwards, until the lap closes. */
function chain(first: LngLat[], loose: Set<LngLat[]>): LngLat[] {
  const pieces = [first];
  loose.delete(first);
  for (let end = first.at(-1)!; ; end = pieces.at(-1)!.at(-1)!) {
    const closingM = apartM(end, first[0]!);
    let nearest: { piece: LngLat[]; backwards: boolean } | undefined;
    let leastM = Math.min(JOIN_M, closingM);
    for (const piece of loose) {
      for (const backwards of [false, true]) {
        const gapM = apartM(end, piece.at(backwards ? -1 : 0)!);
        if (gapM < leastM) [nearest, leastM] = [{ piece, backwards }, gapM];
      }
    }
    if (!nearest) return pieces.flat();
    loose.delete(nearest.piece);
    pieces.push(nearest.backwards ? [...nearest.piece].reverse() : nearest.piece);
  }
}

/** A recording of several laps, cut where it first comes back to its start after about one. */
function firstLap(line: LngLat[], lengthM: number): LngLat[] {
  let [runM, leastM, end] = [0, JOIN_M, line.length];
  line.forEach((point, n) => {
    runM += apartM(line[n - 1] ?? point, point);
    const backM = Math.abs(runM - lengthM) < lengthM * 0.15 ? apartM(point, line[0]!) : Infinity;
    if (backM < leastM) [leastM, end] = [backM, n];
  });
  return runM > lengthM * 1.5 ? line.slice(0, end) : line;
}

function candidatesOf(shapes: Shape[]): { line: LngLat[]; penalty: number }[] {
  const pieces = shapes.flatMap(({ parts, isArea }) => (isArea ? [] : parts));
  const candidates = shapes.flatMap(({ parts, isArea }) => [
    ...parts.map((line) => ({ line, penalty: isArea ? AREA_PENALTY : 0 })),
    // A recording that lost its signal goes on in a new segment, some way along.
    ...(parts.length > 1 ? [{ line: parts.flat(), penalty: 2 * JOINED_PENALTY }] : []),
  ]);
  const loose = new Set(pieces.length > 1 && pieces.length <= MOST_PIECES ? pieces : []);
  for (const piece of loose) candidates.push({ line: chain(piece, loose), penalty: JOINED_PENALTY });
  return candidates;
}

/** The closed line whose length is nearest to the circuit's stated one, as an outline to store. */
export function chooseOutline(found: Shape[], lengthM: number): LngLat[] {
  const shapes = found.map((shape) => ({ ...shape, parts: shape.parts.filter((part) => part.length > 0) }));
  const parts = shapes.flatMap((shape) => shape.parts);
  if (parts.length === 0) {
    throw new Refusal('bad_file', 'The file holds no line. It needs a track, a route, a line or a polygon.');
  }
  if (parts.reduce((sum, part) => sum + part.length, 0) > LIMITS.outlineFilePoints) {
    throw new Refusal(
      'too_large',
      `An outline file holds at most ${groupDigits(LIMITS.outlineFilePoints)} points.`,
    );
  }
  const ranked = candidatesOf(shapes).map(({ line: whole, penalty }) => {
    const line = firstLap(whole, lengthM);
    const [drawnM, gapM] = [lengthOf(line), gapOf(line)];
    const misfit = Math.abs(Math.log((drawnM + gapM) / lengthM));
    return { line, score: misfit + penalty + (gapM > drawnM * CLOSED_SHARE ? OPEN_PENALTY : 0) };
  });
  return toOutline(ranked.reduce((best, next) => (next.score < best.score ? next : best)).line);
}
