import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons side by side. Where their labels do not fit, they take a line each. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
