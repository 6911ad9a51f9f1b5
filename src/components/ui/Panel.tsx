import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  /** Stands at the right of the title. Text is shown muted. */
  aside?: ReactNode;
}

export function SectionTitle({ title, aside }: SectionTitleProps) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText role="heading" aria-level={2} variant="heading" className="shrink">
        {title}
      </AppText>
      {typeof aside === 'string' ? (
        <AppText variant="caption" tone="muted" className="shrink text-right">
          {aside}
        </AppText>
      ) : (
        aside
      )}
    </View>
  );
}

interface PanelProps extends Partial<SectionTitleProps> {
  children: ReactNode;
  className?: string;
}

export function Panel({ title, aside, children, className = '' }: PanelProps) {
  return (
    <View className={`gap-3 rounded-card border border-line bg-card p-4 ${className}`}>
      {title ? <SectionTitle title={title} aside={aside} /> : null}
      {children}
    </View>
  );
}
