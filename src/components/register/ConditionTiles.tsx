import {
  CONDITION_LABELS,
  CONDITIONS,
  groupDigits,
  type AssetCounts,
  type Condition,
} from '@racetrack/domain';
import { View } from 'react-native';
import { ConditionMark } from '@/components/condition/ConditionMark';
import { AppText, Tappable } from '@/components/ui';
import { TONES } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { toggled } from '@/utils/asset-filter';

export const WORST_TO_BEST = [...CONDITIONS].reverse();

/** In dp. Tiles are equally wide, unless a count needs more. */
const TILE_FRAME = 36;
const DIGIT_WIDTH = 9.5;

interface ConditionTilesProps {
  counts: AssetCounts['conditions'];
  chosen: Condition[];
  onChange: (conditions: Condition[]) => void;
}

export function ConditionTiles({ counts, chosen, onChange }: ConditionTilesProps) {
  const palette = usePalette();
  return (
    <View role="group" aria-label="Condition" className="flex-row gap-2">
      {WORST_TO_BEST.map((condition) => {
        const count = counts.get(condition) ?? 0;
        const isOn = chosen.includes(condition);
        return (
          <Tappable
            key={condition}
            role="checkbox"
            aria-checked={isOn}
            aria-label={`${CONDITION_LABELS[condition]}, ${count}`}
            onPress={() => onChange(toggled(chosen, condition))}
            className="flex-1 justify-center rounded-field"
            style={{
              minWidth: TILE_FRAME + groupDigits(count).length * DIGIT_WIDTH,
              backgroundColor: palette[isOn ? TONES[condition].ground : 'card'],
              borderColor: palette[isOn ? condition : 'line'],
              borderWidth: isOn ? 2 : 1,
              paddingHorizontal: isOn ? 7 : 8,
              paddingVertical: isOn ? 4 : 5,
            }}
          >
            <View className="flex-row items-center gap-1">
              <ConditionMark condition={condition} size={14} />
              <AppText variant="strong" tone={count > 0 ? 'ink' : 'muted'} maxFontSizeMultiplier={1.15}>
                {groupDigits(count)}
              </AppText>
            </View>
            <AppText
              variant="caption"
              tone={isOn ? 'ink' : 'soft'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {CONDITION_LABELS[condition]}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
