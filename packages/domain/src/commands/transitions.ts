import * as z from 'zod';
import { idField, longTextField } from '../fields';
import { mayWorkOn, movesFor, NEXT_STATUSES } from '../permissions';
import { personName } from '../queries/circuit';
import type { Action } from '../records/types';
import { fieldRefusal, parseInput, Refusal } from '../refusal';
import { ACTION_STATUS_LABELS, ACTION_STATUSES, type ActionStatus } from '../vocabulary';
import { observeCondition } from './asset-writes';
import { uploadedCount } from './attachments';
import { conditionField } from './conditions';
import { defineCommand } from './define';
import { refuseUnless, type Work } from './work';

const statusField = z.enum(ACTION_STATUSES, 'Give one of the states of an action.');
const inWords = (status: ActionStatus): string => ACTION_STATUS_LABELS[status].toLowerCase();

export const declineFields = z.object({
  reason: longTextField.min(5, 'Give a reason of at least 5 characters.'),
});

function checkMove(work: Work, action: Action, expected: ActionStatus, to: ActionStatus): void {
  const { actor, records } = work;
  refuseUnless(mayWorkOn(actor, action), 'Only its assignee or an Admin can move an action.');
  if (action.status !== expected) {
    const mover = personName(records, action.history.at(-1)?.by ?? action.createdBy);
    throw new Refusal(
      'state_moved',
      `This action is no longer ${inWords(expected)}: ${mover} made it ${inWords(action.status)}.`,
    );
  }
  if (!NEXT_STATUSES[action.status].includes(to)) {
    throw new Refusal(
      'move_not_possible',
      `An action cannot go from ${inWords(action.status)} to ${inWords(to)}.`,
    );
  }
  refuseUnless(movesFor(actor, action).includes(to), 'Only an Admin can verify or reopen an action.');
}

function checkEvidence(work: Work, { evidenceRequired, evidenceMediaIds }: Action): void {
  if (!evidenceRequired || uploadedCount(work, evidenceMediaIds) > 0) return;
  throw evidenceMediaIds.length > 0
    ? new Refusal('uploads_pending', 'The evidence has not finished uploading.')
    : new Refusal('evidence_required', 'This action needs evidence. Add a photo of the finished work first.');
}

export const moveAction = defineCommand({
  summary: "Move an action to its next state. Verifying may set its asset's `condition`",
  route: 'POST /actions/:actionId/transition',
  audience: 'member',
  input: z.object({
    actionId: idField,
    expected: statusField,
    to: statusField,
    reason: longTextField.optional(),
    condition: conditionField.optional(),
    seenEntryId: idField.optional(),
  }),
  run(work, { actionId, expected, to, reason = '', condition, seenEntryId }): Action {
    const action = work.require('action', actionId);
    checkMove(work, action, expected, to);
    if (to === 'declined') parseInput(declineFields, { reason });
    if (to === 'completed') checkEvidence(work, action);
    const step = {
      status: to,
      by: work.context.account.id,
      at: work.context.observedAt,
      ...(work.context.now !== work.context.observedAt && { recordedAt: work.context.now }),
      ...(reason && { reason }),
    };
    const moved = work.update('action', action, {
      status: to,
      declineReason: to === 'declined' ? reason : null,
      history: [...action.history, step],
    });
    if (condition) {
      if (to !== 'verified' || !action.assetId)
        throw fieldRefusal('condition', 'A condition can be set only by verifying an action on an asset.');
      observeCondition(
        work,
        work.require('asset', action.assetId),
        { to: condition, cause: 'repair', note: reason, actionId },
        seenEntryId,
      );
    }
    return moved;
  },
});
