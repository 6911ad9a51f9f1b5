import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipRow } from '../Chip';
import type { Choice } from '../choices';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** One of a few choices, all in sight. */
export function ChipsField<Values extends FieldValues>(props: FieldProps<Values> & { options: Choice[] }) {
  const { control, name, options, ...frame } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={frame.label}>
        <ChipRow>
          {options.map(({ value, label, mark }) => (
            <Chip
              key={value}
              single
              label={label}
              mark={mark}
              selected={value === field.value}
              onPress={() => field.onChange(value)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}
