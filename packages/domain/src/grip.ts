import * as z from 'zod';
import { dayField, requiredText } from './fields';
import type { GripPoint, GripSegment, LngLat } from './records/types';
import type { GripBand } from './vocabulary';

export const GRIP_COLUMNS = ['distance_m', 'lat', 'lng', 'mu'] as const;
export const GRIP_SEGMENT_M = 50;
/** The least mu of each band. Anything lower is poor. */
export const GRIP_BAND_FLOORS = { good: 0.6, monitor: 0.45 } as const;
const PATH_STEPS = 4;

export const surveyFields = z.object({
  surveyedOn: dayField,
  provider: requiredText('Enter who made the survey.'),
});

function gripBand(mu: number): GripBand {
  if (mu >= GRIP_BAND_FLOORS.good) return 'good';
  return mu >= GRIP_BAND_FLOORS.monitor ? 'monitor' : 'poor';
}

export function isLowGrip({ band }: GripSegment): boolean {
  return band === 'poor' || band === 'monitor';
}

/** Evenly spread positions, ending on the next segment's first so that the drawn line has no gaps. */
function pathOf(readings: GripPoint[], onward: GripPoint | undefined): LngLat[] {
  const line = onward ? [...readings, onward] : readings;
  const stride = Math.ceil(line.length / PATH_STEPS);
  return line.filter((_, n) => n % stride === 0 || n === line.length - 1).map(({ lng, lat }) => [lng, lat]);
}

function measure(readings: GripPoint[], onward: GripPoint | undefined): Omit<GripSegment, 'startM' | 'endM'> {
  if (readings.length === 0) return { mu: null, minMu: null, band: 'no_data', path: [] };
  const mean = readings.reduce((sum, { mu }) => sum + mu, 0) / readings.length;
  // Unrounded, ten readings of 0.60 add up to just under 6, and would miss their band.
  const mu = Math.round(mean * 1e6) / 1e6;
  const minMu = readings.reduce((least, reading) => Math.min(least, reading.mu), Infinity);
  return { mu, minMu, band: gripBand(mu), path: pathOf(readings, onward) };
}

/** Runs of 50 m from 0 to the end of the lap, or to the last reading where the tester's wheel measured further. */
export function gripSegments(points: readonly GripPoint[], lengthM: number): GripSegment[] {
  const inLapOrder = [...points].sort((a, b) => a.distanceM - b.distanceM);
  const lastM = Math.max(lengthM, inLapOrder[inLapOrder.length - 1]?.distanceM ?? 0);
  const runs = Array.from({ length: Math.ceil(lastM / GRIP_SEGMENT_M) }, (): GripPoint[] => []);
  for (const point of inLapOrder) {
    runs[Math.min(Math.floor(point.distanceM / GRIP_SEGMENT_M), runs.length - 1)]!.push(point);
  }
  return runs.map((readings, n) => ({
    startM: n * GRIP_SEGMENT_M,
    endM: Math.min((n + 1) * GRIP_SEGMENT_M, lastM),
    ...measure(readings, runs[n + 1]?.[0]),
  }));
}
