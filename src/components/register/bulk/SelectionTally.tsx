import { groupDigits, type Asset } from '@racetrack/domain';
import { View } from 'react-native';
import { AppButton, AppText } from '@/components/ui';

interface SelectionTallyProps {
  ids: ReadonlySet<string>;
  listed: readonly Asset[];
  onChange: (ids: ReadonlySet<string>) => void;
}

export function SelectionTally({ ids, listed, onChange }: SelectionTallyProps) {
  const inList = listed.filter(({ id }) => ids.has(id)).length;
  return (
    <>
      <View aria-live="polite" className="flex-1">
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {groupDigits(ids.size)} selected
        </AppText>
        {inList < ids.size && (
          <AppText variant="caption" tone="monitor" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {groupDigits(ids.size - inList)} not in this list
          </AppText>
        )}
      </View>
      {inList === listed.length ? (
        <AppButton kind="text" label="Select none" onPress={() => onChange(new Set())} />
      ) : (
        <AppButton
          kind="text"
          label={`Select all ${groupDigits(listed.length)}`}
          onPress={() => onChange(new Set([...ids, ...listed.map(({ id }) => id)]))}
        />
      )}
    </>
  );
}
