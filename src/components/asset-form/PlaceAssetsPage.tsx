import { ASSET_TYPE_LABELS, counted, positionOf, selectAssets, type LatLng } from '@racetrack/domain';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useMemo, useState } from 'react';
import { ConditionPill } from '@/components/condition/ConditionPill';
import { PositionPicker } from '@/components/map/PositionPicker';
import { AppButton, BlankState, ListRow, Page, showToast } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useGoBack } from '@/hooks/use-go-back';
import { usePlaces } from '@/hooks/use-places';
import { useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { dotted } from '@/utils/format';
import { SectorMismatch } from './SectorMismatch';

interface Placement {
  assetId: string;
  position?: LatLng;
  sectorId?: string;
  error?: string;
}

/** Takes the assets that an import left without a position, sector by sector. */
export function PlaceAssetsPage() {
  const { paths } = useCircuit();
  const goBack = useGoBack(paths.home());
  const submit = useSubmit();
  const records = useRecordsView();
  const places = usePlaces();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [placement, setPlacement] = useState<Placement | null>(null);

  const unplaced = useMemo(
    () => selectAssets(records, { sort: 'lap' }).filter((asset) => !positionOf(asset)),
    [records],
  );
  const asset = unplaced.find(({ id }) => !skippedIds.includes(id));
  // A colleague may place this asset meanwhile, and the pin must not pass to the next one.
  const pending = placement?.assetId === asset?.id ? placement : null;
  const amend = (change: Partial<Placement>): void =>
    asset && setPlacement({ ...pending, assetId: asset.id, ...change });

  const save = useTask(async () => {
    if (!asset || !pending?.position) return amend({ error: 'Place the pin first.' });
    await submit('asset.update', { assetId: asset.id, sectorId: pending.sectorId, ...pending.position });
    showToast(`${asset.code} placed`);
  });

  if (!asset) {
    const left = unplaced.length;
    return (
      <Page
        title="Place assets"
        back={paths.home()}
        footer={<AppButton grow label="Done" onPress={goBack} />}
      >
        <BlankState
          icon={MapPinCheck}
          title={left > 0 ? `${counted(left, 'asset')} skipped` : 'Every asset is on the map'}
          message={left > 0 ? 'Skipped assets stay in the list as not placed.' : undefined}
        >
          {left > 0 && (
            <AppButton kind="secondary" label="Go through them again" onPress={() => setSkippedIds([])} />
          )}
        </BlankState>
      </Page>
    );
  }

  const position = pending?.position ?? null;
  const sectorId = pending?.sectorId ?? asset.sectorId;
  return (
    <Page
      title="Place assets"
      subtitle={`${counted(unplaced.length, 'asset')} not placed`}
      back={paths.home()}
      wide
      footer={
        <>
          <AppButton
            grow
            kind="secondary"
            label="Skip"
            onPress={() => setSkippedIds([...skippedIds, asset.id])}
          />
          <AppButton grow label="Save and next" onPress={save.run} busy={save.busy} />
        </>
      }
    >
      <ListRow
        title={asset.code}
        subtitle={dotted(ASSET_TYPE_LABELS[asset.type], places.sectorOf(asset)?.name, asset.notes)}
        right={<ConditionPill condition={asset.condition} />}
      />
      <PositionPicker
        fill
        value={position}
        sectorId={sectorId}
        error={pending?.error}
        onChange={(moved) => amend({ position: moved, error: undefined })}
      />
      <SectorMismatch position={position} sectorId={sectorId} onSwitch={(id) => amend({ sectorId: id })} />
    </Page>
  );
}
