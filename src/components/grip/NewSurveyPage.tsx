import { zodResolver } from '@hookform/resolvers/zod';
import {
  counted,
  dayInZone,
  GRIP_COLUMNS,
  Refusal,
  surveyFields,
  WRITE_KEY_HEADER,
  type RejectedLine,
} from '@racetrack/domain';
import type { SurveyReport } from '@racetrack/domain/files';
import { useRouter } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FileRow } from '@/components/import/FileRow';
import { RejectedPanel } from '@/components/import/RejectedPanel';
import { SendingMeter } from '@/components/import/SendingMeter';
import { TemplateButton } from '@/components/import/TemplateButton';
import {
  AppButton,
  AppText,
  CalendarField,
  FormMessage,
  Notice,
  Page,
  Panel,
  showToast,
  TextField,
} from '@/components/ui';
import { useBackend } from '@/hooks/use-backend';
import { useCatchUp, useCircuit } from '@/hooks/use-circuit';
import { useSave } from '@/hooks/use-save';
import { useTask } from '@/hooks/use-task';
import { newId } from '@/services/device/ids';
import { pickFile, type PickedFile } from '@/services/device/pick-file';

export function NewSurveyPage() {
  const router = useRouter();
  const backend = useBackend();
  const catchUp = useCatchUp();
  const { circuit, paths } = useCircuit();
  const [today] = useState(() => dayInZone(Date.now(), circuit.timeZone));
  const form = useForm({
    resolver: zodResolver(surveyFields),
    defaultValues: { surveyedOn: today, provider: '' },
  });
  // The key goes with the file, so that trying again after a lost reply makes no second survey.
  const [file, setFile] = useState<(PickedFile & { writeKey: string }) | null>(null);
  const [sent, setSent] = useState(0);
  const [rejected, setRejected] = useState<RejectedLine[]>([]);
  const [imported, setImported] = useState<SurveyReport | null>(null);

  const choose = useTask(async () => {
    const picked = await pickFile();
    if (!picked) return;
    setFile({ ...picked, writeKey: newId() });
    setRejected([]);
    form.clearErrors('root.save');
  });

  const save = useSave(form, async (query) => {
    if (!file) throw new Refusal('bad_input', 'Choose the file of readings first.');
    setSent(0);
    const survey = await backend
      .request<SurveyReport>({
        method: 'POST',
        path: `/circuits/${circuit.id}/grip`,
        query,
        file: file.bytes,
        headers: { [WRITE_KEY_HEADER]: file.writeKey },
        onProgress: setSent,
      })
      .catch((error: unknown) => {
        setRejected((error instanceof Refusal && error.rejected) || []);
        throw error;
      });
    await catchUp();
    if (survey.rejected.length > 0) return setImported(survey);
    showToast(`Imported ${counted(survey.pointCount, 'reading')}`);
    router.replace(paths.survey(survey.id));
  });

  const frame = { title: 'Import survey', subtitle: circuit.name, back: paths.grip };
  if (imported) {
    return (
      <Page
        {...frame}
        footer={
          <AppButton grow label="Open survey" onPress={() => router.replace(paths.survey(imported.id))} />
        }
      >
        <Notice
          tone="good"
          title={`Imported ${counted(imported.pointCount, 'reading')}`}
          message="The rows below were left out."
        />
        <RejectedPanel rejected={imported.rejected} />
      </Page>
    );
  }
  return (
    <Page
      {...frame}
      footer={
        <>
          {save.busy && file && <SendingMeter sent={sent} then="Storing the readings…" />}
          <FormMessage control={form.control} />
          <AppButton grow label="Import" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      {file ? (
        <FileRow file={file} disabled={save.busy} onChange={choose.run} />
      ) : (
        <AppButton kind="secondary" icon={FileUp} label="Choose a file" onPress={choose.run} />
      )}
      <RejectedPanel rejected={rejected} />
      <CalendarField control={form.control} name="surveyedOn" label="Surveyed on" />
      <TextField control={form.control} name="provider" label="Provider" hint="Who made the survey." />
      <Panel title="Columns" aside="CSV or XLSX">
        <AppText variant="caption" tone="soft">
          The file needs distance_m, lat, lng and mu. A row with a missing value, or a mu outside 0 to 1.5, is
          left out and listed. If over 10% are, nothing is stored.
        </AppText>
        <TemplateButton title="Grip template" columns={GRIP_COLUMNS} />
      </Panel>
    </Page>
  );
}
