import { useLocalSearchParams } from 'expo-router';
import { AdminOnly } from '@/components/circuit/AdminOnly';
import { RecordGate } from '@/components/circuit/RecordGate';
import { EditAssetPage } from '@/components/asset-form/EditAssetPage';

export default function EditAssetRoute() {
  const { assetId } = useLocalSearchParams<{ assetId: string }>();
  return (
    <AdminOnly title="Edit asset">
      <RecordGate entity="asset" id={assetId} noun="asset">
        {(asset) => <EditAssetPage key={asset.id} asset={asset} />}
      </RecordGate>
    </AdminOnly>
  );
}
