import { ASSET_TYPE_LABELS, counted, needsAttention, type Asset } from '@racetrack/domain';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import { View } from 'react-native';
import { ConditionPill } from '@/components/condition/ConditionPill';
import { PendingMark } from '@/components/sync/PendingMark';
import { AppText, Glyph, Pill, Tappable } from '@/components/ui';
import { dotted } from '@/utils/format';

interface AssetRowProps {
  asset: Asset;
  place: string;
  openActions: number;
  /** "checked today". */
  lastCheck: string;
  /** "35 m away". */
  away?: string;
  role: 'button' | 'checkbox' | 'radio';
  chosen: boolean;
  onPress: (asset: Asset) => void;
  onLongPress?: (asset: Asset) => void;
}

export const AssetRow = memo(function AssetRow(props: AssetRowProps) {
  const { asset, place, openActions, lastCheck, away, role, chosen, onPress, onLongPress } = props;
  const neglected = needsAttention(asset, openActions > 0);
  const work = openActions > 0 ? counted(openActions, 'open action') : 'No open action';
  return (
    <Tappable
      testID="asset-row"
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={() => onPress(asset)}
      onLongPress={onLongPress && (() => onLongPress(asset))}
      className={`mb-2 flex-row items-center gap-3 rounded-card border px-3.5 py-2.5 ${chosen ? 'border-accent bg-linkTint' : 'border-line bg-card'}`}
    >
      {role === 'checkbox' && (
        <Glyph icon={chosen ? SquareCheck : Square} tone={chosen ? 'link' : 'muted'} size={24} />
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText testID="asset-code" variant="strong" numberOfLines={2} className="flex-1">
            {asset.code}
          </AppText>
          <PendingMark recordId={asset.id} />
          {asset.archivedAt !== null && <Pill label="Archived" />}
          <ConditionPill condition={asset.condition} />
        </View>
        <AppText variant="caption" tone="soft" numberOfLines={2}>
          {dotted(away, ASSET_TYPE_LABELS[asset.type], place)}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {neglected ? (
            <AppText variant="caption" tone="failed">
              {work}
            </AppText>
          ) : (
            work
          )}
          {` · ${lastCheck}`}
        </AppText>
      </View>
    </Tappable>
  );
});
