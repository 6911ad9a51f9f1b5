import { useLocalSearchParams } from 'expo-router';
import { AssetHistory } from '@/components/history/AssetHistory';
import { RecordGate } from '@/components/circuit/RecordGate';

export default function AssetHistoryRoute() {
  const { assetId } = useLocalSearchParams<{ assetId: string }>();
  return (
    <RecordGate entity="asset" id={assetId} noun="asset">
      {(asset) => <AssetHistory asset={asset} />}
    </RecordGate>
  );
}
