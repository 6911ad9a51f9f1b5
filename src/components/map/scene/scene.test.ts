import { CONDITION_RANK, CONDITIONS, toLngLat } from '@racetrack/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { TEST_RING, TEST_SECTORS, TEST_TRACK } from '@/test/test-ring';
import { describeMap } from '../describe-map';
import { findHome } from '../home-view';
import { worstAlongLap, worstNear } from '../lap-bins';
import { extentStyle, fromZoom, toZoom } from '../mapbox/scale';
import { fitPoints, fromScreen, isOnScreen, roundLength, toScreen, zoomBy } from '../viewport';
import { layGround, traceStretch } from './ground';
import { placeLabels } from './labels';
import { mergePins, pinsUnder } from './markers';
import { drawStrokes, segmentUnder } from './strokes';

const SEEDED = { seed: 3, numRuns: 60 };
const SIZE = { width: 360, height: 260 };
const ground = layGround({ lat: 52, lng: -1 }, TEST_RING.outline, TEST_TRACK);
const pin = (metres, condition = 'good', side = 'right') => ({
  id: `${side} ${metres}`,
  condition,
  ...TEST_TRACK.positionAt(metres, side, 12),
});
const apartPx = (a, b, pxPerM) => Math.hypot(a.x - b.x, a.y - b.y) * pxPerM;

describe('merging pins', () => {
  const pins = fc
    .array(fc.tuple(fc.nat(600), fc.constantFrom(...CONDITIONS), fc.constantFrom('left', 'right')), {
      maxLength: 300,
      size: 'max',
    })
    .map((all) => all.map((parts) => pin(...parts)));
  const scales = fc.constantFrom(0.02, 0.2, 1, 4, 24);

  test('loses none, and hides none under a better condition', () => {
    fc.assert(
      fc.property(pins, scales, (all, pxPerM) => {
        const markers = mergePins(all, ground, pxPerM);
        expect(new Set(markers.flatMap((marker) => marker.pins))).toEqual(new Set(all));
        for (const { condition, pins: merged } of markers) {
          expect(Math.max(...merged.map((one) => CONDITION_RANK[one.condition]))).toBe(
            CONDITION_RANK[condition],
          );
        }
      }),
      SEEDED,
    );
  });

  test('leaves no marker over another', () => {
    fc.assert(
      fc.property(pins, scales, (all, pxPerM) => {
        const markers = mergePins(all, ground, pxPerM);
        const covered = markers.filter((a) =>
          markers.some((b) => a !== b && apartPx(a, b, pxPerM) < a.radiusPx + b.radiusPx),
        );
        expect(covered).toEqual([]);
      }),
      SEEDED,
    );
  });

  test('keeps the two sides of the track apart from afar, and is exact when close', () => {
    const facing = [pin(400, 'failed', 'left'), pin(400, 'failed', 'right')];
    expect(mergePins(facing, ground, 0.1)).toHaveLength(2);
    expect(mergePins(facing, ground, 3)[0]).toMatchObject(ground.plane.toPoint(facing[0]));
  });

  test('skips an asset that is not placed, and counts the rest aloud', () => {
    const all = [pin(1), pin(2, 'failed'), pin(900), { id: 'x', lat: null, lng: null, condition: 'poor' }];
    expect(describeMap('Map', mergePins(all, ground, 0.2))).toBe('Map. 3 pins: 1 failed, 2 good.');
  });

  test('a tap finds all pins of a marker, worst first, and none out of reach', () => {
    const markers = mergePins([pin(400), pin(401, 'poor'), pin(2000)], ground, 0.2);
    const tapped = (missPx) => pinsUnder(markers, { x: markers[0].x + missPx / 0.2, y: markers[0].y }, 0.2);
    expect(tapped(20).map(({ id }) => id)).toEqual(['right 401', 'right 400']);
    expect(tapped(45)).toEqual([]);
  });
});

describe('lines', () => {
  const linesOf = (id, layers) => drawStrokes(ground, [], layers, 1).find((stroke) => stroke.id === id).lines;

  test('a route is broken where no fix came for over a minute', () => {
    const route = [0, 10, 20, 200, 210].map((seconds) => ({
      ...TEST_TRACK.positionAt(seconds),
      t: new Date(seconds * 1000).toISOString(),
    }));
    expect(linesOf('route', { route })).toHaveLength(2);
    expect(linesOf('route-gaps', { route })).toEqual([[route[2], route[3]].map(ground.plane.toPoint)]);
  });

  test('grip segments are drawn by band, and can be tapped', () => {
    const grip = ['good', 'poor', 'good'].map((band, n) => ({
      band,
      path: [0, 25, 50].map((metres) => toLngLat(TEST_TRACK.positionAt(50 * n + metres))),
    }));
    expect([linesOf('grip-good', { grip }).length, linesOf('grip-poor', { grip }).length]).toEqual([2, 1]);
    const under = (metres) =>
      segmentUnder(grip, ground, ground.plane.toPoint(TEST_TRACK.positionAt(metres)), 1);
    expect([under(70), under(900)]).toEqual([grip[1], null]);
  });

  test('a stretch runs on across the start line', () => {
    const ends = [3900, 100].map((metres) => ground.plane.toPoint(TEST_TRACK.positionAt(metres)));
    const stretch = traceStretch(ground, { startM: 3900, endM: 100 });
    expect([stretch[0], stretch.at(-1), stretch.length]).toEqual([...ends, 51]);
  });
});

