import * as z from 'zod';
import { CHECKLIST_VERSION } from '../checklist';
import { choiceOfId, idField, latField, lngField, timestampField } from '../fields';
import { LIMITS } from '../limits';
import { mayRunWalk } from '../permissions';
import { sectorsInOrder } from '../queries/circuit';
import { walkView, type WalkView } from '../queries/views';
import type { RoutePoint, SectorCheck, Walk } from '../records/types';
import { Refusal } from '../refusal';
import { counted } from '../text';
import { CHECK_RESULTS } from '../vocabulary';
import { uploadedCount } from './attachments';
import { defineCommand } from './define';
import { itemCodeField } from './findings';
import { derivedId, refuseUnless, type Work } from './work';

const walkInput = z.object({ walkId: idField });
const pointsField = z
  .array(z.object({ lat: latField, lng: lngField, t: timestampField }))
  .max(LIMITS.routePointsPerWrite, 'Send a long route in several parts.');

function requireDraft(work: Work, walkId: string): Walk {
  const walk = work.require('walk', walkId);
  refuseUnless(mayRunWalk(work.actor, walk), 'Only its inspector or an Admin can change a walk.');
  if (walk.status === 'published')
    throw new Refusal('locked', 'This walk is published. Make corrections in a new walk.');
  return walk;
}

function addLeg(work: Work, walkId: string, points: RoutePoint[]): void {
  if (points.length > 0) work.insert('routeLeg', { ...work.identify('leg'), walkId, points });
}

function removeRoute(work: Work, walkId: string): void {
  for (const leg of work.records.related('legsOfWalk', walkId)) work.remove('routeLeg', leg.id);
}

function openCheck(work: Work, walkId: string, sectorId: string): SectorCheck {
  const identity = work.identify('check', derivedId(`${walkId} ${sectorId}`));
  return (
    work.records.get('sectorCheck', identity.id) ??
    work.insert('sectorCheck', { ...identity, walkId, sectorId, results: {} })
  );
}

export const startWalk = defineCommand({
  summary: 'Start a walk',
  route: 'POST /circuits/:circuitId/walks',
  creates: true,
  audience: 'inspector',
  input: z.object({ id: idField.optional() }),
  run(work, { id }): WalkView {
    const { account, observedAt } = work.context;
    const walk = work.insert('walk', {
      ...work.identify('walk', id),
      inspectorId: account.id,
      startedAt: observedAt,
      endedAt: null,
      status: 'draft',
      publishedAt: null,
      checklistVersion: CHECKLIST_VERSION,
    });
    return walkView(work.records, walk);
  },
});

export const updateWalk = defineCommand({
  summary: "Set a draft walk's end, or replace its route",
  route: 'PATCH /circuits/:circuitId/walks/:walkId',
  audience: 'inspector',
  input: walkInput.extend({ endedAt: timestampField.nullable().optional(), route: pointsField.optional() }),
  run(work, { walkId, endedAt, route }): WalkView {
    const walk = work.update('walk', requireDraft(work, walkId), { endedAt });
    if (route && JSON.stringify(route) !== JSON.stringify(walkView(work.records, walk).route)) {
      removeRoute(work, walkId);
      addLeg(work, walkId, route);
    }
    return walkView(work.records, walk);
  },
});

export const extendRoute = defineCommand({
  summary: "Add points to a draft walk's route",
  route: 'POST /circuits/:circuitId/walks/:walkId/route',
  audience: 'inspector',
  input: walkInput.extend({ points: pointsField }),
  run(work, { walkId, points }): { added: number } {
    requireDraft(work, walkId);
    addLeg(work, walkId, points);
    return { added: points.length };
  },
});

export const answerChecklist = defineCommand({
  summary: 'Answer checklist items in one sector. Null takes an answer back',
  route: 'POST /circuits/:circuitId/walks/:walkId/checklist',
  audience: 'inspector',
  input: walkInput.extend({
    sectorId: choiceOfId('Choose a sector.'),
    results: z.record(itemCodeField, z.enum(CHECK_RESULTS, 'Answer pass, fail or na.').nullable()),
  }),
  run(work, { walkId, sectorId, results: answers }): SectorCheck {
    requireDraft(work, walkId);
    work.require('sector', sectorId, 'sectorId');
    const check = openCheck(work, walkId, sectorId);
    const results = { ...check.results };
    for (const [itemCode, result] of Object.entries(answers)) {
      if (result) results[itemCode] = result;
      else delete results[itemCode];
    }
    return work.update('sectorCheck', check, { results });
  },
});

export const publishWalk = defineCommand({
  summary: 'Publish and lock a walk whose media has all been uploaded',
  route: 'POST /circuits/:circuitId/walks/:walkId/publish',
  audience: 'inspector',
  input: walkInput,
  run(work, { walkId }): WalkView {
    const { records, context } = work;
    const draft = requireDraft(work, walkId);
    const mediaIds = records.related('findingsOfWalk', walkId).flatMap((finding) => finding.mediaIds);
    const pending = mediaIds.length - uploadedCount(work, mediaIds);
    if (pending > 0)
      throw new Refusal('uploads_pending', `This walk is waiting for ${counted(pending, 'upload')}.`);
    const walk = work.update('walk', draft, {
      status: 'published',
      publishedAt: context.now,
      endedAt: draft.endedAt ?? context.observedAt,
    });
    for (const leg of records.related('legsOfWalk', walkId)) work.resend('routeLeg', leg);
    for (const check of records.related('checksOfWalk', walkId)) work.resend('sectorCheck', check);
    // Records which sectors went unchecked, so that sectors added or archived later do not change this walk.
    for (const sector of sectorsInOrder(records)) openCheck(work, walkId, sector.id);
    return walkView(records, walk);
  },
});

export const deleteWalk = defineCommand({
  summary: 'Delete a draft walk with its route and checklist. Its findings and their actions stay',
  route: 'DELETE /circuits/:circuitId/walks/:walkId',
  audience: 'inspector',
  input: walkInput,
  run(work, { walkId }): Walk {
    const { records } = work;
    const walk = requireDraft(work, walkId);
    removeRoute(work, walkId);
    for (const check of records.related('checksOfWalk', walkId)) work.remove('sectorCheck', check.id);
    for (const finding of records.related('findingsOfWalk', walkId))
      work.update('finding', finding, { walkId: null });
    for (const action of records.related('actionsOfOrigin', walkId))
      work.update('action', action, { originId: null });
    work.remove('walk', walkId);
    return walk;
  },
});
