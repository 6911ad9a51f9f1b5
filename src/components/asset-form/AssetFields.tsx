import { ASSET_TYPE_LABELS } from '@racetrack/domain';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { MediaField } from '@/components/media/MediaField';
import { SectorField } from '@/components/sector/SectorField';
import { CalendarField, ChoiceField, choicesFrom, TextField } from '@/components/ui';
import type { AssetValues } from './asset-values';
import { SectorMismatch } from './SectorMismatch';

const TYPES = choicesFrom(ASSET_TYPE_LABELS);

interface AssetFieldsProps {
  form: UseFormReturn<AssetValues>;
  /** The user has chosen a sector, as opposed to the pin suggesting one. */
  onSectorPicked: (sectorId: string) => void;
}

/** Everything about an asset but its position. */
export function AssetFields({ form: { control }, onSectorPicked }: AssetFieldsProps) {
  const [position, sectorId] = useWatch({ control, name: ['position', 'sectorId'] });
  return (
    <>
      <ChoiceField control={control} name="type" label="Type" options={TYPES} />
      <View className="flex-row gap-2">
        <TextField
          control={control}
          name="code"
          label="Code"
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-1"
        />
        <SectorField
          control={control}
          name="sectorId"
          label="Sector"
          onPick={(picked) => picked && onSectorPicked(picked)}
          className="flex-1"
        />
      </View>
      <SectorMismatch position={position} sectorId={sectorId} onSwitch={onSectorPicked} />
      <CalendarField
        control={control}
        name="installedOn"
        label="Install date (optional)"
        mode="date"
        clearable
      />
      <TextField control={control} name="notes" label="Notes (optional)" multiline />
      <MediaField control={control} name="mediaIds" label="Photos" kinds={['photo']} />
    </>
  );
}
