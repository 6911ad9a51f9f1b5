import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

const KINDS = {
  plain: { ink: 'ink', box: 'h-target w-target rounded-full' },
  secondary: { ink: 'ink', box: 'h-control w-control rounded-card border border-edge bg-raised' },
  primary: { ink: 'onAccent', box: 'h-control w-control rounded-card bg-accent' },
} as const;

interface GlyphButtonProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  disabled?: boolean;
  /** Shown at the corner when above zero. */
  count?: number;
}

export function GlyphButton({ icon, label, onPress, kind = 'plain', disabled, count = 0 }: GlyphButtonProps) {
  const { ink, box } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={`items-center justify-center ${box} ${disabled ? 'opacity-30' : ''}`}
    >
      <Glyph icon={icon} tone={ink} size={24} />
      {count > 0 && (
        <View className="absolute -right-1 -top-1 min-w-5 items-center rounded-full bg-accent px-1 py-px">
          <AppText variant="tag" tone="onAccent" maxFontSizeMultiplier={1.2}>
            {count}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}
