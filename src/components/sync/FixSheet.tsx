import type { Asset } from '@racetrack/domain';
import { useForm } from 'react-hook-form';
import { AppButton, AppText, askToConfirm, FormMessage, Sheet, TextField } from '@/components/ui';
import { useEngine } from '@/hooks/use-engine';
import { useSave } from '@/hooks/use-save';
import { useTask } from '@/hooks/use-task';
import { titleOf, typedTextsOf } from '@/services/outbox/describe';
import type { QueuedWrite } from '@/services/outbox/queued-write';
import { mergeInto, namesakeOf } from '@/services/same-asset';

interface FixSheetProps {
  write: QueuedWrite;
  reason: string;
  onClose: () => void;
}

/** Edits the text of a refused write, such as a code that a colleague took first, and sends it again. */
export function FixSheet({ write, reason, onClose }: FixSheetProps) {
  const engine = useEngine();
  const texts = typedTextsOf(write.input);
  const form = useForm({ defaultValues: Object.fromEntries(texts.map(({ field, text }) => [field, text])) });
  const save = useSave(form, async (values) => {
    await engine.fix(write, values);
    onClose();
  });
  const namesake = namesakeOf(engine, write);
  const merge = useTask(async (asset: Asset) => {
    const question = {
      title: `Is it the same ${asset.code}?`,
      message:
        'Your photos, findings and conditions go to the asset that is already there. Its type, place and notes stay, and yours are dropped.',
      confirmLabel: 'Use that asset',
    };
    if (!(await askToConfirm(question))) return;
    await mergeInto(engine, write, asset);
    onClose();
  });

  return (
    <Sheet
      title={titleOf(write)}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={
        <>
          <FormMessage control={form.control} />
          <AppButton grow label="Save and send" onPress={save.run} busy={save.busy} />
        </>
      }
    >
      <AppText tone="soft">{reason}</AppText>
      {texts.map(({ field, label, isLong }) => (
        <TextField
          key={field}
          control={form.control}
          name={field}
          label={label}
          multiline={isLong}
          autoCorrect={field !== 'code'}
        />
      ))}
      {namesake && (
        <AppButton
          kind="secondary"
          label="It is the same asset"
          onPress={() => merge.run(namesake)}
          busy={merge.busy}
        />
      )}
    </Sheet>
  );
}
