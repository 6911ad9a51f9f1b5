import { positionOf, metresBetween } from '../geometry/plane';
import type { Records } from '../records/store';
import type { Asset, AssetDetails, AssetEdit, CalendarDay } from '../records/types';
import { inRecordedOrder } from '../standing';
import { counted, groupDigits } from '../text';
import { ASSET_TYPE_LABELS } from '../vocabulary';

export interface EditStep {
  edit: AssetEdit;
  was: AssetDetails;
  became: AssetDetails;
}

/** An asset's edits, newest first, each with the values on both sides of it. */
export function editSteps(records: Records, asset: Asset): EditStep[] {
  let became: AssetDetails = asset;
  return inRecordedOrder(records.related('editsOfAsset', asset.id))
    .reverse()
    .map((edit) => {
      const step = { edit, was: { ...became, ...edit.before }, became };
      became = step.was;
      return step;
    });
}

function valueSentence(field: string, was: string | null, became: string | null): string | null {
  if (was === became) return null;
  if (!was) return `${field} set to ${became}`;
  return became ? `${field} changed from ${was} to ${became}` : `${field} removed (was ${was})`;
}

function positionSentence({ was, became }: EditStep): string | null {
  const [from, to] = [positionOf(was), positionOf(became)];
  if (!to || (from?.lat === to.lat && from.lng === to.lng)) return null;
  if (!from) return 'Placed on the map';
  const metres = metresBetween(from, to);
  return `Moved ${metres < 1 ? 'less than 1' : groupDigits(metres)} m on the map`;
}

function mediaSentence({ was, became }: EditStep): string | null {
  const added = became.mediaIds.length - was.mediaIds.length;
  if (added === 0) return null;
  return `${counted(Math.abs(added), 'attachment')} ${added > 0 ? 'added' : 'deleted'}`;
}

/** What an edit did, in words. `showDay` writes a date as the reader expects it. */
export function editSentences(
  records: Records,
  step: EditStep,
  showDay: (day: CalendarDay) => string,
): string[] {
  const { was, became } = step;
  const field = (name: string, show: (details: AssetDetails) => string | null): string | null =>
    valueSentence(name, show(was), show(became));
  return [
    was.archivedAt === became.archivedAt
      ? null
      : became.archivedAt
        ? 'Archived'
        : 'Restored from the archive',
    field('Code', ({ code }) => code),
    field('Type', ({ type }) => ASSET_TYPE_LABELS[type]),
    field('Sector', ({ sectorId }) => records.get('sector', sectorId)?.name ?? null),
    positionSentence(step),
    field('Install date', ({ installedOn }) => installedOn && showDay(installedOn)),
    field('Notes', ({ notes }) => (notes ? `“${notes}”` : null)),
    mediaSentence(step),
  ].filter((sentence) => sentence !== null);
}
