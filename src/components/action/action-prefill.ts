import { actionForFinding, isWorse, type InputOf, type Records } from '@racetrack/domain';
import { showMetres } from '@/utils/format';

/** The query of the route that creates an action. */
export type ActionSource = Partial<
  Record<'findingId' | 'assetId' | 'incidentId' | 'surveyId' | 'startM' | 'endM', string>
>;

/** What a new action starts with, from the record that it is made for. */
export function prefillAction(records: Records, source: ActionSource, now: string): InputOf<'action.create'> {
  const finding = records.get('finding', source.findingId ?? '');
  if (finding)
    return { ...actionForFinding(records, finding, now), findingId: finding.id, assetId: finding.assetId };

  const survey = records.get('gripSurvey', source.surveyId ?? '');
  const [startM, endM] = [Number(source.startM), Number(source.endM)];
  if (survey && startM < endM) {
    return {
      title: `Restore grip from ${showMetres(startM)} to ${showMetres(endM)}`,
      origin: 'grip',
      originId: survey.id,
      startM,
      endM,
    };
  }

  const asset = records.get('asset', source.assetId ?? '');
  const incident = records.get('incident', source.incidentId ?? '');
  const isUnsafe = asset !== undefined && isWorse(asset.condition, 'monitor');
  return {
    title: asset ? `Repair ${asset.code}` : '',
    assetId: asset?.id,
    priority: asset?.condition === 'failed' ? 'urgent' : 'normal',
    evidenceRequired: isUnsafe,
    ...(incident && { origin: 'incident', originId: incident.id }),
  };
}
