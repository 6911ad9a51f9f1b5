import { CONDITION_LABELS, type Asset, type Places } from '@racetrack/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { ConditionMark } from '@/components/condition/ConditionMark';
import { AppText, Glyph, GlyphButton, Tappable } from '@/components/ui';
import { summariseAsset } from './PinChooser';

interface PinPreviewProps {
  asset: Asset;
  places: Places;
  onOpen: () => void;
  onClose: () => void;
}

/** Lies over the foot of the map, and leads to the asset's detail. */
export function PinPreview({ asset, places, onOpen, onClose }: PinPreviewProps) {
  return (
    <View
      role="status"
      aria-label="Selected asset"
      className="absolute inset-x-2 bottom-0.5 flex-row items-center rounded-card border border-edge bg-card"
    >
      <GlyphButton icon={X} label="Close preview" onPress={onClose} />
      <Tappable onPress={onOpen} className="flex-1 flex-row items-center gap-1 py-1 pr-2">
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <AppText variant="strong" numberOfLines={1} className="shrink">
              {asset.code}
            </AppText>
            <ConditionMark condition={asset.condition} size={13} />
            <AppText variant="tag" tone={asset.condition} className="-ml-1">
              {CONDITION_LABELS[asset.condition]}
            </AppText>
          </View>
          <AppText variant="caption" tone="soft" numberOfLines={2}>
            {summariseAsset(asset, places)}
          </AppText>
        </View>
        <Glyph icon={ChevronRight} tone="link" />
      </Tappable>
    </View>
  );
}
