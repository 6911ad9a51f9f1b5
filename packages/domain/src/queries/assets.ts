import { instantInZone, shiftDay } from '../calendar';
import type { Records } from '../records/store';
import type { Asset, CalendarDay, LatLng, Timestamp } from '../records/types';
import type { AssetSort, AssetType, Condition } from '../vocabulary';
import { sortAssets } from './asset-order';
import { searchAssets } from './asset-search';
import { needsAttention, registerOf, type AssetRegister } from './register';

/** An asset must pass every part. An empty or absent list lets every value through. */
export interface AssetQuery {
  types?: readonly AssetType[];
  sectorIds?: readonly string[];
  conditions?: readonly Condition[];
  q?: string;
  /** Archived assets only. Otherwise they are left out. */
  archived?: boolean;
  unplaced?: boolean;
  needsAttention?: boolean;
  hasOpenAction?: boolean;
  /** Last checked before this, or never. */
  uncheckedSince?: Timestamp;
  /** Natural code order unless given. A search's best matches come first in any. */
  sort?: AssetSort;
  near?: LatLng | null;
}

/** What each choice would list, with the query's other parts as they are. A value with no asset is absent. */
export interface AssetCounts {
  conditions: Map<Condition, number>;
  types: Map<AssetType, number>;
  sectorIds: Map<string, number>;
  uncheckedSince: Map<Timestamp, number>;
  archived: number;
  unplaced: number;
  needsAttention: number;
  hasOpenAction: number;
}

/** The start of the last `days` calendar days, `today` being one of them. */
export function startOfLastDays(days: number, today: CalendarDay, timeZone: string): Timestamp {
  return instantInZone(shiftDay(today, 1 - days), '00:00', timeZone);
}

const isUncheckedSince = ({ lastCheckedAt }: Asset, since: Timestamp): boolean =>
  lastCheckedAt === null || lastCheckedAt < since;

/** One bit for each part of a query whose other choices are counted in one pass, and one for all the rest. */
const [TYPE, SECTOR, UNCHECKED, ARCHIVED, REST] = [1, 2, 4, 8, 16];

/** Tells which parts of the query an asset misses, as bits. Zero is a match. */
function missFinder({ openActions }: AssetRegister, query: AssetQuery): (asset: Asset) => number {
  const wanted = <Value>(values?: readonly Value[]) => (values?.length ? new Set(values) : null);
  const conditions = wanted(query.conditions);
  const types = wanted(query.types);
  const sectorIds = wanted(query.sectorIds);
  const { archived = false, unplaced, needsAttention: needy, hasOpenAction, uncheckedSince } = query;
  return (asset) =>
    (conditions && !conditions.has(asset.condition) ? REST : 0) |
    (types && !types.has(asset.type) ? TYPE : 0) |
    (sectorIds && !sectorIds.has(asset.sectorId) ? SECTOR : 0) |
    (uncheckedSince && !isUncheckedSince(asset, uncheckedSince) ? UNCHECKED : 0) |
    ((asset.archivedAt !== null) !== archived ? ARCHIVED : 0) |
    ((unplaced && asset.lat !== null) ||
    (needy && !needsAttention(asset, openActions.has(asset.id))) ||
    (hasOpenAction && !openActions.has(asset.id))
      ? REST
      : 0);
}

function candidates(register: AssetRegister, { sort = 'code', near, q = '' }: AssetQuery): readonly Asset[] {
  return searchAssets(sortAssets(register, sort, near), q);
}

/** A list's two halves, for a reader who may stop early: the assets in its order, and which of them it holds. */
export function scanAssets(
  register: AssetRegister,
  query: AssetQuery,
): { inOrder: readonly Asset[]; matches: (asset: Asset) => boolean } {
  const missesOf = missFinder(register, query);
  return { inOrder: candidates(register, query), matches: (asset) => missesOf(asset) === 0 };
}

export function listAssets(register: AssetRegister, query: AssetQuery): Asset[] {
  const { inOrder, matches } = scanAssets(register, query);
  return inOrder.filter(matches);
}

/** Lists today's register. */
export function selectAssets(records: Records, query: AssetQuery): Asset[] {
  return listAssets(registerOf(records), query);
}

function tally<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/** The assets of each condition under the query's other parts. It stands alone because a list always shows it. */
export function countConditions(register: AssetRegister, query: AssetQuery): Map<Condition, number> {
  const counts = new Map<Condition, number>();
  for (const { condition } of listAssets(register, { ...query, conditions: [] })) tally(counts, condition);
  return counts;
}

/** `checkTimes` are the values of `uncheckedSince` to count. */
export function countAssets(
  register: AssetRegister,
  query: AssetQuery,
  checkTimes: readonly Timestamp[] = [],
): AssetCounts {
  const missesOf = missFinder(register, query);
  const counts: AssetCounts = {
    conditions: countConditions(register, query),
    types: new Map(),
    sectorIds: new Map(),
    uncheckedSince: new Map(),
    archived: 0,
    unplaced: 0,
    needsAttention: 0,
    hasOpenAction: 0,
  };
  for (const asset of candidates(register, query)) {
    const misses = missesOf(asset);
    if ((misses & ~TYPE) === 0) tally(counts.types, asset.type);
    if ((misses & ~SECTOR) === 0) tally(counts.sectorIds, asset.sectorId);
    if ((misses & ~ARCHIVED) === 0 && asset.archivedAt !== null) counts.archived++;
    if ((misses & ~UNCHECKED) === 0) {
      for (const since of checkTimes) if (isUncheckedSince(asset, since)) tally(counts.uncheckedSince, since);
    }
    if (misses !== 0) continue;
    const hasOpenAction = register.openActions.has(asset.id);
    if (hasOpenAction) counts.hasOpenAction++;
    if (needsAttention(asset, hasOpenAction)) counts.needsAttention++;
    if (asset.lat === null) counts.unplaced++;
  }
  return counts;
}
