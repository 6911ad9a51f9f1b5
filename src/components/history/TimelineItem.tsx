import { personName, type TimelineEvent } from '@racetrack/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ConditionMark } from '@/components/condition/ConditionMark';
import { AppText, Glyph } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { dotted, showMoment } from '@/utils/format';
import { describeEvent } from './describe-event';
import { EventLinks } from './EventLinks';

const ICONS: Record<TimelineEvent['kind'], LucideIcon> = {
  entry: Check,
  finding: Flag,
  action: Wrench,
  step: Wrench,
  incident: TriangleAlert,
  edit: Pencil,
};

function EventMark({ event }: { event: TimelineEvent }) {
  if (event.kind === 'entry' && event.entry.to) return <ConditionMark condition={event.entry.to} size={18} />;
  return (
    <Glyph
      icon={event.kind === 'entry' && event.mistake ? Undo2 : ICONS[event.kind]}
      tone="muted"
      size={18}
    />
  );
}

/** One event of an asset's history: what, who, when and why. `aside` stands at its right. */
export function TimelineItem({ event, aside }: { event: TimelineEvent; aside?: ReactNode }) {
  const { timeZone } = useCircuit().circuit;
  const records = useRecordsView();
  const { headline, cause, by, at, note, caveats = [] } = describeEvent(event, records, timeZone);
  const isVoid = event.kind === 'entry' && (event.entry.superseded || event.correction !== undefined);
  return (
    <View role="listitem" className="flex-row gap-2.5">
      <View className={`pt-0.5 ${isVoid ? 'opacity-50' : ''}`}>
        <EventMark event={event} />
      </View>
      <View className="flex-1 gap-2">
        <View className="flex-row items-start gap-2">
          <View className="flex-1 gap-0.5">
            <AppText
              variant={event.kind === 'edit' ? 'body' : 'strong'}
              tone={isVoid ? 'muted' : 'ink'}
              className={isVoid ? 'line-through' : ''}
            >
              {headline}
            </AppText>
            <View className="flex-row flex-wrap">
              <AppText
                variant="caption"
                tone="muted"
                className="max-w-full"
              >{`${dotted(cause, personName(records, by))} · `}</AppText>
              <AppText variant="caption" tone="muted">
                {showMoment(at, timeZone)}
              </AppText>
            </View>
            {note ? <AppText variant="caption">{note}</AppText> : null}
            {caveats.map((caveat) => (
              <AppText key={caveat} variant="caption" tone="monitor">
                {caveat}
              </AppText>
            ))}
          </View>
          {aside}
        </View>
        <EventLinks event={event} />
      </View>
    </View>
  );
}
