import { latestIncidentsFirst } from '@racetrack/domain';
import { router } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppButton, BlankState, PageBody, Segments } from '@/components/ui';
import { CardList } from '@/components/ui/CardList';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecords } from '@/hooks/use-records';
import { IncidentRow } from './IncidentRow';

export function IncidentsTab() {
  const { paths } = useCircuit();
  const incidents = useRecords('incident');
  const [shown, setShown] = useState<'all' | 'open'>('all');
  const lists = useMemo(() => {
    const all = latestIncidentsFirst(incidents);
    return { all, open: all.filter(({ status }) => status === 'open') };
  }, [incidents]);
  const hasAny = incidents.length > 0;

  return (
    <PageBody
      scroll={false}
      footer={
        <>
          {hasAny && (
            <AppButton
              grow
              kind="secondary"
              icon={ChartBar}
              label="Analysis"
              onPress={() => router.push(paths.incidentAnalysis)}
            />
          )}
          <AppButton grow label="Log incident" onPress={() => router.push(paths.newIncident)} />
        </>
      }
    >
      {hasAny && (
        <View className="px-4 py-1">
          <Segments
            label="Incidents shown"
            value={shown}
            onChange={setShown}
            options={[
              { value: 'all', label: 'All', count: lists.all.length },
              { value: 'open', label: 'Open', count: lists.open.length },
            ]}
          />
        </View>
      )}
      <CardList
        items={lists[shown]}
        renderRow={(incident) => <IncidentRow incident={incident} />}
        empty={
          <BlankState
            icon={TriangleAlert}
            title={hasAny ? 'No open incidents' : 'No incidents yet'}
            message="Log a crash, fire or spill with its place, photos and what it damaged."
          />
        }
      />
    </PageBody>
  );
}
