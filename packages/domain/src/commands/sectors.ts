import * as z from 'zod';
import { idField, idsField, lapMetresField, requiredText } from '../fields';
import { sectorNamed, sectorsInOrder } from '../queries/circuit';
import type { Sector } from '../records/types';
import { fieldRefusal, Refusal } from '../refusal';
import { counted, groupDigits } from '../text';
import { defineCommand } from './define';
import type { Work } from './work';

export const sectorFields = z.object({
  name: requiredText('Enter a name, such as T1 or Pit lane.'),
  startM: lapMetresField,
  endM: lapMetresField,
  order: z.int('Give a whole number.').optional(),
});

type SectorFields = z.output<typeof sectorFields>;

/** Checks the given fields only, so that a sector can be renamed after the lap was shortened. */
function checkSector(work: Work, fields: Partial<SectorFields>, current?: Sector): void {
  const namesake = fields.name === undefined ? undefined : sectorNamed(work.records, fields.name);
  if (namesake && namesake.id !== current?.id) {
    throw fieldRefusal('name', `There is already a sector called ${namesake.name}.`, 'name_taken');
  }
  const { lengthM } = work.circuit;
  for (const end of ['startM', 'endM'] as const) {
    if ((fields[end] ?? 0) > lengthM)
      throw fieldRefusal(end, `The lap is only ${groupDigits(lengthM)} m long.`);
  }
  if ((fields.startM ?? current?.startM) === (fields.endM ?? current?.endM)) {
    throw fieldRefusal('endM', 'The end must differ from the start.');
  }
}

export function addSector(work: Work, fields: SectorFields, id?: string): Sector {
  checkSector(work, fields);
  const { name, startM, endM, order = (sectorsInOrder(work.records).at(-1)?.order ?? -1) + 1 } = fields;
  return work.insert('sector', {
    ...work.identify(`sector ${name}`, id),
    name,
    order,
    startM,
    endM,
    archivedAt: null,
  });
}

export function requireLiveSector(work: Work, sectorId: string): Sector {
  const sector = work.require('sector', sectorId, 'sectorId');
  if (sector.archivedAt)
    throw fieldRefusal('sectorId', `${sector.name} is archived. Choose another sector.`, 'archived');
  return sector;
}

export const createSector = defineCommand({
  summary: 'Add a sector',
  route: 'POST /circuits/:circuitId/sectors',
  creates: true,
  audience: 'admin',
  input: sectorFields.extend({ id: idField.optional() }),
  run: (work, { id, ...fields }) => addSector(work, fields, id),
});

export const updateSector = defineCommand({
  summary: 'Rename or move a sector',
  route: 'PATCH /circuits/:circuitId/sectors/:sectorId',
  audience: 'admin',
  input: sectorFields.partial().extend({ sectorId: idField }),
  run(work, { sectorId, ...fields }): Sector {
    const sector = requireLiveSector(work, sectorId);
    checkSector(work, fields, sector);
    return work.update('sector', sector, fields);
  },
});

export const reorderSectors = defineCommand({
  summary: 'Put the sectors in this order. Any left out follow',
  route: 'PUT /circuits/:circuitId/sectors/order',
  audience: 'admin',
  input: z.object({ sectorIds: idsField }),
  run(work, { sectorIds }): { items: Sector[] } {
    const named = sectorIds.map((id) => work.require('sector', id, 'sectorIds'));
    const sectors = Array.from(new Set([...named, ...sectorsInOrder(work.records)]));
    return { items: sectors.map((sector, order) => work.update('sector', sector, { order })) };
  },
});

export const archiveSector = defineCommand({
  summary: 'Archive an empty sector',
  route: 'DELETE /circuits/:circuitId/sectors/:sectorId',
  audience: 'admin',
  input: z.object({ sectorId: idField }),
  run(work, { sectorId }): Sector {
    const sector = work.require('sector', sectorId);
    const held = work.records
      .all('asset')
      .filter((asset) => asset.sectorId === sectorId && !asset.archivedAt).length;
    if (held > 0)
      throw new Refusal(
        'sector_in_use',
        `${sector.name} still holds ${counted(held, 'asset')}. Move them to another sector first.`,
      );
    return work.update('sector', sector, { archivedAt: sector.archivedAt ?? work.context.now });
  },
});
