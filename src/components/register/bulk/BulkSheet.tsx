import {
  bulkChangeFields,
  counted,
  parseInput,
  type Asset,
  type BulkChange,
  type Condition,
} from '@racetrack/domain';
import { useForm, useWatch } from 'react-hook-form';
import { CONDITION_STEPS } from '@/components/condition/condition-steps';
import { SectorField } from '@/components/sector/SectorField';
import {
  AppButton,
  AppText,
  askToConfirm,
  ChipsField,
  choicesFrom,
  FormMessage,
  ScaleField,
  Sheet,
  TextField,
} from '@/components/ui';
import { useRecordsView } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useSubmit } from '@/hooks/use-submit';
import { changeAssets, type BulkOutcome } from './bulk-edit';
import { BULK_KIND_LABELS, nameSome, warnOfChange, wordChange } from './bulk-words';

const EFFECTS: Record<BulkChange['kind'], string> = {
  condition: 'Each asset gets an entry in its history, in your name.',
  check: 'Records that you looked at each one and found no change.',
  move: 'Their pins stay where they are.',
  archive: 'They leave the list and the map, and keep their history. One with an open action is left alone.',
  restore: 'They return to the list and the map.',
};

interface Values {
  kind: BulkChange['kind'];
  condition: Condition | null;
  sectorId: string | null;
  note: string;
}

export interface BulkResult {
  change: BulkChange;
  outcome: BulkOutcome;
  /** "Set 12 assets to Poor". */
  fact: string;
}

interface BulkSheetProps {
  assets: readonly Asset[];
  onDone: (result: BulkResult) => void;
  onClose: () => void;
}

export function BulkSheet({ assets, onDone, onClose }: BulkSheetProps) {
  const records = useRecordsView();
  const submit = useSubmit();
  const kinds = choicesFrom(BULK_KIND_LABELS).filter(({ value }) =>
    assets.some(({ archivedAt }) => (archivedAt !== null) === (value === 'restore')),
  );
  const form = useForm<Values>({
    defaultValues: { kind: kinds[0]?.value, condition: null, sectorId: null, note: '' },
  });
  const { control } = form;
  const [kind, note] = useWatch({ control, name: ['kind', 'note'] });

  const save = useSave(form, async (values) => {
    const change = parseInput(bulkChangeFields, values);
    const sectorName = change.kind === 'move' ? records.get('sector', change.sectorId)?.name : undefined;
    const warning = warnOfChange(change, assets);
    const confirmed = await askToConfirm({
      title: wordChange(change, assets.length, sectorName).question,
      message: [`${nameSome(assets)}.`, warning].filter(Boolean).join('\n\n'),
      confirmLabel: BULK_KIND_LABELS[change.kind],
      danger: change.kind === 'archive' || warning !== null,
    });
    if (!confirmed) return;
    const outcome = await changeAssets(submit, assets, change);
    onDone({ change, outcome, fact: wordChange(change, outcome.changed.length, sectorName).fact });
  });

  return (
    <Sheet
      title={`Change ${counted(assets.length, 'asset')}`}
      subtitle={nameSome(assets)}
      dirty={note.trim() !== ''}
      onClose={onClose}
      footer={
        <>
          <FormMessage control={control} />
          <AppButton grow label="Continue" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <ChipsField control={control} name="kind" label="What to do" options={kinds} />
      {kind === 'condition' && (
        <ScaleField control={control} name="condition" label="Condition" steps={CONDITION_STEPS} />
      )}
      {kind === 'move' && <SectorField control={control} name="sectorId" label="Sector" />}
      {(kind === 'condition' || kind === 'check') && (
        <TextField control={control} name="note" label="Note (optional)" />
      )}
      <AppText variant="caption" tone="soft">
        {EFFECTS[kind]}
      </AppText>
    </Sheet>
  );
}
