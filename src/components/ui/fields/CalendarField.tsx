import { useController, type FieldValues } from 'react-hook-form';
import type { CalendarBoxProps } from './calendar-box';
import { CalendarBox } from './CalendarBox';
import { FieldFrame, type FieldProps } from './FieldFrame';

type CalendarFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<CalendarBoxProps, 'mode' | 'placeholder' | 'clearable'>;

export function CalendarField<Values extends FieldValues>(props: CalendarFieldProps<Values>) {
  const { control, name, label, hint, className, ...box } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <CalendarBox
        {...box}
        label={label}
        value={field.value ?? null}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
