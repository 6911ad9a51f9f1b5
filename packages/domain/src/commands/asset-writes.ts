import { openActionsOn } from '../queries/actions';
import { sectorNamed } from '../queries/circuit';
import { LIMITS } from '../limits';
import { changedFields, valuesBefore } from '../records/compare';
import type { Asset, AssetDetails, ConditionEntry, Standing } from '../records/types';
import { fieldRefusal, Refusal } from '../refusal';
import { firstStanding, isSuperseded, laterOf, standingAfter } from '../standing';
import { counted, foldText, groupDigits } from '../text';
import type { Condition } from '../vocabulary';
import { requireLiveSector } from './sectors';
import type { Work } from './work';

/** The only ways in which an asset changes. Each leaves its trace in the asset's history. */

type EntryFields = Pick<ConditionEntry, 'to' | 'found' | 'cause' | 'findingId' | 'actionId' | 'corrects'> & {
  note?: string;
};

function newEntry(
  work: Work,
  assetId: string,
  revision: number,
  from: Condition | null,
  fields: EntryFields,
): ConditionEntry {
  const { account, now, observedAt } = work.context;
  return {
    ...work.identify(`entry ${fields.corrects ?? assetId}`),
    assetId,
    revision,
    from: fields.to === null ? null : from,
    ...fields,
    note: fields.note ?? '',
    by: account.id,
    observedAt,
    at: now,
    superseded: false,
  };
}

function revise(work: Work, asset: Asset, fields: Partial<AssetDetails> | Standing): Asset {
  const { now, account } = work.context;
  return work.update('asset', asset, {
    ...fields,
    revision: asset.revision + 1,
    updatedAt: now,
    updatedBy: account.id,
  });
}

function checkDetails(work: Work, { code, sectorId }: Partial<AssetDetails>, assetId: string): void {
  if (sectorId !== undefined) requireLiveSector(work, sectorId);
  const holder =
    code === undefined
      ? undefined
      : work.records.related('assetsByCode', foldText(code)).find(({ id }) => id !== assetId);
  if (holder) {
    throw fieldRefusal(
      'code',
      `${holder.archivedAt ? 'An archived' : 'Another'} asset already has the code ${holder.code}.`,
      'code_taken',
    );
  }
}

export function checkRoomFor(work: Work, newAssets: number): void {
  if (work.records.count('asset') + newAssets > LIMITS.assetsPerCircuit) {
    throw new Refusal('too_large', `A circuit holds at most ${groupDigits(LIMITS.assetsPerCircuit)} assets.`);
  }
}

export function checkNotArchived(asset: Asset): Asset {
  if (asset.archivedAt) throw new Refusal('archived', `${asset.code} is archived. An Admin can restore it.`);
  return asset;
}

export function addAsset(
  work: Work,
  id: string,
  details: Omit<AssetDetails, 'archivedAt'>,
  first: { to: Condition; cause: 'created' | 'import' },
): Asset {
  checkDetails(work, details, id);
  const { circuitId, now, account } = work.context;
  const entry = newEntry(work, id, 1, null, first);
  const asset = work.insert('asset', {
    id,
    circuitId,
    ...details,
    archivedAt: null,
    ...firstStanding(entry),
    revision: 1,
    createdAt: now,
    updatedAt: now,
    updatedBy: account.id,
  });
  work.insert('conditionEntry', entry);
  return asset;
}

export function editAsset(work: Work, asset: Asset, fields: Partial<AssetDetails>): Asset {
  const changed = changedFields<AssetDetails>(asset, fields);
  if (Object.keys(changed).length === 0) return asset;
  checkDetails(work, changed, asset.id);
  const edited = revise(work, asset, changed);
  work.insert('assetEdit', {
    ...work.identify(`edit ${asset.id}`),
    assetId: asset.id,
    revision: edited.revision,
    before: valuesBefore<AssetDetails>(asset, changed),
    by: edited.updatedBy,
    at: edited.updatedAt,
  });
  return edited;
}

/**
 * Appends a condition entry. `seenEntryId` is the entry that stood on the person's screen: what they say
 * comes after it, whatever delays on the network make of the two times.
 */
export function observeCondition(
  work: Work,
  asset: Asset,
  fields: EntryFields,
  seenEntryId?: string,
): ConditionEntry {
  const entry = newEntry(work, asset.id, asset.revision + 1, asset.condition, fields);
  if (seenEntryId === asset.conditionEntryId) {
    // After that entry only: it may be a late one of their own, which hides a later observation that they never saw.
    // A device may not have read its history yet.
    const seenAt = work.records.get('conditionEntry', seenEntryId)?.observedAt ?? asset.conditionObservedAt;
    entry.observedAt = laterOf(seenAt, entry.observedAt);
  }
  if (isSuperseded(asset, entry))
    Object.assign(entry, { superseded: true, laterObservedAt: asset.conditionObservedAt });
  revise(work, asset, standingAfter(asset, entry));
  return work.insert('conditionEntry', entry);
}

/** Appends the entry that undoes `mistake`, and puts the asset in the given standing. */
export function undoEntry(
  work: Work,
  asset: Asset,
  mistake: ConditionEntry,
  standing: Standing,
  note?: string,
): ConditionEntry {
  const to = standing.condition === asset.condition ? null : standing.condition;
  revise(work, asset, standing);
  const fields: EntryFields = { to, cause: 'manual', note, corrects: mistake.id };
  return work.insert('conditionEntry', newEntry(work, asset.id, asset.revision + 1, asset.condition, fields));
}

export function shelveAsset(work: Work, asset: Asset): Asset {
  if (asset.archivedAt) return asset;
  const open = openActionsOn(work.records, asset.id);
  if (open.length > 0) {
    const titles = open.map(({ title }) => `“${title}”`).join(', ');
    throw new Refusal('open_actions', `${asset.code} has ${counted(open.length, 'open action')}: ${titles}.`);
  }
  return editAsset(work, asset, { archivedAt: work.context.now });
}

/** An asset whose sector was archived since goes to the sector that now has that name, or brings its own back. */
export function unshelveAsset(work: Work, asset: Asset): Asset {
  const own = work.require('sector', asset.sectorId);
  const sector = sectorNamed(work.records, own.name) ?? work.update('sector', own, { archivedAt: null });
  return editAsset(work, asset, { archivedAt: null, sectorId: sector.id });
}
