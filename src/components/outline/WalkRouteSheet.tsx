import {
  compareText,
  counted,
  personName,
  toLngLat,
  toOutline,
  walkView,
  type LngLat,
  type WalkView,
} from '@racetrack/domain';
import Footprints from 'lucide-react-native/icons/footprints';
import { useMemo } from 'react';
import { View } from 'react-native';
import { BlankState, ListRow, Sheet } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { useTask } from '@/hooks/use-task';
import { dotted, showMoment } from '@/utils/format';

const LATEST_WALKS = 20;

interface WalkRouteSheetProps {
  onPick: (outline: LngLat[]) => Promise<void>;
  onClose: () => void;
}

export function WalkRouteSheet({ onPick, onClose }: WalkRouteSheetProps) {
  const { timeZone } = useCircuit().circuit;
  const records = useRecordsView();
  const walks = useMemo(
    () =>
      records
        .all('walk')
        .filter(({ id }) => records.related('legsOfWalk', id).length > 0)
        .sort((a, b) => compareText(b.startedAt, a.startedAt))
        .slice(0, LATEST_WALKS)
        .map((walk) => walkView(records, walk)),
    [records],
  );
  const pick = useTask(({ route }: WalkView) => onPick(toOutline(route.map(toLngLat))));
  return (
    <Sheet title="Take it from a walk" onClose={onClose}>
      {walks.length === 0 && (
        <BlankState
          icon={Footprints}
          title="No walk has a route yet"
          message="Start a walk at the start line, and go once round in the racing direction."
        />
      )}
      <View className="gap-2">
        {walks.map((walk) => (
          <ListRow
            key={walk.id}
            title={showMoment(walk.startedAt, timeZone)}
            subtitle={dotted(personName(records, walk.inspectorId), counted(walk.route.length, 'point'))}
            onPress={() => pick.run(walk)}
          />
        ))}
      </View>
    </Sheet>
  );
}
