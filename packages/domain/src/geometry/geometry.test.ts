import { existsSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { lengthNotice, moveOutlineStart, reverseOutline, toOutline } from './outline';
import { describePlace, readCoordinates } from './place';
import { metresBetween, planeAt, toLatLng, toLngLat } from './plane';
import { sectorHolds, suggestSector } from './sectors';
import { trackOf } from './track';

const SEEDED = { seed: 7, numRuns: 200 };
const plane = planeAt({ lat: 50, lng: 6 });
const at = (x, y) => plane.toPosition({ x, y });
const line = (...points) => points.map(([x, y]) => toLngLat(at(x, y)));
const ellipse = (count) =>
  Array.from({ length: count }, (_, n) => {
    const angle = (2 * Math.PI * n) / count;
    return toLngLat(at(900 * Math.cos(angle), 400 * Math.sin(angle)));
  });

/** 400 m east, 100 m north and back: anticlockwise, so the infield is on the driver's left. */
const outline = toOutline(line([0, 0], [400, 0], [400, 100], [0, 100]));
const track = trackOf({ outline, lengthM: 1000 });

describe('locating a position', () => {
  test('gives metres, side and offset', () => {
    const place = track.locate(at(150, -10));
    expect(place.side).toBe('right');
    expect(place.distanceM).toBeCloseTo(150, 1);
    expect(place.offsetM).toBeCloseTo(10, 1);
    expect(track.locate(at(150, 90))).toMatchObject({ side: 'left', distanceM: expect.closeTo(750, 1) });
  });

  test('scales metres to the stated length, and leaves the offset on the ground', () => {
    const stretched = trackOf({ outline: [...outline], lengthM: 1100 });
    expect(stretched.measuredM).toBeCloseTo(1000, 1);
    expect(stretched.locate(at(200, 10))).toMatchObject({
      distanceM: expect.closeTo(220, 1),
      offsetM: expect.closeTo(10, 1),
    });
  });

  test('is on the outside all round the tip of a hairpin', () => {
    const hairpin = trackOf({ outline: toOutline(line([0, 0], [300, 0], [0, 30])), lengthM: 631 });
    for (const y of [-9, -3, 0, 3, 9]) expect(hairpin.locate(at(305, y)).side).toBe('right');
  });

  test('lets the sector choose between near stretches, but not a far one', () => {
    const backStraight = { startM: 500, endM: 900 };
    expect(track.locate(at(200, 45)).distanceM).toBeCloseTo(200, 1);
    expect(track.locate(at(200, 45), backStraight).distanceM).toBeCloseTo(700, 1);
    expect(track.locate(at(200, -10), backStraight).distanceM).toBeCloseTo(200, 1);
  });

  test("never pulls a position to its sector's end", () => {
    expect(track.locate(at(235, -30), { startM: 0, endM: 200 }).distanceM).toBeCloseTo(235, 1);
  });

  test('finds the nearest point that a full scan finds', () => {
    const oval = trackOf({ outline: toOutline(ellipse(500)), lengthM: 4000 });
    const everyMetre = Array.from({ length: 4000 }, (_, m) => plane.toPoint(oval.positionAt(m)));
    const metres = fc.integer({ min: -1500, max: 1500 });
    fc.assert(
      fc.property(metres, metres, (x, y) => {
        const least = Math.min(...everyMetre.map((point) => Math.hypot(point.x - x, point.y - y)));
        expect(Math.abs(oval.locate(at(x, y)).offsetM - least)).toBeLessThan(0.6);
      }),
      SEEDED,
    );
  });

  test('undoes positionAt', () => {
    const oval = trackOf({ outline: toOutline(ellipse(500)), lengthM: 4000 });
    const side = fc.constantFrom('left', 'right');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 3999 }), side, fc.integer({ min: 1, max: 30 }), (m, s, off) => {
        expect(oval.locate(oval.positionAt(m, s, off))).toEqual({
          distanceM: expect.closeTo(m, -0.3),
          side: s,
          offsetM: expect.closeTo(off, 1),
        });
      }),
      SEEDED,
    );
  });

  test('typed metres read back as typed, inside corners too', () => {
    for (let m = 1; m < 1000; m++) {
      for (const side of ['left', 'right']) {
        expect(track.locate(track.positionAt(m, side)).distanceM).toBeCloseTo(m, 0);
      }
    }
    expect(track.locate(track.positionAt(200, 'left')).offsetM).toBeCloseTo(12, 1);
  });

  test('works across the 180th meridian', () => {
    const ring = toOutline([
      [179.999, -16],
      [-179.999, -16],
      [-179.999, -15.999],
      [179.999, -15.999],
    ]);
    const fiji = trackOf({ outline: ring, lengthM: 650 });
    expect(fiji.locate({ lat: -16.0001, lng: 180 }).distanceM).toBeCloseTo(107, 0);
    expect(fiji.positionAt(200).lng).toBeLessThan(-179);
  });

  test('keeps one track for an outline and a length', () => {
    const circuit = { outline: [...outline], lengthM: 1000 };
    expect(trackOf({ ...circuit })).toBe(trackOf(circuit));
    expect(trackOf({ ...circuit, lengthM: 900 }).lengthM).toBe(900);
    expect(trackOf({ outline: null, lengthM: 900 })).toBeNull();
  });
});

describe('sectors', () => {
  test('hold their start, not their end, and wrap the start line', () => {
    const held = (range) => [0, 100, 200, 900].filter((m) => sectorHolds(range, m));
    expect(held({ startM: 100, endM: 200 })).toEqual([100]);
    expect(held({ startM: 900, endM: 100 })).toEqual([0, 900]);
  });

  test('the first listed that is in use is suggested', () => {
    const sectors = [
      { name: 'Pit lane', order: 2, startM: 900, endM: 100, archivedAt: null },
      { name: 'Old T1', order: 0, startM: 0, endM: 300, archivedAt: '2026-01-01T00:00:00.000Z' },
      { name: 'T1', order: 1, startM: 0, endM: 300, archivedAt: null },
    ];
    expect([50, 950, 500].map((m) => suggestSector(sectors, m)?.name)).toEqual(['T1', 'Pit lane', undefined]);
  });
});

