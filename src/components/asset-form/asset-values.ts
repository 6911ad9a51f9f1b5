import {
  assetFields,
  changedFields,
  positionOf,
  type Asset,
  type AssetType,
  type CalendarDay,
  type LatLng,
} from '@racetrack/domain';
import * as z from 'zod';

/** Latitude and longitude are one field here, so that a draft or an edit never holds one without the other. */
export interface AssetValues {
  position: LatLng | null;
  type: AssetType | null;
  code: string;
  sectorId: string | null;
  installedOn: CalendarDay | null;
  notes: string;
  mediaIds: string[];
}

export const BLANK_ASSET: AssetValues = {
  position: null,
  type: null,
  code: '',
  sectorId: null,
  installedOn: null,
  notes: '',
  mediaIds: [],
};

export function valuesOf(asset: Asset): AssetValues {
  const { type, code, sectorId, installedOn, notes, mediaIds } = asset;
  return { position: positionOf(asset), type, code, sectorId, installedOn, notes, mediaIds };
}

const { lat, lng, ...details } = assetFields.shape;
const position = z.object({ lat, lng }, 'Place the pin first.');

export const newAssetRules = z.object({ position, ...details });
/** An imported asset may be edited while it is still not placed. */
export const assetEditRules = newAssetRules.extend({ position: position.nullable() });

/** Only what the user changed since the form opened, so a colleague's edit of another field stands. */
export function editsBetween(opened: AssetValues, now: z.output<typeof assetEditRules>) {
  const { position: moved, ...changed } = changedFields(opened, now) as Partial<typeof now>;
  return { ...changed, ...moved };
}
