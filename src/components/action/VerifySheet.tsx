import { zodResolver } from '@hookform/resolvers/zod';
import {
  CONDITION_LABELS,
  CONDITIONS,
  counted,
  longTextField,
  openActionsOn,
  repairSettlesAsset,
  type Action,
} from '@racetrack/domain';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { CONDITION_STEPS } from '@/components/condition/condition-steps';
import { MediaStrip } from '@/components/media/MediaStrip';
import { FormSheet, Notice, ScaleField, showToast, TextField } from '@/components/ui';
import { useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';

const verifyForm = z.object({ condition: z.enum(CONDITIONS).optional(), reason: longTextField });

export function VerifySheet({ action, onClose }: { action: Action; onClose: () => void }) {
  const records = useRecordsView();
  const submit = useSubmit();
  const asset = records.get('asset', action.assetId ?? '');
  const others = asset ? openActionsOn(records, asset.id).filter(({ id }) => id !== action.id) : [];
  const form = useForm<z.input<typeof verifyForm>>({
    resolver: zodResolver(verifyForm),
    defaultValues: { condition: repairSettlesAsset(records, action) ? 'good' : undefined, reason: '' },
  });

  return (
    <FormSheet
      title="Verify the work"
      subtitle={action.title}
      form={form}
      draftKey={`verify:${action.id}`}
      saveLabel="Verify action"
      onClose={onClose}
      onSave={async ({ condition, reason }) => {
        const repair = condition && { condition, seenEntryId: asset?.conditionEntryId };
        await submit('action.move', {
          actionId: action.id,
          expected: 'completed',
          to: 'verified',
          reason,
          ...repair,
        });
        showToast('Action verified');
      }}
    >
      <MediaStrip label="Evidence" mediaIds={action.evidenceMediaIds} />
      {asset && others.length > 0 && (
        <Notice
          tone="monitor"
          title={`${asset.code} has ${counted(others.length, 'other open action')}`}
          message={others.map(({ title }) => title).join('\n')}
        />
      )}
      {asset && (
        <ScaleField
          control={form.control}
          name="condition"
          label={`Condition of ${asset.code} now`}
          hint={`It is ${CONDITION_LABELS[asset.condition].toLowerCase()} in the register.`}
          steps={CONDITION_STEPS}
        />
      )}
      <TextField control={form.control} name="reason" label="Note (optional)" multiline />
    </FormSheet>
  );
}
