import type { AnswerOf, CommandName, InputOf } from '@racetrack/domain';
import { useCallback } from 'react';
import { useCircuit } from './use-circuit';
import { useEngine } from './use-engine';

export type Submit = <Name extends CommandName>(name: Name, input: InputOf<Name>) => Promise<AnswerOf<Name>>;

/**
 * Saves a write to the open circuit, and resolves once it is in the stored outbox. Throws `Refusal` or `NotStored`.
 * A command that needs a connection goes straight to the server, and may throw `Unreachable`.
 */
export function useSubmit(): Submit {
  const engine = useEngine();
  const { id } = useCircuit().circuit;
  return useCallback((name, input) => engine.submit(id, name, input), [engine, id]);
}
