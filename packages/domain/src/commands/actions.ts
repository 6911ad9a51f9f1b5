import * as z from 'zod';
import { dayField, idField, idsField, lapMetresField, longTextField, requiredText } from '../fields';
import {
  activeMember,
  isOpenAction,
  mayBeAssigned,
  mayEditAction,
  mayInspect,
  mayManage,
  mayWorkOn,
  takesEvidence,
} from '../permissions';
import { changedFields } from '../records/compare';
import type { Action } from '../records/types';
import { fieldRefusal, Refusal } from '../refusal';
import { ACTION_STATUS_LABELS, ORIGINS, PRIORITIES } from '../vocabulary';
import { attachMedia } from './attachments';
import { defineCommand } from './define';
import { refuseUnless, type Work } from './work';

export const actionFields = z.object({
  title: requiredText('Say what needs doing.'),
  description: longTextField.optional(),
  assigneeId: idField.nullable().optional(),
  priority: z.enum(PRIORITIES, 'Choose a priority.').optional(),
  dueOn: dayField.nullable().optional(),
  evidenceRequired: z.boolean('This must be true or false.').optional(),
});

const newActionInput = actionFields.extend({
  id: idField.optional(),
  origin: z.enum(ORIGINS, 'Choose walk, incident, grip or manual.').optional(),
  originId: idField.nullable().optional(),
  findingId: idField.nullable().optional(),
  assetId: idField.nullable().optional(),
  startM: lapMetresField.nullable().optional(),
  endM: lapMetresField.nullable().optional(),
});

type NewAction = z.output<typeof newActionInput>;

const ORIGIN_ENTITY = { walk: 'walk', incident: 'incident', grip: 'gripSurvey' } as const;

/** An action made from a finding takes its origin and its asset from that finding. */
function sourceOf(
  work: Work,
  input: NewAction,
): Pick<Action, 'origin' | 'originId' | 'findingId' | 'assetId'> {
  const { origin = 'manual', originId = null, findingId = null, assetId = null } = input;
  if (assetId) work.require('asset', assetId, 'assetId');
  if (originId && originId !== findingId) {
    if (origin === 'manual') throw fieldRefusal('origin', 'Say what kind of record originId names.');
    work.require(ORIGIN_ENTITY[origin], originId, 'originId');
  }
  if (findingId) {
    const finding = work.require('finding', findingId, 'findingId');
    return {
      origin: finding.incidentId ? 'incident' : 'walk',
      originId: finding.incidentId ?? finding.walkId,
      findingId,
      assetId: assetId ?? finding.assetId,
    };
  }
  if (origin !== 'manual' && !originId)
    throw fieldRefusal('originId', `Name the ${origin === 'grip' ? 'survey' : origin} that this came from.`);
  return { origin, originId, findingId, assetId };
}

function checkAssignee(work: Work, assigneeId: string | null | undefined): void {
  if (!assigneeId) return;
  const member = activeMember(work.records, assigneeId);
  if (!member || !mayBeAssigned(member))
    throw fieldRefusal('assigneeId', 'Choose a member who has signed in and is not a Viewer.');
}

/** An action's own fields, with what a new one gets for those left out. */
export function actionValues(given: z.output<typeof actionFields>) {
  const {
    title,
    description = '',
    assigneeId = null,
    priority = 'normal',
    dueOn = null,
    evidenceRequired = false,
  } = given;
  return { title, description, assigneeId, priority, dueOn, evidenceRequired };
}

export function addAction(work: Work, input: NewAction): Action {
  const { startM = null, endM = null } = input;
  checkAssignee(work, input.assigneeId);
  return work.insert('action', {
    ...work.identify('action', input.id),
    ...actionValues(input),
    ...sourceOf(work, input),
    evidenceMediaIds: [],
    status: 'open',
    declineReason: null,
    history: [{ status: 'open', by: work.context.account.id, at: work.context.observedAt }],
    startM,
    endM,
    ...work.authored(),
  });
}

export const createAction = defineCommand({
  summary: 'Create an action. Any member may create an unassigned one from an incident',
  route: 'POST /circuits/:circuitId/actions',
  creates: true,
  audience: 'member',
  input: newActionInput,
  run(work, input): Action {
    const unassignedFromIncident = input.origin === 'incident' && !input.assigneeId && !input.findingId;
    refuseUnless(
      mayInspect(work.actor) || unassignedFromIncident,
      'Only an Admin or an Inspector can create this action.',
    );
    return addAction(work, input);
  },
});

export const updateAction = defineCommand({
  summary: 'Edit or assign an action. `evidenceMediaIds` adds to its evidence',
  route: 'PATCH /circuits/:circuitId/actions/:actionId',
  audience: 'member',
  input: actionFields.partial().extend({ actionId: idField, evidenceMediaIds: idsField.optional() }),
  run(work, { actionId, evidenceMediaIds: added, ...fields }): Action {
    const { actor } = work;
    const action = work.require('action', actionId);
    const changed = changedFields(action, fields);
    const edits = Object.keys(changed).length > 0;
    refuseUnless(
      mayEditAction(actor, action) || (!edits && mayWorkOn(actor, action)),
      'Only its author or an Admin can edit an action.',
    );
    if ('assigneeId' in changed || 'evidenceRequired' in changed) {
      refuseUnless(
        mayManage(actor),
        'Only an Admin can reassign an action or change whether it needs evidence.',
      );
      checkAssignee(work, changed.assigneeId);
    }
    const evidenceMediaIds = attachMedia(
      work,
      { entity: 'action', id: actionId },
      action.evidenceMediaIds,
      added,
    );
    const addsEvidence = evidenceMediaIds !== action.evidenceMediaIds;
    if (addsEvidence)
      refuseUnless(mayWorkOn(actor, action), 'Only its assignee or an Admin can add evidence.');
    if ((edits && !isOpenAction(action)) || (addsEvidence && !takesEvidence(action))) {
      throw new Refusal(
        'locked',
        `This action is ${ACTION_STATUS_LABELS[action.status].toLowerCase()}, so it cannot be changed.`,
      );
    }
    return work.update('action', action, { ...changed, evidenceMediaIds });
  },
});
