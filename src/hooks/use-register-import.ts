import { Refusal, WRITE_KEY_HEADER } from '@racetrack/domain';
import type { DateOrder, RegisterReport } from '@racetrack/domain/files';
import { useEffect, useEffectEvent, useState } from 'react';
import { feelSaved } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';
import { pickFile, type PickedFile } from '@/services/device/pick-file';
import { useBackend } from './use-backend';
import { useCatchUp, useCircuit } from './use-circuit';
import { useRecords } from './use-records';
import { useTask } from './use-task';

/** The Admin's answers that change what the preview shows. */
export interface PreviewChoices {
  createSectors: boolean;
  allowImproved: boolean;
  dateOrder?: DateOrder;
}

export interface Preview {
  report: RegisterReport;
  choices: PreviewChoices;
  /** Kept for the life of the date question, which a report no longer holds once it is answered. */
  dateQuestion: RegisterReport['dateQuestion'];
  /** Sent with the import, so that trying again after a lost reply gets the first answer. */
  writeKey: string;
}

export interface ImportProgress {
  stage: 'checking' | 'storing' | 'fetching';
  /** The share of the file that has been sent. */
  sent: number;
}

export interface RegisterImport {
  file: PickedFile | null;
  preview: Preview | null;
  result: RegisterReport | null;
  progress: ImportProgress | null;
  failure: unknown;
  choose(): Promise<void>;
  /** Previews the file again, with these answers changed. */
  revise(choices?: Partial<PreviewChoices>): Promise<void>;
  store(skipRejected: boolean): Promise<void>;
}

/** One import from choosing the file to holding its assets. The server reads the file at each step. */
export function useRegisterImport(): RegisterImport {
  const backend = useBackend();
  const catchUp = useCatchUp();
  const { circuit } = useCircuit();
  const path = `/circuits/${circuit.id}/assets/import`;
  // Where sectors exist already, an unknown one is more often a slip of the pen.
  const firstChoices = { createSectors: useRecords('sector').length === 0, allowImproved: false };
  const [file, setFile] = useState<PickedFile | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);
  const [result, setResult] = useState<RegisterReport | null>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failure, setFailure] = useState<unknown>(null);

  const step = useTask(async (work: () => Promise<void>) => {
    setFailure(null);
    await work().catch(setFailure);
    setProgress(null);
  });

  function send({ bytes }: PickedFile, query: object, writeKey?: string): Promise<RegisterReport> {
    const onProgress = (sent: number) => setProgress({ stage: writeKey ? 'storing' : 'checking', sent });
    onProgress(0);
    const headers = writeKey ? { [WRITE_KEY_HEADER]: writeKey } : undefined;
    return backend.request({ method: 'POST', path, query: { ...query }, file: bytes, headers, onProgress });
  }

  async function check(picked: PickedFile, choices: PreviewChoices, before: Preview | null): Promise<void> {
    const report = await send(picked, { ...choices, dryRun: true });
    const dateQuestion = report.dateQuestion ?? before?.dateQuestion ?? null;
    setPreview({ report, choices, dateQuestion, writeKey: newId() });
  }

  async function store(picked: PickedFile, seen: Preview, skipRejected: boolean): Promise<void> {
    const { choices, report, writeKey } = seen;
    try {
      const query = { ...choices, skipRejected, improvementsSeen: report.improvements.fingerprint };
      const answer = await send(picked, query, writeKey);
      if (!answer.stored)
        throw new Refusal(
          'state_moved',
          'The register has changed since the preview, so nothing was stored.',
        );
      setProgress({ stage: 'fetching', sent: 1 });
      await catchUp();
      feelSaved();
      setResult(answer);
      setFile(null);
      setPreview(null);
    } catch (error) {
      const isStale = error instanceof Refusal && ['state_moved', 'key_reused'].includes(error.code);
      if (isStale) await check(picked, { ...choices, allowImproved: false }, seen);
      throw error;
    }
  }

  async function choose(): Promise<void> {
    // Outside a step, since some browsers never say that their picker was cancelled.
    const picked = await pickFile().catch(setFailure);
    if (!picked) return;
    await step.run(() => {
      setFile(picked);
      setPreview(null);
      setResult(null);
      return check(picked, firstChoices, null);
    });
  }

  const revise: RegisterImport['revise'] = (changed) =>
    step.run(() => check(file!, { ...(preview?.choices ?? firstChoices), ...changed }, preview));

  // Metres and sector ranges follow the outline, which the Admin may go and load with a preview open.
  const onNewOutline = useEffectEvent(() => preview && revise());
  useEffect(() => void onNewOutline(), [circuit.outline]);

  return {
    file,
    preview,
    result,
    progress,
    failure,
    choose,
    revise,
    store: (skipRejected) => step.run(() => store(file!, preview!, skipRejected)),
  };
}
