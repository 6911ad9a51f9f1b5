import {
  assetTimeline,
  CONDITION_LABELS,
  dayInZone,
  daysBetween,
  timelineSummary,
  type Asset,
  type CalendarDay,
} from '@racetrack/domain';
import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { AppButton, BusyState, Panel } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useHistoryReady, useRecordsView } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { showSpan } from '@/utils/format';
import { ConditionBar } from './ConditionBar';
import { TimelineItem } from './TimelineItem';

function timeInCondition({ condition, conditionSince }: Asset, today: CalendarDay, timeZone: string): string {
  const days = daysBetween(dayInZone(conditionSince, timeZone), today);
  return `${CONDITION_LABELS[condition]} ${days > 0 ? `for ${showSpan(days)}` : 'since today'}`;
}

/** Since when the asset has been like this, who found it, and whether it is being fixed. */
export function ConditionPanel({ asset }: { asset: Asset }) {
  const router = useRouter();
  const { circuit, paths } = useCircuit();
  const records = useRecordsView();
  const today = useToday(circuit.timeZone);
  const isHistoryReady = useHistoryReady();

  return (
    <Panel title="Condition" aside={timeInCondition(asset, today, circuit.timeZone)}>
      {isHistoryReady ? (
        <>
          <ConditionBar entries={records.related('entriesOfAsset', asset.id)} />
          <View role="list" aria-label="Recent history" className="gap-4">
            {timelineSummary(assetTimeline(records, asset)).map((event) => (
              <TimelineItem key={event.key} event={event} />
            ))}
          </View>
        </>
      ) : (
        <BusyState label="Loading the history" />
      )}
      <View className="-my-2 -ml-2.5 items-start">
        <AppButton
          kind="text"
          label="Full history"
          onPress={() => router.push(paths.assetHistory(asset.id))}
        />
      </View>
    </Panel>
  );
}
