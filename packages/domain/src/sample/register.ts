import * as z from 'zod';
import { shiftDay } from '../calendar';
import { defineCommand } from '../commands/define';
import { roundPosition } from '../geometry/plane';
import { suggestSector } from '../geometry/sectors';
import { trackOf } from '../geometry/track';
import { openActionsOn } from '../queries/actions';
import type { Asset } from '../records/types';
import { ASSET_TYPES, type AssetType, type Condition } from '../vocabulary';
import { sampleOutline, SECTOR_ENDS } from './layout';
import type { Script } from './script';
import { STOCK } from './stock';

export const HISTORY_DAYS = 540;

const markAsSample = defineCommand({
  summary: 'Label a circuit as a sample',
  audience: 'admin',
  input: z.object({}),
  run: (work) => work.update('circuit', work.circuit, { isSample: true }),
});

/** What a look at an asset finds, by its condition before. */
const WEAR: Record<Condition, Partial<Record<Condition | 'unchanged', number>>> = {
  good: { unchanged: 88, monitor: 11, poor: 1 },
  monitor: { unchanged: 25, good: 65, poor: 10 },
  poor: { good: 90, monitor: 10 },
  failed: { good: 100 },
};
const WEAR_NOTES: Record<Condition, string> = {
  good: 'Put right in routine upkeep',
  monitor: 'Early signs of wear',
  poor: 'Worn enough to need work',
  failed: 'Unfit for use',
};

export function sectorIdAt(script: Script, distanceM: number): string {
  return suggestSector(script.records.all('sector'), distanceM)?.id ?? '';
}

export function anyAsset(script: Script, assetCount: number): Asset {
  return script.records.get(
    'asset',
    script.idOf(`asset ${Math.floor(script.dice.fraction() * assetCount)}`),
  ) as Asset;
}

function layOut(script: Script): void {
  const outline = sampleOutline();
  const lengthM = Math.round(trackOf({ outline, lengthM: 1 })?.measuredM ?? 0);
  script.run('circuit.create', { name: 'Sample Park', country: 'GB', lengthM, timeZone: 'Europe/London' });
  script.runAs('circuit.sample', markAsSample, {});
  script.run('circuit.update', { outline });
  const endOf = (index: number): number => Math.round((SECTOR_ENDS.at(index)?.[1] ?? 0) * lengthM);
  SECTOR_ENDS.forEach(([name], index) =>
    script.run('sector.create', { name, startM: endOf(index - 1), endM: endOf(index) }),
  );
}

function furnish(script: Script, assetCount: number): void {
  const { dice, track } = script;
  const weights = Object.fromEntries(ASSET_TYPES.map((type) => [type, STOCK[type].weight]));
  const numbers: Partial<Record<AssetType, number>> = {};
  for (let index = 0; index < assetCount; index++) {
    const type = dice.weighted<AssetType>(weights);
    const { prefix, offsetM, notes } = STOCK[type];
    const distanceM = ((index + dice.fraction()) / assetCount) * track.lengthM;
    numbers[type] = (numbers[type] ?? 0) + 1;
    script.run('asset.create', {
      id: script.idOf(`asset ${index}`),
      type,
      code: `${prefix}-${String(numbers[type]).padStart(3, '0')}`,
      sectorId: sectorIdAt(script, distanceM),
      ...roundPosition(
        track.positionAt(distanceM, index % 2 ? 'left' : 'right', offsetM * dice.between(0.9, 1.1)),
      ),
      installedOn: shiftDay(script.at.slice(0, 10), -Math.floor(dice.between(0, 3000))),
      notes: dice.fraction() < 0.4 ? notes : '',
    });
  }
}

function lookAt(script: Script, { id: assetId, condition: before }: Asset): void {
  // An asset that awaits a repair does not get better by itself.
  const condition =
    openActionsOn(script.records, assetId).length > 0 ? 'unchanged' : script.dice.weighted(WEAR[before]);
  if (condition === 'unchanged') script.run('condition.check', { assetId });
  else script.run('condition.set', { assetId, condition, note: WEAR_NOTES[condition] });
}

export function scheduleRegister(script: Script, assetCount: number, lookCount: number): void {
  script.schedule(HISTORY_DAYS, () => {
    layOut(script);
    furnish(script, assetCount);
  });
  for (let look = 0; look < lookCount; look++) {
    // Squared, so that recent looks outnumber old ones, as they do once a circuit takes up a register.
    const daysAgo = 0.1 + script.dice.fraction() ** 2 * (HISTORY_DAYS - 1);
    script.schedule(daysAgo, () => lookAt(script, anyAsset(script, assetCount)));
  }
}
