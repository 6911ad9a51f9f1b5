import type { GripBand, GripSegment } from '@racetrack/domain';
import type { Tone } from '@/theme/tokens';

export const bandTone = (band: GripBand): Tone => (band === 'no_data' ? 'neutral' : band);

/** Cut, not rounded, so that a poor 0.448 never reads as the 0.45 at which the next band starts. */
export function showMu(mu: number): string {
  return (Math.floor(mu * 100 + 1e-7) / 100).toFixed(2);
}

export function countInBand(segments: readonly GripSegment[], band: GripBand): number {
  return segments.filter((segment) => segment.band === band).length;
}
