import { useState } from 'react';
import { View } from 'react-native';
import { usePalette, usePaletteName } from '@/theme/use-palette';
import { showDay } from '@/utils/format';
import { AppText } from '../AppText';
import { boxStyle, typedTextStyle } from '../TextBox';
import type { CalendarBoxProps } from './calendar-box';

/** The browser's own input. At rest it shows our wording, since its 03/04/2027 is a different day to each reader. */
export function CalendarBox({
  mode = 'date',
  label,
  value,
  onChange,
  placeholder,
  invalid,
}: CalendarBoxProps) {
  const palette = usePalette();
  const colorScheme = usePaletteName() === 'night' ? 'dark' : 'light';
  const [editing, setEditing] = useState(false);
  const worded = value && mode === 'date' ? showDay(value) : value;
  return (
    <View className="justify-center">
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        // Without a maximum, a browser takes years of six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setEditing(true)}
        onBlur={() => setEditing(false)}
        style={{
          ...boxStyle(palette, invalid),
          ...typedTextStyle(palette),
          ...(!editing && { color: 'transparent' }),
          colorScheme,
          width: '100%',
          minWidth: 0,
        }}
      />
      {!editing && (
        <AppText
          aria-hidden
          tone={worded ? 'ink' : 'muted'}
          numberOfLines={1}
          className="pointer-events-none absolute left-3.5 right-9"
        >
          {worded ?? placeholder ?? `Choose a ${mode}`}
        </AppText>
      )}
    </View>
  );
}
