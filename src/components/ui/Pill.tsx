import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A drawing of its own in place of an icon. */
  mark?: ReactNode;
}

export function Pill({ label, tone = 'neutral', icon, mark }: PillProps) {
  const { ink, ground } = TONES[tone];
  return (
    <View
      className="flex-row items-center gap-1.5 rounded-full px-2.5 py-1"
      style={{ backgroundColor: usePalette()[ground] }}
    >
      {icon ? <Glyph icon={icon} tone={ink} size={14} /> : mark}
      <AppText variant="tag" tone={ink} maxFontSizeMultiplier={1.5} className="text-center">
        {label}
      </AppText>
    </View>
  );
}
