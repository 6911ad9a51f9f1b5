import type { Asset } from '@racetrack/domain';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { AppText, Glyph, Tappable } from '@/components/ui';
import { useEntryToast } from '@/hooks/use-entry-toast';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { feelSaved } from '@/services/device/haptics';

/** The commonest thing to say of an asset, in one tap. */
export function CheckTile({ asset }: { asset: Asset }) {
  const submit = useSubmit();
  const announce = useEntryToast();
  const check = useTask(async () => {
    announce(`${asset.code} checked`, await submit('condition.check', { assetId: asset.id }));
    feelSaved();
  });
  return (
    <Tappable
      onPress={check.run}
      className="flex-1 items-center justify-center gap-1.5 rounded-card border border-edge bg-raised p-2"
    >
      <Glyph icon={CircleCheckBig} tone="link" size={26} />
      <AppText variant="label" className="text-center">
        Checked, no change
      </AppText>
    </Tappable>
  );
}
