import { mayInspect, mayManage, openActionsOn, type Asset } from '@racetrack/domain';
import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { useState } from 'react';
import { ActionRow } from '@/components/action/ActionRow';
import { askToConfirm, OverflowMenu, Sheet, showToast } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';

export function AssetMenu({ asset }: { asset: Asset }) {
  const router = useRouter();
  const { actor, paths } = useCircuit();
  const submit = useSubmit();
  const openActions = openActionsOn(useRecordsView(), asset.id);
  const [isBlocked, setBlocked] = useState(false);
  const unblock = (): void => setBlocked(false);
  const { id: assetId, code } = asset;

  async function archive(): Promise<void> {
    if (openActions.length > 0) return setBlocked(true);
    const message = 'It leaves the list and the map. Its history is kept, and an Admin can restore it.';
    if (!(await askToConfirm({ title: `Archive ${code}?`, message, confirmLabel: 'Archive', danger: true })))
      return;
    await submit('asset.archive', { assetId });
    showToast(`${code} archived`);
  }

  if (asset.archivedAt) return null;
  return (
    <>
      <OverflowMenu
        title={code}
        items={[
          mayManage(actor) && {
            label: 'Edit',
            icon: Pencil,
            onPress: () => router.push(paths.editAsset(assetId)),
          },
          mayInspect(actor) && {
            label: 'Create action',
            icon: SquarePlus,
            onPress: () => router.push(paths.newAction({ assetId })),
          },
          mayManage(actor) && { label: 'Archive', icon: Archive, danger: true, onPress: archive },
        ]}
      />
      {isBlocked && (
        <Sheet
          title={`${code} cannot be archived yet`}
          subtitle="These actions must be verified or declined first."
          onClose={unblock}
        >
          {openActions.map((action) => (
            <ActionRow key={action.id} action={action} onOpen={unblock} />
          ))}
        </Sheet>
      )}
    </>
  );
}
