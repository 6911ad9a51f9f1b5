import { counted, groupDigits } from '@racetrack/domain';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';
import { AppText, Glyph, Tappable } from '@/components/ui';

interface ListTallyProps {
  listed: number;
  total: number;
  /** The filters that are on. */
  phrases: string[];
  onClear: () => void;
}

/** How many assets show. A filter may be a remembered one, so it is spelled out, and one tap lifts it. */
export function ListTally({ listed, total, phrases, onClear }: ListTallyProps) {
  const isFiltered = phrases.length > 0;
  const tally = (
    <AppText
      testID="asset-tally"
      aria-live="polite"
      variant={isFiltered ? 'label' : 'caption'}
      tone={isFiltered ? 'ink' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
    >
      {listed === total && !isFiltered
        ? counted(total, 'asset')
        : `${groupDigits(listed)} of ${groupDigits(total)}`}
    </AppText>
  );
  if (!isFiltered) return <View className="min-h-target flex-1 justify-center">{tally}</View>;
  return (
    <Tappable
      aria-label={`Clear filters: ${phrases.join(', ')}`}
      onPress={onClear}
      className="flex-1 flex-row items-center gap-2"
    >
      <Glyph icon={CircleX} tone="link" size={20} />
      <View className="flex-1">
        {tally}
        <AppText variant="caption" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {phrases.join(', ')}
        </AppText>
      </View>
    </Tappable>
  );
}
