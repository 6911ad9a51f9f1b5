import { View } from 'react-native';
import type { ColourToken } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface MeterProps {
  /** What a screen reader calls the bar. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: ColourToken;
}

export function Meter({ label, fraction, tone = 'accent' }: MeterProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-2 rounded-full"
        style={{ width: `${percent}%`, backgroundColor: usePalette()[tone] }}
      />
    </View>
  );
}
