import type { LatLng, Sector } from '@racetrack/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { useController, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PositionPicker } from '@/components/map/PositionPicker';
import { DraftNotice, FormMessage, Page } from '@/components/ui';
import type { DraftControls } from '@/hooks/use-form-draft';
import { WIDE_WINDOW } from '@/theme/tokens';
import type { AssetValues } from './asset-values';
import { AssetFields } from './AssetFields';

const SIDE_COLUMN_WIDTH = 420;

interface AssetFormPageProps {
  title: string;
  back: string;
  form: UseFormReturn<AssetValues>;
  draft: DraftControls;
  /** The asset that is being edited. */
  assetId?: string;
  buttons: ReactNode;
}

/** The map and the fields of an asset, new or old. On a wide window they stand side by side. */
export function AssetFormPage({ title, back, form, draft, assetId, buttons }: AssetFormPageProps) {
  const { control, setValue, clearErrors } = form;
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  const { field, fieldState } = useController({ control, name: 'position' });
  const sectorId = useWatch({ control, name: 'sectorId' });
  const { submitCount } = useFormState({ control });
  const sectorIsPicked = useRef(false);
  const scroller = useRef<ScrollView>(null);

  // After a save, a missing pin is the next thing to do: for this asset, or for the next one.
  const needsPin = !field.value;
  useEffect(() => {
    if (needsPin) scroller.current?.scrollTo({ y: 0 });
  }, [needsPin, submitCount]);

  // A sector picked for one asset is only a starting point for the next.
  useEffect(() => {
    if (needsPin) sectorIsPicked.current = false;
  }, [needsPin]);

  function setSector(id: string): void {
    setValue('sectorId', id, { shouldDirty: true });
    clearErrors('sectorId');
  }

  function movePin(position: LatLng, suggested: Sector | null): void {
    field.onChange(position);
    if (fieldState.invalid) clearErrors('position');
    if (suggested && suggested.id !== sectorId && !sectorIsPicked.current) setSector(suggested.id);
  }

  const picker = (
    <PositionPicker
      value={field.value}
      onChange={movePin}
      sectorId={sectorId}
      error={fieldState.error?.message}
      movingId={assetId}
      fill={wide}
    />
  );
  const restored = <DraftNotice draft={draft} form={form} />;
  const fields = (
    <AssetFields
      form={form}
      onSectorPicked={(id) => {
        sectorIsPicked.current = true;
        setSector(id);
      }}
    />
  );

  return (
    <Page
      title={title}
      subtitle="Tap the map, or drag the pin"
      back={back}
      wide={wide}
      scroll={!wide}
      scrollRef={scroller}
      footer={
        <>
          <FormMessage control={control} />
          {buttons}
        </>
      }
    >
      {wide ? (
        <View className="flex-1 flex-row gap-6 pb-4 pl-4">
          <View className="flex-1">{picker}</View>
          <ScrollView keyboardShouldPersistTaps="handled" style={{ width: SIDE_COLUMN_WIDTH, flexGrow: 0 }}>
            <View className="gap-4 pr-4">
              {restored}
              {fields}
            </View>
          </ScrollView>
        </View>
      ) : (
        <>
          {restored}
          {picker}
          {fields}
        </>
      )}
    </Page>
  );
}
