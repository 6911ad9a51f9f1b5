import { planeAt, toLngLat, toOutline, trackOf } from '@racetrack/domain';

const ground = planeAt({ lat: 52, lng: -1 });

/** A synthetic oval of about 4,000 m, for the browser tests and the render tests alike. */
export const TEST_RING = {
  name: 'Test Ring',
  country: 'GB',
  lengthM: 4000,
  timeZone: 'Europe/London',
  outline: toOutline(
    Array.from({ length: 72 }, (_, step) => {
      const angle = (step / 72) * 2 * Math.PI;
      return toLngLat(ground.toPosition({ x: 780 * Math.sin(angle), y: 480 * Math.cos(angle) }));
    }),
  ),
};

export const TEST_SECTORS = [
  { name: 'T1', startM: 0, endM: 1500 },
  { name: 'T2', startM: 1500, endM: 2500 },
  { name: 'T3', startM: 2500, endM: 4000 },
];

/** `TEST_TRACK.positionAt(metres, 'right')` is a place beside the track. */
export const TEST_TRACK = trackOf(TEST_RING)!;