test('labels stand outside the lap, and those with no room wait for a closer zoom', () => {
  const roomy = findHome(ground.ring, { width: 900, height: 600 }, true);
  const labels = placeLabels(ground, TEST_SECTORS, 0.2, roomy);
  expect(labels.map(({ text }) => text)).toEqual(['Start', 'T1', 'T2', 'T3']);
  expect(labels.map((label) => TEST_TRACK.locate(ground.plane.toPosition(label)).side)).toEqual(
    Array(4).fill('left'),
  );
  const many = Array.from({ length: 80 }, (_, n) => ({
    name: `Post ${n}`,
    startM: 50 * n,
    endM: 50 * n + 50,
  }));
  expect(placeLabels(ground, many, 0.2, roomy).length).toBeLessThan(50);
  expect(placeLabels(ground, many, 4, roomy)).toHaveLength(81);
});

test('a tall lap is laid on its side, turned and never mirrored', () => {
  const outline = [
    [-1, 52],
    [-1, 52.02],
    [-0.995, 52.02],
    [-1, 52],
  ];
  const { plane, turned } = layGround({ lat: 52, lng: -1 }, outline, null);
  expect([turned, ground.turned]).toEqual([true, false]);
  expect(plane.toPoint({ lat: 52.001, lng: -1 }).x).toBeCloseTo(111, 0);
  expect(plane.toPoint({ lat: 52, lng: -0.999 }).y).toBeCloseTo(-69, 0);
  expect(plane.toPosition(plane.toPoint({ lat: 52.001, lng: -0.999 }))).toEqual({
    lat: expect.closeTo(52.001, 9),
    lng: expect.closeTo(-0.999, 9),
  });
});

describe('the viewport', () => {
  test('fits a whole outline, and zooms about the pointer', () => {
    const view = fitPoints(ground.ring, SIZE, 300);
    expect(ground.ring.every((point) => isOnScreen(toScreen(point, view, SIZE), SIZE, -20))).toBe(true);
    const anchor = fromScreen({ x: 50, y: 70 }, view, SIZE);
    expect(toScreen(anchor, zoomBy(view, 1e6, anchor), SIZE)).toEqual({
      x: expect.closeTo(50),
      y: expect.closeTo(70),
    });
  });

  test('keeps the whole lap clear of the buttons, whichever edge they take', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 300, max: 1400 }),
        fc.integer({ min: 180, max: 900 }),
        (width, height) => {
          const { view, upright } = findHome(ground.ring, { width, height }, true);
          const clear = upright ? { width: width - 48, height } : { width, height: height - 48 };
          const points = ground.ring.map((point) => toScreen(point, view, { width, height }));
          expect(points.filter((point) => !isOnScreen(point, clear, -20))).toEqual([]);
        },
      ),
      SEEDED,
    );
  });

  test('gives a lone point some ground around it', () => {
    expect(fitPoints([{ x: 5, y: 7 }], SIZE, 130)).toEqual({ x: 5, y: 7, pxPerM: 2 });
  });

  test('has round lengths for its scale bar', () => {
    expect([3, 99, 100, 499, 2600].map(roundLength)).toEqual([2, 50, 100, 200, 2000]);
  });

  test("converts to Mapbox's zoom, whose table gives 0.597 m a pixel at zoom 17 on the equator", () => {
    expect(1 / fromZoom(17, 0)).toBeCloseTo(0.597, 3);
    expect(toZoom(fromZoom(16, 60), 0)).toBeCloseTo(17);
    expect(extentStyle({ leastPx: 3 }, 52)).toBe(3);
    expect(extentStyle({ leastPx: 9, metres: 12 }, 0).slice(3, 5)).toEqual([expect.closeTo(15.84, 2), 9]);
  });
});

test('the lap strip keeps the worst of each part and side, and a near miss finds it', () => {
  const pins = [pin(10), pin(20, 'poor'), pin(30, 'monitor'), pin(2500, 'failed', 'left'), pin(3999)];
  const bins = worstAlongLap(pins, (one) => TEST_TRACK.locate(one), 4000, 4);
  expect(bins).toEqual({ left: [null, null, 'failed', null], right: ['poor', null, null, 'good'] });
  expect([worstNear(bins, 3, 0).bin, worstNear(bins, 3, 1).bin]).toEqual([3, 2]);
});
