import type { LatLng, Sector } from '../records/types';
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

// Decimals are required: a whole degree is 100 km, and "52,07" is one number, not two.
const COORDINATES = /^\(?(-?\d+[.,]\d+)°? ?([NS])?[,; ]+(-?\d+[.,]\d+)°? ?([EW])?\)?$/;

/** Reads "lat, lng" in decimal degrees, as map apps copy it. Null for anything else. */
export function readCoordinates(text: string): LatLng | null {
  const match = COORDINATES.exec(
    text
      .trim()
      .toUpperCase()
      .replace(/\s+/g, ' ')
      .replace(/\u2212/g, '-'),
  );
  if (!match) return null;
  const degrees = (digits = '', compass = ''): number => {
    const value = Number(digits.replace(',', '.'));
    if (compass && value < 0) return NaN;
    return compass === 'S' || compass === 'W' ? -value : value;
  };
  const position = { lat: degrees(match[1], match[2]), lng: degrees(match[3], match[4]) };
  return Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180 ? position : null;
}
