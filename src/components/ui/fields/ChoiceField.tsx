import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { AppButton } from '../AppButton';
import type { Choice } from '../choices';
import { PickerSheet } from '../PickerSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Choice[];
  placeholder?: string;
  /** The label of a button that sets the value to null. Left out, a choice cannot be taken back. */
  noneLabel?: string;
  /** The value is an array. */
  multiple?: boolean;
  /** A button under the list, for an option that does not exist yet. */
  add?: { label: string; onPress: () => void };
  /** Called when the user picks, and not when code sets the value. */
  onPick?: (value: string | null) => void;
}

export function ChoiceField<Values extends FieldValues>(props: ChoiceFieldProps<Values>) {
  const { control, name, label, options, placeholder, noneLabel, multiple, add, onPick } = props;
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen: string[] = multiple ? (field.value ?? []) : [field.value];
  const close = (): void => setOpen(false);

  function pick(value: string | null): void {
    if (multiple && value) {
      field.onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
    } else {
      field.onChange(value);
      close();
    }
    onPick?.(value);
  }

  const footer = (multiple || noneLabel || add) && (
    <>
      {noneLabel ? <AppButton grow kind="secondary" label={noneLabel} onPress={() => pick(null)} /> : null}
      {add && (
        <AppButton
          grow
          kind="secondary"
          icon={Plus}
          label={add.label}
          onPress={() => {
            close();
            add.onPress();
          }}
        />
      )}
      {multiple && <AppButton grow label="Done" onPress={close} />}
    </>
  );

  return (
    <FieldFrame label={label} hint={props.hint} error={fieldState.error?.message} className={props.className}>
      <PickerBox
        label={label}
        shown={options.flatMap((option) => (chosen.includes(option.value) ? option.label : [])).join(', ')}
        placeholder={placeholder ?? noneLabel ?? 'Choose'}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={label}
          options={options}
          chosen={chosen}
          multiple={multiple}
          onPick={pick}
          onClose={close}
          footer={footer}
        />
      )}
    </FieldFrame>
  );
}
