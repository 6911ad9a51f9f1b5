import { inspectionItem } from '../../checklist';
import { isLowGrip } from '../../grip';
import { isOpenAction } from '../../permissions';
import { incidentsBetween } from '../../queries/incidents';
import { walkProgress } from '../../queries/walks';
import type { Action, GripSegment, Walk } from '../../records/types';
import { groupDigits } from '../../text';
import {
  ACTION_STATUS_LABELS,
  CHECK_RESULT_LABELS,
  CHECK_RESULTS,
  GRIP_BAND_LABELS,
  INCIDENT_TYPE_LABELS,
  ORIGIN_LABELS,
  PRIORITY_LABELS,
  SEVERITY_LABELS,
} from '../../vocabulary';
import { CSV_ONLY, oldestFirst, tabulate, type ReportScope, type ReportSection } from './scope';

const POSITION = {
  [`${CSV_ONLY}Lat`]: ({ lat }: { lat: number }) => lat,
  [`${CSV_ONLY}Lng`]: ({ lng }: { lng: number }) => lng,
};
const ID = { [`${CSV_ONLY}Id`]: ({ id }: { id: string }) => id };

export function walkSection(scope: ReportScope): ReportSection {
  const walks = scope.records
    .all('walk')
    .filter(
      ({ status, startedAt, publishedAt }) => status === 'published' && scope.holds(startedAt, publishedAt),
    );
  const answersOf = ({ id }: Walk) =>
    scope.records
      .related('checksOfWalk', id)
      .flatMap(({ sectorId, results }) =>
        Object.entries(results).map(([code, result]) => ({ sectorId, code, result })),
      );
  return {
    name: 'walks',
    title: 'Track walks',
    about: 'Published walks that were started or published in the range.',
    ...tabulate(
      oldestFirst(walks, ({ startedAt }) => startedAt),
      {
        Started: ({ startedAt }) => scope.moment(startedAt),
        Published: ({ publishedAt }) => scope.moment(publishedAt),
        Inspector: ({ inspectorId }) => scope.person(inspectorId),
        Findings: ({ id }) => scope.records.related('findingsOfWalk', id).length,
        ...Object.fromEntries(
          CHECK_RESULTS.map((wanted) => [
            CHECK_RESULT_LABELS[wanted],
            (walk: Walk) => answersOf(walk).filter(({ result }) => result === wanted).length,
          ]),
        ),
        'Not checked': (walk) =>
          walkProgress(scope.records, walk).flatMap(({ unanswered }) => unanswered).length,
        'Failed items': (walk) =>
          answersOf(walk)
            .filter(({ result }) => result === 'fail')
            .map(({ sectorId, code }) => `${scope.sector(sectorId)}: ${inspectionItem(code)?.topic ?? code}`)
            .join('\n'),
        ...ID,
      },
    ),
  };
}

export function findingSection(scope: ReportScope): ReportSection {
  const { records } = scope;
  const findings = records
    .all('finding')
    .filter(({ observedAt, createdAt }) => scope.holds(observedAt, createdAt));
  return {
    name: 'findings',
    title: 'Findings',
    about: 'Observed or recorded in the range.',
    ...tabulate(
      oldestFirst(findings, ({ observedAt }) => observedAt),
      {
        Observed: ({ observedAt }) => scope.moment(observedAt),
        [`${CSV_ONLY}Recorded`]: ({ createdAt }) => scope.moment(createdAt),
        Severity: ({ severity, peakSeverity }) =>
          SEVERITY_LABELS[severity] +
          (severity === peakSeverity ? '' : ` (lowered from ${SEVERITY_LABELS[peakSeverity]})`),
        Asset: ({ assetId }) => scope.code(assetId),
        Item: ({ itemCode }) => inspectionItem(itemCode)?.topic,
        By: ({ createdBy }) => scope.person(createdBy),
        Note: ({ note }) => note,
        Media: ({ mediaIds }) => mediaIds.length,
        ...POSITION,
        [`${CSV_ONLY}Walk id`]: ({ walkId }) =>
          records.get('walk', walkId ?? '')?.status === 'published' ? walkId : null,
        [`${CSV_ONLY}Incident id`]: ({ incidentId }) => incidentId,
        ...ID,
      },
    ),
  };
}

