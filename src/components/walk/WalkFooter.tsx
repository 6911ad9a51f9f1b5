import { counted, finishedSectors, type SectorProgress } from '@racetrack/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FindingSheet } from '@/components/finding/FindingSheet';
import { AppButton, askToConfirm } from '@/components/ui';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import type { WalkRoute } from '@/hooks/use-walk-route';
import { feelSaved } from '@/services/device/haptics';

interface WalkFooterProps {
  walkId: string;
  progress: SectorProgress[];
  route: WalkRoute;
}

export function WalkFooter({ walkId, progress, route }: WalkFooterProps) {
  const submit = useSubmit();
  const [addingFinding, setAddingFinding] = useState(false);

  const publish = useTask(async () => {
    const unfinished = progress.length - finishedSectors(progress);
    const warning = `${counted(unfinished, 'sector is', 'sectors are')} not fully checked, and the record will say so. `;
    const confirmed = await askToConfirm({
      title: 'Publish this walk?',
      message: `${unfinished > 0 ? warning : ''}Publishing locks the walk and shows it to everyone. Corrections are made in a new walk.`,
      confirmLabel: 'Publish',
    });
    if (!confirmed) return;
    await route.pause();
    await submit('walk.publish', { walkId });
    feelSaved();
  });

  return (
    <>
      <AppButton grow kind="secondary" label="Publish" onPress={publish.run} />
      <AppButton grow icon={Plus} label="Add finding" onPress={() => setAddingFinding(true)} />
      {addingFinding && <FindingSheet walkId={walkId} onClose={() => setAddingFinding(false)} />}
    </>
  );
}
