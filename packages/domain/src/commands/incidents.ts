import * as z from 'zod';
import {
  choiceOfId,
  idField,
  idsField,
  latField,
  lngField,
  longTextField,
  shortTextField,
  timestampField,
} from '../fields';
import { mayEditIncident, mayManage } from '../permissions';
import type { Incident } from '../records/types';
import { Refusal } from '../refusal';
import { INCIDENT_TYPES } from '../vocabulary';
import { attachMedia } from './attachments';
import { defineCommand } from './define';
import { refuseUnless, type Work } from './work';

const CARS_HINT = 'Enter the number of cars, from 0 to 200.';

export const incidentFields = z.object({
  occurredAt: timestampField,
  session: shortTextField.optional(),
  sectorId: choiceOfId('Choose a sector.'),
  lat: latField,
  lng: lngField,
  type: z.enum(INCIDENT_TYPES, 'Choose a type.'),
  cars: z.int(CARS_HINT).min(0, CARS_HINT).max(200, CARS_HINT).optional(),
  description: longTextField.optional(),
  damagedAssetIds: idsField.transform((ids) => Array.from(new Set(ids))).optional(),
  mediaIds: idsField.optional(),
});

function checkReferences(work: Work, { sectorId, damagedAssetIds = [] }: Partial<Incident>): void {
  if (sectorId) work.require('sector', sectorId, 'sectorId');
  for (const assetId of damagedAssetIds) work.require('asset', assetId, 'damagedAssetIds');
}

export const logIncident = defineCommand({
  summary: 'Log an incident',
  route: 'POST /circuits/:circuitId/incidents',
  creates: true,
  audience: 'member',
  input: incidentFields.extend({ id: idField.optional() }),
  run(
    work,
    { id, session = '', cars = 0, description = '', damagedAssetIds = [], mediaIds, ...required },
  ): Incident {
    checkReferences(work, { ...required, damagedAssetIds });
    const identity = work.identify('incident', id);
    return work.insert('incident', {
      ...identity,
      ...required,
      session,
      cars,
      description,
      damagedAssetIds,
      mediaIds: attachMedia(work, { entity: 'incident', id: identity.id }, [], mediaIds),
      status: 'open',
      ...work.authored(),
    });
  },
});

export const updateIncident = defineCommand({
  summary:
    'Edit an open incident (its author or an Admin), or close or reopen it (Admin). `mediaIds` adds to its media',
  route: 'PATCH /circuits/:circuitId/incidents/:incidentId',
  audience: 'member',
  input: incidentFields
    .partial()
    .extend({ incidentId: idField, status: z.enum(['open', 'closed'], 'Give open or closed.').optional() }),
  run(work, { incidentId, status, ...fields }): Incident {
    const incident = work.require('incident', incidentId);
    refuseUnless(mayEditIncident(work.actor, incident), 'Only its author or an Admin can edit an incident.');
    if (status && status !== incident.status)
      refuseUnless(mayManage(work.actor), 'Only an Admin can close or reopen an incident.');
    checkReferences(work, fields);
    const mediaIds = attachMedia(
      work,
      { entity: 'incident', id: incidentId },
      incident.mediaIds,
      fields.mediaIds,
    );
    const updated = work.update('incident', incident, { ...fields, mediaIds, status });
    if (updated !== incident && incident.status === 'closed' && updated.status === 'closed') {
      throw new Refusal('locked', 'This incident is closed. An Admin can reopen it.');
    }
    return updated;
  },
});
