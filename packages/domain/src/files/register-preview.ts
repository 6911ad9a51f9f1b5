import { derivedId } from '../commands/work';
import { metresBetween, positionOf } from '../geometry/plane';
import type { Records } from '../records/store';
import type { RejectedLine } from '../refusal';
import { groupDigits } from '../text';
import {
  ASSET_TYPE_LABELS,
  CONDITION_LABELS,
  CONDITION_RANK,
  type AssetType,
  type Condition,
} from '../vocabulary';
import type { MissingSector } from './missing-sectors';
import type { RegisterColumn } from './register-export';
import type { Doubt, PlannedRow, RegisterPlan } from './register-plan';
import type { DateQuestion } from './register-rows';
import { quoted, type Table } from './table';

/** The first of a list that may be long, and its true length. */
interface Listing<Item> {
  count: number;
  items: Item[];
}

interface OnLine {
  line: number;
  code: string;
}

/** The answer to an import, and with `dryRun` its preview. */
export interface RegisterReport {
  stored: boolean;
  created: number;
  updated: number;
  unchanged: number;
  rejected: RejectedLine[];
  /** New assets that the file gives no position. */
  notPlaced: number;
  creations: Listing<
    OnLine & { type: AssetType; sector: string; condition: Condition; notes: string; placed: boolean }
  >;
  updates: Listing<OnLine & { changes: string[] }>;
  /** Worst first. `fingerprint`, sent back as `improvementsSeen`, allows these and no others. */
  improvements: Listing<OnLine & { from: Condition; to: Condition }> & { fingerprint: string };
  doubts: Listing<Doubt>;
  missingSectors: MissingSector[];
  dateQuestion: DateQuestion | null;
  ignoredColumns: string[];
  sheet: string | null;
}

const LISTED_ROWS = 500;
const LISTED_NOTE_CHARACTERS = 120;

function listing<Source, Item>(sources: readonly Source[], show: (source: Source) => Item): Listing<Item> {
  return { count: sources.length, items: sources.slice(0, LISTED_ROWS).map(show) };
}

function changesOf(records: Records, { row, details, sectorName, condition }: PlannedRow): string[] {
  const known = row.known!;
  const [from, to] = [positionOf(known), positionOf({ ...known, ...details })];
  const moves = 'lat' in details || 'lng' in details;
  return [
    condition && `Condition: ${CONDITION_LABELS[known.condition]} → ${CONDITION_LABELS[condition]}`,
    details.type && `Type: ${ASSET_TYPE_LABELS[known.type]} → ${ASSET_TYPE_LABELS[details.type]}`,
    sectorName && `Sector: ${records.get('sector', known.sectorId)?.name} → ${sectorName}`,
    moves &&
      (from && to
        ? `Position: moves ${groupDigits(Math.ceil(metresBetween(from, to)))} m`
        : 'Position: placed'),
    details.installedOn && `Installed: ${known.installedOn ?? 'not known'} → ${details.installedOn}`,
    details.notes && `Notes: ${known.notes ? quoted(known.notes) : 'none'} → ${quoted(details.notes)}`,
  ].filter((change) => typeof change === 'string');
}

/** Changes when another asset would be improved, or when one of these is observed again. */
export function fingerprintOf({ improvements }: RegisterPlan): string {
  return derivedId(improvements.map(({ known }) => known!.conditionEntryId).join());
}

export function describePlan(
  records: Records,
  table: Table<RegisterColumn>,
  plan: RegisterPlan,
  stored: boolean,
): RegisterReport {
  const { creations, updates, unchanged, rejected, doubts, missingSectors, dateQuestion } = plan;
  const improvements = plan.improvements
    .map(({ line, code, known, condition }) => ({ line, code, from: known!.condition, to: condition! }))
    .sort((a, b) => CONDITION_RANK[b.from] - CONDITION_RANK[a.from]);
  return {
    stored,
    created: creations.length,
    updated: updates.length,
    unchanged,
    rejected,
    notPlaced: creations.filter(({ details }) => details.lat === undefined).length,
    creations: listing(creations, ({ row: { line, code }, details, sectorName, condition }) => ({
      line,
      code,
      type: details.type!,
      sector: sectorName!,
      condition: condition!,
      notes: (details.notes ?? '').slice(0, LISTED_NOTE_CHARACTERS),
      placed: details.lat !== undefined,
    })),
    updates: listing(updates, (update) => ({
      line: update.row.line,
      code: update.row.code,
      changes: changesOf(records, update),
    })),
    improvements: { ...listing(improvements, (item) => item), fingerprint: fingerprintOf(plan) },
    doubts: listing(doubts, (doubt) => doubt),
    missingSectors,
    dateQuestion,
    ignoredColumns: table.ignoredColumns,
    sheet: table.sheet ?? null,
  };
}
