import {
  assetTimeline,
  correctionBar,
  mayInspect,
  TIMELINE_TOPIC_LABELS,
  topicsOf,
  type Asset,
  type ConditionEntry,
  type TimelineEvent,
  type TimelineTopic,
} from '@racetrack/domain';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { AppButton, BusyState, Chip, ChipRow, choicesFrom, Page } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useHistoryReady, useRecordsView } from '@/hooks/use-records';
import { ConditionBar } from './ConditionBar';
import { CorrectionSheet } from './CorrectionSheet';
import { entryHeadline } from './describe-event';
import { TimelineItem } from './TimelineItem';

const TOPICS = choicesFrom(TIMELINE_TOPIC_LABELS);

export function AssetHistory({ asset }: { asset: Asset }) {
  const { circuit, actor, paths } = useCircuit();
  const records = useRecordsView();
  const isHistoryReady = useHistoryReady();
  const [chosen, setChosen] = useState<TimelineTopic[]>([]);
  const [mistake, setMistake] = useState<ConditionEntry | null>(null);
  const entries = records.related('entriesOfAsset', asset.id);
  const events = assetTimeline(records, asset);
  const about = (topics: TimelineTopic[]): TimelineEvent[] =>
    events.filter((event) => topicsOf(event).some((topic) => topics.includes(topic)));
  const toggle = (topic: TimelineTopic): void =>
    setChosen(chosen.includes(topic) ? chosen.filter((other) => other !== topic) : [...chosen, topic]);

  function correctButton(event: TimelineEvent) {
    if (event.kind !== 'entry' || !mayInspect(actor) || correctionBar(event.entry, entries)) return null;
    return (
      <View className="-mr-2.5 -mt-3">
        <AppButton
          kind="text"
          label="Undo"
          spokenLabel={`Undo: ${entryHeadline(event.entry)}`}
          onPress={() => setMistake(event.entry)}
        />
      </View>
    );
  }

  const header = (
    <View className="gap-4 pb-5 pt-2">
      <ConditionBar entries={entries} />
      <ChipRow>
        {TOPICS.map(({ value, label }) => {
          const count = about([value]).length;
          return (
            count > 0 && (
              <Chip
                key={value}
                label={label}
                count={count}
                selected={chosen.includes(value)}
                onPress={() => toggle(value)}
              />
            )
          );
        })}
      </ChipRow>
    </View>
  );

  return (
    <Page
      title={`${asset.code} history`}
      subtitle={`Newest first, in ${circuit.timeZone} time`}
      back={paths.asset(asset.id)}
      scroll={false}
    >
      {isHistoryReady ? (
        // Not a recycling list, whose rows a screen reader would meet out of order.
        <FlatList
          data={chosen.length > 0 ? about(chosen) : events}
          keyExtractor={({ key }) => key}
          contentContainerStyle={{ paddingHorizontal: 16 }}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <View role="list" className="pb-5">
              <TimelineItem event={item} aside={correctButton(item)} />
            </View>
          )}
        />
      ) : (
        <BusyState label="Loading the history" />
      )}
      {mistake && <CorrectionSheet asset={asset} mistake={mistake} onClose={() => setMistake(null)} />}
    </Page>
  );
}
