import { INSPECTION_ITEMS } from '../checklist';
import type { Records } from '../records/store';
import type { Sector, SectorCheck, Walk } from '../records/types';
import { bySectorOrder } from './circuit';

export interface SectorProgress {
  sector: Sector;
  results: SectorCheck['results'];
  /** The codes of the items with no answer. These are not passes. */
  unanswered: string[];
  failed: number;
}

/** A walk's checklist, sector by sector. A draft covers the sectors in use, and a published walk those that it had. */
export function walkProgress(records: Records, walk: Walk): SectorProgress[] {
  const checks = new Map(records.related('checksOfWalk', walk.id).map((check) => [check.sectorId, check]));
  return records
    .all('sector')
    .filter((sector) => checks.has(sector.id) || (walk.status === 'draft' && !sector.archivedAt))
    .sort(bySectorOrder)
    .map((sector) => {
      const results = checks.get(sector.id)?.results ?? {};
      return {
        sector,
        results,
        unanswered: INSPECTION_ITEMS.map(({ code }) => code).filter((code) => !results[code]),
        failed: Object.values(results).filter((result) => result === 'fail').length,
      };
    });
}

export function finishedSectors(progress: SectorProgress[]): number {
  return progress.filter(({ unanswered }) => unanswered.length === 0).length;
}
