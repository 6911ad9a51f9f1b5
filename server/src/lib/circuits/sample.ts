import { circuitView, idTaken, RecordStore, requireRecord, type CircuitView } from '@racetrack/domain';
import { buildSample, type SampleOptions } from '@racetrack/domain/sample';
import type { Operation } from './operation';

/** Stores the synthetic circuit with its whole past. Benchmarks ask for a larger one. */
export function makesSample(
  size: Omit<SampleOptions, 'circuitId' | 'account' | 'now'> = {},
): Operation<CircuitView> {
  return {
    openToStrangers: true,
    run(existing, { circuitId, account, now }) {
      if (existing.count('circuit') > 0) throw idTaken();
      const steps = buildSample({ ...size, circuitId, account, now });
      const records = new RecordStore();
      for (const { changes } of steps) records.apply(changes);
      return { answer: circuitView(records, requireRecord(records, 'circuit', circuitId), 'admin'), steps };
    },
  };
}
