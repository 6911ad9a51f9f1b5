import type { ConditionEntry } from '@racetrack/domain';
import { showToast } from '@/store/toast';
import { useSubmit } from './use-submit';
import { useTask } from './use-task';

/** Says that a condition entry was saved, and offers to undo it by a correction. */
export function useEntryToast(): (message: string, entry: ConditionEntry) => void {
  const submit = useSubmit();
  const undo = useTask((entryId: string) => submit('condition.correct', { entryIds: [entryId] }));
  return (message, { id }) => showToast(message, { action: { label: 'Undo', onPress: () => undo.run(id) } });
}
