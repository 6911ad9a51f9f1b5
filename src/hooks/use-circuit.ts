import { activeMember, type Actor, type Circuit } from '@racetrack/domain';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Availability, CircuitData } from '@/services/replica/circuit-data';
import { circuitPaths } from '@/utils/paths';
import { useEngine } from './use-engine';

export interface CircuitScope {
  circuit: Circuit;
  actor: Actor;
  paths: ReturnType<typeof circuitPaths>;
  data: CircuitData;
}

/** Provided by `CircuitGate`. */
export const CircuitContext = createContext<CircuitScope | null>(null);

/** Opens a circuit and keeps it up to date. `scope` is null until it can be shown. */
export function useCircuitScope(circuitId: string): {
  availability: Availability;
  scope: CircuitScope | null;
  retry(): void;
} {
  const engine = useEngine();
  const { userId } = engine;
  const data = useMemo(() => engine.circuit(circuitId), [engine, circuitId]);
  useEffect(() => engine.follow(data), [engine, data]);
  const availability = useStore(data.state, (state) => state.availability);
  const circuit = useStore(data.state, ({ records }) => records.get('circuit', circuitId));
  const role = useStore(data.state, ({ records }) => activeMember(records, userId)?.role);
  const actor = useMemo(() => role && { userId, role }, [userId, role]);
  const paths = useMemo(() => circuitPaths(circuitId), [circuitId]);
  const scope = useMemo(
    () => (circuit && actor ? { circuit, actor, paths, data } : null),
    [circuit, actor, paths, data],
  );
  return { availability, scope, retry: () => engine.connection.cueRetry() };
}

export function useCircuit(): CircuitScope {
  const scope = useContext(CircuitContext);
  if (!scope) throw new Error('This screen must be inside a CircuitGate.');
  return scope;
}

/** Resolves when the replica holds what the server holds, or has failed to reach it. For use after an import. */
export function useCatchUp(): () => Promise<void> {
  return useCircuit().data.replica.pull;
}
