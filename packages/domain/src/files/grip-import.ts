import * as z from 'zod';
import { defineCommand } from '../commands/define';
import { GRIP_COLUMNS, surveyFields } from '../grip';
import { LIMITS } from '../limits';
import type { GripPoint, GripSurvey } from '../records/types';
import { Refusal, type RejectedLine } from '../refusal';
import { counted, groupDigits } from '../text';
import { addSurvey } from './grip-survey';
import { lapMetresReader, readLat, readLng, smallNumber } from './numbers';
import { checkedBy, RowReader } from './row-reader';
import type { Table, TableShape } from './table';

type GripColumn = (typeof GRIP_COLUMNS)[number];

export const GRIP_SHAPE: TableShape<GripColumn> = {
  noun: 'grip survey',
  columns: {
    distance_m: ['distance (metres)', 'distance (meters)'],
    lat: ['latitude'],
    lng: ['longitude', 'lon', 'long'],
    mu: ['µ'],
  },
  expected: GRIP_COLUMNS,
  essential: GRIP_COLUMNS,
  maxRows: LIMITS.gripRows,
};

export interface SurveyReport extends GripSurvey {
  rejected: RejectedLine[];
}

const MU_RANGE = 'Give a mu from 0 to 1.5.';
const readMu = checkedBy(z.number().min(0, MU_RANGE).max(1.5, MU_RANGE), smallNumber);

function readPoints({ rows }: Table<GripColumn>): { points: GripPoint[]; rejected: RejectedLine[] } {
  const points: GripPoint[] = [];
  const rejected: RejectedLine[] = [];
  const readMetres = lapMetresReader(rows);
  for (const row of rows) {
    const reader = new RowReader(row);
    const point = {
      distanceM: reader.required('distance_m', readMetres),
      lat: reader.required('lat', readLat),
      lng: reader.required('lng', readLng),
      mu: reader.required('mu', readMu),
    };
    if (point.lat === 0 && point.lng === 0)
      reader.problems.push('lat and lng are both 0, so the tester had no fix.');
    if (reader.problems.length === 0) points.push(point as GripPoint);
    else rejected.push({ line: row.line, reason: reader.problems.join(' ') });
  }
  return { points, rejected };
}

export const importSurvey = defineCommand({
  summary: 'Import a grip survey from a CSV or XLSX file. It fails if over 10% of its rows are rejected',
  audience: 'admin',
  creates: true,
  needsConnection: true,
  input: surveyFields.extend({ table: z.custom<Table<GripColumn>>() }),
  run(work, { table, ...fields }): SurveyReport {
    const total = table.rows.length;
    if (total === 0) throw new Refusal('bad_file', 'The file has headings but no readings.');
    const { points, rejected } = readPoints(table);
    if (rejected.length * 10 > total) {
      const share = `${groupDigits(rejected.length)} of ${counted(total, 'row')}`;
      throw new Refusal('bad_file', `${share} cannot be read, which is over 10%. Nothing was stored.`, {
        rejected,
      });
    }
    return { ...addSurvey(work, fields, points), rejected };
  },
});
