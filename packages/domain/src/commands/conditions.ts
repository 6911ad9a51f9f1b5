import * as z from 'zod';
import { idField, idsField, longTextField } from '../fields';
import type { ConditionEntry } from '../records/types';
import { Refusal, type RefusalCode } from '../refusal';
import { correctionBar, standingsOver } from '../standing';
import { CONDITIONS } from '../vocabulary';
import { checkNotArchived, observeCondition, undoEntry } from './asset-writes';
import { defineCommand } from './define';
import type { Work } from './work';

export const conditionField = z.enum(CONDITIONS, 'Choose a condition.');
export const conditionFields = z.object({ condition: conditionField, note: longTextField.optional() });

export const setCondition = defineCommand({
  summary: "Record an asset's condition as seen, even where it is unchanged",
  route: 'POST /circuits/:circuitId/assets/:assetId/conditions',
  creates: true,
  audience: 'inspector',
  input: conditionFields.extend({ assetId: idField, seenEntryId: idField.optional() }),
  run(work, { assetId, condition, note, seenEntryId }): ConditionEntry {
    const asset = checkNotArchived(work.require('asset', assetId));
    return observeCondition(work, asset, { to: condition, cause: 'manual', note }, seenEntryId);
  },
});

export const checkAsset = defineCommand({
  summary: 'Record "checked, no change"',
  route: 'POST /circuits/:circuitId/assets/:assetId/checks',
  creates: true,
  audience: 'inspector',
  input: z.object({ assetId: idField, note: longTextField.optional() }),
  run(work, { assetId, note }): ConditionEntry {
    return observeCondition(work, checkNotArchived(work.require('asset', assetId)), {
      to: null,
      cause: 'check',
      note,
    });
  },
});

function correctEntry(work: Work, entryId: string, note?: string): ConditionEntry {
  const mistake = work.require('conditionEntry', entryId, 'entryIds');
  const entries = work.records.related('entriesOfAsset', mistake.assetId);
  const bar = correctionBar(mistake, entries);
  const standing = standingsOver(entries, entryId).at(-1);
  if (bar || !standing)
    throw new Refusal('cannot_correct', bar ?? 'This asset has no other entry to fall back on.');
  return undoEntry(work, work.require('asset', mistake.assetId), mistake, standing, note);
}

export interface CorrectionAnswer {
  items: ConditionEntry[];
  refused: { entryId: string; code: RefusalCode; message: string }[];
}

/**
 * An undo queued offline may name an entry that the server superseded or never made. That must not leave the rest
 * of a mistaken bulk change in force, so the write is refused only where nothing could be undone.
 */
export const correctEntries = defineCommand({
  summary:
    'Undo mistaken condition entries, each by a further entry that names it. The answer lists any that could not be',
  route: 'POST /circuits/:circuitId/corrections',
  creates: true,
  audience: 'inspector',
  input: z.object({ entryIds: idsField.min(1, 'Name at least one entry.'), note: longTextField.optional() }),
  run(work, { entryIds, note }): CorrectionAnswer {
    const answer: CorrectionAnswer = { items: [], refused: [] };
    let firstRefusal: Refusal | undefined;
    for (const entryId of new Set(entryIds)) {
      try {
        answer.items.push(correctEntry(work, entryId, note));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        firstRefusal ??= error;
        answer.refused.push({ entryId, code: error.code, message: error.message });
      }
    }
    if (answer.items.length === 0) throw firstRefusal;
    return answer;
  },
});
