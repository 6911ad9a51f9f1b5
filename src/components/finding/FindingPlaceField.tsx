import { metresBetween, positionOf, type Asset, type LatLng } from '@racetrack/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useController } from 'react-hook-form';
import { PositionPicker } from '@/components/map/PositionPicker';
import { AppButton, FieldFrame, Notice } from '@/components/ui';
import { showMetres } from '@/utils/format';
import type { FindingForm } from './finding-form';

/** Further from its asset than this, a finding was probably written up somewhere else, such as the office. */
const NEAR_ASSET_M = 150;

export function FindingPlaceField({ form, asset }: { form: FindingForm; asset: Asset | undefined }) {
  const { field, fieldState } = useController({ control: form.control, name: 'position' });
  const position = field.value ?? null;
  const assetPosition = asset && positionOf(asset);
  const metresAway = position && assetPosition ? metresBetween(position, assetPosition) : 0;
  const isFar = metresAway > NEAR_ASSET_M;
  // A location that came by itself is nothing to ask about when the sheet is closed, so it does not make the form dirty.
  const place = (next: LatLng): void => form.setValue('position', next, { shouldValidate: true });
  return (
    <FieldFrame label="Location">
      {asset && isFar && (
        <Notice tone="monitor" message={`This location is ${showMetres(metresAway)} from ${asset.code}.`} />
      )}
      {asset && assetPosition && (!position || isFar) && (
        <AppButton
          kind="secondary"
          icon={MapPin}
          label={`Put it at ${asset.code}`}
          onPress={() => place(assetPosition)}
        />
      )}
      <PositionPicker
        autoLocate
        value={position}
        sectorId={asset?.sectorId}
        error={fieldState.error?.message}
        onChange={place}
      />
    </FieldFrame>
  );
}
