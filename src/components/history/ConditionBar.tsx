import { CONDITION_LABELS, conditionSpans, dayInZone, type ConditionEntry } from '@racetrack/domain';
import { View } from 'react-native';
import { AppText } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { usePalette } from '@/theme/use-palette';
import { showDay } from '@/utils/format';

/** With more stretches than this, each would be too thin to see, so the bar starts later. */
const MOST_SPANS = 30;

/** An asset's condition over time, each stretch as long as it lasted. */
export function ConditionBar({ entries }: { entries: readonly ConditionEntry[] }) {
  const palette = usePalette();
  const { timeZone } = useCircuit().circuit;
  const spans = conditionSpans(entries, new Date().toISOString()).slice(-MOST_SPANS);
  const dayOf = (at: string): string => showDay(dayInZone(at, timeZone));
  const spoken = spans
    .map(({ condition, start }) => `${CONDITION_LABELS[condition]} from ${dayOf(start)}`)
    .join(', ');
  return (
    <View className="gap-1.5">
      <View role="img" aria-label={`Condition over time: ${spoken}`} className="h-3 flex-row gap-0.5">
        {spans.map(({ condition, start, end }, index) => (
          <View
            key={index}
            className="rounded-[3px]"
            style={{
              flexBasis: 6,
              flexGrow: Date.parse(end) - Date.parse(start) + 1,
              backgroundColor: palette[condition],
            }}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        <AppText variant="caption" tone="muted">
          {spans[0] && dayOf(spans[0].start)}
        </AppText>
        <AppText variant="caption" tone="muted">
          Now
        </AppText>
      </View>
    </View>
  );
}
