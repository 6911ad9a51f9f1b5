import * as z from 'zod';
import { choiceOfId, idsField, longTextField } from '../fields';
import type { Asset, ConditionEntry } from '../records/types';
import { Refusal, type RefusalCode } from '../refusal';
import { checkNotArchived, editAsset, observeCondition, shelveAsset, unshelveAsset } from './asset-writes';
import { conditionField } from './conditions';
import { defineCommand } from './define';
import { requireLiveSector } from './sectors';
import type { Work } from './work';

const note = longTextField.optional();
export const bulkChangeFields = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('condition'), condition: conditionField, note }),
  z.object({ kind: z.literal('check'), note }),
  z.object({ kind: z.literal('move'), sectorId: choiceOfId('Choose a sector.') }),
  z.object({ kind: z.literal('archive') }),
  z.object({ kind: z.literal('restore') }),
]);

export type BulkChange = z.output<typeof bulkChangeFields>;

export interface BulkAnswer {
  changedIds: string[];
  /** The condition entries that applied. Correcting them undoes the change. */
  entryIds: string[];
  refused: { assetId: string; code: RefusalCode; message: string }[];
}

/** Each of these refuses before it writes, so a refused asset is left whole. */
function applyTo(work: Work, asset: Asset, change: BulkChange): ConditionEntry | undefined {
  if (change.kind === 'archive') shelveAsset(work, asset);
  else if (change.kind === 'restore') unshelveAsset(work, asset);
  else if (change.kind === 'move') editAsset(work, checkNotArchived(asset), { sectorId: change.sectorId });
  else if (change.kind === 'check')
    return observeCondition(work, checkNotArchived(asset), { to: null, cause: 'check', note: change.note });
  else
    return observeCondition(work, checkNotArchived(asset), {
      to: change.condition,
      cause: 'manual',
      note: change.note,
    });
  return undefined;
}

export const changeAssets = defineCommand({
  summary: 'Change many assets at once. The answer gives the reason for each one that was left alone',
  route: 'POST /circuits/:circuitId/assets/bulk',
  audience: 'admin',
  input: z.object({ assetIds: idsField, change: bulkChangeFields }),
  run(work, { assetIds, change }): BulkAnswer {
    if (change.kind === 'move') requireLiveSector(work, change.sectorId);
    const answer: BulkAnswer = { changedIds: [], entryIds: [], refused: [] };
    for (const asset of Array.from(new Set(assetIds), (id) => work.require('asset', id, 'assetIds'))) {
      try {
        const entry = applyTo(work, asset, change);
        if (entry && !entry.superseded) answer.entryIds.push(entry.id);
        if (work.records.touches('asset', asset.id)) answer.changedIds.push(asset.id);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        answer.refused.push({ assetId: asset.id, code: error.code, message: error.message });
      }
    }
    return answer;
  },
});
