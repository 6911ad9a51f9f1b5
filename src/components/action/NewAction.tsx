import { mayInspect, ORIGIN_LABELS } from '@racetrack/domain';
import { useRouter } from 'expo-router';
import { showToast } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { dotted } from '@/utils/format';
import { prefillAction, type ActionSource } from './action-prefill';
import { ActionForm } from './ActionForm';

export function NewAction({ source }: { source: ActionSource }) {
  const router = useRouter();
  const { actor, paths } = useCircuit();
  const records = useRecordsView();
  const submit = useSubmit();
  const prefill = prefillAction(records, source, new Date().toISOString());
  const { findingId, originId, origin, assetId, startM } = prefill;
  const from = findingId ? 'From a finding' : origin && `Origin: ${ORIGIN_LABELS[origin]}`;
  return (
    <ActionForm
      heading="Create action"
      subtitle={dotted(from, records.get('asset', assetId ?? '')?.code)}
      draftKey={['action', findingId, originId, assetId, startM].join(':')}
      initial={prefill}
      canAssign={mayInspect(actor)}
      canAskForEvidence
      onSave={async (values) => {
        const { id } = await submit('action.create', { ...prefill, ...values });
        showToast('Action created');
        return () => router.replace(paths.action(id));
      }}
    />
  );
}
