import { finishedSectors, INSPECTION_ITEMS, type SectorProgress } from '@racetrack/domain';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { ListRow, Meter, Notice, Pill, SectionTitle } from '@/components/ui';
import { dotted } from '@/utils/format';
import { ChecklistSheet } from './ChecklistSheet';

function outcome({ unanswered, failed }: SectorProgress) {
  if (failed > 0) return <Pill tone="failed" label={`${failed} failed`} />;
  return unanswered.length === 0 ? <Pill tone="good" icon={Check} label="Checked" /> : undefined;
}

function describe({ unanswered }: SectorProgress): string | false {
  if (unanswered.length === INSPECTION_ITEMS.length) return 'Not checked';
  return unanswered.length > 0 && `${unanswered.length} not checked`;
}

interface WalkChecklistProps {
  walkId: string;
  progress: SectorProgress[];
  editable: boolean;
  /** The sector in which the walker stands. */
  hereId?: string;
}

export function WalkChecklist({ walkId, progress, editable, hereId }: WalkChecklistProps) {
  const [openId, setOpenId] = useState<string | null>(null);
  const open = progress.find(({ sector }) => sector.id === openId);
  if (progress.length === 0) {
    return (
      <Notice message="The checklist runs sector by sector. An Admin can add sectors from the circuit's menu." />
    );
  }
  const finished = finishedSectors(progress);
  return (
    <View className="gap-2">
      <SectionTitle title="Sectors" aside={`${finished} of ${progress.length} checked`} />
      <View className="pb-1">
        <Meter label="Sectors checked" fraction={finished / progress.length} />
      </View>
      {progress.map((row) => (
        <ListRow
          key={row.sector.id}
          title={row.sector.name}
          subtitle={dotted(row.sector.id === hereId && 'You are here', describe(row))}
          right={outcome(row)}
          onPress={() => setOpenId(row.sector.id)}
        />
      ))}
      {open && (
        <ChecklistSheet walkId={walkId} progress={open} editable={editable} onClose={() => setOpenId(null)} />
      )}
    </View>
  );
}
