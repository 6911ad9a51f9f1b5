import { useLocalSearchParams } from 'expo-router';
import { RecordGate } from '@/components/circuit/RecordGate';
import { WalkDetail } from '@/components/walk/WalkDetail';

export default function WalkDetailRoute() {
  const { walkId } = useLocalSearchParams<{ walkId: string }>();
  return (
    <RecordGate entity="walk" id={walkId} noun="walk">
      {(walk) => <WalkDetail key={walkId} walk={walk} />}
    </RecordGate>
  );
}
