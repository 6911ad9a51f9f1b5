import Trash from 'lucide-react-native/icons/trash';
import { askToConfirm, OverflowMenu, showToast } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useGoBack } from '@/hooks/use-go-back';
import { useSubmit } from '@/hooks/use-submit';
import type { WalkRoute } from '@/hooks/use-walk-route';

export function WalkMenu({ walkId, route }: { walkId: string; route: WalkRoute }) {
  const submit = useSubmit();
  const goBack = useGoBack(useCircuit().paths.walks);

  async function deleteDraft(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Delete this draft?',
      message: 'Its route and checklist are deleted for good. Its findings and their actions stay.',
      confirmLabel: 'Delete draft',
      danger: true,
    });
    if (!confirmed) return;
    await route.pause();
    await submit('walk.delete', { walkId });
    showToast('Draft deleted');
    goBack();
  }

  return (
    <OverflowMenu
      title="Track walk"
      items={[{ label: 'Delete draft', icon: Trash, danger: true, onPress: deleteDraft }]}
    />
  );
}
