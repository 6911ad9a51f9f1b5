import { zodResolver } from '@hookform/resolvers/zod';
import { CONDITION_LABELS, conditionFields, type Asset } from '@racetrack/domain';
import { useForm, useWatch } from 'react-hook-form';
import { FormSheet, ScaleField, TextField } from '@/components/ui';
import { useEntryToast } from '@/hooks/use-entry-toast';
import { useSubmit } from '@/hooks/use-submit';
import { CONDITION_STEPS, CONDITION_MEANINGS } from './condition-steps';

export function SetConditionSheet({ asset, onClose }: { asset: Asset; onClose: () => void }) {
  const submit = useSubmit();
  const announce = useEntryToast();
  const form = useForm({ resolver: zodResolver(conditionFields), defaultValues: { note: '' } });
  const chosen = useWatch({ control: form.control, name: 'condition' });

  return (
    <FormSheet
      title="Set condition"
      subtitle={`${asset.code} is ${CONDITION_LABELS[asset.condition].toLowerCase()} in the register`}
      form={form}
      draftKey={`condition:${asset.id}`}
      saveLabel="Save"
      onClose={onClose}
      onSave={async (values) => {
        const entry = await submit('condition.set', {
          ...values,
          assetId: asset.id,
          seenEntryId: asset.conditionEntryId,
        });
        announce(`${asset.code} set to ${CONDITION_LABELS[values.condition].toLowerCase()}`, entry);
      }}
    >
      <ScaleField
        control={form.control}
        name="condition"
        label="Condition"
        steps={CONDITION_STEPS}
        hint={chosen ? CONDITION_MEANINGS[chosen] : 'Choose what you see now.'}
      />
      <TextField control={form.control} name="note" label="Note (optional)" multiline />
    </FormSheet>
  );
}
