import { groupDigits } from '@racetrack/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  /** One of a set in which only one can be chosen. */
  single?: boolean;
  count?: number;
  /** Drawn before the label while the chip is not selected. */
  mark?: ReactNode;
}

export function Chip({ label, onPress, selected, single, count, mark }: ChipProps) {
  const choiceRole = single ? 'radio' : 'checkbox';
  return (
    <Tappable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={onPress}
      className={`min-w-target max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-4 ${selected ? 'bg-accent' : 'bg-raised'}`}
    >
      {selected ? <Glyph icon={Check} tone="onAccent" size={16} /> : mark}
      <AppText variant="label" tone={selected ? 'onAccent' : 'ink'} numberOfLines={1} className="shrink">
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="caption" tone={selected ? 'onAccent' : 'soft'}>
          {groupDigits(count)}
        </AppText>
      )}
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
