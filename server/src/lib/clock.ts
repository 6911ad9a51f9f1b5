import type { Timestamp } from '@racetrack/domain';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The present, or so many milliseconds from it. */
export function timestamp(offsetMs = 0): Timestamp {
  return new Date(Date.now() + offsetMs).toISOString();
}
