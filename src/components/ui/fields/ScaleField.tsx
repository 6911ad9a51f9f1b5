import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppText } from '../AppText';
import type { Choice } from '../choices';
import { Tappable } from '../Tappable';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type ScaleStep = Choice & { tone: Tone };

/** One step of a short scale, as a row of equal tiles that a glove cannot miss. */
export function ScaleField<Values extends FieldValues>(props: FieldProps<Values> & { steps: ScaleStep[] }) {
  const { control, name, steps, ...frame } = props;
  const { field, fieldState } = useController({ control, name });
  const palette = usePalette();
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={frame.label} className="flex-row flex-wrap gap-1.5">
        {steps.map(({ value, label, mark, tone }) => {
          const isChosen = value === field.value;
          const { ink, ground } = TONES[tone];
          return (
            <Tappable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isChosen}
              onPress={() => field.onChange(value)}
              className="min-w-[23%] grow items-center justify-center gap-1 rounded-field px-1"
              style={{
                minHeight: 64,
                borderWidth: isChosen ? 3 : 1,
                borderColor: palette[isChosen ? ink : 'edge'],
                backgroundColor: palette[isChosen ? ground : 'raised'],
              }}
            >
              {mark}
              <AppText variant="label">{label}</AppText>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
