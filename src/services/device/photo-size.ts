import { LIMITS } from '@racetrack/domain';

export const JPEG_QUALITY = 0.85;

interface Pixels {
  width: number;
  height: number;
}

/** Shrinks the long side to the limit, and never enlarges. */
export function storedSize({ width, height }: Pixels): Pixels {
  const scale = Math.min(1, LIMITS.photoLongSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
