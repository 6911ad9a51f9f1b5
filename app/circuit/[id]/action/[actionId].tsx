import { useLocalSearchParams } from 'expo-router';
import { ActionDetail } from '@/components/action/ActionDetail';
import { RecordGate } from '@/components/circuit/RecordGate';

export default function ActionDetailRoute() {
  const { actionId } = useLocalSearchParams<{ actionId: string }>();
  return (
    <RecordGate entity="action" id={actionId} noun="action">
      {(action) => <ActionDetail action={action} />}
    </RecordGate>
  );
}
