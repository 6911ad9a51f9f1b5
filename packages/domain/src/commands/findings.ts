import * as z from 'zod';
import { inspectionItem } from '../checklist';
import { actionForFinding, ESCALATIONS, isMoreSevere } from '../escalation';
import { idField, idsField, latField, lngField, longTextField, shortTextField } from '../fields';
import { isFindingLocked, mayEditFinding, takesEvidence } from '../permissions';
import type { Action, Finding } from '../records/types';
import { fieldRefusal, Refusal } from '../refusal';
import { worseOf } from '../standing';
import { SEVERITIES } from '../vocabulary';
import { addAction } from './actions';
import { observeCondition } from './asset-writes';
import { attachMedia } from './attachments';
import { defineCommand } from './define';
import { refuseUnless, type Work } from './work';

export const itemCodeField = shortTextField.refine(
  (code) => Boolean(inspectionItem(code)),
  'Choose an item of the checklist.',
);

export const findingFields = z.object({
  severity: z.enum(SEVERITIES, 'Choose how severe it is.'),
  note: longTextField.optional(),
  lat: latField,
  lng: lngField,
  assetId: idField.nullable().optional(),
  itemCode: itemCodeField.nullable().optional(),
  mediaIds: idsField.optional(),
});

/** A finding's unfinished action becomes as pressing as the finding now is. Without one, it gets a new action. */
function ensureAction(work: Work, finding: Finding): Action {
  const wanted = actionForFinding(work.records, finding, work.context.observedAt);
  const current = work.records.related('actionsOfFinding', finding.id).find(takesEvidence);
  if (!current) return addAction(work, { ...wanted, findingId: finding.id });
  return work.update('action', current, {
    evidenceRequired: wanted.evidenceRequired,
    priority: current.priority === 'urgent' ? 'urgent' : wanted.priority,
    dueOn: current.dueOn && wanted.dueOn && current.dueOn < wanted.dueOn ? current.dueOn : wanted.dueOn,
  });
}

/** Also writes an entry where the asset is that bad already, so that an older improvement still on its way yields to it. */
function worsenAsset(work: Work, finding: Finding, action: Action | undefined): void {
  const escalation = ESCALATIONS[finding.severity];
  if (!escalation || !finding.assetId) return;
  const asset = work.require('asset', finding.assetId);
  const to = worseOf(asset.condition, escalation.condition);
  observeCondition(work, asset, {
    to,
    found: to === escalation.condition ? undefined : escalation.condition,
    cause: 'finding',
    findingId: finding.id,
    actionId: action?.id,
  });
}

function escalate(work: Work, finding: Finding): void {
  if (ESCALATIONS[finding.severity]) worsenAsset(work, finding, ensureAction(work, finding));
}

/** A finding that arrives after its walk was published or deleted is kept, outside the walk. */
function draftWalkId(work: Work, walkId: string | null): string | null {
  if (walkId === null || work.records.wasDeleted('walk', walkId)) return null;
  return work.require('walk', walkId, 'walkId').status === 'draft' ? walkId : null;
}

export const reportFinding = defineCommand({
  summary: "Report a finding. A high or critical one sets its asset's condition and creates an action",
  route: 'POST /circuits/:circuitId/findings',
  creates: true,
  audience: 'inspector',
  input: findingFields.extend({
    id: idField.optional(),
    walkId: idField.nullable().optional(),
    incidentId: idField.nullable().optional(),
  }),
  run(
    work,
    {
      id,
      severity,
      note = '',
      lat,
      lng,
      assetId = null,
      itemCode = null,
      walkId = null,
      incidentId = null,
      mediaIds,
    },
  ): Finding {
    if (assetId) work.require('asset', assetId, 'assetId');
    if (incidentId) work.require('incident', incidentId, 'incidentId');
    const identity = work.identify('finding', id);
    const finding = work.insert('finding', {
      ...identity,
      walkId: draftWalkId(work, walkId),
      incidentId,
      assetId,
      itemCode,
      severity,
      peakSeverity: severity,
      note,
      lat,
      lng,
      mediaIds: attachMedia(work, { entity: 'finding', id: identity.id }, [], mediaIds),
      observedAt: work.context.observedAt,
      ...work.authored(),
    });
    escalate(work, finding);
    return finding;
  },
});

export const updateFinding = defineCommand({
  summary: 'Edit a finding until its walk is published. `mediaIds` adds to its media',
  route: 'PATCH /circuits/:circuitId/findings/:findingId',
  audience: 'inspector',
  input: findingFields.partial().extend({ findingId: idField }),
  run(work, { findingId, ...fields }): Finding {
    const before = work.require('finding', findingId);
    refuseUnless(mayEditFinding(work.actor, before), 'Only its author or an Admin can edit a finding.');
    if (isFindingLocked(work.records, before))
      throw new Refusal('locked', 'Its walk is published. Report a new finding instead.');
    if (fields.assetId) work.require('asset', fields.assetId, 'assetId');
    if (before.assetId && fields.assetId !== undefined && fields.assetId !== before.assetId) {
      throw fieldRefusal(
        'assetId',
        'A finding stays with its asset. Report a new one on the other asset.',
        'locked',
      );
    }
    const severity = fields.severity ?? before.severity;
    const raised = isMoreSevere(severity, before.peakSeverity);
    const finding = work.update('finding', before, {
      ...fields,
      peakSeverity: raised ? severity : before.peakSeverity,
      mediaIds: attachMedia(work, { entity: 'finding', id: findingId }, before.mediaIds, fields.mediaIds),
    });
    const gainedAsset = finding.assetId !== before.assetId;
    const actions = gainedAsset ? work.records.related('actionsOfFinding', findingId) : [];
    for (const action of actions)
      work.update('action', action, { assetId: action.assetId ?? finding.assetId });
    if (raised) escalate(work, finding);
    else if (gainedAsset) worsenAsset(work, finding, actions[0]);
    return finding;
  },
});
