import { counted, Refusal } from '@racetrack/domain';
import type { RegisterReport } from '@racetrack/domain/files';
import { useRouter } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { View } from 'react-native';
import { AppButton, AppText, Notice, Page, SwitchRow } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRegisterImport } from '@/hooks/use-register-import';
import { explainError } from '@/utils/explain-error';
import { FileRow } from './FileRow';
import { ImportListings } from './ImportListings';
import { ImportQuestions } from './ImportQuestions';
import { ImportResult } from './ImportResult';
import { ImportTally } from './ImportTally';
import { RegisterGuide } from './RegisterGuide';
import { RejectedPanel } from './RejectedPanel';
import { SendingMeter } from './SendingMeter';

const STAGE_WORDS = {
  checking: 'Checking the rows…',
  storing: 'Storing the assets…',
  fetching: 'Fetching them to this device…',
};

/** Why the Import button does nothing yet, if so. */
function obstacleTo(report: RegisterReport, skipsRejected: boolean): string | null {
  if (report.dateQuestion) return 'Say how the dates are written first.';
  if (report.rejected.length > 0 && !skipsRejected) return 'Fix the rejected rows, or choose to skip them.';
  return report.created + report.updated === 0 ? 'This file would change nothing.' : null;
}

export function ImportPage() {
  const router = useRouter();
  const { circuit, paths } = useCircuit();
  const { file, preview, result, progress, failure, choose, revise, store } = useRegisterImport();
  // The choice holds for one file, so that rows of the next are never skipped unseen.
  const [skippingIn, setSkippingIn] = useState<typeof file>(null);
  if (result && !failure) return <ImportResult report={result} onAnother={choose} />;

  const skipsRejected = file !== null && skippingIn === file;
  const report = preview?.report;
  const obstacle = report && obstacleTo(report, skipsRejected);
  const busy = progress !== null;

  function mainButton() {
    if (report) {
      const count = report.created + report.updated;
      const label = count > 0 ? `Import ${counted(count, 'asset')}` : 'Import';
      return (
        <AppButton
          grow
          label={label}
          busy={busy}
          disabled={obstacle !== null}
          onPress={() => store(skipsRejected)}
        />
      );
    }
    const mayRetry = file && !busy && !(failure instanceof Refusal);
    if (mayRetry) return <AppButton grow label="Try again" onPress={() => revise()} />;
    return <AppButton grow icon={FileUp} label="Choose a file" busy={busy} onPress={choose} />;
  }

  return (
    <Page
      title="Import assets"
      subtitle={report ? 'Preview: nothing is stored yet' : circuit.name}
      back={paths.home()}
      footer={
        <>
          {progress && <SendingMeter sent={progress.sent} then={STAGE_WORDS[progress.stage]} />}
          {failure ? (
            <View className="w-full">
              <Notice tone="failed" message={explainError(failure)} />
            </View>
          ) : null}
          {obstacle && !busy && (
            <AppText variant="caption" tone="soft" className="w-full">
              {obstacle}
            </AppText>
          )}
          {mainButton()}
        </>
      }
    >
      {file ? (
        <FileRow file={file} sheet={report?.sheet} disabled={busy} onChange={choose} />
      ) : (
        <AppText tone="soft">
          Bring in your spreadsheet as it is. You see a preview before anything is stored.
        </AppText>
      )}
      {!circuit.outline && (
        <Notice
          tone="monitor"
          message="Load the track outline first, and the import can work out each asset's metres and each new sector's range."
          action={{ label: 'Load the outline', onPress: () => router.push(paths.outline) }}
        />
      )}
      {preview ? (
        <>
          <ImportTally report={preview.report} />
          <ImportQuestions preview={preview} onChoose={revise} />
          <RejectedPanel rejected={preview.report.rejected}>
            <SwitchRow
              label="Skip them and import the rest"
              value={skipsRejected}
              onChange={(skips) => setSkippingIn(skips ? file : null)}
            />
          </RejectedPanel>
          <ImportListings report={preview.report} />
        </>
      ) : (
        <RegisterGuide />
      )}
    </Page>
  );
}
