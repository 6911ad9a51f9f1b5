import { useLocalSearchParams } from 'expo-router';
import { AdminOnly } from '@/components/circuit/AdminOnly';
import { EditAssetPage } from '@/components/asset-form/EditAssetPage';

export default function EditAssetRoute() {
  const { assetId } = useLocalSearchParams<{ assetId: string }>();
  return (
    <AdminOnly title="Edit asset">
      <EditAssetPage assetId={assetId} />
    </AdminOnly>
  );
}
