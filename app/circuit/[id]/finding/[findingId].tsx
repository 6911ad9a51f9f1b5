import { useLocalSearchParams } from 'expo-router';
import { FindingDetail } from '@/components/finding/FindingDetail';
import { RecordGate } from '@/components/circuit/RecordGate';

export default function FindingDetailRoute() {
  const { findingId } = useLocalSearchParams<{ findingId: string }>();
  return (
    <RecordGate entity="finding" id={findingId} noun="finding">
      {(finding) => <FindingDetail finding={finding} />}
    </RecordGate>
  );
}
