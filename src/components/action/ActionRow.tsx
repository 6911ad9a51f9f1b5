import {
  ACTION_STATUS_LABELS,
  dayInZone,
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
import { dotted } from '@/utils/format';
import { dueWords } from './action-words';

interface ActionRowProps {
  action: Action;
  /** An inset row stands beside the action's source, so it leaves the origin out. */
  kind?: RowKind;
  /** Called before the action opens, so that a sheet can close. */
  onOpen?: () => void;
}

export function ActionRow({ action, kind = 'card', onOpen }: ActionRowProps) {
  const router = useRouter();
  const { circuit, paths } = useCircuit();
  const records = useRecordsView();
  const due = dueWords(action, dayInZone(Date.now(), circuit.timeZone));
  const status = ACTION_STATUS_LABELS[action.status];
  const isOpen = isOpenAction(action);
  const assignee = action.assigneeId ? personName(records, action.assigneeId) : isOpen && 'unassigned';

  function open(): void {
    onOpen?.();
    router.push(paths.action(action.id));
  }

  return (
    <ListRow
      kind={kind}
      title={action.title}
      right={kind === 'card' ? <Pill label={ORIGIN_LABELS[action.origin]} /> : undefined}
      onPress={open}
    >
      <AppText variant="caption" tone="soft">
        {dotted(
          kind === 'card' ? status : `Action ${status.toLowerCase()}`,
          isOpen && action.priority === 'urgent' && 'urgent',
          assignee,
        )}
        {due && ' · '}
        {due && (
          <AppText variant="caption" tone={due.tone}>
            {due.text}
          </AppText>
        )}
      </AppText>
      <PendingMark recordId={action.id} />
    </ListRow>
  );
}
