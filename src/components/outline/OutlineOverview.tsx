import { lengthNotice, reverseOutline, trackOf, type LngLat } from '@racetrack/domain';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CircuitMap } from '@/components/map/CircuitMap';
import { AppButton, askToConfirm, BlankState, Facts, ListRow, Notice, Page, Panel } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useOutlineFile } from '@/hooks/use-outline-file';
import { useTask } from '@/hooks/use-task';
import { showMetres } from '@/utils/format';
import { confirmShift } from './confirm-shift';
import { WalkRouteSheet } from './WalkRouteSheet';

interface OutlineOverviewProps {
  onTool: (tool: 'draw' | 'start') => void;
  store: (outline: LngLat[] | null, done: string) => Promise<void>;
}

export function OutlineOverview({ onTool, store }: OutlineOverviewProps) {
  const { circuit, paths } = useCircuit();
  const { outline } = circuit;
  const track = trackOf(circuit);
  const notice = track && lengthNotice(track);
  const file = useOutlineFile();
  const [choosingWalk, setChoosingWalk] = useState(false);
  const height = Math.round(useWindowDimensions().height * 0.4);
  const mayReplace = async (): Promise<boolean> =>
    !outline || confirmShift('Replace the outline?', 'Replace');

  const reverse = useTask(async () => {
    if (outline && (await confirmShift('Reverse the direction?', 'Reverse'))) {
      await store(reverseOutline(outline), 'Direction reversed');
    }
  });
  const remove = useTask(async () => {
    const message = 'Assets keep their pins and sectors, but show no metres or side.';
    if (await askToConfirm({ title: 'Remove the outline?', message, confirmLabel: 'Remove', danger: true })) {
      await store(null, 'Outline removed');
    }
  });

  return (
    <Page
      title="Outline"
      subtitle={circuit.name}
      back={paths.home()}
      footer={
        <>
          {file.problem ? (
            <View className="w-full">
              <Notice tone="failed" message={file.problem} />
            </View>
          ) : null}
          <AppButton
            grow
            kind={outline ? 'secondary' : 'primary'}
            icon={FileUp}
            label="Load a file"
            busy={file.busy}
            onPress={() => file.load(mayReplace)}
          />
        </>
      }
    >
      {track ? (
        <>
          <View className="overflow-hidden rounded-card border border-line">
            <CircuitMap key={track.measuredM} label="Outline of the circuit" style={{ height }} />
          </View>
          {notice ? (
            <Notice
              tone="monitor"
              title="The lengths disagree"
              message={`${notice} Check that the line is one whole lap, and the length in the circuit's settings.`}
            />
          ) : null}
          <Panel>
            <Facts
              facts={{
                'Outline measures': showMetres(track.measuredM),
                'Stated length': showMetres(track.lengthM),
              }}
            />
          </Panel>
        </>
      ) : (
        <BlankState
          icon={Route}
          title="No outline yet"
          message="With an outline, the map shows the track and every asset gets its metres and side. Load one lap as a GeoJSON, GPX or KML file."
        />
      )}
      <View className="gap-2">
        {outline && (
          <>
            <ListRow
              icon={Flag}
              title="Move the start line"
              subtitle="Metres count from there"
              onPress={() => onTool('start')}
            />
            <ListRow
              icon={Repeat}
              title="Reverse the direction"
              subtitle="The arrow shows how cars race"
              onPress={reverse.run}
            />
          </>
        )}
        <ListRow
          icon={PenLine}
          title="Draw the outline"
          subtitle="Tap your way round the lap"
          onPress={() => onTool('draw')}
        />
        <ListRow
          icon={Footprints}
          title="Take it from a walk"
          subtitle="Use the route of one whole lap"
          onPress={() => setChoosingWalk(true)}
        />
        {outline && (
          <ListRow icon={Trash} title="Remove the outline" danger right={null} onPress={remove.run} />
        )}
      </View>
      {choosingWalk && (
        <WalkRouteSheet
          onPick={async (walked) => {
            setChoosingWalk(false);
            if (await mayReplace()) await store(walked, 'Outline taken from the walk');
          }}
          onClose={() => setChoosingWalk(false)}
        />
      )}
    </Page>
  );
}
