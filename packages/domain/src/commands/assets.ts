import * as z from 'zod';
import {
  choiceOfId,
  codeField,
  dayField,
  idField,
  idsField,
  latField,
  lngField,
  longTextField,
} from '../fields';
import { mayManage } from '../permissions';
import type { Asset } from '../records/types';
import { fieldRefusal } from '../refusal';
import { ASSET_TYPES } from '../vocabulary';
import {
  addAsset,
  checkNotArchived,
  checkRoomFor,
  editAsset,
  observeCondition,
  shelveAsset,
  unshelveAsset,
} from './asset-writes';
import { conditionField } from './conditions';
import { defineCommand } from './define';
import { attachMedia } from './attachments';
import { refuseUnless } from './work';

export const assetFields = z.object({
  type: z.enum(ASSET_TYPES, 'Choose a type.'),
  code: codeField,
  sectorId: choiceOfId('Choose a sector.'),
  lat: latField,
  lng: lngField,
  installedOn: dayField.nullable().optional(),
  notes: longTextField.optional(),
  mediaIds: idsField.optional(),
});

export const createAsset = defineCommand({
  summary: 'Add an asset, in good condition',
  route: 'POST /circuits/:circuitId/assets',
  creates: true,
  audience: 'admin',
  input: assetFields.extend({ id: idField.optional() }),
  run(work, { id: clientId, installedOn = null, notes = '', mediaIds, ...required }): Asset {
    checkRoomFor(work, 1);
    const { id } = work.identify('asset', clientId);
    const details = {
      ...required,
      installedOn,
      notes,
      mediaIds: attachMedia(work, { entity: 'asset', id }, [], mediaIds),
    };
    return addAsset(work, id, details, { to: 'good', cause: 'created' });
  },
});

export const updateAsset = defineCommand({
  summary: "Change an asset's fields (Admin) or its condition (Inspector too). `mediaIds` adds to its media",
  route: 'PATCH /circuits/:circuitId/assets/:assetId',
  audience: 'inspector',
  input: assetFields.partial().extend({
    assetId: idField,
    condition: conditionField.optional(),
    conditionNote: longTextField.optional(),
  }),
  run(work, { assetId, condition, conditionNote: note, ...fields }): Asset {
    let asset = checkNotArchived(work.require('asset', assetId));
    if (Object.values(fields).some((value) => value !== undefined)) {
      refuseUnless(mayManage(work.actor), 'Only an Admin can edit an asset.');
      const mediaIds = attachMedia(work, { entity: 'asset', id: assetId }, asset.mediaIds, fields.mediaIds);
      asset = editAsset(work, asset, { ...fields, mediaIds });
      if ((asset.lat === null) !== (asset.lng === null)) throw fieldRefusal('lat', 'Give both lat and lng.');
    }
    if (note && !condition) throw fieldRefusal('condition', 'Give the condition that this note is about.');
    if (condition && (condition !== asset.condition || note))
      observeCondition(work, asset, { to: condition, cause: 'manual', note });
    return work.require('asset', assetId);
  },
});

export const archiveAsset = defineCommand({
  summary: 'Archive an asset that has no open action',
  route: 'DELETE /circuits/:circuitId/assets/:assetId',
  audience: 'admin',
  input: z.object({ assetId: idField }),
  run: (work, { assetId }) => shelveAsset(work, work.require('asset', assetId)),
});

export const restoreAsset = defineCommand({
  summary: 'Bring back an archived asset',
  route: 'POST /circuits/:circuitId/assets/:assetId/restore',
  audience: 'admin',
  input: z.object({ assetId: idField }),
  run: (work, { assetId }) => unshelveAsset(work, work.require('asset', assetId)),
});
