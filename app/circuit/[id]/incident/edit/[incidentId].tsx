import { useLocalSearchParams } from 'expo-router';
import { RecordGate } from '@/components/circuit/RecordGate';
import { EditIncidentPage } from '@/components/incident/EditIncidentPage';

export default function EditIncidentRoute() {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  return (
    <RecordGate entity="incident" id={incidentId} noun="incident">
      {(incident) => <EditIncidentPage key={incidentId} incident={incident} />}
    </RecordGate>
  );
}
