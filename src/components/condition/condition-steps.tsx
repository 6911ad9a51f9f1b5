import { CONDITION_LABELS, CONDITIONS, type Condition } from '@racetrack/domain';
import type { ScaleStep } from '@/components/ui';
import { ConditionMark } from './ConditionMark';

/** What each word should mean, so that two people judge alike. */
export const CONDITION_MEANINGS: Record<Condition, string> = {
  good: 'Sound, with nothing to do.',
  monitor: 'Worn but sound. Look at it again soon.',
  poor: 'Needs repair before it gets worse.',
  failed: 'Not fit for cars to run.',
};

export const CONDITION_STEPS: ScaleStep[] = CONDITIONS.map((value) => ({
  value,
  label: CONDITION_LABELS[value],
  tone: value,
  mark: <ConditionMark condition={value} size={20} />,
}));
