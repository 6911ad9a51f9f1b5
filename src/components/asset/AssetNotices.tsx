import {
  CONDITION_LABELS,
  mayInspect,
  mayManage,
  needsAttention,
  openActionsOn,
  positionOf,
  type Asset,
} from '@racetrack/domain';
import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Notice } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { showMoment } from '@/utils/format';

/** What somebody should do about this asset, with the way to do it. */
export function AssetNotices({ asset }: { asset: Asset }) {
  const router = useRouter();
  const { circuit, actor, paths } = useCircuit();
  const submit = useSubmit();
  const records = useRecordsView();
  const restore = useTask(() => submit('asset.restore', { assetId: asset.id }));

  if (asset.archivedAt) {
    return (
      <Notice
        tone="neutral"
        icon={Archive}
        title="Archived"
        message={`Out of the register since ${showMoment(asset.archivedAt, circuit.timeZone)}.`}
        action={mayManage(actor) ? { label: 'Restore', onPress: restore.run } : undefined}
      />
    );
  }
  const createAction = {
    label: 'Create action',
    onPress: () => router.push(paths.newAction({ assetId: asset.id })),
  };
  const place = { label: 'Place it', onPress: () => router.push(paths.editAsset(asset.id)) };
  return (
    <>
      {needsAttention(asset, openActionsOn(records, asset.id).length > 0) && (
        <Notice
          tone="poor"
          title="Needs attention"
          message={`${CONDITION_LABELS[asset.condition]}, with no open action to put it right.`}
          action={mayInspect(actor) ? createAction : undefined}
        />
      )}
      {!positionOf(asset) && (
        <Notice
          icon={MapPinOff}
          message="This asset is not on the map yet."
          action={mayManage(actor) ? place : undefined}
        />
      )}
    </>
  );
}
