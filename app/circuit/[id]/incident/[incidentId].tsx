import { useLocalSearchParams } from 'expo-router';
import { RecordGate } from '@/components/circuit/RecordGate';
import { IncidentDetail } from '@/components/incident/IncidentDetail';

export default function IncidentDetailRoute() {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  return (
    <RecordGate entity="incident" id={incidentId} noun="incident">
      {(incident) => <IncidentDetail key={incidentId} incident={incident} />}
    </RecordGate>
  );
}
