import {
  ASSET_TYPES,
  codeOrderKey,
  CONDITIONS,
  idField,
  registerOf,
  requireRecord,
  scanAssets,
  searchRanker,
  shortTextField,
  type AssetQuery,
  type ConditionEntry,
} from '@racetrack/domain';
import * as z from 'zod';
import { pageOf, pageQuery, sortedBy } from '../lib/paging';
import { commaList, oneOf } from './query-fields';
import { memberRoute, type Route } from './route';

export const assetFilters = z.object({
  type: commaList(oneOf(ASSET_TYPES)),
  sectorId: commaList(idField),
  condition: commaList(oneOf(CONDITIONS)),
  q: shortTextField.optional().describe('Searches codes loosely, and notes'),
  archived: oneOf(['true', 'false']).optional().describe('`true` lists archived assets only'),
});

export function toAssetQuery({
  type,
  sectorId,
  condition,
  q,
  archived,
}: z.output<typeof assetFilters>): AssetQuery {
  return { types: type, sectorIds: sectorId, conditions: condition, q, archived: archived === 'true' };
}

const lastRecordedFirst = ({ revision }: ConditionEntry) => [-revision];

export const assetRoutes: Route[] = [
  memberRoute({
    method: 'GET',
    path: '/circuits/:circuitId/assets',
    summary: "List assets in natural code order, with a search's best matches first",
    audience: 'member',
    query: pageQuery.extend(assetFilters.shape),
    handle({ records, query }) {
      const rankOf = query.q ? searchRanker(query.q) : undefined;
      const { inOrder, matches } = scanAssets(registerOf(records), toAssetQuery(query));
      return pageOf(inOrder, (asset) => [rankOf?.(asset) ?? 0, codeOrderKey(asset)], query, matches);
    },
  }),
  memberRoute({
    method: 'GET',
    path: '/circuits/:circuitId/assets/:assetId',
    summary: 'Read an asset, archived or not',
    audience: 'member',
    handle: ({ records, id }) => requireRecord(records, 'asset', id('assetId')),
  }),
  memberRoute({
    method: 'GET',
    path: '/circuits/:circuitId/assets/:assetId/conditions',
    summary: "List an asset's condition entries, last recorded first",
    audience: 'member',
    query: pageQuery,
    handle({ records, id, query }) {
      const entries = records.related('entriesOfAsset', requireRecord(records, 'asset', id('assetId')).id);
      return pageOf(sortedBy(entries, lastRecordedFirst), lastRecordedFirst, query);
    },
  }),
];
