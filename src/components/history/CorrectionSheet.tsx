import { zodResolver } from '@hookform/resolvers/zod';
import {
  CONDITION_LABELS,
  conditionFields,
  standingsOver,
  type Asset,
  type ConditionEntry,
} from '@racetrack/domain';
import { useForm } from 'react-hook-form';
import { FormSheet, Notice, showToast, TextField } from '@/components/ui';
import { useByline } from '@/hooks/use-byline';
import { useRelated } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { dotted } from '@/utils/format';
import { entryHeadline } from './describe-event';

const correctionFields = conditionFields.pick({ note: true });

interface CorrectionSheetProps {
  asset: Asset;
  mistake: ConditionEntry;
  onClose: () => void;
}

export function CorrectionSheet({ asset, mistake, onClose }: CorrectionSheetProps) {
  const submit = useSubmit();
  const byline = useByline();
  const form = useForm({ resolver: zodResolver(correctionFields), defaultValues: { note: '' } });
  const after =
    standingsOver(useRelated('entriesOfAsset', asset.id), mistake.id).at(-1)?.condition ?? asset.condition;
  const effect = `${asset.code} ${after === asset.condition ? 'stays' : 'goes back to'} ${CONDITION_LABELS[after].toLowerCase()}.`;

  return (
    <FormSheet
      title="Undo this entry"
      subtitle={dotted(entryHeadline(mistake), byline(mistake.by, mistake.observedAt))}
      form={form}
      draftKey={`correction:${mistake.id}`}
      saveLabel="Mark as a mistake"
      onClose={onClose}
      onSave={async ({ note }) => {
        await submit('condition.correct', { entryIds: [mistake.id], note });
        showToast('Entry corrected');
      }}
    >
      <Notice
        tone={after}
        title={effect}
        message="The entry stays in the history, marked as a mistake, with your name on the correction."
      />
      <TextField control={form.control} name="note" label="What was wrong? (optional)" multiline />
    </FormSheet>
  );
}
