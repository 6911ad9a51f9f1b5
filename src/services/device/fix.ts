import { groupDigits, type LatLng } from '@racetrack/domain';

export interface Fix extends LatLng {
  /** The radius of doubt. Infinite where the device gives none. */
  accuracyM: number;
  /** When it was taken, in milliseconds since 1970. */
  at: number;
}

export type LocationProblem = 'denied' | 'unavailable';

/** Starts reporting fixes, asking for permission if need be, and returns the function that stops it. */
export type WatchFixes = (
  onFix: (fix: Fix) => void,
  onProblem: (problem: LocationProblem) => void,
) => () => void;

const OLDEST_TRUSTED_MS = 30_000;
const WIDEST_TRUSTED_M = 25;

/** The shape in which both expo-location and the browser report. */
interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export function toFix({ coords: { latitude, longitude, accuracy }, timestamp }: Reading): Fix {
  // iOS marks an invalid position with a negative accuracy.
  const accuracyM = accuracy === null || accuracy < 0 ? Infinity : accuracy;
  return { lat: latitude, lng: longitude, accuracyM, at: timestamp };
}

export function describeAccuracy(accuracyM: number): string {
  return Number.isFinite(accuracyM) ? `±${groupDigits(Math.max(1, accuracyM))} m` : 'accuracy unknown';
}

export function isPrecise({ accuracyM }: Fix): boolean {
  return accuracyM <= WIDEST_TRUSTED_M;
}

/** Why a fix must not be used without asking, or null when it may be. */
export function doubtAbout(fix: Fix, now: number): string | null {
  if (now - fix.at > OLDEST_TRUSTED_MS) return 'Your last known position is over 30 seconds old.';
  if (!isPrecise(fix)) return `Your position is rough (${describeAccuracy(fix.accuracyM)}).`;
  return null;
}

export function isTrusted(fix: Fix, now: number): boolean {
  return doubtAbout(fix, now) === null;
}
