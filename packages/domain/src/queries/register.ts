import { rangeInZone } from '../calendar';
import { trackOf } from '../geometry/track';
import { isOpenAction } from '../permissions';
import type { Records } from '../records/store';
import type { Action, Asset, CalendarDay } from '../records/types';
import { isWorse } from '../standing';
import { actionsBefore, assetsBefore } from './as-of';
import { cachedBy, cachedByLatest } from './cache';
import { placesOf, type Places } from './places';

/** A circuit's assets at one time, archived ones too, with what a list needs to know about them. */
export interface AssetRegister {
  assets: readonly Asset[];
  /** How many, by asset id. An asset with none is absent. */
  openActions: ReadonlyMap<string, number>;
  places: Places;
}

const countOpenActions = cachedBy((actions: readonly Action[]) => {
  const counts = new Map<string, number>();
  for (const action of actions) {
    if (action.assetId && isOpenAction(action))
      counts.set(action.assetId, (counts.get(action.assetId) ?? 0) + 1);
  }
  return counts;
});

/** How many are not archived. */
export const countInUse = cachedBy(
  (assets: readonly Asset[]) => assets.filter(({ archivedAt }) => archivedAt === null).length,
);

const assemble = cachedByLatest(
  (assets: readonly Asset[], actions: readonly Action[], places: Places): AssetRegister => ({
    assets,
    openActions: countOpenActions(actions),
    places,
  }),
);

/**
 * Today's register, which is the same object until assets, actions, sectors or the outline change.
 * With `asOf`, what the register said at the end of that day in the circuit's zone. Sectors and the outline
 * keep no history, so those are always today's.
 */
export function registerOf(records: Records, asOf?: CalendarDay): AssetRegister {
  const [circuit] = records.all('circuit');
  const places = placesOf(records.all('sector'), circuit ? trackOf(circuit) : null);
  if (!asOf || !circuit) return assemble(records.all('asset'), records.all('action'), places);
  const { end } = rangeInZone(asOf, asOf, circuit.timeZone);
  return assemble(assetsBefore(records, end), actionsBefore(records, end), places);
}

/** Poor or failed with no open action, so a declined action cannot hide a failed barrier. */
export function needsAttention(asset: Asset, hasOpenAction: boolean): boolean {
  return !hasOpenAction && asset.archivedAt === null && isWorse(asset.condition, 'monitor');
}
