import { counted, INCIDENT_TYPE_LABELS, type Incident } from '@racetrack/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppButton, DraftNotice, FormMessage, Page, showToast, SwitchField } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useRecordsView } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useSubmit } from '@/hooks/use-submit';
import { toastFailure } from '@/hooks/use-task';
import { readIncident, valuesOfNew } from './incident-values';
import { IncidentFields } from './IncidentFields';

const CIRCUMSTANCES = ['day', 'time'] as const;

export function NewIncidentPage() {
  const { circuit, paths } = useCircuit();
  const records = useRecordsView();
  const submit = useSubmit();
  const [defaultValues] = useState(() => valuesOfNew(Date.now(), circuit.timeZone));
  const form = useForm({ defaultValues });
  const draft = useFormDraft('incident/new', form, CIRCUMSTANCES);
  const damaged = useWatch({ control: form.control, name: 'damagedAssetIds' }).length;

  async function createActions({ id, type, description, damagedAssetIds }: Incident): Promise<void> {
    for (const assetId of damagedAssetIds) {
      const title = `Repair ${records.get('asset', assetId)?.code} (${INCIDENT_TYPE_LABELS[type].toLowerCase()})`;
      await submit('action.create', {
        title,
        description,
        assetId,
        origin: 'incident',
        originId: id,
        evidenceRequired: true,
      });
    }
    showToast(`Incident logged with ${counted(damagedAssetIds.length, 'action')}`);
  }

  const save = useSave(form, async (values) => {
    const incident = await submit('incident.log', readIncident(values, circuit.timeZone, Date.now()));
    draft.clear();
    // The incident is saved by now, so a failure here must not invite a second Save. Its page offers the actions again.
    if (values.createActions && damaged > 0) await createActions(incident).catch(toastFailure);
    else showToast('Incident logged');
    router.replace(paths.incident(incident.id));
  });

  return (
    <Page
      title="Log incident"
      subtitle="Tap the map where it happened"
      back={paths.incidents}
      footer={
        <>
          <FormMessage control={form.control} />
          <AppButton grow label="Save incident" onPress={save.run} busy={save.busy} />
        </>
      }
    >
      <DraftNotice draft={draft} form={form} />
      <IncidentFields form={form} />
      {damaged > 0 && (
        <SwitchField
          control={form.control}
          name="createActions"
          label={`Create ${counted(damaged, 'repair action')}`}
          hint="One for each damaged asset, for an Admin to assign."
        />
      )}
    </Page>
  );
}
