import { positionOf } from '../geometry/plane';
import { trackOf } from '../geometry/track';
import type { Records } from '../records/store';
import type { Asset } from '../records/types';
import { csvText } from './csv-text';

export const REGISTER_COLUMNS = [
  'code',
  'type',
  'sector',
  'lat',
  'lng',
  'distance_m',
  'side',
  'installed_on',
  'condition',
  'notes',
] as const;
export type RegisterColumn = (typeof REGISTER_COLUMNS)[number];

/** These assets as a register file, in the order given. With none, it is the template. */
export function registerCsv(records: Records, assets: readonly Asset[]): string {
  const [circuit] = records.all('circuit');
  const track = circuit && trackOf(circuit);
  const rows = assets.map((asset) => {
    const sector = records.get('sector', asset.sectorId);
    const position = positionOf(asset);
    const place = position && track?.locate(position, sector);
    const cells = {
      ...asset,
      sector: sector?.name,
      distance_m: place && Math.round(place.distanceM),
      side: place?.side,
      installed_on: asset.installedOn,
    };
    return REGISTER_COLUMNS.map((column) => cells[column]);
  });
  return csvText([REGISTER_COLUMNS, ...rows]);
}
