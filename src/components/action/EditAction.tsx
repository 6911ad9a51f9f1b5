import { changedFields, mayManage, type Action } from '@racetrack/domain';
import { useState } from 'react';
import { showToast } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useGoBack } from '@/hooks/use-go-back';
import { useSubmit } from '@/hooks/use-submit';
import { ActionForm } from './ActionForm';

export function EditAction({ action }: { action: Action }) {
  const { actor, paths } = useCircuit();
  const submit = useSubmit();
  const goBack = useGoBack(paths.action(action.id));
  // Only what this person changes is sent, so that a colleague's edit made meanwhile stands.
  const [opened] = useState(action);
  return (
    <ActionForm
      heading="Edit action"
      draftKey={`action:${action.id}`}
      initial={opened}
      canAssign={mayManage(actor)}
      canAskForEvidence={mayManage(actor)}
      onSave={async (values) => {
        await submit('action.update', { actionId: action.id, ...changedFields(opened, values) });
        showToast('Action saved');
        return goBack;
      }}
    />
  );
}
