import { groupDigits } from '@racetrack/domain';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppButton, AppText } from '@/components/ui';

interface FirstFewProps<Item> {
  /** What they are, in the plural, for a screen reader. */
  noun: string;
  items: readonly Item[];
  /** How many there are, where `items` holds only the first. */
  count?: number;
  first?: number;
  children: (item: Item) => ReactNode;
}

const STEP = 50;

/** The start of a list that may be very long, with a button for more. */
export function FirstFew<Item>({
  noun,
  items,
  count = items.length,
  first = 4,
  children,
}: FirstFewProps<Item>) {
  const [shown, setShown] = useState(first);
  const next = Math.min(STEP, items.length - shown);
  return (
    <View className="gap-2.5">
      {items.slice(0, shown).map((item, n) => (
        <Fragment key={n}>{children(item)}</Fragment>
      ))}
      {next > 0 && (
        <View className="-my-2 -ml-2.5 items-start">
          <AppButton
            kind="text"
            label={`Show ${next} more`}
            spokenLabel={`Show ${next} more ${noun}`}
            onPress={() => setShown(shown + STEP)}
          />
        </View>
      )}
      {next <= 0 && count > items.length && (
        <AppText variant="caption" tone="muted">
          And {groupDigits(count - items.length)} more, too many to list here.
        </AppText>
      )}
    </View>
  );
}
