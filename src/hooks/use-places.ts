import { placesOf, trackOf, type Places } from '@racetrack/domain';
import { useCircuit } from './use-circuit';
import { useRecords } from './use-records';

/** The same object until the sectors, the outline or the lap's length change. */
export function usePlaces(): Places {
  return placesOf(useRecords('sector'), trackOf(useCircuit().circuit));
}
