import type { Incident } from '@racetrack/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { AssetLink } from '@/components/asset/AssetLink';
import { AppButton, SectionTitle } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView, useRelated } from '@/hooks/use-records';

export function DamagedAssets({ incident }: { incident: Incident }) {
  const { paths } = useCircuit();
  const records = useRecordsView();
  const actions = useRelated('actionsOfOrigin', incident.id);
  if (incident.damagedAssetIds.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionTitle title="Damaged assets" />
      {incident.damagedAssetIds.map((assetId) => (
        <View key={assetId}>
          <AssetLink assetId={assetId} />
          {!actions.some((action) => action.assetId === assetId) && (
            <AppButton
              kind="text"
              label={`Create action for ${records.get('asset', assetId)?.code}`}
              onPress={() => router.push(paths.newAction({ incidentId: incident.id, assetId }))}
            />
          )}
        </View>
      ))}
    </View>
  );
}
