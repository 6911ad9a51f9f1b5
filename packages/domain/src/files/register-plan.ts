import { LIMITS } from '../limits';
import { sectorKey } from '../queries/circuit';
import { changedFields } from '../records/compare';
import type { Records } from '../records/store';
import type { AssetDetails, Circuit } from '../records/types';
import { Refusal, type RejectedLine } from '../refusal';
import { isWorse } from '../standing';
import { foldText, groupDigits } from '../text';
import type { Condition } from '../vocabulary';
import type { DateOrder } from './dates';
import { proposeSectors, rowsByMissingSector, type MissingSector } from './missing-sectors';
import type { RegisterColumn } from './register-export';
import { placeRow } from './register-places';
import { readRegisterRows, type DateQuestion, type RegisterRow } from './register-rows';
import { quoted, type Table } from './table';

export interface ImportChoices {
  createSectors?: boolean;
  allowImproved?: boolean;
  dateOrder?: DateOrder;
}

/** What one row does. For a known asset it holds only what differs. */
export interface PlannedRow {
  row: RegisterRow;
  details: Partial<Pick<AssetDetails, 'type' | 'lat' | 'lng' | 'installedOn' | 'notes'>>;
  sectorName?: string;
  condition?: Condition;
}

/** A row that is imported, but that the Admin should look at first. */
export interface Doubt extends RejectedLine {
  code: string;
}

export interface RegisterPlan {
  creations: PlannedRow[];
  updates: PlannedRow[];
  unchanged: number;
  rejected: RejectedLine[];
  /** Rows that give a known asset a better condition, whether or not that is allowed. */
  improvements: RegisterRow[];
  doubts: Doubt[];
  missingSectors: MissingSector[];
  dateQuestion: DateQuestion | null;
}

/** The same for a code and for what a spreadsheet makes of it: 007 and 7, 1.10 and 1.1, 1E5 and 1.00E+05. */
function twinKey(code: string): string {
  const folded = foldText(code);
  const asNumber = /^\d+(?:[.,]\d+)?(?:e\+?\d+)?$/.test(folded) ? Number(folded.replace(',', '.')) : NaN;
  return Number.isFinite(asNumber) ? String(asNumber) : folded.replace(/0*(\d+)/g, '$1');
}

function codeDoubt(
  { code, codeWasNumber }: RegisterRow,
  knownCodes: Map<string, string>,
): string | undefined {
  const twin = knownCodes.get(twinKey(code));
  if (twin) return `It would be a new asset, but its code differs from ${twin} only by zeros.`;
  return codeWasNumber
    ? 'The sheet holds its code as a number, so any leading zeros that it shows are lost.'
    : undefined;
}

function missingSectorsOf(
  circuit: Circuit,
  rows: RegisterRow[],
  { createSectors }: ImportChoices,
): MissingSector[] {
  const groups = rowsByMissingSector(rows);
  if (groups.size <= LIMITS.sectorsPerImport) return proposeSectors(circuit, groups.values());
  if (!createSectors) return [];
  throw new Refusal(
    'too_large',
    `The file names ${groupDigits(groups.size)} new sectors, and an import creates at most ${LIMITS.sectorsPerImport}. Check its sector column.`,
  );
}

/** Works out all that an import would do, and does none of it. */
export function planRegister(
  records: Records,
  circuit: Circuit,
  table: Table<RegisterColumn>,
  choices: ImportChoices,
): RegisterPlan {
  const { rows, rejected, dateQuestion } = readRegisterRows(
    records,
    circuit.lengthM,
    table,
    choices.dateOrder,
  );
  const missingSectors = missingSectorsOf(circuit, rows, choices);
  const proposed = new Map(missingSectors.map((sector) => [sectorKey(sector.name), sector]));
  const knownCodes = new Map(records.all('asset').map(({ code }) => [twinKey(code), code]));
  const plan: RegisterPlan = {
    creations: [],
    updates: [],
    unchanged: 0,
    rejected,
    improvements: [],
    doubts: [],
    missingSectors,
    dateQuestion,
  };

  for (const row of rows) {
    const { line, code, known, type, installedOn, notes } = row;
    const sector =
      row.sector ?? (choices.createSectors ? proposed.get(sectorKey(row.sectorName!)) : undefined);
    if (!sector) {
      rejected.push({ line, reason: `The circuit has no sector called ${quoted(row.sectorName!)}.` });
      continue;
    }
    const { position, doubt } = placeRow(circuit, row, sector);
    for (const reason of [known ? undefined : codeDoubt(row, knownCodes), doubt]) {
      if (reason) plan.doubts.push({ line, code, reason });
    }
    const details = { type, lat: position?.lat, lng: position?.lng, installedOn, notes };
    if (!known) {
      plan.creations.push({ row, details, sectorName: sector.name, condition: row.condition ?? 'good' });
      continue;
    }
    const improves = row.condition !== undefined && isWorse(known.condition, row.condition);
    if (improves) plan.improvements.push(row);
    const keepsCondition = row.condition === known.condition || (improves && !choices.allowImproved);
    const update: PlannedRow = {
      row,
      details: changedFields<PlannedRow['details']>(known, details),
      sectorName: row.sector?.id === known.sectorId ? undefined : sector.name,
      condition: keepsCondition ? undefined : row.condition,
    };
    if (update.sectorName || update.condition || Object.keys(update.details).length > 0)
      plan.updates.push(update);
    else plan.unchanged++;
  }
  rejected.sort((a, b) => a.line - b.line);
  return plan;
}
