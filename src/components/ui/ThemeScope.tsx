import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/use-palette';

/** Gives colour classes their values. A browser draws a modal outside the app's root, so each needs its own. */
export function ThemeScope({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(palette).map(([token, colour]) => [`--${token}`, colour]))),
    [palette],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
