import { Refusal } from '@racetrack/domain';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { feelSaved } from '@/services/device/haptics';
import { formWorkDone } from '@/store/form-work';
import { explainError } from '@/utils/explain-error';
import { useTask, type Task } from './use-task';

type AnyForm<Values extends FieldValues, Parsed> = UseFormReturn<Values, unknown, Parsed>;

/** A complaint stands at its field. One about anything else goes to the form's `FormMessage`. */
function showFailure<Values extends FieldValues, Parsed>(
  form: AnyForm<Values, Parsed>,
  error: unknown,
): void {
  const complaints = Object.entries((error instanceof Refusal && error.fields) || {});
  const onScreen = complaints.filter(([field]) => form.control._names.mount.has(field));
  onScreen.forEach(([field, message], index) =>
    form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 }),
  );
  if (complaints.length === 0 || onScreen.length < complaints.length) {
    form.setError('root.save', { message: explainError(error) });
  }
}

/** Submits a form. When `save` throws, the form keeps its values and shows why. */
export function useSave<Values extends FieldValues, Parsed = Values>(
  form: AnyForm<Values, Parsed>,
  save: (values: Parsed) => unknown,
): Task {
  return useTask(async () => {
    await formWorkDone();
    const failures: unknown[] = [];
    await form.handleSubmit(async (values) => {
      try {
        await save(values);
        feelSaved();
      } catch (error) {
        failures.push(error);
      }
    })();
    failures.forEach((error) => showFailure(form, error));
  });
}
