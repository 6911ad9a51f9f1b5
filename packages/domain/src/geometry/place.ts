import type { Sector } from '../records/types';
import { groupDigits } from '../text';
import type { LapPosition } from './track';

/** "T1 · driver's right · 412 m", or "T1 · right · 412 m" when short. Unknown parts are left out. */
export function describePlace(
  sector: Pick<Sector, 'name'> | null | undefined,
  lapPosition: LapPosition | null | undefined,
  { short = false }: { short?: boolean } = {},
): string {
  const parts = sector ? [sector.name] : [];
  if (lapPosition) {
    const { side, distanceM } = lapPosition;
    parts.push(short ? side : `driver's ${side}`, `${groupDigits(distanceM)} m`);
  }
  return parts.join(' · ');
}
