import { currentMembers, mayBeAssigned, memberName, ROLE_LABELS, type Records } from '@racetrack/domain';
import type { Choice } from '@/components/ui';

export function assigneeChoices(records: Records): Choice[] {
  return currentMembers(records)
    .filter(mayBeAssigned)
    .map((member) => ({
      value: member.userId ?? '',
      label: memberName(member),
      detail: ROLE_LABELS[member.role],
    }));
}
