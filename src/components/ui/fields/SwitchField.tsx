import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import type { FieldProps } from './FieldFrame';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, since the platform's own is too small for a glove. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-4"
    >
      <View className="flex-1">
        <AppText>{label}</AppText>
        {hint ? (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View
        className={`h-8 w-control justify-center rounded-full border px-1 ${value ? 'items-end border-accent bg-accent' : 'border-edge bg-raised'} ${disabled ? 'opacity-40' : ''}`}
      >
        <View className={`h-6 w-6 rounded-full ${value ? 'bg-onAccent' : 'bg-edge'}`} />
      </View>
    </Tappable>
  );
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values> & { disabled?: boolean }) {
  const { control, name, label, hint, disabled } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchRow
      label={label}
      hint={fieldState.error?.message ?? hint}
      disabled={disabled}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}
