import { mayManage, movesFor, takesEvidence, type Action, type ActionStatus } from '@racetrack/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { MediaStrip } from '@/components/media/MediaStrip';
import { AppButton, Notice, PickerSheet, Sheet } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { feelSaved } from '@/services/device/haptics';
import { explainError } from '@/utils/explain-error';
import { assigneeChoices } from './assignee-choices';
import { ReasonSheet } from './ReasonSheet';
import { VerifySheet } from './VerifySheet';

/** What this user may do with the action now, and nothing else. */
export function ActionButtons({ action }: { action: Action }) {
  const { actor } = useCircuit();
  const records = useRecordsView();
  const submit = useSubmit();
  const [sheet, setSheet] = useState<'assign' | 'evidence' | 'decline' | 'reopen' | 'verify' | null>(null);
  const [failure, setFailure] = useState<{ on: Action; message: string } | null>(null);
  const close = (): void => setSheet(null);
  const { id: actionId, status } = action;
  const offers = (to: ActionStatus): boolean => movesFor(actor, action).includes(to);

  const move = useTask(async (to: ActionStatus) => {
    try {
      await submit('action.move', { actionId, expected: status, to });
      feelSaved();
    } catch (error) {
      setFailure({ on: action, message: explainError(error) });
    }
  });
  const assign = useTask(async (assigneeId: string) => {
    await submit('action.update', { actionId, assigneeId });
    close();
  });
  const addEvidence = async (mediaId: string): Promise<void> => {
    await submit('action.update', { actionId, evidenceMediaIds: [mediaId] });
    close();
  };
  const needsAssignee = mayManage(actor) && !action.assigneeId && takesEvidence(action);
  const moveButton = (to: ActionStatus, label: string) =>
    offers(to) && (
      <AppButton
        grow
        kind={needsAssignee ? 'secondary' : 'primary'}
        label={label}
        busy={move.busy}
        onPress={() => move.run(to)}
      />
    );

  return (
    <>
      {failure?.on === action && (
        <View className="w-full">
          <Notice tone="failed" message={failure.message} />
        </View>
      )}
      {offers('declined') && (
        <AppButton grow kind="secondary" label="Decline" onPress={() => setSheet('decline')} />
      )}
      {offers('completed') && (
        <AppButton grow kind="secondary" label="Add evidence" onPress={() => setSheet('evidence')} />
      )}
      {moveButton('accepted', 'Accept')}
      {status === 'accepted' && moveButton('in_progress', 'Start')}
      {moveButton('completed', 'Complete')}
      {needsAssignee && <AppButton grow label="Assign" onPress={() => setSheet('assign')} />}
      {offers('verified') && (
        <>
          <AppButton grow kind="secondary" label="Reopen" onPress={() => setSheet('reopen')} />
          <AppButton grow label="Verify" onPress={() => setSheet('verify')} />
        </>
      )}
      {sheet === 'assign' && (
        <PickerSheet
          title="Assign to"
          options={assigneeChoices(records)}
          chosen={[]}
          onPick={assign.run}
          onClose={close}
        />
      )}
      {sheet === 'evidence' && (
        <Sheet title="Add evidence" subtitle="Show the finished work." onClose={close}>
          <MediaStrip mediaIds={[]} onAdd={addEvidence} />
        </Sheet>
      )}
      {(sheet === 'decline' || sheet === 'reopen') && (
        <ReasonSheet action={action} move={sheet} onClose={close} />
      )}
      {sheet === 'verify' && <VerifySheet action={action} onClose={close} />}
    </>
  );
}
