import * as z from 'zod';
import { addAsset, checkRoomFor, editAsset, observeCondition } from '../commands/asset-writes';
import { defineCommand } from '../commands/define';
import { addSector } from '../commands/sectors';
import type { Work } from '../commands/work';
import { sectorsInOrder } from '../queries/circuit';
import { Refusal } from '../refusal';
import { foldText } from '../text';
import { DATE_ORDERS } from './dates';
import type { RegisterColumn } from './register-export';
import { planRegister, type RegisterPlan } from './register-plan';
import { describePlan, fingerprintOf, type RegisterReport } from './register-preview';
import type { Table } from './table';

function carryOut(work: Work, { creations, updates }: RegisterPlan): void {
  const sectorIds = new Map(sectorsInOrder(work.records).map(({ name, id }) => [name, id]));
  for (const { row, details, sectorName, condition } of creations) {
    const { type, lat = null, lng = null, installedOn = null, notes = '' } = details;
    addAsset(
      work,
      work.identify(`asset ${foldText(row.code)}`).id,
      {
        type: type!,
        code: row.code,
        sectorId: sectorIds.get(sectorName!)!,
        lat,
        lng,
        installedOn,
        notes,
        mediaIds: [],
      },
      { to: condition!, cause: 'import' },
    );
  }
  for (const { row, details, sectorName, condition } of updates) {
    const asset = editAsset(work, row.known!, {
      ...details,
      sectorId: sectorName && sectorIds.get(sectorName),
    });
    if (condition) observeCondition(work, asset, { to: condition, cause: 'import' }, asset.conditionEntryId);
  }
}

export const importRegister = defineCommand({
  summary: 'Create and update assets from a CSV or XLSX file, all or nothing',
  audience: 'admin',
  needsConnection: true,
  input: z.object({
    table: z.custom<Table<RegisterColumn>>(),
    dryRun: z.boolean().optional(),
    skipRejected: z.boolean().optional(),
    createSectors: z.boolean().optional(),
    allowImproved: z.boolean().optional(),
    improvementsSeen: z.string().optional(),
    dateOrder: z.enum(DATE_ORDERS).optional(),
  }),
  run(work, { table, dryRun, skipRejected, improvementsSeen, ...choices }): RegisterReport {
    const plan = planRegister(work.records, work.circuit, table, choices);
    checkRoomFor(work, plan.creations.length);
    if (choices.allowImproved && improvementsSeen && improvementsSeen !== fingerprintOf(plan)) {
      throw new Refusal(
        'state_moved',
        'Conditions have changed since the preview. Look at the improvements again.',
      );
    }
    const stored = !dryRun && (plan.rejected.length === 0 || skipRejected === true);
    const report = describePlan(work.records, table, plan, stored);
    if (stored) {
      if (choices.createSectors) for (const sector of plan.missingSectors) addSector(work, sector);
      carryOut(work, plan);
    }
    return report;
  },
});
