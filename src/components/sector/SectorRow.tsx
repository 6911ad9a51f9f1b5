import { counted, type Sector } from '@racetrack/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import { AppText, GlyphButton, Tappable } from '@/components/ui';
import { dotted, showStretch } from '@/utils/format';

/** Where on the lap the sector lies. One that crosses the start line shows at both ends. */
function LapShare({ sector: { startM, endM }, lengthM }: { sector: Sector; lengthM: number }) {
  const stretches =
    startM <= endM
      ? [{ from: startM, to: endM }]
      : [
          { from: startM, to: lengthM },
          { from: 0, to: endM },
        ];
  const share = (metres: number) => `${(100 * metres) / lengthM}%` as const;
  return (
    <View className="mt-1.5 h-1.5 overflow-hidden rounded-full bg-line">
      {stretches.map(({ from, to }) => (
        <View
          key={from}
          className="absolute h-1.5 min-w-1 rounded-full bg-link"
          style={{ left: share(from), width: share(to - from) }}
        />
      ))}
    </View>
  );
}

interface SectorRowProps {
  sector: Sector;
  lengthM: number;
  assetCount: number;
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
  onMove: (places: -1 | 1) => void;
}

export function SectorRow({ sector, lengthM, assetCount, isFirst, isLast, onEdit, onMove }: SectorRowProps) {
  const { name, startM, endM } = sector;
  return (
    <View className="flex-row items-center rounded-card border border-line bg-card pr-1">
      <Tappable onPress={onEdit} className="flex-1 gap-0.5 rounded-card py-3 pl-4 pr-2">
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" tone="soft">
          {dotted(showStretch({ startM, endM }), counted(assetCount, 'asset'))}
        </AppText>
        {Math.max(startM, endM) > lengthM && (
          <AppText variant="caption" tone="monitor">
            Runs past the end of the lap
          </AppText>
        )}
        <LapShare sector={sector} lengthM={lengthM} />
      </Tappable>
      <GlyphButton icon={ChevronUp} label={`Move ${name} up`} disabled={isFirst} onPress={() => onMove(-1)} />
      <GlyphButton
        icon={ChevronDown}
        label={`Move ${name} down`}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
