import { CONDITION_LABELS, type Condition } from '@racetrack/domain';
import { Pill } from '@/components/ui';
import { ConditionMark } from './ConditionMark';

export function ConditionPill({ condition }: { condition: Condition }) {
  return (
    <Pill
      tone={condition}
      label={CONDITION_LABELS[condition]}
      mark={<ConditionMark condition={condition} size={13} />}
    />
  );
}
