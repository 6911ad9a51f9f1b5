import { useLocalSearchParams } from 'expo-router';
import { EditAction } from '@/components/action/EditAction';
import { RecordGate } from '@/components/circuit/RecordGate';

export default function EditActionRoute() {
  const { actionId } = useLocalSearchParams<{ actionId: string }>();
  return (
    <RecordGate entity="action" id={actionId} noun="action">
      {(action) => <EditAction action={action} />}
    </RecordGate>
  );
}
