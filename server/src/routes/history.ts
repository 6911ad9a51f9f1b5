import { idField, maySee, type ChangesPage, type Entity, type Records, type Role } from '@racetrack/domain';
import * as z from 'zod';
import type { RecordRow } from '../db/record-storage';
import type { Tables } from '../db/tables';
import { actorIn } from '../lib/auth/admission';
import { MOST_PER_PAGE, pageQuery, wholeNumberParam } from '../lib/paging';
import { sendList } from '../middleware/answer';
import { memberRoute, type Route } from './route';

/** PostgreSQL's `integer`. */
const HIGHEST_SEQ = 2 ** 31 - 1;
const seqParam = wholeNumberParam(0, HIGHEST_SEQ);
const FEWEST_ROWS_PER_READ = 200;

function isShown(records: Records, role: Role, entity: Entity, id: string): boolean {
  return maySee(records, role, entity, records.get(entity, id) ?? null);
}

// Both routes send stored JSON as it is, with no parsing of it only to write it out again.
function eventsJson(rows: readonly RecordRow[]): string {
  return rows
    .map(({ entity, id, json, seq }) => `{"entity":"${entity}","id":"${id}","change":${json},"seq":${seq}}`)
    .join();
}

const entriesJson = (rows: readonly Tables['audit'][]): string => rows.map(({ json }) => json).join();

export const historyRoutes: Route[] = [
  memberRoute({
    method: 'GET',
    path: '/circuits/:circuitId/changes',
    summary: 'Read the present state of each record that changed after a cursor, in commit order',
    audience: 'member',
    query: z.object({ after: seqParam.default(0), limit: wholeNumberParam(1, MOST_PER_PAGE).default(2_000) }),
    async handle({
      res,
      services,
      circuitId,
      account,
      copy: { seq: seqBefore, epoch },
      query: { after, limit },
    }) {
      const rows = await services.storage.since(circuitId, after, limit + 1);
      const more = rows.length > limit;
      if (more) rows.pop();
      const cursor = rows.at(-1)?.seq ?? Math.min(after, seqBefore);
      // The rows may be newer than memory, and what is hidden from a cursor stays hidden for good.
      const copy = await services.circuits.open(circuitId, { seq: cursor, epoch });
      const { role } = actorIn(copy, account);
      const shown = rows.filter(({ entity, id }) => isShown(copy.records, role, entity, id));
      await sendList(
        res,
        shown,
        { cursor, more, epoch, role } satisfies Omit<ChangesPage, 'items'>,
        eventsJson,
      );
    },
  }),
  memberRoute({
    method: 'GET',
    path: '/circuits/:circuitId/audit',
    summary: 'List audit entries, newest first, with old and new values',
    audience: 'member',
    query: pageQuery.extend({ entityId: idField.optional(), after: seqParam.optional() }),
    async handle({ res, services, circuitId, records, actor, query: { entityId, after, limit } }) {
      const perRead = Math.max(limit + 1, FEWEST_ROWS_PER_READ);
      const shown: Tables['audit'][] = [];
      for (let before: number | undefined = after || HIGHEST_SEQ; before && shown.length <= limit;) {
        const rows: Tables['audit'][] = await services.storage.auditBefore(
          circuitId,
          before,
          perRead,
          entityId,
        );
        shown.push(...rows.filter((row) => isShown(records, actor.role, row.entity, row.entity_id)));
        before = rows[perRead - 1]?.seq;
      }
      const next = shown.length > limit ? String(shown[limit - 1]?.seq) : null;
      await sendList(res, shown.slice(0, limit), { next }, entriesJson);
    },
  }),
];
