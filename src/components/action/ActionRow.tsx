import {
  ACTION_STATUS_LABELS,
  findingHeadline,
  takesEvidence,
  isOpenAction,
  ORIGIN_LABELS,
  personName,
  type Action,
} from '@racetrack/domain';
import { useRouter } from 'expo-router';
import { PendingMark } from '@/components/sync/PendingMark';
import { AppText, ListRow, Pill, type RowKind } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { dotted } from '@/utils/format';
import { dueWords } from './action-words';

interface ActionRowProps {
  action: Action;
  /** An inset row stands beside the action's source, so it does not repeat it. */
  kind?: RowKind;
  /** Called before the action opens, so that a sheet can close. */
  onOpen?: () => void;
}

export function ActionRow({ action, kind = 'card', onOpen }: ActionRowProps) {
  const router = useRouter();
  const { circuit, paths } = useCircuit();
  const records = useRecordsView();
  const due = dueWords(action, useToday(circuit.timeZone));
  const status = ACTION_STATUS_LABELS[action.status];
  const isUrgent = action.priority === 'urgent' && takesEvidence(action);
  const assignee = action.assigneeId
    ? personName(records, action.assigneeId)
    : isOpenAction(action) && 'Unassigned';

  function open(): void {
    onOpen?.();
    router.push(paths.action(action.id));
  }

  const isCard = kind === 'card';
  const finding = records.get('finding', action.findingId ?? '');
  const repeatsFinding = !isCard && finding && action.title.endsWith(findingHeadline(finding));
  return (
    <ListRow
      kind={kind}
      title={repeatsFinding ? `Action ${status.toLowerCase()}` : action.title}
      subtitle={dotted(!repeatsFinding && status, assignee)}
      right={isCard ? <Pill label={ORIGIN_LABELS[action.origin]} /> : undefined}
      onPress={open}
    >
      {(due || isUrgent) && (
        <AppText variant="caption" tone={due?.tone ?? 'monitor'}>
          {dotted(isUrgent && 'Urgent', due?.text)}
        </AppText>
      )}
      <PendingMark recordId={action.id} />
    </ListRow>
  );
}
