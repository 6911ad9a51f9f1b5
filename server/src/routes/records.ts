import {
  ACTION_STATUSES,
  cachedBy,
  idField,
  maySee,
  Refusal,
  walkView,
  type Entity,
  type RecordOf,
  type Records,
} from '@racetrack/domain';
import type * as z from 'zod';
import { pageOf, pageQuery, sortedBy, type SortKey } from '../lib/paging';
import { commaList, oneOf } from './query-fields';
import { memberRoute, type Route } from './route';

interface Collection<E extends Entity> {
  entity: E;
  /** Completes the summary "List …". */
  listing: string;
  keyOf(record: RecordOf[E]): SortKey;
  /** Fields that the list can be narrowed by, each with a comma list of values. */
  filters?: Partial<Record<keyof RecordOf[E], z.ZodType<string[] | undefined>>>;
  isListed?(record: RecordOf[E]): boolean;
  view?(records: Records, record: RecordOf[E]): unknown;
}

/** The list and the single read of one kind of record, both under the one visibility rule. */
function readRoutes<E extends Entity>(collection: Collection<E>): Route[] {
  const {
    entity,
    listing,
    keyOf,
    filters = {},
    isListed = () => true,
    view = (_, record) => record,
  } = collection;
  const path = `/circuits/:circuitId/${entity}s`;
  const inOrder = cachedBy((all: readonly RecordOf[E][]) => sortedBy(all.filter(isListed), keyOf));
  const fields = Object.keys(filters) as (keyof RecordOf[E] & string)[];
  return [
    memberRoute({
      method: 'GET',
      path,
      summary: `List ${listing}`,
      audience: 'member',
      query: pageQuery.extend(filters),
      handle({ records, actor, query }) {
        const wanted = query as object as Partial<Record<string, unknown[]>>;
        const isWanted = (record: RecordOf[E]) =>
          maySee(records, actor.role, entity, record) &&
          fields.every((field) => !wanted[field]?.length || wanted[field].includes(record[field]));
        const { items, next } = pageOf(inOrder(records.all(entity)), keyOf, query, isWanted);
        return { items: items.map((record) => view(records, record)), next };
      },
    }),
    memberRoute({
      method: 'GET',
      path: `${path}/:${entity}Id`,
      summary: `Read one ${entity}`,
      audience: 'member',
      handle({ records, actor, id }) {
        const record = records.get(entity, id(`${entity}Id`));
        if (record && maySee(records, actor.role, entity, record)) return view(records, record);
        throw new Refusal('not_found', `That ${entity} is not in this circuit.`);
      },
    }),
  ];
}

const ids = commaList(idField);
const oldestFirst = ({ createdAt, id }: { createdAt: string; id: string }) => [createdAt, id];

export const recordRoutes: Route[] = [
  ...readRoutes({
    entity: 'member',
    listing: 'active and invited members, by e-mail address',
    keyOf: ({ email }) => [email],
    isListed: ({ status }) => status !== 'removed',
  }),
  ...readRoutes({
    entity: 'sector',
    listing: 'the sectors in use, in their order',
    keyOf: ({ order, startM, id }) => [order, startM, id],
    isListed: ({ archivedAt }) => !archivedAt,
  }),
  ...readRoutes({
    entity: 'finding',
    listing: 'findings, oldest first',
    keyOf: oldestFirst,
    filters: { assetId: ids, walkId: ids, incidentId: ids },
  }),
  ...readRoutes({
    entity: 'action',
    listing: 'actions, oldest first',
    keyOf: oldestFirst,
    filters: { status: commaList(oneOf(ACTION_STATUSES)), assigneeId: ids, assetId: ids, findingId: ids },
  }),
  ...readRoutes({
    entity: 'walk',
    listing: 'walks, oldest first. Only Admins and Inspectors see drafts',
    keyOf: ({ startedAt, id }) => [startedAt, id],
    view: walkView,
  }),
  ...readRoutes({
    entity: 'incident',
    listing: 'incidents in the order in which they happened',
    keyOf: ({ occurredAt, id }) => [occurredAt, id],
    filters: { status: commaList(oneOf(['open', 'closed'])), sectorId: ids },
  }),
];
