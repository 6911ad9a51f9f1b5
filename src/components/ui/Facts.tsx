import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** Labels with their values, a row each. A fact whose value is empty is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }) {
  const rows = Object.entries(facts).filter(([, value]) => value || value === 0);
  return (
    <View className="-my-2">
      {rows.map(([label, value], index) => (
        <View
          key={label}
          className={`flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1 border-line py-2.5 ${index > 0 ? 'border-t' : ''}`}
        >
          <AppText tone="muted">{label}</AppText>
          {typeof value === 'object' ? (
            value
          ) : (
            <AppText selectable className="max-w-full">
              {value}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
