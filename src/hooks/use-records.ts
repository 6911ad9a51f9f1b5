import {
  countInUse,
  type Entity,
  type RecordOf,
  type Records,
  type Related,
  type Relation,
} from '@racetrack/domain';
import { useStore } from 'zustand';
import type { CircuitSnapshot } from '@/services/replica/circuit-data';
import { useCircuit } from './use-circuit';

const NONE: readonly never[] = [];

function useSnapshot<Part>(select: (snapshot: CircuitSnapshot) => Part): Part {
  return useStore(useCircuit().data.state, select);
}

export function useRecord<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): RecordOf[E] | undefined {
  return useSnapshot(({ records }) => (id ? records.get(entity, id) : undefined));
}

/** In no promised order. The same array comes back until those records change. */
export function useRecords<E extends Entity>(entity: E): readonly RecordOf[E][] {
  return useSnapshot(({ records }) => records.all(entity));
}

export function useRelated<R extends Relation>(
  relation: R,
  key: string | null | undefined,
): readonly Related<R>[] {
  return useSnapshot(({ records }) => (key ? records.related(relation, key) : NONE));
}

/** Unlike a count of `useRecords`, this redraws nothing when an asset only changes. */
export function useAssetsInUse(): number {
  return useSnapshot(({ records }) => countInUse(records.all('asset')));
}

/** All of the circuit's records, as a new object at each change. */
export function useRecordsView(): Records {
  return useSnapshot(({ records }) => records);
}

/** False while condition entries and asset edits are still being read from the device. */
export function useHistoryReady(): boolean {
  return useSnapshot(({ historyReady }) => historyReady);
}
