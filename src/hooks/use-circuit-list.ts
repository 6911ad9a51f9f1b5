import type { Circuit, InputOf } from '@racetrack/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { CircuitListState } from '@/services/circuit-list';
import { useEngine } from './use-engine';

/** Shows the stored list at once, and asks the server whenever the screen comes into view. */
export function useCircuitList(): CircuitListState & { refresh(): Promise<void> } {
  const { state, refresh } = useEngine().circuitList;
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  return { ...useStore(state), refresh };
}

/** Works with no connection, like any other write. */
export function useCreateCircuit(): (input: InputOf<'circuit.create'>) => Promise<Circuit> {
  const engine = useEngine();
  return useCallback((input) => engine.createCircuit(input), [engine]);
}
