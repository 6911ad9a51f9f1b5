import { counted, finishedSectors, personName, walkProgress, type Walk } from '@racetrack/domain';
import { router } from 'expo-router';
import { AppText, ListRow } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { dotted, showMoment } from '@/utils/format';
import { WalkPill } from './WalkPill';

export function WalkRow({ walk }: { walk: Walk }) {
  const { circuit, paths } = useCircuit();
  const records = useRecordsView();
  const progress = walkProgress(records, walk);
  return (
    <ListRow
      title={showMoment(walk.startedAt, circuit.timeZone)}
      subtitle={personName(records, walk.inspectorId)}
      badge={<WalkPill walk={walk} />}
      onPress={() => router.push(paths.walk(walk.id))}
    >
      <AppText variant="caption" tone="muted">
        {dotted(
          counted(records.related('findingsOfWalk', walk.id).length, 'finding'),
          `${finishedSectors(progress)} of ${counted(progress.length, 'sector')}`,
        )}
      </AppText>
    </ListRow>
  );
}
