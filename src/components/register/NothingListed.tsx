import { View } from 'react-native';
import { AppButton, AppText } from '@/components/ui';
import type { ChangeFilter } from '@/hooks/use-asset-filter';
import { NO_FILTERS } from '@/utils/asset-filter';

const CASES = {
  filtered: {
    title: 'Nothing matches',
    message: 'No asset passes this search and these filters.',
    label: 'Clear',
    change: NO_FILTERS,
  },
  past: {
    title: 'No assets on that day',
    message: 'None was in use on the register then.',
    label: 'Show today',
    change: { asOf: null },
  },
  archived: {
    title: 'No assets in use',
    message: 'Every asset of this circuit is archived.',
    label: 'Show archived',
    change: { only: ['archived' as const] },
  },
};

/** Compact, because it must fit under the map of a small phone. */
export function NothingListed({ cause, onFilter }: { cause: keyof typeof CASES; onFilter: ChangeFilter }) {
  const { title, message, label, change } = CASES[cause];
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-dashed border-edge p-4">
      <View className="flex-1 gap-0.5">
        <AppText role="heading" aria-level={2} variant="strong">
          {title}
        </AppText>
        <AppText variant="caption" tone="soft">
          {message}
        </AppText>
      </View>
      <AppButton kind="secondary" label={label} onPress={() => onFilter(change)} />
    </View>
  );
}
