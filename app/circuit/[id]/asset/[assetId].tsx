import { useLocalSearchParams } from 'expo-router';
import { AssetDetail } from '@/components/asset/AssetDetail';
import { RecordGate } from '@/components/circuit/RecordGate';

export default function AssetDetailRoute() {
  const { assetId } = useLocalSearchParams<{ assetId: string }>();
  return (
    <RecordGate entity="asset" id={assetId} noun="asset">
      {(asset) => <AssetDetail asset={asset} />}
    </RecordGate>
  );
}
