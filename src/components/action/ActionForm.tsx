import { zodResolver } from '@hookform/resolvers/zod';
import { actionFields, actionValues, PRIORITY_LABELS } from '@racetrack/domain';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import {
  AppButton,
  CalendarField,
  ChipsField,
  ChoiceField,
  choicesFrom,
  DraftNotice,
  FormMessage,
  Page,
  SwitchField,
  TextField,
} from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useRecordsView } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { assigneeChoices } from './assignee-choices';

export type ActionValues = z.output<typeof actionFields>;

const PRIORITY_CHOICES = choicesFrom(PRIORITY_LABELS);

interface ActionFormProps {
  heading: string;
  subtitle?: string;
  draftKey: string;
  initial: ActionValues;
  canAssign: boolean;
  canAskForEvidence: boolean;
  /** Saves, and gives back the way to leave the form. */
  onSave: (values: ActionValues) => Promise<() => void>;
}

export function ActionForm({
  heading,
  subtitle,
  draftKey,
  initial,
  canAssign,
  canAskForEvidence,
  onSave,
}: ActionFormProps) {
  const { paths } = useCircuit();
  const records = useRecordsView();
  const form = useForm({
    resolver: zodResolver(actionFields),
    defaultValues: actionValues(initial),
  });
  const { control } = form;
  const draft = useFormDraft(draftKey, form);
  const save = useSave(form, async (values) => {
    const leave = await onSave(values);
    draft.clear();
    leave();
  });

  return (
    <Page
      title={heading}
      subtitle={subtitle}
      back={paths.actions}
      footer={
        <>
          <FormMessage control={control} />
          <AppButton grow label="Save" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <DraftNotice draft={draft} form={form} />
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="description" label="Description (optional)" multiline />
      {canAssign && (
        <ChoiceField
          control={control}
          name="assigneeId"
          label="Assignee"
          noneLabel="Unassigned"
          options={assigneeChoices(records)}
        />
      )}
      <ChipsField control={control} name="priority" label="Priority" options={PRIORITY_CHOICES} />
      <CalendarField control={control} name="dueOn" mode="date" label="Due date (optional)" clearable />
      {canAskForEvidence && (
        <SwitchField
          control={control}
          name="evidenceRequired"
          label="Evidence required"
          hint="It cannot be completed without a photo, video or file."
        />
      )}
    </Page>
  );
}
