import { CHECK_RESULT_LABELS, CHECK_RESULTS, type CheckResult, type InspectionItem } from '@racetrack/domain';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { AppButton, AppText, Pill, Tappable } from '@/components/ui';
import { TONES, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const RESULT_TONES: Record<CheckResult, Tone> = { pass: 'good', fail: 'failed', na: 'neutral' };

interface ChecklistItemRowProps {
  item: InspectionItem;
  result?: CheckResult;
  /** Left out, the answer is read-only. Null takes it back. */
  onAnswer?: (result: CheckResult | null) => void;
  onAddFinding: () => void;
}

export function ChecklistItemRow({ item, result, onAnswer, onAddFinding }: ChecklistItemRowProps) {
  const palette = usePalette();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="strong">{item.topic}</AppText>
          <AppText variant="caption" tone="soft">
            {item.expectation}
          </AppText>
        </View>
        {!onAnswer && (
          <Pill
            tone={result ? RESULT_TONES[result] : 'monitor'}
            label={result ? CHECK_RESULT_LABELS[result] : 'Not checked'}
          />
        )}
      </View>
      {onAnswer && (
        <View role="radiogroup" aria-label={item.topic} className="flex-row gap-2">
          {CHECK_RESULTS.map((option) => {
            const chosen = option === result;
            return (
              <Tappable
                key={option}
                role="radio"
                aria-checked={chosen}
                onPress={() => onAnswer(chosen ? null : option)}
                className="flex-1 items-center justify-center rounded-field"
                style={{ backgroundColor: palette[chosen ? TONES[RESULT_TONES[option]].ink : 'raised'] }}
              >
                <AppText variant="label" tone={chosen ? 'surface' : 'ink'}>
                  {CHECK_RESULT_LABELS[option]}
                </AppText>
              </Tappable>
            );
          })}
        </View>
      )}
      {onAnswer && result === 'fail' && (
        <AppButton
          kind="danger"
          icon={Plus}
          label="Add finding"
          spokenLabel={`Add finding: ${item.topic}`}
          onPress={onAddFinding}
        />
      )}
    </View>
  );
}
