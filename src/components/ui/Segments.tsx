import { groupDigits } from '@racetrack/domain';
import { View } from 'react-native';
import { AppText } from './AppText';
import type { Choice } from './choices';
import { Tappable } from './Tappable';

interface SegmentsProps<Value extends string> {
  /** What a screen reader calls the set. */
  label: string;
  options: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ label, options, value, onChange }: SegmentsProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row rounded-card border border-line bg-card p-0.5"
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-[13px] px-1 ${selected ? 'bg-accent' : 'bg-card'}`}
          >
            <AppText variant="label" tone={selected ? 'onAccent' : 'ink'}>
              {option.label}
            </AppText>
            {option.count !== undefined && (
              <AppText variant="caption" tone={selected ? 'onAccent' : 'soft'}>
                {groupDigits(option.count)}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}
