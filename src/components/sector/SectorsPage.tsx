import { sectorsInOrder, type Sector } from '@racetrack/domain';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppButton, AppText, BlankState, Page } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecords, useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { dotted, showMetres } from '@/utils/format';
import { SectorRow } from './SectorRow';
import { SectorSheet } from './SectorSheet';

function useAssetCounts(): Map<string, number> {
  const assets = useRecords('asset');
  return useMemo(() => {
    const counts = new Map<string, number>();
    for (const { sectorId, archivedAt } of assets)
      if (!archivedAt) counts.set(sectorId, (counts.get(sectorId) ?? 0) + 1);
    return counts;
  }, [assets]);
}

export function SectorsPage() {
  const { circuit, paths } = useCircuit();
  const submit = useSubmit();
  const sectors = sectorsInOrder(useRecordsView());
  const assetCounts = useAssetCounts();
  const [editing, setEditing] = useState<{ sector?: Sector } | null>(null);

  const move = useTask((from: number, to: number) => {
    const sectorIds = sectors.map(({ id }) => id);
    sectorIds.splice(to, 0, ...sectorIds.splice(from, 1));
    return submit('sector.reorder', { sectorIds });
  });

  return (
    <Page
      title="Sectors"
      subtitle={dotted(circuit.name, showMetres(circuit.lengthM))}
      back={paths.home()}
      footer={<AppButton grow icon={Plus} label="Add sector" onPress={() => setEditing({})} />}
    >
      {sectors.length === 0 ? (
        <BlankState
          icon={Ruler}
          title="No sectors yet"
          message="Name the parts of the lap as your marshals do, such as T1 or Pit lane. Every asset belongs to one."
        />
      ) : (
        <View className="gap-2">
          {sectors.map((sector, index) => (
            <SectorRow
              key={sector.id}
              sector={sector}
              lengthM={circuit.lengthM}
              assetCount={assetCounts.get(sector.id) ?? 0}
              isFirst={index === 0}
              isLast={index === sectors.length - 1}
              onEdit={() => setEditing({ sector })}
              onMove={(places) => move.run(index, index + places)}
            />
          ))}
          <AppText variant="caption" tone="muted" className="pt-2">
            Walks follow this order. Where sectors overlap, a new asset is offered the one listed first.
          </AppText>
        </View>
      )}
      {editing && (
        <SectorSheet
          sector={editing.sector}
          initial={{ startM: (sectors.at(-1)?.endM ?? 0) % circuit.lengthM }}
          onClose={() => setEditing(null)}
        />
      )}
    </Page>
  );
}
