import type { PlanePoint } from './plane';

/** The box around a run of consecutive segments. Segment `n` joins points `n` and `n + 1`. */
export interface SegmentIndex {
  first: number;
  end: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
  halves: [SegmentIndex, SegmentIndex] | null;
}

const SEGMENTS_PER_LEAF = 4;

/** Neighbours along a line are neighbours on the ground, so halving the line gives tight boxes unsorted. */
export function indexSegments(points: PlanePoint[], first = 0, end = points.length - 1): SegmentIndex {
  const middle = (first + end) >> 1;
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points.slice(first, end + 1)) {
    box.minX = Math.min(box.minX, x);
    box.minY = Math.min(box.minY, y);
    box.maxX = Math.max(box.maxX, x);
    box.maxY = Math.max(box.maxY, y);
  }
  const halves: SegmentIndex['halves'] =
    end - first > SEGMENTS_PER_LEAF
      ? [indexSegments(points, first, middle), indexSegments(points, middle, end)]
      : null;
  return { first, end, ...box, halves };
}

function squaredGap(box: SegmentIndex, { x, y }: PlanePoint): number {
  const dx = Math.max(box.minX - x, 0, x - box.maxX);
  const dy = Math.max(box.minY - y, 0, y - box.maxY);
  return dx * dx + dy * dy;
}

/**
 * Visits the segments that may lie within reach of a point, nearer ones first.
 * Reach is in square metres, and each visit answers with the reach that remains.
 */
export function visitNear(
  node: SegmentIndex,
  point: PlanePoint,
  squaredReach: number,
  visit: (segment: number) => number,
): number {
  let reach = squaredReach;
  if (!node.halves) {
    for (let segment = node.first; segment < node.end; segment++) reach = visit(segment);
    return reach;
  }
  const a = node.halves[0];
  const b = node.halves[1];
  const gapA = squaredGap(a, point);
  const gapB = squaredGap(b, point);
  if (Math.min(gapA, gapB) <= reach) reach = visitNear(gapA <= gapB ? a : b, point, reach, visit);
  if (Math.max(gapA, gapB) <= reach) reach = visitNear(gapA <= gapB ? b : a, point, reach, visit);
  return reach;
}
