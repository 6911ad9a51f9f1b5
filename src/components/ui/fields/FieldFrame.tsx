import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { useRevealOnError } from '../RevealingScroll';

/** What every field of a react-hook-form takes. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
  label: string;
  hint?: string;
  className?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, className = '', children }: FieldFrameProps) {
  const frame = useRevealOnError(error);
  return (
    <View ref={frame} collapsable={false} className={`gap-1.5 ${className}`}>
      <AppText variant="label" tone="soft">
        {label}
      </AppText>
      {children}
      {error || hint ? (
        <AppText role={error ? 'alert' : undefined} variant="caption" tone={error ? 'failed' : 'muted'}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}
