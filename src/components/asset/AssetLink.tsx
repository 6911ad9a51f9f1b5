import { ASSET_TYPE_LABELS } from '@racetrack/domain';
import { useRouter } from 'expo-router';
import { ConditionPill } from '@/components/condition/ConditionPill';
import { ListRow, type RowKind } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecord } from '@/hooks/use-records';
import { dotted } from '@/utils/format';

/** A row that opens an asset from another record. */
export function AssetLink({ assetId, kind }: { assetId: string; kind?: RowKind }) {
  const router = useRouter();
  const { paths } = useCircuit();
  const asset = useRecord('asset', assetId);
  const sector = useRecord('sector', asset?.sectorId ?? '');
  if (!asset) return null;
  return (
    <ListRow
      kind={kind}
      title={asset.code}
      subtitle={dotted(ASSET_TYPE_LABELS[asset.type], sector?.name, asset.archivedAt && 'archived')}
      right={<ConditionPill condition={asset.condition} />}
      onPress={() => router.push(paths.asset(assetId))}
    />
  );
}
