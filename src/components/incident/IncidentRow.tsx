import { counted, INCIDENT_TYPE_LABELS, type Incident } from '@racetrack/domain';
import { router } from 'expo-router';
import { PendingMark } from '@/components/sync/PendingMark';
import { AppText, ListRow, Pill } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecord } from '@/hooks/use-records';
import { dotted, showMoment } from '@/utils/format';

export function IncidentPill({ incident }: { incident: Incident }) {
  return incident.status === 'open' ? <Pill tone="monitor" label="Open" /> : <Pill label="Closed" />;
}

export function IncidentRow({ incident }: { incident: Incident }) {
  const { circuit, paths } = useCircuit();
  const sector = useRecord('sector', incident.sectorId);
  const damaged = incident.damagedAssetIds.length;
  const toll = dotted(
    incident.cars > 0 && counted(incident.cars, 'car'),
    damaged > 0 && `${counted(damaged, 'asset')} damaged`,
  );
  return (
    <ListRow
      title={dotted(INCIDENT_TYPE_LABELS[incident.type], sector?.name)}
      subtitle={dotted(showMoment(incident.occurredAt, circuit.timeZone), incident.session)}
      badge={
        <>
          <PendingMark recordId={incident.id} />
          <IncidentPill incident={incident} />
        </>
      }
      onPress={() => router.push(paths.incident(incident.id))}
    >
      {toll ? (
        <AppText variant="caption" tone="muted">
          {toll}
        </AppText>
      ) : null}
    </ListRow>
  );
}
