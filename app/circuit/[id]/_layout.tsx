import { Stack, useLocalSearchParams } from 'expo-router';
import { CircuitGate } from '@/components/sync/CircuitGate';

export default function CircuitLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <CircuitGate key={id} circuitId={id}>
      <Stack screenOptions={{ headerShown: false }} />
    </CircuitGate>
  );
}
