import { circuitFields, parseInput } from '@racetrack/domain';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { AppButton, FormMessage, Page, showToast } from '@/components/ui';
import { useCreateCircuit } from '@/hooks/use-circuit-list';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useSave } from '@/hooks/use-save';
import { CircuitFields, type CircuitValues } from './CircuitFields';

export function NewCircuitPage() {
  const createCircuit = useCreateCircuit();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const form = useForm<CircuitValues>({
    defaultValues: { name: '', country: null, lengthM: null, timeZone },
  });
  const draft = useFormDraft('circuit/new', form);
  const save = useSave(form, async (values) => {
    const { name } = await createCircuit(parseInput(circuitFields, values));
    draft.clear();
    showToast(`${name} created`);
    router.dismissTo('/');
  });
  return (
    <Page
      title="New circuit"
      subtitle="You will be its Admin"
      back="/"
      footer={
        <>
          <FormMessage control={form.control} />
          <AppButton grow label="Create circuit" onPress={save.run} busy={save.busy} />
        </>
      }
    >
      <CircuitFields control={form.control} />
    </Page>
  );
}
