import { useLocalSearchParams } from 'expo-router';
import type { ActionSource } from '@/components/action/action-prefill';
import { NewAction } from '@/components/action/NewAction';

export default function NewActionRoute() {
  return <NewAction source={useLocalSearchParams<ActionSource>()} />;
}
