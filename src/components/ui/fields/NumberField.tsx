import { readTypedNumber } from '@racetrack/domain';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextBox } from '../TextBox';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  placeholder?: string;
  /** Offers a keypad with no decimal mark. */
  whole?: boolean;
}

/** The form's value is a number, null while the field is empty, and NaN (which no schema takes) while it is unreadable. */
export function NumberField<Values extends FieldValues>(props: NumberFieldProps<Values>) {
  const { control, name, label, hint, className, placeholder, whole } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  const [typed, setTyped] = useState<{ text: string; value: number | null; problem?: string }>();
  // The form's value wins when something else has set it, such as a restored draft.
  const current = typed && Object.is(typed.value, value) ? typed : undefined;

  function read(text: string): void {
    const next = { text, value: NaN, ...readTypedNumber(text) };
    setTyped(next);
    onChange(next.value);
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error && (current?.problem ?? error.message)}
      className={className}
    >
      <TextBox
        ref={ref}
        aria-label={label}
        invalid={invalid}
        inputMode={whole ? 'numeric' : 'decimal'}
        placeholder={placeholder}
        value={current?.text ?? String(value ?? '')}
        onChangeText={read}
        onBlur={onBlur}
      />
    </FieldFrame>
  );
}
