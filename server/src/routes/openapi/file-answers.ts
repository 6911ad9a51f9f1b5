import { ASSET_TYPES } from '@racetrack/domain';
import type { RegisterReport, SurveyReport } from '@racetrack/domain/files';
import * as z from 'zod';
import { CIRCUIT, count, describe, pageOf, rejectedLines, text, type Answer } from './parts';
import { circuit, condition, gripSurvey, gripSurveyFields, reportFields } from './record-schemas';

const number = z.number();
const onLine = { line: count, code: text };
const listing = <Fields extends z.ZodRawShape>(fields: Fields) =>
  z.object({ count, items: z.array(z.object({ ...onLine, ...fields })).describe('The first of them') });

const registerReport = describe<RegisterReport>('RegisterImport', {
  stored: z.boolean(),
  created: count,
  updated: count,
  unchanged: count,
  rejected: rejectedLines,
  notPlaced: count,
  creations: listing({
    type: z.enum(ASSET_TYPES),
    sector: text,
    condition,
    notes: text,
    placed: z.boolean(),
  }),
  updates: listing({ changes: z.array(text) }),
  improvements: listing({ from: condition, to: condition }).extend({ fingerprint: text }),
  doubts: listing({ reason: text }),
  missingSectors: z.array(
    z.object({ name: text, startM: number, endM: number, assets: count, measured: z.boolean() }),
  ),
  dateQuestion: z
    .object({ line: count, written: text, dmy: text.nullable(), mdy: text.nullable() })
    .nullable(),
  ignoredColumns: z.array(text),
  sheet: text.nullable(),
});

const report = z.object({ ...reportFields, url: text }).meta({ id: 'Report' });

/** Of the routes that read or write files. */
export const FILE_ANSWERS: Record<string, Answer> = {
  [`PUT ${CIRCUIT}/outline`]: circuit,
  [`POST ${CIRCUIT}/assets/import`]: registerReport,
  [`GET ${CIRCUIT}/assets/export`]: 'text/csv',
  [`POST ${CIRCUIT}/grip`]: describe<SurveyReport>('GripImport', {
    ...gripSurveyFields,
    rejected: rejectedLines,
  }),
  [`GET ${CIRCUIT}/grip`]: pageOf(gripSurvey.omit({ segments: true })),
  [`GET ${CIRCUIT}/grip/:surveyId`]: gripSurvey.extend({
    points: z.array(z.object({ distanceM: number, lat: number, lng: number, mu: number })),
  }),
  [`POST ${CIRCUIT}/exports`]: report,
  [`GET ${CIRCUIT}/exports`]: pageOf(report),
  [`DELETE ${CIRCUIT}/exports/:reportId`]: report,
  'GET /reports/:secret': 'text/html',
  'GET /reports/:secret/:file': 'text/csv',
};
