import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useSave } from '@/hooks/use-save';
import { AppButton } from './AppButton';
import { FormMessage } from './fields/FormMessage';
import { Sheet } from './Sheet';

interface FormSheetProps<Values extends FieldValues, Parsed extends FieldValues> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  /** Names the copy of the half-filled form that outlives a restart. */
  draftKey: string;
  /** Fields that fill themselves in, and are kept only with what was entered. A constant. */
  circumstances?: readonly (keyof Values & string)[];
  saveLabel: string;
  onSave: (values: Parsed) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet. It closes once it is saved, and asks before it drops what was entered. */
export function FormSheet<Values extends FieldValues, Parsed extends FieldValues>(
  props: FormSheetProps<Values, Parsed>,
) {
  const { title, subtitle, form, draftKey, circumstances, saveLabel, onSave, onClose, children } = props;
  const draft = useFormDraft(draftKey, form, circumstances);
  const { dirtyFields } = useFormState({ control: form.control });

  function close(): void {
    draft.clear();
    onClose();
  }
  const save = useSave(form, async (values) => {
    await onSave(values);
    close();
  });

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      dirty={Object.keys(dirtyFields).length > 0}
      onClose={close}
      footer={
        <>
          <FormMessage control={form.control} />
          <AppButton grow label={saveLabel} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