export function actionSection(scope: ReportScope): ReportSection {
  const wasOpen = (action: Action): boolean => {
    const times = [action.createdAt, ...action.history.map(({ at }) => at)];
    return (
      times.some((at) => at < scope.end) && (isOpenAction(action) || times.some((at) => at >= scope.start))
    );
  };
  const stepsOf = ({ history }: Action): string[] =>
    history.map(({ at, status, by, reason }) => {
      const step = `${scope.moment(at)} ${ACTION_STATUS_LABELS[status]}, ${scope.person(by)}`;
      return reason ? `${step}: ${reason}` : step;
    });
  return {
    name: 'actions',
    title: 'Actions',
    about: 'Open at any time in the range, each as it stood when this report was made.',
    ...tabulate(
      oldestFirst(scope.records.all('action').filter(wasOpen), ({ createdAt }) => createdAt),
      {
        Title: ({ title }) => title,
        [`${CSV_ONLY}Description`]: ({ description }) => description,
        Origin: ({ origin }) => ORIGIN_LABELS[origin],
        Asset: ({ assetId }) => scope.code(assetId),
        Priority: ({ priority }) => PRIORITY_LABELS[priority],
        Due: ({ dueOn }) => dueOn,
        Assignee: ({ assigneeId }) => scope.person(assigneeId),
        Status: ({ status }) => ACTION_STATUS_LABELS[status],
        Steps: (action) => stepsOf(action).join('\n'),
        [`${CSV_ONLY}Evidence`]: ({ evidenceMediaIds }) => evidenceMediaIds.length,
        [`${CSV_ONLY}Finding id`]: ({ findingId }) => findingId,
        ...ID,
      },
    ),
  };
}

export function incidentSection(scope: ReportScope): ReportSection {
  const incidents = incidentsBetween(
    scope.records.all('incident'),
    scope.from,
    scope.to,
    scope.circuit.timeZone,
  );
  return {
    name: 'incidents',
    title: 'Incidents',
    about: 'Those that occurred in the range.',
    ...tabulate(
      oldestFirst(incidents, ({ occurredAt }) => occurredAt),
      {
        Occurred: ({ occurredAt }) => scope.moment(occurredAt),
        Session: ({ session }) => session,
        Sector: ({ sectorId }) => scope.sector(sectorId),
        Type: ({ type }) => INCIDENT_TYPE_LABELS[type],
        Cars: ({ cars }) => cars,
        Damaged: ({ damagedAssetIds }) => damagedAssetIds.map((id) => scope.code(id)).join('\n'),
        Status: ({ status }) => (status === 'open' ? 'Open' : 'Closed'),
        'Logged by': ({ createdBy }) => scope.person(createdBy),
        Description: ({ description }) => description,
        ...POSITION,
        ...ID,
      },
    ),
  };
}

function describeSegment({ startM, endM, mu, band }: GripSegment): string {
  return `${groupDigits(startM)}–${groupDigits(endM)} m: ${mu}, ${GRIP_BAND_LABELS[band].toLowerCase()}`;
}

export function gripSection(scope: ReportScope): ReportSection {
  const surveys = scope.records
    .all('gripSurvey')
    .filter(({ surveyedOn }) => surveyedOn >= scope.from && surveyedOn <= scope.to);
  return {
    name: 'grip-surveys',
    title: 'Grip surveys',
    about: 'Surveyed in the range, with the mean mu of each 50 m segment below the good band.',
    ...tabulate(
      oldestFirst(surveys, ({ surveyedOn }) => surveyedOn),
      {
        Surveyed: ({ surveyedOn }) => surveyedOn,
        Provider: ({ provider }) => provider,
        Readings: ({ pointCount }) => pointCount,
        'Segments with no data': ({ segments }) => segments.filter(({ mu }) => mu === null).length,
        'Low segments': ({ segments }) => segments.filter(isLowGrip).map(describeSegment).join('\n'),
        ...ID,
      },
    ),
  };
}
