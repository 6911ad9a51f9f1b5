import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { explainError } from '@/utils/explain-error';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface BlankStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function BlankState({ icon, title, message, children }: BlankStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-linkTint">
        <Glyph icon={icon} tone="link" size={28} />
      </View>
      <AppText role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="soft" className="max-w-sm text-center">
          {message}
        </AppText>
      ) : null}
      {children ? <View className="mt-3 w-full max-w-xs gap-2">{children}</View> : null}
    </View>
  );
}

export function BusyState({ label = 'Loading' }: { label?: string }) {
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator aria-label={label} size={32} />
      <AppText tone="soft" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

interface FailureStateProps {
  title: string;
  error: unknown;
  onRetry?: () => unknown;
}

export function FailureState({ title, error, onRetry }: FailureStateProps) {
  return (
    <BlankState icon={TriangleAlert} title={title} message={explainError(error)}>
      {onRetry && <AppButton kind="secondary" label="Try again" onPress={onRetry} />}
    </BlankState>
  );
}
