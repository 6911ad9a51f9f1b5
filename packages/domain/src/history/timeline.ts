import { ESCALATIONS } from '../escalation';
import { isOpenAction } from '../permissions';
import { openActionsOn } from '../queries/actions';
import type { Records } from '../records/store';
import type {
  Action,
  ActionStep,
  Asset,
  ConditionEntry,
  Finding,
  Incident,
  Timestamp,
} from '../records/types';
import { inRecordedOrder, laterOf } from '../standing';
import { compareText } from '../text';
import { editSteps, type EditStep } from './edits';

export type TimelineEvent = { key: string; at: Timestamp } & (
  | {
      kind: 'entry';
      entry: ConditionEntry;
      finding?: Finding;
      actions: readonly Action[];
      correction?: ConditionEntry;
      mistake?: ConditionEntry;
    }
  | { kind: 'finding'; finding: Finding; actions: readonly Action[] }
  | { kind: 'action'; action: Action }
  | { kind: 'step'; action: Action; step: ActionStep }
  | { kind: 'incident'; incident: Incident }
  | ({ kind: 'edit' } & EditStep)
);

function entryEvents(records: Records, assetId: string): (TimelineEvent & { kind: 'entry' })[] {
  const entries = inRecordedOrder(records.related('entriesOfAsset', assetId));
  const corrections = new Map(entries.map((entry) => [entry.corrects, entry]));
  return entries.map((entry) => {
    const finding = records.get('finding', entry.findingId ?? '');
    const action = records.get('action', entry.actionId ?? '');
    const actions = finding ? records.related('actionsOfFinding', finding.id) : action ? [action] : [];
    const mistake = records.get('conditionEntry', entry.corrects ?? '');
    return {
      kind: 'entry',
      key: entry.id,
      at: entry.at,
      entry,
      finding,
      actions,
      correction: corrections.get(entry.id),
      mistake,
    };
  });
}

function stepEvents(action: Action): TimelineEvent[] {
  return action.history.slice(1).map((step, index) => ({
    kind: 'step',
    key: `${action.id} ${index}`,
    // A step taken offline still follows the making of its action.
    at: laterOf(action.createdAt, step.at),
    action,
    step,
  }));
}

/**
 * All that happened to an asset, last recorded first. A finding that set the condition is told with its entry,
 * and an action made from a finding is told with that finding.
 */
export function assetTimeline(records: Records, asset: Asset): TimelineEvent[] {
  const entries = entryEvents(records, asset.id);
  const told = new Set(entries.map(({ entry }) => entry.findingId));
  const findings = records.related('findingsOfAsset', asset.id);
  const actions = records.related('actionsOfAsset', asset.id);
  const repaired = new Set(
    entries.flatMap(({ entry }) => (entry.cause === 'repair' ? [entry.actionId] : [])),
  );
  // Where times are equal, the earlier in this list happened first.
  const events: TimelineEvent[] = [
    ...entries,
    ...editSteps(records, asset)
      .reverse()
      .map((step): TimelineEvent => ({ kind: 'edit', key: step.edit.id, at: step.edit.at, ...step })),
    ...records
      .all('incident')
      .filter(({ damagedAssetIds }) => damagedAssetIds.includes(asset.id))
      .map((incident): TimelineEvent => ({
        kind: 'incident',
        key: incident.id,
        at: incident.createdAt,
        incident,
      })),
    ...findings
      .filter(({ id }) => !told.has(id))
      .map((finding): TimelineEvent => ({
        kind: 'finding',
        key: finding.id,
        at: finding.createdAt,
        finding,
        actions: records.related('actionsOfFinding', finding.id),
      })),
    ...actions
      .filter(({ findingId }) => !findings.some(({ id }) => id === findingId))
      .map((action): TimelineEvent => ({ kind: 'action', key: action.id, at: action.createdAt, action })),
    ...actions.flatMap((action) => stepEvents(action).slice(0, repaired.has(action.id) ? -1 : undefined)),
  ];
  return events.sort((a, b) => compareText(a.at, b.at)).reverse();
}

/** Newest first. A finding is resolved once its repair is verified, or its asset has since been found good. */
export function unresolvedFindings(records: Records, assetId: string): Finding[] {
  const asset = records.get('asset', assetId);
  const foundGoodAt = asset?.condition === 'good' ? (asset.conditionObservedAt ?? '') : '';
  return records
    .related('findingsOfAsset', assetId)
    .filter(({ id, observedAt }) => {
      const actions = records.related('actionsOfFinding', id);
      return (
        actions.some(isOpenAction) ||
        (!actions.some(({ status }) => status === 'verified') && observedAt >= foundGoodAt)
      );
    })
    .sort((a, b) => compareText(b.observedAt, a.observedAt));
}

/**
 * Whether a completed repair is all that is known to be wrong with its asset, so that "good" may be suggested. Other
 * open work, a serious finding whose action was declined, or a look at it since the repair each say that it may not be.
 */
export function repairSettlesAsset(records: Records, { id, assetId, findingId, history }: Action): boolean {
  const asset = records.get('asset', assetId ?? '');
  if (!asset) return false;
  const completedAt = history.at(-1)?.at ?? '';
  return (
    (asset.condition === 'good' || (asset.conditionObservedAt ?? '') <= completedAt) &&
    openActionsOn(records, asset.id).every((action) => action.id === id) &&
    unresolvedFindings(records, asset.id).every(
      (finding) => finding.id === findingId || !ESCALATIONS[finding.severity],
    )
  );
}
