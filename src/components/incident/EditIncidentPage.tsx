import { changedFields, type Incident } from '@racetrack/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppButton, DraftNotice, FormMessage, Page, showToast } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useGoBack } from '@/hooks/use-go-back';
import { useSave } from '@/hooks/use-save';
import { useSubmit } from '@/hooks/use-submit';
import { readIncident, valuesOf } from './incident-values';
import { IncidentFields } from './IncidentFields';

export function EditIncidentPage({ incident }: { incident: Incident }) {
  const { circuit, paths } = useCircuit();
  const submit = useSubmit();
  const goBack = useGoBack(paths.incident(incident.id));
  const [opened] = useState(() => valuesOf(incident, circuit.timeZone));
  const form = useForm({ defaultValues: opened });
  const draft = useFormDraft(`incident/${incident.id}`, form);

  const save = useSave(form, async (values) => {
    // Compared as the form shows them, so that an untouched time keeps its seconds.
    const before = readIncident(opened, circuit.timeZone, Infinity);
    const changed = changedFields(before, readIncident(values, circuit.timeZone, Date.now()));
    await submit('incident.update', { ...changed, incidentId: incident.id });
    draft.clear();
    showToast('Incident saved');
    goBack();
  });

  return (
    <Page
      title="Edit incident"
      back={paths.incident(incident.id)}
      footer={
        <>
          <FormMessage control={form.control} />
          <AppButton grow label="Save incident" onPress={save.run} busy={save.busy} />
        </>
      }
    >
      <DraftNotice draft={draft} form={form} />
      <IncidentFields form={form} />
    </Page>
  );
}
