import { existsSync, readFileSync } from 'node:fs';
import { LIMITS } from '@racetrack/domain';
import { expect, test } from 'vitest';
import { circuitsOnOneServer, lines } from './ring';

const newCircuit = circuitsOnOneServer();
const HEADINGS = 'distance_m,lat,lng,mu';
const readings = (count: number, mu: string, fromM = 0) =>
  Array.from({ length: count }, (_, n) => `${fromM + n},52,-1,${mu}`);

async function surveyOf(file: string | Buffer, lengthM = 220) {
  const circuit = await newCircuit({ lengthM, sectors: false });
  const { status, body } = await circuit.sendSurvey(file);
  expect(status).toBe(201);
  return { ...(await circuit.admin.get(`${circuit.path}/grip/${body.id}`)), rejected: body.rejected };
}

test('segments run from 0 to the end of the lap, and a mean on a limit is in the better band', async () => {
  const { segments } = await surveyOf(
    lines(
      HEADINGS,
      '220,52,-1,1.5',
      ...readings(10, '0.60'),
      ...readings(21, '0.45', 50),
      '150,52,-1,0',
      '199.9,52,-1,0.8',
    ),
  );
  expect(segments).toMatchObject([
    { startM: 0, endM: 50, mu: 0.6, band: 'good' },
    { startM: 50, endM: 100, mu: 0.45, band: 'monitor' },
    { startM: 100, endM: 150, mu: null, minMu: null, band: 'no_data' },
    { startM: 150, endM: 200, mu: 0.4, minMu: 0, band: 'poor' },
    { startM: 200, endM: 220, mu: 1.5, band: 'good' },
  ]);
});

test('readings past the stated length are kept', async () => {
  const { segments } = await surveyOf(lines(HEADINGS, '260,52,-1,0.3'));
  expect(segments.at(-1)).toMatchObject({ startM: 250, endM: 260, band: 'poor' });
});

test('decimal commas under a semicolon header are one reading', async () => {
  const { points, segments } = await surveyOf(lines('distance_m;lat;lng;mu', '0;50,4372;5,9714;0,40'));
  expect(points).toEqual([{ distanceM: 0, lat: 50.4372, lng: 5.9714, mu: 0.4 }]);
  expect(segments[0].band).toBe('poor');
});

test('ten bad rows in a hundred are listed, and empty lines are not rows', async () => {
  const bad = [
    '1,52,-1,',
    '1,52,-1,0.7abc',
    '1,52,-1,1.51',
    '1,52,-1,-0.1',
    ',52,-1,0.7',
    '-5,52,-1,0.7',
    '1,,-1,0.7',
    '1,0,0,0.7',
    '1,52,-1,NaN',
    '1,52,-1,0,7',
  ];
  const { pointCount, rejected } = await surveyOf(lines(HEADINGS, ...bad, '', ',,,', ...readings(90, '0.7')));
  expect(pointCount).toBe(90);
  expect(rejected.map(({ line }: any) => line)).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  expect(rejected.slice(0, 2).map(({ reason }: any) => reason)).toEqual([
    'mu is missing.',
    'mu “0.7abc” is not a number.',
  ]);
});

test('eleven bad rows in a hundred store nothing', async () => {
  const circuit = await newCircuit();
  const { status, body } = await circuit.sendSurvey(
    lines(HEADINGS, ...readings(11, ''), ...readings(89, '0.7')),
  );
  expect([status, body.error.rejected.length]).toEqual([400, 11]);
  expect(await circuit.admin.list(`${circuit.path}/grip`)).toEqual([]);
});

test.each([
  [
    lines('Chainage,Lat,Lng,GripNumber', '0,52,-1,0.7'),
    400,
    /lacks the columns distance_m and mu\..*template/,
  ],
  [lines(HEADINGS), 400, /no readings/],
  [`${HEADINGS}\n${'1,1,1,1\n'.repeat(LIMITS.gripRows + 1)}`, 413, /at most 200,000 rows/],
])('file %# is refused with its cause', async (file, status, words) => {
  const reply = await (await newCircuit()).sendSurvey(file);
  expect([reply.status, reply.body.error.message]).toEqual([status, expect.stringMatching(words)]);
});

const LAP = '../shared/data/grip/lap.csv';
test.skipIf(!existsSync(LAP))('the synthetic lap is poor and monitor where it was made so', async () => {
  const { segments } = await surveyOf(readFileSync(LAP), 5891);
  const startsOf = (wanted: string) =>
    segments.filter(({ band }: any) => band === wanted).map(({ startM }: any) => startM);
  expect([startsOf('poor'), startsOf('monitor'), startsOf('no_data')]).toEqual([
    [1500, 1550],
    [3000, 3050, 3100, 3150],
    [],
  ]);
});
