import { mayRunWalk, personName, suggestSector, trackOf, walkProgress, type Walk } from '@racetrack/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { CircuitMap } from '@/components/map/CircuitMap';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { Facts, Page, Panel } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView, useRelated } from '@/hooks/use-records';
import { useWalkRoute } from '@/hooks/use-walk-route';
import { CORNERS } from '@/theme/tokens';
import { showMoment } from '@/utils/format';
import { RecordingBar } from './RecordingBar';
import { WalkChecklist } from './WalkChecklist';
import { WalkFindings } from './WalkFindings';
import { WalkFooter } from './WalkFooter';
import { WalkMenu } from './WalkMenu';
import { WalkPill } from './WalkPill';

/** Further from the outline than this, the walker is in no sector. */
const TRACKSIDE_M = 100;
const MAP_STYLE = { height: 220, borderRadius: CORNERS.card, overflow: 'hidden' } as const;
/** A finding is drawn as the condition that matches its severity. */
const PIN_OF_SEVERITY = { low: 'monitor', medium: 'monitor', high: 'poor', critical: 'failed' } as const;

export function WalkDetail({ walk }: { walk: Walk }) {
  const { circuit, actor, paths } = useCircuit();
  const records = useRecordsView();
  const editable = walk.status === 'draft' && mayRunWalk(actor, walk);
  const route = useWalkRoute(walk, editable);
  const progress = walkProgress(records, walk);
  const findings = useRelated('findingsOfWalk', walk.id);
  const pins = useMemo(
    () => findings.map((finding) => ({ ...finding, condition: PIN_OF_SEVERITY[finding.severity] })),
    [findings],
  );
  const onLap = route.fix && trackOf(circuit)?.locate(route.fix);
  const here =
    onLap && onLap.offsetM < TRACKSIDE_M ? suggestSector(records.all('sector'), onLap.distanceM) : null;
  const moment = (at: string | null) => at && showMoment(at, circuit.timeZone);

  return (
    <Page
      title="Track walk"
      subtitle={showMoment(walk.startedAt, circuit.timeZone)}
      back={paths.walks}
      right={
        <>
          <WalkPill walk={walk} />
          {editable ? <WalkMenu walkId={walk.id} route={route} /> : <View className="w-1" />}
        </>
      }
      footer={editable && <WalkFooter walkId={walk.id} progress={progress} route={route} />}
    >
      <RefusalNotice recordId={walk.id} />
      <CircuitMap
        label="Route of the walk"
        style={MAP_STYLE}
        route={route.points}
        pins={pins}
        me={route.fix}
        interactive={false}
      />
      {route.mayRecord ? (
        <RecordingBar route={route} />
      ) : (
        <Panel>
          <Facts
            facts={{
              Inspector: personName(records, walk.inspectorId),
              Ended: moment(walk.endedAt),
              Published: moment(walk.publishedAt),
            }}
          />
        </Panel>
      )}
      <WalkFindings findings={findings} walking={editable} />
      <WalkChecklist walkId={walk.id} progress={progress} editable={editable} hereId={here?.id} />
    </Page>
  );
}