describe('outlines', () => {
  test('are closed, without repeats or heights', () => {
    const [a, b, c] = outline;
    expect(toOutline([a, a, [...b, 120], c, c, a, a])).toEqual([a, b, c, a]);
  });

  test('are thinned to the limit, keep their length, and then stay as they are', () => {
    const thinned = toOutline(ellipse(50_000));
    expect(thinned.length).toBeLessThanOrEqual(LIMITS.storedOutlinePoints);
    expect(trackOf({ outline: thinned, lengthM: 1 }).measuredM).toBeCloseTo(4236, -1);
    expect(toOutline(thinned)).toEqual(thinned);
  });

  test.each([
    ['no points', [], /three different points/],
    ['two points', line([0, 0], [500, 0], [0, 0]), /three different points/],
    ['a straight line', line([0, 0], [200, 200], [500, 500]), /straight line/],
    ['a tiny loop', line([0, 0], [5, 0], [5, 5]), /too short/],
    ['a stray point', [...ellipse(9), [0, 0]], /stray points/],
    [
      'grid references',
      [
        [467000, 242000],
        [467500, 242000],
        [467500, 242500],
      ],
      /longitude and latitude/,
    ],
    ['a missing number', [...ellipse(9), [NaN, 50]], /longitude and latitude/],
  ])('refuse %s', (_, points, message) => {
    expect(() => toOutline(points)).toThrow(message);
  });

  test('reversing mirrors metres and swaps sides', () => {
    const reversed = trackOf({ outline: reverseOutline(outline), lengthM: 1000 });
    expect(reversed.locate(at(150, -10))).toMatchObject({ side: 'left', distanceM: expect.closeTo(850, 1) });
  });

  test('moving the start shifts metres and keeps the lap', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 999 }), (startM) => {
        const moved = trackOf({
          outline: moveOutlineStart(outline, track.positionAt(startM)),
          lengthM: 1000,
        });
        expect(moved.measuredM).toBeCloseTo(1000, 0);
        expect(moved.locate(track.positionAt(startM + 300)).distanceM).toBeCloseTo(300, 0);
      }),
      SEEDED,
    );
  });

  test('a length over 5% from the stated one gets a notice', () => {
    expect(lengthNotice({ measuredM: 1050, lengthM: 1000 })).toBeNull();
    expect(lengthNotice({ measuredM: 900, lengthM: 1000 })).toBe(
      'The outline measures 900 m, 10% shorter than the stated 1,000 m.',
    );
  });
});

test('a place reads as sector, side and metres', () => {
  const place = { distanceM: 1411.6, side: 'right', offsetM: 9 };
  expect(describePlace({ name: 'T1' }, place)).toBe("T1 · driver's right · 1,412 m");
  expect(describePlace({ name: 'T1' }, place, { short: true })).toBe('T1 · right · 1,412 m');
  expect(describePlace({ name: 'T1' }, null)).toBe('T1');
});

test.each([
  ['52.0786, -1.0169', { lat: 52.0786, lng: -1.0169 }],
  [' (52.0786 \u22121.0169) ', { lat: 52.0786, lng: -1.0169 }],
  ['52,0786; -1,0169', { lat: 52.0786, lng: -1.0169 }],
  ['52,0786, -1,0169', { lat: 52.0786, lng: -1.0169 }],
  ['52.0786,-1.0169', { lat: 52.0786, lng: -1.0169 }],
  ['37.85° S, 144.97° E', { lat: -37.85, lng: 144.97 }],
  ['52,07', null],
  ['136.54, 34.84', null],
  ['-37.85 S, 144.97 E', null],
  ['Silverstone', null],
])('the coordinates %j read as %j', (text, position) => {
  expect(readCoordinates(text)).toEqual(position);
});

const OUTLINES = '../shared/data/outlines';

describe.skipIf(!existsSync(OUTLINES))('real circuits', () => {
  const read = (name) =>
    toOutline(
      JSON.parse(readFileSync(`${OUTLINES}/${name}.geojson`, 'utf8')).features[0].geometry.coordinates,
    );

  test.each([
    ['silverstone', 5891],
    ['suzuka', 5807],
    ['spa', 7004],
  ])('%s measures within 1% of its stated length', (name, lengthM) => {
    expect(Math.abs(trackOf({ outline: read(name), lengthM }).measuredM / lengthM - 1)).toBeLessThan(0.01);
  });

  test("at Suzuka's crossover the sector decides", () => {
    const ring = read('suzuka');
    const suzuka = trackOf({ outline: ring, lengthM: 5807 });
    const second = { startM: 4400, endM: 5100 };
    const crossings = Array.from({ length: 700 }, (_, n) => 2000 + n).filter((m) => {
      const other = suzuka.locate(suzuka.positionAt(m), second);
      return sectorHolds(second, other.distanceM) && other.offsetM < 5;
    });
    expect(crossings.length).toBeGreaterThan(5);
    for (const m of crossings) {
      const beside = suzuka.positionAt(m, 'left', 12);
      expect(suzuka.locate(beside, { startM: 2000, endM: 2700 }).distanceM).toBeCloseTo(m, 0);
      expect(suzuka.locate(beside, second).distanceM).toBeGreaterThan(4400);
    }
    expect(metresBetween(suzuka.positionAt(0), toLatLng(ring[0]))).toBeLessThan(0.02);
  });
});
