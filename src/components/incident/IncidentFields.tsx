import { INCIDENT_TYPE_LABELS } from '@racetrack/domain';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { PositionPicker } from '@/components/map/PositionPicker';
import { MediaField } from '@/components/media/MediaField';
import { AssetField } from '@/components/register/AssetField';
import { SectorField } from '@/components/sector/SectorField';
import { CalendarField, ChipsField, choicesFrom, NumberField, TextField } from '@/components/ui';
import type { IncidentValues } from './incident-values';

const TYPES = choicesFrom(INCIDENT_TYPE_LABELS);

export function IncidentFields({ form }: { form: UseFormReturn<IncidentValues> }) {
  const { control } = form;
  const position = useController({ control, name: 'position' });
  const sectorId = useWatch({ control, name: 'sectorId' });
  return (
    <>
      <PositionPicker
        value={position.field.value}
        sectorId={sectorId}
        error={position.fieldState.error?.message}
        onChange={(place, suggested) => {
          position.field.onChange(place);
          if (suggested) form.setValue('sectorId', suggested.id, { shouldDirty: true, shouldValidate: true });
        }}
      />
      <ChipsField control={control} name="type" label="Type" options={TYPES} />
      <SectorField control={control} name="sectorId" label="Sector" />
      <View className="flex-row gap-2">
        <CalendarField control={control} name="day" label="Date" className="flex-1" />
        <CalendarField control={control} name="time" label="Circuit time" mode="time" className="flex-1" />
      </View>
      <View className="flex-row gap-2">
        <TextField
          control={control}
          name="session"
          label="Session (optional)"
          placeholder="Race 2"
          className="flex-1"
        />
        <NumberField control={control} name="cars" label="Cars involved" whole className="flex-1" />
      </View>
      <TextField control={control} name="description" label="What happened (optional)" multiline />
      <MediaField control={control} name="mediaIds" label="Photos, video and audio" />
      <AssetField
        control={control}
        name="damagedAssetIds"
        label="Damaged assets"
        multiple
        near={position.field.value}
      />
    </>
  );
}
