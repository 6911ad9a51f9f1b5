import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Chip, ChipRow } from '@/components/ui';

/** A longer group is folded to this many chips, and one that unfolds it. */
const FOLDED_CHIPS = 5;

interface Facet<Value> {
  value: Value;
  label: string;
  count?: number;
  mark?: ReactNode;
}

interface FacetChipsProps<Value> {
  title: string;
  facets: Facet<Value>[];
  chosen: readonly Value[];
  onToggle: (value: Value) => void;
}

export function FacetChips<Value extends string | number>({
  title,
  facets,
  chosen,
  onToggle,
}: FacetChipsProps<Value>) {
  // Settled when the sheet opens, so that no chip comes or goes under a finger. Those with assets are preferred.
  const [inSight, setInSight] = useState(() => {
    if (facets.length <= FOLDED_CHIPS + 1) return null;
    const preferred = [...facets].sort((a, b) => Number(!a.count) - Number(!b.count));
    return new Set([...chosen, ...preferred.slice(0, FOLDED_CHIPS).map(({ value }) => value)]);
  });
  const shown = facets.filter(({ value }) => inSight?.has(value) ?? true);
  const folded = facets.length - shown.length;
  return (
    <View role="group" aria-label={title} className="gap-2">
      <AppText variant="label" tone="soft">
        {title}
      </AppText>
      <ChipRow>
        {shown.map(({ value, label, count = 0, mark }) => (
          <Chip
            key={value}
            label={label}
            count={count}
            mark={mark}
            selected={chosen.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
        {folded > 0 && <Chip label={`${folded} more`} onPress={() => setInSight(null)} />}
      </ChipRow>
    </View>
  );
}
