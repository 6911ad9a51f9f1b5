import { ASSET_TYPE_LABELS, counted, type Asset, type Places } from '@racetrack/domain';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { View } from 'react-native';
import { ConditionPill } from '@/components/condition/ConditionPill';
import { AppButton, AppText, ListRow, Sheet } from '@/components/ui';
import { dotted } from '@/utils/format';

const MOST_ROWS = 30;

export const summariseAsset = (asset: Asset, places: Places): string =>
  dotted(ASSET_TYPE_LABELS[asset.type], places.describe(asset, { short: true }));

interface PinChooserProps {
  /** Worst first. */
  assets: readonly Asset[];
  places: Places;
  onPick: (asset: Asset) => void;
  onZoom: () => void;
  onClose: () => void;
}

/** Tells apart the assets that share one spot of the map. */
export function PinChooser({ assets, places, onPick, onZoom, onClose }: PinChooserProps) {
  return (
    <Sheet
      title={`${counted(assets.length, 'asset')} here`}
      subtitle="Worst first"
      onClose={onClose}
      footer={<AppButton grow kind="secondary" icon={ZoomIn} label="Zoom in here" onPress={onZoom} />}
    >
      <View className="gap-2">
        {assets.slice(0, MOST_ROWS).map((asset) => (
          <ListRow
            key={asset.id}
            title={asset.code}
            subtitle={summariseAsset(asset, places)}
            right={<ConditionPill condition={asset.condition} />}
            onPress={() => onPick(asset)}
          />
        ))}
      </View>
      {assets.length > MOST_ROWS && (
        <AppText tone="soft" className="text-center">
          Zoom in, or search by code, for {counted(assets.length - MOST_ROWS, 'more asset')}.
        </AppText>
      )}
    </Sheet>
  );
}
