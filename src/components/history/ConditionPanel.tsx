import {
  assetTimeline,
  CONDITION_LABELS,
  dayInZone,
  daysBetween,
  mayInspect,
  timelineSummary,
  type Asset,
} from '@racetrack/domain';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { AppButton, AppText, BusyState, Panel } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useEntryToast } from '@/hooks/use-entry-toast';
import { useHistoryReady, useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { feelSaved } from '@/services/device/haptics';
import { showMoment, showSpan } from '@/utils/format';
import { ConditionBar } from './ConditionBar';
import { TimelineItem } from './TimelineItem';

function timeInCondition({ condition, conditionSince }: Asset, timeZone: string): string {
  const days = daysBetween(dayInZone(conditionSince, timeZone), dayInZone(Date.now(), timeZone));
  return `${CONDITION_LABELS[condition]} ${days > 0 ? `for ${showSpan(days)}` : 'since today'}`;
}

/** Since when the asset has been like this, who found it, and whether it is being fixed. */
export function ConditionPanel({ asset }: { asset: Asset }) {
  const router = useRouter();
  const { circuit, actor, paths } = useCircuit();
  const records = useRecordsView();
  const isHistoryReady = useHistoryReady();
  const submit = useSubmit();
  const announce = useEntryToast();
  const check = useTask(async () => {
    announce(`${asset.code} checked`, await submit('condition.check', { assetId: asset.id }));
    feelSaved();
  });

  return (
    <Panel title="Condition" aside={timeInCondition(asset, circuit.timeZone)}>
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
      <View className="gap-3 border-t border-line pt-3">
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <AppText tone="muted">Last checked</AppText>
          <AppText>
            {asset.lastCheckedAt ? showMoment(asset.lastCheckedAt, circuit.timeZone) : 'Never'}
          </AppText>
        </View>
        {mayInspect(actor) && !asset.archivedAt && (
          <AppButton
            kind="secondary"
            icon={Check}
            label="Checked, no change"
            busy={check.busy}
            onPress={check.run}
          />
        )}
      </View>
    </Panel>
  );
}
