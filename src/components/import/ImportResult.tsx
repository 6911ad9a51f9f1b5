import { counted } from '@racetrack/domain';
import type { RegisterReport } from '@racetrack/domain/files';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { CircuitMap } from '@/components/map/CircuitMap';
import { AppButton, Notice, Page } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecords } from '@/hooks/use-records';
import { CORNERS } from '@/theme/tokens';
import { ImportTally } from './ImportTally';
import { RejectedPanel } from './RejectedPanel';

const MAP_STYLE = { height: 300, borderRadius: CORNERS.card };

export function ImportResult({ report, onAnother }: { report: RegisterReport; onAnother: () => unknown }) {
  const router = useRouter();
  const { circuit, paths } = useCircuit();
  const assets = useRecords('asset');
  const pins = useMemo(() => assets.filter(({ archivedAt }) => !archivedAt), [assets]);
  const { created, updated, notPlaced, rejected, missingSectors } = report;
  return (
    <Page
      title="Import assets"
      subtitle={circuit.name}
      back={paths.home()}
      footer={
        <>
          <AppButton grow kind="secondary" label="Import another" onPress={onAnother} />
          <AppButton grow label="Show on map" onPress={() => router.dismissTo(paths.home())} />
        </>
      }
    >
      <Notice
        tone="good"
        title={`Imported ${counted(created + updated, 'asset')}`}
        message="Each asset's history shows what this import changed."
      />
      <ImportTally report={report} />
      {pins.some(({ lat }) => lat !== null) && (
        <CircuitMap label="The register" style={MAP_STYLE} pins={pins} interactive={false} />
      )}
      {notPlaced > 0 && (
        <Notice
          tone="monitor"
          message={`${counted(notPlaced, 'asset has', 'assets have')} no position yet.`}
          action={{ label: 'Place them', onPress: () => router.replace(paths.placeAssets) }}
        />
      )}
      {missingSectors.some(({ measured }) => !measured) && (
        <Notice
          tone="monitor"
          message="A sector whose assets have no place on the lap spans the whole lap until you set its range."
          action={{ label: 'Open Sectors', onPress: () => router.push(paths.sectors) }}
        />
      )}
      <RejectedPanel rejected={rejected} />
    </Page>
  );
}
