import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { TextBox } from '../TextBox';
import { FieldFrame, type FieldProps } from './FieldFrame';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> & Omit<TextInputProps, 'value'>;

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { control, name, label, hint, className, onChangeText, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={error?.message} className={className}>
      <TextBox
        {...input}
        ref={ref}
        aria-label={label}
        invalid={invalid}
        value={value ?? ''}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </FieldFrame>
  );
}
