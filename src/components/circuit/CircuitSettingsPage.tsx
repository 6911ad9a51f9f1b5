import { changedFields, circuitFields, parseInput } from '@racetrack/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppButton, FormMessage, Notice, Page, showToast } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useGoBack } from '@/hooks/use-go-back';
import { useSave } from '@/hooks/use-save';
import { useSubmit } from '@/hooks/use-submit';
import { CircuitFields, type CircuitValues } from './CircuitFields';

export function CircuitSettingsPage() {
  const { circuit, paths } = useCircuit();
  const submit = useSubmit();
  const goBack = useGoBack(paths.home());
  // Only what this form changed is sent, so that another Admin's edit of another field survives.
  const [opened] = useState(circuit);
  const { name, country, lengthM, timeZone } = opened;
  const form = useForm<CircuitValues>({ defaultValues: { name, country, lengthM, timeZone } });
  const lengthChanged = useWatch({ control: form.control, name: 'lengthM' }) !== lengthM;
  const save = useSave(form, async (values) => {
    await submit('circuit.update', changedFields(opened, parseInput(circuitFields, values)));
    showToast('Settings saved');
    goBack();
  });
  return (
    <Page
      title="Circuit settings"
      subtitle={circuit.name}
      back={paths.home()}
      footer={
        <>
          <FormMessage control={form.control} />
          <AppButton grow label="Save" onPress={save.run} busy={save.busy} />
        </>
      }
    >
      <CircuitFields control={form.control} />
      {lengthChanged && (
        <Notice
          tone="monitor"
          message="Assets stay where they are, and their metres are scaled to the new length. Sectors keep their metres, so check them afterwards."
        />
      )}
    </Page>
  );
}
