import { LIMITS, requireRecord, surveyFields, type GripSurvey } from '@racetrack/domain';
import { GRIP_SHAPE, importSurvey, readingsIdOf } from '@racetrack/domain/files';
import { runs } from '../lib/circuits/operation';
import { readTable } from '../lib/files/read-table';
import { pageOf, pageQuery, sortedBy } from '../lib/paging';
import { memberRoute, write, type Route } from './route';

const oldestFirst = ({ surveyedOn, createdAt, id }: GripSurvey) => [surveyedOn, createdAt, id];

export const gripRoutes: Route[] = [
  memberRoute({
    method: 'POST',
    path: '/circuits/:circuitId/grip',
    summary: importSurvey.summary,
    status: 201,
    audience: 'admin',
    file: LIMITS.tableFileBytes,
    query: surveyFields,
    async handle(call) {
      const table = await readTable(call.bytes, GRIP_SHAPE);
      return (await write(call, runs('grip.import', importSurvey, { ...call.query, table }))).answer;
    },
  }),
  memberRoute({
    method: 'GET',
    path: '/circuits/:circuitId/grip',
    summary: 'List grip surveys without their segments, oldest first',
    audience: 'member',
    query: pageQuery,
    handle({ records, query }) {
      const { items, next } = pageOf(sortedBy(records.all('gripSurvey'), oldestFirst), oldestFirst, query);
      return { items: items.map((survey) => ({ ...survey, segments: undefined })), next };
    },
  }),
  memberRoute({
    method: 'GET',
    path: '/circuits/:circuitId/grip/:surveyId',
    summary: 'Read one grip survey, with its segments and its readings',
    audience: 'member',
    async handle({ services, records, circuitId, id }) {
      const survey = requireRecord(records, 'gripSurvey', id('surveyId'));
      const readings = await services.storage.read(circuitId, 'gripReadings', readingsIdOf(survey.id));
      return { ...survey, points: readings?.points };
    },
  }),
];
