import { metresBetween, positionOf, toLatLng } from '../geometry/plane';
import { wrapDistance, type LapRange } from '../geometry/sectors';
import { trackOf, type Track } from '../geometry/track';
import type { Circuit, LatLng } from '../records/types';
import { groupDigits } from '../text';
import type { RegisterRow } from './register-rows';

/** Where a row puts its asset, and what is doubtful about that. */
export interface Placement {
  /** Undefined leaves a known asset where it is, and a new one not placed. */
  position?: LatLng;
  doubt?: string;
}

/** A measuring wheel and the outline differ by about this much over a lap. */
const AGREEMENT_M = 25;
/** The export rounds to whole metres. */
const SAME_PLACE_M = 1;
/** Nearer to the outline than this, a position shows no side. */
const ON_THE_LINE_M = 2;
const OFF_SITE_M = 2_000;

function metresApart(a: number, b: number, lengthM: number): number {
  return Math.min(wrapDistance(a - b, lengthM), wrapDistance(b - a, lengthM));
}

function offSiteDoubt({ outline, centre, lengthM }: Circuit, { lat, lng }: LatLng): string | undefined {
  const anchor = outline ? toLatLng(outline[0]!) : centre;
  if (!anchor) return undefined;
  const reachM = lengthM / 2 + OFF_SITE_M;
  const awayM = metresBetween(anchor, { lat, lng });
  if (awayM <= reachM) return undefined;
  return metresBetween(anchor, { lat: lng, lng: lat }) <= reachM
    ? 'Its position is far from the circuit. lat and lng seem to be swapped.'
    : `Its position is about ${groupDigits(awayM / 1000)} km from the circuit.`;
}

function disagreement(
  track: Track,
  row: RegisterRow,
  position: LatLng,
  range?: LapRange,
): string | undefined {
  const { distanceM, side } = row;
  if (distanceM === undefined && side === undefined) return undefined;
  const found = track.locate(position, range);
  if (distanceM !== undefined && metresApart(distanceM, found.distanceM, track.lengthM) > AGREEMENT_M) {
    return `distance_m says ${groupDigits(distanceM)} m, but lat and lng are at ${groupDigits(found.distanceM)} m. lat and lng are used.`;
  }
  if (side && side !== found.side && found.offsetM > ON_THE_LINE_M) {
    return `side says ${side}, but lat and lng are on the driver's ${found.side}. lat and lng are used.`;
  }
  return undefined;
}

function byMetres(track: Track | null, { distanceM, side, known }: RegisterRow, range?: LapRange): Placement {
  const standing = known && positionOf(known);
  if (!track)
    return { doubt: 'Metres place an asset only beside an outline. Load the outline, then import again.' };
  // Metres say nothing of how far from the track it stands, so a position that agrees with them is the better one.
  const found = standing && track.locate(standing, range);
  const sameMetres =
    found && metresApart(distanceM ?? found.distanceM, found.distanceM, track.lengthM) <= SAME_PLACE_M;
  if (sameMetres && (side ?? found.side) === found.side) return {};
  if (distanceM !== undefined && side) return { position: track.positionAt(distanceM, side) };
  return { doubt: `It needs both distance_m and side to be ${standing ? 'moved' : 'placed'}.` };
}

/** By `lat, lng`; else by metres and side beside the outline; else not at all. `range` is that of the row's sector. */
export function placeRow(circuit: Circuit, row: RegisterRow, range?: LapRange): Placement {
  const track = trackOf(circuit);
  const { position } = row;
  if (position) {
    const doubt =
      offSiteDoubt(circuit, position) ?? (track ? disagreement(track, row, position, range) : undefined);
    return { position, doubt };
  }
  return row.distanceM === undefined && !(row.side && track) ? {} : byMetres(track, row, range);
}
