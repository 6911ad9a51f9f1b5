import { usePalette, usePaletteName } from '@/theme/use-palette';
import { boxStyle, typedTextStyle } from '../TextBox';
import type { CalendarBoxProps } from './calendar-box';

export function CalendarBox({ mode = 'date', label, value, onChange, invalid }: CalendarBoxProps) {
  const palette = usePalette();
  const colorScheme = usePaletteName() === 'night' ? 'dark' : 'light';
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      // Without a maximum, a browser takes years of six digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        ...boxStyle(palette, invalid),
        ...typedTextStyle(palette),
        colorScheme,
        width: '100%',
        minWidth: 0,
      }}
    />
  );
}
