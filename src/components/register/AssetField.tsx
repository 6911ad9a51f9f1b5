import type { Asset, LatLng } from '@racetrack/domain';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { AppButton, FieldFrame, PickerBox, type FieldProps } from '@/components/ui';
import { usePlaces } from '@/hooks/use-places';
import { useRecordsView } from '@/hooks/use-records';
import { toggled } from '@/utils/asset-filter';
import { dotted } from '@/utils/format';
import { AssetPicker } from './AssetPicker';

interface AssetFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The value is an array of ids. Otherwise it is one id, or null. */
  multiple?: boolean;
  /** The nearest to here are offered first. */
  near?: LatLng | null;
  /** Called when the user picks, and not when code sets the value. Null is "No asset". */
  onPick?: (asset: Asset | null) => void;
}

export function AssetField<Values extends FieldValues>(props: AssetFieldProps<Values>) {
  const { control, name, label, hint, className, multiple, near, onPick } = props;
  const { field, fieldState } = useController({ control, name });
  const records = useRecordsView();
  const places = usePlaces();
  const [open, setOpen] = useState(false);
  const chosenIds: string[] = [field.value ?? []].flat();
  const chosen = chosenIds.flatMap((id) => records.get('asset', id) ?? []);
  const close = (): void => setOpen(false);

  function pick(asset: Asset | null): void {
    if (multiple && asset) {
      field.onChange(toggled(chosenIds, asset.id));
    } else {
      field.onChange(asset?.id ?? null);
      close();
    }
    onPick?.(asset);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <PickerBox
        label={label}
        shown={chosen
          .map((asset) => dotted(asset.code, !multiple && places.describe(asset, { short: true })))
          .join(', ')}
        placeholder={multiple ? 'None' : 'No asset'}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <AssetPicker
          title={label}
          chosenIds={chosenIds}
          multiple={multiple}
          near={near}
          onPick={pick}
          onClose={close}
          footer={
            multiple ? (
              <AppButton grow label="Done" onPress={close} />
            ) : (
              <AppButton grow kind="secondary" label="No asset" onPress={() => pick(null)} />
            )
          }
        />
      )}
    </FieldFrame>
  );
}
