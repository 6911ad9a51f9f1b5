import { personName, type Timestamp } from '@racetrack/domain';
import { dotted, showMoment } from '@/utils/format';
import { useCircuit } from './use-circuit';
import { useRecordsView } from './use-records';

/** Who and when, by the circuit's clocks: "Duty engineer · 4 Jan, 09:12". */
export function useByline(): (userId: string, at: Timestamp) => string {
  const records = useRecordsView();
  const { timeZone } = useCircuit().circuit;
  return (userId, at) => dotted(personName(records, userId), showMoment(at, timeZone));
}
