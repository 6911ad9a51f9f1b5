import { dayInZone } from '../calendar';
import { INSPECTION_ITEMS } from '../checklist';
import { importSurvey } from '../files/grip-import';
import { positionOf, roundPosition } from '../geometry/plane';
import { sectorHolds } from '../geometry/sectors';
import { GRIP_SEGMENT_M } from '../grip';
import type { CheckResult, IncidentType } from '../vocabulary';
import { anyAsset, sectorIdAt } from './register';
import { reportFault } from './repairs';
import type { Script } from './script';

const WALK_DAYS_AGO = 2.2;
const WALK_DAYS = 1.5 / 24;
const ROUTE_STEP_M = 15;
const WALKING_MS_PER_M = 1000;

const READING_STEP_M = 10;
const SOUND_MU = 0.7;
const WORN_STRETCHES = [
  { startM: 850, endM: 950, mu: 0.39 },
  { startM: 2100, endM: 2300, mu: 0.53 },
];

const INCIDENT_STORIES: readonly [IncidentType, string][] = [
  ['off_track', 'Ran wide under braking and rejoined through the run-off.'],
  ['collision', 'Contact at the apex. Both cars drove on to the pits.'],
  ['fluid_spill', 'Oil on the racing line, dressed during a red flag.'],
  ['debris', 'Bodywork on the track, cleared under double yellows.'],
];
/** Shares of the lap at which cars tend to go off. */
const TROUBLE_SPOTS = [0.18, 0.19, 0.18, 0.3, 0.44, 0.76];

function walkTheLap(script: Script, assetCount: number, walkId: string): void {
  const { track, records } = script;
  script.run('walk.start', { id: walkId });
  const points = Array.from({ length: Math.floor(track.lengthM / ROUTE_STEP_M) }, (_, step) => ({
    ...roundPosition(track.positionAt(step * ROUTE_STEP_M, 'right', 5)),
    t: new Date(Date.parse(script.at) + step * ROUTE_STEP_M * WALKING_MS_PER_M).toISOString(),
  }));
  script.run('walk.extendRoute', { walkId, points });
  const passed: Record<string, CheckResult> = Object.fromEntries(
    INSPECTION_ITEMS.map(({ code }) => [code, 'pass']),
  );
  for (const { id: sectorId } of records.all('sector'))
    script.run('walk.answerChecklist', { walkId, sectorId, results: passed });
  for (const severity of ['critical', 'high', 'low'] as const) {
    const { assetId, itemCode } = reportFault(script, assetCount, severity, walkId);
    const sectorId = records.get('asset', assetId ?? '')?.sectorId ?? '';
    script.run('walk.answerChecklist', { walkId, sectorId, results: { [itemCode ?? '']: 'fail' } });
  }
}

function logPastIncident(script: Script): void {
  const { dice, track } = script;
  const distanceM = dice.pick(TROUBLE_SPOTS) * track.lengthM + dice.between(-40, 40);
  const [type, description] = dice.pick(INCIDENT_STORIES);
  const { id: incidentId } = script.run('incident.log', {
    occurredAt: script.at,
    session: dice.pick(['Practice', 'Qualifying', 'Race 1', 'Race 2', 'Track day']),
    sectorId: sectorIdAt(script, distanceM),
    ...roundPosition(track.positionAt(distanceM, 'right', dice.between(0, 20))),
    type,
    cars: type === 'collision' ? 2 : 1,
    description,
  });
  script.run('incident.update', { incidentId, status: 'closed' });
}

function logImpact(script: Script, assetCount: number): void {
  const asset = anyAsset(script, assetCount);
  const { id: originId } = script.run('incident.log', {
    occurredAt: script.at,
    session: 'Race 2',
    sectorId: asset.sectorId,
    ...(positionOf(asset) ?? script.track.positionAt(0)),
    type: 'barrier_impact',
    cars: 1,
    description: 'Spun on cold tyres and hit the trackside backwards. The driver walked away.',
    damagedAssetIds: [asset.id],
  });
  script.run('action.create', {
    title: `Inspect ${asset.code} after the impact`,
    origin: 'incident',
    originId,
    assetId: asset.id,
  });
}

function surveyGrip(script: Script): void {
  const { track } = script;
  const rows = Array.from({ length: Math.floor(track.lengthM / READING_STEP_M) }, (_, step) => {
    const distanceM = step * READING_STEP_M;
    const usual = WORN_STRETCHES.find((stretch) => sectorHolds(stretch, distanceM))?.mu ?? SOUND_MU;
    const mu = Math.round((usual + 0.03 * Math.sin(distanceM / 170) + 0.01 * Math.sin(step)) * 100) / 100;
    return {
      line: step + 2,
      overflows: false,
      cells: { distance_m: distanceM, ...track.positionAt(distanceM), mu },
    };
  });
  const { id: originId } = script.runAs('grip.import', importSurvey, {
    surveyedOn: dayInZone(script.at, 'UTC'),
    provider: 'Synthetic survey',
    table: { rows },
  });
  const { startM } = WORN_STRETCHES[0]!;
  const endM = startM + GRIP_SEGMENT_M;
  script.run('action.create', {
    title: 'Retexture the polished patch',
    origin: 'grip',
    originId,
    startM,
    endM,
  });
}

export function scheduleEvents(script: Script, assetCount: number, incidentCount: number): void {
  const walkId = script.idOf('walk');
  script.schedule(WALK_DAYS_AGO, () => walkTheLap(script, assetCount, walkId));
  script.schedule(WALK_DAYS_AGO - WALK_DAYS, () => script.run('walk.publish', { walkId }));
  script.schedule(9, () => surveyGrip(script));
  script.schedule(4, () => logImpact(script, assetCount));
  for (let past = 1; past < incidentCount; past++)
    script.schedule(script.dice.between(5, 80), () => logPastIncident(script));
}
