import type { ReactNode } from 'react';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line in a picker, which its search also reads. */
  detail?: string;
  mark?: ReactNode;
  count?: number;
}

export function choicesFrom<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
