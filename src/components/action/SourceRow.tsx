import { INCIDENT_TYPE_LABELS, type Origin } from '@racetrack/domain';
import { useRouter } from 'expo-router';
import { ListRow } from '@/components/ui';
import { useByline } from '@/hooks/use-byline';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { dotted, showDay, showMoment } from '@/utils/format';

/** A row that opens the walk, incident or survey that something came from. A walk that this user may not see has none. */
export function SourceRow({ origin, originId }: { origin: Origin; originId: string | null }) {
  const router = useRouter();
  const { circuit, paths } = useCircuit();
  const records = useRecordsView();
  const byline = useByline();
  const id = originId ?? '';
  const row = (title: string, subtitle: string, path: string) => (
    <ListRow kind="inset" title={title} subtitle={subtitle} onPress={() => router.push(path)} />
  );

  const walk = origin === 'walk' && records.get('walk', id);
  if (walk) return row('Walk', byline(walk.inspectorId, walk.startedAt), paths.walk(id));
  const incident = origin === 'incident' && records.get('incident', id);
  if (incident)
    return row(
      'Incident',
      dotted(INCIDENT_TYPE_LABELS[incident.type], showMoment(incident.occurredAt, circuit.timeZone)),
      paths.incident(id),
    );
  const survey = origin === 'grip' && records.get('gripSurvey', id);
  return survey
    ? row('Grip survey', dotted(survey.provider, showDay(survey.surveyedOn)), paths.survey(id))
    : null;
}
